"""The stored insights of a league."""

from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from faircatch.database import Model


class StoredInsights(Model):
    __tablename__ = "league_insights"

    league_id: Mapped[UUID] = mapped_column(
        ForeignKey("leagues.id", ondelete="CASCADE"), primary_key=True
    )
    # Identifies the inputs that `response_json` was computed from.
    input_version: Mapped[str]
    # A hash of those inputs' content, which a new version often leaves unchanged.
    input_hash: Mapped[str]
    # Stored as serialized text, so that a read parses and serializes nothing.
    response_json: Mapped[str] = mapped_column(Text)
