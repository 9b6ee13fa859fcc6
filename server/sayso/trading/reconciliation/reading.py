"""Reads orders and holdings from the brokerage. Nothing here changes a record."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from sayso.broker.client import BrokerClient
from sayso.broker.errors import BrokerNotFoundError
from sayso.broker.types import BrokerOrder, BrokerOrderStatus, BrokerPosition
from sayso.core.runtime import Runtime
from sayso.market_data.corporate_actions import get_corporate_actions
from sayso.market_data.types import CorporateActions
from sayso.trading.models import Order
from sayso.trading.reconciliation.failures import attribute_failure
from sayso.trading.reconciliation.holdings import count_held_shares, find_holding
from sayso.trading.reconciliation.trade import Trade, is_working_stop


@dataclass(frozen=True)
class OrderReading:
    order: Order
    # None after a 404.
    report: BrokerOrder | None
    # The chain of orders that replaced it, oldest first.
    replacements: Sequence[BrokerOrder] = ()


@dataclass(frozen=True)
class TradeReading:
    trade: Trade
    sells: list[OrderReading]
    holding: BrokerPosition | None
    corporate_actions: CorporateActions


@dataclass(frozen=True)
class AccountReading:
    holdings: list[BrokerPosition]
    open_orders: list[BrokerOrder]
    trades: list[TradeReading]


def read_order(client: BrokerClient, order: Order) -> BrokerOrder | None:
    try:
        if order.broker_order_id:
            return client.get_order(order.broker_order_id)
        return client.get_order_by_client_id(order.client_order_id)
    except BrokerNotFoundError:
        return None


def read_account(runtime: Runtime, client: BrokerClient, trades: Sequence[Trade]) -> AccountReading:
    """Make the two list calls, and read by id only the orders that they leave in doubt."""
    symbols = [trade.open_position.symbol for trade in trades if trade.open_position]
    actions_by_symbol = get_corporate_actions(runtime, symbols) if symbols else {}
    open_orders = client.list_open_orders() if symbols else []
    holdings = client.list_positions() if symbols else []
    listed_orders = {report.id: report for report in open_orders}

    readings = []
    for trade in trades:
        holding, corporate_actions, is_consistent = None, CorporateActions(), False
        if position := trade.open_position:
            corporate_actions = actions_by_symbol.get(position.symbol, corporate_actions)
            holding = find_holding(position, holdings, corporate_actions)
            has_all_shares = count_held_shares(holding) >= position.qty
            is_consistent = has_all_shares and len(trade.open_sells) == 1
        # An open entry's leg is inactive, and its fill must not be recorded before the entry's.
        orders = [order for order in trade.sells if order.is_tracked and not trade.entry.is_open]
        trusted_orders = listed_orders if is_consistent else {}
        with attribute_failure(trade):
            sells = [read_sell(client, order, trusted_orders) for order in orders]
        readings.append(TradeReading(trade, sells, holding, corporate_actions))
    return AccountReading(holdings, open_orders, readings)


def read_sell(
    client: BrokerClient, order: Order, listed_orders: Mapping[str, BrokerOrder]
) -> OrderReading:
    """The list can lag, so it is trusted only to confirm that a working stop is unchanged."""
    listed_order = listed_orders.get(order.broker_order_id or "")
    if listed_order and is_working_stop(order) and listed_order.status == order.broker_status:
        return OrderReading(order, listed_order)
    report = read_order(client, order)
    try:
        return OrderReading(order, report, read_replacements(client, report) if report else ())
    except BrokerNotFoundError:
        # Recording "replaced" without its replacement would lose track of a working stop.
        return OrderReading(order, None)


def read_replacements(client: BrokerClient, report: BrokerOrder) -> list[BrokerOrder]:
    replacements = []
    while report.status == BrokerOrderStatus.REPLACED and report.replaced_by:
        report = client.get_order(report.replaced_by)
        replacements.append(report)
    return replacements
