from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.keys.schemas import NetworkKeys
from eavelight.keys.service import load_keys

blueprint = GuardedBlueprint("keys", __name__, url_prefix=NETWORK_PATH)


@blueprint.get("/keys")
@blueprint.require_permission(Permission.CONTROL, admits_gateway=True)
@blueprint.output(NetworkKeys)
def get_keys(access: NetworkAccess) -> NetworkKeys:
    return load_keys(access)
