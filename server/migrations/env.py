"""Runs Alembic on the database of the current Flask application."""

from typing import Any, Literal

from alembic import context
from sqlalchemy import Enum

from faircatch.database import Model, UtcDateTime, db


def render_item(_kind: str, item: Any, _context: object) -> str | Literal[False]:
    """Render column types as they are stored, so that no revision depends on the models."""
    if isinstance(item, UtcDateTime):
        return "sa.DateTime(timezone=True)"
    return f"sa.String({item.length})" if isinstance(item, Enum) else False


with db.engine.connect() as connection:
    context.configure(connection, target_metadata=Model.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
