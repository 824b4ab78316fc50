"""Leagues whose teams and rosters the user enters."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from faircatch.accounts.locking import lock_current_user
from faircatch.accounts.models import User
from faircatch.database import db, get_utc_now
from faircatch.errors import InvalidRequestError, NotFoundError
from faircatch.leagues.default_lineups import build_default_slots, compute_default_roster_limit
from faircatch.leagues.errors import (
    LeagueNotManualError,
    PlayerAlreadyRosteredError,
    TooFewTeamsError,
    UnknownPlayerError,
)
from faircatch.leagues.limits import (
    require_league_capacity,
    validate_roster_size,
    validate_team_count,
)
from faircatch.leagues.models import League, Team
from faircatch.leagues.service import commit_league_change, lock_owned_league
from faircatch.players.catalog import get_catalog
from faircatch.providers.types import Provider, ProviderPlayer
from faircatch.valuation.types import PICK_POSITION, LeagueFormat, Sport

MIN_TEAM_COUNT = 2
# An NFL season runs into February of the next calendar year.
FIRST_MONTH_OF_SEASON = {Sport.NFL: 3, Sport.MLB: 1}


def create_manual_league(
    user: User, name: str, sport: Sport, league_format: LeagueFormat, team_names: Sequence[str]
) -> League:
    _validate_manual_team_count(len(team_names))
    lock_current_user(user)
    require_league_capacity(user)
    league_id, now = uuid4(), get_utc_now()
    league = League(
        id=league_id,
        owner_id=user.id,
        provider=Provider.MANUAL,
        external_id=str(league_id),
        sport=sport,
        name=name,
        season=now.year if now.month >= FIRST_MONTH_OF_SEASON[sport] else now.year - 1,
        format=league_format,
        teams=[_build_team(team_name, index) for index, team_name in enumerate(team_names)],
    )
    db.session.add(league)
    return _commit_edit(league)


def add_team(user: User, league_id: UUID, name: str) -> League:
    league = _lock_manual_league(user, league_id)
    _validate_manual_team_count(league.team_count + 1)
    league.teams.append(_build_team(name, league.teams[-1].sort_index + 1))
    return _commit_edit(league)


def rename_team(user: User, league_id: UUID, team_id: UUID, name: str) -> League:
    league = _lock_manual_league(user, league_id)
    _get_team(league, team_id).name = name
    return _commit_edit(league)


def remove_team(user: User, league_id: UUID, team_id: UUID) -> League:
    league = _lock_manual_league(user, league_id)
    team = _get_team(league, team_id)
    _validate_manual_team_count(league.team_count - 1)
    league.teams.remove(team)
    if league.my_team_id == team_id:
        league.my_team_id = None
    return _commit_edit(league)


def replace_roster(
    user: User,
    league_id: UUID,
    team_id: UUID,
    player_ids: Sequence[str],
    reserve_player_ids: Sequence[str],
) -> League:
    league = _lock_manual_league(user, league_id)
    team = _get_team(league, team_id)
    validate_roster_size(len(player_ids))
    if not set(reserve_player_ids) <= set(player_ids):
        raise InvalidRequestError("Every ID in reservePlayerIds must also be in playerIds.")
    _require_unrostered(league, team, player_ids)
    assets_by_id = get_catalog(league.sport).assets_by_id
    players = []
    for player_id in dict.fromkeys(player_ids):
        asset = assets_by_id.get(player_id)
        if asset is None or asset.position == PICK_POSITION:
            raise UnknownPlayerError(f"{player_id} is not an {league.sport} player's ID.")
        is_reserve = player_id in reserve_player_ids
        players.append(
            ProviderPlayer(player_id, asset.name, asset.eligible_positions, is_reserve=is_reserve)
        )
    team.players = tuple(players)
    return _commit_edit(league)


def apply_default_lineup(league: League) -> None:
    league.slots = build_default_slots(league.sport, league.qb_format)
    # A roster that the user entered shows that the real limit is at least that large.
    active_counts = (sum(not item.is_reserve for item in team.players) for team in league.teams)
    default_limit = compute_default_roster_limit(league.sport, league.format)
    league.roster_limit = max(default_limit, *active_counts)


def require_manual(league: League) -> None:
    if league.provider is not Provider.MANUAL:
        raise LeagueNotManualError(f"This league's name and teams come from {league.provider}.")


def _lock_manual_league(user: User, league_id: UUID) -> League:
    league = lock_owned_league(user, league_id)
    require_manual(league)
    return league


def _commit_edit(league: League) -> League:
    apply_default_lineup(league)
    league.synced_at = get_utc_now()
    commit_league_change(league)
    return league


def _build_team(name: str, sort_index: int) -> Team:
    team_id = uuid4()
    return Team(id=team_id, external_id=str(team_id), sort_index=sort_index, name=name, players=())


def _get_team(league: League, team_id: UUID) -> Team:
    for team in league.teams:
        if team.id == team_id:
            return team
    raise NotFoundError(f"Team {team_id} does not exist in this league.")


def _validate_manual_team_count(team_count: int) -> None:
    if team_count < MIN_TEAM_COUNT:
        raise TooFewTeamsError(f"A league needs at least {MIN_TEAM_COUNT} teams.")
    validate_team_count(team_count)


def _require_unrostered(league: League, team: Team, player_ids: Sequence[str]) -> None:
    for other_team in league.teams:
        for player in other_team.players:
            if other_team is not team and player.provider_id in player_ids:
                raise PlayerAlreadyRosteredError(f"{player.name} is already on {other_team.name}.")
