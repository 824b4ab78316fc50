"""The query, the proposed trade and the rating that the idea modules exchange."""

from dataclasses import dataclass
from typing import NamedTuple

from faircatch.valuation.ideas.packages import Package
from faircatch.valuation.league_analysis import TeamAnalysis
from faircatch.valuation.lineup import RosterAsset
from faircatch.valuation.types import LeagueSnapshot

LINEUP_GAIN_TIER = 1
VALUE_GAIN_TIER = 2


@dataclass(frozen=True, slots=True)
class IdeaQuery:
    """Whose ideas to find, and around which asset. At most one of the two assets is set."""

    snapshot: LeagueSnapshot
    team: TeamAnalysis
    # The lowest change in the team's starter value that an idea may have.
    min_lineup_delta: float
    outgoing_asset: RosterAsset | None = None
    incoming_asset: RosterAsset | None = None

    @property
    def requires_fixed_position(self) -> bool:
        return self.outgoing_asset is None and self.incoming_asset is None


class Proposal(NamedTuple):
    """A trade from the user's point of view."""

    partner: TeamAnalysis
    give: Package
    get: Package

    @property
    def partner_net_value(self) -> int:
        received_value = self.give.get_counted_value(len(self.get.assets))
        return received_value - self.get.get_counted_value(len(self.give.assets))


class Rating(NamedTuple):
    tier: int
    fit_score: float
    # The needed position whose starter value rises; None when the query requires none.
    fixed_position: str | None = None
