import uuid
from datetime import date, datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey, UuidPrimaryKey
from sayso.core.trading_mode import TradingMode
from sayso.engine import OutcomeReason, Setup

SIGNAL_LIFETIME = timedelta(minutes=5)

# For sweeps over all users. Statistics usually show no pending signal, so the planner would also
# scan this condition's index to update one signal; the redundant second term prevents that.
IS_UNDECIDED = text("state = 'pending' AND decided_at IS NULL")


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
    __table_args__ = (
        UniqueConstraint("symbol", "triggered_at"),
        # The scan selects a symbol once a day, even if the scans of two minutes overlap.
        Index(None, "trading_date", "symbol", unique=True, postgresql_where=text("NOT is_recheck")),
    )

    id: Mapped[UuidPrimaryKey]
    symbol: Mapped[str]
    setup: Mapped[Setup]
    entry_price: Mapped[Decimal]
    stop_price: Mapped[Decimal]
    confidence: Mapped[float]
    # The first sentence of `reasoning`.
    headline: Mapped[str]
    reasoning: Mapped[str]
    features: Mapped[dict[str, Any]]
    factors: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # Recent closes up to the entry: [{"at": ISO timestamp, "price": decimal string}].
    chart_points: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    model_version: Mapped[str]
    # True for a result of "Check again", which is neither fanned out nor in the engine's record.
    is_recheck: Mapped[bool]
    trading_date: Mapped[date]
    # The end of the bar whose close is `entry_price`.
    triggered_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(index=True)


class CandidateOutcome(Base):
    """The hypothetical trade of one candidate. `net_r` is None until the trade ends."""

    __tablename__ = "candidate_outcomes"

    candidate_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("candidates.id", ondelete="CASCADE"), primary_key=True
    )
    # Copied from the candidate, so that the track record never scans its wide rows.
    setup: Mapped[Setup]
    confidence: Mapped[float]
    is_recheck: Mapped[bool]

    # Bars before this time need no more work. A stopped trade skips ahead to its fifth close, and
    # after that close the value is None.
    next_bar_at: Mapped[datetime | None]
    fill_price: Mapped[float | None]
    last_price: Mapped[float | None]

    reason: Mapped[OutcomeReason | None]
    exit_price: Mapped[float | None]
    exited_at: Mapped[datetime | None]
    net_r: Mapped[float | None]


class Signal(Base):
    __tablename__ = "signals"
    __table_args__ = (
        CheckConstraint("qty >= 1", name="qty_positive"),
        CheckConstraint("stop_price < entry_price", name="stop_below_entry"),
        UniqueConstraint(
            "connection_id",
            "user_id",
            "candidate_id",
            "source_signal_id",
            postgresql_nulls_not_distinct=True,
        ),
        Index(None, "user_id", "trading_date"),
        Index(None, "expires_at", postgresql_where=IS_UNDECIDED),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    candidate_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("candidates.id"))
    # None for a signal sized for the sample account.
    connection_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("broker_connections.id", ondelete="CASCADE")
    )
    # Set by "Check again" to the original signal, however often the check is repeated.
    source_signal_id: Mapped[uuid.UUID | None]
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

    @property
    def original_signal_id(self) -> uuid.UUID:
        return self.source_signal_id or self.id

    def get_state_at(self, now: datetime) -> SignalState:
        """Return `state`, or EXPIRED for an overdue signal that the expiry job has yet to reach."""
        is_overdue = self.state is SignalState.PENDING and self.expires_at <= now
        return SignalState.EXPIRED if is_overdue else self.state
