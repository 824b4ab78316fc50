from dataclasses import replace

import pytest

from faircatch.valuation.ideas.conditions import compute_fit_score, list_needed_positions
from faircatch.valuation.ideas.finder import (
    find_incoming_ideas,
    find_outgoing_ideas,
    find_trade_ideas,
)
from faircatch.valuation.league_analysis import analyze_league
from faircatch.valuation.types import LeagueType
from tests.valuation.factories import analyze_rosters, build_snapshot, build_team

# With one of these as the third team, the partner "b" is a contender or a rebuilder.
WEAK_TEAM = "RB 1100, WR 10"
STRONG_TEAM = "RB 9000, WR 9000"


def list_trades(ideas):
    return [(idea.give, idea.get) for idea in ideas]


def find_ideas(slot_labels="RB WR", **options):
    return find_trade_ideas(analyze_rosters(slot_labels, **options), "a")


def find_asset_ideas(find_function, analysis, asset_id):
    owner = analysis.teams[asset_id.split(":")[0]]
    return find_function(analysis, "a", owner.roster.find_asset(asset_id))


def test_complementary_depth_produces_a_tier_one_idea():
    [idea] = find_ideas(a="RB 1000, WR 9000, WR 4000", b="RB 7000, RB 4100, WR 1100")

    assert (idea.give, idea.get, idea.tier) == (["a:WR:4000"], ["b:RB:4100"], 1)
    assert idea.fit_score == 3100 + 2900
    assert idea.fixed_position.position == "RB"


def test_the_partner_reason_names_their_weakness_and_their_depth():
    [idea] = find_ideas(a="RB 1000, WR 9000, WR 4000", b="RB 7000, RB 4100, WR 1100")

    reason = idea.partner_reason
    assert (reason.kind, reason.asset_id, reason.net_value) == ("lineup_gain", "a:WR:4000", -100)
    assert (reason.improved_position.position, reason.fixes_weakness) == ("WR", True)
    assert reason.depth_position == "RB"


def test_a_spare_quarterback_is_no_tier_one_offer_to_a_team_with_an_elite_one():
    ideas = find_ideas(
        "QB RB WR",
        a="QB 7000, QB 3500, RB 500, WR 9000, WR 900",
        b="QB 9500, RB 8000, RB 4100, WR 100",
    )

    assert list_trades(ideas) == [(["a:QB:3500", "a:WR:900"], ["b:RB:4100"])]
    assert (ideas[0].tier, ideas[0].partner_impact.lineup_delta) == (2, 800)


@pytest.mark.parametrize(("given_value", "expected_count"), [(3600, 1), (3599, 0)])
def test_the_gap_is_at_most_ten_percent(given_value, expected_count):
    ideas = find_ideas(a=f"RB 1000, WR 9000, WR {given_value}", b="RB 7000, RB 4000, WR 100")

    assert len(ideas) == expected_count


@pytest.mark.parametrize(("backup", "expected_count"), [("WR 1", 1), ("", 0)])
def test_no_idea_empties_a_slot(backup, expected_count):
    ideas = find_ideas(a=f"RB 10, WR 3900,{backup}", b="RB 7000, RB 4000, WR 1")

    assert len(ideas) == expected_count


def test_a_team_without_a_weakness_needs_its_lowest_ranked_position():
    analysis = analyze_rosters("RB WR", a="RB 9, WR 5", b="RB 5, WR 9", c="RB 1, WR 1")

    assert list_needed_positions(analysis.teams["a"]) == ["WR"]


@pytest.mark.parametrize(("gain", "expected_count"), [(50, 1), (49, 0)])
def test_the_lineup_gains_at_least_half_a_percent(gain, expected_count):
    ideas = find_ideas(a="RB 1000, WR 9000, WR 1050", b=f"RB 7000, RB {1000 + gain}, WR 1")

    assert sum(idea.get == [f"b:RB:{1000 + gain}"] for idea in ideas) == expected_count


def test_a_partner_does_not_give_up_value_for_a_negligible_gain():
    assert find_ideas(a="RB 100, WR 9000, WR 3800", b="RB 20000, RB 4000, WR 3799") == []


@pytest.mark.parametrize(
    ("third_team", "league_type", "expected_count"),
    [
        (STRONG_TEAM, LeagueType.DYNASTY, 1),
        (STRONG_TEAM, LeagueType.REDRAFT, 0),
        (WEAK_TEAM, LeagueType.DYNASTY, 0),
    ],
)
def test_only_a_rebuilder_weakens_its_lineup_for_value(third_team, league_type, expected_count):
    teams = {"a": "RB 100, WR 9000, PICK 4000", "b": "RB 4000, RB 10, WR 10", "c": third_team}
    snapshot = build_snapshot("RB WR", *(build_team(*item) for item in teams.items()))
    snapshot = replace(snapshot, format=replace(snapshot.format, league_type=league_type))

    assert len(find_trade_ideas(analyze_league(snapshot), "a")) == expected_count


