"""The analysis of every team in a league: the input of trade ideas and lineup impact."""

from dataclasses import dataclass

from faircatch.valuation.lineup import sum_values
from faircatch.valuation.outlook import Outlook, compute_outlooks
from faircatch.valuation.positions import PositionGroup, analyze_positions
from faircatch.valuation.power_ranking import compute_rank, rank_rosters
from faircatch.valuation.roster import Roster, build_roster
from faircatch.valuation.types import LeagueSnapshot


@dataclass(frozen=True, slots=True)
class TeamAnalysis:
    team_id: str
    # The power rank: unique, by starter value.
    rank: int
    # By total value. Teams with equal values share a rank.
    total_rank: int
    starter_value: int
    bench_value: int
    reserve_value: int
    pick_value: int
    total_value: int
    # None for a team without players.
    outlook: Outlook | None
    roster: Roster
    # By position, in display order.
    positions: dict[str, PositionGroup]


@dataclass(frozen=True, slots=True)
class LeagueAnalysis:
    snapshot: LeagueSnapshot
    # By team ID, strongest first.
    teams: dict[str, TeamAnalysis]


def analyze_league(snapshot: LeagueSnapshot) -> LeagueAnalysis:
    rosters = {team.id: build_roster(team, snapshot) for team in snapshot.teams}
    total_values = {team_id: sum_values(roster.assets) for team_id, roster in rosters.items()}
    groups_by_team = analyze_positions(snapshot, rosters)
    outlooks = compute_outlooks(snapshot)
    teams = {}
    for rank, team_id in enumerate(rank_rosters(rosters), start=1):
        roster = rosters[team_id]
        teams[team_id] = TeamAnalysis(
            team_id=team_id,
            rank=rank,
            total_rank=compute_rank(total_values[team_id], total_values.values()),
            starter_value=roster.starter_value,
            bench_value=sum_values(roster.bench),
            reserve_value=sum_values(roster.reserves),
            pick_value=sum_values(roster.picks),
            total_value=total_values[team_id],
            outlook=outlooks.get(team_id),
            roster=roster,
            positions={group.position: group for group in groups_by_team[team_id]},
        )
    return LeagueAnalysis(snapshot, teams)
