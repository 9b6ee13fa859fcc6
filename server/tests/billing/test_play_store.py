import pytest

from sayso.billing.plans import Plan
from sayso.core.google_credentials import fetch_google_access_token
from tests.factories.billing import buy_plan
from tests.fake_stores.google import OAUTH_SCOPE
from tests.support.billing import get_current_plan, poll_stores_after, submit_purchase


@pytest.fixture
def store():
    return "play_store"


@pytest.fixture
def purchase(fake_stores, user):
    """A Trader subscription that the server has not seen."""
    return buy_plan(fake_stores, "play_store", user, Plan.TRADER)


def test_verified_purchase_is_acknowledged(subscription):
    assert subscription.is_acknowledged


def test_failed_acknowledgement_still_grants_the_plan(client, fake_stores, purchase):
    fake_stores.is_acknowledgement_down = True

    assert submit_purchase(client, fake_stores, purchase).json()["currentPlan"] == "trader"


def test_failed_acknowledgement_is_retried(client, runtime, fake_stores, purchase):
    fake_stores.is_acknowledgement_down = True
    submit_purchase(client, fake_stores, purchase)
    fake_stores.is_acknowledgement_down = False

    poll_stores_after(runtime, minutes=30)

    assert purchase.is_acknowledged


def test_pending_payment_is_neither_granted_nor_acknowledged(client, fake_stores, purchase):
    purchase.is_payment_pending = True

    overview = submit_purchase(client, fake_stores, purchase).json()

    assert (overview["currentPlan"], overview["entitlement"]["status"]) == ("none", "pending")
    assert not purchase.is_acknowledged


def test_completed_pending_payment_grants_the_plan(client, runtime, fake_stores, purchase):
    purchase.is_payment_pending = True
    submit_purchase(client, fake_stores, purchase)
    purchase.is_payment_pending = False

    poll_stores_after(runtime, minutes=30)

    assert get_current_plan(client) == "trader"


def test_pending_upgrade_keeps_the_current_plan(client, fake_stores, subscription, user):
    upgrade = buy_plan(fake_stores, "play_store", user, Plan.TRADER_PRO)
    upgrade.is_payment_pending = True

    assert submit_purchase(client, fake_stores, upgrade).json()["currentPlan"] == "trader"


def test_replaced_token_grants_nothing_while_play_still_reports_it_active(
    client, fake_stores, subscription, user
):
    upgrade = buy_plan(fake_stores, "play_store", user, Plan.TRADER_PRO)
    upgrade.is_refunded = True
    submit_purchase(client, fake_stores, upgrade)
    subscription.is_replaced = False

    assert submit_purchase(client, fake_stores, subscription).json()["currentPlan"] == "none"


def test_access_token_is_cached(runtime, settings, fake_stores):
    fetch_google_access_token(runtime, settings.play_store_service_account, OAUTH_SCOPE)
    fake_stores.is_down = True

    token = fetch_google_access_token(runtime, settings.play_store_service_account, OAUTH_SCOPE)

    assert token == "fake-play-access-token"
