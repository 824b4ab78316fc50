"""Keeps a plan current at the end of its period, without store notifications."""

from datetime import timedelta

import structlog
from sqlalchemy import update

from faircatch.accounts.locking import lock_current_user
from faircatch.accounts.models import User
from faircatch.billing.errors import StoreUnavailableError
from faircatch.billing.models import Subscription
from faircatch.billing.plans import update_plan
from faircatch.billing.subscriptions import refresh_subscription
from faircatch.database import db, get_utc_now

logger = structlog.get_logger()

STORE_RETRY_INTERVAL = timedelta(minutes=1)


def refresh_plan_if_expired(user: User) -> None:
    """After `user.period_end`, read the store and update `user` with the renewal or the expiry.

    A store outage raises nothing: the plan and its use count stand, and the store is read at most
    once per `STORE_RETRY_INTERVAL`.
    """
    now = get_utc_now()
    if user.period_end is None or user.period_end > now:
        return
    lock_current_user(user)
    due_subscriptions = db.session.scalars(
        update(Subscription)
        .where(
            Subscription.user_id == user.id,
            Subscription.is_active,
            Subscription.period_end <= now,
            Subscription.next_read_at <= now,
        )
        .values(next_read_at=now + STORE_RETRY_INTERVAL)
        .returning(Subscription)
    ).all()
    for subscription in due_subscriptions:
        try:
            refresh_subscription(subscription, user.id)
        except StoreUnavailableError as error:
            logger.warning("store_unavailable", store=subscription.store.value, reason=str(error))
    update_plan(user.id)
