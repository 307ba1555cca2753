"""Roles and removal. Callers hold the network's lock, which makes the last-owner check exact."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Role
from eavelight.accounts.models import SessionRow
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.addresses.models import ControllerAddressRow
from eavelight.crypto import Cipher
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.gateways.models import PairingCodeRow
from eavelight.integrations.models import IntegrationRow
from eavelight.keys.refresh import start_key_refresh
from eavelight.keys.service import increment_key_version
from eavelight.members.models import IS_ACTIVE_MEMBERSHIP, IS_OPEN_INVITE, MembershipRow
from eavelight.members.schemas import Membership, MembershipStatus
from eavelight.networks.models import NetworkRow
from eavelight.notifications.models import NotificationRow
from eavelight.realtime.models import SocketRow
from eavelight.realtime.schemas import NetworksEvent
from eavelight.realtime.sockets import disconnect_sockets, emit_to_user


def serialize_membership(row: MembershipRow) -> Membership:
    encrypted_code = row.encrypted_invite_code if row.status is MembershipStatus.INVITED else None
    return Membership(
        id=row.id,
        network_id=row.network_id,
        user_id=row.user_id,
        role=row.role,
        status=row.status,
        invite_code=encrypted_code and Cipher(row.network_id.bytes).decrypt(encrypted_code),
        invite_expires_at=row.invite_expires_at if encrypted_code else None,
        is_handover=row.is_handover,
        display_name=row.user.display_name if row.user else None,
        email=row.user.email if row.user else None,
    )


def find_memberships(network: NetworkRow, *conditions: ColumnElement[bool]) -> list[MembershipRow]:
    statement = select(MembershipRow).filter_by(network_id=network.id).where(*conditions)
    return list(db.session.scalars(statement.order_by(MembershipRow.created_at, MembershipRow.id)))


def list_members_and_invites(network: NetworkRow) -> list[MembershipRow]:
    return find_memberships(network, IS_ACTIVE_MEMBERSHIP | IS_OPEN_INVITE)


def find_member(network: NetworkRow, user_id: UUID | None) -> MembershipRow | None:
    matches = find_memberships(network, IS_ACTIVE_MEMBERSHIP, MembershipRow.user_id == user_id)
    return matches[0] if matches else None


def get_membership(network: NetworkRow, *conditions: ColumnElement[bool]) -> MembershipRow:
    if matches := find_memberships(network, *conditions):
        return matches[0]
    raise ApiError(ErrorCode.NOT_FOUND, "The membership does not exist.")


def change_role(access: NetworkAccess, membership_id: UUID, role: Role) -> None:
    member = get_membership(access.network, MembershipRow.id == membership_id, IS_ACTIVE_MEMBERSHIP)
    if member.role is not role:
        set_role(access.network, member, role)
        record_activity(access, ActivityAction.ROLE_CHANGED, [member.get_user().display_name])


def set_role(network: NetworkRow, member: MembershipRow, role: Role) -> None:
    if member.role is Role.OWNER and role is not Role.OWNER:
        revoke_open_codes(network, member.get_user().id)
    member.role = role
    apply_access_change(network, member.get_user().id)


def remove_membership(access: NetworkAccess, membership_id: UUID) -> None:
    """Remove a member or revoke an invite. Repeating it changes nothing."""
    membership = get_membership(access.network, MembershipRow.id == membership_id)
    if membership.status is MembershipStatus.ACTIVE:
        remove_member(access, membership)
    elif membership.status is MembershipStatus.INVITED:
        membership.status = MembershipStatus.REMOVED
        record_activity(access, ActivityAction.INVITE_REVOKED, [membership.role])


def leave_network(access: NetworkAccess) -> None:
    is_caller = MembershipRow.user_id == access.caller.id
    remove_member(access, get_membership(access.network, is_caller, IS_ACTIVE_MEMBERSHIP))


def remove_member(access: NetworkAccess, member: MembershipRow) -> None:
    network, user = access.network, member.get_user()
    member.status = MembershipStatus.REMOVED
    apply_access_change(network, user.id)
    if member.role is Role.OWNER:
        revoke_open_codes(network, user.id)
    revoke_indirect_access(network, user.id)
    start_key_refresh(network)
    is_leaving = user.id == access.caller.id
    action = ActivityAction.MEMBER_LEFT if is_leaving else ActivityAction.MEMBER_REMOVED
    record_activity(access, action, [user.display_name])


def apply_access_change(network: NetworkRow, user_id: UUID) -> None:
    """Update `ownerId` and notify the user. Raise last_owner if the change left no owner."""
    owners = find_memberships(network, IS_ACTIVE_MEMBERSHIP, MembershipRow.role == Role.OWNER)
    if not owners:
        message = f"{network.name} needs an owner. Make someone else an owner first."
        raise ApiError(ErrorCode.LAST_OWNER, message)
    if all(owner.user_id != network.owner_id for owner in owners):
        network.owner_id = owners[0].get_user().id
    increment_key_version(network)
    emit_to_user(user_id, "networks", NetworksEvent())


def revoke_open_codes(network: NetworkRow, user_id: UUID) -> None:
    """Revoke the codes that a former owner could read: all invites, and their pairing code."""
    db.session.execute(
        update(MembershipRow)
        .filter_by(network_id=network.id, status=MembershipStatus.INVITED)
        .values(status=MembershipStatus.REMOVED)
    )
    db.session.execute(delete(PairingCodeRow).filter_by(network_id=network.id, issuer_id=user_id))


def revoke_indirect_access(network: NetworkRow, user_id: UUID) -> None:
    """Revoke the user's webhook tokens, controller addresses, notifications and sockets."""
    db.session.execute(
        update(IntegrationRow)
        .filter_by(network_id=network.id, issuer_id=user_id)
        .values(enabled=False)
    )
    db.session.execute(
        update(ControllerAddressRow)
        .filter_by(network_id=network.id, caller_id=user_id)
        .values(session_id=None)
    )
    db.session.execute(delete(NotificationRow).filter_by(network_id=network.id, user_id=user_id))
    disconnect_sockets(SocketRow.session_id.in_(select(SessionRow.id).filter_by(user_id=user_id)))
