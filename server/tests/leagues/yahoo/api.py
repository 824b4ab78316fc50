"""Requests that the Yahoo tests share."""

from urllib.parse import parse_qsl, urlsplit

from tests.leagues.api import post_import
from tests.leagues.provider_routes import YAHOO_KEY

TOKEN_PATH = "/oauth2/get_token"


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
