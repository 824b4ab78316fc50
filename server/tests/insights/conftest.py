import pytest

from benchmarks.insights.leagues import parse_slots
from tests.leagues.factories import build_team, create_league
from tests.players.factories import build_player, store_players

# The first team is weak at RB and has a spare WR; the second is its opposite.
ROSTERS = [
    ["RB:1000", "WR:5000", "WR:4000", "K:0"],
    ["RB:5000", "RB:4100", "WR:1100"],
    ["RB:3000", "WR:3000"],
    ["RB:3100", "WR:3100"],
]


@pytest.fixture
def players(app):
    """Players by ID. An ID holds the position and the value."""
    keys = [player_id.split(":") for roster in ROSTERS for player_id in roster]
    players = [
        build_player(id=f"{position}:{value}", position=position, base_value=int(value))
        for position, value in keys
    ]
    return {player.id: player for player in store_players(players)}


@pytest.fixture
def league(user, players):
    teams = [build_team(roster) for roster in ROSTERS]
    return create_league(user, teams, slots=parse_slots("RB WR"), roster_limit=4)


@pytest.fixture
def team_ids(league):
    return [str(team.id) for team in league.teams]
