from dataclasses import replace
from datetime import UTC, datetime
from decimal import ROUND_DOWN, Decimal
from typing import Literal

from sayso.core.money import CENT
from sayso.market_data.types import Split, SymbolChange
from tests.fake_broker.book import AccountBook
from tests.fake_broker.market import Market
from tests.fake_broker.state import Order, generate_id

# Alpaca's guides and its users' reports disagree on what a split does to an open stop.
SplitStopOutcome = Literal["unchanged", "adjusted", "replaced", "canceled", "rejected"]

EPOCH = datetime.fromtimestamp(0, UTC)


def split_price(market: Market, split: Split) -> None:
    """Pin the adjusted price for the past too, so that earlier equity stays comparable."""
    price = round(market.get_price(split.symbol) / split.ratio, 4)
    market.state.price_overrides[split.symbol] = [(EPOCH, price)]


def split_holdings(book: AccountBook, split: Split) -> None:
    if position := book.account.positions.get(split.symbol):
        position.qty = round(position.qty * split.new_rate / split.old_rate, 9)
        position.avg_entry_price = round(position.avg_entry_price / split.ratio, 9)


def split_stops(book: AccountBook, split: Split, outcome: SplitStopOutcome) -> None:
    for stop in book.account.find_orders(symbol=split.symbol, type="stop", is_open=True):
        entry = book.account.orders.get(stop.parent_id)
        is_rescalable = book.switches.split_rescales_leg_of_open_entry or not (
            entry and entry.is_open
        )
        if outcome in ("canceled", "rejected"):
            book.end_order(stop, outcome)
        elif outcome != "unchanged" and is_rescalable:
            _rescale_stop(_reissue_order(book, stop) if outcome == "replaced" else stop, split)


def rename_in_market(market: Market, change: SymbolChange) -> None:
    old_symbol, new_symbol, state = change.old_symbol, change.new_symbol, market.state
    state.price_overrides[new_symbol] = [(EPOCH, market.get_price(old_symbol))]
    # Alpaca keeps returning a renamed symbol's last quote and trade.
    state.snapshot_overrides[old_symbol] = market.get_snapshot(old_symbol)
    state.original_symbols[new_symbol] = state.original_symbols.get(old_symbol, old_symbol)


def rename_in_account(book: AccountBook, change: SymbolChange) -> None:
    account = book.account
    if change.old_symbol in account.positions:
        account.positions[change.new_symbol] = account.positions.pop(change.old_symbol)
    for order in account.find_orders(symbol=change.old_symbol, is_open=True):
        order.symbol = change.new_symbol


def _reissue_order(book: AccountBook, order: Order) -> Order:
    new_order = replace(order, id=generate_id(), client_order_id=generate_id(), replaces=order.id)
    book.account.orders[new_order.id] = new_order
    order.set_terminal_status("replaced", book.now)
    order.replaced_by = new_order.id
    if entry := book.account.orders.get(order.parent_id):
        entry.leg_id = new_order.id
    return new_order


def _rescale_stop(stop: Order, split: Split) -> None:
    stop.qty = Decimal(int(stop.qty * split.new_rate / split.old_rate))
    stop.stop_price = (stop.stop_price / split.ratio).quantize(CENT, ROUND_DOWN)
