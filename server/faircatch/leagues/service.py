"""Reading, changing and deleting a saved league."""

from uuid import UUID

from sqlalchemy import select

from faircatch.accounts.models import User
from faircatch.database import db
from faircatch.errors import NotFoundError
from faircatch.leagues.models import League


def get_owned_league(user: User, league_id: UUID) -> League:
    """Return the league with `league_id`. Another user's league raises `NotFoundError`."""
    league = db.session.scalar(select(League).filter_by(id=league_id, owner_id=user.id))
    if league is None:
        raise NotFoundError(f"League {league_id} does not exist.")
    return league
