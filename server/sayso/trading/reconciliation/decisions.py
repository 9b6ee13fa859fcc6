"""Decides what a trade needs next. Pure functions: no database, network or clock."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from sayso.broker.errors import RefusalReason
from sayso.broker.types import BrokerOrderStatus
from sayso.trading import messages
from sayso.trading.enums import ExitReason, OrderRole, OrderStatus
from sayso.trading.models import Order
from sayso.trading.reconciliation.actions import (
    Action,
    CancelOrder,
    DropStopChange,
    RecordOutsideSale,
    RecordSplit,
    ReplaceStop,
    RequestClose,
    ResendOrder,
    SubmitMarketSell,
    SubmitStop,
)
from sayso.trading.reconciliation.alerts import decide_alert
from sayso.trading.reconciliation.backoff import is_backing_off
from sayso.trading.reconciliation.observation import Observation
from sayso.trading.reconciliation.outside_sales import (
    find_outside_sale,
    find_split_in_outside_sales,
    restate_fill,
)
from sayso.trading.reconciliation.splits import SplitEvidence
from sayso.trading.reconciliation.trade import CONFIRMATION_DELAY, Trade, is_working_stop

ENTRY_TIMEOUT = timedelta(seconds=30)
UNCANCELABLE_STATUSES = {BrokerOrderStatus.PENDING_CANCEL, BrokerOrderStatus.PENDING_REPLACE}


def compute_reconciliation_actions(
    trade: Trade, observed: Observation | None, now: datetime
) -> list[Action]:
    """Return the next steps for `trade`. `observed` is None without an open position.

    The caller executes them and asks again until nothing is left. The result depends only on
    stored records and on what was just read, so a pass can stop at any point and start over.
    """
    if observed is None or not observed.position.is_open:
        if trade.entry.is_open:
            return decide_entry(trade, now)
        # With no shares to sell, any open sell could start a short.
        return cancel_orders(trade.open_sells)
    if trade.entry.is_open:
        return [*decide_alert(observed), *decide_entry(trade, now)]

    if corrections := decide_missing_shares(observed):
        return corrections
    if reason := find_forced_exit_reason(observed):
        return [RequestClose(observed.position, reason)]
    return [*decide_alert(observed), *decide_orders(observed)]


def decide_entry(trade: Trade, now: datetime) -> list[Action]:
    """Filled shares get no stop and cannot be sold until the rest of the entry is cancelled."""
    is_closing = trade.position is not None and trade.position.close_requested_at is not None
    has_timed_out = now - trade.entry.submitted_at >= ENTRY_TIMEOUT
    return cancel_orders([trade.entry]) if is_closing or has_timed_out else []


def decide_missing_shares(observed: Observation) -> list[Action]:
    """Missing shares are logged as sold only where the account's executions show the sale."""
    position, splits = observed.position, observed.announced_splits
    has_other_explanation = observed.trade.unknown_sell or observed.split_evidence
    if has_other_explanation or not observed.has_confirmed_shortfall:
        return []
    fills = [restate_fill(fill, position, splits) for fill in observed.outside_fills]
    if observed.holding is None and (split := find_split_in_outside_sales(position, splits, fills)):
        return [RecordSplit(position, split)]
    sale = find_outside_sale(position, position.qty - observed.held_qty, fills)
    return [RecordOutsideSale(position, sale)] if sale else []


def find_forced_exit_reason(observed: Observation) -> ExitReason | None:
    """The only two cases in which the app sells at market without being asked."""
    trade, position = observed.trade, observed.position
    if position.close_requested_at or trade.open_sells or observed.split_evidence:
        return None
    rejected_stop = trade.find_last_rejection(OrderRole.ATTACHED_STOP, OrderRole.STANDALONE_STOP)
    is_leg_missing = trade.entry.status is OrderStatus.FILLED and not trade.entry.has_stop_leg
    has_had_stop = position.stop_confirmed_at or position.stop_lost_at
    if not has_had_stop and (rejected_stop or is_leg_missing):
        return ExitReason.STOP_NOT_ATTACHED
    if rejected_stop and observed.is_within(rejected_stop.ended_at, CONFIRMATION_DELAY):
        reason = rejected_stop.refusal_reason
        # An order that is rejected after it was accepted carries no reason.
        is_presumed = reason is None and observed.has_price_reached(position.stop_price)
        if reason is RefusalReason.STOP_NOT_BELOW_PRICE or is_presumed:
            return ExitReason.PRICE_BELOW_STOP
    return None


def decide_orders(observed: Observation) -> list[Action]:
    trade, position = observed.trade, observed.position
    is_user_closing = observed.is_close_due and position.close_reason is ExitReason.CLOSED_BY_USER
    if observed.split_evidence and not is_user_closing:
        return decide_suspected_split(observed)
    if is_holding_in_doubt(observed):
        return []
    if trade.unknown_sell:
        return decide_resend(observed, trade.unknown_sell)
    if trade.has_open_market_sell:
        return cancel_orders(trade.open_stops)
    if observed.is_close_due and can_attempt_sale(observed):
        return decide_sale(observed)
    # Also reached by a close that has to wait: the shares keep a stop until they can be sold.
    return decide_open_stops(observed) if trade.open_stops else decide_new_stop(observed)


def decide_suspected_split(observed: Observation) -> list[Action]:
    """Sell nothing. A stop left at its pre-split price would sell at the open, so cancel it."""
    if observed.split_evidence is not SplitEvidence.STRONG:
        return []
    stops = observed.trade.open_stops
    return cancel_orders(stop for stop in stops if observed.has_price_reached(stop.stop_price))


