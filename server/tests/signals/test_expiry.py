from sqlalchemy import select

from sayso.event_log.models import LogEvent
from sayso.signals.expiry import expire_overdue_signals, expire_signals
from sayso.signals.models import SignalState
from tests.factories.signals import create_signal
from tests.support.proposals import list_signal_symbols


def test_signal_stays_pending_for_five_minutes(runtime, session, user, clock):
    create_signal(session, user)
    clock.advance_time(minutes=4, seconds=59)

    expire_signals(runtime)

    assert list_signal_symbols(session, state="pending") == ["NVDA"]


def test_expiry_is_logged_once_at_the_deadline(runtime, session, user, clock):
    signal = create_signal(session, user)
    clock.advance_time(minutes=6)

    expire_signals(runtime)
    expire_signals(runtime)

    assert session.execute(select(LogEvent.summary, LogEvent.detail, LogEvent.at)).all() == [
        ("NVDA expired", "No decision within 5 minutes.", signal.expires_at)
    ]


def test_approved_signal_does_not_expire(runtime, session, user, clock):
    create_signal(session, user, state=SignalState.APPROVED)
    clock.advance_time(minutes=6)

    expire_signals(runtime)

    assert list_signal_symbols(session, state="approved") == ["NVDA"]


def test_expiry_stops_at_the_batch_size(session, user, clock):
    for symbol in ["AMD", "META", "NVDA"]:
        create_signal(session, user, symbol=symbol)
    clock.advance_time(minutes=6)

    assert expire_overdue_signals(session, clock.get_time(), max_count=2) == 2
