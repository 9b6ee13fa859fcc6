"""The conditions for trading with real money."""

from datetime import datetime

from sqlalchemy.orm import Session

from sayso.billing.entitlements import get_plan
from sayso.billing.errors import (
    EmailVerificationRequiredError,
    LiveTradingUnavailableError,
    PlanRequiredError,
)
from sayso.billing.plans import PLAN_CAPABILITIES, Plan
from sayso.core.errors import ApiError
from sayso.core.settings import Settings
from sayso.users.models import User


def find_live_trading_block(
    settings: Settings, plan: Plan, is_email_verified: bool
) -> ApiError | None:
    if not settings.live_trading_enabled:
        return LiveTradingUnavailableError()
    if not PLAN_CAPABILITIES[plan].live_trading:
        return PlanRequiredError("Live trading needs the Trader or Trader Pro plan.")
    if not is_email_verified:
        return EmailVerificationRequiredError()
    return None


def require_live_trading(session: Session, settings: Settings, user: User, now: datetime) -> None:
    plan = get_plan(session, user.id, now)
    if error := find_live_trading_block(settings, plan, user.is_email_verified):
        raise error
