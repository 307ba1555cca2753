from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.sync.feed import load_change_page
from eavelight.sync.schemas import ChangePage, ChangeQuery

blueprint = GuardedBlueprint("sync", __name__, url_prefix=NETWORK_PATH)


@blueprint.get("/changes")
@blueprint.require_permission(Permission.CONTROL, admits_gateway=True)
@blueprint.input(ChangeQuery, location="query", arg_name="query")
@blueprint.output(ChangePage)
def get_changes(access: NetworkAccess, query: ChangeQuery) -> ChangePage:
    return load_change_page(access, query)
