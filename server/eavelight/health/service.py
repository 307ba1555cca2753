from flask import g

from eavelight.rate_limits import limiter


def is_redis_available() -> bool:
    """Ping the rate limiter's storage, which is also the broker and the message queue.

    The result is cached for the request, so an unresponsive Redis costs it only one timeout.
    """
    if "is_redis_available" not in g:
        g.is_redis_available = limiter.storage.check()
    return bool(g.is_redis_available)
