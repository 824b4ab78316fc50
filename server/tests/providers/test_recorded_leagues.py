"""Every recorded league, through the adapters, against its expected.json."""

from collections import Counter

import pytest

from faircatch.providers.errors import (
    LeagueNotFoundError,
    ProviderUnavailableError,
    YahooTokenExpiredError,
)
from faircatch.providers.fleaflicker import adapter as fleaflicker
from faircatch.providers.http import create_import_deadline
from faircatch.providers.payloads import parse_payload
from faircatch.providers.sleeper import adapter as sleeper
from faircatch.providers.yahoo import adapter as yahoo
from faircatch.providers.yahoo import parsing as yahoo_parsing
from faircatch.providers.yahoo import payloads as yahoo_payloads
from faircatch.providers.yahoo.normalizer import normalize_json
from faircatch.valuation.types import Sport
from tests.providers.recordings import (
    RecordedCase,
    get_recording_path,
    list_league_cases,
    read_recording,
    requires_recordings,
)
from tests.scripted_server import Reply

pytestmark = requires_recordings

FORMAT_FIELDS = ["league_type", "qb_format", "ppr", "te_premium"]
# The source of this recording removed all but three teams from its standings.
TEAM_COUNT_BY_TRIMMED_CASE = {"fleaflicker/nfl_redraft_superflex_2025": 3}


def describe_league(league):
    """Return the league in the terms of expected.json, where None means not detected."""
    return {
        "sport": league.sport,
        "season": league.season,
        "starting_slots": Counter(slot.label for slot in league.slots),
    } | {
        name: getattr(league.format, name) if name in league.detected_fields else None
        for name in FORMAT_FIELDS
    }


def assert_settings_match(league, expected):
    description = describe_league(league)
    assert description == {name: expected[name] for name in description}
    assert all(slot.eligible_positions for slot in league.slots)


def count_players(league):
    return sum(len(team.players) for team in league.teams)


def read_yahoo_content(relative_path):
    return normalize_json(read_recording(f"yahoo/{relative_path}")["fantasy_content"])


@pytest.mark.parametrize("case", list_league_cases("sleeper"), ids=str)
def test_sleeper_league_matches_its_expected_values(server, case):
    server.routes = case.build_routes()
    expected = case.expected

    league = sleeper.fetch_league(expected["league_id"], create_import_deadline())

    assert_settings_match(league, expected)
    assert len(league.teams) == expected["team_count"]
    assert count_players(league) == expected["rostered_player_count"]
    if "users" not in expected["missing_endpoints"]:
        ownerless_teams = [team for team in league.teams if team.manager_name is None]
        assert len(ownerless_teams) == expected["ownerless_team_count"]


@pytest.mark.parametrize("case", list_league_cases("fleaflicker"), ids=str)
def test_fleaflicker_league_matches_its_expected_values(server, case):
    server.routes = case.build_routes()
    expected = case.expected

    league = fleaflicker.fetch_league(
        expected["league_id"], Sport(expected["sport"]), create_import_deadline()
    )

    assert_settings_match(league, expected)
    assert len(league.teams) == TEAM_COUNT_BY_TRIMMED_CASE.get(str(case), expected["team_count"])
    assert count_players(league) == (expected["rostered_player_count"] or 0)
    ownerless_teams = [team for team in league.teams if team.manager_name is None]
    assert len(ownerless_teams) == expected["ownerless_team_count"]


def test_fleaflicker_picks_have_one_owner_each(server):
    case = RecordedCase("fleaflicker", "nfl_dynasty_idp_te_premium_2021")
    server.routes = case.build_routes()
    league_id = case.expected["league_id"]
    league = fleaflicker.fetch_league(league_id, Sport.NFL, create_import_deadline())

    details = [
        fleaflicker.fetch_team_details(league_id, Sport.NFL, team.external_id)
        for team in league.teams
    ]

    picks = [pick for team_details in details for pick in team_details.picks]
    assert len(picks) == len(set(picks)) == case.expected["owned_pick_count"]
    assert sum(len(team_details.reserve_provider_ids) for team_details in details) == 6


