"""A league's own draft picks as assets."""

from functools import lru_cache
from uuid import UUID, uuid5

from faircatch.database import get_utc_now
from faircatch.leagues.models import League, Team
from faircatch.players.catalog import PlayerCatalog
from faircatch.players.picks import PickTier, format_pick_name, get_next_draft_season
from faircatch.providers.types import ProviderPick
from faircatch.valuation.types import PICK_ID_PREFIX, PICK_POSITION, Asset, LeagueType, Sport

TIERS_STRONGEST_FIRST = (PickTier.LATE, PickTier.MID, PickTier.EARLY)


def has_tradable_picks(league: League) -> bool:
    return league.sport is Sport.NFL and league.league_type is not LeagueType.REDRAFT


def compute_pick_tier(power_rank: int | None, team_count: int) -> PickTier:
    """Return the tier of a pick whose original team has `power_rank`."""
    if power_rank is None:
        return PickTier.MID
    # While a league that lost teams is being reranked, a stored rank can exceed `team_count`.
    rank = min(power_rank, team_count)
    # Using the rank's midpoint keeps the early and late tiers equal in size.
    return TIERS_STRONGEST_FIRST[3 * (2 * rank - 1) // (2 * team_count)]


def build_pick_asset(
    league: League, pick: ProviderPick, original_team: Team | None, catalog: PlayerCatalog
) -> tuple[Asset, Asset | None]:
    """Return the pick's asset, and the generic pick that values it if there is one."""
    power_rank = original_team.power_rank if original_team else None
    tier = compute_pick_tier(power_rank, league.team_count)
    # A league of a past season still lists picks that were used long ago.
    is_expired = pick.season < get_utc_now().year
    generic_pick = None if is_expired else catalog.get_generic_pick(pick.season, pick.round, tier)
    origin_id = _hash_team(league.id, pick.original_team_external_id)
    named_tier = tier if generic_pick and _is_next_draft(pick, catalog) else None
    asset = Asset(
        id=f"{PICK_ID_PREFIX}{pick.season}:{pick.round}:{origin_id}",
        sport=Sport.NFL,
        name=format_pick_name(pick.season, pick.round, named_tier),
        position=PICK_POSITION,
        dynasty_value=generic_pick.dynasty_value if generic_pick else 0,
    )
    return asset, generic_pick


@lru_cache(maxsize=1024)
def _hash_team(league_id: UUID, team_external_id: str) -> str:
    return str(uuid5(league_id, team_external_id))


def _is_next_draft(pick: ProviderPick, catalog: PlayerCatalog) -> bool:
    updated_at = catalog.updated_at
    return updated_at is not None and pick.season <= get_next_draft_season(updated_at.date())
