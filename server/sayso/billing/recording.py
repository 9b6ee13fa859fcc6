"""Stores what a store reported about a subscription as the entitlement of one user."""

import uuid
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sayso.billing.errors import InvalidPurchaseError
from sayso.billing.models import Entitlement, Store, SubscriptionStatus
from sayso.billing.plan_changes import detect_plan_change
from sayso.billing.plans import PLAN_BY_PRODUCT_ID
from sayso.billing.schedule import compute_access_end, compute_next_refresh
from sayso.billing.stores.client import StoreSubscription
from sayso.users.models import User


def record_subscription(
    session: Session,
    subscription: StoreSubscription,
    claimant_id: uuid.UUID | None,
    fetched_at: datetime,
) -> Entitlement | None:
    """Store `subscription` and return its entitlement, or None if it belongs to no user.

    The owner is the user whom the purchase names, else the current owner, else `claimant_id`.
    `fetched_at` is the time before the request to the store.
    """
    if subscription.product_id not in PLAN_BY_PRODUCT_ID:
        raise InvalidPurchaseError
    entitlement = lock_entitlement(session, subscription.store, subscription.key)
    if entitlement and not is_updatable(entitlement, fetched_at):
        return entitlement

    purchaser_id = session.scalar(select(User.id).where(User.id == subscription.account_token))
    previous_owner_id = entitlement.user_id if entitlement else None
    owner_id = purchaser_id or previous_owner_id or claimant_id
    if owner_id is None:
        return None

    entitlement = entitlement or Entitlement()
    entitlement.user_id = owner_id
    copy_subscription(subscription, entitlement, fetched_at)
    session.add(entitlement)
    if subscription.replaced_key:
        end_replaced_entitlement(session, subscription.store, subscription.replaced_key, fetched_at)
    detect_plan_change(session, owner_id, fetched_at)
    if previous_owner_id and previous_owner_id != owner_id:
        detect_plan_change(session, previous_owner_id, fetched_at)
    return entitlement


def lock_entitlement(session: Session, store: Store, key: str) -> Entitlement | None:
    # An advisory lock also serialises the first two writers, when there is no row to lock yet.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(f"{store}:{key}", 0))))
    return session.scalar(
        select(Entitlement).where(Entitlement.store == store, Entitlement.subscription_key == key)
    )


def is_updatable(entitlement: Entitlement, fetched_at: datetime) -> bool:
    is_replaced = entitlement.status == SubscriptionStatus.REPLACED
    return not is_replaced and entitlement.verified_at <= fetched_at


def copy_subscription(
    subscription: StoreSubscription, entitlement: Entitlement, fetched_at: datetime
) -> None:
    entitlement.store = subscription.store
    entitlement.subscription_key = subscription.key
    entitlement.is_sandbox = subscription.is_sandbox
    entitlement.product_id = subscription.product_id
    entitlement.plan = PLAN_BY_PRODUCT_ID[subscription.product_id]
    entitlement.renewal_plan = PLAN_BY_PRODUCT_ID.get(subscription.renewal_product_id or "")
    entitlement.status = subscription.status
    entitlement.expires_at = subscription.expires_at
    entitlement.access_ends_at = compute_access_end(subscription)
    entitlement.verified_at = fetched_at
    entitlement.next_refresh_at = compute_next_refresh(subscription, fetched_at)


def end_replaced_entitlement(session: Session, store: Store, key: str, now: datetime) -> None:
    if entitlement := lock_entitlement(session, store, key):
        entitlement.status = SubscriptionStatus.REPLACED
        entitlement.access_ends_at = None
        entitlement.next_refresh_at = None
        detect_plan_change(session, entitlement.user_id, now)
