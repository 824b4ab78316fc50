"""Reads subscriptions from the stores and keeps the stored rows in step with them."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from faircatch.accounts.locking import lock_current_user, lock_user
from faircatch.accounts.models import User
from faircatch.billing.errors import (
    InvalidPurchaseError,
    PurchaseExpiredError,
    PurchaseOfOtherAccountError,
    PurchasePendingError,
    StoreUnavailableError,
)
from faircatch.billing.models import Subscription
from faircatch.billing.plans import update_plan
from faircatch.billing.verification import (
    Store,
    StoreSubscription,
    StoreVerifier,
)
from faircatch.context import get_services
from faircatch.database import db, get_utc_now

logger = structlog.get_logger()

SAME_EXPIRY_TOLERANCE = timedelta(days=1)


def redeem_purchase(user: User, store: Store, proof: str) -> None:
    """Grant `user` the plan that the store reports for `proof`. Repeating a call changes nothing.

    Raises:
        ApiError: one of the classes in `faircatch.billing.errors`.
    """
    read_at = get_utc_now()
    state = _fetch_state(store, proof)

    lock_current_user(user)
    subscription = _lock_subscription(store, state.external_id)
    replaced = _lock_subscription(store, state.replaced_external_id)
    if not _can_claim(user.id, state, subscription or replaced):
        db.session.rollback()
        raise PurchaseOfOtherAccountError("The purchase belongs to another account.")

    subscription = subscription or _create_subscription(store, state, replaced, read_at)
    previous_owner_ids = {row.user_id for row in (subscription, replaced) if row}
    subscription.user_id = user.id
    _apply_state(subscription, state, read_at)
    if replaced and subscription.is_active:
        replaced.is_active = False
    update_plan(user.id)
    for owner_id in filter(None, previous_owner_ids - {user.id}):
        update_plan(owner_id)

    if not subscription.is_active:
        raise PurchaseExpiredError("The subscription has expired or was refunded.")
    _acknowledge(store, state)


def refresh_subscription(subscription: Subscription, owner_id: UUID) -> None:
    """Read `subscription` from its store again and update the plan of its owner.

    Raises:
        StoreUnavailableError: the store gave no usable response; nothing was changed.
    """
    store, external_id, read_at = subscription.store, subscription.external_id, get_utc_now()
    try:
        state = _fetch_state(store, external_id)
    except (InvalidPurchaseError, PurchasePendingError):
        state = None

    lock_user(owner_id)
    current = _lock_subscription(store, external_id)
    if current and current.user_id == owner_id:
        if state and _can_claim(owner_id, state, current):
            _apply_state(current, state, read_at)
        else:
            current.is_active = False
    update_plan(owner_id)
    if state and current and current.is_active:
        _acknowledge(store, state)


def _get_verifier(store: Store) -> StoreVerifier:
    verifier = get_services().store_verifiers.get(store)
    if verifier is None:
        raise StoreUnavailableError(f"The server has no credentials for store {store}.")
    return verifier


def _fetch_state(store: Store, proof: str) -> StoreSubscription:
    # Ends the transaction, so that no connection is held while the store responds.
    db.session.commit()
    return _get_verifier(store).fetch_subscription(proof)


def _acknowledge(store: Store, state: StoreSubscription) -> None:
    if not state.needs_acknowledgement:
        return
    try:
        _get_verifier(store).acknowledge_subscription(state)
    except StoreUnavailableError:
        # The plan stands. The daily reconciliation retries within Google's three-day limit.
        logger.warning("acknowledgement_failed", store=store.value)


def _lock_subscription(store: Store, external_id: str | None) -> Subscription | None:
    return db.session.scalar(
        select(Subscription)
        .filter_by(store=store, external_id=external_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def _can_claim(user_id: UUID, state: StoreSubscription, stored: Subscription | None) -> bool:
    """Apply the ownership rule: the account that the store names, else the first to claim."""
    purchaser_id = db.session.scalar(
        select(User.id).filter_by(billing_account_id=state.billing_account_id)
    )
    if purchaser_id:
        return purchaser_id == user_id
    if stored:
        return stored.user_id in (None, user_id)
    return state.billing_account_id is None


def _create_subscription(
    store: Store, state: StoreSubscription, replaced: Subscription | None, read_at: datetime
) -> Subscription:
    continued = replaced if replaced and _is_reactivation(replaced, state) else None
    subscription = Subscription(
        store=store,
        external_id=state.external_id,
        plan=state.plan,
        is_active=False,
        payment_id=state.payment_id,
        period_start=continued.period_start if continued else state.paid_at or read_at,
        period_end=state.expires_at,
        use_count=continued.use_count if continued else 0,
        read_at=read_at,
        next_read_at=read_at,
    )
    db.session.add(subscription)
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        raise PurchaseOfOtherAccountError("Another account claimed the purchase.") from error
    return subscription


def _apply_state(subscription: Subscription, state: StoreSubscription, read_at: datetime) -> None:
    if read_at < subscription.read_at:
        # A concurrent read began later, so the stored state is the more recent one.
        return
    # A grace period or an extension moves the expiry time without a payment, and resets nothing.
    if state.payment_id != subscription.payment_id:
        subscription.period_start = state.paid_at or read_at
        subscription.use_count = 0
    subscription.plan = state.plan
    subscription.payment_id = state.payment_id
    subscription.period_end = state.expires_at
    subscription.is_active = state.is_active and state.expires_at > read_at
    subscription.read_at = read_at


def _is_reactivation(replaced: Subscription, state: StoreSubscription) -> bool:
    """Undoing a cancellation on Google creates a new token and order for the same paid period."""
    return (
        state.plan is replaced.plan
        and state.expires_at <= replaced.period_end + SAME_EXPIRY_TOLERANCE
    )
