"""HTTP routes of purchases."""

from typing import Any

from flask_smorest import Blueprint

from faircatch.accounts.authentication import (
    get_current_user,
    get_user_rate_limit_key,
    require_user,
)
from faircatch.accounts.schemas import AccountSchema
from faircatch.accounts.service import describe_account
from faircatch.billing.schemas import PurchaseInputSchema
from faircatch.billing.subscriptions import redeem_purchase
from faircatch.extensions import limiter

blueprint = Blueprint("billing", __name__)

# Each request reads a store's API, whose quota all users share.
PURCHASE_LIMIT_PER_USER = "30 per 10 minutes"


@blueprint.post("/billing/purchases")
@require_user
@blueprint.arguments(PurchaseInputSchema)
@blueprint.response(200, AccountSchema)
@limiter.limit(PURCHASE_LIMIT_PER_USER, key_func=get_user_rate_limit_key)
def create_purchase(body: dict[str, Any]) -> dict[str, Any]:
    """Verify a new or restored purchase with its store, and grant its plan."""
    user = get_current_user()
    redeem_purchase(user, body["store"], body["proof"])
    return describe_account(user)
