"""Verifies purchases that the app submits and notifications that Apple sends."""

import uuid
from contextlib import suppress
from datetime import datetime

from sayso.billing.errors import PurchaseAlreadyLinkedError, StoreUnavailableError
from sayso.billing.models import Entitlement, Store
from sayso.billing.recording import record_subscription
from sayso.billing.stores.client import StoreClient, StoreSubscription
from sayso.billing.stores.factory import create_app_store_client, create_store_client
from sayso.core.runtime import Runtime


def verify_purchase(runtime: Runtime, user_id: uuid.UUID, store: Store, receipt: str) -> None:
    client = create_store_client(runtime, store)
    fetched_at = runtime.clock.get_time()
    subscription = client.verify_receipt(receipt)
    entitlement = apply_subscription(runtime, client, subscription, fetched_at, user_id)
    if entitlement and entitlement.user_id != user_id:
        raise PurchaseAlreadyLinkedError


def handle_apple_notification(runtime: Runtime, signed_payload: str) -> None:
    """Every notification type re-reads the subscription, so order and repetition do not matter."""
    client = create_app_store_client(runtime)
    fetched_at = runtime.clock.get_time()
    if subscription := client.verify_notification(signed_payload):
        apply_subscription(runtime, client, subscription, fetched_at)


def apply_subscription(
    runtime: Runtime,
    client: StoreClient,
    subscription: StoreSubscription,
    fetched_at: datetime,
    claimant_id: uuid.UUID | None = None,
) -> Entitlement | None:
    with runtime.session_factory.begin() as session:
        entitlement = record_subscription(session, subscription, claimant_id, fetched_at)
    if entitlement and subscription.needs_acknowledgement:
        # The plan is already granted, and the next refresh repeats a failed acknowledgement.
        with suppress(StoreUnavailableError):
            client.acknowledge_purchase(subscription)
    return entitlement
