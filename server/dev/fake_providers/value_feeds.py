"""The value feeds of Sleeper and Fleaflicker, built from the sample players.

The sample world is in the weeks after an NFL season, before the next one has any drafts.
"""

import math
from datetime import date
from typing import Any

from flask import Blueprint, request

from dev.sample_players import SamplePlayer, get_sample_players
from faircatch.database import get_utc_now
from faircatch.players.ages import compute_age
from faircatch.providers.sleeper.value_feeds import INJURY_CODE_BY_STATUS
from faircatch.valuation.types import Sport

SAMPLE_SEASON = 2026
SAMPLE_DAY = date(2027, 1, 1)
LISTING_PAGE_SIZE = 30
GAME_COUNT = 16
MIN_POINTS_PER_GAME = {"QB": 12, "RB": 6, "WR": 7, "TE": 5}
SLEEPER_STATUS_BY_INJURY_CODE = {code: status for status, code in INJURY_CODE_BY_STATUS.items()}

blueprint = Blueprint("value_feeds", __name__)


@blueprint.get("/v1/state/nfl")
def get_season_state() -> dict[str, Any]:
    return {
        "season": str(SAMPLE_SEASON),
        "season_type": "post",
        "week": 1,
        "leg": 1,
        "league_season": str(SAMPLE_SEASON),
        "league_create_season": str(SAMPLE_SEASON + 1),
        "previous_season": str(SAMPLE_SEASON - 1),
    }


@blueprint.get("/v1/players/<any(nfl, mlb):sport_name>")
def list_sleeper_players(sport_name: str) -> dict[str, Any]:
    players = get_sample_players(Sport(sport_name.upper()))
    return {player.sleeper_id: build_sleeper_entry(player) for player in players}


@blueprint.get("/projections/nfl/<int:season>")
def list_season_projections(season: int) -> list[dict[str, Any]]:
    return [
        {
            "player_id": player.sleeper_id,
            "season": str(season),
            "stats": {"adp_ppr": player.rank, "adp_dynasty_ppr": _compute_dynasty_adp(player)},
        }
        for player in _get_skill_players(season)
    ]


@blueprint.get("/v1/stats/nfl/regular/<int:season>")
def get_season_stats(season: int) -> dict[str, Any]:
    return {
        player.sleeper_id: {"gp": GAME_COUNT, "pts_ppr": _compute_season_points(player)}
        for player in _get_skill_players(season)
    }


@blueprint.get("/api/FetchPlayerListing")
def list_fleaflicker_players() -> dict[str, Any]:
    players = get_sample_players(Sport.MLB)
    start = request.args.get("result_offset", default=0, type=int)
    end = start + LISTING_PAGE_SIZE
    page: dict[str, Any] = {"players": [_build_listing_entry(item) for item in players[start:end]]}
    if end < len(players):
        page["resultOffsetNext"] = end
    return page


def build_sleeper_entry(player: SamplePlayer) -> dict[str, Any]:
    first_name, last_name = player.name.split(" ", 1)
    entry = {
        "player_id": player.sleeper_id,
        "first_name": first_name,
        "last_name": last_name,
        "team": player.team,
        "position": player.position,
        "fantasy_positions": player.positions,
        "injury_status": SLEEPER_STATUS_BY_INJURY_CODE.get(player.injury_status or ""),
    }
    if player.birth_date is None:
        return entry
    return entry | {
        "full_name": player.name,
        "birth_date": player.birth_date.isoformat(),
        "search_rank": player.rank,
        "sportradar_id": player.sportradar_id,
        "yahoo_id": int(player.yahoo_id),
    }


def _get_skill_players(season: int) -> list[SamplePlayer]:
    players = get_sample_players(Sport.NFL) if season == SAMPLE_SEASON else ()
    return [player for player in players if player.position in MIN_POINTS_PER_GAME]


def _compute_dynasty_adp(player: SamplePlayer) -> float:
    """Move young players up and old players down; quarterbacks age more slowly."""
    years_over_25 = (compute_age(player.birth_date, SAMPLE_DAY) or 25) - 25
    yearly_factor = 1.03 if player.position == "QB" else 1.12
    return round(min((player.rank + 8) * yearly_factor**years_over_25, 600), 1)


def _compute_season_points(player: SamplePlayer) -> float:
    points_per_game = MIN_POINTS_PER_GAME[player.position] + 17 * math.exp(-player.rank / 45)
    return round(GAME_COUNT * points_per_game, 1)


def _build_listing_entry(player: SamplePlayer) -> dict[str, Any]:
    pro_player = {
        "id": int(player.fleaflicker_id),
        "nameFull": player.name,
        "proTeamAbbreviation": player.team,
        "position": "/".join(player.positions),
        "positionEligibility": player.positions,
        "percentOwnedRatio": round(1 - player.rank / 400, 4),
        "externalIds": [{"id": player.sportradar_id}],
    }
    if player.injury_status:
        pro_player["injury"] = {"typeAbbreviaition": player.injury_status}
    season = get_utc_now().year
    # Reversing each run of eight makes rest-of-season values differ from base values.
    fantasy_rank = ((player.rank - 1) ^ 7) + 1
    return {
        "proPlayer": pro_player,
        "rankDraft": {"ordinal": player.rank, "season": season},
        "rankFantasy": {"ordinal": fantasy_rank, "season": season},
    }
