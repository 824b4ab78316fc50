"""HTTP routes of manual leagues. Each answers with the whole league."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from faircatch.accounts.authentication import get_current_user, require_user
from faircatch.leagues import manual
from faircatch.leagues.responses import build_league_response
from faircatch.leagues.schemas import (
    LeagueSchema,
    ManualLeagueInputSchema,
    RosterInputSchema,
    TeamInputSchema,
)

blueprint = Blueprint("manual", __name__)


@blueprint.post("/leagues")
@require_user
@blueprint.arguments(ManualLeagueInputSchema)
@blueprint.response(201, LeagueSchema)
def create_league(body: dict[str, Any]) -> dict[str, Any]:
    """Create a manual league with empty rosters."""
    return build_league_response(manual.create_manual_league(get_current_user(), **body))


@blueprint.post("/leagues/<uuid:league_id>/teams")
@require_user
@blueprint.arguments(TeamInputSchema, as_kwargs=True)
@blueprint.response(201, LeagueSchema)
def add_team(league_id: UUID, name: str) -> dict[str, Any]:
    """Add a team after the last one of a manual league."""
    return build_league_response(manual.add_team(get_current_user(), league_id, name))


@blueprint.patch("/leagues/<uuid:league_id>/teams/<uuid:team_id>")
@require_user
@blueprint.arguments(TeamInputSchema, as_kwargs=True)
@blueprint.response(200, LeagueSchema)
def rename_team(league_id: UUID, team_id: UUID, name: str) -> dict[str, Any]:
    """Rename a team of a manual league."""
    return build_league_response(manual.rename_team(get_current_user(), league_id, team_id, name))


@blueprint.delete("/leagues/<uuid:league_id>/teams/<uuid:team_id>")
@require_user
@blueprint.response(200, LeagueSchema)
def remove_team(league_id: UUID, team_id: UUID) -> dict[str, Any]:
    """Remove a team from a manual league."""
    return build_league_response(manual.remove_team(get_current_user(), league_id, team_id))


@blueprint.put("/leagues/<uuid:league_id>/teams/<uuid:team_id>/roster")
@require_user
@blueprint.arguments(RosterInputSchema)
@blueprint.response(200, LeagueSchema)
def replace_roster(body: dict[str, Any], league_id: UUID, team_id: UUID) -> dict[str, Any]:
    """Replace the roster of a manual league's team."""
    league = manual.replace_roster(get_current_user(), league_id, team_id, **body)
    return build_league_response(league)
