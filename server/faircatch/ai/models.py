"""Report tables."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from faircatch.ai.errors import FailureCode
from faircatch.database import Model, get_utc_now
from faircatch.leagues.models import League


class ReportKind(StrEnum):
    BREAKDOWN = "breakdown"
    ADVISOR = "advisor"
    IDEAS = "ideas"
    OVERVIEW = "overview"


class RequestStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class AiRequest(Model):
    """A request for a report. While it is pending, it reserves one of its user's uses."""

    __tablename__ = "ai_requests"
    __table_args__ = (
        Index(None, "user_id", "kind", "target_id", "created_at"),
        Index(None, "status", "user_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[ReportKind]
    target_id: Mapped[str]
    league_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("leagues.id", ondelete="CASCADE"), index=True
    )
    league_revision: Mapped[int | None]
    # The request body as JSON. It holds a breakdown's trade, which may be stored nowhere else.
    body: Mapped[dict[str, Any]]
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.PENDING)
    failure_code: Mapped[FailureCode | None]
    output: Mapped[dict[str, Any] | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    league: Mapped[League | None] = relationship()

    @property
    def has_league_changed(self) -> bool:
        return self.league is not None and self.league.revision != self.league_revision
