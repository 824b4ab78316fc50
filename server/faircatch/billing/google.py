"""Reads and acknowledges subscriptions with the Google Play Developer API."""

import re
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from http import HTTPStatus

import jwt
from pydantic import AwareDatetime, BaseModel, SecretStr
from requests import Request

from faircatch.billing.errors import (
    InvalidPurchaseError,
    PurchasePendingError,
    StoreUnavailableError,
)
from faircatch.billing.store_requests import (
    STORE_TIMEOUT_SECONDS,
    StoreModel,
    parse_billing_account_id,
    translate_store_failures,
)
from faircatch.billing.verification import PLAN_BY_PRODUCT_ID, StoreSubscription
from faircatch.database import get_utc_now
from faircatch.providers.http import Deadline, ProviderResponse, send_request

# The token becomes a URL path segment, so it cannot be "." or "..", or hold a delimiter.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=10)
TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
STATE_PENDING = "SUBSCRIPTION_STATE_PENDING"
# A canceled subscription stays paid for until its expiry time.
ACTIVE_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


class ServiceAccount(BaseModel, hide_input_in_errors=True):
    client_email: str
    private_key: SecretStr


class TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


class AccountIdentifiers(StoreModel):
    obfuscated_external_account_id: str | None = None


class OutOfAppContext(StoreModel):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class LineItem(StoreModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers | None = None
    out_of_app_purchase_context: OutOfAppContext = OutOfAppContext()


@dataclass(kw_only=True)
class GoogleVerifier:
    package_name: str
    client_email: str
    private_key: jwt.Key = field(repr=False)
    base_url: str = "https://androidpublisher.googleapis.com"
    token_url: str = "https://oauth2.googleapis.com/token"
    timeout_seconds: float = STORE_TIMEOUT_SECONDS
    # The access token and its expiry time, in one attribute so that threads see a matching pair.
    _cached_token: tuple[str, datetime] | None = field(default=None, init=False, repr=False)

    def fetch_subscription(self, proof: str) -> StoreSubscription:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(proof):
            raise InvalidPurchaseError("The proof is not a Google Play purchase token.")
        with translate_store_failures():
            response = self._send("GET", f"subscriptionsv2/tokens/{proof}")
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                raise InvalidPurchaseError("Google Play does not know the purchase token.")
            purchase = SubscriptionPurchase.model_validate(response.parse_json())
        return _parse_purchase(purchase, proof)

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        path = f"subscriptions/{subscription.plan}/tokens/{subscription.external_id}:acknowledge"
        with translate_store_failures():
            status_code = self._send("POST", path).status_code
        if status_code not in (HTTPStatus.OK, HTTPStatus.NO_CONTENT):
            raise StoreUnavailableError(f"The acknowledgement has status {status_code}.")

    def _send(self, method: str, path: str) -> ProviderResponse:
        deadline = Deadline.after(self.timeout_seconds)
        application_url = f"{self.base_url}/androidpublisher/v3/applications/{self.package_name}"
        headers = {"Authorization": f"Bearer {self._get_access_token(deadline)}"}
        request = Request(method, f"{application_url}/purchases/{path}", headers)
        response = send_request(request, deadline)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._cached_token = None
        return response

    def _get_access_token(self, deadline: Deadline) -> str:
        now, cached_token = get_utc_now(), self._cached_token
        if cached_token and now < cached_token[1]:
            return cached_token[0]
        claims = {
            "iss": self.client_email,
            "aud": self.token_url,
            "scope": SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self.private_key, "RS256"),
        }
        response = send_request(Request("POST", self.token_url, data=form), deadline)
        token = TokenResponse.model_validate(response.parse_json())
        self._cached_token = (token.access_token, now + token.expires_in - TOKEN_EXPIRY_MARGIN)
        return token.access_token


def _parse_purchase(purchase: SubscriptionPurchase, purchase_token: str) -> StoreSubscription:
    if purchase.subscription_state == STATE_PENDING:
        raise PurchasePendingError("Google Play has not received the payment yet.")
    # A deferred plan change adds a line item that has no expiry time until it takes effect.
    paid_items = [
        (item.expiry_time, item)
        for item in purchase.line_items
        if item.expiry_time and item.product_id in PLAN_BY_PRODUCT_ID
    ]
    if not paid_items:
        raise InvalidPurchaseError("The purchase holds no paid Pro product.")
    expires_at, item = max(paid_items, key=lambda pair: pair[0])
    identifiers = (
        purchase.external_account_identifiers
        or purchase.out_of_app_purchase_context.expired_external_account_identifiers
    )
    return StoreSubscription(
        external_id=purchase_token,
        plan=PLAN_BY_PRODUCT_ID[item.product_id],
        is_active=purchase.subscription_state in ACTIVE_STATES,
        billing_account_id=parse_billing_account_id(identifiers.obfuscated_external_account_id),
        payment_id=item.latest_successful_order_id or item.product_id,
        expires_at=expires_at,
        needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        replaced_external_id=purchase.linked_purchase_token,
    )
