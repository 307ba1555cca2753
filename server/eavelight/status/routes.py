from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.status import service
from eavelight.status.schemas import NetworkStatus

blueprint = GuardedBlueprint("status", __name__, url_prefix=NETWORK_PATH)


@blueprint.get("/status")
@blueprint.require_permission(Permission.CONTROL, admits_gateway=True)
@blueprint.output(NetworkStatus)
def get_status(access: NetworkAccess) -> NetworkStatus:
    return service.load_status(access.network)


@blueprint.post("/status")
@blueprint.require_permission(Permission.CONTROL, admits_gateway=True)
@blueprint.input(NetworkStatus, arg_name="body")
@blueprint.output({}, status_code=204)
def report_status(access: NetworkAccess, body: NetworkStatus) -> None:
    service.report_status(access.network, body)
