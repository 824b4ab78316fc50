"""Sockets connect to a gunicorn process. This process emits, so events travel through Redis."""

from contextlib import ExitStack

import pytest
import socketio
from sqlalchemy import text

from dev.polling import wait_until
from dev.processes import run_production_api
from faircatch.accounts.tokens import start_token_family
from faircatch.database import db
from faircatch.events import Event, emit_to_all
from tests.trades.factories import build_trade_body


@pytest.fixture(scope="module")
def server_url(session_app, base_settings):
    with run_production_api(base_settings) as url:
        yield url


@pytest.fixture
def connect_socket(app, server_url):
    """Return a function that connects a socket and returns the list of events that it receives."""
    with ExitStack() as cleanup:

        def connect(auth):
            events = []
            socket = socketio.Client(reconnection=False, handle_sigint=False)
            socket.on("*", events.append)
            socket.on("connect_error", lambda error: events.append(error["message"]))
            socket.on("connect", lambda: events.append("connect"))
            socket.connect(server_url, auth=auth, transports=["websocket"], wait=False)
            cleanup.callback(socket.eio.disconnect, abort=True)
            wait_until(lambda: events)
            return events

        yield connect


@pytest.fixture
def connect_user(connect_socket):
    def connect(user):
        events = connect_socket({"token": start_token_family(user.id).access_token})
        wait_for_broadcast(events)
        return events

    return connect


def wait_for_broadcast(events):
    """Broadcast until `events` receives it: a server subscribes to Redis on its first socket."""
    previous_count = events.count("values_updated")

    def broadcast_and_check():
        emit_to_all(Event.VALUES_UPDATED)
        return events.count("values_updated") > previous_count

    wait_until(broadcast_and_check)


def test_save_reaches_only_the_sockets_of_its_user(
    connect_socket, connect_user, client, user, create_user
):
    own_sockets = [connect_user(user), connect_user(user)]
    other_sockets = [connect_user(create_user()), connect_socket(None)]

    client.post("/trades", json=build_trade_body())

    wait_until(lambda: all("trades_updated" in events for events in own_sockets))
    for events in other_sockets:
        wait_for_broadcast(events)
        assert "trades_updated" not in events


@pytest.mark.parametrize("auth", [None, {"token": None}])
def test_socket_without_a_token_receives_broadcasts(connect_socket, auth):
    events = connect_socket(auth)

    wait_for_broadcast(events)

    assert set(events) == {"connect", "values_updated"}


def test_account_deletion_notifies_the_other_devices(connect_user, client, user):
    events = connect_user(user)

    client.delete("/account")

    wait_until(lambda: "account_updated" in events)


@pytest.mark.parametrize("token", ["not-a-token", "", 7, "\ud800"])
def test_invalid_token_is_refused(connect_socket, token):
    assert connect_socket({"token": token}) == ["unauthorized"]


def test_refresh_token_is_refused(connect_socket, user):
    assert connect_socket({"token": start_token_family(user.id).refresh_token}) == ["unauthorized"]


def test_socket_connects_while_the_database_does_not_answer(connect_socket, user):
    token = start_token_family(user.id).access_token
    db.session.execute(text("LOCK TABLE users"))

    assert connect_socket({"token": token}) == ["connect"]
