"""Everything that the fake remembers. Orders and executions are never deleted: they are the
ledger that invariants are checked against."""

from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import uuid4

from sayso.market_data.types import Snapshot, Split, SymbolChange
from tests.fake_broker.switches import Switches

Mode = Literal["paper", "live"]

TERMINAL_STATUSES = {"filled", "canceled", "expired", "rejected", "replaced"}


def generate_id() -> str:
    return str(uuid4())


@dataclass(kw_only=True)
class Order:
    id: str = field(default_factory=generate_id)
    client_order_id: str = field(default_factory=generate_id)
    symbol: str
    side: Literal["buy", "sell"]
    type: Literal["market", "limit", "stop"]
    qty: Decimal
    order_class: str = ""
    time_in_force: str = "gtc"
    position_intent: str | None = None
    limit_price: Decimal | None = None
    stop_price: Decimal | None = None
    status: str = "new"
    # The status to return to if a pending cancellation or replacement fails.
    status_before_change: str | None = None
    change_due_at: datetime | None = None
    filled_qty: Decimal = Decimal(0)
    filled_avg_price: Decimal | None = None
    submitted_at: datetime
    expires_at: datetime | None = None
    ended_at: datetime | None = None
    parent_id: str | None = None
    leg_id: str | None = None
    replaces: str | None = None
    replaced_by: str | None = None
    # True for an order that the account's owner placed without the API.
    is_outside: bool = False

    @property
    def is_open(self) -> bool:
        return self.status not in TERMINAL_STATUSES

    @property
    def is_executable(self) -> bool:
        return (self.status_before_change or self.status) in ("new", "partially_filled")

    @property
    def is_held(self) -> bool:
        return (self.status_before_change or self.status) == "held"

    @property
    def remaining_qty(self) -> Decimal:
        return self.qty - self.filled_qty

    def set_open_status(self, status: str) -> None:
        """Change the status without abandoning a pending cancellation or replacement."""
        if self.status_before_change:
            self.status_before_change = status
        else:
            self.status = status

    def set_terminal_status(self, status: str, at: datetime) -> None:
        self.status, self.ended_at = status, at
        self.status_before_change = self.change_due_at = None


@dataclass
class Position:
    qty: Decimal
    avg_entry_price: Decimal


@dataclass(kw_only=True)
class Execution:
    id: str
    order_id: str
    symbol: str
    side: str
    qty: Decimal
    price: Decimal
    cumulative_qty: Decimal
    remaining_qty: Decimal
    # The account's holding of the symbol after this execution.
    position_qty: Decimal
    at: datetime

    @property
    def signed_qty(self) -> Decimal:
        return self.qty if self.side == "buy" else -self.qty


@dataclass(kw_only=True)
class Account:
    id: str = field(default_factory=generate_id)
    # The token issued with the account. Each authorisation issues another.
    access_token: str = field(default_factory=generate_id)
    account_number: str
    mode: Mode
    cash: Decimal
    last_equity: Decimal
    last_equity_date: date
    transfers_today: Decimal = Decimal(0)
    is_trading_blocked: bool = False
    positions: dict[str, Position] = field(default_factory=dict)
    orders: dict[str, Order] = field(default_factory=dict)
    executions: list[Execution] = field(default_factory=list)
    advanced_at: datetime
    rate_limit_minute: int = 0
    request_count: int = 0

    def find_orders(self, **attributes: object) -> list[Order]:
        """Return matching orders, oldest first: `find_orders(type="stop", is_open=True)`."""
        return [
            order
            for order in self.orders.values()
            if all(getattr(order, name) == value for name, value in attributes.items())
        ]

    def list_open_orders(self) -> list[Order]:
        return [order for order in self.orders.values() if order.is_open]

    def get_position_qty(self, symbol: str) -> Decimal:
        return self.positions[symbol].qty if symbol in self.positions else Decimal(0)

    def is_pending_replacement(self, order: Order) -> bool:
        return order.replaces is not None and self.orders[order.replaces].is_open


@dataclass
class Rejection:
    """The fate of the next order: refused at once, or accepted and then marked rejected."""

    message: str = "insufficient buying power"
    status_code: int = 403
    is_late: bool = False
    account_id: str | None = None


@dataclass
class MarketState:
    # By symbol: (effective from, price), oldest first. None hands back to the market source.
    price_overrides: dict[str, list[tuple[datetime, Decimal | None]]] = field(default_factory=dict)
    snapshot_overrides: dict[str, Snapshot] = field(default_factory=dict)
    halt_times: dict[str, datetime] = field(default_factory=dict)
    original_symbols: dict[str, str] = field(default_factory=dict)
    announced_splits: list[Split] = field(default_factory=list)
    announced_symbol_changes: list[SymbolChange] = field(default_factory=list)


@dataclass
class AuthorizationCode:
    account_id: str
    redirect_uri: str
    issued_at: datetime


@dataclass
class BrokerState:
    accounts: dict[str, Account] = field(default_factory=dict)
    account_ids_by_token: dict[str, str] = field(default_factory=dict)
    authorization_codes: dict[str, AuthorizationCode] = field(default_factory=dict)
    rejections: list[Rejection] = field(default_factory=list)
    # Requests that carried a paper token to the live host, or the reverse.
    wrong_host_request_count: int = 0
    market: MarketState = field(default_factory=MarketState)
    switches: Switches = field(default_factory=Switches)
