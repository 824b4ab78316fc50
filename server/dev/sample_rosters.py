"""Deterministic sample teams, from a simulated draft in which each manager has a bias."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date
from functools import cache
from random import Random

from dev.sample_players import SamplePlayer, get_sample_players
from faircatch.providers.types import Provider, ProviderPick
from faircatch.valuation.types import LeagueFormat, LeagueType, QbFormat, Slot, Sport

GAME_COUNT_BY_SPORT = {Sport.NFL: 14, Sport.MLB: 22}
ROOKIE_ROUND_COUNT = 4
CONTENDER_ID = 2
REBUILDER_ID = 3
# In these rounds the contender drafts in the rebuilder's turn. The last rounds go the other way.
TRADED_ROUND_INDEXES = (2, 4)
RESERVE_INJURY_STATUSES = frozenset({"IR", "IL"})
VETERAN_BIRTH_DATE = date(1998, 1, 1)
PROSPECT_BIRTH_DATE = date(2003, 1, 1)
MAX_COUNT_BY_SCARCE_POSITION = {"QB": 3, "TE": 3, "C": 2, "K": 1, "DEF": 1}

# Each pair is a position that a manager drafts early, and one that the manager neglects.
POSITION_BIASES = {
    Sport.NFL: [("WR", "RB"), ("RB", "TE"), ("WR", "QB"), ("RB", "WR"), ("QB", "WR"), ("TE", "RB")],
    Sport.MLB: [("OF", "SP"), ("SP", "C"), ("SS", "RP"), ("SP", "OF"), ("RP", "1B"), ("1B", "SS")],
}


@dataclass(frozen=True)
class SampleLeague:
    provider: Provider
    external_id: str
    description: str
    name: str
    season: int
    format: LeagueFormat
    # Labelled as the provider labels them.
    slots: tuple[Slot, ...]
    bench_size: int
    # (team name, manager's handle). A team without a handle has no owner.
    managers: tuple[tuple[str, str | None], ...]
    sport: Sport = Sport.NFL
    status: str = "in_season"
    previous_external_id: str | None = None
    first_pick_name: str | None = None

    @property
    def roster_size(self) -> int:
        return len(self.slots) + self.bench_size


@dataclass
class SampleTeam:
    id: int
    name: str
    handle: str | None
    players: list[SamplePlayer] = field(default_factory=list)
    injured_players: list[SamplePlayer] = field(default_factory=list)
    taxi_players: list[SamplePlayer] = field(default_factory=list)
    wins: int = 0
    losses: int = 0
    rank: int | None = None


@cache
def build_teams(league: SampleLeague) -> tuple[SampleTeam, ...]:
    """Return the teams of `league`. The result is cached, so callers must not modify it."""
    teams = tuple(SampleTeam(index, *item) for index, item in enumerate(league.managers, start=1))
    if league.status == "pre_draft":
        return teams
    random = Random(f"{league.name} {league.season}")
    available_players = list(get_sample_players(league.sport))
    for team_id in _list_draft_order(league):
        team = teams[team_id - 1]
        if player := _choose_player(league, team, available_players, random):
            available_players.remove(player)
            team.players.append(player)
    for team in teams:
        _assign_reserves(league, team)
    _assign_records(league, teams, random)
    return teams


def list_traded_picks(league: SampleLeague) -> dict[ProviderPick, int]:
    """Map each traded pick to the ID of the team that now owns it."""
    if league.format.league_type is LeagueType.REDRAFT:
        return {}
    return {
        ProviderPick(league.season + 1, 1, str(CONTENDER_ID)): REBUILDER_ID,
        ProviderPick(league.season + 2, 1, str(CONTENDER_ID)): REBUILDER_ID,
        ProviderPick(league.season + 1, 2, "4"): 1,
        ProviderPick(league.season + 2, 3, "1"): 4,
    }


def _list_draft_order(league: SampleLeague) -> list[int]:
    team_ids = list(range(1, len(league.managers) + 1))
    rounds = [team_ids[:: -1 if index % 2 else 1] for index in range(league.roster_size)]
    for index in TRADED_ROUND_INDEXES:
        rounds[index][rounds[index].index(REBUILDER_ID)] = CONTENDER_ID
        rounds[-index][rounds[-index].index(CONTENDER_ID)] = REBUILDER_ID
    return [team_id for draft_round in rounds for team_id in draft_round]


@cache
def _compute_position_limits(league: SampleLeague) -> Counter[str]:
    """Return how many players of each position a team may draft, leaving some for every team."""
    supply_counts = Counter(player.position for player in get_sample_players(league.sport))
    limits: Counter[str] = Counter()
    for position in {item for slot in league.slots for item in slot.eligible_positions}:
        equal_share = max(1, supply_counts[position] // len(league.managers))
        maximum = MAX_COUNT_BY_SCARCE_POSITION.get(position)
        limits[position] = min(equal_share, maximum) if maximum else equal_share + 2
    return limits


def _choose_player(
    league: SampleLeague, team: SampleTeam, available_players: list[SamplePlayer], random: Random
) -> SamplePlayer | None:
    position_counts = Counter(player.position for player in team.players)
    open_counts = _compute_position_limits(league) - position_counts
    candidates = [player for player in available_players if player.position in open_counts]
    dedicated_counts = Counter(
        slot.eligible_positions[0] for slot in league.slots if len(slot.eligible_positions) == 1
    )
    missing_counts = dedicated_counts - position_counts
    # The middle rounds fill the starting lineup, before the depth at a position runs out.
    if len(team.players) >= len(league.slots) - 2:
        candidates = [item for item in candidates if item.position in missing_counts] or candidates
    return min(
        candidates,
        key=lambda player: _compute_draft_rank(league, team, player) * random.uniform(0.85, 1.15),
        default=None,
    )


def _compute_draft_rank(league: SampleLeague, team: SampleTeam, player: SamplePlayer) -> float:
    if player.name == league.first_pick_name:
        return 0
    biases = POSITION_BIASES[league.sport]
    preferred_position, neglected_position = biases[(team.id - 1) % len(biases)]
    factor = {preferred_position: 0.75, neglected_position: 1.4}.get(player.position, 1.0)
    # Each player already drafted at a position makes another one less attractive.
    factor *= 1.08 ** sum(item.position == player.position for item in team.players)
    if player.position == "QB" and league.format.qb_format is QbFormat.SUPERFLEX:
        factor *= 0.4
    is_veteran = player.birth_date is not None and player.birth_date < VETERAN_BIRTH_DATE
    if is_veteran:
        factor *= {CONTENDER_ID: 0.8, REBUILDER_ID: 3.0}.get(team.id, 1.0)
    return player.rank * factor


def _assign_reserves(league: SampleLeague, team: SampleTeam) -> None:
    team.injured_players = [
        player for player in team.players if player.injury_status in RESERVE_INJURY_STATUSES
    ]
    if league.format.league_type is LeagueType.DYNASTY:
        team.taxi_players = [
            player
            for player in team.players[len(league.slots) + league.bench_size // 2 :]
            if player.birth_date and player.birth_date >= PROSPECT_BIRTH_DATE
            if not player.injury_status
        ][:2]


def _assign_records(league: SampleLeague, teams: tuple[SampleTeam, ...], random: Random) -> None:
    """Give stronger teams better records, with some luck. Wins and losses balance overall."""
    standings = sorted(
        teams,
        key=lambda team: (
            sum(0.985**player.rank for player in team.players) * -random.uniform(0.92, 1.08)
        ),
    )
    game_count = GAME_COUNT_BY_SPORT[league.sport]
    middle_index = (len(teams) - 1) / 2
    for index, team in enumerate(standings):
        win_margin = round(0.3 * game_count * (middle_index - index) / middle_index)
        team.wins, team.losses = game_count // 2 + win_margin, game_count // 2 - win_margin
        team.rank = index + 1
