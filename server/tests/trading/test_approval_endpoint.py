from datetime import timedelta

import pytest

from sayso.billing.plans import Plan
from sayso.trading.limits.halt import set_buying_halted
from tests.factories.billing import grant_plan
from tests.factories.broker import create_connection
from tests.factories.signals import create_signal
from tests.factories.users import create_user


@pytest.fixture
def signal(driver):
    return driver.create_signal()


@pytest.fixture
def live_signal(runtime, session, fake_broker, user):
    user.active_mode = "live"
    grant_plan(session, user, Plan.TRADER)
    return create_signal(session, user, create_connection(runtime, fake_broker, user, "live"))


def post_approval(client, signal, **body):
    return client.post(f"/signals/{signal.id}/approve", json=body)


def get_error(response):
    return response.status_code, response.json()["code"]


def test_approval_returns_the_submitted_order(client, signal):
    assert post_approval(client, signal).json() == {
        "id": str(signal.id),
        "state": "approved",
        "reason": None,
        "qty": 10,
        "orderStatus": "submitted",
        "positionId": None,
    }


def test_approval_needs_no_body(client, signal):
    assert client.post(f"/signals/{signal.id}/approve").json()["state"] == "approved"


def test_repeated_approval_of_a_filled_signal_names_its_position(client, driver, position):
    outcome = post_approval(client, driver.get_signal()).json()

    assert (outcome["state"], outcome["positionId"]) == ("filled", str(position.id))


def test_reduced_quantity_is_what_gets_bought(client, signal, driver):
    post_approval(client, signal, qty=3)

    assert driver.get_held_qty() == 3


def test_quantity_above_the_proposal_is_refused(client, signal):
    assert get_error(post_approval(client, signal, qty=11)) == (422, "quantity_too_large")


@pytest.mark.parametrize(
    "body", [{"qty": 0}, {"qty": -1}, {"qty": 1.5}, {"qty": True}, {"quantity": 3}]
)
def test_malformed_quantity_buys_nothing(client, signal, driver, body):
    assert post_approval(client, signal, **body).status_code == 422
    assert driver.count_requests("writes") == 0


def test_overdue_signal_comes_back_expired(client, signal, clock):
    clock.advance_time(minutes=5)

    assert post_approval(client, signal).json()["state"] == "expired"


def test_skipped_signal_cannot_be_approved(client, signal):
    client.post(f"/signals/{signal.id}/skip")

    assert get_error(post_approval(client, signal)) == (409, "signal_already_decided")


def test_sample_signal_asks_for_a_brokerage(client, session, user):
    sample_signal = create_signal(session, user)

    assert get_error(post_approval(client, sample_signal)) == (409, "brokerage_not_connected")


def test_another_users_signal_is_not_found(client, session):
    other_signal = create_signal(session, create_user(session))

    assert get_error(post_approval(client, other_signal)) == (404, "signal_not_found")


def test_limit_reached_since_the_proposal_refuses_the_approval(client, signal, session):
    set_buying_halted(session, True)
    session.commit()

    assert get_error(post_approval(client, signal)) == (409, "buying_halted")


def test_live_approval_without_the_confirmation_is_refused(client, live_signal):
    assert get_error(post_approval(client, live_signal)) == (422, "live_confirmation_required")


def test_confirmed_live_approval_is_sent(client, live_signal):
    assert post_approval(client, live_signal, liveConfirmed=True).json()["state"] == "approved"


def test_lapsed_plan_refuses_a_live_approval(client, live_signal, session, user, clock):
    grant_plan(session, user, Plan.TRADER, expires_at=clock.get_time() - timedelta(seconds=1))

    response = post_approval(client, live_signal, liveConfirmed=True)

    assert get_error(response) == (403, "plan_required")


def test_approvals_are_limited_to_120_a_minute(client, signal):
    status_codes = [post_approval(client, signal).status_code for _ in range(121)]

    assert status_codes == [200] * 120 + [429]
