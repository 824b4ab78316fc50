from dataclasses import replace

import pytest

from faircatch.valuation.league_analysis import analyze_league
from faircatch.valuation.outlook import Outlook, compute_outlooks
from faircatch.valuation.positions import compute_percentile
from faircatch.valuation.power_ranking import rank_teams
from faircatch.valuation.types import Sport, TeamRecord
from tests.valuation.factories import analyze_rosters, build_snapshot, build_team


def list_flagged_team_ids(analysis, position, flag):
    return [key for key, team in analysis.teams.items() if getattr(team.positions[position], flag)]


def compute_outlooks_with_records(records):
    """Teams a to f have descending lineup values."""
    teams = [
        build_team(team_id, f"QB {900 - index}", record=record)
        for index, (team_id, record) in enumerate(zip("abcdef", records, strict=True))
    ]
    return compute_outlooks(build_snapshot("QB", *teams))


def list_contender_ids(outlooks):
    return sorted(team_id for team_id, outlook in outlooks.items() if outlook is Outlook.CONTENDER)


def test_teams_rank_by_starter_value_and_then_bench_value():
    snapshot = build_snapshot(
        "QB",
        build_team("a", "QB 500, PICK 9000"),
        build_team("b", "QB 500, QB 400"),
        build_team("c", "QB 600"),
    )

    assert rank_teams(snapshot) == ["c", "b", "a"]


def test_total_value_includes_reserves_and_picks():
    team = analyze_rosters("QB", a="QB 1000, QB 200, RB 30 IR, PICK 4").teams["a"]

    values = (team.starter_value, team.bench_value, team.reserve_value, team.pick_value)
    assert values == (1000, 200, 30, 4)
    assert team.total_value == 1234


@pytest.mark.parametrize(
    ("values", "percentile", "expected"),
    [([40, 10, 30, 20], 40, 22), ([40, 10, 30, 20], 60, 28), ([7], 40, 7), ([], 40, 0)],
)
def test_percentiles_interpolate_linearly(values, percentile, expected):
    assert compute_percentile(values, percentile) == expected


def test_a_value_on_a_percentile_is_neither_a_strength_nor_a_weakness():
    rosters = {team_id: f"QB {600 - 100 * index}" for index, team_id in enumerate("abcdef")}

    analysis = analyze_rosters("QB", **rosters)

    assert list_flagged_team_ids(analysis, "QB", "is_strength") == ["a", "b"]
    assert list_flagged_team_ids(analysis, "QB", "is_weakness") == ["e", "f"]


def test_equal_position_values_share_a_rank():
    analysis = analyze_rosters("QB", a="QB 500", b="QB 500", c="QB 100")

    assert [team.positions["QB"].rank for team in analysis.teams.values()] == [1, 1, 3]


def test_reserves_are_not_depth():
    analysis = analyze_rosters("RB", a="RB 5000, RB 4000 IR, RB 3000 IR", b="RB 900, RB 800")

    assert list_flagged_team_ids(analysis, "RB", "has_depth") == ["b"]


def test_a_position_that_no_slot_accepts_is_not_rated():
    analysis = analyze_rosters("QB", a="QB 500, TE 900", b="QB 400")

    group = analysis.teams["a"].positions["TE"]
    assert (group.bench_value, group.is_rated, group.has_depth) == (900, False, False)


def test_a_starter_counts_under_his_slot_or_in_a_flex_slot_under_his_first_position():
    analysis = analyze_rosters("SS UTIL", sport=Sport.MLB, a="2B/SS 900, OF/1B 800")

    groups = analysis.teams["a"].positions.values()
    values = {group.position: group.starter_value for group in groups if group.starter_value}
    assert values == {"SS": 900, "OF": 800}


def test_a_designated_hitter_has_a_group_that_is_not_rated():
    analysis = analyze_rosters("UTIL", sport=Sport.MLB, a="DH 900", b="OF 800")

    group = analysis.teams["a"].positions["DH"]
    assert (group.starter_value, group.is_rated, group.is_strength) == (900, False, False)


def test_empty_teams_do_not_hide_a_weakness():
    analysis = analyze_rosters("QB", a="QB 900", b="QB 100", c="", d="", e="")

    assert list_flagged_team_ids(analysis, "QB", "is_weakness") == ["b"]


def test_an_empty_team_has_no_outlook():
    assert analyze_rosters("QB", a="QB 900", b="PICK 100").teams["b"].outlook is None


def test_a_league_without_teams_has_an_empty_analysis():
    assert analyze_league(build_snapshot("QB")).teams == {}


def test_the_outlook_divides_the_league_into_thirds():
    outlooks = compute_outlooks_with_records([TeamRecord()] * 6)

    assert list(outlooks.values()) == ["contender"] * 2 + ["middle"] * 2 + ["rebuilder"] * 2


def test_the_outlook_uses_redraft_values_in_a_dynasty_league():
    young_team = build_team("young", "QB 100")
    prospect = replace(young_team.players[0], dynasty_value=9000)
    teams = [replace(young_team, players=(prospect,)), build_team("old", "QB 500")]

    team = analyze_league(build_snapshot("QB", *teams)).teams["young"]

    assert (team.rank, team.outlook) == (1, Outlook.REBUILDER)


@pytest.mark.parametrize(("game_count", "expected"), [(3, ["a", "b"]), (4, ["b", "c"])])
def test_the_standings_count_from_the_fourth_game(game_count, expected):
    records = [TeamRecord(losses=game_count), *[TeamRecord(wins=game_count)] * 5]

    assert list_contender_ids(compute_outlooks_with_records(records)) == expected


def test_rotisserie_standings_count_without_games():
    records = [TeamRecord(rank=rank) for rank in (6, 1, 2, 3, 4, 5)]

    assert list_contender_ids(compute_outlooks_with_records(records)) == ["b", "c"]
