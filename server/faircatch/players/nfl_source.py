"""Chooses the Sleeper feeds for the time of year, and builds valued NFL players from them."""

from dataclasses import replace
from datetime import date

import structlog

from faircatch.players.ages import compute_age
from faircatch.players.curves import sum_weighted_scores
from faircatch.players.feed_sizes import FeedSizes
from faircatch.players.nfl_model import (
    REPLACEMENT_RANK_BY_POSITION,
    NflInputs,
    compute_nfl_values,
)
from faircatch.players.picks import build_generic_picks
from faircatch.players.storage import ValuedAsset
from faircatch.providers.errors import ProviderUnavailableError
from faircatch.providers.sleeper import value_feeds
from faircatch.providers.sleeper.value_feeds import DraftPositions, SleeperPlayer
from faircatch.valuation.types import Asset, Sport

LAST_FANTASY_WEEK = 17
# A season's ADP replaces the finished season's once it covers this many dynasty players.
MIN_DYNASTY_ADP_COUNT = 200

logger = structlog.get_logger()


def fetch_nfl_assets(feed_sizes: FeedSizes, today: date) -> list[ValuedAsset]:
    """Return every player with a fantasy position, defensive ones included, and the picks."""
    players = [player for player in value_feeds.fetch_players(Sport.NFL) if player.positions]
    feed_sizes.check_size("players", len(players))
    try:
        inputs = _fetch_inputs(feed_sizes)
    except ProviderUnavailableError as error:
        if not feed_sizes.is_first_refresh:
            raise
        logger.warning("values_ranked_by_search_rank", reason=error.reason)
        inputs = _build_search_rank_inputs(players)

    position_by_id = {player.id: _get_eligible_positions(player)[0] for player in players}
    values = compute_nfl_values(position_by_id, inputs)
    if not values.redraft or not values.dynasty:
        raise ProviderUnavailableError("The feeds rank none of the listed NFL players.")
    assets = [
        _build_asset(
            player, values.redraft.get(player.id, 0), values.dynasty.get(player.id, 0), today
        )
        for player in players
    ]
    return assets + [ValuedAsset(pick, provider_ids={}) for pick in build_generic_picks(today)]


def _fetch_inputs(feed_sizes: FeedSizes) -> NflInputs:
    state = value_feeds.fetch_season_state()
    if state.season_type == "regular" and state.week <= LAST_FANTASY_WEEK:
        return _fetch_in_season_inputs(state.season, state.week, feed_sizes)
    has_finished = state.season_type in {"regular", "post"}
    next_season = state.season + 1 if has_finished else state.season
    return _fetch_next_season_inputs(next_season, feed_sizes) or _fetch_played_season_inputs(
        next_season - 1, LAST_FANTASY_WEEK, feed_sizes
    )


def _fetch_in_season_inputs(season: int, week: int, feed_sizes: FeedSizes) -> NflInputs:
    if week <= 1:
        return _fetch_adp_inputs(season, feed_sizes)
    weekly_points = []
    for remaining_week in range(week, LAST_FANTASY_WEEK + 1):
        points = value_feeds.fetch_projected_points(season, remaining_week)
        feed_sizes.check_size(f"projections:{season}:{remaining_week}", len(points))
        weekly_points.append(points)
    return replace(
        _fetch_played_season_inputs(season, week - 1, feed_sizes),
        projected_points=sum_weighted_scores(*((1, points) for points in weekly_points)),
    )


def _fetch_next_season_inputs(season: int, feed_sizes: FeedSizes) -> NflInputs | None:
    """Return None while too few drafts have been held for `season` to have a usable ADP."""
    if f"dynasty_adp:{season}" in feed_sizes.previous:
        # Once this ADP is in use, losing it is a failure, not a return to the finished season.
        return _fetch_adp_inputs(season, feed_sizes)
    try:
        adp = value_feeds.fetch_draft_positions(season)
    except ProviderUnavailableError as error:
        logger.info("next_season_adp_unavailable", season=season, reason=error.reason)
        return None
    if len(adp.dynasty) < MIN_DYNASTY_ADP_COUNT or not adp.redraft:
        return None
    return _build_adp_inputs(adp, season, feed_sizes)


def _fetch_played_season_inputs(season: int, week_count: int, feed_sizes: FeedSizes) -> NflInputs:
    inputs = _fetch_adp_inputs(season, feed_sizes)
    points_per_game = value_feeds.fetch_points_per_game(season)
    feed_sizes.check_size(f"stats:{season}", sum(map(bool, points_per_game.values())))
    return replace(inputs, completed_week_count=week_count, points_per_game=points_per_game)


def _fetch_adp_inputs(season: int, feed_sizes: FeedSizes) -> NflInputs:
    return _build_adp_inputs(value_feeds.fetch_draft_positions(season), season, feed_sizes)


def _build_adp_inputs(adp: DraftPositions, season: int, feed_sizes: FeedSizes) -> NflInputs:
    feed_sizes.check_size(f"redraft_adp:{season}", len(adp.redraft))
    feed_sizes.check_size(f"dynasty_adp:{season}", len(adp.dynasty))
    return NflInputs(redraft_adp=adp.redraft, dynasty_adp=adp.dynasty)


def _build_search_rank_inputs(players: list[SleeperPlayer]) -> NflInputs:
    # Retired players keep their search rank, so a team is required.
    ranks = {
        player.id: player.search_rank for player in players if player.search_rank and player.team
    }
    return NflInputs(redraft_adp=ranks, dynasty_adp=ranks)


def _get_eligible_positions(player: SleeperPlayer) -> tuple[str, ...]:
    """Put valued positions first, so that a player listed as DB and WR is valued as a WR."""
    return tuple(
        sorted(player.positions, key=lambda item: item not in REPLACEMENT_RANK_BY_POSITION)
    )


def _build_asset(
    player: SleeperPlayer, base_value: int, dynasty_value: int, today: date
) -> ValuedAsset:
    positions = _get_eligible_positions(player)
    asset = Asset(
        id=f"nfl:{player.id}",
        sport=Sport.NFL,
        name=player.name,
        position=positions[0],
        eligible_positions=positions,
        team=player.team,
        age=compute_age(player.birth_date, today),
        injury_status=player.injury_status,
        base_value=base_value,
        dynasty_value=dynasty_value,
    )
    return ValuedAsset(
        asset, {"sleeper": player.id, "sportradar": player.sportradar_id, "yahoo": player.yahoo_id}
    )
