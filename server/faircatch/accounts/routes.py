"""HTTP routes of sign-in, tokens and the account."""

from typing import Any

from flask import request
from flask_smorest import Blueprint

from faircatch.accounts import service, sign_in, tokens
from faircatch.accounts.authentication import (
    allow_anonymous,
    get_current_user,
    get_refresh_token,
    require_refresh_token,
    require_user,
)
from faircatch.accounts.schemas import (
    AccountSchema,
    CodeRequestSchema,
    CodeVerificationSchema,
    TokenPairSchema,
    normalize_email,
)
from faircatch.extensions import limiter

blueprint = Blueprint("accounts", __name__)

CODE_REQUEST_LIMIT_PER_ADDRESS = "5 per 15 minutes; 20 per day"
VERIFICATION_LIMIT_PER_ADDRESS = "30 per 15 minutes; 100 per day"
# Mobile carriers put many phones behind one IP address.
CODE_REQUEST_LIMIT_PER_IP = "60 per 10 minutes; 500 per day"
VERIFICATION_LIMIT_PER_IP = "120 per 10 minutes; 1000 per day"


def compute_address_key() -> str:
    """Return the rate limit key of a validated body. It is hashed because the limiter logs it."""
    return sign_in.compute_keyed_hash("rate-limit", normalize_email(request.get_json()["email"]))


@blueprint.post("/auth/request-code")
@allow_anonymous
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(204)
@limiter.limit(CODE_REQUEST_LIMIT_PER_IP)
@limiter.limit(CODE_REQUEST_LIMIT_PER_ADDRESS, key_func=compute_address_key)
def request_code(body: dict[str, str]) -> None:
    """Mail a sign-in code to an address, whether or not it has an account."""
    sign_in.send_code(body["email"])


@blueprint.post("/auth/verify")
@allow_anonymous
@blueprint.arguments(CodeVerificationSchema)
@blueprint.response(200, TokenPairSchema)
@limiter.limit(VERIFICATION_LIMIT_PER_IP)
@limiter.limit(VERIFICATION_LIMIT_PER_ADDRESS, key_func=compute_address_key)
def verify_code(body: dict[str, str]) -> tokens.TokenPair:
    """Exchange a sign-in code for tokens. The first sign-in creates the account."""
    return sign_in.verify_code(body["email"], body["code"])


@blueprint.post("/auth/refresh")
@require_refresh_token
@blueprint.response(200, TokenPairSchema)
def refresh_tokens() -> tokens.TokenPair:
    """Exchange the refresh token, sent as the bearer token, for new tokens."""
    return tokens.rotate_refresh_token(get_refresh_token())


@blueprint.post("/auth/sign-out")
@require_refresh_token
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the family of the refresh token that is sent as the bearer token."""
    tokens.revoke_token_family(get_refresh_token().family_id)


@blueprint.get("/account")
@require_user
@blueprint.response(200, AccountSchema)
def get_account() -> dict[str, Any]:
    """Return the user's address, plan and AI usage."""
    return service.describe_account(get_current_user())


@blueprint.delete("/account")
@require_user
@blueprint.response(204)
def delete_account() -> None:
    """Delete the user and all of the user's data."""
    service.delete_user(get_current_user())
