import pytest

from dev.fake_store import build_proof, create_dev_services, subscribe_user
from faircatch.accounts.models import Plan
from faircatch.context import SERVICES_KEY
from faircatch.database import get_utc_now
from tests.billing.factories import get_plan_and_uses, post_purchase


@pytest.fixture(autouse=True)
def dev_services(app, config):
    app.extensions[SERVICES_KEY] = create_dev_services(config)


def test_fake_proof_grants_its_plan(user, client):
    proof = build_proof(Plan.PRO_YEARLY, user.billing_account_id, get_utc_now())

    assert post_purchase(client, proof).json["plan"] == "pro_yearly"


@pytest.mark.parametrize("proof", ["1000", "fake:free:x:1", f"fake:pro_yearly:x:{10**30}"])
def test_malformed_fake_proof_is_invalid(client, proof):
    assert post_purchase(client, proof).json["code"] == "purchase_invalid"


def test_subscribing_again_replaces_the_plan_and_the_use_count(user, client):
    subscribe_user(user, Plan.PRO_YEARLY, use_count=7)
    subscribe_user(user, Plan.PRO_MONTHLY, use_count=150)

    assert get_plan_and_uses(client) == ("pro_monthly", 150)
