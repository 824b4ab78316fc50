import hashlib
from collections import Counter
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from faircatch.accounts.models import SignInCode, User
from faircatch.accounts.tasks import delete_expired_credentials
from faircatch.database import db, get_utc_now
from tests.support import build_bearer_header, run_in_parallel

# Seven digits never equal a generated code.
WRONG_CODE = "0000000"


@pytest.fixture
def fail_attempts(verify_code):
    return lambda count: [verify_code(WRONG_CODE) for _ in range(count)]


def test_first_sign_in_creates_the_account(code, verify_code, anonymous_client):
    tokens = verify_code(code).json

    account = anonymous_client.get("/account", headers=build_bearer_header(tokens["accessToken"]))

    assert (account.json["id"], account.json["email"]) == (tokens["userId"], "ada@example.com")


def test_later_sign_in_uses_the_existing_account(code, verify_code, create_user):
    user = create_user(email="ada@example.com")

    assert verify_code(code).json["userId"] == str(user.id)


def test_requesting_a_code_creates_no_account(code):
    assert db.session.scalars(select(User)).all() == []


def test_stored_hash_is_keyed(code):
    stored_hash = db.session.scalar(select(SignInCode.code_hash))

    assert stored_hash not in {code, hashlib.sha256(code.encode()).hexdigest()}


def test_code_is_invalid_under_another_secret_key(code, verify_code, config):
    config.secret_key = type(config.secret_key)("another-secret-key-of-sufficient-length")

    assert verify_code(code).json["code"] == "invalid_code"


def test_code_works_once(code, verify_code):
    assert [verify_code(code).status_code for _ in range(2)] == [200, 400]


def test_parallel_uses_of_a_code_sign_in_once(code, verify_code):
    statuses = run_in_parallel(lambda: verify_code(code).status_code, 8)

    assert Counter(statuses) == {200: 1, 400: 7}


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(590, 200), (600, 400)])
def test_code_lasts_ten_minutes(code, verify_code, advance_time, age_seconds, expected_status):
    advance_time(timedelta(seconds=age_seconds))

    assert verify_code(code).status_code == expected_status


def test_resend_replaces_the_code(inbox, request_code, verify_code, monkeypatch):
    numbers = iter([42, 43])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    request_code()
    request_code()

    assert [verify_code(code).status_code for code in ("000042", "000043")] == [400, 200]


def test_parallel_first_requests_all_succeed(inbox, request_code):
    assert run_in_parallel(lambda: request_code().status_code, 5) == [204] * 5


def test_code_is_invalid_for_another_address(code, verify_code):
    assert verify_code(code, "grace@example.com").json["code"] == "invalid_code"


@pytest.mark.parametrize("template", [" {}{}\n", "{} {}", "{}-{}", "{}\u00a0{}\u200b"])
def test_pasted_code_is_accepted(code, verify_code, template):
    assert verify_code(template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        " Ada@Example.COM\n",
        "Ada <ada@example.com>",
        "mailto:ada@example.com",
        "\u202aada@example.com",
    ],
)
def test_spellings_of_an_address_share_its_code(code, verify_code, email):
    assert verify_code(code, email).status_code == 200


@pytest.mark.parametrize(
    "email", ["free@faircatch.test", "o'neil+ff@example.com", "ada@xn--bcher-kva.example.com"]
)
def test_unusual_valid_address_receives_its_code(inbox, request_code, email):
    request_code(email)

    assert inbox.messages[0]["To"] == email


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ada",
        "a@example.com,b@example.com",
        "a@example.com\nBcc: b@example.com",
        "a\x00@example.com",
        "\ud800@example.com",
        "a" * 300 + "@example.com",
        None,
        7,
    ],
)
def test_malformed_address_is_refused(request_code, email):
    assert request_code(email).status_code == 422


def test_responses_do_not_reveal_an_account(inbox, request_code, verify_code, user):
    def collect_responses(email):
        responses = [
            verify_code(WRONG_CODE, email),
            request_code(email),
            verify_code(WRONG_CODE, email),
        ]
        return [(response.status_code, response.data) for response in responses]

    assert collect_responses(user.email) == collect_responses("unknown@example.com")


def test_four_wrong_codes_do_not_lock(code, verify_code, fail_attempts):
    fail_attempts(4)

    assert verify_code(code).status_code == 200


def test_fifth_wrong_code_locks_for_fifteen_minutes(code, fail_attempts):
    response = fail_attempts(5)[-1]

    remaining_time = datetime.fromisoformat(response.json["retryAt"]) - get_utc_now()
    assert (response.status_code, response.json["code"]) == (429, "address_locked")
    assert timedelta(minutes=14) < remaining_time <= timedelta(minutes=15)


def test_lock_refuses_the_correct_code(code, verify_code, fail_attempts):
    fail_attempts(5)

    assert verify_code(code).json["code"] == "address_locked"


def test_lock_refuses_a_resend(code, inbox, request_code, fail_attempts):
    fail_attempts(5)

    assert request_code().json["code"] == "address_locked"
    assert len(inbox.messages) == 1


def test_resend_keeps_the_failure_count(code, request_code, fail_attempts):
    fail_attempts(3)
    request_code()

    assert fail_attempts(2)[-1].json["code"] == "address_locked"


def test_parallel_wrong_codes_are_all_counted(code, verify_code):
    error_codes = run_in_parallel(lambda: verify_code(WRONG_CODE).json["code"], 12)

    assert Counter(error_codes) == {"invalid_code": 4, "address_locked": 8}


def test_lock_ends_with_five_new_attempts(
    code, inbox, request_code, verify_code, fail_attempts, advance_time
):
    fail_attempts(5)
    advance_time(timedelta(minutes=15))
    request_code()
    fail_attempts(4)

    assert verify_code(inbox.get_last_code()).status_code == 200


def test_cleanup_deletes_only_expired_codes(code, request_code, advance_time):
    advance_time(timedelta(hours=1))
    request_code("grace@example.com")

    delete_expired_credentials.delay()

    assert db.session.scalars(select(SignInCode.email)).all() == ["grace@example.com"]


def test_cleanup_keeps_an_active_lock(code, request_code, fail_attempts, advance_time):
    advance_time(timedelta(minutes=9))
    fail_attempts(5)
    advance_time(timedelta(minutes=14))

    delete_expired_credentials.delay()

    assert request_code().json["code"] == "address_locked"
