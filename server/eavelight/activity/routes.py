from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.activity.schemas import ActivityPage, ActivityQuery
from eavelight.activity.service import load_activity_page

blueprint = GuardedBlueprint("activity", __name__, url_prefix=NETWORK_PATH)


@blueprint.get("/activity")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.input(ActivityQuery, location="query", arg_name="query")
@blueprint.output(ActivityPage)
def get_activity(access: NetworkAccess, query: ActivityQuery) -> ActivityPage:
    return load_activity_page(access.network, query)
