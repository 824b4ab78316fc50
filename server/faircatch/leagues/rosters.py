"""Resolves a league's stored players and picks to assets at today's values."""

from dataclasses import dataclass, replace
from functools import lru_cache
from urllib.parse import quote
from uuid import UUID

from faircatch.leagues.matching import PlayerIndex, match_players
from faircatch.leagues.models import League, Team
from faircatch.leagues.picks import build_pick_asset, has_tradable_picks
from faircatch.players.catalog import PlayerCatalog
from faircatch.providers.types import Provider, ProviderPlayer
from faircatch.valuation.types import PICK_POSITION, Asset, Sport

UNKNOWN_POSITION = "N/A"


@dataclass(frozen=True, slots=True)
class RosterEntry:
    asset: Asset
    # The catalog's asset from which the values come; None when there is none.
    source_id: str | None
    is_reserve: bool = False
    is_two_way_half: bool = False
    original_team_id: UUID | None = None


@dataclass(frozen=True, slots=True)
class ResolvedTeam:
    team: Team
    players: tuple[RosterEntry, ...]
    picks: tuple[RosterEntry, ...]


def resolve_teams(league: League, catalog: PlayerCatalog) -> list[ResolvedTeam]:
    players_by_team = {team: team.players for team in league.teams}
    matches = match_players(
        _get_player_index(catalog),
        league.provider,
        (player for players in players_by_team.values() for player in players),
    )
    teams_by_external_id = {team.external_id: team for team in league.teams}
    resolved_teams = []
    for team, players in players_by_team.items():
        player_entries = [
            _resolve_player(league, player, matches.get(player.provider_id)) for player in players
        ]
        pick_entries = _resolve_picks(league, team, teams_by_external_id, catalog)
        resolved_teams.append(
            ResolvedTeam(team, _remove_duplicates(player_entries), _remove_duplicates(pick_entries))
        )
    return resolved_teams


def halve_value(value: int) -> int:
    return (value + 1) // 2


@lru_cache(maxsize=len(Sport))
def _get_player_index(catalog: PlayerCatalog) -> PlayerIndex:
    return PlayerIndex(
        (asset, catalog.details_by_id[asset.id].provider_ids)
        for asset in catalog.assets_by_id.values()
        if asset.position != PICK_POSITION
    )


def _resolve_player(league: League, player: ProviderPlayer, match: Asset | None) -> RosterEntry:
    if match is None:
        return RosterEntry(_build_unvalued_asset(league, player), None, player.is_reserve)
    asset = match
    if player.is_two_way_half:
        asset = replace(
            _build_unvalued_asset(league, player),
            age=match.age,
            injury_status=match.injury_status,
            base_value=halve_value(match.base_value),
            dynasty_value=match.dynasty_value and halve_value(match.dynasty_value),
            ros_value=match.ros_value and halve_value(match.ros_value),
        )
    elif league.sport is Sport.MLB and league.provider is not Provider.MANUAL and player.positions:
        # Each baseball host has its own rules for position eligibility.
        asset = replace(match, eligible_positions=player.positions)
    return RosterEntry(asset, match.id, player.is_reserve, player.is_two_way_half)


def _build_unvalued_asset(league: League, player: ProviderPlayer) -> Asset:
    provider_asset_id = f"{league.provider}:{league.sport.lower()}:{quote(player.provider_id)}"
    return Asset(
        id=player.provider_id if league.provider is Provider.MANUAL else provider_asset_id,
        sport=league.sport,
        name=player.name or f"Player {player.provider_id}",
        position=next(iter(player.positions), UNKNOWN_POSITION),
        eligible_positions=player.positions,
        team=player.team,
        dynasty_value=0 if league.sport is Sport.NFL else None,
    )


def _resolve_picks(
    league: League, team: Team, teams_by_external_id: dict[str, Team], catalog: PlayerCatalog
) -> list[RosterEntry]:
    if not has_tradable_picks(league):
        return []
    entries = []
    for pick in sorted(team.picks, key=lambda pick: (pick.season, pick.round)):
        original_team = teams_by_external_id.get(pick.original_team_external_id)
        asset, generic_pick = build_pick_asset(league, pick, original_team, catalog)
        entries.append(
            RosterEntry(
                asset,
                source_id=generic_pick.id if generic_pick else None,
                original_team_id=original_team.id if original_team else None,
            )
        )
    return entries


def _remove_duplicates(entries: list[RosterEntry]) -> tuple[RosterEntry, ...]:
    return tuple({entry.asset.id: entry for entry in entries}.values())
