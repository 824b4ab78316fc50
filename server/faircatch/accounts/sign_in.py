"""Sign-in by e-mail code. Nothing reads `users` until a code has been verified."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from faircatch.accounts.errors import AddressLockedError, InvalidCodeError
from faircatch.accounts.mail import send_sign_in_mail
from faircatch.accounts.models import SignInCode, User
from faircatch.accounts.tokens import TokenPair, start_token_family
from faircatch.context import get_config
from faircatch.database import db, get_utc_now

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPT_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)


def compute_keyed_hash(*parts: str) -> str:
    """Return an HMAC of `parts`. An unkeyed hash of six digits is reversed by enumeration."""
    key = get_config().secret_key.get_secret_value().encode()
    return hmac.new(key, "\0".join(parts).encode(), "sha256").hexdigest()


def send_code(email: str) -> None:
    """Mail a new code to the normalized address `email`. It replaces the previous code."""
    _raise_if_locked(db.session.get(SignInCode, email))
    # Releases the connection before the wait on the mail server.
    db.session.rollback()

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    # Sent before it is stored, so that a failed resend leaves the previous code valid.
    send_sign_in_mail(email, code, CODE_LIFETIME)
    _store_code(email, code)


def verify_code(email: str, code: str) -> TokenPair:
    """Consume the code of `email` and sign its user in. The first sign-in creates the user."""
    # The row lock serializes parallel attempts, so each one is counted and only one succeeds.
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    _raise_if_locked(stored_code)
    if stored_code is None or stored_code.expires_at <= get_utc_now():
        raise InvalidCodeError
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        _record_failed_attempt(stored_code)
        _raise_if_locked(stored_code)
        raise InvalidCodeError

    db.session.delete(stored_code)
    user = db.session.scalar(select(User).where(User.email == email)) or User(email=email)
    db.session.add(user)
    db.session.flush()
    return start_token_family(user.id)


def delete_expired_codes() -> None:
    # A lock starts no later than its code expires, so these rows hold no active lock.
    cutoff = get_utc_now() - LOCK_DURATION
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < cutoff))
    db.session.commit()


def _hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign-in-code", email, code)


def _store_code(email: str, code: str) -> None:
    values = {"code_hash": _hash_code(email, code), "expires_at": get_utc_now() + CODE_LIFETIME}
    # An update, so that the failure count and the lock survive a resend.
    replace_code = update(SignInCode).where(SignInCode.email == email).values(values)
    try:
        if db.session.scalar(replace_code.returning(SignInCode.email)) is None:
            db.session.add(SignInCode(email=email, **values))
        db.session.commit()
    except IntegrityError:
        # A parallel request inserted the row first.
        db.session.rollback()
        db.session.execute(replace_code)
        db.session.commit()


def _record_failed_attempt(stored_code: SignInCode) -> None:
    stored_code.failed_attempt_count += 1
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        # The lock outlasts CODE_LIFETIME, so the guessed-at code never becomes usable again.
        stored_code.locked_until = get_utc_now() + LOCK_DURATION
        stored_code.failed_attempt_count = 0
    db.session.commit()


def _raise_if_locked(stored_code: SignInCode | None) -> None:
    if stored_code and stored_code.locked_until and stored_code.locked_until > get_utc_now():
        raise AddressLockedError(stored_code.locked_until)
