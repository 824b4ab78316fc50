"""Bounds on what one user can store and request."""

from sqlalchemy import func, select

from faircatch.accounts.authentication import get_user_rate_limit_key
from faircatch.accounts.models import User
from faircatch.database import db
from faircatch.extensions import limiter
from faircatch.leagues.errors import TooManyLeaguesError, TooManyPlayersError, TooManyTeamsError
from faircatch.leagues.models import League

MAX_TEAM_COUNT = 64
MAX_ROSTER_SIZE = 100
MAX_LEAGUE_COUNT = 100

# One allowance covers every route that makes the server call a provider.
limit_provider_requests = limiter.shared_limit(
    "30 per minute; 300 per hour",
    scope="provider-requests",
    key_func=get_user_rate_limit_key,
)


def require_league_capacity(user: User) -> None:
    league_count = db.session.execute(
        select(func.count()).where(League.owner_id == user.id)
    ).scalar_one()
    if league_count >= MAX_LEAGUE_COUNT:
        raise TooManyLeaguesError(f"A user can save at most {MAX_LEAGUE_COUNT} leagues.")


def validate_team_count(team_count: int) -> None:
    if team_count > MAX_TEAM_COUNT:
        raise TooManyTeamsError(f"A league can have at most {MAX_TEAM_COUNT} teams.")


def validate_roster_size(roster_size: int) -> None:
    if roster_size > MAX_ROSTER_SIZE:
        raise TooManyPlayersError(f"A team can have at most {MAX_ROSTER_SIZE} players.")
