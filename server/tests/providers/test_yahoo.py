from datetime import UTC, datetime

import pytest
from structlog.testing import capture_logs

from dev.fake_providers.yahoo_json import encode_collection
from faircatch.providers.errors import (
    LeagueNotFoundError,
    ProviderUnavailableError,
    YahooTokenExpiredError,
)
from faircatch.providers.http import create_import_deadline
from faircatch.providers.yahoo.adapter import fetch_latest_league, fetch_league, fetch_user_leagues
from faircatch.valuation.types import QbFormat, Slot, TeamRecord
from tests.providers.payload_factories import (
    YAHOO_LEAGUE_KEY,
    build_yahoo_metadata,
    build_yahoo_player,
    build_yahoo_routes,
)
from tests.scripted_server import Reply, build_json_reply

LEAGUE_LIST_PATH = "/fantasy/v2/users;use_login=1/games;game_keys=nfl,mlb/leagues"
NOT_A_MEMBER = "You are not allowed to view this page because you are not in this league."


@pytest.fixture
def import_league(server):
    def fetch(**options):
        server.routes = build_yahoo_routes(**options)
        return fetch_league(YAHOO_LEAGUE_KEY, "a-token", create_import_deadline())

    return fetch


def build_error_reply(status, description):
    return build_json_reply({"error": {"description": description}}, status)


def build_league_list(*leagues):
    """Include the failed game and the `exceptions` entry that real lists can hold."""
    games = [[{}, {"leagues": encode_collection("league", [[league]])}] for league in leagues]
    collection = encode_collection("game", [*games, {"exception": {"message": "Invalid"}}])
    collection[str(len(games) + 1)] = {"exceptions": [{"exception": {"key": 311}}]}
    return {"fantasy_content": {"users": encode_collection("user", [[{"games": collection}]])}}


def test_request_carries_the_token_and_asks_for_json(import_league, server):
    import_league()

    assert {(item.headers["Authorization"], item.args["format"]) for item in server.requests} == {
        ("Bearer a-token", "json")
    }


@pytest.mark.parametrize(
    ("slot_counts", "expected_format"),
    [
        ({"QB": 1, "W/R/T": 1}, QbFormat.ONE_QB),
        ({"QB": "2"}, QbFormat.SUPERFLEX),
        ({"Q/W/R/T": 1}, QbFormat.SUPERFLEX),
    ],
)
def test_qb_format_follows_the_slots(import_league, slot_counts, expected_format):
    assert import_league(slot_counts=slot_counts).format.qb_format is expected_format


@pytest.mark.parametrize(
    ("stats", "expected_ppr"),
    [([], 0), ([{"stat_id": 11, "value": ".5"}], 0.5), ([{"stat_id": "11", "value": "1"}], 1)],
)
def test_ppr_is_the_modifier_of_stat_11(import_league, stats, expected_ppr):
    assert import_league(stats=stats).format.ppr == expected_ppr


@pytest.mark.parametrize(("game_code", "expected"), [("nfl", {"qb_format", "ppr"}), ("mlb", set())])
def test_only_what_the_settings_state_is_detected(import_league, game_code, expected):
    assert import_league(game_code=game_code).detected_fields == expected


@pytest.mark.parametrize(
    ("game_code", "expected_slots"), [("nfl", (Slot("DL", ("DL",)),)), ("mlb", ())]
)
def test_dl_starts_in_football_and_is_a_reserve_in_baseball(
    import_league, game_code, expected_slots
):
    league = import_league(game_code=game_code, slot_counts={"DL": 1, "BN": 4})

    assert league.slots == expected_slots
    assert league.roster_limit == len(expected_slots) + 4


@pytest.mark.parametrize(
    "team_fields",
    [{"is_owned_by_current_login": 1}, {"managers": [{"manager": {"is_current_login": "1"}}]}],
)
def test_signed_in_users_team_is_marked(import_league, team_fields):
    assert import_league(team_fields=team_fields).teams[0].is_owned_by_user


def test_hidden_nickname_is_not_a_manager_name(import_league):
    managers = [{"manager": {"nickname": "-- hidden --"}}]

    assert import_league(team_fields={"managers": managers}).teams[0].manager_name is None


def test_standings_accept_numbers_as_text_and_placeholders(import_league):
    standings = {"rank": "", "outcome_totals": {"wins": "144", "losses": 3, "ties": "-"}}

    assert import_league(standings=standings).teams[0].record == TeamRecord(144, 3, 0, None)


def test_roster_before_the_draft_is_empty(import_league):
    assert import_league(players=[]).teams[0].players == ()


