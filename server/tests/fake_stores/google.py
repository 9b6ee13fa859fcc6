"""Google's token endpoint and the subscription endpoints of the Play Developer API."""

from typing import Annotated

import jwt
from fastapi import APIRouter, Form, Header, HTTPException

from tests.fake_stores.keys import derive_public_key
from tests.fake_stores.settings import APP_IDENTIFIER

ACCESS_TOKEN = "fake-play-access-token"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{APP_IDENTIFIER}/purchases"

STATE_BY_STATUS = {
    "active": "ACTIVE",
    "grace_period": "IN_GRACE_PERIOD",
    "on_hold": "ON_HOLD",
    "pending": "PENDING",
    "expired": "EXPIRED",
    "revoked": "EXPIRED",
}


def build_line_items(subscription, status):
    if status == "pending":
        return [{"productId": subscription.product_id, "autoRenewingPlan": {}}]
    expires_at = subscription.grace_ends_at if status == "grace_period" else subscription.expires_at
    owned_item = {
        "productId": subscription.product_id,
        # Google sends up to nine fractional digits.
        "expiryTime": expires_at.strftime("%Y-%m-%dT%H:%M:%S.%f000Z"),
        "latestSuccessfulOrderId": "GPA.3300-0000-0000-00000",
        # Google omits a field whose value is false.
        "autoRenewingPlan": {},
    }
    renewal_product_id = subscription.renewal_product_id
    renewal = {"autoRenewingPlan": {"autoRenewEnabled": True}}
    if renewal_product_id is None:
        return [owned_item]
    if renewal_product_id == subscription.product_id:
        return [owned_item | renewal]
    return [
        {"productId": renewal_product_id} | renewal,
        owned_item | {"deferredItemReplacement": {"productId": renewal_product_id}},
    ]


def build_purchase(stores, subscription):
    status = stores.resolve_status(subscription)
    is_canceled = status == "active" and subscription.renewal_product_id is None
    state = "CANCELED" if is_canceled else STATE_BY_STATUS[status]
    acknowledgement_state = "ACKNOWLEDGED" if subscription.is_acknowledged else "PENDING"
    purchase = {
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement_state}",
        "lineItems": build_line_items(subscription, status),
    }
    if subscription.linked_key:
        purchase["linkedPurchaseToken"] = subscription.linked_key
    if subscription.account_token:
        identifiers = {"obfuscatedExternalAccountId": subscription.account_token}
        purchase["externalAccountIdentifiers"] = identifiers
    if subscription.expired_account_token and not subscription.is_acknowledged:
        identifiers = {"obfuscatedExternalAccountId": subscription.expired_account_token}
        purchase["outOfAppPurchaseContext"] = {"expiredExternalAccountIdentifiers": identifiers}
    return purchase


def create_google_router(stores):
    router = APIRouter()

    def get_authorized_subscription(token, authorization):
        if authorization != f"Bearer {ACCESS_TOKEN}":
            raise HTTPException(401)
        if subscription := stores.find_subscription("play_store", token):
            return subscription
        raise HTTPException(400, "Invalid Value")

    @router.post("/token")
    def issue_access_token(assertion: Annotated[str, Form()]):
        public_key = derive_public_key(stores.keys.service_account_key, "RS256")
        try:
            claims = jwt.decode(assertion, public_key, ["RS256"], options={"verify_aud": False})
        except jwt.InvalidTokenError:
            raise HTTPException(400, "invalid_grant") from None
        if claims["scope"] != OAUTH_SCOPE:
            raise HTTPException(400, "invalid_scope")
        return {"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    @router.get(PURCHASES_PATH + "/subscriptionsv2/tokens/{token}")
    def get_purchase(token, authorization: Annotated[str, Header()]):
        return build_purchase(stores, get_authorized_subscription(token, authorization))

    @router.post(PURCHASES_PATH + "/subscriptions/{product_id}/tokens/{token}:acknowledge")
    def acknowledge_purchase(token, authorization: Annotated[str, Header()]):
        if stores.is_acknowledgement_down:
            raise HTTPException(503)
        get_authorized_subscription(token, authorization).is_acknowledged = True
        stores.save_state()

    return router
