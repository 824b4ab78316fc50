from datetime import UTC, datetime
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from faircatch.accounts.models import Plan
from faircatch.billing.errors import (
    InvalidPurchaseError,
    PurchasePendingError,
    StoreUnavailableError,
)
from faircatch.billing.google import SCOPE, GoogleVerifier
from faircatch.billing.verification import StoreSubscription
from tests.scripted_server import Reply

KEY = rsa.generate_private_key(65537, 2048)
ACCOUNT_ID = uuid4()
TOKEN = "abcdef.AO-J1Oy_x"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.faircatch/purchases"
READ_PATH = f"{PURCHASES_PATH}/subscriptionsv2/tokens/{TOKEN}"
ACKNOWLEDGE_PATH = f"{PURCHASES_PATH}/subscriptions/pro_yearly/tokens/{TOKEN}:acknowledge"
LINE_ITEM = {
    "productId": "pro_yearly",
    "expiryTime": "2028-01-01T00:00:00.000Z",
    "latestSuccessfulOrderId": "GPA.1",
}


def build_purchase(state="ACTIVE", **overrides):
    return {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(ACCOUNT_ID)},
        "lineItems": [LINE_ITEM],
        **overrides,
    }


@pytest.fixture
def verifier(server):
    server.routes["/token"] = {"access_token": "access-token", "expires_in": 3599}
    server.routes[READ_PATH] = build_purchase()
    return GoogleVerifier(
        package_name="app.faircatch",
        client_email="server@example.com",
        private_key=jwt.Key.load(KEY, "RS256"),
        base_url=server.url,
        token_url=f"{server.url}/token",
    )


def test_active_subscription_is_parsed(server, verifier):
    server.routes[READ_PATH] = build_purchase(linkedPurchaseToken="previous")

    assert verifier.fetch_subscription(TOKEN) == StoreSubscription(
        external_id=TOKEN,
        plan=Plan.PRO_YEARLY,
        is_active=True,
        billing_account_id=ACCOUNT_ID,
        payment_id="GPA.1",
        expires_at=datetime(2028, 1, 1, tzinfo=UTC),
        needs_acknowledgement=True,
        replaced_external_id="previous",
    )


def test_service_account_assertion_is_exchanged_for_the_bearer_token(server, verifier):
    verifier.fetch_subscription(TOKEN)

    exchange, read = server.requests
    assertion = exchange.form["assertion"]
    public_key = jwt.Key.load(KEY.public_key(), "RS256")
    claims = jwt.decode(assertion, public_key, ["RS256"], audience=verifier.token_url)
    assert (claims["iss"], claims["scope"]) == ("server@example.com", SCOPE)
    assert read.authorization.token == "access-token"


def test_access_token_is_reused(server, verifier):
    verifier.fetch_subscription(TOKEN)
    verifier.fetch_subscription(TOKEN)

    assert server.requested_paths.count("/token") == 1


@pytest.mark.parametrize(
    ("state", "is_active"),
    [
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("ON_HOLD", False),
        ("PAUSED", False),
        ("EXPIRED", False),
        ("A_FUTURE_STATE", False),
    ],
)
def test_state_decides_whether_the_subscription_is_active(server, verifier, state, is_active):
    server.routes[READ_PATH] = build_purchase(state)

    assert verifier.fetch_subscription(TOKEN).is_active is is_active


def test_pending_payment_is_reported(server, verifier):
    server.routes[READ_PATH] = build_purchase("PENDING", lineItems=[{"productId": "pro_yearly"}])

    with pytest.raises(PurchasePendingError):
        verifier.fetch_subscription(TOKEN)


def test_deferred_plan_change_keeps_the_paid_plan(server, verifier):
    server.routes[READ_PATH] = build_purchase(lineItems=[{"productId": "pro_monthly"}, LINE_ITEM])

    assert verifier.fetch_subscription(TOKEN).plan is Plan.PRO_YEARLY


def test_resubscription_in_the_play_store_names_the_earlier_account(server, verifier):
    purchase = build_purchase()
    identifiers = purchase.pop("externalAccountIdentifiers")
    purchase["outOfAppPurchaseContext"] = {"expiredExternalAccountIdentifiers": identifiers}
    server.routes[READ_PATH] = purchase

    assert verifier.fetch_subscription(TOKEN).billing_account_id == ACCOUNT_ID


@pytest.mark.parametrize(
    "reply",
    [
        Reply(400),
        Reply(404),
        Reply(410),
        build_purchase(lineItems=[{**LINE_ITEM, "productId": "x"}]),
    ],
)
def test_unknown_token_or_product_is_invalid(server, verifier, reply):
    server.routes[READ_PATH] = reply

    with pytest.raises(InvalidPurchaseError):
        verifier.fetch_subscription(TOKEN)


@pytest.mark.parametrize("proof", ["..", "a/b", "a:acknowledge", "a?b"])
def test_malformed_proof_is_never_sent(server, verifier, proof):
    with pytest.raises(InvalidPurchaseError):
        verifier.fetch_subscription(proof)

    assert server.requests == []


@pytest.mark.parametrize("path", ["/token", READ_PATH])
@pytest.mark.parametrize("reply", [Reply(403), Reply(503), Reply(200, "<html>"), {}])
def test_error_status_or_malformed_body_is_an_outage(server, verifier, path, reply):
    server.routes[path] = reply

    with pytest.raises(StoreUnavailableError):
        verifier.fetch_subscription(TOKEN)


def test_timeout_is_an_outage(server, verifier):
    server.routes[READ_PATH] = server.withhold_reply
    verifier.timeout_seconds = 0.2

    with pytest.raises(StoreUnavailableError):
        verifier.fetch_subscription(TOKEN)


def test_acknowledgement_is_posted_for_the_product(server, verifier):
    server.routes[ACKNOWLEDGE_PATH] = Reply(204)

    verifier.acknowledge_subscription(verifier.fetch_subscription(TOKEN))

    assert (server.requests[-1].method, server.requests[-1].path) == ("POST", ACKNOWLEDGE_PATH)


def test_rejected_acknowledgement_is_an_outage(server, verifier):
    server.routes[ACKNOWLEDGE_PATH] = Reply(500)
    subscription = verifier.fetch_subscription(TOKEN)

    with pytest.raises(StoreUnavailableError):
        verifier.acknowledge_subscription(subscription)
