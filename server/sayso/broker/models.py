from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey, UuidPrimaryKey
from sayso.core.trading_mode import TradingMode


class ConnectionStatus(StrEnum):
    CONNECTED = "connected"
    REVOKED = "revoked"
    ERROR = "error"


class BrokerConnection(Base):
    """One user's link to one brokerage account. Reconnecting that account reuses the row."""

    __tablename__ = "broker_connections"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    mode: Mapped[TradingMode]
    status: Mapped[ConnectionStatus]
    encrypted_access_token: Mapped[str | None]
    account_id: Mapped[str]
    connected_at: Mapped[datetime]
    next_reconcile_at: Mapped[datetime | None] = mapped_column(index=True)

    # The account as last read, so that fan-out calls no brokerage.
    equity: Mapped[Decimal]
    last_equity: Mapped[Decimal]
    buying_power: Mapped[Decimal]
    # Symbols with a position or an open order, inside or outside the app.
    occupied_symbols: Mapped[list[str]] = mapped_column(default=list)
    account_synced_at: Mapped[datetime]
