"""Builds each open position's `Observation`. A quiet account needs none of the extra reads."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from decimal import Decimal

from sayso.broker.client import BrokerClient
from sayso.broker.errors import BrokerUnknownOutcomeError
from sayso.broker.types import BrokerFill
from sayso.core.runtime import Runtime
from sayso.market_data.calendar import MarketStatus
from sayso.market_data.provider import MarketDataError
from sayso.trading.models import Position
from sayso.trading.quotes import fetch_bid_prices
from sayso.trading.reconciliation.observation import Observation
from sayso.trading.reconciliation.outside_sales import (
    list_outside_fills,
)
from sayso.trading.reconciliation.reading import AccountReading, TradeReading
from sayso.trading.reconciliation.splits import find_split_evidence
from sayso.trading.reconciliation.trade import CONFIRMATION_DELAY, Trade
from sayso.trading.reconciliation.trailing import list_stop_price_options

# Covers a difference between our clock and the brokerage's.
FILL_SEARCH_MARGIN = timedelta(minutes=1)


def observe_positions(
    runtime: Runtime,
    client: BrokerClient,
    account: AccountReading,
    market: MarketStatus,
    can_trail: bool,
) -> dict[Trade, Observation]:
    now = market.at
    readings = {
        position: reading for reading in account.trades if (position := reading.trade.open_position)
    }
    has_due_close = market.is_open and any(position.close_requested_at for position in readings)
    is_trading_blocked = has_due_close and not client.get_account().can_trade
    bid_prices = read_bid_prices(runtime, readings, can_trail) if market.is_open else {}
    fills = read_fills(client, readings, now)

    observations = {}
    for position, reading in readings.items():
        trade, holding = reading.trade, reading.holding
        observations[trade] = Observation(
            trade=trade,
            position=position,
            now=now,
            is_market_open=market.is_open,
            holding=holding,
            has_outside_buy_order=any(
                (order.symbol, order.side) == (position.symbol, "buy")
                and order.id != trade.entry.broker_order_id
                for order in account.open_orders
            ),
            is_trading_blocked=is_trading_blocked,
            split_evidence=find_split_evidence(
                position, holding, reading.corporate_actions, market
            ),
            outside_fills=list_outside_fills(trade, position.symbol, fills),
            can_trail=can_trail,
            bid_price=bid_prices.get(position.symbol),
        )
    return observations


def has_confirmed_shortfall(position: Position, now: datetime) -> bool:
    started_at = position.shortfall_since
    return started_at is not None and now - started_at >= CONFIRMATION_DELAY


def read_bid_prices(
    runtime: Runtime, readings: Mapping[Position, TradeReading], can_trail: bool
) -> dict[str, Decimal]:
    symbols = [
        position.symbol
        for position, reading in readings.items()
        if needs_quote(position, reading.trade, can_trail)
    ]
    try:
        return fetch_bid_prices(runtime, symbols) if symbols else {}
    except MarketDataError:
        return {}


def needs_quote(position: Position, trade: Trade, can_trail: bool) -> bool:
    stop = trade.working_stop
    current_price = stop.stop_price if stop and stop.stop_price else position.stop_price
    return position.target_stop_price is not None or any(
        current_price < price < position.last_price
        for price in list_stop_price_options(position, can_trail)
    )


def read_fills(
    client: BrokerClient, readings: Mapping[Position, TradeReading], now: datetime
) -> Sequence[BrokerFill]:
    opening_times = [
        position.opened_at
        for position, reading in readings.items()
        if has_confirmed_shortfall(position, now) or may_send_sell(position, reading.trade, now)
    ]
    try:
        return client.list_fills(min(opening_times) - FILL_SEARCH_MARGIN) if opening_times else []
    except BrokerUnknownOutcomeError:
        # Executions are a second opinion on the holdings. A stop must not wait for them.
        return []


def may_send_sell(position: Position, trade: Trade, now: datetime) -> bool:
    lost_at = position.stop_lost_at
    is_waiting = trade.entry.is_open or (lost_at and now - lost_at < CONFIRMATION_DELAY)
    return not is_waiting and (trade.unknown_sell is not None or not trade.open_sells)
