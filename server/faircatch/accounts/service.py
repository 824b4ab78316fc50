"""Reading and deleting an account."""

from typing import Any

from sqlalchemy import delete

from faircatch.accounts.models import SignInCode, User
from faircatch.ai.quota import get_use_limit
from faircatch.billing.entitlement import refresh_plan_if_expired
from faircatch.database import db
from faircatch.events import Event, emit_to_user


def describe_account(user: User) -> dict[str, Any]:
    """Return the fields of AccountSchema, after renewing or ending a plan whose period is over."""
    refresh_plan_if_expired(user)
    return {
        "id": user.id,
        "email": user.email,
        "plan": user.plan,
        "ai_uses_in_period": user.ai_uses_in_period,
        "ai_use_limit": get_use_limit(user.plan),
        "period_start": user.period_start,
        "period_end": user.period_end,
        "billing_account_id": user.billing_account_id,
    }


def delete_user(user: User) -> None:
    """Delete `user`, the address's sign-in code and, by cascade, every row that the user owns."""
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(delete(User).where(User.id == user.id))
    db.session.commit()
    # The user's other apps refetch the account, receive 401 and sign out.
    emit_to_user(user.id, Event.ACCOUNT_UPDATED)
