"""Celery tasks."""

from celery import shared_task
from sqlalchemy import select

from faircatch.database import db
from faircatch.insights.models import StoredInsights
from faircatch.insights.storage import get_insights_json
from faircatch.leagues.models import League
from faircatch.leagues.service import find_league
from faircatch.valuation.types import Sport


@shared_task
def recompute_insights(sport: str) -> None:
    """Update the stored insights of `sport`, so that no request computes them after a refresh."""
    query = select(League.id).join(StoredInsights).where(League.sport == Sport(sport))
    for league_id in db.session.scalars(query).all():
        if league := find_league(league_id):
            get_insights_json(league)
        db.session.close()
