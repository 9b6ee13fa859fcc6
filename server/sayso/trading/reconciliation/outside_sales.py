"""Finds, in the account's executions, the sales that the app did not make."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from itertools import dropwhile

from sayso.broker.types import BrokerFill
from sayso.core.clock import get_new_york_date
from sayso.market_data.types import Split
from sayso.trading.models import Position
from sayso.trading.reconciliation.splits import was_held_through
from sayso.trading.reconciliation.trade import CONFIRMATION_DELAY, Trade


@dataclass(frozen=True)
class OutsideSale:
    qty: int
    price: Decimal
    at: datetime


def list_outside_fills(trade: Trade, symbol: str, fills: Sequence[BrokerFill]) -> list[BrokerFill]:
    """Return the executions in `symbol` since the entry that no order of `trade` caused."""
    own_order_ids = {order.broker_order_id for order in trade.orders}
    since_entry = dropwhile(lambda fill: fill.order_id != trade.entry.broker_order_id, fills)
    return [
        fill for fill in since_entry if fill.symbol == symbol and fill.order_id not in own_order_ids
    ]


def restate_fill(fill: BrokerFill, position: Position, splits: Sequence[Split]) -> BrokerFill:
    """Express `fill` in the position's shares, which reflect the splits recorded since."""
    filled_on = get_new_york_date(fill.transaction_time)
    qty, price = fill.qty, fill.price
    for split in splits:
        if filled_on < split.ex_date <= position.split_adjusted_through:
            qty, price = qty * split.new_rate / split.old_rate, price / split.ratio
    return fill.model_copy(update={"qty": qty, "price": price})


def find_split_in_outside_sales(
    position: Position, splits: Sequence[Split], outside_fills: Sequence[BrokerFill]
) -> Split | None:
    """For a holding that is gone: selling another quantity than was bought shows a split."""
    if not outside_fills or count_unrecorded_sold_shares(position, outside_fills) == position.qty:
        return None
    sold_on = get_new_york_date(outside_fills[-1].transaction_time)
    unrecorded_splits = [
        split
        for split in splits
        if split.ex_date > position.split_adjusted_through
        and was_held_through(position, split, sold_on)
    ]
    return min(unrecorded_splits, key=lambda split: split.ex_date, default=None)


def count_unrecorded_sold_shares(position: Position, outside_fills: Sequence[BrokerFill]) -> int:
    net_sold_qty = sum(-fill.qty if fill.side == "buy" else fill.qty for fill in outside_fills)
    return math.ceil(net_sold_qty) - position.sold_elsewhere_qty


def find_outside_sale(
    position: Position, missing_qty: int, outside_fills: Sequence[BrokerFill]
) -> OutsideSale | None:
    """Explain up to `missing_qty` shares. The user's own shares count as sold first."""
    qty = min(missing_qty, count_unrecorded_sold_shares(position, outside_fills))
    if qty <= 0:
        return None
    sales = [fill for fill in outside_fills if fill.side != "buy"]
    priced_qty = proceeds = Decimal(0)
    for sale in reversed(sales):
        sale_qty = min(sale.qty, qty - priced_qty)
        priced_qty += sale_qty
        proceeds += sale_qty * sale.price
    return OutsideSale(qty, proceeds / priced_qty, sales[-1].transaction_time)


def count_recently_sold_shares(outside_fills: Sequence[BrokerFill], now: datetime) -> int:
    return math.ceil(
        sum(
            fill.qty
            for fill in outside_fills
            if fill.side != "buy" and now - fill.transaction_time < CONFIRMATION_DELAY
        )
    )
