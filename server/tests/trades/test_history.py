import pytest
from sqlalchemy import event, update

from faircatch.database import db, get_utc_now
from faircatch.trades.models import Trade
from tests.trades.factories import build_trade_body


@pytest.fixture
def save_trades(client):
    """Return a function that saves `count` trades and returns their IDs, newest first."""

    def save(count):
        return [client.post("/trades", json=build_trade_body()).json["id"] for _ in range(count)][
            ::-1
        ]

    return save


def fetch_page(client, **query):
    page = client.get("/trades", query_string=query).json
    return [trade["id"] for trade in page["trades"]], page["nextCursor"]


def test_history_omits_the_trades_of_other_users(save_trades, create_client, create_user):
    save_trades(1)

    assert fetch_page(create_client(create_user())) == ([], None)


def test_pages_run_from_newest_to_oldest(client, save_trades):
    trade_ids = save_trades(4)

    first_ids, cursor = fetch_page(client, limit=2)

    assert first_ids == trade_ids[:2]
    assert fetch_page(client, limit=2, cursor=cursor) == (trade_ids[2:], None)


def test_changes_between_pages_neither_skip_nor_repeat_a_trade(client, save_trades):
    trade_ids = save_trades(4)
    _first_ids, cursor = fetch_page(client, limit=2)

    client.delete(f"/trades/{trade_ids[1]}")
    save_trades(2)

    assert fetch_page(client, cursor=cursor) == (trade_ids[2:], None)


def test_trades_with_equal_timestamps_each_appear_once(client, save_trades):
    trade_ids = save_trades(4)
    db.session.execute(update(Trade).values(created_at=get_utc_now()))
    db.session.commit()

    first_ids, cursor = fetch_page(client, limit=2)
    second_ids, _cursor = fetch_page(client, cursor=cursor)

    assert sorted(first_ids + second_ids) == sorted(trade_ids)


def test_page_takes_one_query_after_authentication(client, save_trades):
    save_trades(5)
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    client.get("/trades")
    event.remove(db.engine, "before_cursor_execute", record_statement)

    assert len(statements) == 2


@pytest.mark.parametrize(
    "query",
    [
        {"limit": 0},
        {"limit": 101},
        {"cursor": "x"},
        {"cursor": f"{'9' * 30}_{'0' * 32}"},
        {"cursor": f"1_{'0' * 32}\n"},
    ],
)
def test_invalid_query_is_refused(client, query):
    assert client.get("/trades", query_string=query).status_code == 422
