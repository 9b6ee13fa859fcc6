from itertools import product

from sayso.signals.models import Signal, SignalState
from sayso.signals.transitions import transition_signals
from tests.factories.signals import create_signal
from tests.support.clock import START_TIME
from tests.support.outbox import list_socket_events


def transition_signal(session, signal, new_state, **column_values):
    is_signal = Signal.id == signal.id
    return transition_signals(session, is_signal, new_state, START_TIME, **column_values)


def test_only_the_listed_transitions_succeed(session, user):
    signal = create_signal(session, user)
    successful_transitions = set()

    for source, target in product(SignalState, set(SignalState) - {SignalState.PENDING}):
        signal.state = source
        if transition_signal(session, signal, target):
            successful_transitions.add((source, target))

    assert successful_transitions == {
        ("pending", "approved"),
        ("pending", "skipped"),
        ("pending", "expired"),
        ("approved", "filled"),
        ("approved", "rejected"),
        ("rejected", "filled"),
    }


def test_transition_announces_the_new_state_and_reason(session, user):
    signal = create_signal(session, user, state=SignalState.APPROVED)

    transition_signal(session, signal, SignalState.REJECTED, reason="NVDA is halted.")

    [event] = list_socket_events(session)
    assert event.event_name == "signal:update"
    assert (event.payload["state"], event.payload["reason"]) == ("rejected", "NVDA is halted.")


def test_transition_uses_the_stored_state_and_not_the_loaded_one(runtime, session, user):
    signal = create_signal(session, user)
    with runtime.session_factory.begin() as other_session:
        transition_signal(other_session, signal, SignalState.SKIPPED)

    assert not transition_signal(session, signal, SignalState.APPROVED)
