"""The full history as CSV, streamed in constant memory."""

import csv
import io
import uuid
from collections.abc import Iterable, Iterator
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session, sessionmaker

from sayso.billing.entitlements import get_capabilities
from sayso.billing.errors import PlanRequiredError
from sayso.core.schemas import serialize_money
from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEvent

BATCH_ROW_COUNT = 2000
# Without it Excel reads the file in a legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def require_export_plan(session: Session, user_id: uuid.UUID, now: datetime) -> None:
    if not get_capabilities(session, user_id, now).history_export:
        raise PlanRequiredError("Exporting your history is part of Trader Pro.")


def stream_history_csv(
    session_factory: sessionmaker[Session], user_id: uuid.UUID, time_zone: ZoneInfo
) -> Iterator[str]:
    """Yield the header, then each mode's events from the oldest to the newest."""
    header = [
        f"Time ({time_zone.key})",
        *("Mode", "Type", "Symbol", "Quantity", "Price", "Realised P/L"),
        *("Summary", "Detail", "Trade ID"),
    ]
    yield BYTE_ORDER_MARK + format_csv_rows([header])
    for mode in TradingMode:
        for events in load_event_batches(session_factory, user_id, mode):
            yield format_csv_rows(build_csv_row(event, time_zone) for event in events)


def load_event_batches(
    session_factory: sessionmaker[Session], user_id: uuid.UUID, mode: TradingMode
) -> Iterator[list[LogEvent]]:
    first_batch_query = query = (
        select(LogEvent)
        .filter_by(user_id=user_id, mode=mode)
        .order_by(LogEvent.at, LogEvent.id)
        .limit(BATCH_ROW_COUNT)
    )
    while True:
        # A session per batch: a slow download holds no pooled connection.
        with session_factory() as session:
            events = list(session.scalars(query))
        if not events:
            return
        yield events
        last_key = (events[-1].at, events[-1].id)
        query = first_batch_query.where(tuple_(LogEvent.at, LogEvent.id) > last_key)


def build_csv_row(event: LogEvent, time_zone: ZoneInfo) -> list[object]:
    return [
        f"{event.at.astimezone(time_zone):%Y-%m-%d %H:%M:%S}",
        event.mode,
        event.type,
        escape_formula(event.symbol or ""),
        event.qty,
        format_amount(event.price),
        format_amount(event.realized_pl),
        escape_formula(event.summary),
        escape_formula(event.detail),
        event.signal_id,
    ]


def format_amount(amount: Decimal | None) -> str:
    return "" if amount is None else serialize_money(amount)


def escape_formula(text: str) -> str:
    """Prefix an apostrophe where a spreadsheet would evaluate `text`."""
    return f"'{text}" if text.lstrip(" ").startswith(FORMULA_PREFIXES) else text


def format_csv_rows(rows: Iterable[Iterable[object]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()
