"""Builds the development application: the production factory with fakes passed in."""

import logging

import structlog
from flask import Flask
from flask_cors import CORS

from dev.app_link_relay import relay_app_link
from dev.backends import Settings
from dev.fake_store import create_dev_services
from dev.sample_leagues import FLEAFLICKER_MLB_LEAGUE
from faircatch.app import create_app
from faircatch.config import Config

BASE_SETTINGS: Settings = {
    "secret_key": "a-secret-key-that-only-development-uses",
    "mail_server": "127.0.0.1",
    "mail_use_tls": False,
    "mail_default_sender": "Fair Catch <signin@faircatch.test>",
}
PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"


def build_fake_provider_settings(fakes_url: str, api_url: str) -> Settings:
    return {
        "sleeper_base_url": fakes_url,
        "fleaflicker_base_url": fakes_url,
        "fleaflicker_request_interval_seconds": 0,
        "mlb_reference_league_id": FLEAFLICKER_MLB_LEAGUE.external_id,
        "yahoo_login_base_url": fakes_url,
        "yahoo_api_base_url": fakes_url,
        "yahoo_client_id": "sample-client-id",
        "yahoo_client_secret": "sample-client-secret",
        "yahoo_redirect_uri": f"{api_url}/yahoo/callback",
    }


def create_dev_app(config: Config) -> Flask:
    app = create_app(config, create_dev_services(config))
    CORS(app, origins=PREVIEW_ORIGIN_PATTERN, expose_headers=["ETag", "Retry-After"], max_age=600)
    app.after_request(relay_app_link)
    return app


def configure_quiet_logging() -> None:
    """Log warnings and errors as text, with exception messages, so printed mail stays visible."""
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(message)s")
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    structlog.configure(
        processors=[structlog.processors.format_exc_info, structlog.processors.LogfmtRenderer()],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
