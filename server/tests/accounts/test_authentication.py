import re
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest

from faircatch.accounts.authentication import POLICY_ATTRIBUTE
from faircatch.accounts.tokens import start_token_family
from tests.support import build_bearer_header

PATH_PARAMETER = re.compile(r"<(?:(\w+)(?:\((\w+).*?\))?:)?(\w+)>")


def list_operations(app):
    """Return (method, rule, policy) for every route."""
    return [
        (method, rule.rule, getattr(app.view_functions[rule.endpoint], POLICY_ATTRIBUTE, None))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def build_example_path(rule):
    """Fill each parameter with the first choice of its `any` converter, or with a UUID."""
    return PATH_PARAMETER.sub(lambda match: match[2] or str(uuid4()), rule)


def assert_unauthorized(response):
    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_every_route_declares_a_policy(app):
    assert [rule for _method, rule, policy in list_operations(app) if policy is None] == []


def test_every_protected_route_refuses_a_request_without_a_token(app, anonymous_client):
    statuses = {
        (method, rule): anonymous_client.open(build_example_path(rule), method=method).status_code
        for method, rule, policy in list_operations(app)
        if policy != "anonymous"
    }

    assert set(statuses.values()) == {401}, statuses


def test_openapi_declares_security_on_exactly_the_protected_routes(app):
    paths = app.extensions["flask-smorest"]["apis"][""]["ext_obj"].spec.to_dict()["paths"]

    for method, rule, policy in list_operations(app):
        operation = paths[PATH_PARAMETER.sub(r"{\3}", rule)][method.lower()]
        assert ("security" in operation) == (policy != "anonymous"), rule


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a b", "Bearer a.b.c", "Bearer é", "Basic YTpi"]
)
def test_malformed_header_is_unauthorized(anonymous_client, header):
    assert_unauthorized(anonymous_client.get("/account", headers={"Authorization": header}))


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_unauthorized(
    anonymous_client, user, key, algorithm
):
    token = jwt.encode({"sub": str(user.id), "type": "access"}, key, algorithm)

    assert_unauthorized(anonymous_client.get("/account", headers=build_bearer_header(token)))


def test_access_token_expires_after_fifteen_minutes(anonymous_client, user, advance_time):
    token = start_token_family(user.id).access_token
    advance_time(timedelta(minutes=15))

    assert_unauthorized(anonymous_client.get("/account", headers=build_bearer_header(token)))


def test_refresh_token_is_not_an_access_token(anonymous_client, user):
    token = start_token_family(user.id).refresh_token

    assert_unauthorized(anonymous_client.get("/account", headers=build_bearer_header(token)))


def test_token_of_a_deleted_user_is_unauthorized(client):
    client.delete("/account")

    assert_unauthorized(client.get("/account"))
