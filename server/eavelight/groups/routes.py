from uuid import UUID

from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.groups import service
from eavelight.groups.schemas import GroupCreate, GroupList, GroupMembershipUpdate, GroupUpdate
from eavelight.sync.repositories import group_repository

blueprint = GuardedBlueprint("groups", __name__, url_prefix=NETWORK_PATH)


@blueprint.get("/groups")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.output(GroupList)
def list_groups(access: NetworkAccess) -> GroupList:
    return GroupList(
        groups=group_repository.find_all(access.network),
        fan_ids=service.list_fan_ids(access.network),
    )


@blueprint.post("/groups")
@blueprint.require_permission(Permission.COMMISSION)
@blueprint.input(GroupCreate, arg_name="body")
@blueprint.output({}, status_code=204)
def create_group(access: NetworkAccess, body: GroupCreate) -> None:
    """Create a group or zone. A name that is in use gets a number, as in "Porch 2"."""
    service.create_groups(access, [body])


@blueprint.patch("/groups")
@blueprint.require_permission(Permission.COMMISSION)
@blueprint.input(GroupMembershipUpdate, arg_name="body")
@blueprint.output({}, status_code=204)
def update_group_memberships(access: NetworkAccess, body: GroupMembershipUpdate) -> None:
    """Change the devices of several groups. Deleted groups and devices are skipped."""
    service.update_group_memberships(access, body.groups)


@blueprint.patch("/groups/<uuid:group_id>")
@blueprint.require_permission(Permission.COMMISSION)
@blueprint.input(GroupUpdate, arg_name="body")
@blueprint.output({}, status_code=204)
def update_group(access: NetworkAccess, group_id: UUID, body: GroupUpdate) -> None:
    """Change the name or members. A name that is in use gets a number, as in "Porch 2"."""
    service.update_group(access, group_id, body)


@blueprint.delete("/groups/<uuid:group_id>")
@blueprint.require_permission(Permission.COMMISSION)
@blueprint.output({}, status_code=204)
def delete_group(access: NetworkAccess, group_id: UUID) -> None:
    service.delete_group(access, group_id)
