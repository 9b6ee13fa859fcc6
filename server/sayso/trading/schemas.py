import re
import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import BeforeValidator, Field, StrictBool, StrictInt

from sayso.core.schemas import Money, RequestSchema, ResponseSchema
from sayso.core.trading_mode import TradingMode
from sayso.signals.schemas import MarketHours, SignalOutcome
from sayso.trading.enums import (
    ExitReason,
    OrderStatus,
    PositionAlert,
    PositionState,
    ProtectionState,
)

MAX_QUANTITY = 1_000_000_000
DECIMAL_POINT_PRICE = re.compile(r"(\d{1,3}(,\d{3}){1,2}|\d{1,9})(\.\d{0,6})?|\.\d{1,6}")
DECIMAL_COMMA_PRICE = re.compile(r"\d{1,9},\d{1,2}")


def parse_typed_price(value: object) -> Decimal:
    """Accept a price as people type it: ` $1,234.50` or, from many keypads, `97,5`."""
    text = str(value).strip().removeprefix("$").strip()
    if DECIMAL_COMMA_PRICE.fullmatch(text):
        return Decimal(text.replace(",", "."))
    if DECIMAL_POINT_PRICE.fullmatch(text):
        return Decimal(text.replace(",", ""))
    raise ValueError("Enter a price such as 97.50.")


class ApprovalRequest(RequestSchema):
    qty: StrictInt | None = Field(
        default=None, ge=1, le=MAX_QUANTITY, description="At most the proposed quantity."
    )
    live_confirmed: StrictBool = Field(default=False, description="Required for a live signal.")


class ApprovalOutcome(SignalOutcome):
    order_status: OrderStatus | None = Field(
        description="`pending_submit` means that the outcome is unknown. Null without an order."
    )
    position_id: uuid.UUID | None


class PositionUpdate(RequestSchema):
    protective_exit_on: bool


class StopUpdate(RequestSchema):
    stop_price: Annotated[Money, BeforeValidator(parse_typed_price)]


class PositionChartRange(StrEnum):
    HOUR = "1h"
    DAY = "1d"
    WEEK = "1w"
    SINCE_ENTRY = "since_entry"


class PositionChartPoint(ResponseSchema):
    at: datetime
    price: Money


class PositionPriceHistory(ResponseSchema):
    points: list[PositionChartPoint]


class PositionAlertResponse(ResponseSchema):
    code: PositionAlert
    title: str
    message: str


class PositionRecord(ResponseSchema):
    """The fields that are stored as they are shown."""

    id: uuid.UUID
    signal_id: uuid.UUID
    mode: TradingMode
    symbol: str
    state: PositionState
    qty: int = Field(description="Shares still held; 0 once all are sold.")
    avg_entry: Money
    opened_at: datetime
    stop_price: Money
    stop_order_id: str | None
    initial_stop_price: Money
    previous_stop_price: Money | None
    stop_raised_at: datetime | None
    stop_confirmed_at: datetime | None = Field(
        description="When the brokerage last reported the stop as working."
    )
    target_stop_price: Money | None = Field(description="A requested raise, not yet confirmed.")
    stop_change_message: str | None = Field(description="Why the last requested raise was dropped.")
    protective_exit_on: bool
    close_requested_at: datetime | None
    close_reason: ExitReason | None
    sold_qty: int
    exit_price: Money | None
    exit_reason: ExitReason | None
    realized_pl: Money | None
    closed_at: datetime | None


class PositionResponse(PositionRecord):
    company_name: str
    last_price: Money
    market_value: Money
    unrealized_pl: Money
    unrealized_pl_percent: float = Field(description="A fraction of the cost.")
    pl_at_stop: Money = Field(description="If the stop filled at its price; it can fill lower.")
    protection: ProtectionState | None = Field(description="Null once the position is closed.")
    alert: PositionAlertResponse | None
    is_read_only: bool = Field(description="Closed, or its brokerage account is not connected.")
    can_cancel_close: bool


class PositionListItem(PositionResponse):
    sparkline: list[Money] = Field(description="Prices of the latest session, oldest first.")


class PositionDetail(PositionResponse):
    market: MarketHours
    can_trail: bool = Field(description="Whether the user's plan includes trailing.")


class ProtectionSummary(ResponseSchema):
    protected_count: int
    alert_count: int
    confirmed_at: datetime | None = Field(description="The oldest `stopConfirmedAt`.")


class PositionList(ResponseSchema):
    mode: TradingMode
    positions: list[PositionListItem]
    market_value: Money
    unrealized_pl: Money
    protection: ProtectionSummary
    other_mode_open_count: int
