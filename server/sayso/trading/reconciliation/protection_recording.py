"""Keeps a position's stop price, protection state and alert in step with its orders."""

from datetime import datetime

from sqlalchemy.orm import Session

from sayso.broker.errors import RefusalReason
from sayso.core.money import format_money
from sayso.event_log.models import LogEventKind
from sayso.notifications.models import PushCategory
from sayso.trading import messages
from sayso.trading.announcements import add_position_push, announce_position_update, log_trade_event
from sayso.trading.enums import OrderRole, OrderStatus, PositionAlert, ProtectionState
from sayso.trading.models import Order, Position
from sayso.trading.reconciliation.trade import Trade


def compute_protection_state(trade: Trade, position: Position) -> ProtectionState:
    if trade.has_open_market_sell:
        return ProtectionState.CLOSING
    if trade.is_protected:
        return ProtectionState.PROTECTED
    if position.alert or position.stop_lost_at:
        return ProtectionState.UNPROTECTED
    return ProtectionState.CLOSING if position.close_requested_at else ProtectionState.PENDING


def update_protection_state(session: Session, trade: Trade, now: datetime) -> None:
    position = trade.open_position
    if position is None:
        return
    position.stop_order_id = trade.working_stop.broker_order_id if trade.working_stop else None
    position.unprotected_since = None if trade.is_protected else position.unprotected_since or now
    state = compute_protection_state(trade, position)
    if state is not position.protection_state:
        position.protection_state = state
        announce_position_update(session, position, now)


def record_stop_confirmation(session: Session, position: Position, now: datetime) -> None:
    position.stop_confirmed_at = now
    if position.stop_lost_at is None:
        return
    position.stop_lost_at = None
    price = position.stop_price
    summary = f"{position.symbol} stop restored at {format_money(price)}"
    detail = "It had ended at your brokerage"
    log_trade_event(
        session, position, LogEventKind.STOP_RESTORED, summary, detail, now, price=price
    )
    body = f"{detail}, so Sayso placed it again. To go without it, choose Stop managing."
    add_position_push(session, position, summary, body, now, category=PushCategory.PROTECTION)


def record_stop_raise(session: Session, trade: Trade, position: Position, now: datetime) -> None:
    """Adopt the highest price at which a stop has worked, even one that was cancelled since."""
    prices = [
        stop.stop_price
        for stop in trade.stops
        if (stop is trade.working_stop or stop.status is OrderStatus.CANCELED)
        # Another quantity means that the brokerage has rescaled the stop for a split.
        and stop.unfilled_qty == position.qty
        and stop.stop_price
        and not stop.is_obsolete
    ]
    price = max(prices, default=position.stop_price)
    if price <= position.stop_price:
        return
    summary = f"{position.symbol} stop raised to {format_money(price)}"
    detail = f"From {format_money(position.stop_price)}"
    position.previous_stop_price = position.stop_price
    position.stop_price = price
    position.stop_raised_at = now
    position.stop_change_message = None
    if position.target_stop_price and position.target_stop_price <= price:
        position.target_stop_price = None
    log_trade_event(session, position, LogEventKind.STOP_RAISED, summary, detail, now, price=price)
    announce_position_update(session, position, now)


def record_unfilled_sell(session: Session, trade: Trade, order: Order, now: datetime) -> None:
    """Record what it means for the position that `order` ended with shares left to sell."""
    position = trade.open_position
    if position is None:
        return
    if is_rejected_stop_change(position, order):
        drop_stop_change(session, position, messages.STOP_CHANGE_REJECTED, now)
    has_never_worked = order.broker_order_id is None or (
        order.status is OrderStatus.REJECTED and position.stop_confirmed_at is None
    )
    has_ended_with_entry = (
        order.role is OrderRole.ATTACHED_STOP
        and trade.entry.status is not OrderStatus.FILLED
        and position.stop_confirmed_at is None
    )
    is_expected = order.cancel_requested_at is not None or has_ended_with_entry
    if not (has_never_worked or is_expected or trade.open_stops):
        position.stop_lost_at = now


def is_rejected_stop_change(position: Position, order: Order) -> bool:
    return (
        order.status is OrderStatus.REJECTED
        and order.refusal_reason is not RefusalReason.REPLACE_UNSUPPORTED
        and position.target_stop_price is not None
        and (order.stop_price or 0) >= position.target_stop_price
    )


def drop_stop_change(session: Session, position: Position, message: str, now: datetime) -> None:
    position.target_stop_price = None
    position.stop_change_message = message
    title = f"{position.symbol} stop stays at {format_money(position.stop_price)}"
    add_position_push(session, position, title, message, now)
    announce_position_update(session, position, now)


def set_alert(
    session: Session, position: Position, alert: PositionAlert | None, now: datetime
) -> None:
    position.alert = alert
    announce_position_update(session, position, now)
    if alert is None:
        position.notified_alerts = []
    elif alert not in position.notified_alerts:
        position.notified_alerts = [*position.notified_alerts, alert.value]
        title, body = messages.format_alert(alert, position)
        log_trade_event(session, position, LogEventKind.PROTECTION_ALERT, title, body, now)
        add_position_push(session, position, title, body, now, category=PushCategory.PROTECTION)
