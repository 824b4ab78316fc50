"""Access tokens, and refresh tokens that rotate within a revocable family."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

import structlog
from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete

from faircatch.accounts.models import TokenFamily
from faircatch.database import db, get_utc_now
from faircatch.errors import UnauthorizedError

logger = structlog.get_logger()

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Counted from the last rotation, and longer than an off-season.
REFRESH_TOKEN_LIFETIME = timedelta(days=270)
ROTATION_GRACE_PERIOD = timedelta(hours=2)


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str
    user_id: UUID


@dataclass(frozen=True)
class RefreshToken:
    """The claims of a refresh token that has a valid signature but may be revoked."""

    id: UUID
    family_id: UUID


def decode_access_token(encoded_token: str) -> UUID:
    """Return the ID of the token's user."""
    return UUID(_decode_claims(encoded_token, "access")["sub"])


def decode_refresh_token(encoded_token: str) -> RefreshToken:
    claims = _decode_claims(encoded_token, "refresh")
    return RefreshToken(id=UUID(claims["jti"]), family_id=UUID(claims["family"]))


def start_token_family(user_id: UUID) -> TokenPair:
    """Issue the first tokens of a sign-in, and commit."""
    family = TokenFamily(user_id=user_id)
    db.session.add(family)
    db.session.commit()
    return _encode_token_pair(family)


def rotate_refresh_token(token: RefreshToken) -> TokenPair:
    """Replace `token` with its successor.

    The replaced token yields the same successor during ROTATION_GRACE_PERIOD, so a lost response
    or a concurrent refresh is harmless. Any other reuse indicates a copy and revokes the family.
    """
    family = db.session.get(TokenFamily, token.family_id, with_for_update=True)
    if family is None:
        raise UnauthorizedError("The refresh token is revoked.")

    now = get_utc_now()
    if token.id == family.current_token_id:
        family.previous_token_id = token.id
        family.current_token_id = uuid4()
        family.rotated_at = now
    elif token.id != family.previous_token_id or now > family.rotated_at + ROTATION_GRACE_PERIOD:
        logger.warning("refresh_token_reused", user_id=str(family.user_id))
        revoke_token_family(family.id)
        raise UnauthorizedError("The refresh token was already used; its family is revoked.")
    db.session.commit()
    return _encode_token_pair(family)


def revoke_token_family(family_id: UUID) -> None:
    db.session.execute(delete(TokenFamily).where(TokenFamily.id == family_id))
    db.session.commit()


def delete_expired_token_families() -> None:
    # A token that is reissued during the grace period expires that much later.
    cutoff = get_utc_now() - REFRESH_TOKEN_LIFETIME - ROTATION_GRACE_PERIOD
    db.session.execute(delete(TokenFamily).where(TokenFamily.rotated_at < cutoff))
    db.session.commit()


def _encode_token_pair(family: TokenFamily) -> TokenPair:
    identity = str(family.user_id)
    return TokenPair(
        access_token=create_access_token(identity, expires_delta=ACCESS_TOKEN_LIFETIME),
        refresh_token=create_refresh_token(
            identity,
            expires_delta=REFRESH_TOKEN_LIFETIME,
            additional_claims={"jti": str(family.current_token_id), "family": str(family.id)},
        ),
        user_id=family.user_id,
    )


def _decode_claims(encoded_token: str, expected_type: str) -> dict[str, Any]:
    try:
        claims: dict[str, Any] = decode_token(encoded_token)
    except (PyJWTError, JWTExtendedException, UnicodeError) as error:
        raise UnauthorizedError("The token is invalid or expired.") from error
    if claims["type"] != expected_type:
        raise UnauthorizedError(f"The token's type is {claims['type']}; expected {expected_type}.")
    return claims
