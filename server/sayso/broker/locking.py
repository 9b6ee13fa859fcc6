"""The lock under which one process at a time acts on a brokerage account."""

import time
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, func, select
from sqlalchemy.orm import Session

from sayso.core.errors import BrokerageBusyError
from sayso.core.runtime import Runtime

LOCK_TIMEOUT_SECONDS = 2.0
LOCK_POLL_SECONDS = 0.025


@contextmanager
def lock_connection(
    runtime: Runtime, connection_id: uuid.UUID, timeout_seconds: float = LOCK_TIMEOUT_SECONDS
) -> Iterator[Session]:
    """Yield a session that holds the lock across its commits, and commit it on success.

    Raises `BrokerageBusyError` after `timeout_seconds`. The lock is not reentrant.

    A PostgreSQL advisory lock belongs to a database connection, and is released when its process
    dies. A plain session returns its connection to the pool at each commit, so this one is bound
    to a single connection instead.
    """
    lock_key = int.from_bytes(connection_id.bytes[:8], signed=True)
    deadline = time.monotonic() + timeout_seconds
    while True:
        with runtime.engine.connect() as database_connection:
            if database_connection.scalar(select(func.pg_try_advisory_lock(lock_key))):
                try:
                    database_connection.commit()
                    with runtime.session_factory(bind=database_connection) as session:
                        yield session
                        session.commit()
                finally:
                    _release_lock(database_connection, lock_key)
                return
        if time.monotonic() >= deadline:
            raise BrokerageBusyError
        time.sleep(LOCK_POLL_SECONDS)


def _release_lock(database_connection: Connection, lock_key: int) -> None:
    try:
        database_connection.rollback()
        database_connection.execute(select(func.pg_advisory_unlock(lock_key)))
    except BaseException:
        # A connection that may still hold the lock must not return to the pool.
        database_connection.invalidate()
        raise
