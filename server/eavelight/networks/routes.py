from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.callers import UserCaller
from eavelight.access.permissions import NetworkAccess, list_user_access
from eavelight.access.schemas import Permission
from eavelight.networks import service
from eavelight.networks.overview import build_overviews
from eavelight.networks.schemas import Network, NetworkCreate, NetworkList, NetworkUpdate, Overview

blueprint = GuardedBlueprint("networks", __name__)


@blueprint.get("/networks")
@blueprint.require_user
@blueprint.output(NetworkList)
def list_networks(caller: UserCaller) -> NetworkList:
    networks = [service.serialize_network(access) for access in list_user_access(caller)]
    return NetworkList(networks=networks)


@blueprint.get("/overview")
@blueprint.require_user
@blueprint.output(Overview)
def get_overview(caller: UserCaller) -> Overview:
    return Overview(networks=build_overviews(list_user_access(caller)))


@blueprint.post("/networks")
@blueprint.require_user
@blueprint.input(NetworkCreate, arg_name="body")
@blueprint.output(Network)
def create_network(caller: UserCaller, body: NetworkCreate) -> Network:
    return service.serialize_network(service.create_network(caller, body))


@blueprint.get(NETWORK_PATH)
@blueprint.require_permission(Permission.CONTROL, admits_gateway=True)
@blueprint.output(Network)
def get_network(access: NetworkAccess) -> Network:
    return service.serialize_network(access)


@blueprint.patch(NETWORK_PATH)
@blueprint.require_permission(Permission.COMMISSION)
@blueprint.input(NetworkUpdate, arg_name="body")
@blueprint.output(Network)
def update_network(access: NetworkAccess, body: NetworkUpdate) -> Network:
    """Change the location or, with the manage permission, the name."""
    service.update_network(access, body)
    return service.serialize_network(access)


@blueprint.delete(NETWORK_PATH)
@blueprint.require_permission(Permission.MANAGE)
@blueprint.output({}, status_code=204)
def delete_network(access: NetworkAccess) -> None:
    service.delete_network(access.network)
