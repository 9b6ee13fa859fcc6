"""The subscriptions of both stores, and how they change with purchases and with time."""

import secrets
from datetime import datetime, timedelta
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from sayso.core.clock import Clock
from tests.fake_stores.keys import StoreKeys

BILLING_PERIOD = timedelta(days=30)
GRACE_PERIOD = timedelta(days=6)

# In ascending order of service level.
PRICE_BY_PRODUCT_ID = {
    "sayso.signals.monthly": "$9.99",
    "sayso.trader.monthly": "$24.99",
    "sayso.trader_pro.monthly": "$49.99",
}


class FakeSubscription(BaseModel):
    store: str
    key: str
    # The Apple Account or Google Account that pays.
    store_account: str
    account_token: str | None
    product_id: str
    renewal_product_id: str | None
    expires_at: datetime
    environment: str = "Production"
    linked_key: str | None = None
    # Set for a resubscription in the Play Store: the `account_token` of the expired subscription.
    expired_account_token: str | None = None
    is_acknowledged: bool = False
    is_payment_pending: bool = False
    is_payment_declined: bool = False
    is_refunded: bool = False
    is_replaced: bool = False

    @property
    def grace_ends_at(self):
        return self.expires_at + GRACE_PERIOD


SUBSCRIPTION_LIST_ADAPTER = TypeAdapter(list[FakeSubscription])


class FakeStores:
    def __init__(self, keys: StoreKeys, clock: Clock, state_path: Path | None = None) -> None:
        """With `state_path`, subscriptions survive a restart."""
        self.keys = keys
        self.clock = clock
        self.state_path = state_path
        self.subscriptions = []
        self.is_down = False
        self.is_acknowledgement_down = False
        if state_path and state_path.exists():
            self.subscriptions = SUBSCRIPTION_LIST_ADAPTER.validate_json(state_path.read_bytes())

    def save_state(self):
        if self.state_path:
            self.state_path.write_bytes(SUBSCRIPTION_LIST_ADAPTER.dump_json(self.subscriptions))

    def find_subscription(self, store, key):
        return next((s for s in self.subscriptions if (s.store, s.key) == (store, key)), None)

    def find_owned_subscription(self, store, store_account):
        for subscription in self.subscriptions:
            is_owner = (subscription.store, subscription.store_account) == (store, store_account)
            if is_owner and self.resolve_status(subscription) in {"active", "grace_period"}:
                return subscription
        return None

    def purchase_product(self, store, store_account, product_id, account_token):
        """Start a subscription, or change the one that `store_account` has."""
        if current := self.find_owned_subscription(store, store_account):
            return self.change_product(current, product_id, account_token)
        subscription = FakeSubscription(
            store=store,
            key=generate_key(store),
            store_account=store_account,
            account_token=account_token,
            product_id=product_id,
            renewal_product_id=product_id,
            expires_at=self.clock.get_time() + BILLING_PERIOD,
        )
        self.subscriptions.append(subscription)
        return subscription

    def change_product(self, current, product_id, account_token):
        """Upgrade at once, or downgrade at the next renewal. Google Play issues a new token."""
        subscription = current
        if current.store == "play_store":
            subscription = current.model_copy()
            subscription.key = generate_key(current.store)
            subscription.linked_key = current.key
            subscription.is_acknowledged = False
            current.is_replaced = True
            self.subscriptions.append(subscription)
        subscription.account_token = account_token
        subscription.renewal_product_id = product_id
        product_ids = list(PRICE_BY_PRODUCT_ID)
        subscription.product_id = max(current.product_id, product_id, key=product_ids.index)
        return subscription

    def resolve_status(self, subscription):
        """Apply the renewals that are due, and return the resulting status."""
        now = self.clock.get_time()
        if subscription.is_refunded:
            return "revoked"
        if subscription.is_replaced:
            return "expired"
        if subscription.is_payment_pending:
            return "pending"
        can_renew = subscription.renewal_product_id and not subscription.is_payment_declined
        while can_renew and subscription.expires_at <= now:
            subscription.product_id = subscription.renewal_product_id
            subscription.expires_at += BILLING_PERIOD
        if now < subscription.expires_at:
            return "active"
        if subscription.renewal_product_id is None:
            return "expired"
        return "grace_period" if now < subscription.grace_ends_at else "on_hold"


def generate_key(store):
    if store == "app_store":
        return str(2 * 10**15 + secrets.randbelow(10**15))
    return f"{secrets.token_hex(12)}.AO-J1O{secrets.token_urlsafe(60)}"
