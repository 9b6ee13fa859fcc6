"""Applies what the brokerage reported about an order. Applying a report again changes nothing."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy.orm import Session

from sayso.broker.types import BrokerOrder, BrokerOrderStatus
from sayso.market_data.calendar import MarketStatus
from sayso.trading import messages
from sayso.trading.announcements import add_signal_push
from sayso.trading.enums import ExitReason, OrderRole, OrderStatus
from sayso.trading.models import Order
from sayso.trading.orders import (
    acknowledge_order,
    adopt_stop,
    adopt_stop_leg,
    end_order,
    reject_signal,
)
from sayso.trading.positions import open_position
from sayso.trading.reconciliation.fill_recording import Fill, record_purchase, record_sale
from sayso.trading.reconciliation.protection_recording import record_unfilled_sell
from sayso.trading.reconciliation.reading import OrderReading
from sayso.trading.reconciliation.trade import CONFIRMATION_DELAY, NOT_YET_WORKING_STATUSES, Trade

logger = structlog.get_logger()

# An order that every lookup has missed for this long counts as not placed.
NOT_FOUND_TIMEOUT = timedelta(minutes=2)

TERMINAL_STATUS_BY_BROKER_STATUS: dict[str, OrderStatus] = {
    BrokerOrderStatus.FILLED: OrderStatus.FILLED,
    BrokerOrderStatus.CANCELED: OrderStatus.CANCELED,
    BrokerOrderStatus.EXPIRED: OrderStatus.CANCELED,
    BrokerOrderStatus.REJECTED: OrderStatus.REJECTED,
    BrokerOrderStatus.REPLACED: OrderStatus.REPLACED,
}


def record_order_reading(
    session: Session, trade: Trade, reading: OrderReading, market: MarketStatus
) -> None:
    if reading.report is None:
        record_missing_order(session, trade, reading.order, market)
        return
    record_report(session, trade, reading.order, reading.report, market.at)
    for report in reading.replacements:
        known_orders = {order.client_order_id: order for order in trade.sells}
        order = known_orders.get(report.client_order_id)
        if order is None:
            order = adopt_stop(
                session, reading.order, OrderRole.REPLACEMENT_STOP, report, market.at
            )
            trade.sells.append(order)
        record_report(session, trade, order, report, market.at)


def record_report(
    session: Session, trade: Trade, order: Order, report: BrokerOrder, now: datetime
) -> None:
    if is_stale_report(order, report):
        return
    if order.broker_order_id is None:
        acknowledge_order(session, order, report)
    order.broker_status = report.status
    order.missing_since = None
    if order.is_stop:
        # A corporate action or a partly filled entry can change a stop in place.
        order.symbol = report.symbol or order.symbol
        order.qty = int(report.qty or order.qty)
        order.stop_price = report.stop_price or order.stop_price
    if order is trade.entry and (leg := adopt_stop_leg(session, order, report, now)):
        trade.sells.append(leg)
    if int(report.filled_qty) > order.filled_qty:
        record_new_fill(session, trade, order, report, now)

    if terminal_status := TERMINAL_STATUS_BY_BROKER_STATUS.get(report.status):
        record_order_end(session, trade, order, terminal_status, now)
        return
    order.status = OrderStatus.PARTIALLY_FILLED if order.filled_qty else OrderStatus.SUBMITTED
    order.ended_at = None
    if has_cancellation_failed(order, now):
        order.cancel_requested_at = None


def is_stale_report(order: Order, report: BrokerOrder) -> bool:
    """Reads can arrive out of order, and an order's progress never reverses."""
    has_regressed = report.filled_qty < order.filled_qty or (
        order.broker_status == BrokerOrderStatus.NEW and report.status in NOT_YET_WORKING_STATUSES
    )
    lacks_fill_price = report.filled_qty > 0 and not report.filled_avg_price
    return not order.is_tracked or has_regressed or lacks_fill_price


def has_cancellation_failed(order: Order, now: datetime) -> bool:
    requested_at = order.cancel_requested_at
    is_pending = order.broker_status == BrokerOrderStatus.PENDING_CANCEL
    return requested_at is not None and now - requested_at >= CONFIRMATION_DELAY and not is_pending


def record_new_fill(
    session: Session, trade: Trade, order: Order, report: BrokerOrder, now: datetime
) -> None:
    """Book the increase in the order's cumulative filled quantity."""
    filled_qty = int(report.filled_qty)
    qty = filled_qty - order.filled_qty
    filled_value = report.filled_qty * (report.filled_avg_price or 0)
    price = (filled_value - order.filled_qty * (order.filled_avg_price or 0)) / qty
    filled_at, key = report.filled_at or now, f"fill:{order.id}:{order.filled_qty}"
    order.filled_qty = filled_qty
    order.filled_avg_price = report.filled_avg_price
    order.filled_at = filled_at

    if order is trade.entry:
        trade.position = trade.position or open_position(
            session, order, report.asset_id, price, now
        )
        record_purchase(session, trade.position, order, Fill(qty, price, filled_at, key), now)
        return
    position = trade.open_position
    if position is None or qty > position.qty:
        logger.error("sale_exceeds_position", order_id=str(order.id), qty=qty)
    if position:
        fill = Fill(min(qty, position.qty), price, filled_at, key)
        record_sale(session, position, order.exit_reason or ExitReason.STOP_TRIGGERED, fill, now)


def record_missing_order(
    session: Session, trade: Trade, order: Order, market: MarketStatus
) -> None:
    now = market.at
    order.missing_since = order.missing_since or now
    if order.is_open and counts_as_not_placed(order, now - order.missing_since):
        record_order_end(session, trade, order, OrderStatus.NOT_PLACED, now)
    if not order.is_open:
        # The brokerage can queue an order for the next open, so the lookup continues through it.
        is_later_session = market.is_open and market.opens_at > order.submitted_at
        order.is_tracked = not (is_later_session and now - market.opens_at >= NOT_FOUND_TIMEOUT)


def counts_as_not_placed(order: Order, missing_duration: timedelta) -> bool:
    if order.broker_order_id and order.role is not OrderRole.ENTRY:
        # The brokerage acknowledged this sell, so another one could sell the shares twice.
        return False
    # A replacement that arrives late sells nothing extra, so it need not hold up other sells.
    is_replacement = order.role is OrderRole.REPLACEMENT_STOP
    return missing_duration >= (CONFIRMATION_DELAY if is_replacement else NOT_FOUND_TIMEOUT)


def record_order_end(
    session: Session, trade: Trade, order: Order, status: OrderStatus, now: datetime
) -> None:
    end_order(order, status, now)
    if order is trade.entry:
        if order.filled_qty == 0:
            record_unfilled_entry(session, order, now)
    elif status not in (OrderStatus.FILLED, OrderStatus.REPLACED):
        record_unfilled_sell(session, trade, order, now)


def record_unfilled_entry(session: Session, entry: Order, now: datetime) -> None:
    if entry.status is OrderStatus.NOT_PLACED:
        reason = messages.ENTRY_NOT_FOUND
    elif entry.status is OrderStatus.REJECTED:
        reason = messages.ENTRY_REJECTED
    else:
        reason = messages.ENTRY_TIMED_OUT if entry.cancel_requested_at else messages.ENTRY_CANCELED
    if reject_signal(session, entry, reason, now):
        title = f"{entry.symbol} wasn’t bought"
        add_signal_push(session, entry.user_id, entry.signal_id, title, reason, now)
