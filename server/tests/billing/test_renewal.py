from dataclasses import replace
from datetime import timedelta

import pytest

from faircatch.billing.entitlement import STORE_RETRY_INTERVAL
from faircatch.billing.errors import StoreUnavailableError
from faircatch.billing.plans import STORE_OUTAGE_GRACE_PERIOD
from faircatch.billing.tasks import reconcile_subscriptions
from faircatch.database import get_utc_now
from tests.billing.factories import (
    PROOF,
    build_state,
    get_plan_and_uses,
    post_purchase,
    spend_uses,
)

OUTAGE = StoreUnavailableError("Timeout.")


@pytest.fixture
def state(store, user, client):
    store.states[PROOF] = build_state(user)
    post_purchase(client)
    spend_uses(user, 3)
    store.read_count = 0
    return store.states[PROOF]


@pytest.fixture
def read_account_at(time_machine, create_client, user):
    def read(time):
        time_machine.move_to(time)
        return get_plan_and_uses(create_client(user))

    return read


def renew(state):
    return replace(state, payment_id="payment-2", expires_at=state.expires_at + timedelta(days=30))


def test_store_is_not_read_during_the_period(state, store, read_account_at):
    read_account_at(state.expires_at - timedelta(minutes=1))

    assert store.read_count == 0


def test_renewal_starts_a_new_period_without_a_lapse(state, store, read_account_at):
    store.states[PROOF] = renew(state)

    assert read_account_at(state.expires_at) == ("pro_monthly", 0)


def test_expiry_returns_the_user_to_free(state, read_account_at):
    assert read_account_at(state.expires_at) == ("free", 0)


def test_grace_period_extends_the_plan_but_keeps_the_use_count(state, store, read_account_at):
    store.states[PROOF] = replace(state, expires_at=state.expires_at + timedelta(days=16))

    assert read_account_at(state.expires_at + timedelta(days=10)) == ("pro_monthly", 3)


def test_outage_keeps_the_plan_and_the_use_count(state, store, read_account_at):
    store.states[PROOF] = OUTAGE

    assert read_account_at(state.expires_at) == ("pro_monthly", 3)


def test_outage_causes_one_read_per_retry_interval(state, store, read_account_at):
    store.states[PROOF] = OUTAGE

    for interval_count in (0, 0.3, 0.6, 1.2, 1.5):
        read_account_at(state.expires_at + interval_count * STORE_RETRY_INTERVAL)

    assert store.read_count == 2


def test_outage_beyond_the_grace_period_suspends_the_plan(state, store, read_account_at):
    store.states[PROOF] = OUTAGE

    assert read_account_at(state.expires_at + STORE_OUTAGE_GRACE_PERIOD) == ("free", 0)


def test_reconciliation_revives_a_subscription_whose_payment_recovered(
    state, store, read_account_at
):
    read_account_at(state.expires_at + timedelta(days=5))
    store.states[PROOF] = renew(state)

    reconcile_subscriptions.delay()

    assert read_account_at(get_utc_now()) == ("pro_monthly", 0)


def test_reconciliation_ends_a_refunded_plan(state, store, user, client, emitted_events):
    store.states[PROOF] = replace(state, is_active=False)

    reconcile_subscriptions.delay()

    assert get_plan_and_uses(client) == ("free", 0)
    assert emitted_events == [("account_updated", f"user:{user.id}")]


def test_reversed_refund_continues_the_use_count(state, store, client):
    for is_active in (False, True):
        store.states[PROOF] = replace(state, is_active=is_active)
        reconcile_subscriptions.delay()

    assert get_plan_and_uses(client) == ("pro_monthly", 3)


def test_reconciliation_changes_nothing_during_an_outage(state, store, client):
    store.states[PROOF] = OUTAGE

    reconcile_subscriptions.delay()

    assert get_plan_and_uses(client) == ("pro_monthly", 3)


def test_reconciliation_retries_a_missing_acknowledgement(state, store):
    acknowledged = []
    store.states[PROOF] = replace(state, needs_acknowledgement=True)
    store.on_acknowledge = acknowledged.append

    reconcile_subscriptions.delay()

    assert acknowledged == [store.states[PROOF]]


def test_slow_read_does_not_overwrite_a_later_refund(state, store, client):
    def respond_after_a_refund_was_recorded(_proof):
        del store.fetch_subscription
        store.states[PROOF] = replace(state, is_active=False)
        reconcile_subscriptions.delay()
        return state

    store.fetch_subscription = respond_after_a_refund_was_recorded

    post_purchase(client)

    assert get_plan_and_uses(client) == ("free", 0)
