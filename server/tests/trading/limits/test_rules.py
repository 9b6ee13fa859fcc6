"""Each rule is checked where users meet it: fan-out, the empty Signals screen and approval."""

from datetime import timedelta
from decimal import Decimal

import pytest

from sayso.billing.plans import Plan
from sayso.broker.models import ConnectionStatus
from sayso.core.trading_mode import TradingMode
from sayso.signals.models import SignalState
from sayso.trading.limits.checks import find_approval_block
from sayso.trading.limits.halt import set_buying_halted
from sayso.trading.limits.user_limits import Schedule
from tests.factories.billing import grant_plan
from tests.factories.broker import create_connection
from tests.factories.limits import set_limits
from tests.factories.scanning import create_scan
from tests.factories.signals import create_signal
from tests.factories.trading import create_closed_position, create_entry_order, create_position
from tests.support.clock import START_TIME
from tests.support.proposals import fan_out_candidate, list_signals


@pytest.fixture
def get_block_reason(runtime, session, client, clock, fake_broker):
    """Fan out TSLA. Return the reason on the Signals screen, or None if it was proposed."""

    def fan_out_and_read_reason(**overrides):
        create_scan(session, clock.get_time())
        candidate = fan_out_candidate(runtime, session, symbol="TSLA", **overrides)
        reason = client.get("/signals").json()["emptyReason"]
        assert len(list_signals(session, candidate_id=candidate.id)) == (0 if reason else 1)
        return reason

    return fan_out_and_read_reason


def test_pause_withholds_proposals(session, user, get_block_reason):
    set_limits(session, user, is_paused=True)

    assert get_block_reason()["code"] == "paused"


def test_operator_halt_withholds_proposals(session, get_block_reason):
    set_buying_halted(session, True)

    assert get_block_reason()["code"] == "buying_halted"


def test_proposals_resume_when_the_halt_is_lifted(session, get_block_reason):
    set_buying_halted(session, True)
    set_buying_halted(session, False)

    assert get_block_reason() is None


def test_default_limit_is_eight_open_positions(session, user, connection, get_block_reason):
    for symbol in "ABCDEFGH":
        create_position(session, user, connection, symbol=symbol)

    assert get_block_reason() == {
        "code": "position_limit",
        "message": "You have reached your limit of 8 open positions. Close one or raise the limit.",
    }


def test_seven_open_positions_leave_room(session, user, connection, get_block_reason):
    grant_plan(session, user, Plan.SIGNALS)
    for symbol in "ABCDEFG":
        create_position(session, user, connection, symbol=symbol)

    assert get_block_reason() is None


def test_buy_in_flight_counts_as_a_position(session, user, connection, get_block_reason):
    set_limits(session, user, max_open_positions=1)
    signal = create_signal(session, user, connection, state=SignalState.APPROVED)
    create_entry_order(session, signal)

    assert get_block_reason()["code"] == "position_limit"


def test_loss_of_two_percent_withholds_proposals(session, user, connection, get_block_reason):
    create_closed_position(session, user, connection, -2000)

    assert get_block_reason() == {
        "code": "daily_loss_limit",
        "message": "Today’s losses reached your daily limit of $2,000.00. "
        "Proposals resume on the next trading day.",
    }


def test_loss_below_the_limit_withholds_nothing(session, user, connection, get_block_reason):
    create_closed_position(session, user, connection, "-1999.99")

    assert get_block_reason() is None


def test_later_gain_does_not_end_the_loss_pause(session, user, connection, get_block_reason):
    create_closed_position(
        session, user, connection, -2000, closed_at=START_TIME - timedelta(minutes=10)
    )
    create_closed_position(session, user, connection, 3000, symbol="AMD")

    assert get_block_reason()["code"] == "daily_loss_limit"


def test_loss_pause_ends_on_the_next_day(session, user, connection, clock, get_block_reason):
    create_closed_position(session, user, connection, -2000)
    clock.advance_time(days=1)

    assert get_block_reason() is None


