"""The shapes of Fleaflicker's league responses, which omit 0, false and empty arrays."""

from pydantic import ConfigDict, Field
from pydantic.alias_generators import to_camel

from faircatch.providers.payloads import (
    BoundedTuple,
    CleanText,
    Count,
    NumericId,
    OptionalRank,
    Payload,
    Points,
    Season,
    SlotCount,
)


class FleaflickerPayload(Payload):
    model_config = ConfigDict(alias_generator=to_camel)


class Reference(FleaflickerPayload):
    id: NumericId


class RosterPosition(FleaflickerPayload):
    label: CleanText
    group: str | None = None
    eligibility: tuple[str, ...] = ()
    start: SlotCount = 0


class RosterRequirements(FleaflickerPayload):
    positions: BoundedTuple[RosterPosition] = ()
    # Starters and bench, without reserves.
    roster_size: Count = 0


class League(Reference):
    name: CleanText = ""
    sport: str = "NFL"
    max_keepers: Count = 0
    roster_requirements: RosterRequirements = RosterRequirements()


class Owner(FleaflickerPayload):
    display_name: CleanText = ""


class Record(FleaflickerPayload):
    wins: Count = 0
    losses: Count = 0
    ties: Count = 0
    rank: OptionalRank = None


class RotisserieStanding(FleaflickerPayload):
    overall_rank: OptionalRank = None


class Team(Reference):
    name: CleanText = ""
    owners: tuple[Owner, ...] = ()
    record_overall: Record = Record()
    roto: RotisserieStanding = RotisserieStanding()


class Division(FleaflickerPayload):
    teams: BoundedTuple[Team] = ()


class Standings(FleaflickerPayload):
    league: League
    season: Season
    divisions: tuple[Division, ...] = ()


class Decimal(FleaflickerPayload):
    value: Points = 0


class Category(FleaflickerPayload):
    id: int = 0


class ScoringRule(FleaflickerPayload):
    category: Category = Category()
    points: Decimal = Decimal()
    for_every: Count = 0
    apply_to: tuple[str, ...] = ()
    apply_to_all: bool = False
    is_bonus: bool = False


class ScoringGroup(FleaflickerPayload):
    scoring_rules: tuple[ScoringRule, ...] = ()


class Rules(FleaflickerPayload):
    groups: tuple[ScoringGroup, ...] = ()


class ExternalId(FleaflickerPayload):
    id: CleanText = ""


class ProPlayer(Reference):
    name_full: CleanText = ""
    position: str = ""
    position_eligibility: tuple[str, ...] = ()
    pro_team_abbreviation: str | None = None
    external_ids: tuple[ExternalId, ...] = ()


class LeaguePlayer(FleaflickerPayload):
    pro_player: ProPlayer


class Roster(FleaflickerPayload):
    team: Reference
    players: BoundedTuple[LeaguePlayer] = ()


class Rosters(FleaflickerPayload):
    # Required: accepting any object here would let a bad response empty the stored rosters.
    rosters: list[Roster]


class LineupSlot(FleaflickerPayload):
    league_player: LeaguePlayer | None = None


class LineupGroup(FleaflickerPayload):
    group: str = "BENCH"
    slots: tuple[LineupSlot, ...] = ()


class Lineup(FleaflickerPayload):
    groups: tuple[LineupGroup, ...] = ()


class PickSlot(FleaflickerPayload):
    round: int = Field(ge=1, le=100)


class Pick(FleaflickerPayload):
    season: Season
    slot: PickSlot
    original_owner: Reference | None = None
    # True for a pick that the requested team gave away.
    lost: bool = False


class Picks(FleaflickerPayload):
    picks: BoundedTuple[Pick] = ()
