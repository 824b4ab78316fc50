"""An upper bound on a trade's lineup change that needs no lineup search.

An asset's surplus for a team is what a copy of it would add to that team's current lineup: its
value minus the value of the starter that it would displace, or 0. For any trade,

    lineup change <= surplus of the assets received - surplus of the assets given.

Receiving two players adds at most the sum of their surpluses, because they may displace the same
starter. Giving a starter costs at least his surplus, because his replacement is no better than the
weakest starter. Formally, the displaced values are an optimal dual solution of the assignment.
"""

from collections.abc import Iterable
from dataclasses import replace

from faircatch.valuation.lineup import RosterAsset, find_best_lineup, sum_values
from faircatch.valuation.roster import Roster


def compute_surpluses(roster: Roster, assets: Iterable[RosterAsset]) -> dict[RosterAsset, int]:
    displaced_values: dict[tuple[int, ...], int] = {}
    surpluses = {}
    for asset in assets:
        # The displaced starter depends only on the slots that accept the asset.
        if asset.slot_indexes not in displaced_values:
            displaced_values[asset.slot_indexes] = _compute_displaced_value(roster, asset)
        is_eligible = bool(asset.slot_indexes)
        surpluses[asset] = is_eligible * max(0, asset.value - displaced_values[asset.slot_indexes])
    return surpluses


def _compute_displaced_value(roster: Roster, asset: RosterAsset) -> int:
    """Return the value that leaves the lineup when a player in the slots of `asset` starts."""
    starter_value = roster.starter_value
    forced_starter = replace(asset, value=starter_value + 1)
    players = [forced_starter, *filter(None, roster.lineup)]
    lineup = find_best_lineup(players, len(roster.lineup))
    return starter_value + forced_starter.value - sum_values(lineup)
