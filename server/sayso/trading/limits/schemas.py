from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StrictBool

from sayso.core.schemas import Money, RequestSchema, ResponseSchema
from sayso.core.time_zones import TimeZoneName
from sayso.core.trading_mode import TradingMode
from sayso.trading.limits.blocks import BlockCode
from sayso.trading.limits.user_limits import MINUTES_PER_DAY


def normalize_symbol(symbol: str) -> str:
    return symbol.strip().removeprefix("$").upper()


MinuteOfDay = Annotated[
    int, Field(ge=0, lt=MINUTES_PER_DAY, description="Minutes after midnight in `timeZone`.")
]
SymbolInput = Annotated[str, Field(max_length=16), AfterValidator(normalize_symbol)]


class ScheduleUpdate(RequestSchema):
    start_minute: MinuteOfDay
    end_minute: MinuteOfDay
    time_zone: TimeZoneName


class LimitsUpdate(RequestSchema):
    """An absent field keeps its value, so that a phone with old data cannot undo a pause."""

    is_paused: StrictBool | None = None
    max_open_positions: int | None = Field(default=None, ge=1, le=30)
    daily_loss_fraction: float | None = Field(default=None, ge=0.005, le=0.1)
    schedule: ScheduleUpdate | None = Field(default=None, description="Null removes the schedule.")
    muted_symbols: list[SymbolInput] | None = Field(default=None, max_length=500)


class BlockReason(ResponseSchema):
    code: BlockCode
    message: str


class ScheduleResponse(ResponseSchema):
    start_minute: MinuteOfDay
    end_minute: MinuteOfDay
    time_zone: str


class LimitValues(ResponseSchema):
    is_paused: bool
    max_open_positions: int
    daily_loss_fraction: float
    schedule: ScheduleResponse | None
    muted_symbols: list[str]


class LimitUsage(ResponseSchema):
    """Where the active brokerage account stands against the limits."""

    mode: TradingMode
    open_position_count: int
    loss_today: Money = Field(description="The day's largest running realised loss, or 0.")
    daily_loss_limit: Money


class ProposalWindow(ResponseSchema):
    """When the engine proposes on a full trading day."""

    starts_at: datetime
    ends_at: datetime


class ScannedSymbol(ResponseSchema):
    symbol: str
    company_name: str


class LimitsResponse(ResponseSchema):
    limits: LimitValues
    usage: LimitUsage | None = Field(description="Null without a brokerage.")
    block: BlockReason | None = Field(description="What withholds all proposals at this moment.")
    proposal_window: ProposalWindow
    scanned_symbols: list[ScannedSymbol]
