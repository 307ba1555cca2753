"""Outgoing mail, which a Celery task sends over SMTP."""

import smtplib
import ssl

from celery import shared_task
from flask import current_app
from flask_mail import Connection, Message

from eavelight.database.session import run_after_commit
from eavelight.settings import get_settings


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


def deliver_mail(recipient: str, subject: str, body: str) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject=subject, recipients=[recipient], body=body))


# SMTP, TLS and socket errors all derive from OSError. Retries span a sign-in code's lifetime.
@shared_task(autoretry_for=(OSError,), max_retries=8, retry_backoff=2, retry_jitter=False)
def send_mail(recipient: str, subject: str, body: str) -> None:
    deliver_mail(recipient, subject, body)


def enqueue_mail(recipient: str, subject: str, body: str) -> None:
    """Send a message once the current transaction has committed."""
    # argsrepr keeps sign-in codes out of the worker's log and its monitoring events.
    signature = send_mail.signature((recipient, subject, body), options={"argsrepr": "(redacted)"})
    run_after_commit(signature.delay)
