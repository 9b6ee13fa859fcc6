"""When a subscription's access ends, and when its store is next asked about it."""

from datetime import datetime, timedelta

from sayso.billing.models import SubscriptionStatus
from sayso.billing.stores.client import StoreSubscription

# Keeps a paying user's plan from the end of a period until the store confirms the renewal.
RENEWAL_CONFIRMATION_TIMEOUT = timedelta(days=1)

FREQUENT_REFRESH_INTERVAL = timedelta(minutes=30)
DAILY_REFRESH_INTERVAL = timedelta(days=1)
# Both stores stop retrying a failed payment after 60 days.
REFRESH_DURATION_AFTER_EXPIRY = timedelta(days=60)

AWAITING_PAYMENT_STATUSES = {
    SubscriptionStatus.GRACE_PERIOD,
    SubscriptionStatus.ON_HOLD,
    SubscriptionStatus.PENDING,
}


def compute_access_end(subscription: StoreSubscription) -> datetime | None:
    if subscription.status == SubscriptionStatus.ACTIVE and subscription.renewal_product_id:
        return subscription.expires_at + RENEWAL_CONFIRMATION_TIMEOUT
    if subscription.status in {SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE_PERIOD}:
        return subscription.expires_at
    return None


def is_past_recovery(expires_at: datetime, now: datetime) -> bool:
    return now > expires_at + REFRESH_DURATION_AFTER_EXPIRY


def compute_next_refresh(subscription: StoreSubscription, now: datetime) -> datetime | None:
    if is_past_recovery(subscription.expires_at, now):
        return None
    has_expired = subscription.expires_at <= now
    is_change_expected = (
        subscription.needs_acknowledgement
        or subscription.status in AWAITING_PAYMENT_STATUSES
        or (subscription.status == SubscriptionStatus.ACTIVE and has_expired)
    )
    refresh_at = now + (FREQUENT_REFRESH_INTERVAL if is_change_expected else DAILY_REFRESH_INTERVAL)
    return refresh_at if has_expired else min(refresh_at, subscription.expires_at)
