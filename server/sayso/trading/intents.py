"""Requests that only store what the user wants. Reconciliation carries them out."""

import uuid

from sqlalchemy import update
from sqlalchemy.orm import Session

from sayso.trading.models import Position
from sayso.trading.queries import IS_OPEN_POSITION


def clear_position_intents(session: Session, connection_id: uuid.UUID) -> None:
    """Drop the queued closes and stop changes, so that a later reconnect sells nothing."""
    session.execute(
        update(Position)
        .where(Position.connection_id == connection_id, IS_OPEN_POSITION)
        .values(close_requested_at=None, close_reason=None, target_stop_price=None)
    )
