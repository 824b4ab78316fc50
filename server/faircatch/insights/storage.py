"""Stores each league's insights until its rosters, settings or player values change."""

from uuid import UUID

import orjson
from sqlalchemy import insert, select, update
from sqlalchemy.exc import IntegrityError

from faircatch.database import db
from faircatch.insights.models import StoredInsights
from faircatch.insights.schemas import InsightsSchema
from faircatch.insights.service import compute_insights
from faircatch.leagues.models import League
from faircatch.players.catalog import get_catalog

# Increment this when the rules or the response change, so that stored results are recomputed.
RESULT_VERSION = 1


def get_insights_json(league: League) -> str:
    """Return the serialized `InsightsSchema`, recomputing it when its inputs have changed."""
    # Read before the rosters and values. A concurrent change then leaves an outdated version on a
    # newer result, which is recomputed, and never a current version on an outdated result.
    input_version = f"{RESULT_VERSION}:{league.revision}:{get_catalog(league.sport).version}"
    response_json = db.session.scalar(
        select(StoredInsights.response_json).filter_by(
            league_id=league.id, input_version=input_version
        )
    )
    if response_json is None:
        response_json = orjson.dumps(InsightsSchema().dump(compute_insights(league))).decode()
        _store_insights(league.id, input_version, response_json)
    return response_json


def _store_insights(league_id: UUID, input_version: str, response_json: str) -> None:
    values = {"input_version": input_version, "response_json": response_json}
    statement = update(StoredInsights).filter_by(league_id=league_id).values(values)
    try:
        if db.session.scalar(statement.returning(StoredInsights.league_id)) is None:
            db.session.execute(insert(StoredInsights).values(league_id=league_id, **values))
        db.session.commit()
    except IntegrityError:
        # A parallel request stored its result first, or the league was deleted.
        db.session.rollback()
