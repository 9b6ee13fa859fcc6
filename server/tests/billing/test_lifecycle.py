from sqlalchemy import select

from sayso.billing.models import AppliedPlan, Entitlement
from sayso.billing.plans import Plan
from sayso.billing.refresh import enqueue_due_refreshes
from tests.factories.billing import buy_plan
from tests.support.billing import (
    get_current_plan,
    get_entitlement,
    poll_stores_after,
    submit_purchase,
)


def test_renewal_extends_the_plan(client, runtime, subscription):
    poll_stores_after(runtime, days=30)

    assert get_entitlement(client)["expiresAt"] == "2027-03-13T15:30:00Z"


def test_cancelled_plan_lasts_until_its_period_ends(client, runtime, subscription):
    subscription.renewal_product_id = None

    poll_stores_after(runtime, days=29)

    assert get_current_plan(client) == "trader"
    assert get_entitlement(client)["renewalPlan"] is None


def test_cancelled_plan_ends_with_its_period(client, runtime, subscription):
    subscription.renewal_product_id = None

    poll_stores_after(runtime, days=30)

    assert get_current_plan(client) == "none"


def test_grace_period_keeps_the_plan(client, runtime, subscription):
    subscription.is_payment_declined = True

    poll_stores_after(runtime, days=35)

    assert get_current_plan(client) == "trader"
    assert get_entitlement(client)["status"] == "grace_period"


def test_plan_is_suspended_after_the_grace_period(client, runtime, subscription):
    subscription.is_payment_declined = True

    poll_stores_after(runtime, days=36)

    assert get_current_plan(client) == "none"
    assert get_entitlement(client)["status"] == "on_hold"


def test_recovered_payment_restores_the_plan(client, runtime, subscription):
    subscription.is_payment_declined = True
    poll_stores_after(runtime, days=37)
    subscription.is_payment_declined = False

    poll_stores_after(runtime, minutes=30)

    assert get_current_plan(client) == "trader"


def test_refund_ends_the_plan_within_a_day(client, runtime, subscription):
    subscription.is_refunded = True

    poll_stores_after(runtime, days=1)

    assert get_current_plan(client) == "none"


def test_upgrade_applies_at_once(client, fake_stores, subscription, user):
    upgrade = buy_plan(fake_stores, subscription.store, user, Plan.TRADER_PRO)

    assert submit_purchase(client, fake_stores, upgrade).json()["currentPlan"] == "traderPro"


def test_downgrade_keeps_the_paid_plan_until_renewal(client, fake_stores, subscription, user):
    downgrade = buy_plan(fake_stores, subscription.store, user, Plan.SIGNALS)

    entitlement = submit_purchase(client, fake_stores, downgrade).json()["entitlement"]

    assert (entitlement["plan"], entitlement["renewalPlan"]) == ("trader", "signals")


def test_downgrade_applies_at_renewal(client, runtime, fake_stores, subscription, user):
    downgrade = buy_plan(fake_stores, subscription.store, user, Plan.SIGNALS)
    submit_purchase(client, fake_stores, downgrade)

    poll_stores_after(runtime, days=30)

    assert get_current_plan(client) == "signals"


def test_store_outage_at_renewal_keeps_the_plan(client, runtime, fake_stores, subscription):
    fake_stores.is_down = True

    poll_stores_after(runtime, days=30, hours=23)

    assert get_current_plan(client) == "trader"


def test_renewal_that_is_unconfirmed_for_a_day_runs_the_plan_change(
    runtime, session, task_queue, fake_stores, subscription
):
    task_queue.run_tasks(runtime)
    fake_stores.is_down = True

    poll_stores_after(runtime, days=31)

    assert session.scalar(select(AppliedPlan.plan)) == "none"


def test_lost_refresh_task_is_repeated(client, runtime, clock, task_queue, subscription):
    subscription.is_refunded = True
    clock.advance_time(days=1)
    enqueue_due_refreshes(runtime)
    task_queue.calls.clear()

    poll_stores_after(runtime, minutes=30)

    assert get_current_plan(client) == "none"


def test_polling_stops_60_days_after_expiry(runtime, session, subscription):
    subscription.renewal_product_id = None

    poll_stores_after(runtime, days=91)

    assert session.scalars(select(Entitlement.next_refresh_at)).all() == [None]
