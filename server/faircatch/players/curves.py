"""The curves that convert a rank to a value, and the ranking that produces their input."""

import math
from collections.abc import Callable, Mapping

MAX_VALUE = 10_000

ValueCurve = Callable[[int], float]


def compute_redraft_value(rank: int) -> float:
    return MAX_VALUE * math.pow(rank, -0.02) * math.exp(-0.0255 * (rank - 1))


def compute_dynasty_value(rank: int) -> float:
    return MAX_VALUE * math.pow((rank + 1) / 2, -0.26) * math.exp(-0.0068 * (rank - 1))


def compute_mlb_value(rank: int) -> float:
    return MAX_VALUE * math.pow((rank + 1) / 2, -0.28) * math.exp(-0.005 * (rank - 1))


def rank_descending(scores: Mapping[str, float]) -> dict[str, int]:
    """Give rank 1 to the highest score. Ties are broken by ID, so ranks are reproducible."""
    ordered_ids = sorted(scores, key=lambda player_id: (-scores[player_id], player_id))
    return {player_id: rank for rank, player_id in enumerate(ordered_ids, start=1)}


def rank_ascending(scores: Mapping[str, float]) -> dict[str, int]:
    return rank_descending({player_id: -score for player_id, score in scores.items()})


def apply_curve(curve: ValueCurve, ranks: Mapping[str, int]) -> dict[str, float]:
    return {player_id: curve(rank) for player_id, rank in ranks.items()}


def sum_weighted_scores(*terms: tuple[float, Mapping[str, float]]) -> dict[str, float]:
    """Add (weight, scores) terms by player ID. A player that a term lacks scores 0 in it."""
    totals: dict[str, float] = {}
    for weight, scores in terms:
        for player_id, score in scores.items():
            totals[player_id] = totals.get(player_id, 0) + weight * score
    return totals


def convert_scores_to_values(curve: ValueCurve, scores: Mapping[str, float]) -> dict[str, int]:
    """Rank by score and apply `curve`. A score of exactly 0 stays unranked."""
    ranks = rank_descending({player_id: score for player_id, score in scores.items() if score})
    return {player_id: round(curve(rank)) for player_id, rank in ranks.items()}
