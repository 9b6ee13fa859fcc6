import pytest

from sayso.billing.models import AppliedPlan
from sayso.billing.plans import Plan
from sayso.core.trading_mode import TradingMode
from sayso.workflows.plan_change import handle_plan_change
from tests.factories.billing import grant_plan
from tests.factories.signals import create_signal
from tests.support.outbox import list_pushes, list_socket_events


def run_plan_change(runtime, session, user, previous_plan, current_plan):
    session.add(AppliedPlan(user_id=user.id, plan=previous_plan))
    grant_plan(session, user, current_plan)
    handle_plan_change(runtime, str(user.id))
    session.expire_all()


@pytest.mark.parametrize(
    ("mode", "current_plan", "expected_state"),
    [
        (TradingMode.LIVE, Plan.NONE, "expired"),
        (TradingMode.LIVE, Plan.SIGNALS, "expired"),
        (TradingMode.LIVE, Plan.TRADER, "pending"),
        (TradingMode.PAPER, Plan.NONE, "pending"),
    ],
)
def test_losing_live_trading_withdraws_live_signals_only(
    runtime, session, user, mode, current_plan, expected_state
):
    signal = create_signal(session, user, mode=mode)

    run_plan_change(runtime, session, user, Plan.TRADER_PRO, current_plan)

    assert signal.state == expected_state


def test_lapse_tells_the_user_what_ends_and_what_continues(runtime, session, user):
    run_plan_change(runtime, session, user, Plan.TRADER_PRO, Plan.NONE)

    [push] = list_pushes(session)
    assert (push.category, push.title) == ("protection", "Your Trader Pro plan has ended")
    assert push.body == (
        "You’re now on Free. New live trades are off. Stops no longer rise with the price. "
        "Open positions keep their current stops, and you can still close them."
    )


def test_repeated_task_tells_the_user_once(runtime, session, user):
    run_plan_change(runtime, session, user, Plan.TRADER, Plan.NONE)

    handle_plan_change(runtime, str(user.id))

    assert len(list_pushes(session)) == 1


def test_upgrade_updates_the_app_without_a_push(runtime, session, user):
    run_plan_change(runtime, session, user, Plan.NONE, Plan.TRADER)

    assert [event.event_name for event in list_socket_events(session)] == ["account:update"]
    assert list_pushes(session) == []
