from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.database.session import commit
from eavelight.gateways import pairing
from eavelight.gateways.schemas import GatewayCredentials, PairingCode, PairingRequest
from eavelight.rate_limits import limiter, scale_limit

blueprint = GuardedBlueprint("gateways", __name__)


@blueprint.post(f"{NETWORK_PATH}/gateway/pairing-code")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.output(PairingCode)
def create_pairing_code(access: NetworkAccess) -> PairingCode:
    return pairing.create_pairing_code(access)


@blueprint.post("/gateways/pair")
@blueprint.input(PairingRequest, arg_name="body")
@blueprint.output(GatewayCredentials)
@limiter.limit(scale_limit(10, "15 minutes"))
def pair_gateway(body: PairingRequest) -> GatewayCredentials:
    """Exchange a pairing code for a token. This unpairs the network's previous gateway."""
    credentials = pairing.pair_gateway(body)
    commit()
    return credentials


@blueprint.delete(f"{NETWORK_PATH}/gateway")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.output({}, status_code=204)
def unpair_gateway(access: NetworkAccess) -> None:
    """Revoke the gateway's token and start Key Refresh."""
    pairing.unpair_gateway(access)
