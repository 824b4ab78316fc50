"""Accepting report requests and reading stored ones."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from faircatch.accounts.locking import lock_current_user
from faircatch.accounts.models import User
from faircatch.ai.errors import FailureCode, TeamNotChosenError
from faircatch.ai.lifecycle import fail_request, fail_timed_out_requests
from faircatch.ai.models import AiRequest, ReportKind, RequestStatus
from faircatch.ai.quota import require_available_use
from faircatch.ai.schemas import AiRequestInputSchema
from faircatch.ai.tasks import generate_report
from faircatch.billing.entitlement import refresh_plan_if_expired
from faircatch.database import db, get_utc_now
from faircatch.errors import InvalidRequestError, NotFoundError, ServiceUnavailableError
from faircatch.leagues.models import League
from faircatch.leagues.service import get_owned_league
from faircatch.task_queue import enqueue_task

# The rule-based writer can finish between the two taps of a double tap.
DOUBLE_TAP_INTERVAL = timedelta(seconds=1)


def create_request(user: User, kind: ReportKind, request_input: dict[str, Any]) -> AiRequest:
    """Reserve a use and queue the report, or return the request that this one repeats."""
    refresh_plan_if_expired(user)
    # Releases the reservations of dead tasks even while the scheduler is down.
    fail_timed_out_requests(AiRequest.user_id == user.id)

    lock_current_user(user)
    require_available_use(user)
    league = _find_league(user, kind, request_input)
    ai_request = AiRequest(
        user_id=user.id,
        kind=kind,
        target_id=request_input["target_id"],
        league=league,
        league_revision=league.revision if league else None,
        body=AiRequestInputSchema().dump(request_input),
    )
    previous = find_latest_request(user, kind, ai_request.target_id)
    if previous and _is_repetition(ai_request, previous):
        db.session.commit()
        return previous

    db.session.add(ai_request)
    try:
        db.session.commit()
    except IntegrityError as error:
        raise NotFoundError("The league was deleted during the request.") from error
    try:
        enqueue_task(generate_report, str(ai_request.id))
    except ServiceUnavailableError:
        fail_request(ai_request.id, FailureCode.QUEUE_UNAVAILABLE)
        raise
    return ai_request


def get_owned_request(user: User, request_id: UUID) -> AiRequest:
    ai_request = db.session.scalar(select(AiRequest).filter_by(id=request_id, user_id=user.id))
    if ai_request is None:
        raise NotFoundError(f"AI request {request_id} does not exist.")
    return ai_request


def find_latest_request(user: User, kind: ReportKind, target_id: str) -> AiRequest | None:
    """Return the newest pending or done request, so that a failure hides no stored report."""
    return db.session.scalar(
        select(AiRequest)
        .filter_by(user_id=user.id, kind=kind, target_id=target_id)
        .where(AiRequest.status != RequestStatus.FAILED)
        .order_by(AiRequest.created_at.desc())
        .limit(1)
    )


def _find_league(user: User, kind: ReportKind, request_input: dict[str, Any]) -> League | None:
    if kind is ReportKind.BREAKDOWN:
        trade = request_input["trade"]
        if trade is None:
            raise InvalidRequestError("A breakdown requires the field trade.")
        # A saved trade can outlive its league; its breakdown then has no roster fit.
        return db.session.scalar(select(League).filter_by(id=trade["league_id"], owner_id=user.id))

    try:
        league_id = UUID(request_input["target_id"])
    except ValueError as error:
        raise NotFoundError("targetId is not a league ID.") from error
    league = get_owned_league(user, league_id)
    if kind is not ReportKind.OVERVIEW and league.my_team_id is None:
        raise TeamNotChosenError(f"A report of kind {kind} requires the league's myTeamId.")
    return league


def _is_repetition(ai_request: AiRequest, previous: AiRequest) -> bool:
    if (previous.body, previous.league_revision) != (ai_request.body, ai_request.league_revision):
        return False
    is_recent = get_utc_now() - previous.created_at < DOUBLE_TAP_INTERVAL
    return is_recent or previous.status is RequestStatus.PENDING
