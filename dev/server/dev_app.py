"""The application with development secrets and in-memory backends."""

from apiflask import APIFlask
from pydantic import SecretStr

from eavelight.app import create_app
from eavelight.settings import Backends, Settings
from mail_sink import LOOPBACK_ADDRESS

IN_MEMORY_BACKENDS = Backends(
    broker_url="memory://",
    rate_limit_storage_url="memory://",
    message_queue_url=None,
    async_mode="threading",
)


def create_dev_app(
    database_url: str, smtp_port: int, rate_limit_multiplier: int = 1_000
) -> APIFlask:
    settings = Settings(
        database_url=database_url,
        secret_key=SecretStr("development-secret-key-that-is-public"),
        encryption_key=SecretStr("development-encryption-key-that-is-public"),
        mail_sender="Eavelight <no-reply@eavelight.test>",
        smtp_host=LOOPBACK_ADDRESS,
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        rate_limit_multiplier=rate_limit_multiplier,
    )
    return create_app(settings, IN_MEMORY_BACKENDS)
