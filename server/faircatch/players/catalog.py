"""The stored players of a sport, cached per process until the next refresh."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from threading import Lock
from typing import TypedDict, TypeVar

from sqlalchemy import select

from faircatch.database import db
from faircatch.players.models import Player, ValueRefresh, ValueSnapshot
from faircatch.players.picks import PickTier, get_equivalent_pick_id, get_next_draft_season
from faircatch.players.trends import build_trends
from faircatch.valuation.types import Asset, Sport

Row = TypeVar("Row", Player, ValueSnapshot)

EMPTY_VERSION = "empty"
# An NFL player without a value is listed only if he has a team and one of these positions.
LISTED_NFL_POSITIONS = frozenset({"QB", "RB", "WR", "TE", "K", "DEF"})


class PlayerRecord(TypedDict):
    """The input of `PlayerSchema.dump`."""

    id: str
    sport: Sport
    name: str
    team: str | None
    position: str
    eligible_positions: list[str]
    age: int | None
    injury_status: str | None
    base_value: int
    dynasty_value: int | None
    ros_value: int | None
    overall_rank: int
    position_rank: int
    trend_30d: list[int]
    dynasty_trend_30d: list[int]
    provider_ids: dict[str, str]
    updated_at: datetime


@dataclass(frozen=True, eq=False)
class PlayerCatalog:
    """Shared between threads, so callers must not modify it. It hashes by identity."""

    sport: Sport
    version: str = EMPTY_VERSION
    updated_at: datetime | None = None
    # Every stored player, defensive players and free agents included, and the generic picks.
    assets_by_id: Mapping[str, Asset] = field(default_factory=dict)
    records_by_id: Mapping[str, PlayerRecord] = field(default_factory=dict)
    # The assets that GET /players returns.
    listed_ids: frozenset[str] = frozenset()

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
    players = _load_rows(Player, sport)
    snapshots = _load_rows(ValueSnapshot, sport)
    trends = build_trends({snapshot.day: snapshot.season_values for snapshot in snapshots})
    dynasty_trends = build_trends({snapshot.day: snapshot.dynasty_values for snapshot in snapshots})
    return PlayerCatalog(
        sport=sport,
        version=refresh.version,
        updated_at=refresh.updated_at,
        assets_by_id={player.id: player.to_asset() for player in players},
        records_by_id={
            player.id: _build_record(player, trends, dynasty_trends, refresh.updated_at)
            for player in players
        },
        listed_ids=frozenset(player.id for player in players if _is_listed(player)),
    )


def _load_rows(model: type[Row], sport: Sport) -> Sequence[Row]:
    statement = select(model).filter_by(sport=sport).execution_options(populate_existing=True)
    return db.session.scalars(statement).all()


def _is_listed(player: Player) -> bool:
    if player.base_value or player.dynasty_value or player.ros_value:
        return True
    has_fantasy_position = player.sport is Sport.MLB or player.position in LISTED_NFL_POSITIONS
    return has_fantasy_position and player.team is not None


def _build_record(
    player: Player,
    trends: Mapping[str, list[int]],
    dynasty_trends: Mapping[str, list[int]],
    updated_at: datetime,
) -> PlayerRecord:
    return PlayerRecord(
        id=player.id,
        sport=player.sport,
        name=player.name,
        team=player.team,
        position=player.position,
        eligible_positions=player.eligible_positions,
        age=player.age,
        injury_status=player.injury_status,
        base_value=player.base_value,
        dynasty_value=player.dynasty_value,
        ros_value=player.ros_value,
        overall_rank=player.overall_rank,
        position_rank=player.position_rank,
        trend_30d=trends.get(player.id, []),
        dynasty_trend_30d=dynasty_trends.get(player.id, []),
        provider_ids=player.provider_ids,
        updated_at=updated_at,
    )
