"""Requests that the Yahoo tests share."""

from itertools import count
from urllib.parse import parse_qsl, urlsplit

from pydantic import SecretStr

from tests.leagues.api import post_import
from tests.leagues.provider_routes import YAHOO_KEY

TOKEN_PATH = "/oauth2/get_token"


def configure_yahoo(config, server):
    """Make `server` issue the tokens access-1 and refresh-1, then access-2 and refresh-2."""
    config.yahoo_client_id = "client-id"
    config.yahoo_client_secret = SecretStr("client-secret")
    config.yahoo_redirect_uri = "https://api.faircatch.test/yahoo/callback"
    serial_numbers = count(1)

    def issue_tokens(_request):
        number = next(serial_numbers)
        return {"access_token": f"access-{number}", "refresh_token": f"refresh-{number}"}

    server.routes[TOKEN_PATH] = issue_tokens


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_sign_in(client):
    """Return the `state` of a new authorization URL."""
    return parse_query(client.post("/yahoo/authorize").json["authorizationUrl"])["state"]


def post_connection(client, state):
    return client.post("/yahoo/connection", json={"code": "code", "state": state})


def connect_yahoo(client):
    return post_connection(client, start_sign_in(client))


def import_yahoo_league(client):
    return post_import(client, "yahoo", YAHOO_KEY)


def is_connected(client):
    return client.get("/yahoo/status").json["isConnected"]
