"""Builds the application from the environment, with Redis as the shared backend."""

from apiflask import APIFlask
from pydantic import ValidationError

from eavelight.app import create_app
from eavelight.settings import AsyncMode, Backends, Settings


class ProductionSettings(Settings):
    redis_url: str


def load_settings() -> ProductionSettings:
    """Read the environment, or exit with a line for each missing or invalid variable."""
    try:
        return ProductionSettings.model_validate({})
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n  ".join(["Invalid environment variables:", *problems])) from error


def create_production_app(async_mode: AsyncMode) -> APIFlask:
    settings = load_settings()
    backends = Backends(
        broker_url=settings.redis_url,
        rate_limit_storage_url=settings.redis_url,
        message_queue_url=settings.redis_url,
        async_mode=async_mode,
    )
    return create_app(settings, backends)