def test_player_on_the_injured_list_is_a_reserve(import_league):
    listing = build_yahoo_player("9", "José Sample", "3B,LF", "IL", editorial_team_abbr="Oak")

    [player] = import_league(game_code="mlb", players=[listing]).teams[0].players

    assert (player.positions, player.team, player.is_reserve) == (("3B", "OF"), "ATH", True)


def test_batter_listing_is_a_half_although_the_pitcher_is_not_rostered(import_league):
    listing = build_yahoo_player(
        "1000001", "Shohei Ohtani (Batter)", "Util", editorial_player_key="mlb.p.10835"
    )

    [player] = import_league(game_code="mlb", players=[listing]).teams[0].players

    assert (player.athlete_id, player.is_two_way_half) == ("10835", True)


@pytest.mark.parametrize(
    ("player_ids", "expected"), [(["99001"], [False]), (["99001", "99002"], [True, True])]
)
def test_football_two_way_player_is_halved_only_when_listed_twice(
    import_league, player_ids, expected
):
    listings = [
        build_yahoo_player(key, "Travis Hunter", "WR,CB", editorial_player_key="nfl.p.41787")
        for key in player_ids
    ]

    players = import_league(players=listings).teams[0].players

    assert [player.is_two_way_half for player in players] == expected


def test_league_of_another_sport_is_not_found(import_league):
    with pytest.raises(LeagueNotFoundError):
        import_league(game_code="nhl")


def test_latest_league_follows_renewed(server):
    server.routes = build_yahoo_routes(renewed="480_7") | build_yahoo_routes(
        league_key="480.l.7", season="2027", renew="470_100"
    )

    league = fetch_latest_league(YAHOO_LEAGUE_KEY, "a-token", create_import_deadline())

    assert (league.external_id, league.previous_external_id) == ("480.l.7", YAHOO_LEAGUE_KEY)


def test_user_who_left_the_renewed_league_keeps_the_old_season(server):
    server.routes = build_yahoo_routes(renewed="480_7")
    server.default_reply = build_error_reply(403, NOT_A_MEMBER)

    assert fetch_latest_league(YAHOO_LEAGUE_KEY, "a-token", create_import_deadline()).season == 2026


def test_league_list_skips_failed_games_and_other_sports(server):
    server.routes[LEAGUE_LIST_PATH] = build_league_list(
        build_yahoo_metadata(),
        build_yahoo_metadata(league_key="469.l.2", game_code="mlb"),
        build_yahoo_metadata(league_key="465.l.3", game_code="nhl"),
    )

    summaries = fetch_user_leagues("a-token", create_import_deadline())

    assert [item.external_id for item in summaries] == [YAHOO_LEAGUE_KEY, "469.l.2"]


def test_sport_missing_from_the_list_is_requested_by_season(server):
    year = datetime.now(UTC).year
    retry_path = LEAGUE_LIST_PATH.replace(
        "game_keys=nfl,mlb", f"game_codes=nfl;seasons={year - 1},{year}"
    )
    server.routes = {
        LEAGUE_LIST_PATH: build_league_list(
            build_yahoo_metadata(league_key="469.l.2", game_code="mlb")
        ),
        retry_path: build_league_list(
            build_yahoo_metadata(league_key="461.l.1", season="2025", renewed="470_100"),
            build_yahoo_metadata(),
        ),
    }

    summaries = fetch_user_leagues("a-token", create_import_deadline())

    assert [item.external_id for item in summaries] == ["469.l.2", YAHOO_LEAGUE_KEY]


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        (Reply(401, '<error>oauth_problem="token_expired"</error>'), YahooTokenExpiredError),
        (build_error_reply(401, 'oauth_problem="token_rejected"'), YahooTokenExpiredError),
        (build_error_reply(401, "additional_authorization_required"), ProviderUnavailableError),
        (build_error_reply(403, "Forbidden access."), ProviderUnavailableError),
        (Reply(999, "Request denied"), ProviderUnavailableError),
        (build_error_reply(403, NOT_A_MEMBER), LeagueNotFoundError),
        (build_error_reply(400, "Invalid game key provided - 1"), LeagueNotFoundError),
    ],
)
def test_error_maps_to_its_exception_without_a_retry(server, reply, expected_error):
    server.default_reply = reply

    with pytest.raises(expected_error):
        fetch_league(YAHOO_LEAGUE_KEY, "a-token", create_import_deadline())

    assert len(server.requests) == 1


def test_unapproved_application_alerts_the_operator(server):
    description = "This application is not authorized to perform this action."
    server.default_reply = build_error_reply(403, description)

    with capture_logs() as logs, pytest.raises(ProviderUnavailableError):
        fetch_user_leagues("a-token", create_import_deadline())

    errors = [entry["event"] for entry in logs if entry["log_level"] == "error"]
    assert errors == ["yahoo_application_not_approved"]
