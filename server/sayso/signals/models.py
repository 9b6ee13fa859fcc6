import uuid
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey, UuidPrimaryKey
from sayso.core.trading_mode import TradingMode


class SignalState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    SKIPPED = "skipped"
    EXPIRED = "expired"
    REJECTED = "rejected"
    FILLED = "filled"


class Candidate(Base):
    """One result of the engine, shared by the signals of all users."""

    __tablename__ = "candidates"

    id: Mapped[UuidPrimaryKey]
    symbol: Mapped[str]
    setup: Mapped[str]
    entry_price: Mapped[Decimal]
    stop_price: Mapped[Decimal]
    confidence: Mapped[float]
    reasoning: Mapped[str]
    features: Mapped[dict[str, Any]]
    model_version: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)


class Signal(Base):
    __tablename__ = "signals"
    __table_args__ = (
        CheckConstraint("qty >= 1", name="qty_positive"),
        CheckConstraint("stop_price < entry_price", name="stop_below_entry"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    candidate_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("candidates.id"))
    # None for a signal sized for the sample account.
    connection_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("broker_connections.id", ondelete="CASCADE")
    )
    mode: Mapped[TradingMode]
    symbol: Mapped[str]
    qty: Mapped[int]
    entry_price: Mapped[Decimal]
    stop_price: Mapped[Decimal]
    state: Mapped[SignalState]
    # Text for the user: why the signal was withdrawn or rejected.
    reason: Mapped[str | None]
    trading_date: Mapped[date]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
