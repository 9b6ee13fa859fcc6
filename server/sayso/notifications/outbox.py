"""Adds messages in the caller's transaction. Their delivery starts when it commits."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from sayso.core.bulk_insert import insert_rows
from sayso.core.task_queue import TaskCall, enqueue_after_commit
from sayso.notifications.models import (
    OutboxMail,
    OutboxPush,
    OutboxSocketEvent,
    PushCategory,
    PushType,
)
from sayso.notifications.socket_events import OutboxPayload

SOCKET_DELIVERY_TASK_NAME = "live.deliver_socket_events"
PUSH_DELIVERY_TASK_NAME = "notifications.deliver_pushes"
MAIL_DELIVERY_TASK_NAME = "notifications.deliver_mails"

DEFAULT_MESSAGE_LIFETIME = timedelta(days=1)
# An alert about a user's money overtakes the backlog of a fan-out.
PRIORITY_BY_CATEGORY = {PushCategory.PROTECTION: 0, PushCategory.TRADE: 1, PushCategory.PROPOSAL: 2}


@dataclass
class SocketMessage:
    user_id: uuid.UUID
    payload: OutboxPayload


@dataclass
class PushMessage:
    user_id: uuid.UUID
    category: PushCategory
    type: PushType
    ref_id: uuid.UUID
    title: str
    body: str
    # None selects DEFAULT_MESSAGE_LIFETIME.
    expires_at: datetime | None = None


@dataclass
class MailMessage:
    """`OutboxMail` describes the optional fields."""

    user_id: uuid.UUID
    subject: str
    body: str
    recipient: str | None = None
    attachment_path: str | None = None


def add_socket_events(session: Session, messages: Sequence[SocketMessage], now: datetime) -> None:
    if not messages:
        return
    rows = [
        {**vars(message), "event_name": message.payload.event_name, "created_at": now}
        for message in messages
    ]
    insert_rows(session, OutboxSocketEvent, rows)
    enqueue_after_commit(session, TaskCall(SOCKET_DELIVERY_TASK_NAME))


def add_pushes(session: Session, messages: Sequence[PushMessage], now: datetime) -> None:
    """Add `messages`, and a mail for each one of the protection category."""
    if not messages:
        return
    default_expires_at = now + DEFAULT_MESSAGE_LIFETIME
    rows = [
        {
            **vars(message),
            "expires_at": message.expires_at or default_expires_at,
            "priority": PRIORITY_BY_CATEGORY[message.category],
            "created_at": now,
        }
        for message in messages
    ]
    insert_rows(session, OutboxPush, rows)
    enqueue_after_commit(session, TaskCall(PUSH_DELIVERY_TASK_NAME))
    protection_mails = [
        MailMessage(message.user_id, message.title, message.body)
        for message in messages
        if message.category == PushCategory.PROTECTION
    ]
    add_mails(session, protection_mails, now)


def add_mails(session: Session, messages: Sequence[MailMessage], now: datetime) -> None:
    if not messages:
        return
    expires_at = now + DEFAULT_MESSAGE_LIFETIME
    rows = [{**vars(message), "expires_at": expires_at, "created_at": now} for message in messages]
    insert_rows(session, OutboxMail, rows)
    enqueue_after_commit(session, TaskCall(MAIL_DELIVERY_TASK_NAME))
