"""A store verifier that accepts the proofs of the app's dev/billing.fake.ts.

The proof `fake:<plan ID>:<billing account ID>:<purchase time in epoch milliseconds>` holds the
whole subscription, so the API and the worker agree without shared state. It does not renew.
"""

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete

from faircatch.accounts.models import Plan, User
from faircatch.billing.errors import InvalidPurchaseError
from faircatch.billing.models import Subscription
from faircatch.billing.subscriptions import redeem_purchase
from faircatch.billing.verification import (
    PLAN_BY_PRODUCT_ID,
    Store,
    StoreSubscription,
)
from faircatch.config import Config
from faircatch.database import db, get_utc_now
from faircatch.services import Services, create_services

PROOF_PREFIX = "fake"
PERIOD_BY_PLAN = {Plan.PRO_MONTHLY: timedelta(days=30), Plan.PRO_YEARLY: timedelta(days=365)}


class FakeStoreVerifier:
    def fetch_subscription(self, proof: str) -> StoreSubscription:
        try:
            return _parse_proof(proof)
        except (KeyError, OSError, OverflowError, ValueError) as error:
            raise InvalidPurchaseError("The proof is not a fake store proof.") from error

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """The fake store requires no acknowledgement."""


def create_dev_services(config: Config) -> Services:
    """Build the production services, with the fake verifier in place of both stores."""
    verifiers = dict.fromkeys(Store, FakeStoreVerifier())
    return replace(create_services(config), store_verifiers=verifiers)


def build_proof(plan: Plan, billing_account_id: UUID, paid_at: datetime) -> str:
    return f"{PROOF_PREFIX}:{plan}:{billing_account_id}:{int(paid_at.timestamp() * 1000)}"


def subscribe_user(user: User, plan: Plan, use_count: int = 0) -> None:
    """Replace the subscriptions of `user` with one that starts now and has `use_count` uses.

    Requires the context of an application that was created with `create_dev_services`.
    """
    db.session.execute(delete(Subscription).filter_by(user_id=user.id))
    redeem_purchase(user, Store.APPLE, build_proof(plan, user.billing_account_id, get_utc_now()))
    user.ai_uses_in_period = use_count
    db.session.commit()


def _parse_proof(proof: str) -> StoreSubscription:
    prefix, product_id, billing_account_id, paid_at_ms = proof.split(":")
    if prefix != PROOF_PREFIX:
        raise ValueError(f"The proof does not start with {PROOF_PREFIX!r}.")
    plan = PLAN_BY_PRODUCT_ID[product_id]
    paid_at = datetime.fromtimestamp(int(paid_at_ms) / 1000, UTC)
    return StoreSubscription(
        external_id=proof,
        plan=plan,
        is_active=True,
        billing_account_id=UUID(billing_account_id),
        payment_id=paid_at_ms,
        paid_at=paid_at,
        expires_at=paid_at + PERIOD_BY_PLAN[plan],
    )
