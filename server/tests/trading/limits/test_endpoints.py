import pytest

from tests.factories.limits import set_limits
from tests.factories.trading import create_closed_position, create_position
from tests.factories.users import create_user

DEFAULT_LIMITS = {
    "isPaused": False,
    "maxOpenPositions": 8,
    "dailyLossFraction": 0.02,
    "schedule": None,
    "mutedSymbols": [],
}


def update_limits(client, **changes):
    return client.patch("/limits", json=changes)


def build_schedule(start_hour, end_hour, time_zone="America/New_York"):
    return {"startMinute": start_hour * 60, "endMinute": end_hour * 60, "timeZone": time_zone}


def test_new_user_has_the_default_limits(client, session):
    set_limits(session, create_user(session), is_paused=True)

    assert client.get("/limits").json()["limits"] == DEFAULT_LIMITS


def test_saved_limits_are_read_back(client):
    limits = {
        "isPaused": True,
        "maxOpenPositions": 3,
        "dailyLossFraction": 0.035,
        "schedule": build_schedule(0, 2, "Asia/Tokyo"),
        "mutedSymbols": ["AMD", "TSLA"],
    }
    update_limits(client, maxOpenPositions=5)

    update_limits(client, **limits)

    assert client.get("/limits").json()["limits"] == limits


def test_update_keeps_the_limits_that_it_does_not_name(client):
    update_limits(client, isPaused=True, schedule=build_schedule(12, 13))

    limits = update_limits(client, maxOpenPositions=3).json()["limits"]

    assert (limits["isPaused"], limits["schedule"]) == (True, build_schedule(12, 13))


def test_null_removes_the_schedule(client):
    update_limits(client, schedule=build_schedule(12, 13))

    assert update_limits(client, schedule=None).json()["limits"]["schedule"] is None


def test_reply_names_the_limit_that_now_withholds_proposals(client):
    assert update_limits(client, isPaused=True).json()["block"]["code"] == "paused"


def test_usage_shows_open_positions_and_the_loss_of_the_day(client, session, user, connection):
    create_position(session, user, connection, symbol="AMD")
    create_closed_position(session, user, connection, "-40.50")

    assert client.get("/limits").json()["usage"] == {
        "mode": "paper",
        "openPositionCount": 1,
        "lossToday": "40.50",
        "dailyLossLimit": "2000.00",
    }


def test_user_without_a_brokerage_has_no_usage(client):
    assert client.get("/limits").json()["usage"] is None


def test_muted_symbols_are_normalized(client):
    response = update_limits(client, mutedSymbols=[" tsla ", "$TSLA", "amd"])

    assert response.json()["limits"]["mutedSymbols"] == ["AMD", "TSLA"]


def test_muting_a_symbol_that_is_not_scanned_names_it(client):
    response = update_limits(client, mutedSymbols=["TESLA"])

    assert response.status_code == 422
    assert "Sayso doesn’t scan “TESLA”" in response.text


def test_muted_symbol_that_left_the_universe_is_omitted(client, settings):
    update_limits(client, mutedSymbols=["AMD", "TSLA"])
    settings.scan_symbols = "amd, nvda"

    assert client.get("/limits").json()["limits"]["mutedSymbols"] == ["AMD"]


@pytest.mark.parametrize(
    "changes",
    [
        pytest.param({"maxOpenPositions": 0}, id="no_positions"),
        pytest.param({"dailyLossFraction": 2}, id="percent_in_place_of_fraction"),
        pytest.param({"mutedSymbols": ["A\x00"]}, id="nul_in_symbol"),
        pytest.param({"schedule": build_schedule(12, 13, "Mars/Olympus")}, id="unknown_time_zone"),
        pytest.param({"schedule": build_schedule(12, 12)}, id="empty_schedule"),
        pytest.param({"schedule": build_schedule(18, 22)}, id="schedule_after_the_close"),
    ],
)
def test_invalid_update_is_refused_and_changes_nothing(client, changes):
    response = update_limits(client, isPaused=True, **changes)

    assert response.status_code == 422
    assert client.get("/limits").json()["limits"] == DEFAULT_LIMITS
