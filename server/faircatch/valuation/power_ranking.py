"""The order of a league's teams by strength."""

from collections.abc import Iterable, Mapping

from faircatch.valuation.lineup import sum_values
from faircatch.valuation.roster import Roster, build_roster
from faircatch.valuation.types import LeagueSnapshot


def rank_teams(snapshot: LeagueSnapshot) -> list[str]:
    """Return the team IDs, strongest first."""
    return rank_rosters({team.id: build_roster(team, snapshot) for team in snapshot.teams})


def rank_rosters(rosters: Mapping[str, Roster]) -> list[str]:
    """Return the keys of `rosters` by starter value, then bench value, then their given order.

    Picks break no tie, because a pick's value depends on this ranking.
    """
    return sorted(
        rosters,
        key=lambda team_id: (-rosters[team_id].starter_value, -sum_values(rosters[team_id].bench)),
    )


def compute_rank(value: float, values: Iterable[float]) -> int:
    """Return the 1-based rank of `value` in `values`, highest first. Equal values share a rank."""
    return 1 + sum(other > value for other in values)
