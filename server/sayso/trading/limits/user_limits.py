"""A user's own limits as values, and their storage."""

import uuid
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.core.database import match_any_id
from sayso.trading.limits.models import TradingLimits

MINUTES_PER_DAY = 24 * 60


@dataclass(frozen=True)
class Schedule:
    """Minutes after local midnight. An `end_minute` below `start_minute` is on the next day."""

    start_minute: int
    end_minute: int
    time_zone: str

    def includes_time(self, at: datetime) -> bool:
        local_time = at.astimezone(ZoneInfo(self.time_zone))
        minute = local_time.hour * 60 + local_time.minute
        if self.start_minute < self.end_minute:
            return self.start_minute <= minute < self.end_minute
        return minute >= self.start_minute or minute < self.end_minute


@dataclass(frozen=True)
class UserLimits:
    is_paused: bool = False
    max_open_positions: int = 8
    # Of equity.
    daily_loss_fraction: Decimal = Decimal("0.02")
    # None allows all market hours.
    schedule: Schedule | None = None
    muted_symbols: frozenset[str] = frozenset()


def load_user_limits(
    session: Session, user_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, UserLimits]:
    rows = session.scalars(
        select(TradingLimits).where(match_any_id(TradingLimits.user_id, user_ids))
    )
    return dict.fromkeys(user_ids, UserLimits()) | {row.user_id: read_limits(row) for row in rows}


def read_limits(row: TradingLimits) -> UserLimits:
    return UserLimits(
        is_paused=row.is_paused,
        max_open_positions=row.max_open_positions,
        daily_loss_fraction=row.daily_loss_fraction,
        schedule=read_schedule(row),
        muted_symbols=frozenset(row.muted_symbols),
    )


def read_schedule(row: TradingLimits) -> Schedule | None:
    start_minute, end_minute = row.schedule_start_minute, row.schedule_end_minute
    if start_minute is None or end_minute is None or row.schedule_time_zone is None:
        return None
    return Schedule(start_minute, end_minute, row.schedule_time_zone)


def store_user_limits(session: Session, user_id: uuid.UUID, limits: UserLimits) -> None:
    schedule = limits.schedule
    values = {
        "is_paused": limits.is_paused,
        "max_open_positions": limits.max_open_positions,
        "daily_loss_fraction": limits.daily_loss_fraction,
        "schedule_start_minute": schedule and schedule.start_minute,
        "schedule_end_minute": schedule and schedule.end_minute,
        "schedule_time_zone": schedule and schedule.time_zone,
        "muted_symbols": sorted(limits.muted_symbols),
    }
    session.execute(
        insert(TradingLimits)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[TradingLimits.user_id], set_=values)
    )
