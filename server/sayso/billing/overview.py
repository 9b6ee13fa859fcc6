"""The content of the Plans screen."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.billing.entitlements import get_plan
from sayso.billing.models import Entitlement
from sayso.billing.plans import PLAN_CAPABILITIES, PRODUCT_ID_BY_PLAN, Plan
from sayso.billing.schedule import AWAITING_PAYMENT_STATUSES
from sayso.billing.schemas import (
    EntitlementResponse,
    PlanCapabilitiesResponse,
    PlanOffer,
    PlanOverview,
)
from sayso.billing.stores.factory import list_unconfigured_stores
from sayso.core.settings import Settings


def build_plan_overview(
    session: Session, settings: Settings, user_id: uuid.UUID, now: datetime
) -> PlanOverview:
    current_plan = get_plan(session, user_id, now)
    entitlement = find_current_entitlement(session, user_id, current_plan, now)
    return PlanOverview(
        current_plan=current_plan,
        entitlement=EntitlementResponse.model_validate(entitlement) if entitlement else None,
        free_capabilities=describe_capabilities(Plan.NONE),
        offers=[
            PlanOffer(plan=plan, product_id=product_id, capabilities=describe_capabilities(plan))
            for plan, product_id in PRODUCT_ID_BY_PLAN.items()
        ],
        unavailable_stores=list_unconfigured_stores(settings),
        live_trading_available=settings.live_trading_enabled,
        account_token=user_id,
    )


def describe_capabilities(plan: Plan) -> PlanCapabilitiesResponse:
    return PlanCapabilitiesResponse.model_validate(PLAN_CAPABILITIES[plan])


def find_current_entitlement(
    session: Session, user_id: uuid.UUID, current_plan: Plan, now: datetime
) -> Entitlement | None:
    query = select(Entitlement).where(Entitlement.user_id == user_id)
    if current_plan == Plan.NONE:
        query = query.where(Entitlement.status.in_(AWAITING_PAYMENT_STATUSES))
    else:
        query = query.where(Entitlement.plan == current_plan, Entitlement.access_ends_at > now)
    return session.scalar(query.order_by(Entitlement.expires_at.desc()).limit(1))
