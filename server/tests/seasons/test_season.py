from datetime import datetime

import pytest

from sayso.seasons.calendar import get_season
from sayso.seasons.rewards import find_highest_badge
from tests.factories.seasons import create_season_score


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2027-04-01T03:59:59Z", ("2027-Q1", "Winter Season", "2027-03-31")),
        ("2027-04-01T04:00:00Z", ("2027-Q2", "Spring Season", "2027-06-30")),
        ("2028-01-01T04:59:59Z", ("2027-Q4", "Fall Season", "2027-12-31")),
        ("2028-01-01T05:00:00Z", ("2028-Q1", "Winter Season", "2028-03-31")),
    ],
)
def test_season_is_the_calendar_quarter_in_new_york(timestamp, expected):
    season = get_season(datetime.fromisoformat(timestamp))

    assert (season.id, season.name, str(season.last_day)) == expected


def test_new_season_starts_at_zero_xp(client, session, clock, user):
    create_season_score(session, user, 640)

    clock.advance_time(days=80)

    assert client.get("/season").json()["ownEntry"]["xp"] == 0


def test_tier_unlocks_at_exactly_its_xp(client, session, user):
    create_season_score(session, user, 250)

    tiers = client.get("/season").json()["tiers"]

    assert [tier["reward"] for tier in tiers if tier["isUnlocked"]] == [
        "Bronze badge",
        "Dusk story card",
    ]


@pytest.mark.parametrize(
    ("xp", "expected_badge"), [(99, None), (100, "bronze"), (750, "silver"), (9000, "gold")]
)
def test_badge_is_the_highest_one_unlocked(xp, expected_badge):
    assert find_highest_badge(xp) == expected_badge
