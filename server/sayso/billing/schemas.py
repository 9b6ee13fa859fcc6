import uuid
from datetime import datetime
from typing import Literal

from pydantic import Field

from sayso.billing.models import Store, SubscriptionStatus
from sayso.billing.plans import Plan
from sayso.core.schemas import RequestSchema, ResponseSchema

# A JWS or a purchase token. The pattern also makes it safe as a URL path segment.
STORE_TOKEN_PATTERN = r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$"


class PurchaseRequest(RequestSchema):
    store: Store
    receipt: str = Field(
        max_length=16_384,
        pattern=STORE_TOKEN_PATTERN,
        description="Apple's signed transaction or Google's purchase token.",
    )


class AppleNotificationRequest(RequestSchema, extra="ignore"):
    signed_payload: str = Field(max_length=65_536, pattern=STORE_TOKEN_PATTERN)


class PlanCapabilitiesResponse(ResponseSchema):
    daily_signal_limit: int | None = Field(description="Null means unlimited.")
    live_trading: bool
    trailing: bool
    history_export: bool


class PlanOffer(ResponseSchema):
    plan: Plan
    product_id: str
    capabilities: PlanCapabilitiesResponse


class EntitlementResponse(ResponseSchema):
    plan: Plan
    product_id: str
    source: Literal["store"] = "store"
    store: Store
    status: SubscriptionStatus
    expires_at: datetime
    renewal_plan: Plan | None = Field(description="Null when the subscription does not renew.")


class PlanOverview(ResponseSchema):
    current_plan: Plan
    entitlement: EntitlementResponse | None = Field(
        description="The subscription that grants the plan, or else one that awaits a payment."
    )
    free_capabilities: PlanCapabilitiesResponse
    offers: list[PlanOffer] = Field(description="In ascending order.")
    unavailable_stores: list[Store]
    live_trading_available: bool
    account_token: uuid.UUID = Field(description="Passed to the store to bind a purchase.")
