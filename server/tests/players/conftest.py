from datetime import UTC, datetime

import pytest

from tests.players.feeds import build_mlb_routes, build_off_season_routes


@pytest.fixture
def set_today(time_machine):
    def move_to(day):
        time_machine.move_to(datetime.fromisoformat(day).replace(hour=10, tzinfo=UTC))

    return move_to


@pytest.fixture
def providers(server, config, set_today):
    """A scripted server with valid feeds for both sports. Today is 2027-01-11."""
    set_today("2027-01-11")
    config.mlb_reference_league_id = "77"
    server.routes = build_off_season_routes() | build_mlb_routes()
    return server
