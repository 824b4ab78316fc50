"""The one league shape that every adapter returns."""

from dataclasses import dataclass
from enum import StrEnum

from faircatch.valuation.types import LeagueFormat, Slot, Sport, TeamRecord


class Provider(StrEnum):
    SLEEPER = "sleeper"
    FLEAFLICKER = "fleaflicker"
    YAHOO = "yahoo"
    MANUAL = "manual"


@dataclass(frozen=True, slots=True)
class ProviderPlayer:
    """A rostered player. Sleeper rosters give only `provider_id`."""

    provider_id: str
    name: str | None = None
    # In the project's position and team codes, with the primary position first.
    positions: tuple[str, ...] = ()
    team: str | None = None
    sportradar_id: str | None = None
    # Yahoo's ID of the athlete. The two halves of a two-way player share it.
    athlete_id: str | None = None
    is_two_way_half: bool = False
    is_reserve: bool = False


@dataclass(frozen=True, slots=True)
class ProviderPick:
    season: int
    round: int
    original_team_external_id: str


@dataclass(frozen=True, slots=True)
class ProviderTeam:
    # Stable across a league's seasons.
    external_id: str
    name: str
    manager_name: str | None
    record: TeamRecord
    players: tuple[ProviderPlayer, ...]
    picks: tuple[ProviderPick, ...] = ()
    is_owned_by_user: bool = False


@dataclass(frozen=True, slots=True)
class ProviderLeague:
    provider: Provider
    external_id: str
    # The same league's ID in the previous season, where the provider renumbers leagues.
    previous_external_id: str | None
    sport: Sport
    name: str
    season: int
    format: LeagueFormat
    # The names of the `LeagueFormat` fields that the provider's data determined.
    detected_fields: frozenset[str]
    slots: tuple[Slot, ...]
    roster_limit: int | None
    teams: tuple[ProviderTeam, ...]


@dataclass(frozen=True, slots=True)
class ProviderTeamDetails:
    """The part of a Fleaflicker team that costs separate requests."""

    reserve_provider_ids: frozenset[str]
    picks: tuple[ProviderPick, ...]


@dataclass(frozen=True, slots=True)
class ProviderLeagueSummary:
    """An entry in a Sleeper or Yahoo user's league list."""

    provider: Provider
    external_id: str
    sport: Sport
    name: str
    season: int
    team_count: int
