"""The four daily tasks. Their progress is read from the XP ledger."""

import uuid
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_date
from sayso.seasons.ledger import XP_BY_CAUSE, award_xp, list_xp_entries
from sayso.seasons.models import XpCause


class DailyTaskKind(StrEnum):
    OPEN_APP = "open_app"
    REVIEW_SIGNAL = "review_signal"
    CHECK_POSITIONS = "check_positions"
    SHARE_DAY = "share_day"


TARGET_BY_TASK_KIND = {
    DailyTaskKind.OPEN_APP: 1,
    DailyTaskKind.REVIEW_SIGNAL: 3,
    DailyTaskKind.CHECK_POSITIONS: 1,
    DailyTaskKind.SHARE_DAY: 1,
}


@dataclass(frozen=True)
class DailyTask:
    kind: DailyTaskKind
    target: int
    progress: int
    done: bool
    xp_reward: int = XP_BY_CAUSE[XpCause.DAILY_TASK]


@dataclass(frozen=True)
class DailyProgress:
    date: date
    tasks: list[DailyTask]
    decision_count: int
    xp_earned: int


def build_task_key(day: date, kind: DailyTaskKind) -> str:
    return f"{day}:{kind}"


def complete_task(session: Session, user_id: uuid.UUID, kind: DailyTaskKind, now: datetime) -> None:
    task_key = build_task_key(get_new_york_date(now), kind)
    award_xp(session, user_id, XpCause.DAILY_TASK, task_key, now)


def get_daily_progress(session: Session, user_id: uuid.UUID, now: datetime) -> DailyProgress:
    today = get_new_york_date(now)
    entries = list_xp_entries(session, user_id, today)
    cause_keys = {entry.cause_key for entry in entries}
    decision_count = sum(entry.cause == XpCause.DECISION for entry in entries)
    tasks = []
    for kind, target in TARGET_BY_TASK_KIND.items():
        is_done = build_task_key(today, kind) in cause_keys
        partial_progress = decision_count if kind == DailyTaskKind.REVIEW_SIGNAL else 0
        tasks.append(DailyTask(kind, target, target if is_done else partial_progress, is_done))
    return DailyProgress(today, tasks, decision_count, sum(entry.xp for entry in entries))
