"""Builds valued MLB players from Fleaflicker's listing and Sleeper's birth dates."""

from collections import defaultdict
from datetime import date

import structlog

from faircatch.context import get_config
from faircatch.errors import ServiceUnavailableError
from faircatch.players.ages import compute_age
from faircatch.players.feed_sizes import FeedSizes
from faircatch.players.mlb_model import MlbInputs, MlbValues, compute_mlb_values
from faircatch.players.storage import ValuedAsset
from faircatch.providers.errors import ProviderUnavailableError
from faircatch.providers.fleaflicker.value_feeds import (
    FleaflickerPlayer,
    fetch_listed_players,
    fetch_rostered_players,
)
from faircatch.providers.normalization import normalize_name
from faircatch.providers.sleeper.value_feeds import SleeperPlayer, fetch_players
from faircatch.valuation.types import Asset, Sport

# Fleaflicker can end the listing near 200 players during a season. That is not a broken feed.
CAPPED_LISTING_SIZES = range(180, 241)

logger = structlog.get_logger()


class MlbSourceMissingError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("MLB_REFERENCE_LEAGUE_ID is not set.")


def fetch_mlb_assets(feed_sizes: FeedSizes, today: date) -> list[ValuedAsset]:
    players = _fetch_players(feed_sizes)
    values = compute_mlb_values(_build_inputs(players, today), today)
    if not values.base:
        raise ProviderUnavailableError("The listing has no draft ranks or ownership ratios.")
    birth_dates = _fetch_birth_dates(players)
    return [
        _build_asset(player, values, compute_age(birth_dates.get(player.id), today))
        for player in players
    ]


def _fetch_players(feed_sizes: FeedSizes) -> list[FleaflickerPlayer]:
    league_id = get_config().mlb_reference_league_id
    if league_id is None:
        raise MlbSourceMissingError
    listed = fetch_listed_players(league_id)
    feed_sizes.check_size("listing", len(listed), may_shrink=len(listed) in CAPPED_LISTING_SIZES)
    # Listing entries carry the ranks, so they replace the roster entries of the same players.
    players_by_id = {player.id: player for player in fetch_rostered_players(league_id) + listed}
    logger.info("mlb_players_fetched", listed_count=len(listed), total_count=len(players_by_id))
    return [player for player in players_by_id.values() if player.positions]


def _build_inputs(players: list[FleaflickerPlayer], today: date) -> MlbInputs:
    return MlbInputs(
        draft_ranks={player.id: player.draft_rank for player in players if player.draft_rank},
        owned_ratios={player.id: player.owned_ratio for player in players if player.owned_ratio},
        season_ranks={
            player.id: player.fantasy_rank
            for player in players
            if player.fantasy_rank and player.fantasy_rank_season == today.year
        },
    )


def _fetch_birth_dates(players: list[FleaflickerPlayer]) -> dict[str, date | None]:
    """Match by Sportradar ID, then by name, then by name and team. Ages are optional."""
    try:
        sleeper_players = fetch_players(Sport.MLB)
    except ProviderUnavailableError as error:
        logger.warning("mlb_birth_dates_unavailable", reason=error.reason)
        return {}
    candidates_by_key: defaultdict[str, list[SleeperPlayer]] = defaultdict(list)
    for candidate in sleeper_players:
        for key in _build_match_keys(candidate):
            candidates_by_key[key].append(candidate)

    def find_birth_date(player: FleaflickerPlayer) -> date | None:
        groups = (candidates_by_key[key] for key in _build_match_keys(player))
        return next((group[0].birth_date for group in groups if len(group) == 1), None)

    return {player.id: find_birth_date(player) for player in players}


def _build_match_keys(player: FleaflickerPlayer | SleeperPlayer) -> list[str]:
    name = normalize_name(player.name)
    return [key for key in (player.sportradar_id, name, f"{name}:{player.team}") if key]


def _build_asset(player: FleaflickerPlayer, values: MlbValues, age: int | None) -> ValuedAsset:
    ros_values = values.rest_of_season
    asset = Asset(
        id=f"mlb:{player.id}",
        sport=Sport.MLB,
        name=player.name,
        position=player.positions[0],
        eligible_positions=player.positions,
        team=player.team,
        age=age,
        injury_status=player.injury_status,
        base_value=values.base.get(player.id, 0),
        ros_value=None if ros_values is None else ros_values.get(player.id, 0),
    )
    return ValuedAsset(asset, {"fleaflicker": player.id, "sportradar": player.sportradar_id})
