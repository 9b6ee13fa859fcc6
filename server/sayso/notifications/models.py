"""The outbox: a table per channel, so that no channel waits behind another's backlog."""

import uuid
from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey


class PushCategory(StrEnum):
    """Selects the user's toggle that mutes a push."""

    PROPOSAL = "proposal"
    TRADE = "trade"
    PROTECTION = "protection"


class PushType(StrEnum):
    """Selects the screen that a tap opens.

    `ref_id` is a signal for SIGNAL and a position for FILL, EXIT and POSITION.
    """

    SIGNAL = "signal"
    FILL = "fill"
    EXIT = "exit"
    POSITION = "position"
    CONNECTION = "connection"
    PLAN = "plan"


class OutboxRow(Base):
    """A message that waits for delivery. Delivery deletes it."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, sort_order=-1)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True, sort_order=-1)
    created_at: Mapped[datetime]


class RetriedOutboxRow(OutboxRow):
    """A message for an outside service, retried with backoff until `expires_at`."""

    __abstract__ = True

    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # None until the first attempt.
    next_attempt_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]


class OutboxSocketEvent(OutboxRow):
    __tablename__ = "outbox_socket_events"

    event_name: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSON)


class OutboxPush(RetriedOutboxRow):
    __tablename__ = "outbox_pushes"
    __table_args__ = (Index(None, "priority", "id"),)

    # A lower number is sent first.
    priority: Mapped[int]
    category: Mapped[PushCategory]
    type: Mapped[PushType]
    ref_id: Mapped[uuid.UUID]
    title: Mapped[str]
    body: Mapped[str]
    # A retry for one of the user's phones skips these others, which would sound again.
    delivered_push_tokens: Mapped[list[str]] = mapped_column(server_default="{}")


class OutboxMail(RetriedOutboxRow):
    __tablename__ = "outbox_mails"

    # None selects the user's address, provided that it is verified.
    recipient: Mapped[str | None]
    subject: Mapped[str]
    body: Mapped[str]
    # Relative to the upload directory.
    attachment_path: Mapped[str | None]
