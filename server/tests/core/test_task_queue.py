from sqlalchemy import select

from sayso.core.task_queue import (
    CeleryTaskQueue,
    TaskCall,
    create_celery_client,
    enqueue_after_commit,
)

CALL = TaskCall("trading.reconcile_connection", {"connection_id": "1"})


def test_task_is_not_enqueued_before_commit(session, task_queue):
    enqueue_after_commit(session, CALL)

    assert task_queue.calls == []


def test_identical_tasks_are_enqueued_once_on_commit(session, task_queue):
    enqueue_after_commit(session, CALL)
    enqueue_after_commit(session, CALL)

    session.commit()

    assert task_queue.calls == [CALL]


def test_rollback_discards_task(session, task_queue):
    session.execute(select(1))
    enqueue_after_commit(session, CALL)

    session.rollback()
    session.commit()

    assert task_queue.calls == []


def test_released_savepoint_does_not_enqueue_task(session, task_queue):
    with session.begin_nested():
        enqueue_after_commit(session, CALL)

    assert task_queue.calls == []


def test_reconciliation_is_routed_to_its_own_queue(redis_url):
    route = create_celery_client(redis_url).amqp.router.route({}, CALL.name)

    assert route["queue"].name == "reconciliation"


def test_task_overtakes_earlier_task_of_low_priority(redis, redis_url):
    task_queue = CeleryTaskQueue(redis_url)
    task_queue.enqueue_task(TaskCall("trading.routine", is_low_priority=True))
    task_queue.enqueue_task(TaskCall("trading.urgent"))

    with create_celery_client(redis_url).connection() as connection:
        message = connection.default_channel.basic_get("reconciliation", no_ack=True)

    assert message.headers["task"] == "trading.urgent"
