import uuid
from typing import Annotated

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.core.errors import NotFoundError
from sayso.event_log.models import LogEvent

# The largest integer that JavaScript represents exactly.
EventId = Annotated[int, Field(ge=1, le=2**53 - 1)]


def get_user_event(session: Session, user_id: uuid.UUID, event_id: int) -> LogEvent:
    event = session.scalar(select(LogEvent).filter_by(id=event_id, user_id=user_id))
    if event is None:
        raise NotFoundError("We couldn’t find that event.")
    return event
