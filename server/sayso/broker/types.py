"""What the brokerage reports. Only fields in use are declared; others are ignored."""

from datetime import datetime
from decimal import ROUND_DOWN, Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict


class BrokerOrderStatus(StrEnum):
    """The statuses that callers distinguish. `BrokerOrder.status` can hold others."""

    ACCEPTED = "accepted"
    PENDING_NEW = "pending_new"
    HELD = "held"
    NEW = "new"
    PARTIALLY_FILLED = "partially_filled"
    PENDING_CANCEL = "pending_cancel"
    PENDING_REPLACE = "pending_replace"
    FILLED = "filled"
    CANCELED = "canceled"
    EXPIRED = "expired"
    REJECTED = "rejected"
    REPLACED = "replaced"


OptionalText = Annotated[str, BeforeValidator(lambda text: text or "")]


class BrokerRecord(BaseModel):
    model_config = ConfigDict(frozen=True)


class BrokerAccount(BrokerRecord):
    id: str
    status: str
    account_number: str = ""
    equity: Decimal
    last_equity: Decimal | None = None
    cash: Decimal
    buying_power: Decimal
    non_marginable_buying_power: Decimal | None = None
    intraday_adjustments: Decimal | None = None
    trading_blocked: bool = False
    account_blocked: bool = False
    trade_suspended_by_user: bool = False

    @property
    def cash_buying_power(self) -> Decimal:
        """Dollars available without borrowing. `buying_power` includes margin."""
        amounts = (self.cash, self.buying_power, self.non_marginable_buying_power)
        return max(Decimal(0), min(amount for amount in amounts if amount is not None))

    @property
    def day_profit_loss(self) -> Decimal | None:
        """Change in equity since the previous close, excluding today's transfers."""
        if not self.last_equity:
            return None
        return self.equity - self.last_equity - (self.intraday_adjustments or 0)

    @property
    def can_trade(self) -> bool:
        is_blocked = self.trading_blocked or self.account_blocked or self.trade_suspended_by_user
        return self.status in {"ACTIVE", "PAPER_ONLY"} and not is_blocked


class BrokerOrder(BrokerRecord):
    """Any order in the account, including those that the user placed elsewhere."""

    id: str
    client_order_id: str
    status: str
    # Null or absent on a multi-leg option order; a notional order has no qty.
    symbol: OptionalText = ""
    asset_id: OptionalText = ""
    side: OptionalText = ""
    type: OptionalText = ""
    qty: Decimal | None = None
    filled_qty: Decimal = Decimal(0)
    filled_avg_price: Decimal | None = None
    stop_price: Decimal | None = None
    filled_at: datetime | None = None
    replaced_by: str | None = None
    legs: Annotated[tuple["BrokerOrder", ...], BeforeValidator(lambda legs: legs or ())] = ()

    @property
    def stop_leg(self) -> "BrokerOrder | None":
        return next((leg for leg in self.legs if leg.type == "stop"), None)


class BrokerPosition(BrokerRecord):
    """The account's whole holding of one asset. `qty` is negative for a short."""

    asset_id: str
    symbol: str
    qty: Decimal
    # `qty` less the shares that open sell orders reserve.
    qty_available: Decimal | None = None
    avg_entry_price: Decimal
    current_price: Decimal | None = None


class BrokerFill(BrokerRecord):
    """One execution: `qty` and `price` are not cumulative."""

    id: str
    order_id: str
    symbol: str
    side: str
    qty: Decimal
    price: Decimal
    transaction_time: datetime


class EquityPoint(BrokerRecord):
    at: datetime
    equity: Decimal


class RateLimit(BrokerRecord):
    remaining_count: int
    reset_at: datetime


def round_down_to_increment(price: Decimal) -> Decimal:
    """Round to the finest increment that an order may carry: $0.01, or $0.0001 below $1."""
    increment = Decimal("0.01") if price >= 1 else Decimal("0.0001")
    return price.quantize(increment, ROUND_DOWN)
