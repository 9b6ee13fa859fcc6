import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey
from sayso.core.trading_mode import TradingMode


class LogEventType(StrEnum):
    SIGNAL = "signal"
    DECISION = "decision"
    ORDER = "order"
    FILL = "fill"
    EXIT = "exit"
    STOP_CHANGE = "stop_change"
    DISCONNECT = "disconnect"


class LogEventKind(StrEnum):
    """What happened. Each kind belongs to one `LogEventType`."""

    PROPOSED = "proposed"
    EXPIRED = "expired"
    APPROVED = "approved"
    SKIPPED = "skipped"
    ORDER_SUBMITTED = "order_submitted"
    ORDER_REJECTED = "order_rejected"
    ORDER_CANCELED = "order_canceled"
    BOUGHT = "bought"
    SOLD = "sold"
    RELEASED = "released"
    STOP_RAISED = "stop_raised"
    STOP_RESTORED = "stop_restored"
    SPLIT_ADJUSTED = "split_adjusted"
    PROTECTION_ALERT = "protection_alert"
    DISCONNECTED = "disconnected"


EVENT_TYPE_BY_KIND = {
    LogEventKind.PROPOSED: LogEventType.SIGNAL,
    LogEventKind.EXPIRED: LogEventType.SIGNAL,
    LogEventKind.APPROVED: LogEventType.DECISION,
    LogEventKind.SKIPPED: LogEventType.DECISION,
    LogEventKind.ORDER_SUBMITTED: LogEventType.ORDER,
    LogEventKind.ORDER_REJECTED: LogEventType.ORDER,
    LogEventKind.ORDER_CANCELED: LogEventType.ORDER,
    LogEventKind.BOUGHT: LogEventType.FILL,
    LogEventKind.SOLD: LogEventType.EXIT,
    LogEventKind.RELEASED: LogEventType.EXIT,
    LogEventKind.STOP_RAISED: LogEventType.STOP_CHANGE,
    LogEventKind.STOP_RESTORED: LogEventType.STOP_CHANGE,
    LogEventKind.SPLIT_ADJUSTED: LogEventType.STOP_CHANGE,
    LogEventKind.PROTECTION_ALERT: LogEventType.STOP_CHANGE,
    LogEventKind.DISCONNECTED: LogEventType.DISCONNECT,
}


class LogEvent(Base):
    __tablename__ = "log_events"
    __table_args__ = (
        Index(None, "user_id", "mode", "at", "id"),
        Index(None, "user_id", "mode", "type", "at", "id"),
        Index(
            None,
            "idempotency_key",
            unique=True,
            postgresql_where=text("idempotency_key IS NOT NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UserForeignKey]
    mode: Mapped[TradingMode]
    connection_id: Mapped[uuid.UUID | None]
    type: Mapped[LogEventType]
    kind: Mapped[LogEventKind]
    # The signal, order, position or connection that the event describes.
    ref_id: Mapped[uuid.UUID]
    # Set on every event of a trade; it joins them into one timeline.
    signal_id: Mapped[uuid.UUID | None] = mapped_column(index=True)
    summary: Mapped[str]
    detail: Mapped[str]
    symbol: Mapped[str | None]
    qty: Mapped[int | None]
    price: Mapped[Decimal | None]
    realized_pl: Mapped[Decimal | None]
    idempotency_key: Mapped[str | None]
    at: Mapped[datetime]
