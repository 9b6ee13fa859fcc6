"""Keyset pagination of a user's log, newest first."""

import uuid
from datetime import datetime

from sqlalchemy import select, tuple_, union_all
from sqlalchemy.orm import Session

from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEvent, LogEventType
from sayso.event_log.queries import get_user_event
from sayso.reports.history.schemas import EventFilter, EventPage, LogEventResponse

PAGE_SIZE = 50

EVENT_TYPES_BY_FILTER = {
    EventFilter.ALL: list(LogEventType),
    EventFilter.SIGNALS: [LogEventType.SIGNAL, LogEventType.DECISION],
    EventFilter.FILLS: [LogEventType.ORDER, LogEventType.FILL],
    EventFilter.EXITS: [LogEventType.EXIT, LogEventType.STOP_CHANGE],
}


def load_event_page(
    session: Session,
    user_id: uuid.UUID,
    mode: TradingMode,
    event_filter: EventFilter,
    start_time: datetime | None,
    end_time: datetime | None,
    cursor: int | None,
) -> EventPage:
    """Load the events in [`start_time`, `end_time`) that follow the event with id `cursor`."""
    query = select(LogEvent).where(LogEvent.user_id == user_id, LogEvent.mode == mode)
    if start_time is not None:
        query = query.where(LogEvent.at >= start_time)
    if end_time is not None:
        query = query.where(LogEvent.at < end_time)
    if cursor is not None:
        last_event = get_user_event(session, user_id, cursor)
        query = query.where(tuple_(LogEvent.at, LogEvent.id) < (last_event.at, last_event.id))
    query = query.order_by(LogEvent.at.desc(), LogEvent.id.desc()).limit(PAGE_SIZE + 1)

    # One index scan per type: `type IN (…)` would read the whole log to find a rare type.
    queries = [query.where(LogEvent.type == type_) for type_ in EVENT_TYPES_BY_FILTER[event_filter]]
    merged = union_all(*queries).subquery()
    rows = session.execute(
        select(merged).order_by(merged.c.at.desc(), merged.c.id.desc()).limit(PAGE_SIZE + 1)
    ).all()

    events = [LogEventResponse.model_validate(row) for row in rows[:PAGE_SIZE]]
    return EventPage(events=events, next_cursor=events[-1].id if len(rows) > PAGE_SIZE else None)
