"""Celery tasks."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from faircatch.billing.errors import StoreUnavailableError
from faircatch.billing.models import Subscription
from faircatch.billing.subscriptions import refresh_subscription
from faircatch.database import db, get_utc_now
from faircatch.task_queue import enqueue_task

# Both stores retry a failed payment for up to 60 days, and a success revives the subscription.
PAYMENT_RETRY_PERIOD = timedelta(days=60)


@shared_task
def reconcile_subscriptions() -> None:
    """Queue a store read for every subscription that may have been refunded or renewed."""
    subscription_ids = db.session.scalars(
        select(Subscription.id).where(
            Subscription.user_id.is_not(None),
            Subscription.period_end > get_utc_now() - PAYMENT_RETRY_PERIOD,
        )
    ).all()
    db.session.commit()
    for subscription_id in subscription_ids:
        enqueue_task(reconcile_subscription, str(subscription_id))


@shared_task(autoretry_for=(StoreUnavailableError,), retry_backoff=300, max_retries=2)
def reconcile_subscription(subscription_id: str) -> None:
    subscription = db.session.get(Subscription, UUID(subscription_id))
    if subscription and subscription.user_id:
        refresh_subscription(subscription, subscription.user_id)
