import time
from collections.abc import Callable
from typing import TypeVar

TIMEOUT_SECONDS = 120  # Only a failure waits this long.
INTERVAL_SECONDS = 0.05

ResultT = TypeVar("ResultT")


def wait_until(get_result: Callable[[], ResultT]) -> ResultT:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"get_result returned no truthy value in {TIMEOUT_SECONDS} s")
        time.sleep(INTERVAL_SECONDS)
    return result
