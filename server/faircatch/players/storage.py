"""Writes a refresh's players, daily snapshot and new catalog version in one transaction."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import date, datetime
from uuid import uuid4

from sqlalchemy import delete, select

from faircatch.database import db
from faircatch.players.curves import rank_descending
from faircatch.players.feed_sizes import FeedSizes
from faircatch.players.models import Player, ValueRefresh, ValueSnapshot
from faircatch.players.trends import get_first_trend_day
from faircatch.schemas import get_field_values
from faircatch.valuation.types import PICK_POSITION, Asset, Sport


@dataclass(frozen=True, slots=True)
class ValuedAsset:
    asset: Asset
    provider_ids: Mapping[str, str | None]


def load_feed_sizes(sport: Sport) -> FeedSizes:
    """Return the last refresh's feed sizes, and end the transaction before any download."""
    sizes = db.session.scalar(select(ValueRefresh.feed_sizes).filter_by(sport=sport))
    db.session.commit()
    return FeedSizes(previous=sizes or {}, is_first_refresh=sizes is None)


def store_values(
    sport: Sport, assets: list[ValuedAsset], feed_sizes: dict[str, int], now: datetime
) -> None:
    # Writing this row first makes a concurrent refresh of the sport wait for this one.
    db.session.merge(
        ValueRefresh(sport=sport, version=uuid4().hex, updated_at=now, feed_sizes=feed_sizes)
    )
    db.session.flush()
    players = _write_players(sport, assets)
    season_values = {player.id: value for player in players if (value := _get_season_value(player))}
    _assign_ranks(players, season_values)
    dynasty_values = {player.id: player.dynasty_value for player in players if player.dynasty_value}
    _write_snapshot(sport, now.date(), season_values, dynasty_values)
    db.session.commit()


def _write_players(sport: Sport, assets: list[ValuedAsset]) -> list[Player]:
    stored_by_id = {
        player.id: player for player in db.session.scalars(select(Player).filter_by(sport=sport))
    }
    players = []
    for valued_asset in assets:
        player = stored_by_id.pop(valued_asset.asset.id, None) or Player()
        _update_player(player, valued_asset)
        players.append(player)
    for player in stored_by_id.values():
        if player.position == PICK_POSITION:
            db.session.delete(player)
        else:
            # Saved rosters may still hold a player who left the feed, so his row stays.
            _clear_values(player)
            players.append(player)
    db.session.add_all(players)
    return players


def _update_player(player: Player, valued_asset: ValuedAsset) -> None:
    # The source of MLB ages is optional. A day without it must not change dynasty values.
    asset = replace(valued_asset.asset, age=valued_asset.asset.age or player.age)
    for name, value in get_field_values(asset).items():
        setattr(player, name, list(value) if isinstance(value, tuple) else value)
    player.provider_ids = {key: value for key, value in valued_asset.provider_ids.items() if value}


def _clear_values(player: Player) -> None:
    player.team = player.injury_status = player.ros_value = None
    player.base_value = 0
    player.dynasty_value = 0 if player.sport is Sport.NFL else None


def _get_season_value(player: Player) -> int:
    return player.base_value if player.ros_value is None else player.ros_value


def _assign_ranks(players: list[Player], season_values: dict[str, int]) -> None:
    overall_ranks = rank_descending(season_values)
    ranked_count_by_position: Counter[str] = Counter()
    for player in sorted(players, key=lambda player: overall_ranks.get(player.id, 0)):
        player.overall_rank = overall_ranks.get(player.id, 0)
        # Unranked players sort first, so they read a count of 0.
        ranked_count_by_position[player.position] += player.overall_rank > 0
        player.position_rank = ranked_count_by_position[player.position]


def _write_snapshot(
    sport: Sport, day: date, season_values: dict[str, int], dynasty_values: dict[str, int]
) -> None:
    """Replace the snapshot of `day`, and delete those that no trend reaches any more."""
    db.session.merge(
        ValueSnapshot(
            sport=sport, day=day, season_values=season_values, dynasty_values=dynasty_values
        )
    )
    is_expired = ValueSnapshot.day < get_first_trend_day(day)
    db.session.execute(delete(ValueSnapshot).filter_by(sport=sport).where(is_expired))
