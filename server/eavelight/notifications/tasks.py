import smtplib
from datetime import timedelta

from celery import shared_task
from flask import current_app
from sqlalchemy import func, select

from eavelight.database.session import begin_snapshot, commit, db
from eavelight.mail import deliver_mail
from eavelight.networks.models import NetworkRow
from eavelight.notifications.incidents import update_incidents
from eavelight.notifications.models import NotificationRow
from eavelight.notifications.schemas import NotificationKind
from eavelight.notifications.service import notify_members

DETECTION_LOCK_ID = 1  # A PostgreSQL advisory lock.
MAIL_RETRY_PERIOD = timedelta(days=3)
MAIL_FOOTER = "You can turn these e-mails off in Eavelight's Settings."


@shared_task
def detect_incidents() -> None:
    begin_snapshot()  # A notification's text must describe the state that triggered it.
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(DETECTION_LOCK_ID))):
        return
    for kind in NotificationKind:
        for network_id in update_incidents(kind):
            notify_members(db.session.get_one(NetworkRow, network_id), kind)
    commit()


@shared_task
def send_notification_mail() -> None:
    """Send the pending e-mails. They stay pending in the database through any outage."""
    pending_ids = db.session.scalars(
        select(NotificationRow.id)
        .where(
            NotificationRow.is_mail_pending,
            NotificationRow.created_at > func.now() - MAIL_RETRY_PERIOD,
        )
        .order_by(NotificationRow.created_at)
    )
    for notification_id in pending_ids.all():
        statement = select(NotificationRow).filter_by(id=notification_id, is_mail_pending=True)
        if row := db.session.scalar(statement.with_for_update(skip_locked=True)):
            mail_notification(row)
        commit()


def mail_notification(row: NotificationRow) -> None:
    subject = f"{row.network_name}: {row.title}"
    try:
        deliver_mail(row.user.email, subject, f"{row.body}\n\n{MAIL_FOOTER}\n")
    except (smtplib.SMTPRecipientsRefused, smtplib.SMTPDataError) as error:
        # One refused message must not block the others.
        current_app.logger.warning("Notification %s: %s", row.id, type(error).__name__)
        row.is_mail_pending = not is_permanent_refusal(error)
    else:
        row.is_mail_pending = False


def is_permanent_refusal(error: smtplib.SMTPRecipientsRefused | smtplib.SMTPDataError) -> bool:
    """Return whether the SMTP reply code is 5xx."""
    if isinstance(error, smtplib.SMTPDataError):
        return error.smtp_code >= 500
    return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
