"""What `compute_reconciliation_actions` can ask for. No action buys."""

from dataclasses import dataclass
from decimal import Decimal

from sayso.market_data.types import Split
from sayso.trading.enums import ExitReason, PositionAlert
from sayso.trading.models import Order, Position
from sayso.trading.reconciliation.outside_sales import OutsideSale


@dataclass(frozen=True)
class CancelOrder:
    order: Order


@dataclass(frozen=True)
class SubmitStop:
    position: Position
    qty: int
    stop_price: Decimal


@dataclass(frozen=True)
class ReplaceStop:
    order: Order
    stop_price: Decimal


@dataclass(frozen=True)
class SubmitMarketSell:
    position: Position
    qty: int


@dataclass(frozen=True)
class ResendOrder:
    """Send a sell again under its own client id, of which the brokerage accepts only one."""

    order: Order


@dataclass(frozen=True)
class RequestClose:
    position: Position
    reason: ExitReason


@dataclass(frozen=True)
class RecordSplit:
    position: Position
    split: Split


@dataclass(frozen=True)
class RecordOutsideSale:
    position: Position
    sale: OutsideSale


@dataclass(frozen=True)
class DropStopChange:
    position: Position
    message: str


@dataclass(frozen=True)
class SetAlert:
    position: Position
    alert: PositionAlert | None


Action = (
    CancelOrder
    | SubmitStop
    | ReplaceStop
    | SubmitMarketSell
    | ResendOrder
    | RequestClose
    | RecordSplit
    | RecordOutsideSale
    | DropStopChange
    | SetAlert
)
