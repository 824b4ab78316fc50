"""Sleeper's league and user endpoints, for the sample leagues."""

from dataclasses import replace
from typing import Any

from flask import Blueprint, Response, abort, current_app, jsonify, make_response

from dev.sample_leagues import (
    MOVING_PLAYER_ID_PREFIX,
    MOVING_PLAYER_LEAGUE,
    MOVING_PLAYER_NAME,
    SLEEPER_LEAGUES,
    SLEEPER_USERNAME,
    UNAVAILABLE_SLEEPER_LEAGUE_ID,
)
from dev.sample_rosters import (
    ROOKIE_ROUND_COUNT,
    SampleLeague,
    SampleTeam,
    build_teams,
    list_traded_picks,
)
from faircatch.valuation.types import LeagueType

TYPE_CODES = {LeagueType.REDRAFT: 0, LeagueType.KEEPER: 1, LeagueType.DYNASTY: 2}
FIRST_USER_ID = 730_000_000_000_000_000

blueprint = Blueprint("sleeper_leagues", __name__)


@blueprint.get("/v1/league/<league_id>")
def get_league(league_id: str) -> Response:
    return jsonify({**_describe_league(_find_league(league_id)), "league_id": league_id})


@blueprint.get("/v1/league/<league_id>/users")
def list_users(league_id: str) -> Response:
    return jsonify(
        [
            {
                "user_id": _get_user_id(team.id),
                "display_name": team.handle,
                "metadata": {"team_name": team.name},
                "is_owner": team.id == 1,
            }
            for team in build_teams(_find_league(league_id))
            if team.handle
        ]
    )


@blueprint.get("/v1/league/<league_id>/rosters")
def list_rosters(league_id: str) -> Response:
    teams = build_teams(_find_league(league_id))
    if league_id in _get_moved_league_ids():
        teams = _move_player_to_second_team(teams)
    return jsonify([_describe_roster(team) for team in teams])


@blueprint.get("/v1/league/<league_id>/traded_picks")
def get_traded_picks(league_id: str) -> Response:
    return jsonify(
        [
            {
                "season": str(pick.season),
                "round": pick.round,
                "roster_id": int(pick.original_team_external_id),
                "owner_id": owner_id,
            }
            for pick, owner_id in list_traded_picks(_find_league(league_id)).items()
        ]
    )


@blueprint.get("/v1/league/<league_id>/drafts")
def list_drafts(league_id: str) -> Response:
    league = _find_league(league_id)
    status = "pre_draft" if league.status == "pre_draft" else "complete"
    return jsonify([{"season": str(league.season), "status": status}])


@blueprint.get("/v1/user/<username>")
def get_user(username: str) -> Response:
    user = {"user_id": _get_user_id(1), "username": username, "display_name": username}
    return jsonify(user if username == SLEEPER_USERNAME else None)


@blueprint.get("/v1/user/<user_id>/leagues/nfl/<int:season>")
def list_user_leagues(user_id: str, season: int) -> Response:
    leagues = SLEEPER_LEAGUES if user_id == _get_user_id(1) else ()
    return jsonify([_describe_league(league) for league in leagues if league.season == season])


@blueprint.post("/control/sleeper/<league_id>/move-player")
def move_player(league_id: str) -> tuple[str, int]:
    """Trade the named player from the first team to the second, in this copy of the league."""
    if _find_league(league_id) is not MOVING_PLAYER_LEAGUE:
        abort(404)
    _get_moved_league_ids().add(league_id)
    return "", 204


def _find_league(league_id: str) -> SampleLeague:
    if league_id == UNAVAILABLE_SLEEPER_LEAGUE_ID:
        abort(503)
    if league_id.startswith(MOVING_PLAYER_ID_PREFIX):
        return MOVING_PLAYER_LEAGUE
    matches = (league for league in SLEEPER_LEAGUES if league.external_id == league_id)
    return next(matches, None) or abort(make_response(jsonify(None), 404))


def _get_moved_league_ids() -> set[str]:
    league_ids: set[str] = current_app.extensions.setdefault("moved_league_ids", set())
    return league_ids


def _move_player_to_second_team(teams: tuple[SampleTeam, ...]) -> tuple[SampleTeam, ...]:
    first_team, second_team, *other_teams = teams
    moved_players = [item for item in first_team.players if item.name == MOVING_PLAYER_NAME]
    kept_players = [item for item in first_team.players if item not in moved_players]
    return (
        replace(first_team, players=kept_players),
        replace(second_team, players=second_team.players + moved_players),
        *other_teams,
    )


def _get_user_id(team_id: int) -> str:
    return str(FIRST_USER_ID + team_id)


def _describe_league(league: SampleLeague) -> dict[str, Any]:
    return {
        "league_id": league.external_id,
        "previous_league_id": league.previous_external_id,
        "sport": "nfl",
        "name": league.name,
        "season": str(league.season),
        "status": league.status,
        "total_rosters": len(league.managers),
        "roster_positions": [slot.label for slot in league.slots] + ["BN"] * league.bench_size,
        "settings": {
            "type": TYPE_CODES[league.format.league_type],
            "draft_rounds": ROOKIE_ROUND_COUNT,
        },
        "scoring_settings": {"rec": league.format.ppr, "bonus_rec_te": league.format.te_premium},
    }


def _describe_roster(team: SampleTeam) -> dict[str, Any]:
    return {
        "roster_id": team.id,
        "owner_id": _get_user_id(team.id) if team.handle else None,
        "players": [player.sleeper_id for player in team.players],
        "reserve": [player.sleeper_id for player in team.injured_players] or None,
        "taxi": [player.sleeper_id for player in team.taxi_players] or None,
        "settings": {"wins": team.wins, "losses": team.losses, "ties": 0},
    }
