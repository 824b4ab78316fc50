import pytest
from pydantic import ValidationError

from dev.processes import build_environment
from faircatch.config import Config
from tests.support import run_flask_command

REQUIRED_NAMES = [
    "database_url",
    "redis_url",
    "secret_key",
    "mail_server",
    "mail_port",
    "mail_use_tls",
    "mail_default_sender",
]


@pytest.fixture
def load_config(base_settings, monkeypatch):
    def load(**overrides):
        for name, value in build_environment(base_settings | overrides).items():
            monkeypatch.setenv(name, value)
        return Config()

    return load


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_required_setting_has_no_default(load_config, name):
    with pytest.raises(ValidationError) as error:
        load_config(**{name: ""})

    assert error.value.errors()[0]["loc"] == (name,)


def test_short_secret_key_is_refused_without_being_quoted(load_config):
    with pytest.raises(ValidationError, match="secret_key") as error:
        load_config(secret_key="hunter2")

    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize(
    "name", ["apple_key_id", "llm_base_url", "mail_username", "yahoo_client_id"]
)
def test_incomplete_credentials_are_refused(load_config, name):
    with pytest.raises(ValidationError, match="must all be set"):
        load_config(**{name: "value"})


def test_production_entry_point_exits_and_names_the_missing_settings(base_settings):
    result = run_flask_command(base_settings | dict.fromkeys(REQUIRED_NAMES, ""), "routes")

    assert result.returncode != 0
    assert [name for name in REQUIRED_NAMES if name not in result.stderr] == []
