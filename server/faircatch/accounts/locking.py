"""The user's row lock. It serializes inserts against a limit, plan changes and use counts.

Take it before any league's or subscription's lock. It lasts until the commit.
"""

from uuid import UUID

from faircatch.accounts.models import User
from faircatch.database import db
from faircatch.errors import UnauthorizedError


def lock_user(user_id: UUID) -> User | None:
    """Reload and lock the user's row. Rows that reference it can still be inserted."""
    return db.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_current_user(user: User) -> None:
    if lock_user(user.id) is None:
        raise UnauthorizedError("The account was deleted during the request.")
