"""Why a league has trade ideas, or why it has none."""

from enum import StrEnum

from faircatch.valuation.league_analysis import LeagueAnalysis


class InsightsStatus(StrEnum):
    READY = "ready"
    # No team has a player: the league has not drafted, or its rosters were not entered.
    EMPTY_ROSTERS = "empty_rosters"
    # No rostered player has a value.
    NO_VALUES = "no_values"
    NO_TEAM_CHOSEN = "no_team_chosen"
    MY_TEAM_EMPTY = "my_team_empty"
    # The shopped or targeted asset has no value.
    ASSET_HAS_NO_VALUE = "asset_has_no_value"
    NO_IDEAS_FOUND = "no_ideas_found"


def find_blocking_status(analysis: LeagueAnalysis, team_id: str) -> InsightsStatus | None:
    """Return the reason that `team_id` cannot have ideas, or None when a search is possible."""
    teams = analysis.teams
    if not any(team.roster.has_players for team in teams.values()):
        return InsightsStatus.EMPTY_ROSTERS
    if all(team.total_value == team.pick_value for team in teams.values()):
        return InsightsStatus.NO_VALUES
    if team_id not in teams:
        return InsightsStatus.NO_TEAM_CHOSEN
    if not teams[team_id].roster.has_players:
        return InsightsStatus.MY_TEAM_EMPTY
    return None
