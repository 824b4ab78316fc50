"""League tables."""

from dataclasses import fields
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from faircatch.database import Model, get_utc_now
from faircatch.providers.types import Provider, ProviderPick, ProviderPlayer
from faircatch.valuation.types import LeagueFormat, LeagueType, QbFormat, Slot, Sport, TeamRecord

FORMAT_FIELD_NAMES = tuple(field.name for field in fields(LeagueFormat))

# These convert the JSON columns. A field that is added to one of the classes needs a default.
PLAYERS_ADAPTER = TypeAdapter(tuple[ProviderPlayer, ...])
PICKS_ADAPTER = TypeAdapter(tuple[ProviderPick, ...])
SLOTS_ADAPTER = TypeAdapter(tuple[Slot, ...])


class Team(Model):
    """Stores the provider's description of each player, not the asset that it matches.

    Matching happens on read, so a player gains his value as soon as the catalog has one.
    """

    __tablename__ = "teams"
    __table_args__ = (UniqueConstraint("league_id", "external_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id", ondelete="CASCADE"))
    external_id: Mapped[str]
    sort_index: Mapped[int]
    name: Mapped[str]
    manager_name: Mapped[str | None]
    wins: Mapped[int] = mapped_column(default=0)
    losses: Mapped[int] = mapped_column(default=0)
    ties: Mapped[int] = mapped_column(default=0)
    standings_rank: Mapped[int | None]
    # 1 is the strongest team. Null while no rostered player has a value.
    power_rank: Mapped[int | None]
    player_rows: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    pick_rows: Mapped[list[dict[str, Any]]] = mapped_column(default=list)

    @property
    def record(self) -> TeamRecord:
        return TeamRecord(self.wins, self.losses, self.ties, self.standings_rank)

    @record.setter
    def record(self, record: TeamRecord) -> None:
        self.wins, self.losses, self.ties = record.wins, record.losses, record.ties
        self.standings_rank = record.rank

    @property
    def players(self) -> tuple[ProviderPlayer, ...]:
        """In a manual league, each `provider_id` is an asset ID."""
        return PLAYERS_ADAPTER.validate_python(self.player_rows)

    @players.setter
    def players(self, players: tuple[ProviderPlayer, ...]) -> None:
        self.player_rows = PLAYERS_ADAPTER.dump_python(players, mode="json", exclude_defaults=True)

    @property
    def picks(self) -> tuple[ProviderPick, ...]:
        return PICKS_ADAPTER.validate_python(self.pick_rows)

    @picks.setter
    def picks(self, picks: tuple[ProviderPick, ...]) -> None:
        self.pick_rows = PICKS_ADAPTER.dump_python(picks, mode="json")


class League(Model):
    __tablename__ = "leagues"
    __table_args__ = (UniqueConstraint("owner_id", "provider", "sport", "external_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    provider: Mapped[Provider]
    external_id: Mapped[str]
    # The league's IDs in earlier seasons, where the provider renumbers leagues.
    former_external_ids: Mapped[list[str]] = mapped_column(default=list)
    sport: Mapped[Sport]
    name: Mapped[str]
    season: Mapped[int]
    # Every change to the league or its teams increments this.
    revision: Mapped[int] = mapped_column(default=0)
    imported_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    synced_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    league_type: Mapped[LeagueType]
    qb_format: Mapped[QbFormat]
    ppr: Mapped[float]
    te_premium: Mapped[float]
    # By `LeagueFormat` field name: what the provider determined, and what the user set instead.
    detected_values: Mapped[dict[str, Any]] = mapped_column(default=dict)
    overridden_fields: Mapped[list[str]] = mapped_column(default=list)
    slot_rows: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    roster_limit: Mapped[int | None]
    # Not a foreign key, which would make the two tables reference each other.
    my_team_id: Mapped[UUID | None]

    # Identifies the pending sync of picks and reserves. A refresh replaces it.
    sync_id: Mapped[UUID | None]
    # The earliest time at which a worker may start the pending sync.
    sync_due_at: Mapped[datetime | None] = mapped_column(index=True)
    sync_attempt_count: Mapped[int] = mapped_column(default=0)
    has_sync_failed: Mapped[bool] = mapped_column(default=False)

    teams: Mapped[list[Team]] = relationship(
        order_by=Team.sort_index, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def format(self) -> LeagueFormat:
        return LeagueFormat(self.league_type, self.qb_format, self.ppr, self.te_premium)

    @format.setter  # noqa: A003
    def format(self, league_format: LeagueFormat) -> None:
        self.league_type, self.qb_format = league_format.league_type, league_format.qb_format
        self.ppr, self.te_premium = league_format.ppr, league_format.te_premium

    @property
    def slots(self) -> tuple[Slot, ...]:
        return SLOTS_ADAPTER.validate_python(self.slot_rows)

    @slots.setter
    def slots(self, slots: tuple[Slot, ...]) -> None:
        self.slot_rows = SLOTS_ADAPTER.dump_python(slots, mode="json")

    @property
    def is_syncing(self) -> bool:
        return self.sync_id is not None

    @property
    def detected(self) -> dict[str, bool]:
        """For each format field, whether its current value came from the provider's data."""
        return {
            name: name in self.detected_values and name not in self.overridden_fields
            for name in FORMAT_FIELD_NAMES
        }

    @property
    def team_count(self) -> int:
        return len(self.teams)


class DeletedLeague(Model):
    """The provider of a deleted league, for trades and reports that name the league later."""

    __tablename__ = "deleted_leagues"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    provider: Mapped[Provider]
