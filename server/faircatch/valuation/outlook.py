"""Whether a team contends this season or rebuilds."""

from collections.abc import Sequence
from dataclasses import replace
from enum import StrEnum

from faircatch.valuation.power_ranking import compute_rank, rank_teams
from faircatch.valuation.types import LeagueSnapshot, LeagueType, TeamRecord, TeamSnapshot

MIN_STANDINGS_GAME_COUNT = 4


class Outlook(StrEnum):
    CONTENDER = "contender"
    MIDDLE = "middle"
    REBUILDER = "rebuilder"


def compute_outlooks(snapshot: LeagueSnapshot) -> dict[str, Outlook]:
    """Return the outlook of each team that has players."""
    teams = tuple(team for team in snapshot.teams if team.players)
    redraft_format = replace(snapshot.format, league_type=LeagueType.REDRAFT)
    team_ids = rank_teams(replace(snapshot, format=redraft_format, teams=teams))
    if standings_ranks := _compute_standings_ranks(teams):
        lineup_ranks = {team_id: rank for rank, team_id in enumerate(team_ids, start=1)}
        # The sort is stable, so the stronger lineup wins a tie.
        team_ids.sort(key=lambda team_id: lineup_ranks[team_id] + standings_ranks[team_id])

    third_size = round(len(team_ids) / 3)
    outlooks = dict.fromkeys(team_ids, Outlook.MIDDLE)
    for index in range(third_size):
        outlooks[team_ids[index]] = Outlook.CONTENDER
        outlooks[team_ids[-1 - index]] = Outlook.REBUILDER
    return outlooks


def _compute_standings_ranks(teams: Sequence[TeamSnapshot]) -> dict[str, int]:
    """Return each team's rank in the standings, or no ranks when too few games were played."""
    game_count = max((_count_games(team.record) for team in teams), default=0)
    provider_ranks = {team.id: team.record.rank for team in teams if team.record.rank}
    has_provider_ranks = len(provider_ranks) == len(teams)
    # A rotisserie league has ranks but no games.
    if has_provider_ranks and not 0 < game_count < MIN_STANDINGS_GAME_COUNT:
        return provider_ranks
    if game_count < MIN_STANDINGS_GAME_COUNT:
        return {}
    win_rates = {team.id: _compute_win_rate(team.record) for team in teams}
    return {team_id: compute_rank(rate, win_rates.values()) for team_id, rate in win_rates.items()}


def _count_games(record: TeamRecord) -> int:
    return record.wins + record.losses + record.ties


def _compute_win_rate(record: TeamRecord) -> float:
    return (record.wins + record.ties / 2) / max(_count_games(record), 1)
