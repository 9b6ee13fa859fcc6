from sqlalchemy import select

from sayso.event_log.models import LogEvent
from sayso.seasons.activity import get_total_xp
from sayso.signals.decisions import record_decision
from sayso.signals.models import SignalState
from tests.factories.signals import create_signal
from tests.factories.users import create_user
from tests.support.clock import START_TIME


def list_event_lines(session):
    return session.execute(select(LogEvent.type, LogEvent.summary, LogEvent.detail)).all()


def test_skip_returns_the_skipped_signal(client, session, user):
    signal = create_signal(session, user)

    response = client.post(f"/signals/{signal.id}/skip")

    assert response.json() == {"id": str(signal.id), "state": "skipped", "reason": None, "qty": 10}


def test_repeated_skip_logs_one_decision(client, session, user):
    signal = create_signal(session, user)

    client.post(f"/signals/{signal.id}/skip")
    response = client.post(f"/signals/{signal.id}/skip")

    assert response.json()["state"] == "skipped"
    assert list_event_lines(session) == [("decision", "Skipped NVDA", "10 shares at about $100.00")]


def test_skip_earns_five_xp(client, session, user):
    signal = create_signal(session, user)

    client.post(f"/signals/{signal.id}/skip")

    assert get_total_xp(session, user.id) == 5


def test_late_skip_expires_the_signal_and_earns_nothing(client, session, user, clock):
    signal = create_signal(session, user)
    clock.advance_time(minutes=5)

    response = client.post(f"/signals/{signal.id}/skip")

    assert response.json()["state"] == "expired"
    assert get_total_xp(session, user.id) == 0


def test_approved_signal_cannot_be_skipped(client, session, user):
    signal = create_signal(session, user, state=SignalState.APPROVED)

    assert client.post(f"/signals/{signal.id}/skip").status_code == 409


def test_signal_of_another_user_cannot_be_skipped(client, session):
    signal = create_signal(session, create_user(session))

    assert client.post(f"/signals/{signal.id}/skip").status_code == 404


def test_decision_stores_a_reduced_quantity(session, user):
    signal = create_signal(session, user, qty=10)

    assert record_decision(session, signal, SignalState.APPROVED, START_TIME, qty=1)
    assert list_event_lines(session) == [("decision", "Approved NVDA", "1 share at about $100.00")]


def test_decision_never_raises_the_quantity(session, user):
    signal = create_signal(session, user, qty=10)

    assert not record_decision(session, signal, SignalState.APPROVED, START_TIME, qty=11)


def test_signal_from_check_again_shares_the_xp_of_its_source(session, user):
    source = create_signal(session, user)
    repeated_signal = create_signal(session, user, source_signal_id=source.id)

    record_decision(session, source, SignalState.SKIPPED, START_TIME)
    record_decision(session, repeated_signal, SignalState.SKIPPED, START_TIME)

    assert get_total_xp(session, user.id) == 5
