"""The NFL value model: draft position, blended with performance as the season goes on."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from faircatch.players.curves import (
    ValueCurve,
    apply_curve,
    compute_dynasty_value,
    compute_redraft_value,
    convert_scores_to_values,
    rank_ascending,
    rank_descending,
    sum_weighted_scores,
)

# The last starter at each valued position in a 12-team league.
REPLACEMENT_RANK_BY_POSITION = {"QB": 12, "RB": 36, "WR": 48, "TE": 12}
# The number of completed weeks at which performance and ADP weigh the same.
EQUAL_WEIGHT_WEEK_COUNT = 3
DYNASTY_PERFORMANCE_WEIGHT = 0.6


@dataclass(frozen=True, slots=True)
class NflInputs:
    """Each mapping is keyed by player ID. A lower average draft position (ADP) is better."""

    redraft_adp: Mapping[str, float]
    dynasty_adp: Mapping[str, float]
    completed_week_count: int = 0
    points_per_game: Mapping[str, float] = field(default_factory=dict)
    # The total for the remaining weeks; None once the season has finished.
    projected_points: Mapping[str, float] | None = None


@dataclass(frozen=True, slots=True)
class NflValues:
    """Values by player ID. An unranked player is absent."""

    redraft: dict[str, int]
    dynasty: dict[str, int]


def compute_nfl_values(position_by_id: Mapping[str, str], inputs: NflInputs) -> NflValues:
    """Value the QBs, RBs, WRs and TEs in `position_by_id`, and ignore every other ID."""
    positions = {
        player_id: position
        for player_id, position in position_by_id.items()
        if position in REPLACEMENT_RANK_BY_POSITION
    }
    adp_ranks = rank_ascending(_select_players(inputs.redraft_adp, positions))
    dynasty_adp_ranks = rank_ascending(_select_players(inputs.dynasty_adp, positions))
    stats_ranks = _rank_above_replacement(inputs.points_per_game, positions)
    projection_ranks = (
        stats_ranks
        if inputs.projected_points is None
        else _rank_above_replacement(inputs.projected_points, positions)
    )

    def compute_performance_scores(curve: ValueCurve) -> dict[str, float]:
        return sum_weighted_scores(
            (0.5, apply_curve(curve, projection_ranks)),
            # A player who has not played takes his projection rank as his stats rank.
            (0.5, apply_curve(curve, projection_ranks | stats_ranks)),
        )

    week_count = inputs.completed_week_count
    season_weight = week_count / (week_count + EQUAL_WEIGHT_WEEK_COUNT)
    redraft_scores = sum_weighted_scores(
        (1 - season_weight, apply_curve(compute_redraft_value, adp_ranks)),
        (season_weight, compute_performance_scores(compute_redraft_value)),
    )
    performance_above_adp = sum_weighted_scores(
        (1, compute_performance_scores(compute_dynasty_value)),
        (-1, apply_curve(compute_dynasty_value, adp_ranks)),
    )
    dynasty_scores = sum_weighted_scores(
        (1, apply_curve(compute_dynasty_value, dynasty_adp_ranks)),
        (DYNASTY_PERFORMANCE_WEIGHT * season_weight, performance_above_adp),
    )
    return NflValues(
        redraft=convert_scores_to_values(compute_redraft_value, redraft_scores),
        dynasty=convert_scores_to_values(compute_dynasty_value, dynasty_scores),
    )


def _select_players(figures: Mapping[str, float], positions: Mapping[str, str]) -> dict[str, float]:
    return {player_id: figure for player_id, figure in figures.items() if player_id in positions}


def _rank_above_replacement(
    points_by_id: Mapping[str, float], positions: Mapping[str, str]
) -> dict[str, int]:
    """Rank all positions together by points above the position's last starter."""
    surplus_by_id: dict[str, float] = {}
    for position, replacement_rank in REPLACEMENT_RANK_BY_POSITION.items():
        group = {
            key: points for key, points in points_by_id.items() if positions.get(key) == position
        }
        replacement_points = min(sorted(group.values(), reverse=True)[:replacement_rank], default=0)
        surplus_by_id |= {key: points - replacement_points for key, points in group.items()}
    return rank_descending(surplus_by_id)
