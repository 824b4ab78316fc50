import pytest
import requests

from dev.processes import run_production_api
from tests.support import (
    build_bearer_header,
    reserve_closed_port,
    reserve_silent_port,
    run_in_parallel,
)
from tests.trades.factories import build_trade_body

APP_TIMEOUT_SECONDS = 15


@pytest.fixture(params=[reserve_closed_port, reserve_silent_port])
def post_without_redis(request, app, base_settings, inbox):
    """Return a function that posts to a server whose Redis is unreachable."""
    settings = base_settings | {"mail_port": app.extensions["mail"].port}
    with (
        request.param() as port,
        run_production_api(settings | {"redis_url": f"redis://127.0.0.1:{port}"}) as url,
    ):
        yield lambda path, body, headers=None: requests.post(
            url + path, json=body, headers=headers, timeout=APP_TIMEOUT_SECONDS
        )


def test_user_signs_in_and_saves_without_redis(post_without_redis, inbox):
    address = {"email": "ada@example.com"}
    post_without_redis("/auth/request-code", address)
    tokens = post_without_redis("/auth/verify", {**address, "code": inbox.get_last_code()}).json()

    response = post_without_redis(
        "/trades", build_trade_body(), build_bearer_header(tokens["accessToken"])
    )

    assert response.status_code == 201


def test_parallel_requests_succeed_when_the_outage_begins(post_without_redis):
    responses = run_in_parallel(
        lambda: post_without_redis("/auth/request-code", {"email": "ada@example.com"}), 4
    )

    assert [response.status_code for response in responses] == [204] * 4
