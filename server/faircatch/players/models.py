"""Player tables. Only the value refresh writes them."""

from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from faircatch.database import Model
from faircatch.valuation.types import Sport


class Player(Model):
    """A player or a generic draft pick, as of the last successful refresh."""

    __tablename__ = "players"

    id: Mapped[str] = mapped_column(primary_key=True)
    sport: Mapped[Sport] = mapped_column(index=True)
    name: Mapped[str]
    team: Mapped[str | None]
    position: Mapped[str]
    eligible_positions: Mapped[list[str]] = mapped_column(default=list)
    age: Mapped[int | None]
    injury_status: Mapped[str | None]
    base_value: Mapped[int] = mapped_column(default=0)
    dynasty_value: Mapped[int | None]
    ros_value: Mapped[int | None]
    # Both ranks are 0 for an unranked player.
    overall_rank: Mapped[int] = mapped_column(default=0)
    position_rank: Mapped[int] = mapped_column(default=0)
    # The keys are "sleeper", "fleaflicker", "yahoo" and "sportradar"; any can be absent.
    provider_ids: Mapped[dict[str, str]] = mapped_column(default=dict)


class ValueRefresh(Model):
    """The last successful refresh of a sport."""

    __tablename__ = "value_refreshes"

    sport: Mapped[Sport] = mapped_column(primary_key=True)
    # Changes with every write to the sport's players or snapshots, and invalidates the catalog.
    version: Mapped[str]
    updated_at: Mapped[datetime]
    # The entry count of each feed, against which the next refresh detects a truncated feed.
    feed_sizes: Mapped[dict[str, int]] = mapped_column(default=dict)


class ValueSnapshot(Model):
    """One day's non-zero values by asset ID."""

    __tablename__ = "value_snapshots"

    sport: Mapped[Sport] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    # `ros_value` where it is not None, otherwise `base_value`.
    season_values: Mapped[dict[str, int]]
    dynasty_values: Mapped[dict[str, int]]
