import time

# Only a failing test waits this long.
TIMEOUT_SECONDS = 120
INTERVAL_SECONDS = 0.05


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no truthy result within {TIMEOUT_SECONDS} s"
        time.sleep(INTERVAL_SECONDS)
    return result
