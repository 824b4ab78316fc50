"""Celery tasks."""

from contextlib import suppress
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from faircatch.database import db
from faircatch.errors import ServiceUnavailableError
from faircatch.insights.tasks import recompute_insights
from faircatch.leagues.models import League
from faircatch.leagues.service import rerank_league
from faircatch.leagues.sync import list_due_league_ids, run_sync
from faircatch.task_queue import enqueue_task
from faircatch.valuation.types import Sport


@shared_task
def sync_league(league_id: str) -> None:
    run_sync(UUID(league_id))


@shared_task
def resume_league_syncs() -> None:
    """Queue the syncs that were never queued, whose worker died, or whose retry is due."""
    for league_id in list_due_league_ids():
        enqueue_task(sync_league, str(league_id))


@shared_task
def rerank_leagues(sport: str) -> None:
    """Recompute the stored power ranks of every league of `sport` from the current values."""
    for league_id in db.session.scalars(select(League.id).filter_by(sport=Sport(sport))).all():
        rerank_league(league_id)
    # Queued last, because a new rank changes pick values and so the insights.
    enqueue_task(recompute_insights, sport)


def enqueue_sync(league_id: UUID) -> None:
    # During a broker outage the sync stays due, and `resume_league_syncs` queues it later.
    with suppress(ServiceUnavailableError):
        enqueue_task(sync_league, str(league_id))
