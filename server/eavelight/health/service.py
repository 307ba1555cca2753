from eavelight.rate_limits import limiter


def is_redis_available() -> bool:
    """Ping the rate limiter's storage, which is also the broker and the message queue."""
    return limiter.storage.check()
