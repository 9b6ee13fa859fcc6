import jwt
import pytest

from sayso.billing.plans import Plan
from tests.factories.billing import buy_plan
from tests.fake_stores.apple import build_notification, sign_transaction
from tests.fake_stores.keys import generate_store_keys
from tests.fake_stores.stores import FakeStores
from tests.support.billing import get_current_plan, submit_purchase, submit_receipt


@pytest.fixture
def store():
    return "app_store"


@pytest.fixture
def purchase(fake_stores, user):
    """A Trader subscription that the server has not seen."""
    return buy_plan(fake_stores, "app_store", user, Plan.TRADER)


def send_notification(client, body):
    return client.post("/billing/apple/notifications", json=body)


def test_server_with_another_root_refuses_the_fake_receipt(client, settings, fake_stores, purchase):
    settings.app_store_credentials.root_certificate = generate_store_keys().certificate_chain[-1]

    assert submit_purchase(client, fake_stores, purchase).json()["code"] == "invalid_purchase"


def test_edited_transaction_is_refused(client, fake_stores, purchase):
    header, _, signature = sign_transaction(fake_stores, purchase).split(".")
    edited = sign_transaction(fake_stores, purchase, productId="sayso.trader_pro.monthly")
    receipt = f"{header}.{edited.split('.')[1]}.{signature}"

    assert submit_receipt(client, "app_store", receipt).json()["code"] == "invalid_purchase"


def test_unsigned_transaction_is_refused(client, fake_stores, purchase):
    signed_receipt = sign_transaction(fake_stores, purchase)
    claims = jwt.decode(signed_receipt, options={"verify_signature": False})
    receipt = jwt.encode(claims, None, "none")

    assert submit_receipt(client, "app_store", receipt).json()["code"] == "invalid_purchase"


@pytest.mark.parametrize("claims", [{"bundleId": "com.example.other"}, {"environment": "Xcode"}])
def test_transaction_of_another_app_or_environment_is_refused(
    client, fake_stores, purchase, claims
):
    receipt = sign_transaction(fake_stores, purchase, **claims)

    assert submit_receipt(client, "app_store", receipt).json()["code"] == "invalid_purchase"


def test_sandbox_purchase_is_confirmed_by_the_sandbox_host(client, fake_stores, purchase):
    purchase.environment = "Sandbox"

    assert submit_purchase(client, fake_stores, purchase).json()["currentPlan"] == "trader"


def test_transaction_with_an_empty_account_token_is_accepted(client, fake_stores, purchase):
    purchase.account_token = ""

    assert submit_purchase(client, fake_stores, purchase).json()["currentPlan"] == "trader"


def test_notification_grants_a_purchase_that_the_app_never_submitted(
    client, anonymous_client, fake_stores, purchase
):
    send_notification(anonymous_client, build_notification(fake_stores, "SUBSCRIBED", purchase))

    assert get_current_plan(client) == "trader"


def test_refund_notification_ends_the_plan(client, anonymous_client, fake_stores, subscription):
    subscription.is_refunded = True

    send_notification(anonymous_client, build_notification(fake_stores, "REFUND", subscription))

    assert get_current_plan(client) == "none"


def test_replayed_notification_does_not_undo_a_refund(
    client, anonymous_client, fake_stores, subscription
):
    old_notification = build_notification(fake_stores, "SUBSCRIBED", subscription)
    subscription.is_refunded = True

    send_notification(anonymous_client, old_notification)

    assert get_current_plan(client) == "none"


def test_notification_signed_by_another_chain_is_refused(anonymous_client, clock, purchase):
    other_stores = FakeStores(generate_store_keys(), clock)
    notification = build_notification(other_stores, "SUBSCRIBED", purchase)

    assert send_notification(anonymous_client, notification).status_code == 422


@pytest.mark.parametrize("notification_type", ["TEST", "A_FUTURE_TYPE"])
def test_notification_without_a_transaction_is_accepted(
    anonymous_client, fake_stores, notification_type
):
    notification = build_notification(fake_stores, notification_type)

    assert send_notification(anonymous_client, notification).status_code == 200


def test_notification_during_an_outage_fails_so_that_apple_retries(
    anonymous_client, fake_stores, purchase
):
    fake_stores.is_down = True
    notification = build_notification(fake_stores, "SUBSCRIBED", purchase)

    assert send_notification(anonymous_client, notification).status_code == 503
