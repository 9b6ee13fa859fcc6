from fastapi import APIRouter

from sayso.billing.overview import build_plan_overview
from sayso.billing.schemas import AppleNotificationRequest, PlanOverview, PurchaseRequest
from sayso.billing.verification import handle_apple_notification, verify_purchase
from sayso.core.dependencies import CurrentRuntime, CurrentTime, DatabaseSession
from sayso.users.dependencies import CurrentUser

router = APIRouter(tags=["billing"])


@router.get("/plans")
def get_plan_overview(
    user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime, now: CurrentTime
) -> PlanOverview:
    return build_plan_overview(session, runtime.settings, user.id, now)


@router.post("/billing/purchases")
def submit_purchase(
    body: PurchaseRequest,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> PlanOverview:
    """Verify a new or restored purchase with its store. Repeating the request changes nothing."""
    runtime.rate_limiter.enforce_limit("20/minute", "submit_purchase", str(user.id))
    verify_purchase(runtime, user.id, body.store, body.receipt)
    return build_plan_overview(session, runtime.settings, user.id, now)


@router.post("/billing/apple/notifications")
def receive_apple_notification(body: AppleNotificationRequest, runtime: CurrentRuntime) -> None:
    """App Store Server Notifications, version 2. The payload's signature authenticates it."""
    handle_apple_notification(runtime, body.signed_payload)