def test_loss_in_the_other_mode_withholds_nothing(
    runtime, session, fake_broker, user, connection, get_block_reason
):
    live_connection = create_connection(runtime, fake_broker, user, TradingMode.LIVE)
    create_closed_position(session, user, live_connection, -5000)

    assert get_block_reason() is None


def test_spent_quota_withholds_proposals(session, user, get_block_reason):
    for symbol in ["AAPL", "AMD", "NVDA"]:
        create_signal(session, user, symbol=symbol, state=SignalState.SKIPPED)

    assert get_block_reason()["code"] == "quota_reached"


def test_expired_token_withholds_proposals(connection, get_block_reason):
    connection.status = ConnectionStatus.ERROR

    assert get_block_reason()["code"] == "reconnect_required"


def test_live_mode_without_a_plan_gets_no_proposals(session, user, get_block_reason):
    user.active_mode = TradingMode.LIVE

    assert get_block_reason()["code"] == "live_trading_locked"


# The clock shows 10:30 in New York, 16:30 in Berlin and 00:30 in Tokyo.
@pytest.mark.parametrize(
    "schedule",
    [
        pytest.param(Schedule(16 * 60 + 30, 18 * 60, "Europe/Berlin"), id="at_the_start"),
        pytest.param(Schedule(23 * 60, 60, "Asia/Tokyo"), id="across_midnight"),
    ],
)
def test_proposal_arrives_inside_the_schedule(session, user, get_block_reason, schedule):
    set_limits(session, user, schedule=schedule)

    assert get_block_reason() is None


@pytest.mark.parametrize(
    "schedule",
    [
        pytest.param(Schedule(10 * 60, 16 * 60 + 30, "Europe/Berlin"), id="at_the_end"),
        pytest.param(Schedule(23 * 60, 0, "Asia/Tokyo"), id="after_midnight"),
    ],
)
def test_no_proposal_arrives_outside_the_schedule(session, user, get_block_reason, schedule):
    set_limits(session, user, schedule=schedule)

    assert get_block_reason()["code"] == "outside_schedule"


def test_muted_symbol_is_not_proposed(session, user, get_block_reason):
    set_limits(session, user, muted_symbols=frozenset({"TSLA"}))

    assert get_block_reason()["message"] == "The engine found TSLA, which you have muted."


def test_symbol_held_outside_the_app_is_not_proposed(connection, get_block_reason):
    connection.occupied_symbols = ["TSLA"]

    assert get_block_reason()["code"] == "symbol_held"


def test_symbol_bought_through_the_app_is_not_proposed(
    session, user, connection, clock, get_block_reason
):
    create_position(session, user, connection, symbol="TSLA")
    clock.advance_time(days=1)

    assert get_block_reason()["code"] == "symbol_held"


@pytest.mark.parametrize(
    ("equity", "buying_power", "stop_price", "expected_cause"),
    [
        (900, 900, 96, "is more than 10% of your equity"),
        (5000, 80, 96, "is more than your buying power of $80.00"),
        (1000, 1000, 85, "would risk more than 1% of your equity"),
    ],
)
def test_share_above_the_size_rule_is_not_proposed(
    connection, get_block_reason, equity, buying_power, stop_price, expected_cause
):
    connection.equity, connection.buying_power = equity, buying_power

    assert get_block_reason(stop_price=Decimal(stop_price)) == {
        "code": "share_too_expensive",
        "message": f"The engine found TSLA, but one share at $100.00 {expected_cause}.",
    }


def test_pause_blocks_the_approval_of_a_pending_signal(session, user, connection):
    signal = create_signal(session, user, connection)
    set_limits(session, user, is_paused=True)

    assert find_approval_block(session, signal, START_TIME).code == "paused"


def test_last_signal_of_the_quota_can_be_approved(session, user, connection):
    signals = [create_signal(session, user, connection, symbol=symbol) for symbol in "ABC"]

    assert find_approval_block(session, signals[-1], START_TIME) is None


def test_signal_can_be_approved_after_the_schedule_ends(session, user, connection):
    signal = create_signal(session, user, connection)
    set_limits(session, user, schedule=Schedule(9 * 60, 10 * 60, "America/New_York"))

    assert find_approval_block(session, signal, START_TIME) is None
