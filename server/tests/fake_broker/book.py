from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from tests.fake_broker.market import Market
from tests.fake_broker.state import Account, Execution, Order, Position, generate_id
from tests.fake_broker.switches import Switches

MARGIN_MULTIPLIER = 4


@dataclass
class AccountBook:
    """One account's balances and bookkeeping at the instant `market.now`."""

    account: Account
    market: Market
    switches: Switches

    @property
    def now(self) -> datetime:
        return self.market.now

    def get_position_price(self, symbol: str, at: datetime | None = None) -> Decimal:
        return self.market.get_price(symbol, at) or self.account.positions[symbol].avg_entry_price

    def list_market_values(self, at: datetime | None = None) -> list[Decimal]:
        return [
            position.qty * self.get_position_price(symbol, at)
            for symbol, position in self.account.positions.items()
        ]

    def compute_equity(self, at: datetime | None = None) -> Decimal:
        """For an earlier `at`, later executions are undone."""
        equity = self.account.cash + sum(self.list_market_values(at))
        for execution in self.account.executions:
            if at and execution.at > at:
                price = self.market.get_price(execution.symbol, at) or execution.price
                equity += execution.signed_qty * (execution.price - price)
        return equity

    def compute_open_buy_cost(self) -> Decimal:
        return sum(
            (
                order.remaining_qty * (order.limit_price or self.market.get_price(order.symbol))
                for order in self.account.list_open_orders()
                if order.side == "buy"
            ),
            Decimal(0),
        )

    def compute_buying_power(self) -> Decimal:
        market_values = self.list_market_values()
        equity = self.account.cash + sum(market_values)
        exposure = sum(map(abs, market_values)) + self.compute_open_buy_cost()
        return max(Decimal(0), MARGIN_MULTIPLIER * equity - exposure)

    def compute_available_qty(self, symbol: str) -> Decimal:
        reserved_qty = sum(
            order.remaining_qty
            for order in self.account.orders.values()
            if order.symbol == symbol and order.side == "sell" and self._is_reserving_shares(order)
        )
        return self.account.get_position_qty(symbol) - reserved_qty

    def fill_order(self, order: Order, qty: Decimal, price: Decimal, at: datetime) -> None:
        if not order.is_open or not 0 < qty <= order.remaining_qty:
            raise ValueError(
                f"Cannot fill qty={qty}: status={order.status}, remaining={order.remaining_qty}"
            )
        filled_value = order.filled_qty * (order.filled_avg_price or 0) + qty * price
        order.filled_qty += qty
        order.filled_avg_price = round(filled_value / order.filled_qty, 9)
        signed_qty = qty if order.side == "buy" else -qty
        self.account.cash -= signed_qty * price
        self.change_position(order.symbol, signed_qty, price)
        self.account.executions.append(
            Execution(
                id=f"{at:%Y%m%d%H%M%S}{at.microsecond // 1000:03}::{generate_id()}",
                order_id=order.id,
                symbol=order.symbol,
                side=order.side,
                qty=qty,
                price=price,
                cumulative_qty=order.filled_qty,
                remaining_qty=order.remaining_qty,
                position_qty=self.account.get_position_qty(order.symbol),
                at=at,
            )
        )
        if order.remaining_qty:
            order.set_open_status("partially_filled")
        else:
            self.end_order(order, "filled", at)

    def change_position(self, symbol: str, signed_qty: Decimal, price: Decimal) -> None:
        position = self.account.positions.setdefault(symbol, Position(Decimal(0), price))
        total_qty = position.qty + signed_qty
        if abs(total_qty) > abs(position.qty):
            cost = position.qty * position.avg_entry_price + signed_qty * price
            position.avg_entry_price = round(cost / total_qty, 9)
        position.qty = total_qty
        if total_qty == 0:
            del self.account.positions[symbol]

    def end_order(self, order: Order, status: str, at: datetime | None = None) -> None:
        """Give the order a terminal status, and apply that to the orders that depend on it."""
        order.set_terminal_status(status, at or self.now)
        for replacement in self.account.find_orders(replaces=order.id, is_open=True):
            replacement.set_terminal_status("rejected", self.now)
        leg = self.account.orders.get(order.leg_id)
        if leg and leg.is_open:
            self._resolve_leg(order, leg)
        parent = self.account.orders.get(order.parent_id)
        if parent and parent.is_open:
            self.end_order(parent, "canceled")

    def _resolve_leg(self, entry: Order, leg: Order) -> None:
        if entry.status == "filled":
            if self.switches.stop_leg == "rejected":
                self.end_order(leg, "rejected")
            elif self.switches.stop_leg != "held":
                leg.set_open_status("new")
        elif entry.filled_qty and self.switches.leg_after_partial_cancel == "activated":
            leg.qty = entry.filled_qty
            leg.set_open_status("new")
        else:
            self.end_order(leg, "canceled")

    def _is_reserving_shares(self, order: Order) -> bool:
        parent = self.account.orders.get(order.parent_id)
        if order.status == "canceled":
            delay = timedelta(seconds=self.switches.share_release_delay_seconds)
            was_reserving = parent is None or parent.status == "filled"
            return was_reserving and self.now < order.ended_at + delay
        if parent and parent.is_open:
            return False
        return order.is_open and not self.account.is_pending_replacement(order)
