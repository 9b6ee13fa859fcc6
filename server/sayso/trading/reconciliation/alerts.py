"""Decides what the user has to be told about a position. Pure functions."""

from datetime import datetime, timedelta

from sayso.broker.errors import BrokerUnauthorizedError, RefusalReason
from sayso.market_data.calendar import MarketStatus
from sayso.trading.enums import OrderRole, PositionAlert
from sayso.trading.models import Position
from sayso.trading.reconciliation.actions import SetAlert
from sayso.trading.reconciliation.backoff import has_failed
from sayso.trading.reconciliation.observation import Observation
from sayso.trading.reconciliation.trade import CONFIRMATION_DELAY

# Longer than any routine gap in protection, of which a partial fill's is the longest.
ALERT_DELAY = timedelta(seconds=90)


def decide_alert(observed: Observation) -> list[SetAlert]:
    return change_alert(observed.position, find_alert(observed))


def decide_outage_alert(
    position: Position, error: Exception, market: MarketStatus
) -> list[SetAlert]:
    """For a position whose pass failed with `error`."""
    if isinstance(error, BrokerUnauthorizedError) and position.unprotected_since:
        # No pass follows until the user reconnects, so this alert cannot wait.
        return change_alert(position, PositionAlert.STOP_UNCONFIRMED)
    close_alert = PositionAlert.SALE_DELAYED if is_close_overdue(position, market) else None
    alert = position.alert or close_alert or find_overdue_alert(position, market.at)
    return change_alert(position, alert)


def change_alert(position: Position, alert: PositionAlert | None) -> list[SetAlert]:
    return [] if alert is position.alert else [SetAlert(position, alert)]


def find_alert(observed: Observation) -> PositionAlert | None:
    trade, position = observed.trade, observed.position
    if observed.split_evidence:
        return PositionAlert.SPLIT_SUSPECTED
    if observed.has_lasted(position.shortfall_since, ALERT_DELAY) and not trade.unknown_sell:
        return PositionAlert.SHARES_MISSING
    if observed.is_close_due and (alert := find_sale_obstacle(observed)):
        return alert
    if not trade.is_protected:
        # An alert stays while its remedy is being retried.
        alert = find_stop_obstacle(observed) or position.alert
        return alert or find_overdue_alert(position, observed.now)
    is_lowered = trade.working_stop and (trade.working_stop.stop_price or 0) < position.stop_price
    return PositionAlert.STOP_LOWERED if is_lowered else None


def find_sale_obstacle(observed: Observation) -> PositionAlert | None:
    if observed.trade.has_open_market_sell:
        return None
    if observed.has_outside_buy_order:
        return PositionAlert.CONFLICTING_BUY_ORDER
    requested_at = observed.position.close_requested_at or observed.now
    has_failed_sale = any(
        has_failed(order) and order.submitted_at >= requested_at
        for order in observed.trade.list_sells(OrderRole.MARKET_SELL)
    )
    is_overdue = is_close_overdue(observed.position, observed.market)
    is_delayed = has_failed_sale or is_overdue or observed.is_trading_blocked
    return PositionAlert.SALE_DELAYED if is_delayed else None


def is_close_overdue(position: Position, market: MarketStatus) -> bool:
    """Covers a close whose stop cannot be cancelled, during which the shares stay protected."""
    if position.close_requested_at is None or not market.is_open:
        return False
    return market.at - max(position.close_requested_at, market.opens_at) >= ALERT_DELAY


def find_stop_obstacle(observed: Observation) -> PositionAlert | None:
    trade = observed.trade
    rejected_stop = trade.find_last_rejection(OrderRole.STANDALONE_STOP)
    if rejected_stop and not observed.is_close_due:
        is_wash_trade = rejected_stop.refusal_reason is RefusalReason.WASH_TRADE
        return PositionAlert.CONFLICTING_BUY_ORDER if is_wash_trade else PositionAlert.STOP_REJECTED
    own_reserved_qty = sum(order.unfilled_qty for order in trade.open_sells)
    has_recent_order_change = any(
        observed.is_within(order.ended_at or order.submitted_at, CONFIRMATION_DELAY)
        for order in trade.orders
    )
    is_reserved_elsewhere = own_reserved_qty + observed.available_qty < observed.held_qty
    if is_reserved_elsewhere and not has_recent_order_change:
        return PositionAlert.SHARES_RESERVED
    return None


def find_overdue_alert(position: Position, now: datetime) -> PositionAlert | None:
    """Whatever the cause, shares are never left without a stop for long in silence."""
    if position.unprotected_since is None or now - position.unprotected_since < ALERT_DELAY:
        return None
    is_closing = position.close_requested_at is not None
    return PositionAlert.SALE_DELAYED if is_closing else PositionAlert.STOP_UNCONFIRMED