@pytest.mark.parametrize(("age", "expected_count"), [(28, 1), (29, 0)])
def test_a_dynasty_rebuilder_does_not_trade_for_an_older_player(age, expected_count):
    team = build_team("a", "WR 4100, WR 20000, RB 100")
    team = replace(team, players=(replace(team.players[0], age=age), *team.players[1:]))
    snapshot = build_snapshot("RB WR", team, build_team("b", "RB 7000, RB 4000, WR 10"))

    assert len(find_trade_ideas(analyze_league(snapshot), "a")) == expected_count


@pytest.mark.parametrize(("third_team", "expected_count"), [(STRONG_TEAM, 1), (WEAK_TEAM, 0)])
def test_only_a_rebuilder_is_offered_a_reserve(third_team, expected_count):
    ideas = find_ideas(a="RB 100, WR 9000, WR 4000 IR", b="RB 7000, RB 4000, WR 10", c=third_team)

    assert len(ideas) == expected_count


def test_a_shopped_reserve_is_offered_to_any_team():
    analysis = analyze_rosters("RB", a="RB 900, RB 4000 IR", b="RB 9000, WR 4000")

    ideas = find_asset_ideas(find_outgoing_ideas, analysis, "a:RB:4000")

    assert list_trades(ideas) == [(["a:RB:4000"], ["b:WR:4000"])]


@pytest.mark.parametrize(("top_value", "expected_count"), [(2000, 1), (1999, 0)])
def test_the_partner_gets_an_asset_worth_half_of_their_best(top_value, expected_count):
    ideas = find_ideas(
        a=f"RB 100, WR 9000, WR {top_value}, WR 1200, WR 1201", b="RB 7000, RB 4000, WR 10"
    )

    assert len(ideas) == expected_count


@pytest.mark.parametrize(("roster_limit", "expected_count"), [(4, 1), (3, 0)])
def test_no_idea_includes_a_player_that_his_new_team_would_drop(roster_limit, expected_count):
    ideas = find_ideas(
        roster_limit=roster_limit,
        a="RB 100, WR 20000, WR 3000, WR 1200",
        b="RB 7000, RB 4000, WR 2000",
    )

    assert len(ideas) == expected_count


def test_a_shopped_starter_may_return_picks():
    analysis = analyze_rosters("RB", a="RB 4000, RB 100", b="RB 200, PICK 4000")

    [idea] = find_asset_ideas(find_outgoing_ideas, analysis, "a:RB:4000")

    assert (idea.get, idea.user_impact.lineup_delta) == (["b:PICK:4000"], -3900)
    assert idea.fixed_position is None


def test_a_shopped_pick_does_not_return_an_equal_pick():
    analysis = analyze_rosters("RB", a="RB 9, PICK 4000", b="RB 9, PICK 4000")

    assert find_asset_ideas(find_outgoing_ideas, analysis, "a:PICK:4000") == []


def test_a_shopped_asset_is_not_a_filler_beside_a_better_one():
    analysis = analyze_rosters("RB", a="RB 100, WR 4000, WR 1000", b="RB 9000, RB 4800")

    assert find_asset_ideas(find_outgoing_ideas, analysis, "a:WR:1000") == []


def test_a_targeted_player_has_one_idea_for_each_best_asset_given():
    analysis = analyze_rosters(
        "RB", a="RB 100, WR 4001, WR 4002, WR 4003, PICK 4004", b="RB 4000, RB 1"
    )

    ideas = find_asset_ideas(find_incoming_ideas, analysis, "b:RB:4000")

    assert [idea.get for idea in ideas] == [["b:RB:4000"]] * 4


def test_a_targeted_pick_needs_no_lineup_gain():
    analysis = analyze_rosters("RB", a="RB 9000, RB 4000", b="RB 100, PICK 4000")

    ideas = find_asset_ideas(find_incoming_ideas, analysis, "b:PICK:4000")

    assert list_trades(ideas) == [(["a:RB:4000"], ["b:PICK:4000"])]


def test_a_kicker_is_in_no_idea_even_with_a_value():
    analysis = analyze_rosters("RB", a="RB 100, K 4000", b="RB 9000, RB 4000")

    assert find_trade_ideas(analysis, "a") == []
    assert find_asset_ideas(find_outgoing_ideas, analysis, "a:K:4000") == []


@pytest.mark.parametrize(
    ("user_delta", "partner_delta", "asset_count", "expected"),
    [(1000, 400, 2, 1400), (1000, 5000, 3, 1700), (1000, -400, 4, 722.5), (-850, 900, 3, -1000)],
)
def test_the_fit_score_favors_shared_gains_and_fewer_assets(
    user_delta, partner_delta, asset_count, expected
):
    assert compute_fit_score(user_delta, partner_delta, asset_count) == pytest.approx(expected)
