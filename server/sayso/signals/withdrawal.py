"""Ends pending signals without a decision. A withdrawal is an expiry with its own reason."""

import uuid
from datetime import datetime

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import Session

from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEventKind
from sayso.event_log.recording import record_events
from sayso.signals.locking import lock_users
from sayso.signals.log_events import build_signal_event
from sayso.signals.models import Signal, SignalState
from sayso.signals.transitions import transition_signals
from sayso.users.models import User

TIMEOUT_REASON = "No decision within 5 minutes."


def withdraw_signals(
    session: Session, condition: ColumnElement[bool], reason: str, now: datetime
) -> int:
    """Expire the pending signals that match `condition`, and return their count."""
    signals = transition_signals(session, condition, SignalState.EXPIRED, now, reason=reason)
    events = [
        build_signal_event(
            signal,
            LogEventKind.EXPIRED,
            summary=f"{signal.symbol} expired",
            detail=reason,
            at=min(now, signal.expires_at),
        )
        for signal in signals
    ]
    record_events(session, events)
    return len(signals)


def withdraw_signal(session: Session, signal: Signal, reason: str, now: datetime) -> bool:
    return withdraw_signals(session, Signal.id == signal.id, reason, now) == 1


def withdraw_pending_signals(
    session: Session,
    user_id: uuid.UUID,
    reason: str,
    now: datetime,
    mode: TradingMode | None = None,
) -> int:
    """Call this in the transaction that changes the user's mode or connection, or after it."""
    lock_users(session, User.id == user_id)
    condition = and_(Signal.user_id == user_id, Signal.expires_at > now)
    if mode is not None:
        condition &= Signal.mode == mode
    return withdraw_signals(session, condition, reason, now)


def expire_signal_if_overdue(session: Session, signal: Signal, now: datetime) -> bool:
    is_overdue = and_(Signal.id == signal.id, Signal.expires_at <= now)
    return withdraw_signals(session, is_overdue, TIMEOUT_REASON, now) == 1
