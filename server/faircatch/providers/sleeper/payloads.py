"""The shapes of Sleeper's league responses."""

from pydantic import Field, RootModel

from faircatch.providers.payloads import (
    BoundedTuple,
    CleanText,
    Count,
    NumericId,
    Payload,
    PlayerId,
    Points,
    Season,
)


class State(Payload):
    season: Season
    season_type: str
    league_season: Season | None = None
    league_create_season: Season | None = None


class LeagueSettings(Payload):
    type: int | None = None
    draft_rounds: int = Field(default=0, ge=0, le=100)


class ScoringSettings(Payload):
    rec: Points = 0
    bonus_rec_wr: Points = 0
    bonus_rec_te: Points = 0


class League(Payload):
    league_id: NumericId
    previous_league_id: CleanText = ""
    sport: str
    name: CleanText = ""
    season: Season
    status: str
    total_rosters: Count = 0
    settings: LeagueSettings = LeagueSettings()
    scoring_settings: ScoringSettings | None = None
    roster_positions: BoundedTuple[CleanText] = ()

    @property
    def display_name(self) -> str:
        return self.name or "Sleeper league"


class UserMetadata(Payload):
    team_name: CleanText = ""


class User(Payload):
    user_id: NumericId
    display_name: CleanText = ""
    metadata: UserMetadata = UserMetadata()
    # Marks a commissioner.
    is_owner: bool = False


class RosterSettings(Payload):
    wins: Count = 0
    losses: Count = 0
    ties: Count = 0


class Roster(Payload):
    roster_id: Count
    owner_id: str | None = None
    # Already includes the players in `reserve` and `taxi`.
    players: BoundedTuple[PlayerId] = ()
    reserve: tuple[str, ...] = ()
    taxi: tuple[str, ...] = ()
    settings: RosterSettings = RosterSettings()


RosterList = RootModel[BoundedTuple[Roster]]


class TradedPick(Payload):
    season: int
    round: int
    # Both are roster IDs: the original team's and the current team's.
    roster_id: int
    owner_id: int


class Draft(Payload):
    season: int
    status: str
