"""The two ways in which a pending request ends. Each applies at most once to a request."""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, update

from faircatch.accounts.locking import lock_user
from faircatch.accounts.models import Plan
from faircatch.ai.errors import FailureCode
from faircatch.ai.models import AiRequest, RequestStatus
from faircatch.ai.report import Report
from faircatch.billing.plans import count_use
from faircatch.database import db, get_utc_now
from faircatch.events import Event, emit_to_user

# Longer than two attempts of the language model writer.
PENDING_TIMEOUT = timedelta(minutes=2)


def complete_request(request_id: UUID, user_id: UUID, report: Report) -> None:
    """Store `report` and turn the reservation into a use, in one transaction."""
    user = lock_user(user_id)
    completed_id = db.session.scalar(
        update(AiRequest)
        .filter_by(id=request_id, status=RequestStatus.PENDING)
        .values(status=RequestStatus.DONE, output=asdict(report))
        .returning(AiRequest.id)
    )
    if completed_id and user and user.plan is not Plan.FREE:
        count_use(user)
    db.session.commit()
    if completed_id:
        emit_to_user(user_id, Event.AI_REQUEST_UPDATED)
        emit_to_user(user_id, Event.ACCOUNT_UPDATED)


def fail_request(request_id: UUID, code: FailureCode) -> None:
    _fail_pending_requests(code, AiRequest.id == request_id)


def fail_timed_out_requests(*conditions: ColumnElement[bool]) -> None:
    """Fail the requests that match `conditions` and were pending for over `PENDING_TIMEOUT`."""
    is_timed_out = AiRequest.created_at < get_utc_now() - PENDING_TIMEOUT
    _fail_pending_requests(FailureCode.TIMED_OUT, is_timed_out, *conditions)


def _fail_pending_requests(code: FailureCode, *conditions: ColumnElement[bool]) -> None:
    user_ids = set(
        db.session.scalars(
            update(AiRequest)
            .where(AiRequest.status == RequestStatus.PENDING, *conditions)
            .values(status=RequestStatus.FAILED, failure_code=code)
            .returning(AiRequest.user_id)
        )
    )
    db.session.commit()
    for user_id in user_ids:
        emit_to_user(user_id, Event.AI_REQUEST_UPDATED)
