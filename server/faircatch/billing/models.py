"""Billing tables."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from faircatch.accounts.models import Plan
from faircatch.billing.verification import Store
from faircatch.database import Model


class Subscription(Model):
    """The last state read from a store. A user's plan and period are derived from these rows.

    Deleting an account does not cancel its subscription, so the row remains without an owner. A new
    account can then restore it, and continues from `use_count`.
    """

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "external_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    store: Mapped[Store]
    external_id: Mapped[str]
    plan: Mapped[Plan]
    is_active: Mapped[bool]
    payment_id: Mapped[str]
    period_start: Mapped[datetime]
    period_end: Mapped[datetime]
    use_count: Mapped[int]
    # When the read that produced this state began.
    read_at: Mapped[datetime]
    # No API request reads the store for this subscription before this time.
    next_read_at: Mapped[datetime]
