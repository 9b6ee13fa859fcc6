from datetime import datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sayso.billing.plans import Plan
from sayso.core.database import Base, UserForeignKey, UuidPrimaryKey


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    # The renewal payment failed, and the store keeps access open while it retries.
    GRACE_PERIOD = "grace_period"
    # The renewal payment failed, and access is suspended while the store retries.
    ON_HOLD = "on_hold"
    # The first payment has not completed.
    PENDING = "pending"
    EXPIRED = "expired"
    REVOKED = "revoked"
    # A Play plan change issued a new purchase token in place of this one.
    REPLACED = "replaced"


class Entitlement(Base):
    """A store subscription as the store last reported it, bound to one user."""

    __tablename__ = "entitlements"
    __table_args__ = (UniqueConstraint("store", "subscription_key"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    store: Mapped[Store]
    # Apple's originalTransactionId or Google's purchase token.
    subscription_key: Mapped[str]
    is_sandbox: Mapped[bool]
    product_id: Mapped[str]
    plan: Mapped[Plan]
    # The plan of the next period. None when the subscription does not renew.
    renewal_plan: Mapped[Plan | None]
    status: Mapped[SubscriptionStatus]
    # The end of the paid period or of the grace period.
    expires_at: Mapped[datetime]
    # The plan applies until this time. None when the status grants no access.
    access_ends_at: Mapped[datetime | None]
    verified_at: Mapped[datetime]
    # None when the subscription can no longer change.
    next_refresh_at: Mapped[datetime | None] = mapped_column(index=True)


class AppliedPlan(Base):
    """The plan that the plan change workflow last handled. A user with no row had no plan."""

    __tablename__ = "applied_plans"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    plan: Mapped[Plan]
