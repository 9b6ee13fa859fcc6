from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column, relationship

from sayso.core.database import Base, UserForeignKey, UuidPrimaryKey
from sayso.core.trading_mode import TradingMode


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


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

    @property
    def is_email_verified(self) -> bool:
        return self.email_verified_at is not None


class AuthSession(Base):
    """One sign-in on one phone. Deleting the row revokes its token and stops its pushes."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    created_at: Mapped[datetime]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]

    user: Mapped[User] = relationship(lazy="raise")
