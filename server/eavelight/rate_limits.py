from collections.abc import Callable

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from eavelight.settings import get_settings

limiter = Limiter(get_remote_address)


def scale_limit(request_count: int, period: str) -> Callable[[], str]:
    """Return the limit "`request_count` per `period`", times RATE_LIMIT_MULTIPLIER."""
    return lambda: f"{request_count * get_settings().rate_limit_multiplier} per {period}"
