"""The signal state machine. Every change is a conditional update, announced on the socket."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import Session

from sayso.notifications.outbox import SocketMessage, add_socket_events
from sayso.notifications.socket_events import SignalUpdatePayload
from sayso.signals.models import Signal, SignalState

SOURCE_STATES_BY_TARGET = {
    SignalState.APPROVED: [SignalState.PENDING],
    SignalState.SKIPPED: [SignalState.PENDING],
    SignalState.EXPIRED: [SignalState.PENDING],
    SignalState.REJECTED: [SignalState.APPROVED],
    # An order that the brokerage reported as missing can still turn out to have filled.
    SignalState.FILLED: [SignalState.APPROVED, SignalState.REJECTED],
}


def transition_signals(
    session: Session,
    condition: ColumnElement[bool],
    new_state: SignalState,
    now: datetime,
    **column_values: object,
) -> Sequence[Signal]:
    """Move the signals that match `condition` and may reach `new_state`, and return them."""
    signals = session.scalars(
        update(Signal)
        .where(condition, Signal.state.in_(SOURCE_STATES_BY_TARGET[new_state]))
        .values(state=new_state, **column_values)
        .returning(Signal)
        .execution_options(synchronize_session=False, populate_existing=True)
    ).all()
    add_socket_events(session, [build_update_message(signal) for signal in signals], now)
    return signals


def build_update_message(signal: Signal) -> SocketMessage:
    payload = SignalUpdatePayload(
        signal_id=signal.id, symbol=signal.symbol, state=signal.state, reason=signal.reason
    )
    return SocketMessage(signal.user_id, payload)
