from decimal import Decimal

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey


class TradingLimits(Base):
    """A user's own limits. A user who never changed them has no row."""

    __tablename__ = "trading_limits"
    __table_args__ = (
        CheckConstraint(
            "num_nulls(schedule_start_minute, schedule_end_minute, schedule_time_zone) IN (0, 3)",
            name="schedule_complete",
        ),
    )

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    is_paused: Mapped[bool]
    max_open_positions: Mapped[int]
    daily_loss_fraction: Mapped[Decimal]
    schedule_start_minute: Mapped[int | None]
    schedule_end_minute: Mapped[int | None]
    schedule_time_zone: Mapped[str | None]
    muted_symbols: Mapped[list[str]]


class BuyingHalt(Base):
    """The operator's halt of new buys. It applies while the table's one row exists."""

    __tablename__ = "buying_halts"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
