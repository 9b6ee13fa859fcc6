from datetime import timedelta

import pytest

from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEventKind
from tests.factories.event_log import create_event, create_events
from tests.factories.users import create_user
from tests.support.clock import START_TIME


def list_summaries(client, **params):
    return [event["summary"] for event in client.get("/events", params=params).json()["events"]]


def test_events_are_listed_newest_first(client, session, user):
    create_event(session, user, summary="newer", at=START_TIME + timedelta(minutes=1))
    create_event(session, user, summary="older", kind=LogEventKind.SOLD)

    assert list_summaries(client) == ["newer", "older"]


@pytest.mark.parametrize(
    ("event_filter", "expected_types"),
    [
        ("signals", {"signal", "decision"}),
        ("fills", {"order", "fill"}),
        ("exits", {"exit", "stop_change"}),
        ("all", {"signal", "decision", "order", "fill", "exit", "stop_change", "disconnect"}),
    ],
)
def test_filter_selects_its_event_types(client, session, user, event_filter, expected_types):
    for kind in LogEventKind:
        create_event(session, user, kind=kind)

    events = client.get("/events", params={"filter": event_filter}).json()["events"]

    assert {event["type"] for event in events} == expected_types


def test_date_range_includes_its_start_and_excludes_its_end(client, session, user):
    for hour_offset in (-1, 0, 1):
        at = START_TIME + timedelta(hours=hour_offset)
        create_event(session, user, summary=str(hour_offset), at=at)

    time_range = {"from": "2027-01-13T00:30:00+09:00", "to": "2027-01-13T01:30:00+09:00"}

    assert list_summaries(client, **time_range) == ["0"]


def test_pages_hold_each_simultaneous_event_once(client, session, user):
    create_events(session, user, 70)

    first_page = client.get("/events").json()
    second_page = client.get("/events", params={"cursor": first_page["nextCursor"]}).json()

    event_ids = [event["id"] for event in first_page["events"] + second_page["events"]]
    assert (len(event_ids), len(set(event_ids))) == (70, 70)


def test_full_last_page_has_no_cursor(client, session, user):
    create_events(session, user, 50)

    assert client.get("/events").json()["nextCursor"] is None


def test_events_of_inactive_mode_are_not_listed(client, session, user):
    create_event(session, user, mode=TradingMode.LIVE)

    assert list_summaries(client) == []


def test_events_of_another_user_are_not_listed(client, session):
    create_event(session, create_user(session))

    assert list_summaries(client) == []


def test_date_outside_supported_years_is_refused(client):
    response = client.get("/events", params={"from": "0001-01-01T00:00:00+09:00"})

    assert response.json()["fields"] == {"from": "Choose a date between 1970 and 2200."}
