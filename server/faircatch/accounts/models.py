"""Account tables."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from faircatch.database import Model, get_utc_now


class Plan(StrEnum):
    FREE = "free"
    PRO_MONTHLY = "pro_monthly"
    PRO_YEARLY = "pro_yearly"


class User(Model):
    """Every table that holds a user's data references this one with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    # Passed to the stores with each purchase, to bind the subscription to this account.
    billing_account_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    period_start: Mapped[datetime | None]
    period_end: Mapped[datetime | None]
    ai_uses_in_period: Mapped[int] = mapped_column(default=0)


class SignInCode(Model):
    """The current code and the lockout state of one address, which may have no account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class TokenFamily(Model):
    """The refresh tokens that descend from one sign-in. Deleting the row revokes all of them."""

    __tablename__ = "token_families"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The `jti` claims of the newest refresh token and of the one that it replaced.
    current_token_id: Mapped[UUID] = mapped_column(default=uuid4)
    previous_token_id: Mapped[UUID | None]
    rotated_at: Mapped[datetime] = mapped_column(default=get_utc_now)
