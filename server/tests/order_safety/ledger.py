"""What the app has traded in one symbol, computed from the fake broker's records alone."""

import math
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal

from sayso.broker.types import round_down_to_increment
from tests.fake_broker.state import Account


@dataclass
class SymbolLedger:
    account: Account
    symbol: str
    split_ratios_by_time: dict[datetime, Decimal] = field(default_factory=dict)
    # After an unannounced split, or several in a row, the app may alert instead of rescaling.
    has_unclear_split: bool = False
    highest_stop_price: Decimal = Decimal(0)
    checked_order_ids: set[str] = field(default_factory=set)

    def __str__(self):
        return f"{self.account.mode} {self.symbol}"

    def list_app_orders(self, **attributes):
        return self.account.find_orders(symbol=self.symbol, is_outside=False, **attributes)

    def list_app_executions(self, side):
        order_ids = {order.id for order in self.list_app_orders(side=side)}
        return [row for row in self.account.executions if row.order_id in order_ids]

    def count_traded_shares(self, side):
        return sum(self._adjust_qty(row.qty, row.at) for row in self.list_app_executions(side))

    def count_owned_shares(self):
        """Whole shares that the app bought and that remain. The user's own count as sold first."""
        owned_qty = 0
        for row in self.account.executions:
            if row.symbol == self.symbol:
                if not self.account.orders[row.order_id].is_outside:
                    owned_qty += self._adjust_qty(row.signed_qty, row.at)
                owned_qty = max(0, min(owned_qty, self._adjust_qty(row.position_qty, row.at)))
        return int(owned_qty)

    def count_covered_shares(self):
        sells = self.list_app_orders(side="sell", is_executable=True)
        return sum(order.remaining_qty for order in sells)

    def record_split(self, ratio, at, is_announced):
        self.split_ratios_by_time[at] = ratio
        self.has_unclear_split |= not is_announced or len(self.split_ratios_by_time) > 1
        self.highest_stop_price = round_down_to_increment(self.highest_stop_price / ratio)
        self.checked_order_ids |= self.account.orders.keys()

    def find_lowered_stops(self):
        """Yield each new stop that is below one that has worked earlier in the same trade."""
        for order in self.list_app_orders():
            if order.id in self.checked_order_ids:
                continue
            if order.side == "buy":
                self.highest_stop_price = Decimal(0)
            elif order.type != "stop" or not self._has_taken_effect(order):
                continue
            elif order.stop_price < self.highest_stop_price:
                yield order
            else:
                self.highest_stop_price = order.stop_price
            self.checked_order_ids.add(order.id)

    def _has_taken_effect(self, stop):
        if stop.replaces:
            return self.account.orders[stop.replaces].replaced_by == stop.id
        return stop.status != "rejected"

    def _adjust_qty(self, qty, at):
        """Restate a quantity from time `at` in today's shares."""
        ratios = self.split_ratios_by_time.items()
        return qty * math.prod(ratio for split_time, ratio in ratios if split_time > at)
