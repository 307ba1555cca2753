from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.keys.refresh import skip_devices
from eavelight.keys.schemas import KeyRefreshSkip, NetworkKeys
from eavelight.keys.service import load_keys

blueprint = GuardedBlueprint("keys", __name__, url_prefix=NETWORK_PATH)


@blueprint.get("/keys")
@blueprint.require_permission(Permission.CONTROL, admits_gateway=True)
@blueprint.output(NetworkKeys)
def get_keys(access: NetworkAccess) -> NetworkKeys:
    return load_keys(access)


@blueprint.post("/key-refresh/skip")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.input(KeyRefreshSkip, arg_name="body")
@blueprint.output({}, status_code=204)
def skip_key_refresh_devices(access: NetworkAccess, body: KeyRefreshSkip) -> None:
    """Continue the Key Refresh without these devices."""
    skip_devices(access.network, body.device_ids)
