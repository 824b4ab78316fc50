"""The application factory."""

from pathlib import Path
from typing import Any

import orjson
from flask import Flask
from flask_smorest import Api
from werkzeug.middleware.proxy_fix import ProxyFix

from faircatch import health
from faircatch.accounts import routes as account_routes
from faircatch.activity_logging import register_request_logging
from faircatch.ai import routes as ai_routes
from faircatch.billing import routes as billing_routes
from faircatch.config import Config
from faircatch.context import CONFIG_KEY, SERVICES_KEY
from faircatch.database import db
from faircatch.errors import ErrorSchema, register_error_handlers
from faircatch.events import create_client_manager
from faircatch.extensions import jwt, limiter, mail, migrate, socketio
from faircatch.insights import routes as insight_routes
from faircatch.json_responses import FastResponseProvider
from faircatch.leagues import routes as league_routes
from faircatch.players import routes as player_routes
from faircatch.request_body import MAX_REQUEST_BYTES, register_request_body_checks
from faircatch.services import Services
from faircatch.task_queue import create_celery_app
from faircatch.trades import routes as trade_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

ROUTE_MODULES = [
    health,
    account_routes,
    player_routes,
    trade_routes,
    league_routes,
    insight_routes,
    billing_routes,
    ai_routes,
]


class FairCatchApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def create_app(config: Config, services: Services) -> Flask:
    app = Flask("faircatch", static_folder=None)
    app.json = FastResponseProvider(app)
    app.config.update(_build_flask_settings(config))
    app.extensions[CONFIG_KEY] = config
    app.extensions[SERVICES_KEY] = services

    register_request_logging(app)
    register_request_body_checks(app)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    mail.init_app(app)
    limiter.init_app(app)
    jwt.init_app(app)
    create_celery_app(app, config)
    socketio.init_app(
        app,
        async_mode="threading",
        transports=["websocket"],
        max_http_buffer_size=MAX_REQUEST_BYTES,
        client_manager=create_client_manager(config),
        # Sockets authenticate with a token, not a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count)  # type: ignore[method-assign]

    api = FairCatchApi(app)
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    for module in ROUTE_MODULES:
        api.register_blueprint(module.blueprint)
    # Registered last, so that they replace the handler that flask-smorest installs.
    register_error_handlers(app)
    return app


def _build_flask_settings(config: Config) -> dict[str, Any]:
    return {
        "SECRET_KEY": config.secret_key.get_secret_value(),
        "API_TITLE": "Fair Catch API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
        "SQLALCHEMY_DATABASE_URI": config.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            **config.database_engine_options,
            "hide_parameters": True,
            "json_deserializer": orjson.loads,
        },
        "MAIL_SERVER": config.mail_server,
        "MAIL_PORT": config.mail_port,
        "MAIL_USE_TLS": config.mail_use_tls,
        "MAIL_DEFAULT_SENDER": config.mail_default_sender,
        "MAIL_USERNAME": config.mail_username,
        "MAIL_PASSWORD": config.mail_password and config.mail_password.get_secret_value(),
        "RATELIMIT_STORAGE_URI": config.rate_limit_storage_url,
        "RATELIMIT_STORAGE_OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
        "RATELIMIT_KEY_PREFIX": config.redis_key_prefix,
        "RATELIMIT_STRATEGY": "moving-window",
        "RATELIMIT_HEADERS_ENABLED": True,
        # While Redis is unreachable, each process counts on its own.
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_SWALLOW_ERRORS": True,
    }
