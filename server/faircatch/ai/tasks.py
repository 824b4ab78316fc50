"""Celery tasks."""

from datetime import timedelta
from uuid import UUID

import structlog
from celery import shared_task
from sqlalchemy.exc import OperationalError

from faircatch.ai.errors import FailureCode, ReportError
from faircatch.ai.facts.loading import load_facts
from faircatch.ai.lifecycle import (
    PENDING_TIMEOUT,
    complete_request,
    fail_request,
    fail_timed_out_requests,
)
from faircatch.ai.models import AiRequest, RequestStatus
from faircatch.context import get_services
from faircatch.database import db

RETRY_DELAY = timedelta(seconds=5)

logger = structlog.get_logger()


@shared_task(
    time_limit=int(PENDING_TIMEOUT.total_seconds()),
    # A database outage is retried for as long as the request can stay pending.
    autoretry_for=(OperationalError,),
    default_retry_delay=RETRY_DELAY.seconds,
    max_retries=PENDING_TIMEOUT // RETRY_DELAY,
)
def generate_report(request_id: str) -> None:
    ai_request = db.session.get(AiRequest, UUID(request_id))
    if ai_request is None or ai_request.status is not RequestStatus.PENDING:
        return
    try:
        facts = load_facts(ai_request)
        # Ends the transaction, so that no connection is held while a language model responds.
        db.session.commit()
        report = get_services().report_writer.write_report(facts)
    except ReportError as error:
        logger.warning("report_failed", failure_code=error.code.value, reason=str(error))
        fail_request(UUID(request_id), error.code)
    except OperationalError:
        raise
    except Exception:
        db.session.rollback()
        fail_request(UUID(request_id), FailureCode.INTERNAL_ERROR)
        raise
    else:
        complete_request(ai_request.id, ai_request.user_id, report)


@shared_task
def fail_abandoned_requests() -> None:
    """Release the reservations of tasks that were lost or killed."""
    fail_timed_out_requests()
