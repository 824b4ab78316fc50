from datetime import timedelta

import pytest
from sqlalchemy import func, select

from faircatch.accounts.models import Plan, User
from faircatch.accounts.tokens import start_token_family
from faircatch.database import Model, db, get_utc_now
from tests.leagues.factories import create_league
from tests.trades.factories import build_trade_body

# Tables that hold no user's data.
SHARED_TABLES = {"players", "value_refreshes", "value_snapshots"}
# Keyed by address, because a code precedes its account. `delete_user` deletes the row itself.
ADDRESS_TABLES = {"sign_in_codes"}
# A store subscription outlives the account, without its owner, so that it can be restored.
DETACHED_TABLES = {"subscriptions"}


def is_deleted_with_user(table):
    return table is User.__table__ or any(
        key.ondelete == "CASCADE"
        and not key.parent.nullable
        and key.column.table is not table
        and is_deleted_with_user(key.column.table)
        for key in table.foreign_keys
    )


def count_rows_by_table():
    return {
        name: db.session.scalar(select(func.count()).select_from(table))
        for name, table in Model.metadata.tables.items()
    }


@pytest.fixture
def create_user_with_data(create_user, create_client, inbox, request_code):
    def create():
        user = create_user()
        league = create_league(user)
        start_token_family(user.id)
        assert request_code(user.email).status_code == 204
        body = build_trade_body(leagueId=str(league.id))
        assert create_client(user).post("/trades", json=body).status_code == 201
        return user

    return create


def test_new_account_is_free(client, user):
    assert client.get("/account").json == {
        "id": str(user.id),
        "email": user.email,
        "plan": "free",
        "aiUsesInPeriod": 0,
        "aiUseLimit": 0,
        "periodStart": None,
        "periodEnd": None,
        "billingAccountId": str(user.billing_account_id),
    }


def test_pro_account_shows_its_usage_and_limit(create_user, create_client):
    period_end = get_utc_now() + timedelta(days=3)
    user = create_user(plan=Plan.PRO_MONTHLY, period_end=period_end, ai_uses_in_period=7)

    account = create_client(user).get("/account").json

    assert (account["aiUsesInPeriod"], account["aiUseLimit"]) == (7, 150)
    assert account["periodEnd"] == period_end.isoformat()


def test_plan_without_a_renewal_is_free_after_its_period(create_user, create_client):
    user = create_user(plan=Plan.PRO_MONTHLY, period_end=get_utc_now() - timedelta(days=30))

    assert create_client(user).get("/account").json["plan"] == "free"


def test_every_table_cascades_from_users_or_is_listed():
    tables = Model.metadata.tables
    remaining_tables = {name for name, table in tables.items() if not is_deleted_with_user(table)}

    assert remaining_tables == SHARED_TABLES | ADDRESS_TABLES | DETACHED_TABLES


def test_no_foreign_key_blocks_the_deletion_of_user_data():
    blocking_keys = [
        key
        for table in Model.metadata.tables.values()
        for key in table.foreign_keys
        if is_deleted_with_user(key.column.table) and key.ondelete not in {"CASCADE", "SET NULL"}
    ]

    assert blocking_keys == []


def test_deletion_removes_exactly_the_rows_of_the_user(create_user_with_data, create_client):
    create_user_with_data()
    expected_row_counts = count_rows_by_table()
    user = create_user_with_data()

    assert create_client(user).delete("/account").status_code == 204
    assert count_rows_by_table() == expected_row_counts
