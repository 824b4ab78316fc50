"""Fleaflicker's league endpoints, for the sample leagues."""

from collections import Counter
from itertools import product
from typing import Any, NoReturn

from flask import Blueprint, abort, make_response, request

from dev.sample_leagues import FLEAFLICKER_LEAGUES
from dev.sample_players import SamplePlayer
from dev.sample_rosters import (
    ROOKIE_ROUND_COUNT,
    SampleLeague,
    SampleTeam,
    build_teams,
    list_traded_picks,
)
from faircatch.providers.types import ProviderPick
from faircatch.valuation.types import LeagueType, Sport

KEEPER_COUNT = 3
CODES_BY_POSITION = {"DEF": ["D/ST"], "OF": ["LF", "CF", "RF"], "DB": ["CB"]}

blueprint = Blueprint("fleaflicker_leagues", __name__)


@blueprint.get("/api/FetchLeagueStandings")
def get_standings() -> dict[str, Any]:
    league = _find_league()
    teams = [
        {
            "id": team.id,
            "name": team.name,
            "owners": [{"displayName": team.handle}],
            "recordOverall": {"wins": team.wins, "losses": team.losses, "rank": team.rank},
        }
        for team in build_teams(league)
    ]
    return {
        "league": _describe_league(league),
        "season": league.season,
        "divisions": [{"teams": teams}],
    }


@blueprint.get("/api/FetchLeagueRules")
def get_rules() -> dict[str, Any]:
    reception_rule = {
        "category": {"id": 41, "abbreviation": "Rec"},
        "points": {"value": 1},
        "forEvery": round(1 / _find_league().format.ppr),
        "applyTo": ["QB", "RB", "WR", "TE"],
    }
    return {"groups": [{"label": "Receiving", "scoringRules": [reception_rule]}]}


@blueprint.get("/api/FetchLeagueRosters")
def list_rosters() -> dict[str, Any]:
    return {
        "rosters": [
            {"team": {"id": team.id}, "players": [_describe_player(item) for item in team.players]}
            for team in build_teams(_find_league())
        ]
    }


@blueprint.get("/api/FetchRoster")
def get_lineup() -> dict[str, Any]:
    team = _find_team(_find_league())
    active_players = [player for player in team.players if player not in team.injured_players]
    return {
        "groups": [
            {"slots": _describe_slots(active_players)},
            {"group": "INJURED", "slots": _describe_slots(team.injured_players)},
        ]
    }


@blueprint.get("/api/FetchTeamPicks")
def list_picks() -> dict[str, Any]:
    league = _find_league()
    team = _find_team(league)
    owner_ids = list_traded_picks(league)
    rows = []
    for season, round_number, original_team in product(
        range(league.season + 1, league.season + 4),
        range(1, ROOKIE_ROUND_COUNT + 1),
        build_teams(league),
    ):
        pick = ProviderPick(season, round_number, str(original_team.id))
        owner_id = owner_ids.get(pick, original_team.id)
        row = {"season": season, "slot": {"round": round_number}, "ownedBy": {"id": owner_id}}
        if owner_id != original_team.id:
            row |= {"originalOwner": {"id": original_team.id}, "traded": True}
        if team.id == owner_id:
            rows.append(row)
        elif team.id == original_team.id:
            rows.append({**row, "lost": True})
    return {"picks": rows}


def _find_league() -> SampleLeague:
    requested_key = (request.args.get("sport", Sport.NFL), request.args.get("league_id"))
    matches = (
        item for item in FLEAFLICKER_LEAGUES if (item.sport, item.external_id) == requested_key
    )
    return next(matches, None) or _abort_as_not_found()


def _find_team(league: SampleLeague) -> SampleTeam:
    matches = (team for team in build_teams(league) if str(team.id) == request.args.get("team_id"))
    return next(matches, None) or _abort_as_not_found()


def _abort_as_not_found() -> NoReturn:
    abort(make_response({"message": "Not found"}, 404))


def _list_position_codes(positions: tuple[str, ...]) -> list[str]:
    return [code for item in positions for code in CODES_BY_POSITION.get(item, [item])]


def _describe_league(league: SampleLeague) -> dict[str, Any]:
    starting_rows = [
        {
            "label": slot.label,
            "group": "START",
            "eligibility": _list_position_codes(slot.eligible_positions),
            "start": count,
        }
        for slot, count in Counter(league.slots).items()
    ]
    description = {
        "id": int(league.external_id),
        "name": league.name,
        "size": len(league.managers),
        "rosterRequirements": {
            "positions": [*starting_rows, {"label": "BN", "max": league.bench_size}],
            "rosterSize": league.roster_size,
        },
    }
    if league.sport is not Sport.NFL:
        description["sport"] = league.sport
    if league.format.league_type is LeagueType.KEEPER:
        description["maxKeepers"] = KEEPER_COUNT
    return description


def _describe_slots(players: list[SamplePlayer]) -> list[dict[str, Any]]:
    return [{"leaguePlayer": _describe_player(player)} for player in players]


def _describe_player(player: SamplePlayer) -> dict[str, Any]:
    codes = _list_position_codes(player.positions)
    return {
        "proPlayer": {
            "id": int(player.fleaflicker_id),
            "nameFull": player.name,
            "position": codes[0],
            "positionEligibility": codes,
            "proTeamAbbreviation": "JAC" if player.team == "JAX" else player.team,
            "externalIds": [{"id": player.sportradar_id}] if player.sportradar_id else [],
        }
    }
