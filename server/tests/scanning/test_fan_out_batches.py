from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from sayso.broker.models import ConnectionStatus
from sayso.scanning.fan_out import (
    claim_batch,
    fan_out_next_batch,
    propose_recent_candidates,
    run_fan_out,
    start_fan_out,
)
from sayso.scanning.models import FanOutBatch
from sayso.signals.withdrawal import withdraw_pending_signals
from sayso.trading.limits.user_limits import Schedule
from sayso.users.models import User
from tests.factories.broker import create_connection
from tests.factories.limits import set_limits
from tests.factories.users import create_user
from tests.support.clock import START_TIME
from tests.support.proposals import list_signals, plan_candidate
from tests.support.queries import record_statements

pytestmark = pytest.mark.usefixtures("fake_broker")


@pytest.fixture
def user_ids(session, settings):
    settings.fan_out_batch_size = 2
    return sorted(create_user(session).id for _ in range(5))


def list_recipient_ids(session):
    return sorted(signal.user_id for signal in list_signals(session))


def test_batches_reach_every_user_once(runtime, session, user_ids):
    plan_candidate(runtime, session)

    run_fan_out(runtime)

    assert list_recipient_ids(session) == user_ids


def test_each_further_batch_starts_another_worker(runtime, session, task_queue, user_ids):
    plan_candidate(runtime, session)

    start_fan_out(runtime)

    assert [call.name for call in task_queue.calls].count("scanning.run_fan_out") == 2


def test_fan_out_resumes_after_redis_is_flushed(runtime, session, user_ids):
    plan_candidate(runtime, session)
    fan_out_next_batch(runtime)
    runtime.redis.flushdb()

    run_fan_out(runtime)

    assert list_recipient_ids(session) == user_ids


def test_batch_of_a_failed_worker_is_processed_again(runtime, session, user_ids):
    plan_candidate(runtime, session)
    claim_batch(session)
    session.rollback()

    run_fan_out(runtime)

    assert list_recipient_ids(session) == user_ids


def test_failing_batch_does_not_block_later_batches(runtime, session, user_ids):
    first_user = session.get(User, user_ids[0])
    set_limits(session, first_user, schedule=Schedule(0, 1439, "Removed/Time_Zone"))
    plan_candidate(runtime, session)

    run_fan_out(runtime)

    assert list_recipient_ids(session) == user_ids[2:]


def test_batches_of_a_stale_candidate_are_discarded(runtime, session, clock, user_ids):
    plan_candidate(runtime, session)
    clock.advance_time(minutes=5)

    run_fan_out(runtime)

    assert list_signals(session) == []
    assert session.scalars(select(FanOutBatch)).all() == []


def test_query_count_does_not_grow_with_the_batch(runtime, session, fake_broker, clock):
    query_counts = []

    for symbol, new_user_count in [("AMD", 1), ("NVDA", 20)]:
        for _ in range(new_user_count):
            create_connection(runtime, fake_broker, create_user(session))
        clock.advance_time(minutes=1)
        plan_candidate(runtime, session, symbol=symbol)
        with record_statements(runtime.engine) as statements:
            run_fan_out(runtime)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


def test_concurrent_fan_outs_never_exceed_the_quota(runtime, session, clock, user_ids):
    for symbol in ["AAPL", "AMD", "META", "NVDA", "TSLA"]:
        clock.advance_time(minutes=1)
        plan_candidate(runtime, session, symbol=symbol)

    with ThreadPoolExecutor(max_workers=15) as executor:
        futures = [executor.submit(run_fan_out, runtime) for _ in range(10)]
        futures += [
            executor.submit(propose_recent_candidates, runtime, user_id) for user_id in user_ids
        ]

    assert [future.exception() for future in futures] == [None] * 15
    assert list_recipient_ids(session) == sorted(user_ids * 3)


def test_fan_out_waits_for_a_disconnect_in_progress(runtime, session, user, connection):
    plan_candidate(runtime, session)
    connection.status = ConnectionStatus.REVOKED
    withdraw_pending_signals(session, user.id, "Disconnected.", START_TIME)

    with ThreadPoolExecutor() as executor:
        fan_out = executor.submit(run_fan_out, runtime)
        with pytest.raises(TimeoutError):
            fan_out.result(timeout=0.3)
        session.commit()

    assert [signal.connection_id for signal in list_signals(session)] == [None]
