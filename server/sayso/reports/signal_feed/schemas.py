import uuid
from datetime import datetime
from typing import Literal

from pydantic import Field

from sayso.core.schemas import Money, ResponseSchema
from sayso.core.trading_mode import TradingMode
from sayso.engine import Setup
from sayso.signals.models import SignalState
from sayso.signals.schemas import HypotheticalRecord, MarketHours
from sayso.trading.enums import OrderStatus
from sayso.trading.limits.schemas import BlockReason


class SignalFactor(ResponseSchema):
    text: str
    detail: str
    direction: Literal["for", "against"]
    strength: float = Field(description="From 0 to 1, relative to the signal's strongest factor.")


class SignalChartPoint(ResponseSchema):
    at: datetime
    price: Money


class SignalFigures(ResponseSchema):
    """What buying `qty` shares means for the account.

    The nullable fields describe the account as it is now, so only a pending signal has them.
    """

    qty: int
    cost: Money
    loss_at_stop: Money
    loss_at_stop_fraction: float | None = Field(default=None, description="Of equity.")
    buying_power_after: Money | None = None
    open_risk_after: Money | None = Field(
        default=None, description="The loss if this stop and those of all open positions fill."
    )
    open_risk_after_fraction: float | None = Field(default=None, description="Of equity.")


class SignalResponse(SignalFigures):
    id: uuid.UUID
    source_signal_id: uuid.UUID | None
    mode: TradingMode
    is_sample: bool = Field(description="Sized for a $100,000 sample account; not approvable.")
    symbol: str
    company_name: str
    side: Literal["buy"] = "buy"
    max_qty: int = Field(description="The proposed quantity, which `qty` cannot exceed.")
    entry_price: Money
    stop_price: Money
    stop_distance_fraction: float = Field(description="Of the entry price.")
    last_price: Money | None
    setup: Setup
    setup_name: str
    setup_record: HypotheticalRecord
    confidence: float
    headline: str = Field(description="The first sentence of `reasoning`.")
    reasoning: str
    factors: list[SignalFactor]
    chart: list[SignalChartPoint]
    state: SignalState
    reason: str | None = Field(description="Why the signal expired or was rejected.")
    order_status: OrderStatus | None
    position_id: uuid.UUID | None
    can_check_again: bool
    created_at: datetime
    expires_at: datetime


class ExpiredSignalSummary(ResponseSchema):
    id: uuid.UUID
    symbol: str
    setup_name: str
    expires_at: datetime


class SignalQuota(ResponseSchema):
    limit: int
    used_count: int


class SignalFeed(ResponseSchema):
    signals: list[SignalResponse] = Field(
        description="Pending signals, and approved ones whose order is in flight, oldest first."
    )
    expired_today: list[ExpiredSignalSummary] = Field(
        description="The newest signals that can be checked again."
    )
    market: MarketHours
    last_scan_at: datetime | None
    scanned_symbol_count: int
    empty_reason: BlockReason | None = Field(
        description="Why no signal is pending. Null if one is, or if the engine found nothing."
    )
    quota: SignalQuota | None = Field(description="Null on a plan with unlimited signals.")
