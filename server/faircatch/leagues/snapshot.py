"""A saved league as the input of the valuation rules."""

from faircatch.leagues.models import League
from faircatch.leagues.rosters import resolve_teams
from faircatch.players.catalog import get_catalog
from faircatch.valuation.types import LeagueSnapshot, TeamSnapshot


def load_league_snapshot(league: League) -> LeagueSnapshot:
    """Return `league` at today's values. A snapshot team's `id` is `str(Team.id)`."""
    teams = tuple(
        TeamSnapshot(
            id=str(resolved.team.id),
            name=resolved.team.name,
            players=tuple(entry.asset for entry in resolved.players),
            reserve_ids=frozenset(entry.asset.id for entry in resolved.players if entry.is_reserve),
            picks=tuple(entry.asset for entry in resolved.picks),
            record=resolved.team.record,
        )
        for resolved in resolve_teams(league, get_catalog(league.sport))
    )
    return LeagueSnapshot(league.sport, league.format, league.slots, league.roster_limit, teams)
