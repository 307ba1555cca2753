from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

AsyncMode = Literal["gevent", "threading"]
Secret = Annotated[SecretStr, Field(min_length=32)]


class Settings(BaseSettings):
    """Each field is read from the environment variable with its name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    secret_key: Secret  # Signs session tokens, and keys the hashes of codes and tokens.
    encryption_key: Secret  # Encrypts the stored mesh keys.
    mail_sender: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_timeout_seconds: float = Field(default=10, gt=0)
    proxy_count: int = Field(default=0, ge=0)  # Reverse proxies whose forwarded headers to trust.
    rate_limit_multiplier: int = Field(default=1, ge=1)
    console_directory: Path = SERVER_DIRECTORY.parent / "web" / "dist"


@dataclass(frozen=True)
class Backends:
    """Where processes share state. An entry point chooses these."""

    broker_url: str
    rate_limit_storage_url: str
    message_queue_url: str | None
    async_mode: AsyncMode


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
