from decimal import Decimal

import pytest
from sqlalchemy import select

from sayso.billing.plans import Plan
from sayso.broker.models import ConnectionStatus
from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEvent
from sayso.scanning.fan_out import propose_recent_candidates
from sayso.signals.models import SignalState
from tests.factories.billing import grant_plan
from tests.factories.broker import create_connection
from tests.factories.signals import create_candidate, create_signal
from tests.factories.trading import create_entry_order
from tests.factories.users import create_user
from tests.support.outbox import list_pushes, list_socket_events
from tests.support.proposals import fan_out_candidate, list_signal_symbols, list_signals

pytestmark = pytest.mark.usefixtures("fake_broker")


def test_signal_is_sized_for_the_users_account(runtime, session, fake_broker, user):
    connection = create_connection(runtime, fake_broker, user, cash=25_000)

    fan_out_candidate(runtime, session, entry_price=Decimal("187.42"), stop_price=Decimal("180.9"))

    [signal] = list_signals(session)
    assert (signal.qty, signal.connection_id, signal.state) == (13, connection.id, "pending")


def test_push_shows_symbol_size_entry_stop_and_reasoning(runtime, session, connection):
    fan_out_candidate(runtime, session)

    [push] = list_pushes(session)
    assert push.title == "Paper · Buy 100 NVDA at ~$100.00?"
    assert push.body == (
        "Stop $96.00. Broke above its opening-range high of $99.60 on 2.4× its usual volume."
    )


def test_push_opens_the_signal_and_expires_with_it(runtime, session, connection):
    fan_out_candidate(runtime, session)

    [push], [signal] = list_pushes(session), list_signals(session)
    assert (push.type, push.ref_id, push.expires_at) == ("signal", signal.id, signal.expires_at)


def test_signal_is_announced_on_the_socket(runtime, session, connection):
    fan_out_candidate(runtime, session)

    [event], [signal] = list_socket_events(session), list_signals(session)
    assert (event.event_name, event.payload["signalId"]) == ("signal:new", str(signal.id))


def test_signal_is_logged(runtime, session, connection):
    fan_out_candidate(runtime, session)

    assert session.execute(select(LogEvent.type, LogEvent.summary, LogEvent.detail)).all() == [
        ("signal", "Proposed NVDA", "High-volume breakout")
    ]


def test_fan_out_calls_no_brokerage(runtime, session, fake_broker, connection):
    fan_out_candidate(runtime, session)

    assert fake_broker.find_requests("brokerage") == []


def test_disconnected_user_gets_a_sample_signal(runtime, session, fake_broker, user):
    create_connection(runtime, fake_broker, user, cash=5000, status=ConnectionStatus.REVOKED)

    fan_out_candidate(runtime, session)

    [signal], [push] = list_signals(session), list_pushes(session)
    assert (signal.connection_id, push.title) == (None, "Sample · Buy 100 NVDA at ~$100.00?")


def test_only_the_active_mode_gets_a_signal(runtime, session, fake_broker):
    user = create_user(session, active_mode=TradingMode.LIVE)
    grant_plan(session, user, Plan.TRADER)
    create_connection(runtime, fake_broker, user, TradingMode.PAPER)
    live_connection = create_connection(runtime, fake_broker, user, TradingMode.LIVE)

    fan_out_candidate(runtime, session)

    [signal] = list_signals(session)
    assert (signal.mode, signal.connection_id) == ("live", live_connection.id)


def test_buy_in_flight_reduces_buying_power(runtime, session, fake_broker, user):
    connection = create_connection(runtime, fake_broker, user, buying_power=1500)
    signal = create_signal(session, user, connection, symbol="AMD", state=SignalState.APPROVED)
    create_entry_order(session, signal)

    fan_out_candidate(runtime, session, symbol="NVDA")

    assert list_signals(session, symbol="NVDA")[0].qty == 5


def test_last_of_the_free_quota_goes_to_the_best_candidate(runtime, session, clock, connection):
    fan_out_candidate(runtime, session, symbol="AAPL")
    fan_out_candidate(runtime, session, symbol="AMD")
    clock.advance_time(minutes=1)
    create_candidate(session, clock.get_time(), symbol="META", confidence=0.48)

    fan_out_candidate(runtime, session, symbol="TSLA", confidence=0.55)

    assert list_signal_symbols(session) == ["AAPL", "AMD", "TSLA"]


def test_free_quota_resets_on_the_next_day(runtime, session, clock, connection):
    for symbol in ["AAPL", "AMD", "NVDA"]:
        fan_out_candidate(runtime, session, symbol=symbol)
    clock.advance_time(days=1)

    fan_out_candidate(runtime, session, symbol="NVDA")

    assert list_signal_symbols(session) == ["AAPL", "AMD", "NVDA", "NVDA"]


def test_paid_plan_has_no_quota(runtime, session, user):
    grant_plan(session, user, Plan.SIGNALS)

    for symbol in ["AAPL", "AMD", "META", "NVDA"]:
        fan_out_candidate(runtime, session, symbol=symbol)

    assert list_signal_symbols(session) == ["AAPL", "AMD", "META", "NVDA"]


def test_sample_signals_are_proposed_again_after_connecting(runtime, session, fake_broker, user):
    for symbol in ["AAPL", "AMD", "NVDA"]:
        fan_out_candidate(runtime, session, symbol=symbol)
    connection = create_connection(runtime, fake_broker, user)

    propose_recent_candidates(runtime, user.id)

    assert list_signal_symbols(session, connection_id=connection.id) == ["AAPL", "AMD", "NVDA"]


def test_candidate_older_than_five_minutes_is_not_proposed(runtime, session, clock, user):
    create_candidate(session, symbol="AMD")
    clock.advance_time(minutes=1)
    create_candidate(session, clock.get_time(), symbol="NVDA")
    clock.advance_time(minutes=4)

    propose_recent_candidates(runtime, user.id)

    assert list_signal_symbols(session) == ["NVDA"]


def test_recent_candidate_is_not_proposed_in_the_last_15_minutes(runtime, session, clock, user):
    clock.advance_time(hours=5, minutes=14)
    create_candidate(session, clock.get_time())
    clock.advance_time(minutes=1)

    propose_recent_candidates(runtime, user.id)

    assert list_signals(session) == []


def test_result_of_check_again_is_not_proposed_to_others(runtime, session, user):
    create_candidate(session, is_recheck=True)

    propose_recent_candidates(runtime, user.id)

    assert list_signals(session) == []
