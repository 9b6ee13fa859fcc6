import uuid

from sqlalchemy import select

from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEvent, LogEventKind
from sayso.event_log.recording import NewLogEvent, record_events
from tests.support.clock import START_TIME


def create_events(session, user, event_count, **overrides):
    values = {
        "user_id": user.id,
        "mode": TradingMode.PAPER,
        "connection_id": None,
        "kind": LogEventKind.PROPOSED,
        "ref_id": uuid.uuid4(),
        "summary": "Proposed AMD",
        "detail": "Gap up",
        "at": START_TIME,
    }
    record_events(session, [NewLogEvent(**values | overrides)] * event_count)
    session.commit()


def create_event(session, user, **overrides):
    create_events(session, user, 1, **overrides)
    return session.scalar(select(LogEvent).order_by(LogEvent.id.desc()).limit(1))
