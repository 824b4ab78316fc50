"""A team's assets, divided into lineup, bench, reserves and picks."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass

from faircatch.valuation.lineup import (
    Lineup,
    RosterAsset,
    build_roster_asset,
    find_best_lineup,
    get_slot_positions,
    sort_by_value,
    sum_values,
)
from faircatch.valuation.types import PICK_POSITION, LeagueSnapshot, TeamSnapshot


@dataclass(frozen=True, slots=True)
class Roster:
    """Each list except `lineup` is ordered by descending value."""

    assets: list[RosterAsset]
    lineup: Lineup
    bench: list[RosterAsset]
    reserves: list[RosterAsset]
    picks: list[RosterAsset]

    @property
    def starter_value(self) -> int:
        return sum_values(self.lineup)

    @property
    def has_players(self) -> bool:
        return len(self.assets) > len(self.picks)

    @property
    def active_player_count(self) -> int:
        """The number of players that count toward the roster limit."""
        return len(self.assets) - len(self.picks) - len(self.reserves)

    def find_asset(self, asset_id: str) -> RosterAsset | None:
        return next((asset for asset in self.assets if asset.id == asset_id), None)


def is_pick(asset: RosterAsset) -> bool:
    return asset.positions[0] == PICK_POSITION


def build_roster(team: TeamSnapshot, snapshot: LeagueSnapshot) -> Roster:
    slot_positions = get_slot_positions(snapshot.slots)
    assets = (
        build_roster_asset(
            asset, snapshot.format, slot_positions, is_reserve=asset.id in team.reserve_ids
        )
        for asset in team.players + team.picks
    )
    return _divide_assets(assets, len(snapshot.slots))


def apply_trade(
    roster: Roster, given: Collection[RosterAsset], received: Iterable[RosterAsset]
) -> Roster:
    """Return `roster` after a trade, before any drop. A traded reserve stays on reserve."""
    kept = [asset for asset in roster.assets if asset not in given]
    return _divide_assets([*kept, *received], len(roster.lineup))


def list_drops(before: Roster, after: Roster, roster_limit: int | None) -> list[RosterAsset]:
    """Return the bench players that a trade forces off the roster, lowest value first.

    A roster that exceeded `roster_limit` before the trade drops only the count that the trade adds.
    """
    if roster_limit is None:
        return []
    drop_count = after.active_player_count - max(roster_limit, before.active_player_count)
    return after.bench[::-1][: max(0, drop_count)]


def _divide_assets(unsorted_assets: Iterable[RosterAsset], slot_count: int) -> Roster:
    assets = sort_by_value(unsorted_assets)
    lineup = find_best_lineup(assets, slot_count)
    starters = set(lineup)
    non_starters = [asset for asset in assets if asset not in starters]
    return Roster(
        assets=assets,
        lineup=lineup,
        bench=[asset for asset in non_starters if not asset.is_reserve and not is_pick(asset)],
        reserves=[asset for asset in non_starters if asset.is_reserve],
        picks=[asset for asset in non_starters if is_pick(asset)],
    )
