"""Yahoo sign-in tables."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from faircatch.database import Model, get_utc_now


class YahooAuthorization(Model):
    """The sign-in that a user has started. Starting another replaces it."""

    __tablename__ = "yahoo_authorizations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    state_hash: Mapped[str]
    expires_at: Mapped[datetime]


class YahooConnection(Model):
    __tablename__ = "yahoo_connections"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    encrypted_access_token: Mapped[str]
    encrypted_refresh_token: Mapped[str]
    access_expires_at: Mapped[datetime]
    # A lease, not a row lock, so that no transaction stays open while Yahoo answers.
    refresh_locked_until: Mapped[datetime] = mapped_column(default=get_utc_now)
