import pytest

from faircatch.database import get_utc_now


@pytest.fixture
def request_code(create_client):
    def post(email="ada@example.com"):
        return create_client().post("/auth/request-code", json={"email": email})

    return post


@pytest.fixture
def verify_code(create_client):
    def post(code, email="ada@example.com"):
        return create_client().post("/auth/verify", json={"email": email, "code": code})

    return post


@pytest.fixture
def code(inbox, request_code):
    """A valid code of ada@example.com."""
    request_code()
    return inbox.get_last_code()


@pytest.fixture
def advance_time(time_machine):
    return lambda duration: time_machine.move_to(get_utc_now() + duration)
