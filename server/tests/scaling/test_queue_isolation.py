"""Reconciliation proceeds while the worker of another queue makes no progress at all."""

import pytest
from sqlalchemy import true

from benchmarks.seeding.users import create_trader
from sayso.celery_app import WORKER_THREAD_COUNT
from sayso.core.task_queue import TaskCall
from sayso.notifications.models import OutboxPush, PushCategory
from sayso.scanning.fan_out import FAN_OUT_TASK_NAME, plan_fan_out
from sayso.scanning.models import FanOutBatch
from sayso.signals.locking import lock_users
from sayso.trading.approval import approve_signal
from sayso.trading.models import Position
from sayso.trading.schemas import ApprovalRequest
from tests.factories.notifications import create_pushes
from tests.factories.signals import create_candidate, create_signal
from tests.factories.users import create_user
from tests.support.polling import wait_until

pytestmark = pytest.mark.xdist_group("real_processes")

BATCH_COUNT = 2 * WORKER_THREAD_COUNT


@pytest.fixture
def trader(deployment):
    return create_trader(deployment)


@pytest.fixture
def session(deployment):
    with deployment.runtime.session_factory() as session:
        yield session


def approve_new_signal(deployment, trader):
    now = deployment.clock.get_time()
    with deployment.runtime.session_factory() as session:
        signal = create_signal(session, trader.user, trader.connection, created_at=now)
    approve_signal(deployment.runtime, trader.user, signal.id, ApprovalRequest(), now)


def count_protected_positions(deployment):
    return deployment.count_rows(Position, Position.protection_state == "protected")


def start_stalled_fan_out(deployment, session):
    """`session` holds the locks of a batch in progress, and every scanning thread waits for it."""
    for _ in range(BATCH_COUNT - 1):
        create_user(session)
    candidate = create_candidate(session, deployment.clock.get_time(), symbol="AMD")
    plan_fan_out(session, candidate.triggered_at, batch_size=1)
    session.commit()
    lock_users(session, true())
    for _ in range(BATCH_COUNT):
        deployment.runtime.task_queue.enqueue_task(TaskCall(FAN_OUT_TASK_NAME))


def test_fill_is_reconciled_during_a_fan_out(deployment, session, trader):
    deployment.start_workers(["reconciliation", "scanning"])
    start_stalled_fan_out(deployment, session)

    approve_new_signal(deployment, trader)

    assert wait_until(lambda: count_protected_positions(deployment)) == 1
    assert deployment.count_rows(FanOutBatch) == BATCH_COUNT


def test_fill_is_reconciled_ahead_of_a_push_backlog(deployment, session, trader):
    deployment.start_workers(["reconciliation"])
    for _ in range(100):
        create_pushes(session, trader.user, push_count=100)

    approve_new_signal(deployment, trader)

    assert wait_until(lambda: count_protected_positions(deployment)) == 1
    assert deployment.count_rows(OutboxPush, OutboxPush.category == PushCategory.PROPOSAL) == 10_000
