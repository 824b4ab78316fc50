"""Waiting for another thread or process, in tests and benchmarks."""

import time
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.02


def wait_until(condition: Callable[[], object], timeout_seconds: float = 30) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met in {timeout_seconds} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)
