"""Yahoo's sign-in and league endpoints, for the sample leagues. Any client ID is accepted."""

import time
from secrets import token_hex
from typing import Any, NoReturn
from urllib.parse import urlencode

from flask import (
    Blueprint,
    abort,
    current_app,
    make_response,
    redirect,
    render_template_string,
    request,
)
from werkzeug import Response

from dev.fake_providers.yahoo_json import (
    encode_collection,
    encode_metadata,
    encode_rosters,
    encode_settings,
    encode_standings,
)
from dev.sample_leagues import YAHOO_LEAGUES
from dev.sample_rosters import SampleLeague

TOKEN_LIFETIME_SECONDS = 3600
# Tokens describe themselves, so a connection survives a restart of this server.
ACCESS_TOKEN_PREFIX = "fake-access-until-"
REFRESH_TOKEN_PREFIX = "fake-refresh-"

CONSENT_PAGE = """<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake Yahoo sign-in</title>
<style>
  body { font: 17px/1.4 system-ui; max-width: 24rem; margin: 4rem auto; padding: 0 1rem }
  button { font: inherit; min-height: 44px; padding: 0 1.5rem; margin-right: 0.5rem }
</style>
<h1>Fake Yahoo sign-in</h1>
<p>{{ client_id }} wants to read your Fantasy Sports leagues.</p>
<form method="post">
  <button name="decision" value="agree">Agree</button>
  <button name="decision" value="cancel">Cancel</button>
</form>
</html>
"""

blueprint = Blueprint("yahoo_leagues", __name__)


@blueprint.get("/oauth2/request_auth")
def show_consent_page() -> str:
    return render_template_string(CONSENT_PAGE, client_id=request.args["client_id"])


@blueprint.post("/oauth2/request_auth")
def redirect_with_decision() -> Response:
    redirect_uri = request.args["redirect_uri"]
    if request.form["decision"] == "agree":
        result = {"code": token_hex(8)}
        _get_redirect_uris_by_code()[result["code"]] = redirect_uri
    else:
        result = {"error": "access_denied"}
    return redirect(f"{redirect_uri}?{urlencode({**result, 'state': request.args['state']})}")


@blueprint.post("/oauth2/get_token")
def issue_tokens() -> dict[str, Any] | tuple[dict[str, str], int]:
    form = request.form
    if not (request.authorization and request.authorization.password):
        return {"error": "INVALID_CLIENT"}, 401
    if form["grant_type"] == "refresh_token":
        if not form["refresh_token"].startswith(REFRESH_TOKEN_PREFIX):
            return {"error": "INVALID_REFRESH_TOKEN"}, 400
    elif _get_redirect_uris_by_code().pop(form["code"], None) != form["redirect_uri"]:
        return {"error": "invalid_grant"}, 400
    return {
        "access_token": f"{ACCESS_TOKEN_PREFIX}{int(time.time()) + TOKEN_LIFETIME_SECONDS}",
        "refresh_token": f"{REFRESH_TOKEN_PREFIX}{token_hex(8)}",
        "token_type": "bearer",
        "expires_in": TOKEN_LIFETIME_SECONDS,
    }


@blueprint.get("/fantasy/v2/users;use_login=1/games;game_keys=nfl,mlb/leagues")
def list_user_leagues() -> dict[str, Any]:
    _require_access_token()
    games = [
        [
            {"code": league.sport.lower()},
            {"leagues": encode_collection("league", [[encode_metadata(league)]])},
        ]
        for league in YAHOO_LEAGUES
    ]
    user = [{"guid": "--hidden--"}, {"games": encode_collection("game", games)}]
    return {"fantasy_content": {"users": encode_collection("user", [user])}}


@blueprint.get("/fantasy/v2/league/<league_key>;out=settings,standings")
def get_league(league_key: str) -> dict[str, Any]:
    league = _find_league(league_key)
    fragments = [encode_metadata(league), encode_settings(league), encode_standings(league)]
    return {"fantasy_content": {"league": fragments}}


@blueprint.get("/fantasy/v2/league/<league_key>/teams;out=roster")
def list_rosters(league_key: str) -> dict[str, Any]:
    league = _find_league(league_key)
    return {"fantasy_content": {"league": [encode_metadata(league), encode_rosters(league)]}}


def _get_redirect_uris_by_code() -> dict[str, str]:
    redirect_uris: dict[str, str] = current_app.extensions.setdefault("yahoo_codes", {})
    return redirect_uris


def _require_access_token() -> None:
    header = request.headers.get("Authorization", "")
    expires_at = header.removeprefix(f"Bearer {ACCESS_TOKEN_PREFIX}")
    if not expires_at.isdecimal() or int(expires_at) < time.time():
        _abort_with_error(401, 'Please provide valid credentials. oauth_problem="token_expired"')


def _find_league(league_key: str) -> SampleLeague:
    _require_access_token()
    matches = (league for league in YAHOO_LEAGUES if league.external_id == league_key)
    return next(matches, None) or _abort_with_error(
        403, "You are not allowed to view this page because you are not in this league."
    )


def _abort_with_error(status_code: int, description: str) -> NoReturn:
    abort(make_response({"error": {"description": description}}, status_code))
