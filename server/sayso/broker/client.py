from datetime import datetime
from decimal import Decimal
from typing import Protocol

from sayso.broker.types import (
    BrokerAccount,
    BrokerFill,
    BrokerOrder,
    BrokerPosition,
    EquityPoint,
)


class BrokerClient(Protocol):
    """One brokerage account. Thread-safe; every method raises only `BrokerError`.

    A read is retried once, without a delay. A write is never retried.
    """

    def get_account(self) -> BrokerAccount: ...

    def get_equity_history(self) -> list[EquityPoint]:
        """Equity at five-minute intervals through the current or latest session."""

    def list_positions(self) -> list[BrokerPosition]: ...

    def list_open_orders(self) -> list[BrokerOrder]:
        """Legs are separate rows. The list can lag and can omit legs: absence proves nothing."""

    def get_order(self, order_id: str) -> BrokerOrder:
        """Return the order with its legs."""

    def get_order_by_client_id(self, client_order_id: str) -> BrokerOrder:
        """Return the order, with its legs if it is an entry."""

    def list_fills(self, after: datetime) -> list[BrokerFill]:
        """Every execution in the account later than `after`, oldest first."""

    def submit_entry(
        self, *, symbol: str, qty: int, stop_price: Decimal, client_order_id: str
    ) -> BrokerOrder:
        """Buy at market with an attached good-till-cancelled stop."""

    def submit_stop(
        self, *, symbol: str, qty: int, stop_price: Decimal, client_order_id: str
    ) -> BrokerOrder:
        """Submit a standalone good-till-cancelled sell stop."""

    def submit_market_sell(self, *, symbol: str, qty: int, client_order_id: str) -> BrokerOrder: ...

    def replace_stop(
        self, order_id: str, *, stop_price: Decimal, client_order_id: str
    ) -> BrokerOrder:
        """Return a new order, which can still be rejected while `order_id` keeps working."""

    def cancel_order(self, order_id: str) -> None:
        """Request cancellation. The order can still fill until its status is terminal."""