def is_holding_in_doubt(observed: Observation) -> bool:
    """A sell for shares that have just been sold elsewhere would open a short."""
    position = observed.position
    return (
        observed.held_qty == 0
        or observed.may_overstate_holding
        or observed.is_within(position.shortfall_since, CONFIRMATION_DELAY)
        or observed.is_within(position.stop_lost_at, CONFIRMATION_DELAY)
    )


def decide_resend(observed: Observation, order: Order) -> list[Action]:
    """While a sell's outcome is unknown, the only sell that may be sent is that same one."""
    is_still_valid = (
        observed.is_close_due
        if order.role is OrderRole.MARKET_SELL
        else order.role is OrderRole.STANDALONE_STOP and not order.is_obsolete
    )
    is_absent = observed.has_lasted(order.missing_since, CONFIRMATION_DELAY)
    is_due = is_absent and not observed.is_within(order.resent_at, CONFIRMATION_DELAY)
    if is_due and is_still_valid and order.qty <= observed.available_qty:
        return [ResendOrder(order)]
    return []


def can_attempt_sale(observed: Observation) -> bool:
    """Checked before the stop is cancelled, so that a sale bound to fail costs no protection."""
    return not (
        observed.has_outside_buy_order
        or observed.is_trading_blocked
        or is_backing_off(observed.trade, OrderRole.MARKET_SELL, observed.now)
    )


def decide_sale(observed: Observation) -> list[Action]:
    """A stop reserves its shares and can still fill, so it has to end before the sell is sent."""
    if observed.trade.open_stops:
        return cancel_orders(observed.trade.open_stops)
    qty = count_sellable_shares(observed)
    return [SubmitMarketSell(observed.position, qty)] if qty else []


def decide_new_stop(observed: Observation) -> list[Action]:
    trade, position = observed.trade, observed.position
    qty = count_sellable_shares(observed)
    if qty == 0 or is_backing_off(trade, OrderRole.STANDALONE_STOP, observed.now):
        return []
    is_retry = trade.find_last_rejection(OrderRole.STANDALONE_STOP) is not None
    raised_price = None if is_retry else observed.highest_allowed_stop_price
    return [SubmitStop(position, qty, raised_price or position.stop_price)]


def count_sellable_shares(observed: Observation) -> int:
    """A cancelled order's shares are released late. After that wait, take what is available."""
    is_release_pending = observed.available_qty < observed.held_qty and any(
        observed.is_within(order.ended_at, CONFIRMATION_DELAY) for order in observed.trade.sells
    )
    return 0 if is_release_pending else observed.available_qty


def decide_open_stops(observed: Observation) -> list[Action]:
    *older_stops, stop = observed.trade.open_stops
    if older_stops:
        # The brokerage ends a replaced stop. Any other is a late arrival that duplicates `stop`.
        return [] if stop.role is OrderRole.REPLACEMENT_STOP else cancel_orders(older_stops)
    if needs_resubmission(observed, stop):
        # The user's open buy would make the brokerage refuse the new stop.
        must_stay = observed.has_outside_buy_order and stop.unfilled_qty < observed.held_qty
        return [] if must_stay and is_working_stop(stop) else cancel_orders([stop])
    return decide_raise(observed, stop) if is_working_stop(stop) else []


def needs_resubmission(observed: Observation, stop: Order) -> bool:
    if stop.is_obsolete or stop.unfilled_qty > observed.position.qty:
        return True
    if stop.broker_status == BrokerOrderStatus.HELD:
        return observed.has_lasted(observed.trade.entry.ended_at, CONFIRMATION_DELAY)
    could_cover_more = stop.unfilled_qty < observed.held_qty and observed.available_qty > 0
    return could_cover_more and observed.has_lasted(stop.submitted_at, CONFIRMATION_DELAY)


def decide_raise(observed: Observation, stop: Order) -> list[Action]:
    trade, requested_price = observed.trade, observed.position.target_stop_price
    new_price = observed.highest_allowed_stop_price
    if requested_price and (new_price is None or new_price < requested_price):
        return drop_stop_change(observed)
    is_replaceable = stop.broker_status == BrokerOrderStatus.NEW
    if new_price is None or new_price <= (stop.stop_price or 0) or not is_replaceable:
        return []
    if trade.stops[-1].refusal_reason is RefusalReason.REPLACE_UNSUPPORTED:
        # `decide_new_stop` submits the higher stop once this one has ended.
        would_be_refused = observed.has_outside_buy_order or observed.is_trading_blocked
        return [] if would_be_refused else cancel_orders([stop])
    if not requested_price and is_backing_off(trade, OrderRole.REPLACEMENT_STOP, observed.now):
        return []
    return [ReplaceStop(stop, new_price)]


def drop_stop_change(observed: Observation) -> list[Action]:
    if not observed.market.is_open:
        message = messages.STOP_CHANGE_MARKET_CLOSED
    elif observed.bid_price is None:
        message = messages.STOP_CHANGE_NO_PRICE
    else:
        message = messages.STOP_CHANGE_PRICE_FELL
    return [DropStopChange(observed.position, message)]


def cancel_orders(orders: Iterable[Order]) -> list[Action]:
    return [
        CancelOrder(order)
        for order in orders
        if order.broker_order_id
        and order.cancel_requested_at is None
        and order.broker_status not in UNCANCELABLE_STATUSES
    ]