@pytest.mark.parametrize("case", list_league_cases("yahoo"), ids=str)
def test_yahoo_league_matches_its_expected_values(case):
    expected = case.expected
    if expected["my_team_key"]:
        content = read_yahoo_content(f"{case.name}/settings_and_own_roster.json")
        [payload] = [item for game in content["users"][0]["games"] for item in game["leagues"]]
    else:
        payload = read_yahoo_content(f"{case.name}/settings.json")["league"]
        payload["teams"] = [{"team_id": 1}]
    settings = parse_payload(yahoo_payloads.League, payload)
    teams = parse_payload(yahoo_payloads.TeamList, payload).teams

    league = yahoo_parsing.build_league(settings, teams)

    assert_settings_match(league, expected)
    assert settings.num_teams == expected["team_count"]
    assert league.roster_limit == len(league.slots) + expected["reserve_slots"]["BN"]
    assert count_players(league) == (expected["my_roster_player_count"] or 0)
    assert all(player.positions for team in league.teams for player in team.players)
    own_keys = [
        f"{league.external_id}.t.{team.external_id}"
        for team in league.teams
        if team.is_owned_by_user
    ]
    assert (own_keys or [None]) == [expected["my_team_key"]]


def test_yahoo_all_rosters_response_gives_every_team_its_players(server):
    standings = read_recording("yahoo/nfl_all_rosters/standings_before_week_1.json")
    standings["fantasy_content"]["league"].append({"settings": [{"roster_positions": []}]})
    server.routes = {
        "/fantasy/v2/league/461.l.9000063;out=settings,standings": standings,
        "/fantasy/v2/league/461.l.9000063/teams;out=roster": read_recording(
            "yahoo/nfl_all_rosters/teams_roster.json"
        ),
    }

    league = yahoo.fetch_league("461.l.9000063", "token", create_import_deadline())

    assert [bool(team.players) for team in league.teams] == [True] * 10
    assert [team.external_id for team in league.teams if team.is_owned_by_user] == ["3"]
    assert {team.record.rank for team in league.teams} == {None}


def test_yahoo_category_standings_give_records():
    content = read_yahoo_content("mlb_standings_categories/standings.json")

    teams = parse_payload(yahoo_payloads.TeamList, content["league"]["standings"]).teams

    assert (teams[0].team_standings.rank, teams[0].team_standings.outcome_totals.wins) == (1, 144)


def test_yahoo_roster_with_a_linked_player_parses():
    content = read_yahoo_content("nfl_roster_two_way_player/team_roster.json")

    players = parse_payload(yahoo_payloads.Team, content["team"]).roster.players

    assert [item.athlete_id for item in players if item.player_id == "99001"] == ["41787"]


@pytest.mark.parametrize("case_name", ["user_leagues_nfl_and_mlb", "user_leagues_with_exceptions"])
def test_yahoo_league_list_has_both_sports_and_no_other(server, case_name):
    server.default_reply = read_recording(f"yahoo/{case_name}/user_leagues.json")

    summaries = yahoo.fetch_user_leagues("token", create_import_deadline())

    assert {summary.sport for summary in summaries} == {Sport.NFL, Sport.MLB}


@pytest.mark.parametrize(
    ("relative_path", "expected_error"),
    [
        ("errors_recorded/400_invalid_game_key.xml", LeagueNotFoundError),
        ("errors_recorded/401_token_expired.xml", YahooTokenExpiredError),
        ("errors_recorded/403_forbidden.json", ProviderUnavailableError),
        ("errors_quoted_in_issues/401_token_rejected.json", YahooTokenExpiredError),
        ("errors_quoted_in_issues/403_application_not_authorized.json", ProviderUnavailableError),
    ],
)
def test_yahoo_error_maps_to_its_exception(server, relative_path, expected_error):
    path = get_recording_path(f"yahoo/{relative_path}")
    server.default_reply = Reply(int(path.name[:3]), path.read_bytes())

    with pytest.raises(expected_error):
        yahoo.fetch_league("461.l.1", "token", create_import_deadline())


def test_sleeper_username_lists_the_recorded_leagues(server):
    case = RecordedCase("sleeper", "dynasty_1qb_complete_2020")
    user, leagues = case.read_file("user.json"), case.read_file("user_leagues.json")
    server.routes = {
        "/v1/user/manager": user,
        "/v1/state/nfl": read_recording("sleeper/state/state_regular_season.json"),
        f"/v1/user/{user['user_id']}/leagues/nfl/2026": leagues,
    }

    summaries = sleeper.fetch_user_leagues("manager", create_import_deadline())

    assert [item.external_id for item in summaries] == [item["league_id"] for item in leagues]
