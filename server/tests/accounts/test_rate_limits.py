import logging
from datetime import timedelta


def test_spellings_of_an_address_share_one_request_limit(inbox, request_code):
    for _ in range(5):
        request_code("ada@example.com")

    response = request_code(" ADA@example.com")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0
    assert len(inbox.messages) == 5


def test_limit_of_one_address_does_not_affect_another(inbox, request_code):
    for _ in range(6):
        request_code()

    assert request_code("grace@example.com").status_code == 204


def test_address_receives_at_most_twenty_codes_a_day(inbox, request_code, advance_time):
    for _ in range(22):
        request_code()
        advance_time(timedelta(minutes=16))

    assert len(inbox.messages) == 20


def test_code_requests_are_limited_per_ip(inbox, request_code, anonymous_client):
    statuses = [request_code(f"user{index}@example.com").status_code for index in range(61)]
    other_ip_response = anonymous_client.post(
        "/auth/request-code",
        json={"email": "ada@example.com"},
        environ_overrides={"REMOTE_ADDR": "192.0.2.1"},
    )

    assert statuses == [204] * 60 + [429]
    assert other_ip_response.status_code == 204


def test_verification_is_limited_per_address(verify_code):
    error_codes = [verify_code("123456").json["code"] for _ in range(31)]

    assert error_codes == ["invalid_code"] * 30 + ["rate_limited"]


def test_verification_is_limited_per_ip(verify_code):
    statuses = [verify_code("1", f"user{index}@example.com").status_code for index in range(121)]

    assert statuses == [400] * 120 + [429]


def test_limiter_does_not_log_the_address(inbox, request_code, caplog):
    caplog.set_level(logging.INFO, logger="flask-limiter")
    for _ in range(6):
        request_code()

    assert "exceeded" in caplog.text
    assert "ada@" not in caplog.text
