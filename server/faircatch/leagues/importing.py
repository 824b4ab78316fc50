"""Importing and refreshing: fetch with no transaction open, then save under a lock."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import select

from faircatch.accounts.locking import lock_current_user
from faircatch.accounts.models import User
from faircatch.database import db
from faircatch.leagues.errors import LeagueAlreadySavedError, LeagueNotImportedError
from faircatch.leagues.limits import (
    require_league_capacity,
    validate_roster_size,
    validate_team_count,
)
from faircatch.leagues.merging import merge_provider_league
from faircatch.leagues.models import League
from faircatch.leagues.service import (
    commit_league_change,
    get_owned_league,
    lock_league,
    lock_owned_league,
)
from faircatch.leagues.sync import schedule_sync
from faircatch.leagues.tasks import enqueue_sync
from faircatch.leagues.yahoo.tokens import call_with_access_token
from faircatch.providers.fleaflicker import adapter as fleaflicker
from faircatch.providers.http import create_import_deadline
from faircatch.providers.sleeper import adapter as sleeper
from faircatch.providers.types import Provider, ProviderLeague, ProviderLeagueSummary
from faircatch.providers.user_input import LeagueReference, parse_league_reference
from faircatch.providers.yahoo import adapter as yahoo
from faircatch.valuation.types import Sport


def import_league(user: User, provider: Provider, text: str, sport: Sport) -> League:
    """Save the league whose ID or URL is `text`, or update the user's copy of it."""
    reference = parse_league_reference(provider, text, sport)
    for saved_league in _list_provider_leagues(user, reference.provider):
        if reference.external_id in saved_league.former_external_ids:
            return refresh_league(user, saved_league.id)

    fetched_league = _fetch_league(user, reference, follow_renewals=False)
    lock_current_user(user)
    league = _lock_saved_copy(user, fetched_league) or _add_league(user, fetched_league)
    return _save_league(league, fetched_league)


def refresh_league(user: User, league_id: UUID) -> League:
    league = get_owned_league(user, league_id)
    if league.provider is Provider.MANUAL:
        raise LeagueNotImportedError("A manual league has no provider to refresh from.")
    reference = LeagueReference(league.provider, league.external_id, league.sport)

    fetched_league = _fetch_league(user, reference, follow_renewals=True)
    lock_current_user(user)
    if any(
        other_league.id != league_id and _has_external_id(other_league, fetched_league)
        for other_league in _list_provider_leagues(user, league.provider)
    ):
        raise LeagueAlreadySavedError("This league's current season is saved as another league.")
    return _save_league(lock_owned_league(user, league_id), fetched_league)


def list_sleeper_leagues(username: str) -> Sequence[ProviderLeagueSummary]:
    # Ends the transaction in which the user was read, before waiting on the network.
    db.session.commit()
    return sleeper.fetch_user_leagues(username, create_import_deadline())


def list_yahoo_leagues(user: User) -> Sequence[ProviderLeagueSummary]:
    return call_with_access_token(user.id, yahoo.fetch_user_leagues, create_import_deadline())


def _fetch_league(
    user: User, reference: LeagueReference, *, follow_renewals: bool
) -> ProviderLeague:
    db.session.commit()
    deadline, external_id = create_import_deadline(), reference.external_id
    if reference.provider is Provider.SLEEPER:
        fetch_sleeper = sleeper.fetch_latest_league if follow_renewals else sleeper.fetch_league
        league = fetch_sleeper(external_id, deadline)
    elif reference.provider is Provider.YAHOO:
        fetch_yahoo = yahoo.fetch_latest_league if follow_renewals else yahoo.fetch_league
        league = call_with_access_token(user.id, partial(fetch_yahoo, external_id), deadline)
    else:
        league = fleaflicker.fetch_league(external_id, reference.sport, deadline)

    validate_team_count(len(league.teams))
    for team in league.teams:
        validate_roster_size(len(team.players))
    return league


def _list_provider_leagues(user: User, provider: Provider) -> Sequence[League]:
    query = select(League).filter_by(owner_id=user.id, provider=provider)
    return db.session.scalars(query.execution_options(populate_existing=True)).all()


def _has_external_id(league: League, fetched_league: ProviderLeague) -> bool:
    return (league.sport, league.external_id) == (fetched_league.sport, fetched_league.external_id)


def _lock_saved_copy(user: User, fetched_league: ProviderLeague) -> League | None:
    """Return the user's copy of `fetched_league`, preferring one of the same season."""
    leagues = _list_provider_leagues(user, fetched_league.provider)
    copies = [league for league in leagues if _has_external_id(league, fetched_league)] or [
        league
        for league in leagues
        if league.external_id == fetched_league.previous_external_id
        or fetched_league.external_id in league.former_external_ids
    ]
    return lock_league(copies[0].id) if copies else None


def _add_league(user: User, fetched_league: ProviderLeague) -> League:
    require_league_capacity(user)
    league = League(
        owner_id=user.id,
        provider=fetched_league.provider,
        sport=fetched_league.sport,
        external_id=fetched_league.external_id,
        former_external_ids=[],
        overridden_fields=[],
        teams=[],
    )
    db.session.add(league)
    return league


def _save_league(league: League, fetched_league: ProviderLeague) -> League:
    # A concurrent request may have moved the league to a later season during the fetch.
    if fetched_league.external_id not in league.former_external_ids:
        merge_provider_league(league, fetched_league)
    if league.provider is Provider.FLEAFLICKER:
        schedule_sync(league)
    commit_league_change(league)
    if league.is_syncing:
        enqueue_sync(league.id)
    return league
