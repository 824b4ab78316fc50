"""Saved leagues for tests of any area."""

from uuid import uuid4

from faircatch.database import db
from faircatch.leagues.models import League, Team
from faircatch.providers.types import Provider, ProviderPick, ProviderPlayer
from faircatch.valuation.types import LeagueFormat, LeagueType, QbFormat, Slot, Sport

REDRAFT_FORMAT = LeagueFormat(LeagueType.REDRAFT, QbFormat.ONE_QB, ppr=1, te_premium=0)
DYNASTY_FORMAT = LeagueFormat(LeagueType.DYNASTY, QbFormat.ONE_QB, ppr=1, te_premium=0)
DEFAULT_SLOTS = (
    *(Slot(position, (position,)) for position in ("QB", "RB", "WR", "TE")),
    Slot("FLEX", ("RB", "WR", "TE")),
)


def build_team(player_ids=(), *, reserve_ids=(), picks=(), **overrides):
    """Build a team from asset IDs. `picks` holds (season, round) pairs of its own picks."""
    external_id = uuid4().hex
    return Team(
        id=uuid4(),
        external_id=external_id,
        players=tuple(
            ProviderPlayer(player_id, is_reserve=player_id in reserve_ids)
            for player_id in player_ids
        ),
        picks=tuple(ProviderPick(*pick, external_id) for pick in picks),
        **overrides,
    )


def create_league(owner, teams=None, **overrides):
    """Save a manual league. The first of `teams` is the owner's unless `my_team_id` is given."""
    teams = teams or [build_team(), build_team()]
    for index, team in enumerate(teams):
        team.sort_index = index
        team.name = team.name or f"Team {index + 1}"
    defaults = {
        "provider": Provider.MANUAL,
        "external_id": uuid4().hex,
        "sport": Sport.NFL,
        "name": "Test League",
        "season": 2026,
        "format": REDRAFT_FORMAT,
        "slots": DEFAULT_SLOTS,
        "my_team_id": teams[0].id,
    }
    league = League(owner_id=owner.id, teams=teams, **{**defaults, **overrides})
    db.session.add(league)
    db.session.commit()
    return league
