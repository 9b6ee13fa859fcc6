from datetime import datetime

from redis import Redis
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_midnight
from sayso.event_log.models import LogEvent, LogEventKind, LogEventType
from sayso.reports.day_summary.schemas import DaySummary
from sayso.seasons.calendar import get_season
from sayso.seasons.daily_tasks import get_daily_progress
from sayso.seasons.leaderboard import get_own_entry
from sayso.users.models import User


def build_day_summary(session: Session, redis: Redis, user: User, now: datetime) -> DaySummary:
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
        own_entry=get_own_entry(session, redis, season.id, user),
    )
