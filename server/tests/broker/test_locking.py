import uuid
from contextlib import suppress

from sqlalchemy import select

from sayso.broker.locking import lock_connection
from sayso.broker.models import BrokerConnection
from sayso.core.errors import BrokerageBusyError

CONNECTION_ID = uuid.uuid4()


def can_lock(runtime, connection_id):
    try:
        with lock_connection(runtime, connection_id, timeout_seconds=0):
            return True
    except BrokerageBusyError:
        return False


def test_lock_is_held_across_commits(runtime):
    with lock_connection(runtime, CONNECTION_ID) as session:
        session.execute(select(1))
        session.commit()

        assert not can_lock(runtime, CONNECTION_ID)


def test_lock_does_not_block_another_connection(runtime):
    with lock_connection(runtime, CONNECTION_ID):
        assert can_lock(runtime, uuid.uuid4())


def test_lock_is_released_after_failure(runtime):
    with suppress(ValueError), lock_connection(runtime, CONNECTION_ID):
        raise ValueError

    # Occupies the pooled connection that held the lock, which could otherwise take it again.
    with runtime.engine.connect():
        assert can_lock(runtime, CONNECTION_ID)


def test_commit_under_lock_survives_later_failure(runtime, session, connection):
    with suppress(ValueError), lock_connection(runtime, connection.id) as locked_session:
        locked_connection = locked_session.get(BrokerConnection, connection.id)
        locked_connection.equity = 1
        locked_session.commit()
        locked_connection.equity = 2
        locked_session.flush()
        raise ValueError

    assert session.scalar(select(BrokerConnection.equity)) == 1
