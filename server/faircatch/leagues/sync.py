"""The background sync of a Fleaflicker league's picks, IR and taxi squads.

The league row holds the state. A worker claims a due sync by moving `sync_due_at` forward, so
a duplicate delivery does nothing and a sync whose worker died becomes due again. A refresh
replaces `sync_id`, which makes a running worker stop and discard its results.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import select, update

from faircatch.database import db, get_utc_now
from faircatch.leagues.merging import apply_team_details
from faircatch.leagues.models import League
from faircatch.leagues.service import commit_league_change, lock_league
from faircatch.providers.errors import LeagueNotFoundError, ProviderUnavailableError
from faircatch.providers.fleaflicker.adapter import fetch_team_details
from faircatch.providers.types import ProviderTeamDetails

# Renewed before each team's requests.
LEASE_DURATION = timedelta(minutes=5)
# Fleaflicker's 403 is a block of the server's address that lasts up to an hour.
RETRY_DELAYS = (timedelta(minutes=10), timedelta(minutes=30), timedelta(minutes=60))
MAX_ATTEMPT_COUNT = len(RETRY_DELAYS) + 1

logger = structlog.get_logger()


def schedule_sync(league: League) -> None:
    league.sync_id = uuid4()
    league.sync_due_at = get_utc_now()
    league.sync_attempt_count = 0
    league.has_sync_failed = False


def list_due_league_ids() -> Sequence[UUID]:
    query = select(League.id).where(League.sync_due_at <= get_utc_now())
    return db.session.scalars(query.order_by(League.sync_due_at)).all()


def run_sync(league_id: UUID) -> None:
    league = _claim_sync(league_id)
    if league is None:
        return
    details_by_team: dict[str, ProviderTeamDetails] = {}
    try:
        for team in league.teams:
            if not _postpone_sync(league, LEASE_DURATION):
                return
            details_by_team[team.external_id] = fetch_team_details(
                league.external_id, league.sport, team.external_id
            )
    except (LeagueNotFoundError, ProviderUnavailableError) as error:
        attempt_count = league.sync_attempt_count
        logger.warning(
            "league_sync_failed", league_id=str(league_id), attempt=attempt_count, code=error.code
        )
        if isinstance(error, ProviderUnavailableError) and attempt_count < MAX_ATTEMPT_COUNT:
            _postpone_sync(league, RETRY_DELAYS[attempt_count - 1])
            return
    _finish_sync(league.id, league.sync_id, details_by_team)


def _claim_sync(league_id: UUID) -> League | None:
    league = lock_league(league_id)
    if league is None or league.sync_due_at is None or league.sync_due_at > get_utc_now():
        db.session.rollback()
        return None
    if league.sync_attempt_count >= MAX_ATTEMPT_COUNT:
        # The worker of the last attempt died.
        _finish_sync(league.id, league.sync_id, {})
        return None
    league.sync_attempt_count += 1
    league.sync_due_at = get_utc_now() + LEASE_DURATION
    db.session.commit()
    return league


def _postpone_sync(league: League, delay: timedelta) -> bool:
    """Return False when the league was refreshed or deleted since the claim."""
    updated_id = db.session.scalar(
        update(League)
        .filter_by(id=league.id, sync_id=league.sync_id)
        .values(sync_due_at=get_utc_now() + delay)
        .returning(League.id)
    )
    db.session.commit()
    return updated_id is not None


def _finish_sync(
    league_id: UUID, sync_id: UUID | None, details_by_team: dict[str, ProviderTeamDetails]
) -> None:
    league = lock_league(league_id)
    if league is None or league.sync_id != sync_id:
        db.session.rollback()
        return
    # A partial result is discarded: mixed with older picks, it could give one pick two owners.
    league.has_sync_failed = len(details_by_team) < league.team_count
    if not league.has_sync_failed:
        for team in league.teams:
            apply_team_details(team, details_by_team[team.external_id])
    league.sync_id = league.sync_due_at = None
    commit_league_change(league)
