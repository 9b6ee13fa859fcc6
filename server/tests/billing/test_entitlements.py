from datetime import timedelta

import pytest

from sayso.billing.entitlements import get_plan, get_plans
from sayso.billing.live_access import find_live_trading_block
from sayso.billing.plans import Plan
from tests.factories.billing import grant_plan
from tests.factories.users import create_user
from tests.support.clock import START_TIME
from tests.support.queries import record_statements


def test_user_without_entitlement_has_no_plan(session, user):
    assert get_plan(session, user.id, START_TIME) == "none"


def test_plan_ends_at_its_expiry(session, user):
    expires_at = START_TIME + timedelta(days=1)
    grant_plan(session, user, Plan.TRADER, expires_at)

    assert get_plan(session, user.id, expires_at - timedelta(seconds=1)) == "trader"
    assert get_plan(session, user.id, expires_at) == "none"


def test_plans_of_many_users_take_one_query(runtime, session, user):
    free_user = create_user(session)
    grant_plan(session, user, Plan.SIGNALS)

    with record_statements(runtime.engine) as statements:
        plans = get_plans(session, [user.id, free_user.id], START_TIME)

    assert plans == {user.id: "signals", free_user.id: "none"}
    assert len(statements) == 1


@pytest.mark.parametrize(
    ("is_enabled", "plan", "is_email_verified", "expected_code"),
    [
        (False, Plan.TRADER_PRO, True, "live_trading_unavailable"),
        (True, Plan.NONE, True, "plan_required"),
        (True, Plan.SIGNALS, True, "plan_required"),
        (True, Plan.TRADER, False, "email_verification_required"),
    ],
)
def test_live_trading_is_blocked(settings, is_enabled, plan, is_email_verified, expected_code):
    settings.live_trading_enabled = is_enabled

    assert find_live_trading_block(settings, plan, is_email_verified).code == expected_code


@pytest.mark.parametrize("plan", [Plan.TRADER, Plan.TRADER_PRO])
def test_live_trading_is_allowed_with_plan_and_verified_email(settings, plan):
    assert find_live_trading_block(settings, plan, is_email_verified=True) is None


def test_overview_lists_what_each_plan_allows(client):
    offers = client.get("/plans").json()["offers"]

    assert [(offer["plan"], *offer["capabilities"].values()) for offer in offers] == [
        ("signals", None, False, False, False),
        ("trader", None, True, False, False),
        ("traderPro", None, True, True, True),
    ]


def test_overview_names_unconfigured_stores(client):
    assert client.get("/plans").json()["unavailableStores"] == ["app_store", "play_store"]
