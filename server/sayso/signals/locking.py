import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from sayso.signals.models import Signal, SignalState
from sayso.users.models import User


def lock_users(session: Session, condition: ColumnElement[bool]) -> Sequence[uuid.UUID]:
    """Lock the matching users until the transaction ends, and return their ids.

    Whatever creates signals, or withdraws all of a user's, takes this lock before it reads
    anything else. The order prevents deadlocks, and FOR NO KEY UPDATE blocks no insert that
    refers to the user, so orders and fills never wait for a fan-out.
    """
    statement = select(User.id).where(condition).order_by(User.id).with_for_update(key_share=True)
    return session.scalars(statement).all()


def lock_pending_signals(session: Session, user_id: uuid.UUID) -> None:
    """Wait for whatever is creating, deciding or expiring the signals of `user_id`."""
    lock_users(session, User.id == user_id)
    session.execute(
        select(Signal.id).filter_by(user_id=user_id, state=SignalState.PENDING).with_for_update()
    )
