import json
import os
import re
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial

import pytest
import requests

from dev.polling import wait_until
from dev.processes import SERVER_DIRECTORY
from tests.support import reserve_closed_port

COMMAND = [sys.executable, "-m", "dev"]
TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class DevServer:
    process: subprocess.Popen
    api_url: str
    fakes_url: str

    def wait_for_mail(self, email):
        list_messages = partial(requests.get, f"{self.fakes_url}/mail", {"to": email})
        wait_until(lambda: list_messages().json())
        return list_messages().json()[0]

    def fetch_account(self, email):
        """Sign in with the mailed code, and return the account."""
        requests.post(f"{self.api_url}/auth/request-code", json={"email": email})
        code = re.search(r"\d{6}", self.wait_for_mail(email)["text"])[0]
        tokens = requests.post(f"{self.api_url}/auth/verify", json={"email": email, "code": code})
        headers = {"Authorization": f"Bearer {tokens.json()['accessToken']}"}
        return requests.get(f"{self.api_url}/account", headers=headers).json()


def build_environment(**overrides):
    sample_mode = {"LIVE_PROVIDERS": "", "PROVIDER_RECORDINGS_DIRECTORY": ""}
    return os.environ | sample_mode | {"API_PORT": "0", "FAKE_PROVIDERS_PORT": "0"} | overrides


@contextmanager
def start_dev_server(mode, **environment):
    with subprocess.Popen(
        [*COMMAND, mode],
        cwd=SERVER_DIRECTORY,
        env=build_environment(**environment),
        stdout=subprocess.PIPE,
        text=True,
        start_new_session=True,
    ) as process:
        try:
            urls = (match[0] for line in process.stdout if (match := re.search(r"http\S+", line)))
            yield DevServer(process, api_url=next(urls), fakes_url=next(urls))
        finally:
            process.terminate()
            process.communicate(timeout=TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def closed_urls():
    """DATABASE_URL and REDIS_URL for a port that this test holds and does not listen on."""
    with reserve_closed_port() as port:
        address = f"127.0.0.1:{port}"
        yield {"DATABASE_URL": f"postgresql://{address}/dev", "REDIS_URL": f"redis://{address}"}


@pytest.fixture(scope="module")
def memory_server(closed_urls):
    with start_dev_server("--memory", **closed_urls) as server:
        yield server


@pytest.mark.parametrize(
    ("sport", "expected_name"), [("NFL", "Bijan Robinson"), ("MLB", "Shohei Ohtani")]
)
def test_sample_players_have_30_days_of_history(memory_server, sport, expected_name):
    response = requests.get(f"{memory_server.api_url}/players", {"sport": sport})

    best_player = response.json()["players"][0]

    assert (best_player["name"], len(best_player["trend30d"])) == (expected_name, 30)


@pytest.mark.parametrize(
    ("name", "plan", "use_count"),
    [("free", "free", 0), ("pro", "pro_monthly", 0), ("limit", "pro_monthly", 150)],
)
def test_each_test_login_has_its_plan(memory_server, name, plan, use_count):
    account = memory_server.fetch_account(f"{name}@faircatch.test")

    assert (account["plan"], account["aiUsesInPeriod"]) == (plan, use_count)


def test_memory_mode_serves_concurrent_sign_ins(memory_server):
    emails = [f"user{index}@faircatch.test" for index in range(12)]

    with ThreadPoolExecutor(len(emails)) as executor:
        accounts = list(executor.map(memory_server.fetch_account, emails))

    assert [account["email"] for account in accounts] == emails


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8099", True), ("https://example.com", False)]
)
def test_only_a_local_preview_passes_cors(memory_server, origin, is_allowed):
    response = requests.get(f"{memory_server.api_url}/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_yahoo_callback_page_holds_the_app_link_as_one_string(memory_server):
    query = {"code": "</script>", "state": "a"}

    response = requests.get(f"{memory_server.api_url}/yahoo/callback", query, allow_redirects=False)

    link = json.loads(re.search(r"const link = (.+);", response.text)[1])
    assert (response.status_code, link) == (200, "faircatch://yahoo?code=%3C%2Fscript%3E&state=a")


def test_temporary_mode_runs_a_worker_and_stops_it_on_sigterm():
    with start_dev_server("--temporary") as server:
        assert server.fetch_account("free@faircatch.test")["plan"] == "free"

    assert server.process.returncode == 0
    with pytest.raises(ProcessLookupError):
        os.killpg(server.process.pid, 0)


@pytest.mark.parametrize(
    ("variable", "server_name"), [("DATABASE_URL", "PostgreSQL"), ("REDIS_URL", "Redis")]
)
def test_missing_server_is_reported_in_one_line(closed_urls, variable, server_name):
    environment = build_environment(**{variable: closed_urls[variable]})

    result = subprocess.run(
        [*COMMAND, "--temporary"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith(f"Cannot use {server_name}.")
