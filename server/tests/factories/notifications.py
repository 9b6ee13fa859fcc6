import uuid
from datetime import timedelta

from sayso.notifications.models import PushCategory, PushType
from sayso.notifications.outbox import PushMessage, SocketMessage, add_pushes, add_socket_events
from sayso.notifications.socket_events import SignalNewPayload
from tests.support.clock import START_TIME

SIGNAL_ID = uuid.UUID("00000000-0000-0000-0000-000000000042")


def create_pushes(session, user, push_count=1, **overrides):
    """Add proposal pushes that expire in five minutes."""
    values = {
        "user_id": user.id,
        "category": PushCategory.PROPOSAL,
        "type": PushType.SIGNAL,
        "ref_id": SIGNAL_ID,
        "title": "Buy 13 NVDA",
        "body": "Entry $187.42, stop $180.10.",
        "expires_at": START_TIME + timedelta(minutes=5),
    }
    add_pushes(session, [PushMessage(**values | overrides)] * push_count, START_TIME)
    session.commit()


def create_socket_events(session, user, event_count=1, payload=None):
    message = SocketMessage(user.id, payload or SignalNewPayload(signal_id=SIGNAL_ID))
    add_socket_events(session, [message] * event_count, START_TIME)
    session.commit()
