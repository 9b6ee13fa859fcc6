import datetime

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_midnight
from sayso.core.schemas import ResponseSchema
from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEvent, LogEventKind, LogEventType
from sayso.seasons.calendar import get_season
from sayso.seasons.daily_tasks import get_daily_progress
from sayso.seasons.leaderboard import get_own_entry
from sayso.seasons.schemas import LeaderboardEntry
from sayso.users.models import User


class DaySummary(ResponseSchema):
    date: datetime.date = Field(description="The date in New York.")
    mode: TradingMode
    approved_count: int = Field(description="In `mode` only.")
    skipped_count: int = Field(description="In `mode` only.")
    completed_task_count: int
    task_count: int
    xp_earned: int
    season_name: str
    own_entry: LeaderboardEntry


def build_day_summary(session: Session, user: User, now: datetime.datetime) -> DaySummary:
    progress = get_daily_progress(session, user.id, now)
    season = get_season(now)
    approved_count, skipped_count = session.execute(
        select(
            func.count().filter(LogEvent.kind == LogEventKind.APPROVED),
            func.count().filter(LogEvent.kind == LogEventKind.SKIPPED),
        ).where(
            LogEvent.user_id == user.id,
            LogEvent.mode == user.active_mode,
            LogEvent.type == LogEventType.DECISION,
            LogEvent.at >= get_new_york_midnight(progress.date),
        )
    ).one()
    return DaySummary(
        date=progress.date,
        mode=user.active_mode,
        approved_count=approved_count,
        skipped_count=skipped_count,
        completed_task_count=sum(task.done for task in progress.tasks),
        task_count=len(progress.tasks),
        xp_earned=progress.xp_earned,
        season_name=season.name,
        own_entry=get_own_entry(session, season.id, user),
    )
