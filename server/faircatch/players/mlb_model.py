"""The MLB value model: draft rank and ownership, blended with production during the season."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

from faircatch.players.curves import (
    apply_curve,
    compute_mlb_value,
    convert_scores_to_values,
    rank_descending,
    sum_weighted_scores,
)

# (month, day), both inclusive.
SEASON_START = (3, 25)
SEASON_END = (9, 30)
MAX_SEASON_WEIGHT = 0.6


@dataclass(frozen=True, slots=True)
class MlbInputs:
    """Each mapping is keyed by player ID, and omits the players that it has no figure for."""

    draft_ranks: Mapping[str, int]
    owned_ratios: Mapping[str, float]
    season_ranks: Mapping[str, int]


@dataclass(frozen=True, slots=True)
class MlbValues:
    """Values by player ID. An unranked player is absent."""

    base: dict[str, int]
    # None outside the season.
    rest_of_season: dict[str, int] | None


def compute_mlb_values(inputs: MlbInputs, today: date) -> MlbValues:
    base_scores = sum_weighted_scores(
        (0.5, apply_curve(compute_mlb_value, inputs.draft_ranks)),
        (0.5, apply_curve(compute_mlb_value, rank_descending(inputs.owned_ratios))),
    )
    base_values = convert_scores_to_values(compute_mlb_value, base_scores)
    first_day, last_day = date(today.year, *SEASON_START), date(today.year, *SEASON_END)
    if not first_day <= today <= last_day:
        return MlbValues(base_values, rest_of_season=None)

    season_weight = MAX_SEASON_WEIGHT * ((today - first_day) / (last_day - first_day))
    season_scores = sum_weighted_scores(
        (1 - season_weight, base_values),
        (season_weight, apply_curve(compute_mlb_value, inputs.season_ranks)),
    )
    return MlbValues(base_values, convert_scores_to_values(compute_mlb_value, season_scores))
