from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey


class XpCause(StrEnum):
    DECISION = "decision"
    DAILY_TASK = "daily_task"
    FIRST_OPEN = "first_open"


class XpEntry(Base):
    """One row of the XP ledger. The primary key makes a repeated award a no-op."""

    __tablename__ = "xp_entries"
    __table_args__ = (Index(None, "user_id", "day"),)

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    cause: Mapped[XpCause] = mapped_column(primary_key=True)
    # A signal id, a date, or a date and a task kind.
    cause_key: Mapped[str] = mapped_column(primary_key=True)
    xp: Mapped[int]
    # The New York date of `at`.
    day: Mapped[date]
    at: Mapped[datetime]


class SeasonScore(Base):
    """The sum of a user's ledger over one season."""

    __tablename__ = "season_scores"
    __table_args__ = (
        Index("ix_season_scores_ranking", "season_id", text("xp DESC"), "attained_at", "user_id"),
    )

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    season_id: Mapped[str] = mapped_column(primary_key=True)
    xp: Mapped[int]
    attained_at: Mapped[datetime]
