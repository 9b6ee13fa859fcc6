"""The signed-in user's own record."""

import uuid
from datetime import datetime

from pydantic import Field
from sqlalchemy.orm import Session

from sayso.billing.entitlements import get_plan
from sayso.billing.overview import describe_capabilities
from sayso.billing.plans import Plan
from sayso.billing.schemas import PlanCapabilitiesResponse
from sayso.core.runtime import Runtime
from sayso.core.schemas import ResponseSchema
from sayso.core.trading_mode import TradingMode
from sayso.notifications.push.availability import create_push_gateways
from sayso.seasons.activity import get_total_xp
from sayso.users.models import PushPlatform, User


class UserRecord(ResponseSchema):
    id: uuid.UUID
    auth_subject: str
    email: str
    email_verified: bool
    display_name: str
    created_at: datetime
    disclosure_accepted_at: datetime
    plan: Plan
    capabilities: PlanCapabilitiesResponse
    xp: int
    active_mode: TradingMode
    notifications_on: bool
    trade_alerts_on: bool
    default_protective_exits: bool
    live_trading_available: bool = Field(description="Whether the operator allows live trading.")
    push_platforms: list[PushPlatform] = Field(description="Where this server can send pushes.")


def build_user_record(runtime: Runtime, session: Session, user: User) -> UserRecord:
    plan = get_plan(session, user.id, runtime.clock.get_time())
    return UserRecord(
        id=user.id,
        auth_subject=str(user.id),
        email=user.email,
        email_verified=user.is_email_verified,
        display_name=user.display_name,
        created_at=user.created_at,
        disclosure_accepted_at=user.disclosure_accepted_at,
        plan=plan,
        capabilities=describe_capabilities(plan),
        xp=get_total_xp(session, user.id),
        active_mode=user.active_mode,
        notifications_on=user.notifications_on,
        trade_alerts_on=user.trade_alerts_on,
        default_protective_exits=user.default_protective_exits,
        live_trading_available=runtime.settings.live_trading_enabled,
        push_platforms=list(create_push_gateways(runtime)),
    )
