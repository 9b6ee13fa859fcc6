"""Builds each open position's `Observation`. A quiet account needs none of the extra reads."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

from sayso.broker.client import BrokerClient
from sayso.broker.errors import BrokerError, BrokerUnauthorizedError, BrokerUnknownOutcomeError
from sayso.broker.types import BrokerFill, BrokerOrder
from sayso.core.runtime import Runtime
from sayso.market_data.calendar import MarketStatus
from sayso.market_data.provider import MarketDataError
from sayso.trading.enums import OrderRole
from sayso.trading.quotes import fetch_bid_prices
from sayso.trading.reconciliation.observation import Observation
from sayso.trading.reconciliation.outside_sales import list_outside_fills
from sayso.trading.reconciliation.reading import AccountReading
from sayso.trading.reconciliation.splits import find_split_evidence
from sayso.trading.reconciliation.trade import CONFIRMATION_DELAY, Trade
from sayso.trading.reconciliation.trailing import list_stop_price_options

# Covers a difference between our clock and the brokerage's.
FILL_SEARCH_MARGIN = timedelta(minutes=1)
# Executions cross-check the holdings. Shares without a stop wait for them no longer than this.
MAX_FILL_LIST_WAIT = timedelta(seconds=30)


def observe_positions(
    runtime: Runtime,
    client: BrokerClient,
    account: AccountReading,
    market: MarketStatus,
    can_trail: bool,
) -> dict[Trade, Observation]:
    observations = build_observations(account, market, can_trail)
    is_trading_blocked = any(map(may_cancel_stop, observations)) and read_trading_block(client)
    bid_prices = read_bid_prices(runtime, observations)
    fills = read_fills(client, observations)
    return {
        observed.trade: replace(
            observed,
            is_trading_blocked=is_trading_blocked,
            bid_price=bid_prices.get(observed.position.symbol),
            outside_fills=list_outside_fills(observed.trade, observed.position.symbol, fills),
        )
        for observed in observations
    }


def build_observations(
    account: AccountReading, market: MarketStatus, can_trail: bool
) -> list[Observation]:
    return [
        Observation(
            trade=reading.trade,
            position=position,
            market=market,
            holding=reading.holding,
            has_outside_buy_order=any(
                is_outside_buy(order, reading.trade, position.symbol)
                for order in account.open_orders
            ),
            announced_splits=reading.corporate_actions.splits,
            split_evidence=find_split_evidence(
                position, reading.holding, reading.corporate_actions, market
            ),
            can_trail=can_trail,
        )
        for reading in account.trades
        if (position := reading.trade.open_position)
    ]


def is_outside_buy(order: BrokerOrder, trade: Trade, symbol: str) -> bool:
    return (
        order.side == "buy" and order.symbol == symbol and order.id != trade.entry.broker_order_id
    )


def may_cancel_stop(observed: Observation) -> bool:
    """A close cancels the working stop, and so does a raise if a leg cannot be replaced."""
    stop = observed.trade.working_stop
    if stop is None:
        return False
    return observed.is_close_due or (stop.role is OrderRole.ATTACHED_STOP and needs_quote(observed))


def read_trading_block(client: BrokerClient) -> bool:
    try:
        return not client.get_account().can_trade
    except BrokerUnknownOutcomeError:
        # A fault of this endpoint alone must not keep the user from selling.
        return False


def read_bid_prices(runtime: Runtime, observations: Sequence[Observation]) -> dict[str, Decimal]:
    symbols = [observed.position.symbol for observed in observations if needs_quote(observed)]
    try:
        return fetch_bid_prices(runtime, symbols) if symbols else {}
    except MarketDataError:
        return {}


def needs_quote(observed: Observation) -> bool:
    position, stop = observed.position, observed.trade.working_stop
    current_price = stop.stop_price if stop and stop.stop_price else position.stop_price
    may_raise = position.target_stop_price is not None or any(
        current_price < price < position.last_price
        for price in list_stop_price_options(position, observed.can_trail)
    )
    return observed.market.is_open and may_raise


def read_fills(client: BrokerClient, observations: Sequence[Observation]) -> Sequence[BrokerFill]:
    opening_times = [
        observed.position.opened_at
        for observed in observations
        if observed.has_confirmed_shortfall or may_send_sell(observed)
    ]
    try:
        return client.list_fills(min(opening_times) - FILL_SEARCH_MARGIN) if opening_times else []
    except BrokerError as error:
        can_wait = any(
            observed.is_within(observed.position.unprotected_since, MAX_FILL_LIST_WAIT)
            for observed in observations
        )
        if can_wait or isinstance(error, BrokerUnauthorizedError):
            raise
        return []


def may_send_sell(observed: Observation) -> bool:
    trade = observed.trade
    if trade.entry.is_open or observed.is_within(
        observed.position.stop_lost_at, CONFIRMATION_DELAY
    ):
        return False
    return trade.unknown_sell is not None or not trade.open_sells
