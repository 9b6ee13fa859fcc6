import uuid
from datetime import datetime
from enum import StrEnum

from sayso.core.schemas import Money, ResponseSchema
from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEventKind, LogEventType


class EventFilter(StrEnum):
    ALL = "all"
    SIGNALS = "signals"
    FILLS = "fills"
    EXITS = "exits"


class LogEventResponse(ResponseSchema):
    id: int
    type: LogEventType
    kind: LogEventKind
    mode: TradingMode
    ref_id: uuid.UUID
    summary: str
    detail: str
    symbol: str | None
    realized_pl: Money | None
    at: datetime


class EventPage(ResponseSchema):
    events: list[LogEventResponse]
    next_cursor: int | None


class EventSignal(ResponseSchema):
    id: uuid.UUID
    symbol: str
    company_name: str
    setup_name: str
    entry_price: Money
    stop_price: Money
    confidence: float
    reasoning: str


class EventDetail(ResponseSchema):
    event: LogEventResponse
    timeline: list[LogEventResponse]
    signal: EventSignal | None
    position_id: uuid.UUID | None
    realized_pl: Money | None
