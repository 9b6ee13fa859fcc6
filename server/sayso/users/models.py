from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey, UuidPrimaryKey
from sayso.core.trading_mode import TradingMode


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    # The case-folded display name.
    display_name_key: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    disclosure_accepted_at: Mapped[datetime]
    email_verified_at: Mapped[datetime | None]
    active_mode: Mapped[TradingMode] = mapped_column(default=TradingMode.PAPER)
    notifications_on: Mapped[bool] = mapped_column(default=True)
    trade_alerts_on: Mapped[bool] = mapped_column(default=True)
    default_protective_exits: Mapped[bool] = mapped_column(default=True)


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    created_at: Mapped[datetime]
