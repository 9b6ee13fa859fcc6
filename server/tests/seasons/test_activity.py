import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from sayso.seasons.activity import award_decision_xp, get_total_xp


def award_decision(runtime, user, signal_id=None):
    with runtime.session_factory.begin() as session:
        award_decision_xp(session, user.id, signal_id or uuid.uuid4(), runtime.clock.get_time())


def report_activity(client, kind):
    return client.post("/activity", json={"kind": kind})


def get_task(client, kind):
    return next(task for task in client.get("/daily-tasks").json()["tasks"] if task["kind"] == kind)


def test_day_starts_with_four_open_tasks(client):
    assert client.get("/daily-tasks").json()["tasks"] == [
        {"kind": "open_app", "target": 1, "progress": 0, "xpReward": 10, "done": False},
        {"kind": "review_signal", "target": 3, "progress": 0, "xpReward": 10, "done": False},
        {"kind": "check_positions", "target": 1, "progress": 0, "xpReward": 10, "done": False},
        {"kind": "share_day", "target": 1, "progress": 0, "xpReward": 10, "done": False},
    ]


@pytest.mark.parametrize(("decision_count", "expected_xp"), [(1, 5), (2, 10), (3, 25), (4, 30)])
def test_each_decision_earns_5_xp_and_the_third_10_more(
    runtime, session, user, decision_count, expected_xp
):
    for _ in range(decision_count):
        award_decision(runtime, user)

    assert get_total_xp(session, user.id) == expected_xp


@pytest.mark.parametrize(("decision_count", "expected"), [(2, (2, False)), (4, (3, True))])
def test_review_task_counts_decisions_up_to_its_target(
    client, runtime, user, decision_count, expected
):
    for _ in range(decision_count):
        award_decision(runtime, user)

    task = get_task(client, "review_signal")
    assert (task["progress"], task["done"]) == expected


def test_retried_decision_earns_nothing_more(runtime, session, user):
    signal_id = uuid.uuid4()
    award_decision(runtime, user, signal_id)

    award_decision(runtime, user, signal_id)

    assert get_total_xp(session, user.id) == 5


def test_concurrent_decisions_complete_the_review_task_once(runtime, session, user):
    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda _: award_decision(runtime, user), range(6)))

    assert get_total_xp(session, user.id) == 40


@pytest.mark.parametrize(
    ("kind", "expected_xp"), [("open_app", 12), ("check_positions", 10), ("share_day", 10)]
)
def test_activity_earns_xp_once_a_day(client, kind, expected_xp):
    report_activity(client, kind)

    assert report_activity(client, kind).json()["xpEarned"] == expected_xp


def test_app_cannot_report_the_review_task(client):
    assert report_activity(client, "review_signal").status_code == 422


@pytest.mark.parametrize(("utc_hour", "expected_done"), [(4, True), (5, False)])
def test_tasks_reset_at_midnight_in_new_york(client, clock, utc_hour, expected_done):
    report_activity(client, "open_app")

    clock.set_time(datetime(2027, 1, 13, utc_hour, tzinfo=UTC))

    assert get_task(client, "open_app")["done"] == expected_done


def test_total_xp_spans_seasons(runtime, session, clock, user):
    award_decision(runtime, user)
    clock.advance_time(days=90)

    award_decision(runtime, user)

    assert get_total_xp(session, user.id) == 10
