from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from faircatch.accounts.models import Plan
from faircatch.billing.apple import AppleVerifier
from faircatch.billing.errors import InvalidPurchaseError, StoreUnavailableError
from faircatch.billing.verification import StoreSubscription
from tests.scripted_server import Reply

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
KEY, PUBLIC_KEY = (jwt.Key.load(key, "ES256") for key in (PRIVATE_KEY, PRIVATE_KEY.public_key()))
ACCOUNT_ID = uuid4()
PRODUCTION_PATH = "/production/inApps/v1/subscriptions/2002"
SANDBOX_PATH = "/sandbox/inApps/v1/subscriptions/2002"
PAID_AT, EXPIRES_AT, GRACE_ENDS_AT = (datetime(2027, month, 1, tzinfo=UTC) for month in (1, 2, 3))


def build_statuses(status=1, **overrides):
    transaction = {
        "originalTransactionId": "1001",
        "transactionId": "2002",
        "bundleId": "app.faircatch",
        "productId": "pro_monthly",
        "purchaseDate": int(PAID_AT.timestamp() * 1000),
        "expiresDate": int(EXPIRES_AT.timestamp() * 1000),
        "appAccountToken": str(ACCOUNT_ID).upper(),
        **overrides,
    }
    renewal = {"gracePeriodExpiresDate": int(GRACE_ENDS_AT.timestamp() * 1000)}
    last_transaction = {
        "status": status,
        "signedTransactionInfo": jwt.encode(transaction, KEY, "ES256"),
        "signedRenewalInfo": jwt.encode(renewal, KEY, "ES256"),
    }
    return {"data": [{"lastTransactions": [last_transaction]}]}


@pytest.fixture
def verifier(server):
    return AppleVerifier(
        bundle_id="app.faircatch",
        issuer_id="issuer",
        key_id="key-id",
        private_key=KEY,
        base_url=f"{server.url}/production",
        sandbox_base_url=f"{server.url}/sandbox",
    )


def test_active_subscription_is_parsed(server, verifier):
    server.routes[PRODUCTION_PATH] = build_statuses()

    assert verifier.fetch_subscription("2002") == StoreSubscription(
        external_id="1001",
        plan=Plan.PRO_MONTHLY,
        is_active=True,
        billing_account_id=ACCOUNT_ID,
        payment_id="2002",
        paid_at=PAID_AT,
        expires_at=EXPIRES_AT,
    )


def test_request_is_signed_with_the_app_store_connect_key(server, verifier):
    server.routes[PRODUCTION_PATH] = build_statuses()

    verifier.fetch_subscription("2002")

    token = server.requests[0].authorization.token
    claims = jwt.decode(token, PUBLIC_KEY, ["ES256"], audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("issuer", "app.faircatch")
    assert jwt.get_unverified_header(token)["kid"] == "key-id"


@pytest.mark.parametrize("production_status", [401, 404])
def test_sandbox_transaction_is_found_by_fallback(server, verifier, production_status):
    server.routes = {PRODUCTION_PATH: Reply(production_status), SANDBOX_PATH: build_statuses()}

    assert verifier.fetch_subscription("2002").is_active


@pytest.mark.parametrize(
    "overrides", [{"status": 2}, {"status": 3}, {"status": 5}, {"revocationDate": 1799000000000}]
)
def test_expired_unpaid_or_refunded_subscription_is_inactive(server, verifier, overrides):
    server.routes[PRODUCTION_PATH] = build_statuses(**overrides)

    assert not verifier.fetch_subscription("2002").is_active


def test_grace_period_extends_the_expiry_time(server, verifier):
    server.routes[PRODUCTION_PATH] = build_statuses(status=4)

    assert verifier.fetch_subscription("2002").expires_at == GRACE_ENDS_AT


@pytest.mark.parametrize(
    "reply", [Reply(404), build_statuses(productId="coins"), build_statuses(bundleId="other.app")]
)
def test_unknown_transaction_product_or_app_is_invalid(server, verifier, reply):
    server.routes[PRODUCTION_PATH] = reply

    with pytest.raises(InvalidPurchaseError):
        verifier.fetch_subscription("2002")


@pytest.mark.parametrize("proof", ["../history/1", "12?x=1", "fake:pro_monthly"])
def test_malformed_proof_is_never_sent(server, verifier, proof):
    with pytest.raises(InvalidPurchaseError):
        verifier.fetch_subscription(proof)

    assert server.requests == []


@pytest.mark.parametrize(
    "reply",
    [
        Reply(401),
        Reply(429),
        Reply(500),
        Reply(200, "<html>"),
        {"data": None},
        build_statuses(expiresDate=None),
        {
            "data": [
                {
                    "lastTransactions": [
                        {"status": 1, "signedTransactionInfo": "x", "signedRenewalInfo": "x"}
                    ]
                }
            ]
        },
    ],
)
def test_error_status_or_malformed_body_is_an_outage(server, verifier, reply):
    server.routes[PRODUCTION_PATH] = reply

    with pytest.raises(StoreUnavailableError):
        verifier.fetch_subscription("2002")


def test_timeout_is_an_outage(server, verifier):
    server.routes[PRODUCTION_PATH] = server.trickle_reply

    with pytest.raises(StoreUnavailableError):
        replace(verifier, timeout_seconds=0.1).fetch_subscription("2002")
