from datetime import timedelta
from decimal import Decimal

import pytest

from sayso.event_log.models import LogEventKind
from tests.factories.event_log import create_event
from tests.factories.signals import create_candidate, create_signal
from tests.factories.trading import create_position
from tests.support.clock import START_TIME


@pytest.fixture
def signal(session, user, connection):
    candidate = create_candidate(session, reasoning="Volume is 2.4× usual.")
    return create_signal(session, user, connection, candidate=candidate)


def get_detail(client, event):
    return client.get(f"/events/{event.id}").json()


def test_timeline_lists_the_events_of_one_trade_oldest_first(client, session, user, signal):
    later_time = START_TIME + timedelta(minutes=1)
    event = create_event(session, user, signal_id=signal.id, summary="Approved", at=later_time)
    create_event(session, user, signal_id=signal.id, summary="Proposed")
    create_event(session, user, signal_id=create_signal(session, user, symbol="AMD").id)

    timeline = get_detail(client, event)["timeline"]

    assert [entry["summary"] for entry in timeline] == ["Proposed", "Approved"]


def test_detail_has_the_reasoning_of_its_signal(client, session, user, signal):
    event = create_event(session, user, signal_id=signal.id, kind=LogEventKind.BOUGHT)

    assert get_detail(client, event)["signal"]["reasoning"] == "Volume is 2.4× usual."


def test_detail_links_to_its_position(client, session, user, connection, signal):
    position = create_position(session, user, connection, signal=signal)
    event = create_event(session, user, signal_id=signal.id)

    assert get_detail(client, event)["positionId"] == str(position.id)


def test_realized_pl_sums_partial_exits(client, session, user, signal):
    event = create_event(session, user, signal_id=signal.id)
    for amount in ["12.50", "-20.00"]:
        create_event(session, user, signal_id=signal.id, realized_pl=Decimal(amount))

    assert get_detail(client, event)["realizedPl"] == "-7.50"


def test_trade_without_an_exit_has_no_realized_pl(client, session, user, signal):
    event = create_event(session, user, signal_id=signal.id)

    assert get_detail(client, event)["realizedPl"] is None


def test_event_without_a_signal_is_its_own_timeline(client, session, user):
    event = create_event(session, user, kind=LogEventKind.DISCONNECTED)
    create_event(session, user, kind=LogEventKind.DISCONNECTED)

    assert [entry["id"] for entry in get_detail(client, event)["timeline"]] == [event.id]
