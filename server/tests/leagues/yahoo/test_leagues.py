from uuid import UUID

from sqlalchemy import select

from faircatch.accounts.models import Plan
from faircatch.ai.models import AiRequest, ReportKind
from faircatch.database import db
from faircatch.leagues.service import get_owned_league
from faircatch.leagues.snapshot import load_league_snapshot
from faircatch.providers.types import Provider
from faircatch.trades.models import Trade
from faircatch.valuation.types import Sport
from tests.ai.api import post_request
from tests.leagues.api import get_extra_asset, list_leagues, patch_league, post_refresh
from tests.leagues.factories import create_league
from tests.leagues.provider_routes import YAHOO_KEY, build_yahoo_player, build_yahoo_routes
from tests.leagues.yahoo.api import import_yahoo_league, is_connected
from tests.players.factories import create_player
from tests.trades.factories import build_trade_body


def test_connected_user_sees_the_league_list(connected_client):
    [league] = connected_client.get("/yahoo/leagues").json["leagues"]

    assert (league["externalId"], league["sport"]) == (YAHOO_KEY, "MLB")


def test_league_list_needs_a_connection(client):
    assert client.get("/yahoo/leagues").json["code"] == "yahoo_reconnect"


def test_import_chooses_the_users_own_team_and_detects_no_league_type(connected_client):
    league = import_yahoo_league(connected_client).json

    assert league["myTeamId"] == league["teams"][1]["id"]
    assert not league["detected"]["leagueType"]


def test_refresh_keeps_another_chosen_team(connected_client):
    league = import_yahoo_league(connected_client).json
    team_id = league["teams"][0]["id"]
    patch_league(connected_client, league, myTeamId=team_id)

    assert post_refresh(connected_client, league).json["myTeamId"] == team_id


def test_renewal_follows_the_user_to_a_renumbered_team(connected_client, server):
    league = import_yahoo_league(connected_client).json
    server.routes |= build_yahoo_routes(renewed="480_9")
    server.routes |= build_yahoo_routes(league_key="480.l.9", season="2027", own_team_id=1)

    refreshed = post_refresh(connected_client, league).json

    assert (refreshed["season"], refreshed["myTeamId"]) == (2027, refreshed["teams"][0]["id"])


def test_two_way_player_is_two_assets_of_half_value(connected_client, server):
    create_player(
        sport=Sport.MLB,
        name="Shohei Ohtani",
        position="DH",
        team="LAD",
        base_value=10_000,
        ros_value=9_000,
    )
    batter = build_yahoo_player(1000001, "Shohei Ohtani (Batter)", "Util")
    pitcher = build_yahoo_player(1000002, "Shohei Ohtani (Pitcher)", "SP")
    server.routes |= build_yahoo_routes([[batter], [pitcher]])

    league = import_yahoo_league(connected_client).json

    halves = [get_extra_asset(league, team["playerIds"][0]) for team in league["teams"]]
    assert [(half["position"], half["baseValue"], half["rosValue"]) for half in halves] == [
        ("DH", 5000, 4500),
        ("SP", 5000, 4500),
    ]


def test_baseball_lineups_use_the_providers_eligibility(connected_client, server, user):
    player = create_player(sport=Sport.MLB, name="Mookie Betts", position="SS")
    server.routes |= build_yahoo_routes([[build_yahoo_player(1, "Mookie Betts", "SS,OF")], []])
    league_id = UUID(import_yahoo_league(connected_client).json["id"])

    [asset] = load_league_snapshot(get_owned_league(user, league_id)).teams[0].players

    assert (asset.id, asset.eligible_positions) == (player.id, ("SS", "OF"))


def test_purge_removes_yahoo_data_and_nothing_else(app, connected_client, user, server):
    client = connected_client
    server.routes |= build_yahoo_routes(game_code="nfl")
    deleted_id = import_yahoo_league(client).json["id"]
    client.post("/trades", json=build_trade_body(leagueId=deleted_id))
    client.delete(f"/leagues/{deleted_id}")
    client.post("/trades", json=build_trade_body(leagueId=import_yahoo_league(client).json["id"]))
    manual_id = str(create_league(user).id)
    client.post("/trades", json=build_trade_body(leagueId=manual_id))

    result = app.test_cli_runner().invoke(args=["purge-yahoo"])

    assert result.output == "Deleted connections: 1\nDeleted leagues: 1\nDeleted trades: 2\n"
    assert [league["id"] for league in list_leagues(client)] == [manual_id]
    assert [trade["leagueId"] for trade in client.get("/trades").json["trades"]] == [manual_id]
    assert not is_connected(client)


def test_purge_removes_the_reports_on_yahoo_leagues_and_trades(app, client, user):
    league_id = create_league(user, provider=Provider.YAHOO).id
    trade_id = client.post("/trades", json=build_trade_body(leagueId=str(league_id))).json["id"]
    shared_fields = {"user_id": user.id, "kind": ReportKind.BREAKDOWN, "body": {}}
    db.session.add_all(
        [
            AiRequest(target_id="unsaved", league_id=league_id, **shared_fields),
            AiRequest(target_id=trade_id, **shared_fields),
            AiRequest(target_id="unrelated", **shared_fields),
        ]
    )
    db.session.commit()

    app.test_cli_runner().invoke(args=["purge-yahoo"])

    assert db.session.scalars(select(AiRequest.target_id)).all() == ["unrelated"]


def test_purge_removes_what_was_made_after_its_league_was_deleted(app, create_client, create_user):
    user = create_user(plan=Plan.PRO_MONTHLY)
    client = create_client(user)
    for provider in (Provider.YAHOO, Provider.SLEEPER):
        league_id = str(create_league(user, provider=provider).id)
        client.delete(f"/leagues/{league_id}")
        trade = build_trade_body(leagueId=league_id)
        assert client.post("/trades", json=trade).json["leagueProvider"] == provider
        assert post_request(client, "breakdown", provider, trade=trade).status_code == 202

    app.test_cli_runner().invoke(args=["purge-yahoo"])

    assert db.session.scalars(select(Trade.league_provider)).all() == ["sleeper"]
    assert db.session.scalars(select(AiRequest.target_id)).all() == ["sleeper"]
