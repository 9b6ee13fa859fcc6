"""Reads the plan that applies to a user."""

import uuid
from collections.abc import Collection
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.billing.models import Entitlement
from sayso.billing.plans import PLAN_CAPABILITIES, Plan, PlanCapabilities, select_highest_plan
from sayso.core.database import match_any_id


def get_plans(
    session: Session, user_ids: Collection[uuid.UUID], now: datetime
) -> dict[uuid.UUID, Plan]:
    """Return the plan of every id in `user_ids`, with one query."""
    rows = session.execute(
        select(Entitlement.user_id, Entitlement.plan).where(
            match_any_id(Entitlement.user_id, user_ids),
            Entitlement.access_ends_at > now,
        )
    )
    plan_by_user_id = dict.fromkeys(user_ids, Plan.NONE)
    for user_id, plan in rows:
        plan_by_user_id[user_id] = select_highest_plan([plan_by_user_id[user_id], plan])
    return plan_by_user_id


def get_plan(session: Session, user_id: uuid.UUID, now: datetime) -> Plan:
    return get_plans(session, [user_id], now)[user_id]


def get_capabilities(session: Session, user_id: uuid.UUID, now: datetime) -> PlanCapabilities:
    return PLAN_CAPABILITIES[get_plan(session, user_id, now)]
