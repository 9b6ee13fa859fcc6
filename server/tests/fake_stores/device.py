"""The part of a store that runs on the phone. The app's billing fake calls these routes."""

from typing import Literal

from fastapi import APIRouter, HTTPException

from sayso.core.schemas import RequestSchema
from tests.fake_stores.apple import sign_transaction
from tests.fake_stores.stores import PRICE_BY_PRODUCT_ID

StoreName = Literal["app_store", "play_store"]


class DevicePurchaseRequest(RequestSchema):
    product_id: str
    account_token: str | None = None


def create_receipt(stores, subscription):
    if subscription.store == "app_store":
        return sign_transaction(stores, subscription)
    return subscription.key


def describe_purchase(stores, subscription):
    return {
        "id": subscription.key,
        "productId": subscription.product_id,
        "receipt": create_receipt(stores, subscription),
    }


def create_device_router(stores):
    router = APIRouter()

    @router.get("/products")
    def list_products():
        return [
            {"productId": product_id, "displayPrice": price}
            for product_id, price in PRICE_BY_PRODUCT_ID.items()
        ]

    @router.post("/{store}/{store_account}/purchase")
    def create_purchase(store: StoreName, store_account, body: DevicePurchaseRequest):
        if body.product_id not in PRICE_BY_PRODUCT_ID:
            raise HTTPException(404, f"Unknown product_id {body.product_id!r}")
        subscription = stores.purchase_product(
            store, store_account, body.product_id, body.account_token
        )
        stores.save_state()
        return describe_purchase(stores, subscription)

    @router.get("/{store}/{store_account}/purchase")
    def find_purchase(store: StoreName, store_account):
        subscription = stores.find_owned_subscription(store, store_account)
        return subscription and describe_purchase(stores, subscription)

    @router.post("/{store}/{store_account}/refund")
    def refund_purchase(store: StoreName, store_account):
        """Return the refunded purchase, whose receipt makes the server read the new state."""
        subscription = stores.find_owned_subscription(store, store_account)
        if subscription is None:
            raise HTTPException(404, f"store_account {store_account!r} has no subscription")
        subscription.is_refunded = True
        stores.save_state()
        return describe_purchase(stores, subscription)

    return router
