"""Typed access to the arguments of `create_app` from inside an application context."""

from typing import TYPE_CHECKING

from flask import current_app

from faircatch.config import Config

if TYPE_CHECKING:
    from faircatch.services import Services

CONFIG_KEY = "faircatch.config"
SERVICES_KEY = "faircatch.services"


def get_config() -> Config:
    config: Config = current_app.extensions[CONFIG_KEY]
    return config


def get_services() -> "Services":
    services: Services = current_app.extensions[SERVICES_KEY]
    return services
