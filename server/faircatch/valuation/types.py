"""The inputs of the valuation rules."""

from dataclasses import dataclass
from enum import StrEnum

PICK_POSITION = "PICK"
PICK_ID_PREFIX = "pick:"
MAX_TRADE_TEAM_COUNT = 6
MAX_TRADE_ASSET_COUNT = 60


class Sport(StrEnum):
    NFL = "NFL"
    MLB = "MLB"


class LeagueType(StrEnum):
    DYNASTY = "dynasty"
    KEEPER = "keeper"
    REDRAFT = "redraft"


class QbFormat(StrEnum):
    ONE_QB = "1QB"
    SUPERFLEX = "SF"


class Verdict(StrEnum):
    FAIR = "fair"
    SLIGHT_EDGE = "slight_edge"
    CLEAR_WIN = "clear_win"
    LOPSIDED = "lopsided"


@dataclass(frozen=True, slots=True)
class LeagueFormat:
    league_type: LeagueType
    qb_format: QbFormat
    ppr: float
    te_premium: float


@dataclass(frozen=True, slots=True)
class Asset:
    """A player or a draft pick, with its values before any format multiplier."""

    id: str
    sport: Sport
    name: str
    position: str
    eligible_positions: tuple[str, ...] = ()
    team: str | None = None
    age: int | None = None
    injury_status: str | None = None
    base_value: int = 0
    dynasty_value: int | None = None
    ros_value: int | None = None


@dataclass(frozen=True, slots=True)
class Slot:
    """One starting lineup slot. `label` is display text; `eligible_positions` decides the fit."""

    label: str
    eligible_positions: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class TeamRecord:
    wins: int = 0
    losses: int = 0
    ties: int = 0
    # The provider's standings rank, where it gives one. Rotisserie leagues have only this.
    rank: int | None = None


@dataclass(frozen=True, slots=True)
class TeamSnapshot:
    id: str
    name: str
    players: tuple[Asset, ...]
    # The IDs in `players` that are on IR, the taxi squad or in the minors.
    reserve_ids: frozenset[str] = frozenset()
    picks: tuple[Asset, ...] = ()
    record: TeamRecord = TeamRecord()


@dataclass(frozen=True, slots=True)
class LeagueSnapshot:
    sport: Sport
    format: LeagueFormat
    slots: tuple[Slot, ...]
    # The maximum number of players that are not on reserve; None when it is unknown.
    roster_limit: int | None
    teams: tuple[TeamSnapshot, ...]
