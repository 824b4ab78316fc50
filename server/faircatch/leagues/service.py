"""Reading, locking, committing and deleting saved leagues."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, select
from sqlalchemy.orm import joinedload, selectinload

from faircatch.accounts.locking import lock_current_user
from faircatch.accounts.models import User
from faircatch.database import db
from faircatch.errors import NotFoundError
from faircatch.events import Event, emit_to_user
from faircatch.leagues.models import DeletedLeague, League, Team
from faircatch.leagues.snapshot import load_league_snapshot
from faircatch.valuation.power_ranking import rank_teams


def list_leagues(user: User) -> Sequence[Row[League, int, int | None]]:
    """Return the user's leagues, newest first, each with its team count and `my_team_rank`."""
    team_count = select(func.count()).where(Team.league_id == League.id).scalar_subquery()
    my_team_rank = select(Team.power_rank).where(Team.id == League.my_team_id).scalar_subquery()
    return db.session.execute(
        select(League, team_count, my_team_rank)
        .where(League.owner_id == user.id)
        .order_by(League.imported_at.desc(), League.id)
    ).all()


def find_league(league_id: UUID, *conditions: ColumnElement[bool]) -> League | None:
    # One statement reads the league and its teams, so a concurrent change cannot split them.
    query = select(League).where(League.id == league_id, *conditions)
    return db.session.scalars(query.options(joinedload(League.teams))).unique().one_or_none()


def get_owned_league(user: User, league_id: UUID) -> League:
    """Return the league with `league_id`. Another user's league raises `NotFoundError`."""
    return _require_league(find_league(league_id, League.owner_id == user.id), league_id)


def lock_owned_league(user: User, league_id: UUID) -> League:
    """Like `get_owned_league`, but the league is re-read and locked until the commit."""
    query = _select_for_update(league_id).filter_by(owner_id=user.id)
    return _require_league(db.session.scalar(query), league_id)


def lock_league(league_id: UUID) -> League | None:
    return db.session.scalar(_select_for_update(league_id))


def compute_power_ranks(league: League) -> dict[str, int]:
    """Return the rank of each team ID, or no ranks while no rostered player has a value."""
    snapshot = load_league_snapshot(league)
    players = (player for team in snapshot.teams for player in team.players)
    if not any(item.base_value or item.dynasty_value or item.ros_value for item in players):
        return {}
    return {team_id: rank for rank, team_id in enumerate(rank_teams(snapshot), start=1)}


def commit_league_change(league: League) -> None:
    """Finish any change to a new or locked `league`: rank it, commit, and tell open apps."""
    # Assigns the IDs and column defaults of new rows.
    db.session.flush()
    rank_by_team_id = compute_power_ranks(league)
    for team in league.teams:
        team.power_rank = rank_by_team_id.get(str(team.id))
    league.revision += 1
    db.session.commit()
    emit_to_user(league.owner_id, Event.LEAGUE_UPDATED)


def rerank_league(league_id: UUID) -> None:
    league = lock_league(league_id)
    if league and compute_power_ranks(league) != _get_stored_ranks(league):
        commit_league_change(league)
    else:
        db.session.rollback()


def delete_league(user: User, league_id: UUID) -> None:
    lock_current_user(user)
    league = lock_owned_league(user, league_id)
    db.session.add(DeletedLeague(id=league.id, owner_id=user.id, provider=league.provider))
    db.session.delete(league)
    db.session.commit()
    emit_to_user(user.id, Event.LEAGUE_UPDATED)


def _get_stored_ranks(league: League) -> dict[str, int]:
    return {str(team.id): team.power_rank for team in league.teams if team.power_rank}


def _select_for_update(league_id: UUID) -> Select[League]:
    return (
        select(League)
        .filter_by(id=league_id)
        .options(selectinload(League.teams))
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def _require_league(league: League | None, league_id: UUID) -> League:
    if league is None:
        raise NotFoundError(f"League {league_id} does not exist.")
    return league
