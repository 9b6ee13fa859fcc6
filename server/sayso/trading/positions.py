"""Opening and closing a position's record."""

import uuid
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_date
from sayso.event_log.models import LogEventKind
from sayso.trading.announcements import announce_position_update, log_trade_event
from sayso.trading.enums import ExitReason, PositionState, ProtectionState
from sayso.trading.messages import EXIT_LABELS
from sayso.trading.models import Order, Position
from sayso.users.models import User


def open_position(
    session: Session, entry: Order, asset_id: str, price: Decimal, now: datetime
) -> Position:
    position = Position(
        id=uuid.uuid4(),
        user_id=entry.user_id,
        connection_id=entry.connection_id,
        signal_id=entry.signal_id,
        mode=entry.mode,
        symbol=entry.symbol,
        asset_id=asset_id,
        state=PositionState.OPEN,
        qty=0,
        avg_entry=price,
        opened_at=entry.submitted_at,
        last_price=price,
        last_price_at=now,
        split_adjusted_through=get_new_york_date(entry.submitted_at) - timedelta(days=1),
        stop_price=entry.stop_price,
        initial_stop_price=entry.stop_price,
        protective_exit_on=session.get_one(User, entry.user_id).default_protective_exits,
        highest_close=price,
        protection_state=ProtectionState.PENDING,
        unprotected_since=now,
    )
    session.add(position)
    session.flush()
    return position


def end_position(position: Position, reason: ExitReason, at: datetime) -> None:
    position.state = PositionState.CLOSED
    position.exit_reason = reason
    position.closed_at = at
    position.alert = None
    position.stop_order_id = None
    position.target_stop_price = None
    clear_close_request(position)


def release_position(session: Session, position: Position, now: datetime) -> None:
    """Close the record without a sale."""
    end_position(position, ExitReason.RELEASED, now)
    summary = f"Stopped managing {position.symbol}"
    detail = EXIT_LABELS[ExitReason.RELEASED]
    log_trade_event(
        session, position, LogEventKind.RELEASED, summary, detail, now, qty=position.qty
    )
    announce_position_update(session, position, now)


def set_close_request(position: Position, reason: ExitReason, now: datetime) -> None:
    position.close_requested_at = position.close_requested_at or now
    position.close_reason = reason
    position.target_stop_price = None


def clear_close_request(position: Position) -> None:
    position.close_requested_at = None
    position.close_reason = None
