import pytest

from faircatch.providers.errors import LeagueNotFoundError
from faircatch.providers.fleaflicker.adapter import fetch_league, fetch_team_details
from faircatch.providers.http import create_import_deadline
from faircatch.providers.types import ProviderPick, ProviderPlayer
from faircatch.valuation.types import LeagueType, QbFormat, Slot, Sport, TeamRecord
from tests.providers.payload_factories import build_fleaflicker_routes
from tests.scripted_server import build_json_reply


@pytest.fixture
def import_league(server):
    def fetch(**options):
        server.routes = build_fleaflicker_routes(**options)
        return fetch_league("123", Sport(options.get("sport", "NFL")), create_import_deadline())

    return fetch


def build_reception_rule(points, for_every, positions, **fields):
    return {
        "category": {"id": 41},
        "points": {"value": points},
        "forEvery": for_every,
        "applyTo": positions,
        **fields,
    }


def build_lineup_slot(player_id):
    return {"leaguePlayer": {"proPlayer": {"id": player_id}}}


def test_import_makes_three_calls_without_a_season(import_league, server):
    import_league()

    params = {"sport": "NFL", "league_id": "123"}
    assert [(request.path, request.args.to_dict()) for request in server.requests] == [
        ("/api/FetchLeagueStandings", params),
        ("/api/FetchLeagueRules", params),
        ("/api/FetchLeagueRosters", {**params, "external_id_type": "SPORTRADAR"}),
    ]


@pytest.mark.parametrize(
    "reply", [build_json_reply({"message": "Not found"}, 404), {"error": {"message": "Invalid"}}]
)
def test_unknown_league_is_not_found_after_one_call(server, reply):
    server.default_reply = reply

    with pytest.raises(LeagueNotFoundError):
        fetch_league("123", Sport.NFL, create_import_deadline())

    assert len(server.requests) == 1


def test_league_of_another_sport_is_not_found(server):
    server.routes = build_fleaflicker_routes()

    with pytest.raises(LeagueNotFoundError):
        fetch_league("123", Sport.MLB, create_import_deadline())


@pytest.mark.parametrize(
    ("fields", "expected_type"),
    [
        ({}, LeagueType.REDRAFT),
        ({"maxKeepers": 15}, LeagueType.KEEPER),
        ({"maxKeepers": 16}, LeagueType.DYNASTY),
        ({"maxKeepers": 25, "capacity": 10}, LeagueType.DYNASTY),
    ],
)
def test_league_type_compares_keepers_with_the_roster_size(import_league, fields, expected_type):
    assert import_league(**fields).format.league_type is expected_type


def test_only_start_rows_with_a_count_are_slots(import_league):
    league = import_league(
        positions=[
            {"label": "D/ST", "group": "START", "eligibility": ["D/ST"], "start": 1},
            {"label": "EDR/IL", "group": "START", "eligibility": ["EDR", "IL"], "start": 2},
            {"label": "P", "group": "START", "eligibility": ["P"], "max": 1},
            {"label": "IR", "group": "INJURED", "eligibility": ["QB"], "start": 3},
            {"label": "BN", "max": 6},
        ]
    )

    assert league.slots == (Slot("D/ST", ("DEF",)), *[Slot("EDR/IL", ("DL",))] * 2)


def test_superflex_follows_eligibility_whatever_the_label(import_league):
    row = {"label": "RB/WR/TE/QB", "group": "START", "eligibility": ["RB", "QB"], "start": 2}

    assert import_league(positions=[row]).format.qb_format is QbFormat.SUPERFLEX


@pytest.mark.parametrize(
    ("rules", "expected_ppr", "expected_te_premium"),
    [
        ([], 0, 0),
        ([build_reception_rule(1, 2, [], applyToAll=True)], 0.5, 0),
        ([build_reception_rule(1, 2, ["WR"]), build_reception_rule(1, 1, ["TE"])], 0.5, 0.5),
        ([build_reception_rule(2, None, ["WR", "TE"], isBonus=True)], 0, 0),
    ],
)
def test_reception_rules_give_ppr_and_te_premium(
    import_league, rules, expected_ppr, expected_te_premium
):
    league_format = import_league(rules=rules).format

    assert (league_format.ppr, league_format.te_premium) == (expected_ppr, expected_te_premium)


def test_rosters_join_standings_by_team_id(import_league):
    teams = [
        {"id": 2, "name": "Empty"},
        {"id": 1, "owners": [{"displayName": "ana"}], "recordOverall": {"wins": 3, "rank": 1}},
    ]

    league = import_league(teams=teams, players=[{"id": 5}])

    assert [(team.manager_name, team.record, len(team.players)) for team in league.teams] == [
        ("ana", TeamRecord(3, 0, 0, 1), 1),
        (None, TeamRecord(), 0),
    ]


def test_player_uses_the_projects_codes(import_league):
    player = {
        "id": 5,
        "nameFull": "Sam Sample",
        "position": "RB/WR",
        "proTeamAbbreviation": "JAC",
        "externalIds": [{"id": "a-uuid"}],
    }

    assert import_league(players=[player]).teams[0].players == (
        ProviderPlayer("5", "Sam Sample", ("RB", "WR"), "JAX", "a-uuid"),
    )


def test_baseball_labels_are_read_as_baseball(import_league):
    league = import_league(
        sport="MLB",
        positions=[
            {"label": "OF", "group": "START", "eligibility": ["LF", "CF", "RF"], "start": 1},
            {"label": "P", "group": "START", "eligibility": ["SP", "RP"], "start": 1},
            {"label": "IL", "group": "INJURED", "eligibility": ["SP"], "start": 1},
        ],
    )

    assert league.slots == (Slot("OF", ("OF",)), Slot("P", ("SP", "RP")))
    assert league.detected_fields == {"league_type"}


def test_rotisserie_team_has_a_rank_without_a_record(import_league):
    league = import_league(sport="MLB", teams=[{"id": 1, "roto": {"overallRank": 4}}])

    assert league.teams[0].record == TeamRecord(rank=4)


def test_team_details_have_ir_and_taxi_players_as_reserves(server):
    groups = [
        {"group": "START", "slots": [build_lineup_slot(1)]},
        {"slots": [build_lineup_slot(2)]},
        {"group": "INJURED", "slots": [build_lineup_slot(3), {"position": {"label": "IR"}}]},
        {"group": "TAXI", "slots": [build_lineup_slot(4)]},
    ]
    server.routes = {"/api/FetchRoster": {"groups": groups}, "/api/FetchTeamPicks": {}}

    assert fetch_team_details("123", Sport.NFL, "1").reserve_provider_ids == {"3", "4"}


def test_team_details_omit_picks_that_were_given_away(server):
    picks = [
        {"season": 2027, "slot": {"round": 1}},
        {"season": 2027, "slot": {"round": 2}, "originalOwner": {"id": 2}},
        {"season": 2027, "slot": {"round": 2}, "originalOwner": {"id": 1}, "lost": True},
    ]
    server.routes = {"/api/FetchRoster": {}, "/api/FetchTeamPicks": {"picks": picks}}

    details = fetch_team_details("123", Sport.NFL, "1")

    assert details.picks == (ProviderPick(2027, 1, "1"), ProviderPick(2027, 2, "2"))


def test_baseball_team_details_do_not_request_picks(server):
    server.routes = {"/api/FetchRoster": {}}

    fetch_team_details("123", Sport.MLB, "1")

    assert server.requested_paths == ["/api/FetchRoster"]
