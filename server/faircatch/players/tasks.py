"""Celery tasks."""

import structlog
from celery import shared_task

from faircatch.database import db
from faircatch.errors import ApiError
from faircatch.events import Event, emit_to_all
from faircatch.leagues.tasks import rerank_leagues
from faircatch.players.mlb_source import MlbSourceMissingError
from faircatch.players.refresh import refresh_values
from faircatch.task_queue import enqueue_task
from faircatch.valuation.types import Sport

logger = structlog.get_logger()


@shared_task
def refresh_all_values() -> None:
    for sport in Sport:
        try:
            refresh_values(sport)
            announce_new_values(sport)
        except MlbSourceMissingError:
            logger.info("values_refresh_skipped", sport=sport)
        except ApiError as error:
            logger.error("values_refresh_failed", sport=sport, reason=str(error))
        except Exception:
            # No failure of one sport may prevent the refresh of the other.
            db.session.rollback()
            logger.exception("values_refresh_failed", sport=sport)


def announce_new_values(sport: Sport) -> None:
    """Tell open apps to refetch, and queue the power rankings that depend on the values."""
    emit_to_all(Event.VALUES_UPDATED)
    enqueue_task(rerank_leagues, sport.value)
