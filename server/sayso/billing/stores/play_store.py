"""The subscription endpoints of the Google Play Developer API."""

import uuid
from datetime import datetime

from pydantic import Field

from sayso.billing.models import Store, SubscriptionStatus
from sayso.billing.stores.client import (
    StoreSubscription,
    read_purchase_response,
    translate_store_failures,
)
from sayso.core.google_credentials import fetch_google_access_token
from sayso.core.runtime import Runtime
from sayso.core.schemas import ResponseSchema
from sayso.core.settings.service_account import GoogleServiceAccount

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

# Any other state grants no access and counts as expired.
STATUS_BY_PLAY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    # Renewal is off, and the paid period still runs.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.ON_HOLD,
    "SUBSCRIPTION_STATE_PENDING": SubscriptionStatus.PENDING,
}
UNPAID_STATES = {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}


class AutoRenewingPlan(ResponseSchema):
    auto_renew_enabled: bool = False


class DeferredReplacement(ResponseSchema):
    product_id: str


class LineItem(ResponseSchema):
    product_id: str
    expiry_time: datetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    deferred_item_replacement: DeferredReplacement | None = None

    @property
    def renewal_product_id(self) -> str | None:
        if self.deferred_item_replacement:
            return self.deferred_item_replacement.product_id
        return self.product_id if self.auto_renewing_plan.auto_renew_enabled else None


class AccountIdentifiers(ResponseSchema):
    obfuscated_external_account_id: uuid.UUID | None = None


class OutOfAppPurchaseContext(ResponseSchema):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class SubscriptionPurchase(ResponseSchema):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()
    # An empty object for a test purchase.
    test_purchase: dict[str, object] | None = None

    @property
    def account_token(self) -> uuid.UUID | None:
        """A resubscription in the Play Store names its user only through the expired purchase."""
        expired_identifiers = self.out_of_app_purchase_context.expired_external_account_identifiers
        return (
            self.external_account_identifiers.obfuscated_external_account_id
            or expired_identifiers.obfuscated_external_account_id
        )


class PlayStoreClient:
    def __init__(self, runtime: Runtime, service_account: GoogleServiceAccount) -> None:
        self._runtime = runtime
        self._service_account = service_account
        self._purchases_url = (
            f"{runtime.settings.play_store_url}/androidpublisher/v3"
            f"/applications/{runtime.settings.app_identifier}/purchases"
        )

    def verify_receipt(self, receipt: str) -> StoreSubscription:
        return self.fetch_subscription(receipt, is_sandbox=False)

    @translate_store_failures(Store.PLAY_STORE)
    def fetch_subscription(self, key: str, is_sandbox: bool) -> StoreSubscription:
        """`is_sandbox` has no effect: one host serves real and test purchases."""
        response = self._runtime.http_client.get(
            f"{self._purchases_url}/subscriptionsv2/tokens/{key}", headers=self._build_headers()
        )
        purchase = SubscriptionPurchase.model_validate_json(read_purchase_response(response))
        return parse_purchase(key, purchase, self._runtime.clock.get_time())

    @translate_store_failures(Store.PLAY_STORE)
    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        self._runtime.http_client.post(
            f"{self._purchases_url}/subscriptions/{subscription.product_id}"
            f"/tokens/{subscription.key}:acknowledge",
            headers=self._build_headers(),
            json={},
        ).raise_for_status()

    def _build_headers(self) -> dict[str, str]:
        access_token = fetch_google_access_token(self._runtime, self._service_account, OAUTH_SCOPE)
        return {"Authorization": f"Bearer {access_token}"}


def parse_purchase(key: str, purchase: SubscriptionPurchase, now: datetime) -> StoreSubscription:
    # A deferred downgrade lists both products. The one in force is paid for and expires last.
    item = max(
        purchase.line_items,
        key=lambda item: (item.latest_successful_order_id is not None, item.expiry_time or now),
    )
    is_paid = purchase.subscription_state not in UNPAID_STATES
    is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    return StoreSubscription(
        store=Store.PLAY_STORE,
        key=key,
        is_sandbox=purchase.test_purchase is not None,
        product_id=item.product_id,
        renewal_product_id=item.renewal_product_id,
        status=STATUS_BY_PLAY_STATE.get(purchase.subscription_state, SubscriptionStatus.EXPIRED),
        expires_at=item.expiry_time or now,
        account_token=purchase.account_token,
        replaced_key=purchase.linked_purchase_token if is_paid else None,
        needs_acknowledgement=is_paid and is_unacknowledged,
    )
