from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from sayso.billing.models import Entitlement
from sayso.billing.plans import Plan
from sayso.billing.recording import record_subscription
from sayso.billing.stores.factory import create_store_client
from tests.factories.billing import buy_plan
from tests.factories.users import create_auth_headers, create_user
from tests.fake_stores.device import create_receipt
from tests.support.billing import get_current_plan, submit_purchase, submit_receipt
from tests.support.clock import START_TIME


@pytest.fixture
def other_user(session):
    return create_user(session)


@pytest.fixture
def other_client(api, runtime, other_user):
    return TestClient(api, headers=create_auth_headers(runtime, other_user))


def test_verified_purchase_grants_its_plan(client, fake_stores, store, user):
    subscription = buy_plan(fake_stores, store, user, Plan.TRADER)

    overview = submit_purchase(client, fake_stores, subscription).json()

    assert overview["currentPlan"] == "trader"
    assert overview["entitlement"] == {
        "plan": "trader",
        "productId": "sayso.trader.monthly",
        "source": "store",
        "store": store,
        "status": "active",
        "expiresAt": "2027-02-11T15:30:00Z",
        "renewalPlan": "trader",
    }


def test_concurrent_submissions_store_one_entitlement(client, session, fake_stores, store, user):
    subscription = buy_plan(fake_stores, store, user, Plan.TRADER)

    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(submit_purchase, client, fake_stores, subscription) for _ in range(4)
        ]

    assert [future.result().status_code for future in futures] == [200, 200, 200, 200]
    assert session.scalar(select(func.count(Entitlement.id))) == 1


def test_receipt_from_before_a_refund_grants_nothing(client, fake_stores, store, user):
    subscription = buy_plan(fake_stores, store, user, Plan.TRADER)
    receipt = create_receipt(fake_stores, subscription)
    subscription.is_refunded = True

    assert submit_receipt(client, store, receipt).json()["currentPlan"] == "none"


def test_purchase_that_the_store_does_not_know_is_refused(client, fake_stores, store, user):
    subscription = buy_plan(fake_stores, store, user, Plan.TRADER)
    fake_stores.subscriptions.clear()

    assert submit_purchase(client, fake_stores, subscription).json()["code"] == "invalid_purchase"


def test_purchase_of_an_unknown_product_is_refused(client, fake_stores, store, user):
    subscription = fake_stores.purchase_product(store, user.email, "other.product", str(user.id))

    assert submit_purchase(client, fake_stores, subscription).json()["code"] == "invalid_purchase"


@pytest.mark.parametrize("receipt", ["", "..", "a/../b", "a?b", "a\x00", "a\n", "a" * 20_000])
def test_malformed_receipt_is_invalid_input(client, fake_stores, receipt):
    assert submit_receipt(client, "play_store", receipt).json()["code"] == "invalid_input"


def test_store_outage_leaves_the_plan_unchanged(client, fake_stores, store, user):
    subscription = buy_plan(fake_stores, store, user, Plan.TRADER)
    fake_stores.is_down = True

    assert submit_purchase(client, fake_stores, subscription).json()["code"] == "store_unavailable"
    assert get_current_plan(client) == "none"


def test_unconfigured_store_accepts_no_receipt(client, store):
    assert submit_receipt(client, store, "receipt").json()["code"] == "store_not_configured"


def test_highest_plan_of_two_stores_applies(client, fake_stores, user):
    submit_purchase(client, fake_stores, buy_plan(fake_stores, "app_store", user, Plan.TRADER))
    submit_purchase(client, fake_stores, buy_plan(fake_stores, "play_store", user, Plan.SIGNALS))

    assert get_current_plan(client) == "trader"


def test_purchase_that_names_another_user_is_refused(other_client, fake_stores, store, user):
    subscription = buy_plan(fake_stores, store, user, Plan.TRADER)

    response = submit_purchase(other_client, fake_stores, subscription)

    assert response.json()["code"] == "purchase_already_linked"
    assert get_current_plan(other_client) == "none"


def test_purchase_that_names_nobody_stays_with_its_first_claimant(
    client, other_client, fake_stores, store
):
    subscription = fake_stores.purchase_product(store, "buyer", "sayso.trader.monthly", None)
    submit_purchase(client, fake_stores, subscription)

    response = submit_purchase(other_client, fake_stores, subscription)

    assert response.json()["code"] == "purchase_already_linked"
    assert get_current_plan(client) == "trader"


def test_resubscription_in_the_play_store_stays_with_the_previous_subscriber(
    client, other_client, fake_stores, user
):
    subscription = fake_stores.purchase_product("play_store", "buyer", "sayso.trader.monthly", None)
    subscription.expired_account_token = str(user.id)

    submit_purchase(other_client, fake_stores, subscription)

    assert (get_current_plan(client), get_current_plan(other_client)) == ("trader", "none")


def test_purchase_of_a_deleted_account_can_be_restored(
    other_client, session, fake_stores, subscription, user
):
    session.delete(user)
    session.commit()

    response = submit_purchase(other_client, fake_stores, subscription)

    assert response.json()["currentPlan"] == "trader"


def test_upgrade_bought_under_another_account_moves_the_subscription(
    client, other_client, other_user, fake_stores, subscription
):
    upgrade = fake_stores.change_product(
        subscription, "sayso.trader_pro.monthly", str(other_user.id)
    )

    submit_purchase(other_client, fake_stores, upgrade)

    assert (get_current_plan(client), get_current_plan(other_client)) == ("none", "traderPro")


def test_older_store_reply_does_not_overwrite_a_newer_one(
    client, runtime, clock, fake_stores, subscription
):
    store_client = create_store_client(runtime, subscription.store)
    older_reply = store_client.fetch_subscription(subscription.key, is_sandbox=False)
    clock.advance_time(seconds=1)
    subscription.is_refunded = True
    submit_purchase(client, fake_stores, subscription)

    with runtime.session_factory.begin() as session:
        record_subscription(session, older_reply, None, fetched_at=START_TIME)

    assert get_current_plan(client) == "none"
