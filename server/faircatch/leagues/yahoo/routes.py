"""HTTP routes of Yahoo sign-in."""

from typing import Any

from flask import redirect
from flask_smorest import Blueprint
from werkzeug import Response

from faircatch.accounts.authentication import allow_anonymous, get_current_user, require_user
from faircatch.leagues import importing
from faircatch.leagues.limits import limit_provider_requests
from faircatch.leagues.schemas import ProviderLeagueListSchema
from faircatch.leagues.yahoo import service
from faircatch.leagues.yahoo.commands import run_yahoo_purge
from faircatch.leagues.yahoo.schemas import (
    YahooAuthorizationSchema,
    YahooCallbackQuerySchema,
    YahooGrantSchema,
    YahooStatusSchema,
)

blueprint = Blueprint("yahoo", __name__, cli_group=None)
blueprint.cli.add_command(run_yahoo_purge)


@blueprint.get("/yahoo/status")
@require_user
@blueprint.response(200, YahooStatusSchema)
def get_yahoo_status() -> dict[str, bool]:
    """Say whether Yahoo is available on this server and connected for this user."""
    return service.get_yahoo_status(get_current_user())


@blueprint.post("/yahoo/authorize")
@require_user
@blueprint.response(200, YahooAuthorizationSchema)
def start_authorization() -> dict[str, str]:
    """Return the Yahoo sign-in URL, with a state that is valid once and for 10 minutes."""
    return {"authorization_url": service.start_authorization(get_current_user())}


@blueprint.get("/yahoo/callback")
@allow_anonymous
@blueprint.arguments(YahooCallbackQuerySchema, location="query", as_kwargs=True)
@blueprint.response(302)
def redirect_to_app(code: str | None, state: str | None, error: str | None) -> Response:
    """Redirect Yahoo's answer to faircatch://yahoo, with `code` and `state` or with `error`."""
    return redirect(service.build_app_link(code, state, error))


@blueprint.post("/yahoo/connection")
@require_user
@limit_provider_requests
@blueprint.arguments(YahooGrantSchema, as_kwargs=True)
@blueprint.response(200, YahooStatusSchema)
def connect_yahoo(code: str, state: str) -> dict[str, bool]:
    """Finish the sign-in that this user started, with the deep link's parameters."""
    service.complete_authorization(get_current_user(), code, state)
    return service.get_yahoo_status(get_current_user())


@blueprint.delete("/yahoo/connection")
@require_user
@blueprint.response(204)
def disconnect_yahoo() -> None:
    """Delete the user's Yahoo tokens. Saved leagues stay."""
    service.disconnect_yahoo(get_current_user())


@blueprint.get("/yahoo/leagues")
@require_user
@limit_provider_requests
@blueprint.response(200, ProviderLeagueListSchema)
def list_yahoo_leagues() -> dict[str, Any]:
    """List the leagues of the connected Yahoo account."""
    return {"leagues": importing.list_yahoo_leagues(get_current_user())}
