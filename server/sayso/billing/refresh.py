"""Polls the stores for renewals, failed payments, refunds and expiries."""

import uuid

import structlog
from sqlalchemy import select, update

from sayso.billing.errors import (
    InvalidPurchaseError,
    StoreNotConfiguredError,
    StoreUnavailableError,
)
from sayso.billing.models import Entitlement
from sayso.billing.plan_changes import detect_plan_change
from sayso.billing.schedule import FREQUENT_REFRESH_INTERVAL, is_past_recovery
from sayso.billing.stores.factory import create_store_client
from sayso.billing.verification import apply_subscription
from sayso.core.runtime import Runtime
from sayso.core.task_queue import TaskCall, enqueue_after_commit

logger = structlog.get_logger()

REFRESH_TASK_NAME = "billing.refresh_entitlement"
MAX_REFRESHES_PER_SWEEP = 1000


def enqueue_due_refreshes(runtime: Runtime) -> None:
    """Lease each due entitlement and start its refresh. A lost task repeats after the lease."""
    now = runtime.clock.get_time()
    with runtime.session_factory.begin() as session:
        entitlements = session.scalars(
            select(Entitlement)
            .where(Entitlement.next_refresh_at <= now)
            .order_by(Entitlement.next_refresh_at)
            .limit(MAX_REFRESHES_PER_SWEEP)
            .with_for_update(skip_locked=True)
        )
        for entitlement in entitlements:
            entitlement.next_refresh_at = now + FREQUENT_REFRESH_INTERVAL
            call = TaskCall(REFRESH_TASK_NAME, {"entitlement_id": str(entitlement.id)})
            enqueue_after_commit(session, call)


def refresh_entitlement(runtime: Runtime, entitlement_id: str) -> None:
    with runtime.session_factory() as session:
        entitlement = session.get(Entitlement, uuid.UUID(entitlement_id))
    if entitlement is None:
        return
    fetched_at = runtime.clock.get_time()
    try:
        client = create_store_client(runtime, entitlement.store)
        subscription = client.fetch_subscription(
            entitlement.subscription_key, entitlement.is_sandbox
        )
        apply_subscription(runtime, client, subscription, fetched_at)
    except (InvalidPurchaseError, StoreNotConfiguredError, StoreUnavailableError) as error:
        logger.warning("entitlement_refresh_failed", entitlement_id=entitlement_id, code=error.code)
        handle_failed_refresh(runtime, entitlement)


def handle_failed_refresh(runtime: Runtime, entitlement: Entitlement) -> None:
    """Keep the last known state. It still ends at `access_ends_at`, and the user is told then."""
    now = runtime.clock.get_time()
    with runtime.session_factory.begin() as session:
        if is_past_recovery(entitlement.expires_at, now):
            session.execute(
                update(Entitlement)
                .where(Entitlement.id == entitlement.id)
                .values(next_refresh_at=None)
            )
        detect_plan_change(session, entitlement.user_id, now)
