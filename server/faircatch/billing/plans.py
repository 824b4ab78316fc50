"""Derives a user's plan, period and use count from the stored subscriptions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from faircatch.accounts.locking import lock_user
from faircatch.accounts.models import Plan, User
from faircatch.billing.models import Subscription
from faircatch.database import db, get_utc_now
from faircatch.events import Event, emit_to_user

# How long a plan outlasts its period while the store cannot say whether it was renewed.
STORE_OUTAGE_GRACE_PERIOD = timedelta(days=3)


def update_plan(user_id: UUID) -> None:
    """Set the user's plan from their best active subscription, and commit the session."""
    user = lock_user(user_id)
    has_changed = user is not None and _apply_subscription(user, _find_best_subscription(user_id))
    db.session.commit()
    if has_changed:
        emit_to_user(user_id, Event.ACCOUNT_UPDATED)


def count_use(user: User) -> None:
    """Add one use to the current period of `user`, whose row the caller has locked."""
    user.ai_uses_in_period += 1
    db.session.execute(
        update(Subscription)
        .where(Subscription.user_id == user.id, Subscription.period_start == user.period_start)
        .values(use_count=user.ai_uses_in_period)
    )


def _find_best_subscription(user_id: UUID) -> Subscription | None:
    now = get_utc_now()
    subscriptions = db.session.scalars(
        select(Subscription)
        .where(
            Subscription.user_id == user_id,
            Subscription.is_active,
            Subscription.period_end > now - STORE_OUTAGE_GRACE_PERIOD,
        )
        .execution_options(populate_existing=True)
    )
    return max(
        subscriptions,
        key=lambda row: (row.period_end > now, row.plan is Plan.PRO_YEARLY, row.period_end),
        default=None,
    )


def _apply_subscription(user: User, subscription: Subscription | None) -> bool:
    """Copy `subscription` to `user`, and return whether the plan or its period changed."""
    previous = (user.plan, user.period_start, user.period_end)
    if subscription is None:
        user.plan, user.period_start, user.period_end = Plan.FREE, None, None
        user.ai_uses_in_period = 0
    else:
        if (user.plan, user.period_start) != (subscription.plan, subscription.period_start):
            user.ai_uses_in_period = subscription.use_count
        user.plan = subscription.plan
        user.period_start, user.period_end = subscription.period_start, subscription.period_end
    return previous != (user.plan, user.period_start, user.period_end)
