"""Outgoing mail, which a Celery task sends over SMTP."""

import smtplib
import ssl
import textwrap
from contextlib import closing, suppress

from celery import shared_task
from email_validator import validate_email
from flask import current_app
from flask_mail import Connection, Message

from eavelight.database.session import run_after_commit
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.health.service import is_redis_available
from eavelight.settings import get_settings

# SMTP allows 998 bytes in a line, and a character takes up to 4.
MAX_LINE_LENGTH = 998 // 4


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail lacks."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.smtp_host, settings.smtp_port)
        timeout = settings.smtp_timeout_seconds
        host = (
            smtplib.SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
            if settings.smtp_security == "tls"
            else smtplib.SMTP(*address, timeout=timeout)
        )
        if settings.smtp_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host

    def __exit__(self, *_exception_details: object) -> None:
        """Ignore a failed QUIT, which would cause an accepted message to be sent again."""
        assert self.host
        with closing(self.host), suppress(OSError):
            self.host.quit()


def build_message(recipient: str, subject: str, body: str) -> Message:
    # Flask-Mail applies IDNA 2003, which turns a domain such as faß.de into another, fass.de.
    ascii_recipient = validate_email(recipient, test_environment=True).ascii_email
    assert ascii_recipient, "recipient must have an ASCII local part"
    return Message(
        recipients=[ascii_recipient],
        # "=?" starts an RFC 2047 encoded word, which can decode to line breaks and new headers.
        subject=subject.replace("=?", "=\N{WORD JOINER}?"),
        body="\n".join(textwrap.fill(line, MAX_LINE_LENGTH) for line in body.split("\n")),
    )


def deliver_mail(recipient: str, subject: str, body: str) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(build_message(recipient, subject, body))


# SMTP, TLS and socket errors all derive from OSError. Retries span a sign-in code's lifetime.
@shared_task(autoretry_for=(OSError,), max_retries=8, retry_backoff=2, retry_jitter=False)
def send_mail(recipient: str, subject: str, body: str) -> None:
    deliver_mail(recipient, subject, body)


def enqueue_mail(recipient: str, subject: str, body: str) -> None:
    """Send a message once the current transaction has committed."""
    if not is_redis_available():  # Celery's connection retries outlast the client's timeout.
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Mail is unavailable. Try again shortly.")
    # argsrepr keeps sign-in codes out of the worker's log and its monitoring events.
    signature = send_mail.signature((recipient, subject, body), options={"argsrepr": "(redacted)"})
    run_after_commit(signature.delay)
