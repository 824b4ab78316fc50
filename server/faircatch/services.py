"""The external services that `create_app` receives, so that an entry point can pass fakes."""

from collections.abc import Mapping
from dataclasses import dataclass

from faircatch.billing.verification import Store, StoreVerifier
from faircatch.config import Config


@dataclass(frozen=True)
class Services:
    store_verifiers: Mapping[Store, StoreVerifier]


def create_services(config: Config) -> Services:
    """Build the production implementations that `config` has credentials for."""
    return Services(store_verifiers={})
