from uuid import UUID

from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.callers import UserCaller, get_caller_key
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.members import invites, service
from eavelight.members.schemas import (
    InviteAcceptance,
    InviteCreate,
    MemberList,
    Membership,
    MembershipUpdate,
)
from eavelight.networks.schemas import Network
from eavelight.networks.service import serialize_network
from eavelight.rate_limits import limiter, scale_limit

MEMBERSHIP_PATH = f"{NETWORK_PATH}/members/<uuid:membership_id>"

blueprint = GuardedBlueprint("members", __name__)


@blueprint.get(f"{NETWORK_PATH}/members")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.output(MemberList)
def list_members(access: NetworkAccess) -> MemberList:
    """List the active members and the open invites."""
    rows = service.list_members_and_invites(access.network)
    return MemberList(members=[service.serialize_membership(row) for row in rows])


@blueprint.patch(MEMBERSHIP_PATH)
@blueprint.require_permission(Permission.MANAGE)
@blueprint.input(MembershipUpdate, arg_name="body")
@blueprint.output({}, status_code=204)
def change_role(access: NetworkAccess, membership_id: UUID, body: MembershipUpdate) -> None:
    service.change_role(access, membership_id, body.role)


@blueprint.delete(MEMBERSHIP_PATH)
@blueprint.require_permission(Permission.MANAGE)
@blueprint.output({}, status_code=204)
def remove_membership(access: NetworkAccess, membership_id: UUID) -> None:
    """Remove a member, which starts Key Refresh, or revoke an invite."""
    service.remove_membership(access, membership_id)


@blueprint.post(f"{NETWORK_PATH}/leave")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.output({}, status_code=204)
def leave_network(access: NetworkAccess) -> None:
    service.leave_network(access)


@blueprint.post(f"{NETWORK_PATH}/invites")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.input(InviteCreate, arg_name="body")
@blueprint.output(Membership)
# The client chooses the code, so a conflict would confirm a guess at another network's code.
@limiter.limit(scale_limit(200, "hour"))
def create_invite(access: NetworkAccess, body: InviteCreate) -> Membership:
    """Create an invite. A handover always grants the owner role."""
    return service.serialize_membership(invites.create_invite(access, body))


@blueprint.post("/invites/accept")
@blueprint.require_user
@blueprint.input(InviteAcceptance, arg_name="body")
@blueprint.output(Network)
@limiter.limit(scale_limit(60, "15 minutes"))
@limiter.limit(scale_limit(10, "15 minutes"), key_func=get_caller_key)
def accept_invite(caller: UserCaller, body: InviteAcceptance) -> Network:
    return serialize_network(invites.accept_invite(caller, body.code))
