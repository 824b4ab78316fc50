from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from types import SimpleNamespace

import pytest
import sqlalchemy
from kombu.exceptions import OperationalError

from faircatch.accounts.models import Plan
from faircatch.ai.lifecycle import PENDING_TIMEOUT
from faircatch.ai.rule_based.writer import RuleBasedWriter
from faircatch.ai.tasks import fail_abandoned_requests, generate_report
from faircatch.database import db, get_utc_now
from tests.ai.api import get_request, get_use_count, post_request, run_request
from tests.trades.factories import build_trade_body


def update_user(user, **values):
    for name, value in values.items():
        setattr(user, name, value)
    db.session.commit()


@pytest.fixture
def last_use(user):
    update_user(user, ai_uses_in_period=149)


def test_free_user_is_refused(create_client, create_user):
    response = post_request(
        create_client(create_user()), "breakdown", "t", trade=build_trade_body()
    )

    assert (response.status_code, response.json["code"]) == (402, "pro_required")


def test_user_whose_period_ended_without_renewal_is_refused(user, client, league):
    update_user(user, period_end=get_utc_now() - timedelta(seconds=1))

    assert post_request(client, "advisor", league.id).status_code == 402


@pytest.mark.parametrize(("plan", "limit"), [(Plan.PRO_MONTHLY, 150), (Plan.PRO_YEARLY, 1500)])
def test_request_after_the_last_use_is_refused_with_the_reset_date(
    user, client, league, plan, limit
):
    update_user(user, plan=plan, ai_uses_in_period=limit - 1)
    assert run_request(client, "advisor", league.id)["status"] == "done"

    response = post_request(client, "overview", league.id)

    assert (response.status_code, response.json["code"]) == (429, "ai_limit_reached")
    assert response.json["retryAt"] == user.period_end.isoformat()


def test_twenty_parallel_requests_at_149_uses_yield_one_success(last_use, user, create_client):
    clients = [create_client(user) for _ in range(20)]

    def post_breakdown(index):
        return post_request(clients[index], "breakdown", index, trade=build_trade_body())

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(post_breakdown, range(20)))

    assert sorted(response.status_code for response in responses) == [202] + [429] * 19
    assert get_use_count(clients[0]) == 150


def test_pending_request_reserves_a_use_without_counting_it(last_use, client, league, queued_ids):
    post_request(client, "advisor", league.id)

    assert post_request(client, "overview", league.id).status_code == 429
    assert get_use_count(client) == 149


def test_double_tap_makes_one_request(user, create_client, league, queued_ids):
    clients = [create_client(user), create_client(user)]

    with ThreadPoolExecutor(2) as executor:
        responses = list(executor.map(lambda c: post_request(c, "advisor", league.id), clients))

    assert [response.json["id"] for response in responses] == queued_ids * 2


def test_double_tap_costs_one_use_when_the_first_finishes_first(client, league, time_machine):
    time_machine.move_to(get_utc_now(), tick=False)

    post_request(client, "advisor", league.id)
    post_request(client, "advisor", league.id)

    assert get_use_count(client) == 1


def test_later_request_for_the_same_target_costs_another_use(client, league, time_machine):
    post_request(client, "advisor", league.id)
    time_machine.move_to(get_utc_now() + timedelta(seconds=5))

    post_request(client, "advisor", league.id)

    assert get_use_count(client) == 2


def test_redelivered_task_counts_once(client, league):
    request_id = post_request(client, "advisor", league.id).json["id"]

    generate_report.delay(request_id)

    assert get_use_count(client) == 1


def test_task_redelivered_while_it_still_runs_counts_once(client, league, use_writer, queued_ids):
    def write_after_redelivery(facts):
        use_writer(RuleBasedWriter())
        generate_report(queued_ids[0])
        return RuleBasedWriter().write_report(facts)

    use_writer(SimpleNamespace(write_report=write_after_redelivery))
    post_request(client, "advisor", league.id)

    generate_report(queued_ids[0])

    assert get_use_count(client) == 1


def test_crashing_task_fails_and_costs_nothing(client, league, use_writer):
    use_writer(SimpleNamespace(write_report=lambda _facts: 1 / 0))

    ai_request = run_request(client, "advisor", league.id)

    assert (ai_request["status"], ai_request["failureCode"]) == ("failed", "internal_error")
    assert get_use_count(client) == 0


def test_database_outage_during_a_report_is_retried_and_costs_one_use(client, league, use_writer):
    errors = [sqlalchemy.exc.OperationalError(None, None, ConnectionError())]

    def write_report(facts):
        if errors:
            raise errors.pop()
        return RuleBasedWriter().write_report(facts)

    use_writer(SimpleNamespace(write_report=write_report))

    assert run_request(client, "advisor", league.id)["status"] == "done"
    assert get_use_count(client) == 1


def test_lost_task_is_failed_after_the_timeout(client, league, queued_ids, time_machine):
    post_request(client, "advisor", league.id)
    fail_abandoned_requests.delay()
    assert get_request(client, queued_ids[0])["status"] == "pending"
    time_machine.move_to(get_utc_now() + PENDING_TIMEOUT + timedelta(seconds=1))

    fail_abandoned_requests.delay()

    assert get_request(client, queued_ids[0])["failureCode"] == "timed_out"


def test_lost_task_releases_its_reservation_and_cannot_count_later(
    last_use, client, league, queued_ids, time_machine
):
    post_request(client, "advisor", league.id)
    time_machine.move_to(get_utc_now() + PENDING_TIMEOUT + timedelta(seconds=1))

    assert post_request(client, "advisor", league.id).status_code == 202
    for request_id in queued_ids:
        generate_report(request_id)
    assert get_use_count(client) == 150


def test_broker_outage_releases_the_reservation(last_use, client, league, monkeypatch):
    def refuse_task(_request_id):
        raise OperationalError

    with monkeypatch.context() as patch:
        patch.setattr(generate_report, "delay", refuse_task)
        assert post_request(client, "advisor", league.id).json["code"] == "service_unavailable"

    assert run_request(client, "advisor", league.id)["status"] == "done"
