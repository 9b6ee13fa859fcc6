"""What billing needs from a store."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Protocol

import httpx
import structlog
from pydantic import ValidationError

from sayso.billing.errors import InvalidPurchaseError, StoreUnavailableError
from sayso.billing.models import Store, SubscriptionStatus

logger = structlog.get_logger()

UNKNOWN_PURCHASE_STATUS_CODES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


@dataclass(frozen=True, kw_only=True)
class StoreSubscription:
    """The current state of a subscription, as the store's own server reports it."""

    store: Store
    key: str
    is_sandbox: bool
    product_id: str
    renewal_product_id: str | None
    status: SubscriptionStatus
    expires_at: datetime
    # The id of the user who was signed in at the purchase. Absent for one made outside the app.
    account_token: uuid.UUID | None
    replaced_key: str | None = None
    needs_acknowledgement: bool = False


class StoreClient(Protocol):
    """Every method raises `InvalidPurchaseError` or `StoreUnavailableError` on failure."""

    def verify_receipt(self, receipt: str) -> StoreSubscription: ...

    def fetch_subscription(self, key: str, is_sandbox: bool) -> StoreSubscription: ...

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None: ...


@contextmanager
def translate_store_failures(store: Store) -> Iterator[None]:
    try:
        yield
    except (httpx.HTTPError, ValidationError) as error:
        # The text of these errors holds the purchase token, so only their type is logged.
        status = error.response.status_code if isinstance(error, httpx.HTTPStatusError) else None
        logger.warning("store_unavailable", store=store, error=type(error).__name__, status=status)
        raise StoreUnavailableError from None


def read_purchase_response(response: httpx.Response) -> bytes:
    if response.status_code in UNKNOWN_PURCHASE_STATUS_CODES:
        raise InvalidPurchaseError
    return response.raise_for_status().content
