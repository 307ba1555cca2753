from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, func, update

from eavelight.access.models import IdempotencyKeyRow
from eavelight.accounts.models import SessionRow, SignInCodeRow
from eavelight.database.session import commit, db
from eavelight.gateways.models import PairingCodeRow
from eavelight.members.models import MembershipRow
from eavelight.notifications.models import NotificationRow

# A phone that lost a response retries when it is next online, which can be a season later.
IDEMPOTENCY_KEY_RETENTION = timedelta(days=180)
# For this long after it expires, a code is reported as expired or used instead of unknown.
INVITE_RETENTION = timedelta(days=30)
NOTIFICATION_RETENTION = timedelta(days=180)


@shared_task
def purge_expired_rows() -> None:
    now = func.now()
    db.session.execute(delete(SignInCodeRow).where(SignInCodeRow.expires_at < now))
    db.session.execute(delete(SessionRow).where(SessionRow.expires_at < now))
    db.session.execute(
        delete(IdempotencyKeyRow).where(
            IdempotencyKeyRow.created_at < now - IDEMPOTENCY_KEY_RETENTION
        )
    )
    db.session.execute(delete(PairingCodeRow).where(PairingCodeRow.expires_at < now))
    db.session.execute(
        delete(NotificationRow).where(NotificationRow.created_at < now - NOTIFICATION_RETENTION)
    )
    purge_invites()
    commit()


def purge_invites() -> None:
    """Delete the old invites that nobody accepted, and the codes of the accepted ones."""
    is_old = MembershipRow.invite_expires_at < func.now() - INVITE_RETENTION
    db.session.execute(delete(MembershipRow).where(is_old, MembershipRow.user_id.is_(None)))
    db.session.execute(
        update(MembershipRow)
        .where(is_old)
        .values(invite_code_hash=None, encrypted_invite_code=None, invite_expires_at=None)
    )
