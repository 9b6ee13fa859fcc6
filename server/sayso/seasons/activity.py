"""Awards XP for activity. Neither the choice made nor its profit affects an award."""

import uuid
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_date
from sayso.seasons.daily_tasks import (
    TARGET_BY_TASK_KIND,
    DailyTaskKind,
    complete_task,
    get_daily_progress,
)
from sayso.seasons.ledger import award_xp
from sayso.seasons.models import SeasonScore, XpCause


def award_decision_xp(
    session: Session, user_id: uuid.UUID, signal_id: uuid.UUID, now: datetime
) -> None:
    # The award locks the season score, so the count below includes every concurrent decision.
    award_xp(session, user_id, XpCause.DECISION, str(signal_id), now)
    decision_count = get_daily_progress(session, user_id, now).decision_count
    if decision_count == TARGET_BY_TASK_KIND[DailyTaskKind.REVIEW_SIGNAL]:
        complete_task(session, user_id, DailyTaskKind.REVIEW_SIGNAL, now)


def record_activity(
    session: Session, user_id: uuid.UUID, kind: DailyTaskKind, now: datetime
) -> None:
    """Complete a task of `kind` that only the app can observe."""
    if kind == DailyTaskKind.OPEN_APP:
        award_xp(session, user_id, XpCause.FIRST_OPEN, str(get_new_york_date(now)), now)
    complete_task(session, user_id, kind, now)


def get_total_xp(session: Session, user_id: uuid.UUID) -> int:
    """Return the XP of all seasons."""
    total_xp = session.scalar(
        select(func.sum(SeasonScore.xp)).where(SeasonScore.user_id == user_id)
    )
    return total_xp or 0
