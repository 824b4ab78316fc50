"""The interface to a store, and the state that a store reports for one subscription."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from faircatch.accounts.models import Plan

PLAN_BY_PRODUCT_ID = {"pro_monthly": Plan.PRO_MONTHLY, "pro_yearly": Plan.PRO_YEARLY}


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True, slots=True)
class StoreSubscription:
    # Stable across renewals, and accepted by `fetch_subscription` as a proof.
    external_id: str
    plan: Plan
    # False when expired, refunded, paused, or unpaid after the store's grace period.
    is_active: bool
    # None for a purchase made outside the app, such as a redeemed offer code.
    billing_account_id: UUID | None
    # Changes with each successful payment.
    payment_id: str
    expires_at: datetime
    paid_at: datetime | None = None
    needs_acknowledgement: bool = False
    replaced_external_id: str | None = None


class StoreVerifier(Protocol):
    def fetch_subscription(self, proof: str) -> StoreSubscription:
        """Read the current state of the subscription that `proof` identifies.

        Raises:
            InvalidPurchaseError: the store has no subscription to a Pro product for `proof`.
            PurchasePendingError: the first payment is not complete.
            StoreUnavailableError: the store gave no usable response.
        """

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """Confirm to the store that the plan was granted.

        Raises:
            StoreUnavailableError: the store did not accept the confirmation.
        """
