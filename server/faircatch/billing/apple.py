"""Reads subscriptions from the App Store Server API."""

import re
from dataclasses import dataclass, field
from datetime import timedelta
from http import HTTPStatus
from typing import Any

import jwt
from pydantic import AwareDatetime
from requests import Request

from faircatch.billing.errors import InvalidPurchaseError, StoreUnavailableError
from faircatch.billing.store_requests import (
    STORE_TIMEOUT_SECONDS,
    StoreModel,
    parse_billing_account_id,
    translate_store_failures,
)
from faircatch.billing.verification import PLAN_BY_PRODUCT_ID, StoreSubscription
from faircatch.database import get_utc_now
from faircatch.providers.http import Deadline, ProviderResponse, send_request

TRANSACTION_ID_PATTERN = re.compile(r"[0-9]{1,32}")
TOKEN_LIFETIME = timedelta(minutes=5)
STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4
UNKNOWN_TRANSACTION_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND)


class LastTransaction(StoreModel):
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


class TransactionInfo(StoreModel):
    original_transaction_id: str
    transaction_id: str
    bundle_id: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: str | None = None


class RenewalInfo(StoreModel):
    grace_period_expires_date: AwareDatetime | None = None


@dataclass(frozen=True, kw_only=True)
class AppleVerifier:
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: jwt.Key = field(repr=False)
    base_url: str = "https://api.storekit.apple.com"
    sandbox_base_url: str = "https://api.storekit-sandbox.apple.com"
    timeout_seconds: float = STORE_TIMEOUT_SECONDS

    def fetch_subscription(self, proof: str) -> StoreSubscription:
        if not TRANSACTION_ID_PATTERN.fullmatch(proof):
            raise InvalidPurchaseError("The proof is not an App Store transaction ID.")
        with translate_store_failures():
            statuses = StatusResponse.model_validate(self._fetch_statuses(proof))
            # The response lists every subscription of the customer in this app.
            subscriptions = [
                subscription
                for group in statuses.data
                for transaction in group.last_transactions
                if (subscription := self._parse_transaction(transaction))
            ]
        if not subscriptions:
            raise InvalidPurchaseError("The customer has no subscription to a Pro product.")
        return max(
            subscriptions,
            key=lambda subscription: (
                subscription.external_id == proof,
                subscription.is_active,
                subscription.expires_at,
            ),
        )

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """The App Store has no server-side acknowledgement: the app finishes the transaction."""

    def _fetch_statuses(self, transaction_id: str) -> Any:
        deadline = Deadline.after(self.timeout_seconds)
        production = self._request_statuses(self.base_url, transaction_id, deadline)
        response = production
        # App Review and TestFlight buy in the sandbox. Production answers 404 for those
        # transactions, and 401 for every transaction until the app's first release.
        if production.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.UNAUTHORIZED):
            response = self._request_statuses(self.sandbox_base_url, transaction_id, deadline)
        if response.status_code not in UNKNOWN_TRANSACTION_STATUSES:
            return response.parse_json()
        if production.status_code == HTTPStatus.UNAUTHORIZED:
            raise StoreUnavailableError("The App Store rejected the server's credentials.")
        raise InvalidPurchaseError("The App Store does not know the transaction ID.")

    def _request_statuses(
        self, base_url: str, transaction_id: str, deadline: Deadline
    ) -> ProviderResponse:
        now = get_utc_now()
        claims = {
            "iss": self.issuer_id,
            "bid": self.bundle_id,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
        }
        token = jwt.encode(claims, self.private_key, "ES256", headers={"kid": self.key_id})
        url = f"{base_url}/inApps/v1/subscriptions/{transaction_id}"
        return send_request(Request("GET", url, {"Authorization": f"Bearer {token}"}), deadline)

    def _parse_transaction(self, last: LastTransaction) -> StoreSubscription | None:
        transaction = TransactionInfo.model_validate(_decode_payload(last.signed_transaction_info))
        plan = PLAN_BY_PRODUCT_ID.get(transaction.product_id)
        if plan is None or transaction.bundle_id != self.bundle_id:
            return None
        expires_at = transaction.expires_date
        if last.status == STATUS_GRACE_PERIOD:
            renewal = RenewalInfo.model_validate(_decode_payload(last.signed_renewal_info))
            expires_at = renewal.grace_period_expires_date or expires_at
        is_active = (
            last.status in (STATUS_ACTIVE, STATUS_GRACE_PERIOD) and not transaction.revocation_date
        )
        return StoreSubscription(
            external_id=transaction.original_transaction_id,
            plan=plan,
            is_active=is_active,
            billing_account_id=parse_billing_account_id(transaction.app_account_token),
            payment_id=transaction.transaction_id,
            paid_at=transaction.purchase_date,
            expires_at=expires_at,
        )


def _decode_payload(signed_payload: str) -> dict[str, Any]:
    # The payload comes from Apple's own host over TLS, never from the app, so TLS authenticates it.
    return jwt.decode(signed_payload, options={"verify_signature": False})
