from threading import Barrier

import pytest

from faircatch.providers.errors import LeagueNotFoundError, ProviderUnavailableError
from faircatch.providers.http import create_import_deadline
from faircatch.providers.normalization import MAX_TEXT_LENGTH
from faircatch.providers.sleeper.adapter import (
    fetch_latest_league,
    fetch_league,
    fetch_user_leagues,
)
from faircatch.providers.types import ProviderPick
from faircatch.valuation.types import LeagueType, QbFormat, Slot
from tests.providers.payload_factories import (
    SLEEPER_LEAGUE_ID,
    build_sleeper_league,
    build_sleeper_routes,
)
from tests.scripted_server import Reply

LEAGUE_PATH = f"/v1/league/{SLEEPER_LEAGUE_ID}"


@pytest.fixture
def import_league(server):
    def fetch(league_fields=None, **resources):
        league = build_sleeper_league(**(league_fields or {}))
        server.routes = build_sleeper_routes(league, **resources)
        return fetch_league(SLEEPER_LEAGUE_ID, create_import_deadline())

    return fetch


def list_pick_seasons(league):
    return sorted({pick.season for team in league.teams for pick in team.picks})


def test_provider_receives_all_19_digits(import_league, server):
    league = import_league()

    assert server.requested_paths[0] == "/v1/league/1049732316240723968"
    assert league.external_id == "1049732316240723968"


def test_team_resources_are_requested_concurrently(server):
    routes = build_sleeper_routes()
    barrier = Barrier(4, timeout=5)

    def reply_once_all_have_arrived(request):
        barrier.wait()
        return routes[request.path]

    server.routes = {LEAGUE_PATH: routes[LEAGUE_PATH]}
    server.default_reply = reply_once_all_have_arrived

    assert len(fetch_league(SLEEPER_LEAGUE_ID, create_import_deadline()).teams) == 2


@pytest.mark.parametrize("reply", [Reply(404, "null"), None, build_sleeper_league(sport="nba")])
def test_unknown_or_non_nfl_league_is_not_found(server, reply):
    server.routes = {LEAGUE_PATH: reply}

    with pytest.raises(LeagueNotFoundError):
        fetch_league(SLEEPER_LEAGUE_ID, create_import_deadline())


def test_malformed_id_sends_no_request(server):
    with pytest.raises(LeagueNotFoundError):
        fetch_league("123/users", create_import_deadline())

    assert server.requests == []


@pytest.mark.parametrize(
    ("type_code", "expected_type", "is_detected"),
    [
        (0, LeagueType.REDRAFT, True),
        (1, LeagueType.KEEPER, True),
        (2, LeagueType.DYNASTY, True),
        (3, LeagueType.REDRAFT, True),
        (9, LeagueType.REDRAFT, False),
    ],
)
def test_league_type_follows_the_type_code(import_league, type_code, expected_type, is_detected):
    league = import_league({"settings": {"type": type_code, "max_keepers": 1}})

    assert league.format.league_type is expected_type
    assert ("league_type" in league.detected_fields) is is_detected


@pytest.mark.parametrize(
    ("labels", "expected_format"),
    [
        (["QB", "FLEX"], QbFormat.ONE_QB),
        (["QB", "QB"], QbFormat.SUPERFLEX),
        (["QB", "SUPER_FLEX"], QbFormat.SUPERFLEX),
    ],
)
def test_two_slots_that_accept_a_qb_mean_superflex(import_league, labels, expected_format):
    assert import_league({"roster_positions": labels}).format.qb_format is expected_format


@pytest.mark.parametrize(
    ("scoring", "expected_ppr", "expected_te_premium"),
    [
        ({"pass_td": 4}, 0, 0),
        ({"rec": 0.5, "bonus_rec_te": 0.10000000149011612}, 0.5, 0.1),
        ({"rec": 0, "bonus_rec_wr": 0.5, "bonus_rec_te": 1}, 0.5, 0.5),
        ({"rec": 0.4, "bonus_rec_te": 2}, 0.5, 1),
        ({"rec": 1, "bonus_rec_wr": 0.5}, 1, 0),
    ],
)
def test_reception_scoring_maps_to_the_supported_options(
    import_league, scoring, expected_ppr, expected_te_premium
):
    league_format = import_league({"scoring_settings": scoring}).format

    assert (league_format.ppr, league_format.te_premium) == (expected_ppr, expected_te_premium)


def test_slots_exclude_the_bench_and_keep_unknown_labels(import_league):
    league = import_league({"roster_positions": ["REC_FLEX", "COACH", "BN"]})

    assert league.slots == (Slot("REC_FLEX", ("WR", "TE")), Slot("COACH", ()))
    assert league.roster_limit == 3


def test_team_name_falls_back_to_the_manager(import_league):
    assert [team.name for team in import_league().teams] == ["Aces", "ben"]


def test_ownerless_roster_is_named_by_its_id(import_league):
    [team] = import_league(rosters=[{"roster_id": 7, "owner_id": None, "players": None}]).teams

    assert (team.name, team.manager_name, team.players) == ("Team 7", None, ())


