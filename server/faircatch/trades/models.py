"""The saved trades table."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from faircatch.database import Model, get_utc_now
from faircatch.providers.types import Provider


class Trade(Model):
    __tablename__ = "trades"
    __table_args__ = (Index(None, "owner_id", "created_at", "id"),)

    # Clients choose `id`. It is unique per owner, so a collision cannot reveal another's trade.
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    league_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("leagues.id", ondelete="SET NULL"), index=True
    )
    # Outlives the league, so that the data of one provider can still be purged.
    league_provider: Mapped[Provider | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    # An EvaluatedTrade. It is written once and always read whole.
    snapshot: Mapped[dict[str, Any]]
