"""The steps of an order's life that approval and reconciliation share."""

import uuid
from datetime import datetime
from decimal import Decimal

from sqlalchemy.orm import Session

from sayso.broker.types import BrokerOrder
from sayso.event_log.models import LogEventKind
from sayso.signals.models import Signal, SignalState
from sayso.signals.transitions import transition_signals
from sayso.trading.announcements import log_order_event
from sayso.trading.enums import OrderRole, OrderStatus
from sayso.trading.models import Order, Position


def add_order(
    session: Session,
    source: Signal | Order | Position,
    role: OrderRole,
    qty: int,
    stop_price: Decimal | None,
    now: datetime,
) -> Order:
    """Add an unsent order to the trade that `source` belongs to."""
    order_id = uuid.uuid4()
    signal_id = source.id if isinstance(source, Signal) else source.signal_id
    order = Order(
        id=order_id,
        user_id=source.user_id,
        connection_id=source.connection_id,
        signal_id=signal_id,
        mode=source.mode,
        role=role,
        symbol=source.symbol,
        qty=qty,
        stop_price=stop_price,
        # The brokerage refuses a repeated client id, so a signal can never be bought twice.
        client_order_id=f"entry-{signal_id}" if role is OrderRole.ENTRY else f"sell-{order_id}",
        submitted_at=now,
        status=OrderStatus.PENDING_SUBMIT,
        filled_qty=0,
        is_tracked=True,
    )
    session.add(order)
    return order


def adopt_stop(
    session: Session, source: Order, role: OrderRole, report: BrokerOrder, now: datetime
) -> Order:
    """Track a stop that the brokerage derived from `source`: its leg or its replacement."""
    stop = add_order(session, source, role, source.qty, report.stop_price, now)
    stop.client_order_id = report.client_order_id
    acknowledge_order(session, stop, report)
    return stop


def adopt_stop_leg(
    session: Session, entry: Order, report: BrokerOrder, now: datetime
) -> Order | None:
    if entry.has_stop_leg or report.stop_leg is None:
        return None
    entry.has_stop_leg = True
    return adopt_stop(session, entry, OrderRole.ATTACHED_STOP, report.stop_leg, now)


def acknowledge_order(session: Session, order: Order, report: BrokerOrder) -> None:
    """Record that the brokerage has `order`. Its progress is taken from reads only."""
    order.broker_order_id = report.id
    order.status = OrderStatus.SUBMITTED
    order.missing_since = None
    if not order.is_stop:
        log_order_event(
            session, order, LogEventKind.ORDER_SUBMITTED, "Submitted", order.submitted_at
        )


def end_order(order: Order, status: OrderStatus, now: datetime) -> None:
    order.status = status
    order.ended_at = now
    order.is_tracked = False


def reject_signal(session: Session, entry: Order, reason: str, now: datetime) -> bool:
    """Record that `entry` ended without buying. Return False if that was recorded before."""
    is_entry_signal = Signal.id == entry.signal_id
    if not transition_signals(session, is_entry_signal, SignalState.REJECTED, now, reason=reason):
        return False
    is_canceled = entry.status is OrderStatus.CANCELED
    kind = LogEventKind.ORDER_CANCELED if is_canceled else LogEventKind.ORDER_REJECTED
    log_order_event(session, entry, kind, reason, now)
    return True
