"""Settings, read from environment variables of the same names in upper case."""

from typing import Any, Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

# Each group is optional, but setting only a part of one is a mistake.
SETTING_GROUPS = (
    ("mail_username", "mail_password"),
    ("yahoo_client_id", "yahoo_client_secret", "yahoo_redirect_uri"),
    ("apple_issuer_id", "apple_key_id", "apple_private_key"),
    ("llm_base_url", "llm_model"),
)


class Config(BaseSettings):
    """A field without a default is required: the process does not start without it."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_engine_options: dict[str, Any] = {
        "pool_pre_ping": True,
        "pool_size": 10,
        "max_overflow": 10,
        "pool_timeout": 10,
        "connect_args": {"connect_timeout": 3, "tcp_user_timeout": 10_000},
    }
    secret_key: SecretStr = Field(min_length=32)
    # The number of reverse proxies whose X-Forwarded-For entries are trusted.
    trusted_proxy_count: int = 0

    redis_url: str
    # Separates deployments that share one Redis server.
    redis_key_prefix: str = "faircatch"
    rate_limit_storage_url: str = Field(default_factory=lambda fields: fields.get("redis_url"))
    socket_queue_url: str | None = Field(default_factory=lambda fields: fields.get("redis_url"))
    run_tasks_inline: bool = False

    mail_server: str
    mail_port: int
    mail_use_tls: bool
    mail_default_sender: str
    mail_username: str | None = None
    mail_password: SecretStr | None = None

    sleeper_base_url: str = "https://api.sleeper.app"
    fleaflicker_base_url: str = "https://www.fleaflicker.com"
    fleaflicker_request_interval_seconds: float = 0.7
    mlb_reference_league_id: str | None = None

    yahoo_client_id: str | None = None
    yahoo_client_secret: SecretStr | None = None
    yahoo_redirect_uri: str | None = None
    yahoo_login_base_url: str = "https://api.login.yahoo.com"
    yahoo_api_base_url: str = "https://fantasysports.yahooapis.com"

    apple_bundle_id: str = "app.faircatch"
    apple_issuer_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    google_package_name: str = "app.faircatch"
    google_service_account_json: SecretStr | None = None

    llm_base_url: str | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None

    @model_validator(mode="after")
    def validate_setting_groups(self) -> Self:
        for names in SETTING_GROUPS:
            if len({getattr(self, name) is None for name in names}) > 1:
                raise ValueError(f"{', '.join(names).upper()} must all be set, or none of them.")
        return self
