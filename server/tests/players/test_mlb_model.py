from datetime import date

import pytest

from faircatch.players.mlb_model import MlbInputs, compute_mlb_values

INPUTS = MlbInputs(
    draft_ranks={"a": 1, "b": 2},
    owned_ratios={"a": 1, "b": 0.9},
    season_ranks={"b": 1, "a": 2, "rookie": 3},
)


def test_base_value_averages_draft_rank_and_ownership():
    inputs = MlbInputs({"a": 1, "b": 2, "c": 3}, {"b": 1, "c": 0.9, "a": 0.8}, {})

    values = compute_mlb_values(inputs, date(2027, 1, 11))

    assert values.base == {"b": 10_000, "a": 8_882, "c": 8_154}


@pytest.mark.parametrize("today", [date(2027, 3, 24), date(2027, 10, 1)])
def test_there_is_no_rest_of_season_value_outside_the_season(today):
    assert compute_mlb_values(INPUTS, today).rest_of_season is None


def test_rest_of_season_value_equals_base_value_on_the_first_day():
    values = compute_mlb_values(INPUTS, date(2027, 3, 25))

    assert values.rest_of_season == values.base


def test_production_outweighs_base_value_by_the_last_day():
    values = compute_mlb_values(INPUTS, date(2027, 9, 30))

    assert values.rest_of_season == {"b": 10_000, "a": 8_882, "rookie": 8_154}
