"""Generic NFL rookie draft picks and their values."""

from datetime import date
from enum import StrEnum

from faircatch.ordinals import format_ordinal
from faircatch.players.curves import compute_dynasty_value
from faircatch.valuation.types import PICK_ID_PREFIX, PICK_POSITION, Asset, Sport


class PickTier(StrEnum):
    EARLY = "early"
    MID = "mid"
    LATE = "late"


# Leagues hold their rookie drafts between May and the start of the season.
SEASON_START_MONTH = 9

# The dynasty rank that a pick of rounds 1 to 4 trades at, by (drafts after the next, tier).
PICK_RANKS: dict[tuple[int, PickTier | None], tuple[int, ...]] = {
    (0, PickTier.EARLY): (22, 99, 168, 202),
    (0, PickTier.MID): (47, 120, 183, 211),
    (0, PickTier.LATE): (74, 142, 195, 216),
    (1, None): (91, 146, 196, 216),
    (2, None): (104, 168, 203, 216),
}
LAST_DRAFT_OFFSET = max(draft_offset for draft_offset, _tier in PICK_RANKS)


def get_next_draft_season(today: date) -> int:
    return today.year + 1 if today.month >= SEASON_START_MONTH else today.year


def get_pick_id(season: int, round_number: int, tier: PickTier | None = None) -> str:
    """Return a generic pick's asset ID. Only picks of the next draft have a `tier`."""
    round_id = f"{PICK_ID_PREFIX}{season}:{round_number}"
    return f"{round_id}:{tier}" if tier else round_id


def format_pick_name(season: int, round_number: int, tier: PickTier | None) -> str:
    """Name a generic or a league's pick. The app matches one to the other by this name."""
    tier_label = f" {tier.capitalize()}" if tier else ""
    return f"{season}{tier_label} {format_ordinal(round_number)}"


def get_equivalent_pick_id(
    season: int, round_number: int, tier: PickTier, next_draft_season: int
) -> str:
    """Return the ID of the generic pick that values a league's pick.

    A `season` outside the three valued drafts uses the nearest of them.
    """
    draft_offset = min(max(season - next_draft_season, 0), LAST_DRAFT_OFFSET)
    return get_pick_id(
        next_draft_season + draft_offset, round_number, None if draft_offset else tier
    )


def build_generic_picks(today: date) -> list[Asset]:
    next_draft_season = get_next_draft_season(today)
    return [
        _build_pick(next_draft_season + draft_offset, round_number, tier, rank)
        for (draft_offset, tier), ranks in PICK_RANKS.items()
        for round_number, rank in enumerate(ranks, start=1)
    ]


def _build_pick(season: int, round_number: int, tier: PickTier | None, rank: int) -> Asset:
    return Asset(
        id=get_pick_id(season, round_number, tier),
        sport=Sport.NFL,
        name=format_pick_name(season, round_number, tier),
        position=PICK_POSITION,
        dynasty_value=round(compute_dynasty_value(rank)),
    )
