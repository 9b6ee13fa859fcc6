"""Writes log events in the caller's transaction."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlalchemy.orm import Session

from sayso.core.bulk_insert import insert_rows
from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import EVENT_TYPE_BY_KIND, LogEvent, LogEventKind


@dataclass(kw_only=True)
class NewLogEvent:
    """`summary` and `detail` are the two lines of the event's row in Trades."""

    user_id: uuid.UUID
    mode: TradingMode
    connection_id: uuid.UUID | None
    kind: LogEventKind
    ref_id: uuid.UUID
    summary: str
    detail: str
    at: datetime
    signal_id: uuid.UUID | None = None
    symbol: str | None = None
    qty: int | None = None
    price: Decimal | None = None
    realized_pl: Decimal | None = None
    # A second event with the same key violates a unique index and aborts its transaction.
    idempotency_key: str | None = None


def record_events(session: Session, events: Sequence[NewLogEvent]) -> None:
    rows = [{**vars(event), "type": EVENT_TYPE_BY_KIND[event.kind]} for event in events]
    insert_rows(session, LogEvent, rows)


def record_event(session: Session, event: NewLogEvent) -> None:
    record_events(session, [event])
