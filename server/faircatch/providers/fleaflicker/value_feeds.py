"""Fleaflicker's MLB player listing, as one public league sees it."""

from dataclasses import dataclass
from typing import TypeVar

from pydantic import BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from faircatch.providers.errors import ProviderUnavailableError
from faircatch.providers.fleaflicker.client import fetch_in_background
from faircatch.providers.normalization import clean_text, normalize_positions, normalize_team
from faircatch.valuation.types import Sport

# At 30 players a page, this reads up to 900.
MAX_PAGE_COUNT = 30
GENERIC_PITCHER_CODE = "P"
# An abbreviation that starts with one of these is a stay on the injured list, such as "IL60".
INJURED_LIST_PREFIXES = ("IL", "DL", "IR")
INJURY_CODE_BY_ABBREVIATION = {"DTD": "DTD", "Q": "DTD", "D": "DTD", "OUT": "O", "SUS": "SUS"}

Payload = TypeVar("Payload", bound=BaseModel)


@dataclass(frozen=True, slots=True)
class FleaflickerPlayer:
    id: str
    name: str
    team: str | None
    positions: tuple[str, ...]
    injury_status: str | None
    sportradar_id: str | None
    owned_ratio: float
    draft_rank: int | None
    # The rank by actual fantasy production, and the season that it describes.
    fantasy_rank: int | None
    fantasy_rank_season: int | None


class _FeedModel(BaseModel):
    """Fleaflicker omits zero, false and empty values, so most fields have defaults."""

    model_config = ConfigDict(alias_generator=to_camel, allow_inf_nan=False)


class _Rank(_FeedModel):
    ordinal: int = Field(default=0, ge=0)
    season: int | None = None


class _Injury(_FeedModel):
    # The misspelling is Fleaflicker's.
    abbreviation: str = Field(default="", alias="typeAbbreviaition")


class _ExternalId(_FeedModel):
    id: str


class _ProPlayer(_FeedModel):
    id: int
    name_full: str
    position: str = ""
    position_eligibility: list[str] = []
    pro_team_abbreviation: str | None = None
    percent_owned_ratio: float = 0
    injury: _Injury = _Injury()
    external_ids: list[_ExternalId] = []


class _PlayerEntry(_FeedModel):
    pro_player: _ProPlayer
    rank_draft: _Rank = _Rank()
    rank_fantasy: _Rank = _Rank()


class _ListingPage(_FeedModel):
    players: list[_PlayerEntry] = []
    result_offset_next: int | None = None


class _Roster(_FeedModel):
    players: list[_PlayerEntry] = []


class _Rosters(_FeedModel):
    rosters: list[_Roster] = []


def fetch_listed_players(league_id: str) -> list[FleaflickerPlayer]:
    entries_by_id: dict[int, _PlayerEntry] = {}
    offset = 0
    for _ in range(MAX_PAGE_COUNT):
        page = _fetch_payload(_ListingPage, "FetchPlayerListing", league_id, result_offset=offset)
        entries_by_id.update((entry.pro_player.id, entry) for entry in page.players)
        if page.result_offset_next is None:
            break
        offset = page.result_offset_next
    return [_build_player(entry) for entry in entries_by_id.values()]


def fetch_rostered_players(league_id: str) -> list[FleaflickerPlayer]:
    rosters = _fetch_payload(_Rosters, "FetchLeagueRosters", league_id).rosters
    return [_build_player(entry) for roster in rosters for entry in roster.players]


def _fetch_payload(model: type[Payload], method: str, league_id: str, **params: int) -> Payload:
    payload = fetch_in_background(
        method, {"sport": "MLB", "league_id": league_id, "external_id_type": "SPORTRADAR", **params}
    )
    try:
        return model.model_validate(payload)
    except ValidationError as error:
        raise ProviderUnavailableError(f"The response of {method} is malformed.") from error


def _build_player(entry: _PlayerEntry) -> FleaflickerPlayer:
    player = entry.pro_player
    return FleaflickerPlayer(
        id=str(player.id),
        name=clean_text(player.name_full),
        team=normalize_team(Sport.MLB, player.pro_team_abbreviation),
        positions=_get_positions(player),
        injury_status=_get_injury_status(player.injury.abbreviation.upper()),
        sportradar_id=player.external_ids[0].id if player.external_ids else None,
        owned_ratio=player.percent_owned_ratio,
        draft_rank=entry.rank_draft.ordinal or None,
        fantasy_rank=entry.rank_fantasy.ordinal or None,
        fantasy_rank_season=entry.rank_fantasy.season,
    )


def _get_positions(player: _ProPlayer) -> tuple[str, ...]:
    """Combine both fields, so that a two-way player keeps a role that only one of them names."""
    if player.position == GENERIC_PITCHER_CODE and player.position_eligibility:
        return normalize_positions(Sport.MLB, player.position_eligibility)
    return normalize_positions(Sport.MLB, [player.position, *player.position_eligibility])


def _get_injury_status(abbreviation: str) -> str | None:
    if abbreviation.startswith(INJURED_LIST_PREFIXES):
        return "IL"
    return INJURY_CODE_BY_ABBREVIATION.get(abbreviation)
