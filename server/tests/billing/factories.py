"""Store states and the requests that redeem them."""

from datetime import timedelta

from faircatch.accounts.locking import lock_user
from faircatch.accounts.models import Plan
from faircatch.billing.plans import count_use
from faircatch.billing.verification import StoreSubscription
from faircatch.database import db, get_utc_now

PROOF = "1000"


def build_state(user, *, expires_in=timedelta(days=30), **overrides):
    defaults = {
        "external_id": PROOF,
        "plan": Plan.PRO_MONTHLY,
        "is_active": True,
        "billing_account_id": user.billing_account_id,
        "payment_id": "payment-1",
        "expires_at": get_utc_now() + expires_in,
    }
    return StoreSubscription(**{**defaults, **overrides})


def post_purchase(client, proof=PROOF, store="apple"):
    return client.post("/billing/purchases", json={"store": store, "proof": proof})


def spend_uses(user, use_count):
    for _ in range(use_count):
        count_use(lock_user(user.id))
        db.session.commit()


def get_plan_and_uses(client):
    account = client.get("/account").json
    return account["plan"], account["aiUsesInPeriod"]
