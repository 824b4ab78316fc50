from datetime import UTC, datetime

import pytest

from tests.players.feeds import build_mlb_routes, build_off_season_routes
from tests.providers.scripted_server import serve_scripted_responses


@pytest.fixture
def set_today(time_machine):
    def move_to(day):
        time_machine.move_to(datetime.fromisoformat(day).replace(hour=10, tzinfo=UTC))

    return move_to


@pytest.fixture
def providers(app, config, set_today):
    """A scripted server with valid feeds for both sports. Today is 2027-01-11."""
    set_today("2027-01-11")
    config.mlb_reference_league_id = "77"
    with serve_scripted_responses(config) as server:
        server.routes = build_off_season_routes() | build_mlb_routes()
        yield server
