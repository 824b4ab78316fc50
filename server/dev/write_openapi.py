"""Writes openapi.json from the routes' schemas. It opens no connection."""

import json
from pathlib import Path

from pydantic import SecretStr

from dev.application import BASE_SETTINGS
from dev.backends import Settings
from faircatch.app import create_app
from faircatch.config import Config
from faircatch.services import create_services

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
UNCONNECTED_SETTINGS: Settings = BASE_SETTINGS | {
    "secret_key": SecretStr(BASE_SETTINGS["secret_key"]),
    "database_url": "postgresql://unused",
    "mail_port": 0,
    "redis_url": "memory://",
    "socket_queue_url": None,
}


def render_openapi() -> str:
    # Unlike the constructor, `model_construct` does not read the environment.
    config = Config.model_construct(**UNCONNECTED_SETTINGS)
    app = create_app(config, create_services(config))
    document = app.extensions["flask-smorest"]["apis"][""]["ext_obj"].spec.to_dict()
    return json.dumps(document, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
