"""The App Store Server API."""

import time
import uuid
from datetime import datetime
from typing import Literal

import jwt
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Status import Status

from sayso.billing.errors import InvalidPurchaseError
from sayso.billing.models import Store, SubscriptionStatus
from sayso.billing.stores.app_store_signatures import AppStoreSignatureVerifier
from sayso.billing.stores.client import (
    StoreSubscription,
    read_purchase_response,
    translate_store_failures,
)
from sayso.core.runtime import Runtime
from sayso.core.schemas import ResponseSchema
from sayso.core.settings.stores import AppStoreCredentials

API_TOKEN_LIFETIME_SECONDS = 300

STATUS_BY_APPLE_STATUS = {
    Status.ACTIVE: SubscriptionStatus.ACTIVE,
    Status.BILLING_GRACE_PERIOD: SubscriptionStatus.GRACE_PERIOD,
    Status.BILLING_RETRY: SubscriptionStatus.ON_HOLD,
    Status.EXPIRED: SubscriptionStatus.EXPIRED,
    Status.REVOKED: SubscriptionStatus.REVOKED,
}


class StatusItem(ResponseSchema):
    original_transaction_id: str
    status: Status
    signed_transaction_info: str
    signed_renewal_info: str


class StatusGroup(ResponseSchema):
    last_transactions: list[StatusItem]


class StatusResponse(ResponseSchema):
    data: list[StatusGroup]


class Transaction(ResponseSchema):
    """The fields that a subscription's transaction always has. Apple's model makes all optional."""

    original_transaction_id: str
    product_id: str
    raw_environment: str
    expires_date: datetime
    # Empty or absent for a purchase made outside the app, such as an offer code.
    app_account_token: uuid.UUID | Literal[""] | None

    @property
    def is_sandbox(self) -> bool:
        return self.raw_environment == "Sandbox"


class RenewalInfo(ResponseSchema):
    auto_renew_status: AutoRenewStatus
    auto_renew_product_id: str
    grace_period_expires_date: datetime | None


class AppStoreClient:
    def __init__(self, runtime: Runtime, credentials: AppStoreCredentials) -> None:
        self._http_client = runtime.http_client
        self._settings = runtime.settings
        self._credentials = credentials
        self._verifier = AppStoreSignatureVerifier(credentials, runtime.settings.app_identifier)

    @translate_store_failures(Store.APP_STORE)
    def verify_receipt(self, receipt: str) -> StoreSubscription:
        # A transaction that was signed before a refund still verifies, so it only names the
        # subscription. The state comes from the API.
        transaction = self._decode_transaction(receipt)
        return self.fetch_subscription(transaction.original_transaction_id, transaction.is_sandbox)

    def verify_notification(self, signed_payload: str) -> StoreSubscription | None:
        """Return the subscription that the notification concerns, or None if it concerns none."""
        data = self._verifier.verify_notification(signed_payload).data
        if data is None or data.signedTransactionInfo is None:
            return None
        return self.verify_receipt(data.signedTransactionInfo)

    @translate_store_failures(Store.APP_STORE)
    def fetch_subscription(self, key: str, is_sandbox: bool) -> StoreSubscription:
        settings = self._settings
        base_url = settings.app_store_sandbox_url if is_sandbox else settings.app_store_url
        response = self._http_client.get(
            f"{base_url}/inApps/v1/subscriptions/{key}",
            headers={"Authorization": f"Bearer {self._sign_api_token()}"},
        )
        for group in StatusResponse.model_validate_json(read_purchase_response(response)).data:
            for item in group.last_transactions:
                if item.original_transaction_id == key:
                    return self._parse_status_item(item)
        raise InvalidPurchaseError

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        """The App Store has no acknowledgement: the app finishes the transaction."""

    def _decode_transaction(self, jws: str) -> Transaction:
        return Transaction.model_validate(self._verifier.verify_transaction(jws))

    def _parse_status_item(self, item: StatusItem) -> StoreSubscription:
        transaction = self._decode_transaction(item.signed_transaction_info)
        renewal = RenewalInfo.model_validate(
            self._verifier.verify_renewal_info(item.signed_renewal_info)
        )
        will_renew = renewal.auto_renew_status == AutoRenewStatus.ON
        expires_at = transaction.expires_date
        if item.status == Status.BILLING_GRACE_PERIOD and renewal.grace_period_expires_date:
            expires_at = renewal.grace_period_expires_date
        return StoreSubscription(
            store=Store.APP_STORE,
            key=transaction.original_transaction_id,
            is_sandbox=transaction.is_sandbox,
            product_id=transaction.product_id,
            renewal_product_id=renewal.auto_renew_product_id if will_renew else None,
            status=STATUS_BY_APPLE_STATUS[item.status],
            expires_at=expires_at,
            account_token=transaction.app_account_token or None,
        )

    def _sign_api_token(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._credentials.issuer_id,
            "iat": issued_at,
            "exp": issued_at + API_TOKEN_LIFETIME_SECONDS,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.app_identifier,
        }
        signing_key = jwt.Key.load(self._credentials.private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, signing_key, "ES256", headers={"kid": self._credentials.key_id})
