"""HTTP routes of saved leagues and their import."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from faircatch.accounts.authentication import get_current_user, require_user
from faircatch.leagues import importing, manual_routes, service
from faircatch.leagues.limits import limit_provider_requests
from faircatch.leagues.responses import build_league_response, build_league_summary
from faircatch.leagues.schemas import (
    LeagueImportSchema,
    LeagueListSchema,
    LeagueSchema,
    LeagueUpdateSchema,
    ProviderLeagueListSchema,
    SleeperUserQuerySchema,
)
from faircatch.leagues.settings import update_settings
from faircatch.leagues.yahoo import routes as yahoo_routes
from faircatch.providers.types import Provider
from faircatch.valuation.types import Sport

blueprint = Blueprint("leagues", __name__)
blueprint.register_blueprint(manual_routes.blueprint)
blueprint.register_blueprint(yahoo_routes.blueprint)


@blueprint.get("/leagues")
@require_user
@blueprint.response(200, LeagueListSchema)
def list_leagues() -> dict[str, Any]:
    """List the user's leagues, newest first."""
    rows = service.list_leagues(get_current_user())
    return {"leagues": [build_league_summary(*row) for row in rows]}


@blueprint.post("/leagues/import")
@require_user
@limit_provider_requests
@blueprint.arguments(LeagueImportSchema, as_kwargs=True)
@blueprint.response(200, LeagueSchema)
def import_league(provider: Provider, external_id: str, sport: Sport) -> dict[str, Any]:
    """Import a league by its ID or URL, or update the user's copy of it."""
    league = importing.import_league(get_current_user(), provider, external_id, sport)
    return build_league_response(league)


@blueprint.get("/leagues/<uuid:league_id>")
@require_user
@blueprint.response(200, LeagueSchema)
def get_league(league_id: UUID) -> dict[str, Any]:
    """Return a league with its rosters and picks."""
    return build_league_response(service.get_owned_league(get_current_user(), league_id))


@blueprint.patch("/leagues/<uuid:league_id>")
@require_user
@blueprint.arguments(LeagueUpdateSchema(partial=True))
@blueprint.response(200, LeagueSchema)
def update_league(changes: dict[str, Any], league_id: UUID) -> dict[str, Any]:
    """Choose the user's team, override the format, or rename a manual league."""
    return build_league_response(update_settings(get_current_user(), league_id, changes))


@blueprint.delete("/leagues/<uuid:league_id>")
@require_user
@blueprint.response(204)
def delete_league(league_id: UUID) -> None:
    """Delete a league. Trades saved from it stay."""
    service.delete_league(get_current_user(), league_id)


@blueprint.post("/leagues/<uuid:league_id>/refresh")
@require_user
@limit_provider_requests
@blueprint.response(200, LeagueSchema)
def refresh_league(league_id: UUID) -> dict[str, Any]:
    """Fetch the league again, following it into a new season."""
    return build_league_response(importing.refresh_league(get_current_user(), league_id))


@blueprint.get("/sleeper/leagues")
@require_user
@limit_provider_requests
@blueprint.arguments(SleeperUserQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ProviderLeagueListSchema)
def list_sleeper_leagues(username: str) -> dict[str, Any]:
    """List the leagues of a Sleeper user."""
    return {"leagues": importing.list_sleeper_leagues(username)}
