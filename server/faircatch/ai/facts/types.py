"""The input of every report writer. Each list of assets is ordered by descending value."""

from dataclasses import dataclass
from enum import StrEnum

from faircatch.trades.types import ReasonRule
from faircatch.valuation.outlook import Outlook
from faircatch.valuation.types import (
    PICK_POSITION,
    LeagueFormat,
    LeagueType,
    Sport,
    TeamRecord,
    Verdict,
)


@dataclass(frozen=True, slots=True)
class AssetFacts:
    id: str
    name: str
    position: str
    value: int
    # The adjusted value in a redraft league; None when the asset is not known any more.
    season_value: int | None = None
    eligible_positions: tuple[str, ...] = ()
    age: int | None = None
    injury_status: str | None = None
    # True from the age at which players of this position tend to lose value.
    is_aging: bool = False
    # Among the league's rostered players with the same primary position.
    position_rank: int | None = None

    @property
    def is_pick(self) -> bool:
        return self.position == PICK_POSITION


@dataclass(frozen=True, slots=True)
class PositionFacts:
    position: str
    rank: int
    starter_value: int
    league_median: int
    starters: list[AssetFacts]
    best_backup: AssetFacts | None
    is_strength: bool
    is_weakness: bool
    has_depth: bool

    @property
    def margin(self) -> int:
        return self.starter_value - self.league_median


@dataclass(frozen=True, slots=True)
class TeamFacts:
    team_id: str
    team_name: str
    is_user_team: bool
    outlook: Outlook
    record: TeamRecord
    power_rank: int
    starter_value: int
    # The best lineup on this season's values alone. In redraft, these equal the two fields above.
    season_rank: int
    season_starter_value: int
    total_rank: int
    total_value: int
    bench_rank: int
    bench_value: int
    pick_rank: int
    pick_value: int
    pick_count: int
    # Weighted by value; None when no starter has a known age.
    average_starter_age: float | None
    # Only starters that have a value.
    starters: list[AssetFacts]
    injured_players: list[AssetFacts]
    positions: list[PositionFacts]

    def list_strengths(self) -> list[PositionFacts]:
        """Return the strengths, furthest above the league median first."""
        strengths = (group for group in self.positions if group.is_strength)
        return sorted(strengths, key=lambda group: -group.margin)

    def list_weaknesses(self) -> list[PositionFacts]:
        """Return the weaknesses, furthest below the league median first."""
        weaknesses = (group for group in self.positions if group.is_weakness)
        return sorted(weaknesses, key=lambda group: group.margin)


@dataclass(frozen=True, slots=True)
class PositionShift:
    position: str
    value_change: int
    rank_before: int
    rank_after: int
    was_weakness: bool


@dataclass(frozen=True, slots=True)
class FitFacts:
    """What a trade does to one team's roster."""

    outlook: Outlook | None
    lineup_change: int
    season_lineup_change: int
    power_rank_before: int
    power_rank_after: int
    added_starters: list[AssetFacts]
    removed_starters: list[AssetFacts]
    dropped_players: list[AssetFacts]
    emptied_slots: list[str]
    # The positions whose starter value changes, largest gain first.
    position_shifts: list[PositionShift]


@dataclass(frozen=True, slots=True)
class SideFacts:
    team_id: str
    team_name: str
    is_user_team: bool
    received: list[AssetFacts]
    given: list[AssetFacts]
    # After consolidation.
    received_value: int
    given_value: int
    net_value: int


@dataclass(frozen=True, slots=True)
class IdeaFacts:
    id: str
    user: SideFacts
    user_fit: FitFacts
    partner: SideFacts
    partner_fit: FitFacts
    gap_percent: float
    # The position that the idea improves for the user, if any.
    target_position: str | None
    # True when a contender would weaken this season's lineup, or a rebuilder would get older.
    conflicts_with_outlook: bool
    # True when the partner contends and would weaken this season's lineup.
    conflicts_with_partner_outlook: bool


class SuggestionType(StrEnum):
    ADD = "add"
    KEEP = "keep"


@dataclass(frozen=True, slots=True)
class SuggestionFacts:
    type: SuggestionType
    asset: AssetFacts
    from_team_id: str
    to_team_id: str
    gap_percent: float
    is_fair: bool


@dataclass(frozen=True, slots=True)
class AdjustmentFacts:
    """A format multiplier or a consolidation penalty, named by its rule."""

    rule: ReasonRule
    asset: AssetFacts
    amount: int


@dataclass(frozen=True, slots=True)
class Setting:
    sport: Sport
    format: LeagueFormat
    # The number of teams that have players; None for a trade without a league.
    team_count: int | None

    @property
    def keeps_players(self) -> bool:
        return self.format.league_type is not LeagueType.REDRAFT


@dataclass(frozen=True, slots=True)
class BreakdownFacts:
    setting: Setting
    verdict: Verdict
    gap_percent: float
    # Highest net first.
    sides: list[SideFacts]
    adjustments: list[AdjustmentFacts]
    # Empty without a league, or when the league's rosters no longer match the trade.
    fit_by_team_id: dict[str, FitFacts]
    suggestions: list[SuggestionFacts]


@dataclass(frozen=True, slots=True)
class AdvisorFacts:
    setting: Setting
    team: TeamFacts
    # True when the advice is to trade this season for later ones.
    should_rebuild: bool
    # The other team with the best lineup this season.
    top_rival: TeamFacts
    # Players whose value declines with age, in a league that keeps players.
    aging_players: list[AssetFacts]
    # The best young starters, in a league that keeps players.
    core_players: list[AssetFacts]
    # No two share an asset or a target position, so the user can make all of them.
    ideas: list[IdeaFacts]
    # Other ways to improve the same positions.
    fallback_ideas: list[IdeaFacts]


@dataclass(frozen=True, slots=True)
class IdeasFacts:
    setting: Setting
    team: TeamFacts
    # Best first.
    ideas: list[IdeaFacts]


@dataclass(frozen=True, slots=True)
class OverviewFacts:
    setting: Setting
    # By this season's lineup, strongest first.
    teams: list[TeamFacts]


Facts = BreakdownFacts | AdvisorFacts | IdeasFacts | OverviewFacts
