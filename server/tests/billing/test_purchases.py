from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from faircatch.accounts.models import Plan, User
from faircatch.billing.errors import PurchasePendingError, StoreUnavailableError
from faircatch.database import db
from tests.billing.factories import (
    PROOF,
    build_state,
    get_plan_and_uses,
    post_purchase,
    spend_uses,
)


@pytest.fixture
def state(store, user, client):
    """The state of a monthly subscription that `user` has redeemed and used three times."""
    store.states[PROOF] = build_state(user)
    post_purchase(client)
    spend_uses(user, 3)
    return store.states[PROOF]


@pytest.mark.parametrize(("plan", "limit"), [(Plan.PRO_MONTHLY, 150), (Plan.PRO_YEARLY, 1500)])
def test_purchase_grants_its_plan(store, user, client, emitted_events, plan, limit):
    store.states[PROOF] = state = build_state(user, plan=plan)

    account = post_purchase(client).json

    assert (account["plan"], account["aiUseLimit"]) == (plan, limit)
    assert account["periodEnd"] == state.expires_at.isoformat()
    assert emitted_events == [("account_updated", f"user:{user.id}")]


@pytest.mark.parametrize(
    ("overrides", "status_code", "code"),
    [
        ({"expires_in": -timedelta(seconds=1)}, 422, "purchase_expired"),
        ({"is_active": False}, 422, "purchase_expired"),
        ({"billing_account_id": uuid4()}, 409, "purchase_other_account"),
    ],
)
def test_unusable_subscription_grants_nothing(store, user, client, overrides, status_code, code):
    store.states[PROOF] = build_state(user, **overrides)

    response = post_purchase(client)

    assert (response.status_code, response.json["code"]) == (status_code, code)
    assert get_plan_and_uses(client) == ("free", 0)


@pytest.mark.parametrize(
    ("states", "status_code", "code"),
    [
        ({}, 422, "purchase_invalid"),
        ({PROOF: PurchasePendingError("Pending.")}, 409, "purchase_pending"),
        ({PROOF: StoreUnavailableError("Timeout.")}, 502, "store_unavailable"),
    ],
)
def test_unverified_proof_grants_nothing(store, client, states, status_code, code):
    store.states = states

    response = post_purchase(client)

    assert (response.status_code, response.json["code"]) == (status_code, code)
    assert get_plan_and_uses(client) == ("free", 0)


def test_store_without_credentials_is_unavailable(client):
    assert post_purchase(client, store="google").json["code"] == "store_unavailable"


def test_purchase_requires_sign_in(anonymous_client):
    assert post_purchase(anonymous_client).status_code == 401


def test_another_account_cannot_take_a_subscription(state, client, create_client, create_user):
    response = post_purchase(create_client(create_user()))

    assert response.json["code"] == "purchase_other_account"
    assert get_plan_and_uses(client) == ("pro_monthly", 3)


def test_replay_keeps_the_use_count(state, client):
    assert post_purchase(client).json["aiUsesInPeriod"] == 3


def test_parallel_replays_of_a_new_purchase_all_succeed(store, user, create_client):
    store.states[PROOF] = build_state(user)

    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(post_purchase, [create_client(user) for _ in range(5)]))

    assert [response.status_code for response in responses] == [200] * 5


def test_upgrade_starts_a_new_period(state, store, client):
    store.states[PROOF] = replace(state, plan=Plan.PRO_YEARLY, payment_id="payment-2")

    post_purchase(client)

    assert get_plan_and_uses(client) == ("pro_yearly", 0)


def test_restoring_an_expired_subscription_leaves_the_current_one(state, store, user, client):
    store.states["old"] = build_state(user, external_id="old", expires_in=-timedelta(days=90))

    post_purchase(client, "old")

    assert get_plan_and_uses(client) == ("pro_monthly", 3)


def test_alternating_between_two_subscriptions_resets_nothing(state, store, user, client):
    store.states["other"] = build_state(user, external_id="other", expires_in=timedelta(days=9))

    post_purchase(client, "other")
    post_purchase(client)

    assert get_plan_and_uses(client) == ("pro_monthly", 3)


def test_reactivation_under_a_new_token_keeps_the_use_count(state, store, client):
    store.states["new"] = replace(
        state, external_id="new", payment_id="payment-2", replaced_external_id=PROOF
    )

    assert post_purchase(client, "new").json["aiUsesInPeriod"] == 3


def test_downgrade_under_a_new_token_retires_the_replaced_subscription(store, user, client):
    store.states[PROOF] = build_state(user, plan=Plan.PRO_YEARLY)
    store.states["new"] = build_state(user, external_id="new", replaced_external_id=PROOF)
    post_purchase(client)

    assert post_purchase(client, "new").json["plan"] == "pro_monthly"


def test_new_account_restores_a_deleted_accounts_plan_with_its_use_count(
    state, client, create_client, create_user
):
    client.delete("/account")

    account = post_purchase(create_client(create_user())).json

    assert (account["plan"], account["aiUsesInPeriod"]) == ("pro_monthly", 3)


def test_only_one_account_restores_a_deleted_accounts_plan(
    state, client, create_client, create_user
):
    client.delete("/account")
    post_purchase(create_client(create_user()))

    assert post_purchase(create_client(create_user())).json["code"] == "purchase_other_account"


def test_purchase_without_an_account_id_goes_to_its_first_claimant(
    store, user, client, create_client, create_user
):
    store.states[PROOF] = build_state(user, billing_account_id=None)

    assert post_purchase(client).status_code == 200
    assert post_purchase(create_client(create_user())).status_code == 409


def test_subscription_moves_to_the_account_that_paid_last(
    state, store, client, create_client, create_user
):
    payer = create_user()
    store.states[PROOF] = build_state(payer, payment_id="payment-2")

    assert post_purchase(create_client(payer)).json["plan"] == "pro_monthly"
    assert get_plan_and_uses(client) == ("free", 0)


def test_acknowledgement_follows_the_commit(store, user, client):
    committed_plans = []

    def record_committed_plan(_subscription):
        with db.engine.connect() as connection:
            committed_plans.append(connection.scalar(select(User.plan)))

    store.states[PROOF] = build_state(user, needs_acknowledgement=True)
    store.on_acknowledge = record_committed_plan

    post_purchase(client)

    assert committed_plans == [Plan.PRO_MONTHLY]


def test_failed_acknowledgement_keeps_the_plan(store, user, client):
    def fail_acknowledgement(_subscription):
        raise StoreUnavailableError("Timeout.")

    store.states[PROOF] = build_state(user, needs_acknowledgement=True)
    store.on_acknowledge = fail_acknowledgement

    assert post_purchase(client).json["plan"] == "pro_monthly"
