from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from faircatch.players.curves import compute_dynasty_value, compute_redraft_value
from faircatch.players.nfl_model import NflInputs, compute_nfl_values

RECEIVERS = dict.fromkeys(["a", "b", "c"], "WR")
ADP = {"a": 1.2, "b": 2.5, "c": 9}
OFF_SEASON = NflInputs(redraft_adp=ADP, dynasty_adp=ADP)


def get_order(values):
    return sorted(values, key=values.get, reverse=True)


def test_off_season_values_follow_each_adp():
    inputs = replace(OFF_SEASON, dynasty_adp={"c": 1, "a": 2, "b": 3})

    values = compute_nfl_values(RECEIVERS, inputs)

    assert values.redraft == {"a": 10_000, "b": 9_614, "c": 9_296}
    assert values.dynasty == {"c": 10_000, "a": 8_938, "b": 8_238}


def test_kicker_takes_no_rank():
    values = compute_nfl_values(RECEIVERS | {"a": "K"}, OFF_SEASON)

    assert values.redraft == {"b": 10_000, "c": 9_614}


def test_player_without_an_adp_is_unranked_before_any_game():
    inputs = replace(OFF_SEASON, projected_points={"d": 300})

    values = compute_nfl_values(RECEIVERS | {"d": "RB"}, inputs)

    assert "d" not in values.redraft | values.dynasty


@pytest.mark.parametrize(("week_count", "expected_order"), [(2, "abc"), (4, "bac")])
def test_performance_outweighs_adp_after_three_weeks(week_count, expected_order):
    points = {"b": 30, "a": 20, "c": 10}
    inputs = NflInputs(ADP, ADP, week_count, points_per_game=points, projected_points=points)

    assert get_order(compute_nfl_values(RECEIVERS, inputs).redraft) == list(expected_order)


def test_dynasty_values_react_less_to_performance_than_redraft_values():
    points = {"b": 30, "a": 20, "c": 10}
    inputs = NflInputs(ADP, ADP, 6, points_per_game=points, projected_points=points)

    values = compute_nfl_values(RECEIVERS, inputs)

    assert (get_order(values.redraft)[0], get_order(values.dynasty)[0]) == ("b", "a")


def test_player_with_no_game_played_keeps_his_projection_rank():
    inputs = NflInputs(ADP, ADP, 12, {"b": 20, "c": 10}, {"a": 300, "b": 200, "c": 100})

    assert get_order(compute_nfl_values(RECEIVERS, inputs).redraft)[0] == "a"


def test_points_count_above_the_last_starter_of_the_position():
    quarterbacks = {f"qb{index}": 25 - index / 10 for index in range(12)} | {"backup": 1}
    tight_ends = {f"te{index}": 15 - index for index in range(12)}
    positions = dict.fromkeys(quarterbacks, "QB") | dict.fromkeys(tight_ends, "TE")
    inputs = NflInputs({}, {}, 17, points_per_game=quarterbacks | tight_ends)

    order = get_order(compute_nfl_values(positions, inputs).redraft)

    assert order.index("te9") < order.index("qb0") < order.index("te10")


figures = st.dictionaries(st.sampled_from("abcdefgh"), st.floats(1, 400))


@given(st.builds(NflInputs, figures, figures, st.integers(0, 17), figures, st.none() | figures))
def test_values_are_always_the_first_points_of_their_curve(inputs):
    positions = dict(zip("abcdefgh", ["QB", "RB", "WR", "TE"] * 2, strict=True))

    values = compute_nfl_values(positions, inputs)

    for result, curve in [
        (values.redraft, compute_redraft_value),
        (values.dynasty, compute_dynasty_value),
    ]:
        expected = [round(curve(rank)) for rank in range(1, len(result) + 1)]
        assert sorted(result.values(), reverse=True) == expected
