"""Single-use invite codes, including the one that hands a network over."""

from datetime import timedelta

from sqlalchemy import select

from eavelight.access.callers import UserCaller
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Role
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.crypto import Cipher, hash_secret
from eavelight.database.base import get_current_time
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.limits import MAX_MEMBER_COUNT
from eavelight.members.models import MembershipRow
from eavelight.members.schemas import InviteCreate, MembershipStatus
from eavelight.members.service import (
    apply_access_change,
    find_member,
    find_memberships,
    list_members_and_invites,
    set_role,
)
from eavelight.networks.models import NetworkRow
from eavelight.sync.revisions import lock_network

INVITE_LIFETIME = timedelta(hours=48)


def create_invite(access: NetworkAccess, creation: InviteCreate) -> MembershipRow:
    """Create the invite, or return it if this ID was created before."""
    network = access.network
    if existing_invites := find_memberships(network, MembershipRow.id == creation.id):
        return existing_invites[0]
    if len(list_members_and_invites(network)) >= MAX_MEMBER_COUNT:
        message = f"A network holds up to {MAX_MEMBER_COUNT} members and open invites."
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)

    invite = MembershipRow(
        id=creation.id,
        network_id=network.id,
        role=Role.OWNER if creation.is_handover else creation.role,
        status=MembershipStatus.INVITED,
        issuer_id=access.caller.id,
        invite_code_hash=hash_secret(creation.code),
        encrypted_invite_code=Cipher(network.id.bytes).encrypt(creation.code),
        invite_expires_at=get_current_time() + INVITE_LIFETIME,
        is_handover=creation.is_handover,
    )
    db.session.add(invite)
    record_activity(access, ActivityAction.INVITE_CREATED, [invite.role])
    return invite


def accept_invite(caller: UserCaller, code: str) -> NetworkAccess:
    invite = lock_open_invite(code)
    network = db.session.get_one(NetworkRow, invite.network_id)
    if previous_membership := find_member(network, caller.id):
        # A customer may have joined as a member before the installer hands over.
        if not invite.is_handover or invite.issuer_id == caller.id:
            raise ApiError(ErrorCode.ALREADY_MEMBER, f"You already belong to {network.name}.")
        previous_membership.status = MembershipStatus.REMOVED
        db.session.flush()

    invite.user = caller.user
    invite.status = MembershipStatus.ACTIVE
    apply_access_change(network, caller.id)

    access = NetworkAccess(network, caller, invite.role)
    if invite.is_handover and (issuer := find_member(network, invite.issuer_id)):
        set_role(network, issuer, Role.INSTALLER)
        record_activity(access, ActivityAction.NETWORK_HANDED_OVER, [network.name])
    else:
        record_activity(access, ActivityAction.MEMBER_JOINED, [caller.name])
    return access


def lock_open_invite(code: str) -> MembershipRow:
    """Lock the invite's network before reading the invite, so that one of two accepts wins."""
    has_code = MembershipRow.invite_code_hash == hash_secret(code)
    invite = None
    if network_id := db.session.scalar(select(MembershipRow.network_id).where(has_code)):
        lock_network(network_id)
        invite = db.session.scalar(select(MembershipRow).where(has_code))

    if invite and invite.user_id:
        raise ApiError(ErrorCode.INVITE_USED, "That code has already been used.")
    if invite is None or invite.status is MembershipStatus.REMOVED:
        raise ApiError(ErrorCode.INVITE_UNKNOWN, "That code doesn't match an invite.")
    if invite.invite_expires_at and invite.invite_expires_at <= get_current_time():
        raise ApiError(ErrorCode.INVITE_EXPIRED, "That code has expired. Ask for a new one.")
    return invite
