from sqlalchemy import delete, select

from eavelight.access.callers import UserCaller
from eavelight.access.models import IdempotencyKeyRow
from eavelight.access.permissions import list_user_access
from eavelight.accounts.models import SessionRow, SignInCodeRow, UserRow
from eavelight.accounts.sessions import revoke_sessions
from eavelight.database.session import db
from eavelight.members.models import IS_ACTIVE_MEMBERSHIP, MembershipRow
from eavelight.members.service import find_memberships, leave_network
from eavelight.networks.service import delete_network
from eavelight.sync.revisions import lock_network


def delete_account(caller: UserCaller) -> None:
    """Delete the networks that only this user belongs to, and leave the others."""
    lock_user_networks(caller)
    for access in list_user_access(caller):
        if len(find_memberships(access.network, IS_ACTIVE_MEMBERSHIP)) == 1:
            delete_network(access.network)
        else:
            leave_network(access)

    revoke_sessions(SessionRow.user_id == caller.id)
    db.session.execute(
        delete(IdempotencyKeyRow)
        .filter_by(caller_id=caller.id)
        .where(IdempotencyKeyRow.response_status.is_not(None))  # Not this request's own key.
    )
    db.session.execute(delete(SignInCodeRow).filter_by(email=caller.user.email))
    db.session.execute(delete(UserRow).filter_by(id=caller.id))


def lock_user_networks(caller: UserCaller) -> None:
    """Lock in ID order, so that two deletions cannot deadlock."""
    network_ids = db.session.scalars(
        select(MembershipRow.network_id)
        .where(MembershipRow.user_id == caller.id, IS_ACTIVE_MEMBERSHIP)
        .order_by(MembershipRow.network_id)
    )
    for network_id in network_ids.all():
        lock_network(network_id)
