from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, func

from eavelight.access.models import IdempotencyKeyRow
from eavelight.accounts.models import SessionRow, SignInCodeRow
from eavelight.database.session import commit, db

# A phone that lost a response retries when it is next online, which can be a season later.
IDEMPOTENCY_KEY_RETENTION = timedelta(days=180)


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
    commit()
