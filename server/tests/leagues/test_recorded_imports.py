"""The complete recorded leagues, through the import route and against the recorded players."""

from collections import Counter

import pytest
from pydantic.alias_generators import to_camel

from faircatch.leagues.models import FORMAT_FIELD_NAMES
from faircatch.players.refresh import refresh_values
from faircatch.valuation.types import Sport
from tests.leagues.api import get_league, post_import
from tests.leagues.yahoo.api import configure_yahoo, connect_yahoo
from tests.providers.recordings import list_league_cases, read_recording, requires_recordings

pytestmark = requires_recordings

VALUED_POSITIONS = {"QB", "RB", "WR", "TE"}
SLEEPER_CASES = list_league_cases("sleeper")
FLEAFLICKER_CASES = [
    case
    for case in list_league_cases("fleaflicker")
    if case.read_file("FetchLeagueRosters.json") and case.read_file("FetchLeagueRules.json")
]


@pytest.fixture
def recorded_players(server):
    players = {
        **read_recording("sleeper/values_2026_05/players_nfl.json"),
        **read_recording("sleeper/players_nfl_2026/players_nfl.json"),
    }
    server.routes = {"/v1/players/nfl": players}
    refresh_values(Sport.NFL)
    return players


def import_case(client, server, case):
    server.routes = case.build_routes()
    return get_league(client, post_import(client, case.provider, case.expected["league_id"]).json)


def list_player_ids(league):
    return [player_id for team in league["teams"] for player_id in team["playerIds"]]


def index_assets(client, league):
    assets = [*client.get("/players?sport=NFL").json["players"], *league["extraAssets"]]
    return {asset["id"]: asset for asset in assets}


def compute_match_rate(client, league):
    assets_by_id = index_assets(client, league)
    assets = [assets_by_id[player_id] for player_id in list_player_ids(league)]
    matches = [bool(item["providerIds"]) for item in assets if item["position"] in VALUED_POSITIONS]
    return sum(matches) / len(matches)


@pytest.mark.parametrize("case", SLEEPER_CASES + FLEAFLICKER_CASES, ids=str)
def test_imported_league_matches_its_expected_values(client, server, case):
    expected = case.expected

    league = import_case(client, server, case)

    for name in FORMAT_FIELD_NAMES:
        assert (league[to_camel(name)], league["detected"][to_camel(name)]) == (
            expected[name],
            True,
        )
    assert league["teamCount"] == expected["team_count"]
    assert Counter(slot["label"] for slot in league["slots"]) == expected["starting_slots"]
    assert len(set(list_player_ids(league))) == expected["rostered_player_count"]


def test_sleeper_rosters_of_2026_match(client, server, recorded_players):
    valued_ids = {
        player_id
        for player_id, player in recorded_players.items()
        if VALUED_POSITIONS & set(player["fantasy_positions"] or [])
    }
    cases = [case for case in SLEEPER_CASES if case.expected["season"] == 2026]
    for case in cases:
        rostered_ids = valued_ids & {
            player_id for row in case.read_file("rosters.json") for player_id in row["players"]
        }

        league = import_case(client, server, case)

        assets_by_id = index_assets(client, league)
        matched_ids = {
            assets_by_id[player_id]["providerIds"].get("sleeper")
            for player_id in list_player_ids(league)
        }
        assert len(matched_ids & rostered_ids) >= 0.99 * len(rostered_ids), case
    assert cases


@pytest.mark.usefixtures("recorded_players")
def test_fleaflicker_rosters_match(client, server):
    [case] = [case for case in FLEAFLICKER_CASES if case.name == "nfl_dynasty_superflex_2021"]

    assert compute_match_rate(client, import_case(client, server, case)) >= 0.99


@pytest.mark.usefixtures("recorded_players")
def test_yahoo_rosters_match(client, server, config):
    configure_yahoo(config, server)
    connect_yahoo(client)
    # The recording of this league has no settings.
    standings = read_recording("yahoo/nfl_all_rosters/standings_before_week_1.json")
    standings["fantasy_content"]["league"].append({"settings": [{"roster_positions": []}]})
    path = "/fantasy/v2/league/461.l.9000063"
    server.routes = {
        f"{path};out=settings,standings": standings,
        f"{path}/teams;out=roster": read_recording("yahoo/nfl_all_rosters/teams_roster.json"),
    }

    assert compute_match_rate(client, post_import(client, "yahoo", "461.l.9000063").json) >= 0.99
