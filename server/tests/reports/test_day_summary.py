from datetime import timedelta

import pytest

from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEventKind
from tests.factories.event_log import create_event, create_events
from tests.support.clock import START_TIME


def test_day_summary_holds_activity_and_mode_only(client, session, user):
    create_events(session, user, 2, kind=LogEventKind.APPROVED)
    create_events(session, user, 3, kind=LogEventKind.SKIPPED)
    client.post("/activity", json={"kind": "open_app"})

    assert client.get("/day-summary").json() == {
        "date": "2027-01-12",
        "mode": "paper",
        "approvedCount": 2,
        "skippedCount": 3,
        "completedTaskCount": 1,
        "taskCount": 4,
        "xpEarned": 12,
        "seasonName": "Winter Season",
        "ownEntry": {"rank": 1, "displayName": "Ada", "xp": 12, "badge": None},
    }


@pytest.mark.parametrize(
    "overrides", [{"at": START_TIME - timedelta(days=1)}, {"mode": TradingMode.LIVE}]
)
def test_decision_of_another_day_or_mode_is_not_counted(client, session, user, overrides):
    create_event(session, user, kind=LogEventKind.APPROVED, **overrides)

    assert client.get("/day-summary").json()["approvedCount"] == 0
