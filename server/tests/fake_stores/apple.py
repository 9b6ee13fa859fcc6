"""The App Store's signed payloads and its subscription status endpoint."""

import uuid
from typing import Annotated

import jwt
from fastapi import APIRouter, Header, HTTPException
from fastapi.responses import JSONResponse

from tests.fake_stores.keys import derive_public_key
from tests.fake_stores.settings import APP_APPLE_ID, APP_IDENTIFIER

STATUS_CODES = {"active": 1, "expired": 2, "on_hold": 3, "grace_period": 4, "revoked": 5}
TRANSACTION_NOT_FOUND = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}


def convert_to_milliseconds(timestamp):
    return int(timestamp.timestamp() * 1000)


def sign_payload(stores, payload):
    # A PEM certificate without its first and last lines is the base64 DER that x5c holds.
    x5c = ["".join(pem.splitlines()[1:-1]) for pem in stores.keys.certificate_chain]
    claims = payload | {"signedDate": convert_to_milliseconds(stores.clock.get_time())}
    signing_key = jwt.Key.load(stores.keys.leaf_key, "ES256")
    return jwt.encode(claims, signing_key, "ES256", headers={"x5c": x5c})


def sign_transaction(stores, subscription, **overrides):
    payload = {
        "transactionId": subscription.key,
        "originalTransactionId": subscription.key,
        "bundleId": APP_IDENTIFIER,
        "productId": subscription.product_id,
        "type": "Auto-Renewable Subscription",
        "inAppOwnershipType": "PURCHASED",
        "environment": subscription.environment,
        "expiresDate": convert_to_milliseconds(subscription.expires_at),
    }
    if subscription.account_token is not None:
        payload["appAccountToken"] = subscription.account_token
    return sign_payload(stores, payload | overrides)


def sign_renewal_info(stores, subscription):
    payload = {
        "originalTransactionId": subscription.key,
        "productId": subscription.product_id,
        "autoRenewProductId": subscription.renewal_product_id or subscription.product_id,
        "autoRenewStatus": int(subscription.renewal_product_id is not None),
        "environment": subscription.environment,
    }
    if stores.resolve_status(subscription) in {"grace_period", "on_hold"}:
        payload["isInBillingRetryPeriod"] = True
        payload["gracePeriodExpiresDate"] = convert_to_milliseconds(subscription.grace_ends_at)
    return sign_payload(stores, payload)


def build_notification(stores, notification_type, subscription=None):
    """Return the request body of an App Store Server Notification."""
    data = {"bundleId": APP_IDENTIFIER, "appAppleId": APP_APPLE_ID, "environment": "Production"}
    if subscription:
        data["environment"] = subscription.environment
        data["signedRenewalInfo"] = sign_renewal_info(stores, subscription)
        data["signedTransactionInfo"] = sign_transaction(stores, subscription)
    payload = {
        "notificationType": notification_type,
        "notificationUUID": str(uuid.uuid4()),
        "version": "2.0",
        "data": data,
    }
    return {"signedPayload": sign_payload(stores, payload)}


def require_api_token(stores, authorization):
    public_key = derive_public_key(stores.keys.app_store_api_key, "ES256")
    try:
        jwt.decode(
            authorization.removeprefix("Bearer "),
            public_key,
            ["ES256"],
            audience="appstoreconnect-v1",
            options={"require": ["iss", "iat", "exp", "bid"]},
        )
    except jwt.InvalidTokenError:
        raise HTTPException(401) from None


def create_apple_router(stores):
    router = APIRouter()

    @router.get("/{environment}/inApps/v1/subscriptions/{transaction_id}")
    def get_statuses(environment, transaction_id, authorization: Annotated[str, Header()]):
        require_api_token(stores, authorization)
        subscription = stores.find_subscription("app_store", transaction_id)
        if subscription is None or subscription.environment != environment:
            return JSONResponse(TRANSACTION_NOT_FOUND, 404)
        item = {
            "originalTransactionId": subscription.key,
            "status": STATUS_CODES[stores.resolve_status(subscription)],
            "signedTransactionInfo": sign_transaction(stores, subscription),
            "signedRenewalInfo": sign_renewal_info(stores, subscription),
        }
        return {
            "environment": environment,
            "bundleId": APP_IDENTIFIER,
            "data": [{"subscriptionGroupIdentifier": "21000001", "lastTransactions": [item]}],
        }

    return router
