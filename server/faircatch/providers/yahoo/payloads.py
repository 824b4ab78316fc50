"""The shapes of Yahoo's responses after `normalize_json`."""

from typing import Annotated, Any

from pydantic import Field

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
from faircatch.providers.types import Provider
from faircatch.providers.user_input import LEAGUE_ID_PATTERNS

LeagueKey = Annotated[str, Field(pattern=f"^{LEAGUE_ID_PATTERNS[Provider.YAHOO].pattern}$")]


class YahooPayload(Payload):
    @staticmethod
    def is_missing(value: Any) -> bool:
        # `in` alone would also match 0, which equals False.
        return value is False or value in (None, "", "-")


class RosterPosition(YahooPayload):
    position: CleanText
    count: SlotCount = 0


class StatModifier(YahooPayload):
    stat_id: int
    value: Points = 0


class StatModifiers(YahooPayload):
    stats: tuple[StatModifier, ...] = ()


class Settings(YahooPayload):
    roster_positions: BoundedTuple[RosterPosition]
    stat_modifiers: StatModifiers | None = None


class PlayerName(YahooPayload):
    full: CleanText = ""


class SelectedPosition(YahooPayload):
    position: str = ""


class Player(YahooPayload):
    player_id: NumericId
    editorial_player_key: CleanText = ""
    name: PlayerName = PlayerName()
    editorial_team_abbr: str | None = None
    primary_position: str = ""
    display_position: str = ""
    selected_position: SelectedPosition = SelectedPosition()

    @property
    def athlete_id(self) -> str | None:
        return self.editorial_player_key.rpartition(".")[2] or None


class Roster(YahooPayload):
    players: BoundedTuple[Player] = ()


class Manager(YahooPayload):
    nickname: CleanText = ""
    is_current_login: bool = False


class OutcomeTotals(YahooPayload):
    wins: Count = 0
    losses: Count = 0
    ties: Count = 0


class TeamStandings(YahooPayload):
    rank: OptionalRank = None
    outcome_totals: OutcomeTotals = OutcomeTotals()


class Team(YahooPayload):
    team_id: NumericId
    name: CleanText = ""
    is_owned_by_current_login: bool = False
    managers: tuple[Manager, ...] = ()
    roster: Roster = Roster()
    team_standings: TeamStandings = TeamStandings()


class TeamList(YahooPayload):
    teams: BoundedTuple[Team] = ()


class LeagueMetadata(YahooPayload):
    league_key: LeagueKey
    name: CleanText = "Yahoo league"
    game_code: str
    season: Season
    num_teams: Count = 0
    # The previous and the next season's league, as "{game_id}_{league_id}".
    renew: CleanText | None = None
    renewed: CleanText | None = None

    @property
    def previous_key(self) -> str | None:
        return self.renew and self.renew.replace("_", ".l.")

    @property
    def next_key(self) -> str | None:
        return self.renewed and self.renewed.replace("_", ".l.")


class League(LeagueMetadata):
    settings: Settings
    standings: TeamList = TeamList()


class LeagueResponse(YahooPayload):
    league: League


class TeamsResponse(YahooPayload):
    league: TeamList


class Game(YahooPayload):
    leagues: tuple[LeagueMetadata, ...] = ()


class User(YahooPayload):
    games: tuple[Game, ...] = ()


class UsersResponse(YahooPayload):
    users: list[User]


class Envelope(YahooPayload):
    fantasy_content: dict[str, Any]
