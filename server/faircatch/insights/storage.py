"""Stores each league's insights until its rosters, settings or player values change."""

from hashlib import sha256
from uuid import UUID

import orjson
from sqlalchemy import insert, select, update
from sqlalchemy.exc import IntegrityError

from faircatch.database import db
from faircatch.insights.models import StoredInsights
from faircatch.insights.schemas import InsightsSchema
from faircatch.insights.service import compute_insights
from faircatch.leagues.models import League
from faircatch.leagues.snapshot import load_league_snapshot
from faircatch.players.catalog import get_catalog
from faircatch.valuation.types import LeagueSnapshot

# Increment this when the rules or the response change, so that stored results are recomputed.
RESULT_VERSION = 1


def get_insights_json(league: League) -> str:
    """Return the serialized `InsightsSchema`, recomputing it when its inputs have changed."""
    # Read before the rosters and values. A concurrent change then leaves an outdated version on a
    # newer result, which is recomputed, and never a current version on an outdated result.
    input_version = f"{RESULT_VERSION}:{league.revision}:{get_catalog(league.sport).version}"
    stored = db.session.execute(
        select(
            StoredInsights.input_version, StoredInsights.input_hash, StoredInsights.response_json
        ).filter_by(league_id=league.id)
    ).one_or_none()
    if stored and stored.input_version == input_version:
        return str(stored.response_json)

    # Most refreshes of a league find the same rosters, and then the search need not run again.
    snapshot = load_league_snapshot(league)
    input_hash = _hash_inputs(league, snapshot)
    if stored and stored.input_hash == input_hash:
        response_json = str(stored.response_json)
    else:
        insights = compute_insights(league, snapshot)
        response_json = orjson.dumps(InsightsSchema().dump(insights)).decode()
    _store_insights(
        league.id, input_version=input_version, input_hash=input_hash, response_json=response_json
    )
    return response_json


def _hash_inputs(league: League, snapshot: LeagueSnapshot) -> str:
    inputs = (RESULT_VERSION, league.my_team_id, snapshot)
    # `default` receives the frozensets, which have no order of their own.
    return sha256(orjson.dumps(inputs, default=sorted)).hexdigest()


def _store_insights(league_id: UUID, **values: str) -> None:
    statement = update(StoredInsights).filter_by(league_id=league_id).values(values)
    try:
        if db.session.scalar(statement.returning(StoredInsights.league_id)) is None:
            db.session.execute(insert(StoredInsights).values(league_id=league_id, **values))
        db.session.commit()
    except IntegrityError:
        # A parallel request stored its result first, or the league was deleted.
        db.session.rollback()
