"""One event with the whole trade that it belongs to."""

import uuid
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.engine import get_company_name
from sayso.event_log.models import LogEvent
from sayso.event_log.queries import get_user_event
from sayso.reports.history.schemas import EventDetail, EventSignal, LogEventResponse
from sayso.signals.models import Candidate, Signal
from sayso.trading.queries import find_position_id


def load_event_detail(session: Session, user_id: uuid.UUID, event_id: int) -> EventDetail:
    event = get_user_event(session, user_id, event_id)
    response = LogEventResponse.model_validate(event)
    if event.signal_id is None:
        return EventDetail(
            event=response, timeline=[response], signal=None, position_id=None, realized_pl=None
        )
    timeline = session.scalars(
        select(LogEvent).filter_by(signal_id=event.signal_id).order_by(LogEvent.at, LogEvent.id)
    ).all()
    amounts = [entry.realized_pl for entry in timeline if entry.realized_pl is not None]
    return EventDetail(
        event=response,
        timeline=[LogEventResponse.model_validate(entry) for entry in timeline],
        signal=load_event_signal(session, event.signal_id),
        position_id=find_position_id(session, event.signal_id),
        realized_pl=sum(amounts, Decimal(0)) if amounts else None,
    )


def load_event_signal(session: Session, signal_id: uuid.UUID) -> EventSignal:
    signal = session.get_one(Signal, signal_id)
    candidate = session.get_one(Candidate, signal.candidate_id)
    return EventSignal(
        id=signal.id,
        symbol=signal.symbol,
        company_name=get_company_name(signal.symbol),
        setup_name=candidate.setup.display_name,
        entry_price=signal.entry_price,
        stop_price=signal.stop_price,
        confidence=candidate.confidence,
        reasoning=candidate.reasoning,
    )
