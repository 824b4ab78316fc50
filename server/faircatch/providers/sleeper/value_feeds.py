"""Sleeper's player list, average draft positions (ADP), projections and season statistics."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date
from typing import IO, Annotated

import ijson
from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    TypeAdapter,
    ValidationError,
)

from faircatch.context import get_config
from faircatch.providers.errors import ProviderUnavailableError
from faircatch.providers.http import Deadline, QueryParameters, open_stream
from faircatch.providers.normalization import clean_text, normalize_positions, normalize_team
from faircatch.valuation.types import Sport

FEED_TIMEOUT_SECONDS = 120
PROJECTION_PARAMS: QueryParameters = {
    "season_type": "regular",
    "position[]": ["QB", "RB", "WR", "TE"],
}
# Sleeper writes these in place of a missing ADP or search rank.
UNRANKED_MARKERS = (None, 999, 9_999_999)
PLACEHOLDER_NAMES = frozenset({"", "Duplicate Player", "Player Invalid"})
INJURY_CODE_BY_STATUS = {
    "Questionable": "Q",
    "Doubtful": "D",
    "Out": "O",
    "IR": "IR",
    "PUP": "PUP",
    "Sus": "SUS",
}


@dataclass(frozen=True, slots=True)
class SleeperPlayer:
    id: str
    name: str
    team: str | None
    positions: tuple[str, ...]
    birth_date: date | None
    injury_status: str | None
    search_rank: int | None
    sportradar_id: str | None
    yahoo_id: str | None


@dataclass(frozen=True, slots=True)
class DraftPositions:
    """Full-PPR ADP by player ID."""

    redraft: dict[str, float]
    dynasty: dict[str, float]


class SeasonState(BaseModel):
    season: int
    season_type: str
    week: int


class _FeedModel(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, allow_inf_nan=False)


class _PlayerEntry(_FeedModel):
    # Team defenses have no `full_name`.
    full_name: str | None = None
    first_name: str | None = None
    last_name: str | None = None
    team: str | None = None
    position: str | None = None
    fantasy_positions: list[str] | None = None
    # One malformed birth date must not fail a feed of 12,000 players.
    birth_date: Annotated[date | str | None, Field(union_mode="left_to_right")] = None
    injury_status: str | None = None
    search_rank: int | None = None
    sportradar_id: str | None = None
    yahoo_id: str | None = None


class _Stats(_FeedModel):
    adp_ppr: float | None = None
    adp_dynasty_ppr: float | None = None
    pts_ppr: float | None = None
    gp: float | None = None


class _ProjectionEntry(_FeedModel):
    player_id: str
    stats: _Stats


def fetch_season_state() -> SeasonState:
    with _open_feed("/v1/state/nfl") as feed:
        return SeasonState.model_validate_json(feed.read())


def fetch_players(sport: Sport) -> list[SleeperPlayer]:
    """Parse the list one entry at a time: decoded whole, its 19 MB take several times that."""
    with _open_feed(f"/v1/players/{sport.lower()}") as feed:
        players = [
            _build_player(sport, player_id, _PlayerEntry.model_validate(entry))
            for player_id, entry in ijson.kvitems(feed, "", use_float=True)
        ]
    return [player for player in players if player.name not in PLACEHOLDER_NAMES]


def fetch_draft_positions(season: int) -> DraftPositions:
    stats_by_id = _fetch_projections(f"/projections/nfl/{season}")
    return DraftPositions(
        redraft=_drop_unranked({key: stats.adp_ppr for key, stats in stats_by_id.items()}),
        dynasty=_drop_unranked({key: stats.adp_dynasty_ppr for key, stats in stats_by_id.items()}),
    )


def fetch_projected_points(season: int, week: int) -> dict[str, float]:
    stats_by_id = _fetch_projections(f"/projections/nfl/{season}/{week}")
    return {player_id: stats.pts_ppr for player_id, stats in stats_by_id.items() if stats.pts_ppr}


def fetch_points_per_game(season: int) -> dict[str, float]:
    """Return the average PPR points of each player who has played a game."""
    with _open_feed(f"/v1/stats/nfl/regular/{season}") as feed:
        stats_by_id = TypeAdapter(dict[str, _Stats]).validate_json(feed.read())
    return {
        player_id: (stats.pts_ppr or 0) / stats.gp
        for player_id, stats in stats_by_id.items()
        if stats.gp
    }


@contextmanager
def _open_feed(path: str, params: QueryParameters | None = None) -> Iterator[IO[bytes]]:
    """Yield the body, and report a parsing error in the `with` block as a provider failure."""
    url = f"{get_config().sleeper_base_url}{path}"
    with open_stream(url, Deadline.after(FEED_TIMEOUT_SECONDS), params) as feed:
        try:
            yield feed
        except (ijson.JSONError, UnicodeDecodeError, ValidationError) as error:
            raise ProviderUnavailableError(f"The feed {path} is malformed.") from error


def _fetch_projections(path: str) -> dict[str, _Stats]:
    with _open_feed(path, PROJECTION_PARAMS) as feed:
        entries = TypeAdapter(list[_ProjectionEntry]).validate_json(feed.read())
    return {entry.player_id: entry.stats for entry in entries}


def _drop_unranked(adp_by_id: dict[str, float | None]) -> dict[str, float]:
    return {key: adp for key, adp in adp_by_id.items() if adp and adp not in UNRANKED_MARKERS}


def _build_player(sport: Sport, player_id: str, entry: _PlayerEntry) -> SleeperPlayer:
    listed_positions = normalize_positions(sport, [entry.position or ""])
    positions = normalize_positions(sport, entry.fantasy_positions or []) or listed_positions
    return SleeperPlayer(
        id=clean_text(player_id),
        name=clean_text(entry.full_name or f"{entry.first_name or ''} {entry.last_name or ''}"),
        team=normalize_team(sport, entry.team),
        positions=tuple(sorted(positions, key=lambda position: position not in listed_positions)),
        birth_date=entry.birth_date if isinstance(entry.birth_date, date) else None,
        injury_status=INJURY_CODE_BY_STATUS.get(entry.injury_status or ""),
        search_rank=None if entry.search_rank in UNRANKED_MARKERS else entry.search_rank,
        sportradar_id=entry.sportradar_id,
        yahoo_id=entry.yahoo_id,
    )
