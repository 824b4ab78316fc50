"""A request budget for Fleaflicker, which blocks an IP address that sends long bursts.

Every thread and process draws on one moving window in the rate limiter's storage. Background
requests leave room in it for one import, so they never delay the user who is waiting.
"""

import math
from functools import cache
from time import sleep

from limits import RateLimitItem, RateLimitItemPerSecond
from limits.errors import StorageError
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import MovingWindowRateLimiter

from faircatch.context import get_config
from faircatch.providers.http import Deadline

IMPORT_REQUEST_COUNT = 3
MIN_WINDOW_REQUEST_COUNT = 10
POLL_INTERVAL_SECONDS = 0.1

_process_limiter = MovingWindowRateLimiter(MemoryStorage())


def reserve_import_requests(deadline: Deadline) -> None:
    """Reserve a whole import at once, so that competing imports cannot each get a part."""
    _wait_for_budget(deadline, request_count=IMPORT_REQUEST_COUNT, spare_count=0)


def reserve_background_request(deadline: Deadline) -> None:
    sleep(get_config().fleaflicker_request_interval_seconds)
    _wait_for_budget(deadline, request_count=1, spare_count=IMPORT_REQUEST_COUNT)


def _wait_for_budget(deadline: Deadline, request_count: int, spare_count: int) -> None:
    config = get_config()
    interval_seconds = config.fleaflicker_request_interval_seconds
    if interval_seconds <= 0:
        return
    # `limits` measures windows in whole seconds.
    window_seconds = math.ceil(MIN_WINDOW_REQUEST_COUNT * interval_seconds)
    limit = RateLimitItemPerSecond(
        round(window_seconds / interval_seconds), window_seconds, config.redis_key_prefix
    )
    shared_limiter = _create_shared_limiter(config.rate_limit_storage_url)
    while True:
        try:
            is_reserved = _try_reserve(shared_limiter, limit, request_count, spare_count)
        except StorageError:
            # While Redis is unreachable, each process counts on its own.
            is_reserved = _try_reserve(_process_limiter, limit, request_count, spare_count)
        if is_reserved:
            return
        sleep(min(POLL_INTERVAL_SECONDS, deadline.get_remaining_seconds()))


def _try_reserve(
    limiter: MovingWindowRateLimiter, limit: RateLimitItem, request_count: int, spare_count: int
) -> bool:
    has_room = limiter.test(limit, "fleaflicker", cost=request_count + spare_count)
    return has_room and limiter.hit(limit, "fleaflicker", cost=request_count)


@cache
def _create_shared_limiter(storage_url: str) -> MovingWindowRateLimiter:
    storage = storage_from_string(
        storage_url, wrap_exceptions=True, socket_connect_timeout=1, socket_timeout=1
    )
    return MovingWindowRateLimiter(storage)
