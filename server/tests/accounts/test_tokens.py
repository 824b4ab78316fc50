from datetime import timedelta

import pytest
from flask_jwt_extended import decode_token
from sqlalchemy import func, select

from faircatch.accounts.models import TokenFamily
from faircatch.accounts.tasks import delete_expired_credentials
from faircatch.accounts.tokens import (
    REFRESH_TOKEN_LIFETIME,
    ROTATION_GRACE_PERIOD,
    start_token_family,
)
from faircatch.database import db
from tests.support import build_bearer_header, run_in_parallel


@pytest.fixture
def token(user):
    return start_token_family(user.id).refresh_token


@pytest.fixture
def refresh(create_client):
    return lambda token: create_client().post("/auth/refresh", headers=build_bearer_header(token))


@pytest.fixture
def sign_out(create_client):
    return lambda token: create_client().post("/auth/sign-out", headers=build_bearer_header(token))


def get_token_id(response):
    return decode_token(response.json["refreshToken"])["jti"]


def test_refresh_issues_a_working_access_token(token, refresh, anonymous_client, user):
    headers = build_bearer_header(refresh(token).json["accessToken"])

    assert anonymous_client.get("/account", headers=headers).json["email"] == user.email


def test_refresh_rotates_the_refresh_token(token, refresh):
    assert get_token_id(refresh(token)) != decode_token(token)["jti"]


def test_retry_after_a_lost_response_yields_the_same_successor(token, refresh, advance_time):
    lost_response = refresh(token)
    advance_time(ROTATION_GRACE_PERIOD - timedelta(minutes=1))

    retry_response = refresh(token)

    assert get_token_id(retry_response) == get_token_id(lost_response)
    assert refresh(retry_response.json["refreshToken"]).status_code == 200


def test_parallel_refreshes_share_one_successor(token, refresh):
    responses = run_in_parallel(lambda: refresh(token), 8)

    assert len({get_token_id(response) for response in responses}) == 1


def test_reuse_after_the_grace_period_revokes_the_family(token, refresh, advance_time):
    successor = refresh(token).json["refreshToken"]
    advance_time(ROTATION_GRACE_PERIOD + timedelta(seconds=1))

    assert [refresh(token).status_code, refresh(successor).status_code] == [401, 401]


def test_reuse_after_the_successor_was_used_revokes_the_family(token, refresh):
    newest_token = refresh(refresh(token).json["refreshToken"]).json["refreshToken"]

    assert [refresh(token).status_code, refresh(newest_token).status_code] == [401, 401]


def test_sign_out_revokes_the_whole_family(token, refresh, sign_out):
    successor = refresh(token).json["refreshToken"]

    sign_out(token)

    assert [refresh(token).status_code, refresh(successor).status_code] == [401, 401]


def test_sign_out_is_idempotent(token, sign_out):
    assert [sign_out(token).status_code for _ in range(2)] == [204, 204]


def test_sign_out_keeps_other_devices_signed_in(token, refresh, sign_out, user):
    other_token = start_token_family(user.id).refresh_token

    sign_out(token)

    assert refresh(other_token).status_code == 200


def test_account_deletion_revokes_refresh_tokens(token, refresh, client):
    client.delete("/account")

    assert refresh(token).status_code == 401


def test_access_token_cannot_refresh(user, refresh):
    assert refresh(start_token_family(user.id).access_token).status_code == 401


def test_unused_refresh_token_expires(token, refresh, advance_time):
    advance_time(REFRESH_TOKEN_LIFETIME)

    assert refresh(token).status_code == 401


def test_cleanup_deletes_only_expired_families(token, refresh, user, advance_time):
    advance_time(REFRESH_TOKEN_LIFETIME + timedelta(days=1))
    recent_token = start_token_family(user.id).refresh_token

    delete_expired_credentials.delay()

    assert db.session.scalar(select(func.count(TokenFamily.id))) == 1
    assert refresh(recent_token).status_code == 200
