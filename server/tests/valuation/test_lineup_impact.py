import pytest

from faircatch.valuation.lineup_impact import (
    AssetMove,
    InvalidMoveError,
    PositionChange,
    compute_lineup_impact,
)
from tests.valuation.factories import analyze_rosters


def compute_impacts(analysis, recipient_by_asset_id):
    moves = [
        AssetMove(asset_id, asset_id.split(":")[0], team_id)
        for asset_id, team_id in recipient_by_asset_id.items()
    ]
    return {impact.team_id: impact for impact in compute_lineup_impact(analysis, moves)}


@pytest.fixture
def analysis():
    return analyze_rosters(
        "RB WR",
        a="RB 1000, WR 5000, WR 4000",
        b="RB 5000, RB 4500, WR 1500",
        c="RB 3000, WR 3100",
    )


def test_the_lineup_change_counts_replacement_starters(analysis):
    impacts = compute_impacts(analysis, {"a:WR:5000": "b", "b:RB:5000": "a"})

    assert (impacts["a"].lineup_delta, impacts["b"].lineup_delta) == (3000, 3000)
    assert impacts["a"].added_starter_ids == ["b:RB:5000", "a:WR:4000"]
    assert impacts["a"].removed_starter_ids == ["a:WR:5000", "a:RB:1000"]


def test_ranks_after_a_trade_reflect_every_changed_roster(analysis):
    impact = compute_impacts(analysis, {"a:WR:5000": "b", "b:RB:5000": "a"})["a"]

    assert PositionChange("RB", 1000, 5000, rank_before=3, rank_after=1) in impact.positions
    assert PositionChange("WR", 5000, 4000, rank_before=1, rank_after=2) in impact.positions
    assert (impact.rank_before, impact.rank_after) == (3, 2)


def test_a_three_team_trade_has_an_impact_for_each_team(analysis):
    impacts = compute_impacts(analysis, {"a:WR:4000": "b", "b:RB:4500": "c", "c:RB:3000": "a"})

    deltas = {team_id: impact.lineup_delta for team_id, impact in impacts.items()}
    assert deltas == {"a": 2000, "b": 2500, "c": 1500}


def test_a_slot_that_the_trade_empties_is_named(analysis):
    impacts = compute_impacts(analysis, {"c:RB:3000": "a", "a:WR:4000": "c"})

    assert (impacts["a"].emptied_slot_labels, impacts["c"].emptied_slot_labels) == ([], ["RB"])


def test_seven_players_for_one_force_six_drops_from_a_full_roster():
    analysis = analyze_rosters(
        "WR K",
        roster_limit=8,
        a="WR 9000, K 0, RB 50 IR, RB 100, RB 200, RB 300, RB 400, RB 500, RB 2000",
        b=", ".join(f"WR {1400 + index}" for index in range(7)) + ", K 0",
    )
    recipients = {"a:WR:9000": "b", **{f"b:WR:{1400 + index}": "a" for index in range(7)}}

    impacts = compute_impacts(analysis, recipients)

    own_drop_ids = [f"a:RB:{value}" for value in (100, 200, 300, 400, 500)]
    assert impacts["a"].dropped_player_ids == [*own_drop_ids, "b:WR:1400"]
    assert impacts["b"].dropped_player_ids == []


def test_a_roster_already_over_the_limit_drops_only_the_added_count():
    analysis = analyze_rosters("WR", roster_limit=1, a="WR 9, WR 8, WR 7", b="WR 5, WR 4")

    impacts = compute_impacts(analysis, {"a:WR:9": "b", "b:WR:5": "a", "b:WR:4": "a"})

    assert impacts["a"].dropped_player_ids == ["b:WR:4"]


def test_received_picks_and_reserves_force_no_drop():
    analysis = analyze_rosters("WR", roster_limit=2, a="WR 9, WR 8", b="WR 50 IR, PICK 4")

    impact = compute_impacts(analysis, {"b:WR:50": "a", "b:PICK:4": "a"})["a"]

    assert (impact.dropped_player_ids, impact.lineup_delta) == ([], 0)


@pytest.mark.parametrize(
    "move", [AssetMove("b:RB:5000", "a", "c"), AssetMove("a:RB:1000", "a", "unknown")]
)
def test_a_move_that_does_not_fit_the_league_is_refused(analysis, move):
    with pytest.raises(InvalidMoveError):
        compute_lineup_impact(analysis, [move])


def test_a_league_without_owned_picks_accepts_a_generic_pick():
    analysis = analyze_rosters("RB", a="RB 5000", b="RB 1000")
    moves = [AssetMove("a:RB:5000", "a", "b"), AssetMove("pick:2028:1", "b", "a")]

    impacts = compute_lineup_impact(analysis, moves)

    assert [impact.lineup_delta for impact in impacts] == [-5000, 4000]
