from dataclasses import dataclass, field, replace

import pytest

from faircatch.billing.errors import InvalidPurchaseError
from faircatch.billing.verification import Store
from faircatch.context import SERVICES_KEY, get_services
from faircatch.database import db


@dataclass
class ScriptedVerifier:
    """`states` maps a proof to a StoreSubscription, or to the exception that reading it raises."""

    states: dict = field(default_factory=dict)
    read_count: int = 0
    on_acknowledge: object = lambda _subscription: None

    def fetch_subscription(self, proof):
        assert not db.session().in_transaction()
        self.read_count += 1
        state = self.states.get(proof, InvalidPurchaseError("Unknown proof."))
        if isinstance(state, Exception):
            raise state
        return state

    def acknowledge_subscription(self, subscription):
        self.on_acknowledge(subscription)


@pytest.fixture
def store(app):
    verifier = ScriptedVerifier()
    app.extensions[SERVICES_KEY] = replace(get_services(), store_verifiers={Store.APPLE: verifier})
    return verifier
