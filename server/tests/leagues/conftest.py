from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.providers.conftest import server  # noqa: F401


@pytest.fixture
def run_in_parallel():
    """Return a function that calls `send_request` from several threads and lists the results."""

    def run(send_request, thread_count):
        with ThreadPoolExecutor(thread_count) as executor:
            futures = [executor.submit(send_request) for _ in range(thread_count)]
            return [future.result() for future in futures]

    return run