def test_teams_are_sorted_by_roster_id(import_league):
    league = import_league(rosters=[{"roster_id": 10}, {"roster_id": 2}])

    assert [team.external_id for team in league.teams] == ["2", "10"]


def test_ir_and_taxi_players_are_reserves_and_count_once(import_league):
    roster = {"roster_id": 1, "players": ["1", "2", "3", "0"], "reserve": ["2"], "taxi": ["3"]}

    [team] = import_league(rosters=[roster]).teams

    assert [(player.provider_id, player.is_reserve) for player in team.players] == [
        ("1", False),
        ("2", True),
        ("3", True),
    ]


def test_provider_text_is_storable_and_bounded(import_league):
    name = import_league({"name": " A\x00B\n" + "c" * 500}).name

    assert name == ("AB " + "c" * 500)[:MAX_TEXT_LENGTH]


@pytest.mark.parametrize("rosters", [[], [{"roster_id": 1}, {"roster_id": 1}]])
def test_empty_or_repeated_rosters_fail_the_import(import_league, rosters):
    with pytest.raises(ProviderUnavailableError):
        import_league(rosters=rosters)


def test_finished_draft_has_no_picks_although_its_trades_remain(import_league):
    traded_pick = {"season": "2026", "round": 1, "roster_id": 1, "owner_id": 2}

    assert list_pick_seasons(import_league(traded_picks=[traded_pick])) == [2027, 2028, 2029]


@pytest.mark.parametrize(
    ("draft_statuses", "expected_first_season"),
    [([], 2026), (["pre_draft"], 2026), (["complete", "drafting"], 2026), (["complete"], 2027)],
)
def test_renewed_league_keeps_its_picks_until_the_draft_ends(
    import_league, draft_statuses, expected_first_season
):
    drafts = [{"season": "2026", "status": status} for status in draft_statuses]

    league = import_league({"status": "pre_draft"}, drafts=drafts)

    assert list_pick_seasons(league)[0] == expected_first_season


def test_traded_pick_belongs_to_its_current_owner_only(import_league):
    traded_pick = {"season": "2027", "round": 1, "roster_id": 1, "owner_id": 2}

    teams = import_league(traded_picks=[traded_pick]).teams

    assert [ProviderPick(2027, 1, "1") in team.picks for team in teams] == [False, True]
    assert [len(team.picks) for team in teams] == [5, 7]


def test_pick_traded_to_a_removed_team_stays_with_its_original_team(import_league):
    traded_pick = {"season": "2027", "round": 1, "roster_id": 1, "owner_id": 14}

    assert ProviderPick(2027, 1, "1") in import_league(traded_picks=[traded_pick]).teams[0].picks


def test_redraft_league_has_picks_for_a_league_type_override(import_league):
    assert len(import_league({"settings": {"type": 0, "draft_rounds": 3}}).teams[0].picks) == 9


def test_successor_is_found_through_a_remaining_member(server):
    successor = build_sleeper_league(
        league_id="2", season="2027", status="pre_draft", previous_league_id=SLEEPER_LEAGUE_ID
    )
    unrelated_league = build_sleeper_league(league_id="3", season="2027")
    server.routes = {
        **build_sleeper_routes(build_sleeper_league(status="complete")),
        **build_sleeper_routes(successor),
        "/v1/user/11/leagues/nfl/2027": [unrelated_league],
        "/v1/user/12/leagues/nfl/2027": [successor],
    }

    league = fetch_latest_league(SLEEPER_LEAGUE_ID, create_import_deadline())

    assert (league.external_id, league.previous_external_id) == ("2", SLEEPER_LEAGUE_ID)


def test_completed_league_without_a_successor_stays_in_its_season(server):
    server.routes = build_sleeper_routes(build_sleeper_league(status="complete"))

    assert fetch_latest_league(SLEEPER_LEAGUE_ID, create_import_deadline()).season == 2026


@pytest.mark.parametrize(
    "state",
    [
        {"season": "2026", "season_type": "post", "league_create_season": "2027"},
        {"season": "2026", "season_type": "post", "league_season": "2027"},
        {"season": "2027", "season_type": "off", "league_season": "2027"},
    ],
)
def test_winter_list_has_renewed_and_unrenewed_leagues_once_each(server, state):
    server.routes = {
        "/v1/state/nfl": state,
        "/v1/user/ana": {"user_id": "11"},
        "/v1/user/11/leagues/nfl/2026": [build_sleeper_league(league_id=key) for key in "12"],
        "/v1/user/11/leagues/nfl/2027": [
            build_sleeper_league(league_id="3", season="2027", previous_league_id="1")
        ],
    }

    summaries = fetch_user_leagues(" @Ana ", create_import_deadline())

    assert [(item.external_id, item.season) for item in summaries] == [("3", 2027), ("2", 2026)]


def test_unknown_username_is_not_found(server):
    server.routes = {"/v1/user/nobody": None}

    with pytest.raises(LeagueNotFoundError):
        fetch_user_leagues("nobody", create_import_deadline())
