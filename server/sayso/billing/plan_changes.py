"""Detects that a user's plan differs from the one that the plan change workflow last handled."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.billing.entitlements import get_plan
from sayso.billing.models import AppliedPlan
from sayso.billing.plans import PLAN_LEVELS, Plan
from sayso.core.task_queue import TaskCall, enqueue_after_commit

PLAN_CHANGE_TASK_NAME = "workflows.handle_plan_change"


@dataclass(frozen=True)
class PlanChange:
    previous_plan: Plan
    current_plan: Plan

    @property
    def is_downgrade(self) -> bool:
        return PLAN_LEVELS[self.current_plan] < PLAN_LEVELS[self.previous_plan]


def detect_plan_change(session: Session, user_id: uuid.UUID, now: datetime) -> None:
    """Start the workflow after the commit if the plan of `user_id` has changed."""
    session.execute(
        insert(AppliedPlan).values(user_id=user_id, plan=Plan.NONE).on_conflict_do_nothing()
    )
    applied_plan = session.scalar(select(AppliedPlan.plan).where(AppliedPlan.user_id == user_id))
    if get_plan(session, user_id, now) != applied_plan:
        enqueue_after_commit(session, TaskCall(PLAN_CHANGE_TASK_NAME, {"user_id": str(user_id)}))


def claim_plan_change(session: Session, user_id: uuid.UUID, now: datetime) -> PlanChange | None:
    """Mark the current plan as handled. Of concurrent callers, one receives the change."""
    applied_plan = session.get(AppliedPlan, user_id, with_for_update=True)
    current_plan = get_plan(session, user_id, now)
    if applied_plan is None or applied_plan.plan == current_plan:
        return None
    change = PlanChange(applied_plan.plan, current_plan)
    applied_plan.plan = current_plan
    return change
