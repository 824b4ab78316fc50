"""The stored players of a sport, cached per process until the next refresh."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from threading import Lock
from typing import Any, NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from faircatch.database import db
from faircatch.players.models import Player, ValueRefresh, ValueSnapshot
from faircatch.players.picks import PickTier, get_equivalent_pick_id, get_next_draft_season
from faircatch.players.trends import ValueHistory, build_history, build_trend
from faircatch.schemas import get_field_values
from faircatch.valuation.types import Asset, Sport

EMPTY_VERSION = "empty"
# An NFL player without a value is listed only if he has a team and one of these positions.
LISTED_NFL_POSITIONS = frozenset({"QB", "RB", "WR", "TE", "K", "DEF"})


class AssetDetails(NamedTuple):
    overall_rank: int
    position_rank: int
    provider_ids: dict[str, str]


@dataclass(frozen=True, eq=False)
class PlayerCatalog:
    """Shared between threads, so callers must not modify it. It hashes by identity."""

    sport: Sport
    version: str = EMPTY_VERSION
    updated_at: datetime | None = None
    # Every stored player, defensive players and free agents included, and the generic picks.
    assets_by_id: Mapping[str, Asset] = field(default_factory=dict)
    details_by_id: Mapping[str, AssetDetails] = field(default_factory=dict)
    season_history: ValueHistory = ()
    dynasty_history: ValueHistory = ()
    # The assets that GET /players returns.
    listed_ids: frozenset[str] = frozenset()

    def build_record(self, asset_id: str) -> dict[str, Any]:
        """Return the input of `PlayerSchema.dump`."""
        return {
            **get_field_values(self.assets_by_id[asset_id]),
            **self.details_by_id[asset_id]._asdict(),
            "trend_30d": build_trend(self.season_history, asset_id),
            "dynasty_trend_30d": build_trend(self.dynasty_history, asset_id),
            "updated_at": self.updated_at,
        }

    def get_generic_pick(self, season: int, round_number: int, tier: PickTier) -> Asset | None:
        """Return the generic pick that values a league's pick; None after round 4."""
        if self.updated_at is None:
            return None
        next_draft_season = get_next_draft_season(self.updated_at.date())
        return self.assets_by_id.get(
            get_equivalent_pick_id(season, round_number, tier, next_draft_season)
        )


_catalogs_by_sport = {sport: PlayerCatalog(sport) for sport in Sport}
_load_lock = Lock()


def get_catalog(sport: Sport) -> PlayerCatalog:
    """Return the current catalog. This costs one primary key lookup while it is cached."""
    version = _get_stored_version(sport)
    if _catalogs_by_sport[sport].version != version:
        # The lock makes concurrent requests wait for one load instead of repeating it.
        with _load_lock:
            while _catalogs_by_sport[sport].version != version:
                catalog = _load_catalog(sport)
                version = _get_stored_version(sport)
                # A refresh that committed during the load may have mixed two versions.
                if catalog.version == version:
                    _catalogs_by_sport[sport] = catalog
    return _catalogs_by_sport[sport]


def _get_stored_version(sport: Sport) -> str:
    statement = select(ValueRefresh.version).where(ValueRefresh.sport == sport)
    return db.session.scalar(statement) or EMPTY_VERSION


def _load_catalog(sport: Sport) -> PlayerCatalog:
    refresh = db.session.get(ValueRefresh, sport, populate_existing=True)
    if refresh is None:
        return PlayerCatalog(sport)
    assets_by_id, details_by_id = _load_players(sport)
    return PlayerCatalog(
        sport=sport,
        version=refresh.version,
        updated_at=refresh.updated_at,
        assets_by_id=assets_by_id,
        details_by_id=details_by_id,
        season_history=_load_history(sport, ValueSnapshot.season_values),
        dynasty_history=_load_history(sport, ValueSnapshot.dynasty_values),
        listed_ids=frozenset(asset.id for asset in assets_by_id.values() if _is_listed(asset)),
    )


def _load_players(sport: Sport) -> tuple[dict[str, Asset], dict[str, AssetDetails]]:
    # Plain tuples load several times faster than ORM instances, and a request is waiting.
    query = select(
        Player.id,
        Player.name,
        Player.position,
        Player.eligible_positions,
        Player.overall_rank,
        Player.position_rank,
        Player.provider_ids,
        # The remaining `Asset` fields, in their order.
        Player.team,
        Player.age,
        Player.injury_status,
        Player.base_value,
        Player.dynasty_value,
        Player.ros_value,
    )
    rows: Sequence[Any] = db.session.connection().execute(query.filter_by(sport=sport)).all()
    assets_by_id, details_by_id = {}, {}
    for asset_id, name, position, positions, rank, position_rank, provider_ids, *rest in rows:
        assets_by_id[asset_id] = Asset(asset_id, sport, name, position, tuple(positions), *rest)
        details_by_id[asset_id] = AssetDetails(rank, position_rank, provider_ids)
    return assets_by_id, details_by_id


def _load_history(sport: Sport, column: InstrumentedAttribute[dict[str, int]]) -> ValueHistory:
    rows = db.session.execute(select(ValueSnapshot.day, column).filter_by(sport=sport))
    return build_history(dict(rows.all()))


def _is_listed(asset: Asset) -> bool:
    if asset.base_value or asset.dynasty_value or asset.ros_value:
        return True
    has_fantasy_position = asset.sport is Sport.MLB or asset.position in LISTED_NFL_POSITIONS
    return has_fantasy_position and asset.team is not None
