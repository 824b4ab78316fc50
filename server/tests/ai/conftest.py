from dataclasses import replace
from datetime import timedelta

import pytest

from faircatch.accounts.models import Plan
from faircatch.ai.tasks import generate_report
from faircatch.context import SERVICES_KEY, get_services
from faircatch.database import get_utc_now
from tests.leagues.factories import build_team, create_league
from tests.players.factories import build_player, store_players

# The first team is short of running backs and has spare receivers. The second is its opposite.
ROSTERS = [
    [("QB", 3000), ("RB", 500), ("WR", 6000), ("WR", 5000), ("WR", 4000), ("TE", 2000)],
    [("QB", 3100), ("RB", 6000), ("RB", 5000), ("RB", 4000), ("WR", 500), ("TE", 2100)],
    [("QB", 3200), ("RB", 3000), ("RB", 2000), ("WR", 3000), ("TE", 2200)],
]


@pytest.fixture
def user(create_user):
    now = get_utc_now()
    return create_user(plan=Plan.PRO_MONTHLY, period_start=now, period_end=now + timedelta(days=30))


@pytest.fixture
def league(user):
    """A redraft league in which the asset ID `nfl:<team index><roster index>` names each player."""
    teams = []
    for team_index, roster in enumerate(ROSTERS):
        players = [
            build_player(id=f"nfl:{team_index}{index}", position=position, base_value=value)
            for index, (position, value) in enumerate(roster)
        ]
        teams.append(build_team([player.id for player in store_players(players)]))
    return create_league(user, teams)


@pytest.fixture
def queued_ids(monkeypatch):
    """Holds tasks back, as a busy worker would, and collects their request IDs."""
    request_ids = []
    monkeypatch.setattr(generate_report, "delay", request_ids.append)
    return request_ids


@pytest.fixture
def use_writer(app):
    def use(writer):
        app.extensions[SERVICES_KEY] = replace(get_services(), report_writer=writer)

    return use
