"""When an account is read next. Pure functions."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sayso.broker.errors import BrokerRateLimitedError
from sayso.market_data.calendar import MarketStatus
from sayso.trading.reconciliation.trade import Trade, is_working_stop

# While something is unsettled: (its maximum age, the delay), youngest first.
UNSETTLED_POLL_DELAYS = (
    (timedelta(seconds=5), timedelta(milliseconds=500)),
    (timedelta(seconds=30), timedelta(seconds=2)),
    (timedelta(minutes=2), timedelta(seconds=5)),
    (timedelta(minutes=15), timedelta(seconds=10)),
)
# For a position that waits out a confirmation or a backoff, with no request in flight.
MIN_WAITING_DELAY = timedelta(seconds=5)
ROUTINE_POLL_DELAY = timedelta(seconds=30)
# Routine polling starts this long before the open, in time to repair what changed overnight.
PRE_OPEN_DURATION = timedelta(minutes=15)
MIN_RETRY_DELAY = timedelta(seconds=2)


def compute_poll_delay(trades: Sequence[Trade], market: MarketStatus) -> timedelta | None:
    """Return None when there is nothing left to watch."""
    if delay := compute_unsettled_delay(trades, market.at):
        # A close that waits for the open must not miss it.
        return min(delay, market.next_open_at - market.at)
    has_tracked_order = any(order.is_tracked for trade in trades for order in trade.orders)
    if not (has_tracked_order or any(trade.open_position for trade in trades)):
        return None
    time_to_open = market.next_open_at - market.at
    if market.is_open or time_to_open <= PRE_OPEN_DURATION:
        return min(ROUTINE_POLL_DELAY, time_to_open)
    return time_to_open - PRE_OPEN_DURATION


def compute_retry_delay(trades: Sequence[Trade], error: Exception, now: datetime) -> timedelta:
    if isinstance(error, BrokerRateLimitedError) and error.reset_at:
        return max(error.reset_at - now, MIN_RETRY_DELAY)
    return max(compute_unsettled_delay(trades, now) or ROUTINE_POLL_DELAY, MIN_RETRY_DELAY)


def compute_unsettled_delay(trades: Sequence[Trade], now: datetime) -> timedelta | None:
    order_delays = [
        delay for trade in trades if (delay := select_delay(list_order_change_times(trade), now))
    ]
    # Each of these trades adds a read to the pass, and the account's request budget is fixed.
    delays = [delay * len(order_delays) for delay in order_delays]
    for trade in trades:
        if position := trade.open_position:
            delay = select_delay([position.unprotected_since, position.shortfall_since], now)
            delays += [max(delay, MIN_WAITING_DELAY)] if delay else []
    return min(*delays, ROUTINE_POLL_DELAY) if delays else None


def select_delay(start_times: Sequence[datetime | None], now: datetime) -> timedelta | None:
    age = min((now - start_time for start_time in start_times if start_time), default=timedelta.max)
    return next((delay for max_age, delay in UNSETTLED_POLL_DELAYS if age < max_age), None)


def list_order_change_times(trade: Trade) -> list[datetime | None]:
    """Return when the app sent each request whose effect it is still waiting for."""
    is_replacing = len(trade.open_sells) > 1
    start_times: list[datetime | None] = [
        order.cancel_requested_at or order.submitted_at
        for order in trade.orders
        if order.is_open and (is_replacing or not is_working_stop(order))
    ]
    if trade.open_position and not trade.open_sells:
        # The shares of a cancelled order are released a moment later.
        start_times.append(trade.orders[-1].cancel_requested_at)
    return start_times
