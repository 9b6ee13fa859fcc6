from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint, text, true
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey, UuidPrimaryKey
from sayso.core.trading_mode import TradingMode

IS_LINKED = text("status <> 'revoked'")


class ConnectionStatus(StrEnum):
    CONNECTED = "connected"
    REVOKED = "revoked"
    ERROR = "error"


class BrokerConnection(Base):
    """One user's link to one brokerage account. Reconnecting that account reuses the row."""

    __tablename__ = "broker_connections"
    __table_args__ = (
        UniqueConstraint("user_id", "mode", "account_id"),
        Index(None, "user_id", "mode", unique=True, postgresql_where=IS_LINKED),
        Index(None, "account_id", "mode", unique=True, postgresql_where=IS_LINKED),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    mode: Mapped[TradingMode]
    status: Mapped[ConnectionStatus]
    encrypted_access_token: Mapped[str | None]
    account_id: Mapped[str]
    account_number_suffix: Mapped[str] = mapped_column(server_default="")
    connected_at: Mapped[datetime]
    # False from a failed read until the next successful one.
    is_reachable: Mapped[bool] = mapped_column(server_default=true())
    next_reconcile_at: Mapped[datetime | None] = mapped_column(index=True)

    # The account as last read, so that fan-out calls no brokerage.
    equity: Mapped[Decimal]
    # Equity at the previous close plus today's transfers.
    last_equity: Mapped[Decimal]
    # Excludes margin.
    buying_power: Mapped[Decimal]
    # Symbols with a position or an open order, inside or outside the app.
    occupied_symbols: Mapped[list[str]] = mapped_column(default=list)
    account_synced_at: Mapped[datetime]
    next_refresh_at: Mapped[datetime | None] = mapped_column(index=True)


class BrokerAuthorization(Base):
    """An OAuth flow that a user has started. Completing it deletes the row."""

    __tablename__ = "broker_authorizations"

    state: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    mode: Mapped[TradingMode]
    return_url: Mapped[str]
    expires_at: Mapped[datetime]
