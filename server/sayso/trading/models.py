"""Orders and positions. The orders and the position of one trade share its `signal_id`."""

import uuid
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sayso.broker.errors import RefusalReason
from sayso.core.database import Base, UserForeignKey, UuidPrimaryKey
from sayso.core.trading_mode import TradingMode
from sayso.trading.enums import (
    OPEN_ORDER_STATUSES,
    STOP_ROLES,
    ExitReason,
    OrderRole,
    OrderStatus,
    PositionAlert,
    PositionState,
    ProtectionState,
)

ConnectionForeignKey = Annotated[
    uuid.UUID, mapped_column(ForeignKey("broker_connections.id", ondelete="CASCADE"))
]
SignalForeignKey = Annotated[uuid.UUID, mapped_column(ForeignKey("signals.id", ondelete="CASCADE"))]


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        Index("uq_orders_entry", "signal_id", unique=True, postgresql_where=text("role = 'entry'")),
        Index("ix_orders_tracked", "connection_id", postgresql_where=text("is_tracked")),
        Index(None, "connection_id", "client_order_id", unique=True),
    )

    id: Mapped[UuidPrimaryKey]
    # Creation order; timestamps can be equal.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    connection_id: Mapped[ConnectionForeignKey]
    signal_id: Mapped[SignalForeignKey] = mapped_column(index=True)
    mode: Mapped[TradingMode]
    role: Mapped[OrderRole]
    symbol: Mapped[str]
    qty: Mapped[int]
    # On an entry, the price of its attached stop.
    stop_price: Mapped[Decimal | None]
    # On an entry, the price at approval.
    quoted_price: Mapped[Decimal | None]
    # On a market sell, why it was sent.
    exit_reason: Mapped[ExitReason | None]
    client_order_id: Mapped[str]
    submitted_at: Mapped[datetime]

    status: Mapped[OrderStatus]
    broker_order_id: Mapped[str | None]
    broker_status: Mapped[str | None]
    refusal_reason: Mapped[RefusalReason | None]
    has_stop_leg: Mapped[bool] = mapped_column(default=False)
    filled_qty: Mapped[int] = mapped_column(default=0)
    filled_avg_price: Mapped[Decimal | None]
    filled_at: Mapped[datetime | None]
    # When the order was first seen in a terminal status.
    ended_at: Mapped[datetime | None]

    # Whether reconciliation still reads the order.
    is_tracked: Mapped[bool] = mapped_column(default=True)
    cancel_requested_at: Mapped[datetime | None]
    resent_at: Mapped[datetime | None]
    # The first of an unbroken series of lookups that returned 404.
    missing_since: Mapped[datetime | None]
    # A stop that kept its pre-split price.
    is_obsolete: Mapped[bool] = mapped_column(default=False)

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_ORDER_STATUSES

    @property
    def is_stop(self) -> bool:
        return self.role in STOP_ROLES

    @property
    def unfilled_qty(self) -> int:
        return self.qty - self.filled_qty


class Position(Base):
    __tablename__ = "positions"
    __table_args__ = (
        CheckConstraint("qty >= 0", name="qty_not_negative"),
        Index(None, "user_id", "state", "mode"),
        Index(None, "connection_id", "state", "closed_at"),
        Index("ix_positions_open_symbol", "symbol", postgresql_where=text("state = 'open'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    connection_id: Mapped[ConnectionForeignKey]
    signal_id: Mapped[SignalForeignKey] = mapped_column(unique=True)
    mode: Mapped[TradingMode]
    symbol: Mapped[str]
    # The brokerage's identifier, which can survive a symbol change.
    asset_id: Mapped[str]
    state: Mapped[PositionState]
    # Shares that the app bought and that have not been sold.
    qty: Mapped[int]
    avg_entry: Mapped[Decimal]
    opened_at: Mapped[datetime]
    last_price: Mapped[Decimal]
    last_price_at: Mapped[datetime]
    # Quantities and prices reflect every split with an ex-date up to this date.
    split_adjusted_through: Mapped[date]
    review_reminded_at: Mapped[datetime | None]

    stop_price: Mapped[Decimal]
    initial_stop_price: Mapped[Decimal]
    previous_stop_price: Mapped[Decimal | None]
    stop_raised_at: Mapped[datetime | None]
    protective_exit_on: Mapped[bool]
    highest_close: Mapped[Decimal]

    protection_state: Mapped[ProtectionState]
    # The brokerage's id of the confirmed stop.
    stop_order_id: Mapped[str | None]
    stop_confirmed_at: Mapped[datetime | None]
    unprotected_since: Mapped[datetime | None]
    # When a stop was seen to have ended without a fill or a request from the app.
    stop_lost_at: Mapped[datetime | None]
    # Since when the brokerage has reported fewer shares than `qty`.
    shortfall_since: Mapped[datetime | None]
    alert: Mapped[PositionAlert | None]
    # Alerts sent since the position was last in order, so that each is sent once.
    notified_alerts: Mapped[list[str]] = mapped_column(default=list)

    # Intents, which reconciliation carries out.
    close_requested_at: Mapped[datetime | None]
    close_reason: Mapped[ExitReason | None]
    target_stop_price: Mapped[Decimal | None]
    # Text for the user: why the last requested stop change was dropped.
    stop_change_message: Mapped[str | None]

    # Cumulative over all sales; `exit_price` is their average.
    sold_qty: Mapped[int] = mapped_column(default=0)
    sold_elsewhere_qty: Mapped[int] = mapped_column(default=0)
    exit_price: Mapped[Decimal | None]
    realized_pl: Mapped[Decimal | None]
    exit_reason: Mapped[ExitReason | None]
    closed_at: Mapped[datetime | None]

    @property
    def is_open(self) -> bool:
        return self.state is PositionState.OPEN

    @property
    def can_cancel_close(self) -> bool:
        """The user can take back their own close until its sale has begun."""
        is_user_close = self.is_open and self.close_reason is ExitReason.CLOSED_BY_USER
        return is_user_close and self.protection_state is not ProtectionState.CLOSING
