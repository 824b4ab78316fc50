"""The external services that `create_app` receives, so that an entry point can pass fakes."""

from dataclasses import dataclass

from faircatch.config import Config


@dataclass(frozen=True)
class Services:
    pass


def create_services(config: Config) -> Services:
    """Build the production implementations that `config` has credentials for."""
    return Services()
