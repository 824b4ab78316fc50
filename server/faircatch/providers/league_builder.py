"""The parts of a `ProviderLeague` that every adapter derives in the same way."""

import math
from collections.abc import Iterable
from dataclasses import replace
from typing import Any

from faircatch.providers.errors import ProviderUnavailableError
from faircatch.providers.types import ProviderTeam
from faircatch.valuation.types import LeagueFormat, LeagueType, QbFormat, Slot

# No multiplier changes a value in this format.
DEFAULT_FORMAT = LeagueFormat(LeagueType.REDRAFT, QbFormat.ONE_QB, ppr=1.0, te_premium=0.0)


def build_format(detected_values: dict[str, Any]) -> LeagueFormat:
    """Return the default format with the fields named in `detected_values` replaced."""
    return replace(DEFAULT_FORMAT, **detected_values)


def detect_qb_format(slots: Iterable[Slot]) -> QbFormat:
    qb_slot_count = sum("QB" in slot.eligible_positions for slot in slots)
    return QbFormat.SUPERFLEX if qb_slot_count >= 2 else QbFormat.ONE_QB


def round_ppr(points_per_reception: float) -> float:
    """Return the nearest of 0, 0.5 and 1. A tie rounds up."""
    return math.floor(_clamp_points(points_per_reception) * 2 + 0.5) / 2


def detect_reception_scoring(wr_points: float, te_points: float) -> dict[str, float]:
    """Return `ppr` and `te_premium` from the points that a WR and a TE score per reception."""
    return {"ppr": round_ppr(wr_points), "te_premium": _clamp_points(te_points - wr_points)}


def sort_teams(teams: Iterable[ProviderTeam]) -> tuple[ProviderTeam, ...]:
    """Order teams by their numeric ID, since providers' array order varies between calls."""
    sorted_teams = tuple(sorted(teams, key=lambda team: int(team.external_id)))
    if not sorted_teams or len({team.external_id for team in sorted_teams}) != len(sorted_teams):
        raise ProviderUnavailableError("The league has no teams, or repeats a team ID.")
    return sorted_teams


def _clamp_points(points: float) -> float:
    # Rounding removes the float32 error in Sleeper's scoring settings.
    return min(1.0, max(0.0, round(points, 2)))
