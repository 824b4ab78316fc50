"""Runs one user's session against gunicorn and a Celery worker, and inspects all their output."""

import json
import re
import socket
from dataclasses import dataclass, field
from urllib.parse import urlsplit

import psycopg
import pytest
import requests

from dev.application import build_fake_provider_settings
from dev.backends import open_temporary_backend
from dev.fake_providers.server import create_fake_providers_app
from dev.fake_providers.yahoo_leagues import ACCESS_TOKEN_PREFIX, REFRESH_TOKEN_PREFIX
from dev.loopback import serve_http, serve_smtp
from dev.mail_inbox import Inbox
from dev.polling import wait_until
from dev.processes import run_production_api, run_production_worker
from tests.leagues.yahoo.api import parse_query
from tests.support import build_bearer_header, run_flask_command
from tests.trades.factories import build_trade_body

EMAIL = "ada.lovelace@example.com"


@dataclass
class Session:
    url: str
    secrets: set = field(default_factory=lambda: {EMAIL})
    headers: dict = field(default_factory=dict)
    request_ids: dict = field(default_factory=dict)
    output: str = ""

    def post(self, label, path, body, expected_status):
        response = requests.post(self.url + path, json=body, headers=self.headers)
        assert response.status_code == expected_status
        self.request_ids[label] = response.headers["X-Request-ID"]
        return response

    def list_records(self, label):
        records = map(json.loads, self.output.splitlines())
        return [item for item in records if item.get("request_id") == self.request_ids[label]]


def sign_in(session, inbox):
    inbox.reply = f"550 No mailbox {EMAIL}"
    session.post("refused mail", "/auth/request-code", {"email": EMAIL}, 503)
    inbox.reply = "250 OK"
    session.post("mail", "/auth/request-code", {"email": EMAIL}, 204)
    code = inbox.get_last_code()
    tokens = session.post("verify", "/auth/verify", {"email": EMAIL, "code": code}, 200).json()
    session.headers = build_bearer_header(tokens["accessToken"])
    session.secrets |= {code, tokens["accessToken"], tokens["refreshToken"]}


def connect_yahoo(session):
    url = session.post("authorize", "/yahoo/authorize", None, 200).json()["authorizationUrl"]
    callback_url = requests.post(url, {"decision": "agree"}, allow_redirects=False).next.url
    grant = parse_query(callback_url)
    requests.get(f"{session.url}/yahoo/callback", grant, allow_redirects=False)
    session.post("connect", "/yahoo/connection", grant, 200)
    session.secrets |= {*grant.values(), ACCESS_TOKEN_PREFIX, REFRESH_TOKEN_PREFIX}

    # gunicorn itself rejects, and logs, a malformed request line.
    address = urlsplit(session.url)
    with socket.create_connection((address.hostname, address.port)) as connection:
        connection.sendall(f"GET /yahoo/callback?code={grant['code']}\r\n\r\n".encode())
        assert b" 400 " in connection.recv(100)


def cause_exceptions(session, database, log_path):
    """Make a request and a task raise errors in which PostgreSQL quotes the user's row."""
    database.execute("UPDATE users SET plan = 'pro_monthly'")
    database.execute("ALTER TABLE users ADD CHECK (ai_uses_in_period = 0)")
    session.post("report", "/ai/breakdown", {"targetId": "a", "trade": build_trade_body()}, 202)
    wait_until(lambda: "task_failed" in log_path.read_text())

    database.execute("UPDATE users SET period_end = now()")
    database.execute("ALTER TABLE users ADD CHECK (plan <> 'free')")
    session.post("exception", "/ai/overview", {"targetId": "a"}, 500)


@pytest.fixture(scope="module")
def session(base_settings, tmp_path_factory):
    log_path, inbox = tmp_path_factory.mktemp("logs") / "output", Inbox()
    with (
        open_temporary_backend() as backend,
        psycopg.connect(backend["database_url"], autocommit=True) as database,
        serve_smtp(inbox) as mail_port,
        serve_http(create_fake_providers_app()) as fakes_url,
        log_path.open("ab") as log_file,
    ):
        settings = base_settings | backend | build_fake_provider_settings(fakes_url, fakes_url)
        settings["mail_port"] = mail_port
        output = {"stdout": log_file, "stderr": log_file}
        run_flask_command(settings, "db", "upgrade").check_returncode()
        with (
            run_production_worker(settings, **output),
            run_production_api(settings, **output) as url,
        ):
            session = Session(url)
            sign_in(session, inbox)
            connect_yahoo(session)
            cause_exceptions(session, database, log_path)
    session.output = log_path.read_text()
    return session


def test_every_line_is_a_json_record(session):
    for line in session.output.splitlines():
        assert json.loads(line).keys() >= {"event", "level", "timestamp"}


def test_every_request_is_logged_under_the_id_in_its_response(session):
    for label in session.request_ids:
        assert "request_completed" in [item["event"] for item in session.list_records(label)]


def test_task_is_logged_under_the_id_of_the_request_that_queued_it(session):
    task_names = {record.get("task") for record in session.list_records("report")}

    assert "faircatch.ai.tasks.generate_report" in task_names


@pytest.mark.parametrize("label", ["report", "exception"])
def test_unexpected_exception_is_logged_with_its_type_and_stack(session, label):
    [trace] = [item["exception"] for item in session.list_records(label) if "exception" in item]

    assert "CheckViolation" in trace
    assert "faircatch/billing/plans.py" in trace


def test_output_holds_no_code_token_or_address(session):
    # A six-digit code could also occur inside a timestamp or an ID.
    output = re.sub(r'"(timestamp|\w+_id)": "[^"]*"', "", session.output)

    assert [secret for secret in session.secrets if secret in output] == []
