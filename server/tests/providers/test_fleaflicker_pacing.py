"""The window is ten minutes long in these tests, so no reservation expires during one."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from faircatch.providers.errors import ProviderUnavailableError
from faircatch.providers.fleaflicker import pacing
from faircatch.providers.http import Deadline


@pytest.fixture(autouse=True)
def use_new_budget(app, config, monkeypatch):
    config.fleaflicker_request_interval_seconds = 60
    config.redis_key_prefix += f"-{uuid4().hex}"
    monkeypatch.setattr(pacing, "sleep", lambda _seconds: None)


def try_reserve(reserve):
    try:
        reserve(Deadline.after(0))
    except ProviderUnavailableError:
        return False
    return True


def count_reservations(reserve):
    return sum(try_reserve(reserve) for _ in range(12))


def test_background_requests_leave_room_for_an_import():
    assert count_reservations(pacing.reserve_background_request) == 7
    assert count_reservations(pacing.reserve_import_requests) == 1


def test_concurrent_imports_share_one_budget(app):
    def reserve_in_thread(_index):
        with app.app_context():
            return try_reserve(pacing.reserve_import_requests)

    with ThreadPoolExecutor(8) as executor:
        assert sum(executor.map(reserve_in_thread, range(8))) == 3


def test_budget_is_stored_outside_the_process():
    count_reservations(pacing.reserve_import_requests)
    pacing._create_shared_limiter.cache_clear()

    assert not try_reserve(pacing.reserve_import_requests)


def test_budget_still_applies_while_redis_is_unreachable(config, closed_port):
    config.rate_limit_storage_url = f"redis://127.0.0.1:{closed_port}"

    assert count_reservations(pacing.reserve_import_requests) == 3


def test_background_request_waits_for_the_interval(monkeypatch):
    sleep_durations = []
    monkeypatch.setattr(pacing, "sleep", sleep_durations.append)

    pacing.reserve_background_request(Deadline.after(1))

    assert sleep_durations == [60]
