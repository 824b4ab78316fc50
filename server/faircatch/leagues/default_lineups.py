"""The starting slots and roster limit of a manual league."""

from faircatch.valuation.types import LeagueFormat, LeagueType, QbFormat, Slot, Sport

FLEX_SLOT = Slot("FLEX", ("RB", "WR", "TE"))
SUPERFLEX_SLOT = Slot("SUPER_FLEX", ("QB", "RB", "WR", "TE"))
UTILITY_SLOT = Slot("UTIL", ("C", "1B", "2B", "3B", "SS", "OF", "DH"))
PITCHER_SLOT = Slot("P", ("SP", "RP"))

BENCH_SIZE_BY_LEAGUE_TYPE = {LeagueType.REDRAFT: 8, LeagueType.KEEPER: 10, LeagueType.DYNASTY: 18}


def build_default_slots(sport: Sport, qb_format: QbFormat) -> tuple[Slot, ...]:
    if sport is Sport.MLB:
        batter_slots = _build_slots("C", "1B", "2B", "3B", "SS", "OF", "OF", "OF")
        pitcher_slots = _build_slots("SP", "SP", "RP", "RP")
        return (*batter_slots, *[UTILITY_SLOT] * 2, *pitcher_slots, *[PITCHER_SLOT] * 4)
    # Kickers and defenses have no value, so a user need not enter them.
    slots = (*_build_slots("QB", "RB", "RB", "WR", "WR", "TE"), FLEX_SLOT, FLEX_SLOT)
    return (*slots, SUPERFLEX_SLOT) if qb_format is QbFormat.SUPERFLEX else slots


def compute_default_roster_limit(sport: Sport, league_format: LeagueFormat) -> int:
    slot_count = len(build_default_slots(sport, league_format.qb_format))
    return slot_count + BENCH_SIZE_BY_LEAGUE_TYPE[league_format.league_type]


def _build_slots(*positions: str) -> tuple[Slot, ...]:
    return tuple(Slot(position, (position,)) for position in positions)
