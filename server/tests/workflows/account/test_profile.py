import pytest
from sqlalchemy import select

from sayso.billing.plans import Plan
from sayso.users.models import AuthSession
from tests.factories.billing import grant_plan
from tests.factories.users import create_device, create_user


def list_devices(session):
    columns = AuthSession.user_id, AuthSession.push_token, AuthSession.push_platform
    return session.execute(select(*columns).where(AuthSession.push_token.is_not(None))).all()


def test_record_lists_the_capabilities_of_the_plan(client, session, user):
    grant_plan(session, user, Plan.TRADER)

    assert client.get("/me").json()["capabilities"] == {
        "dailySignalLimit": None,
        "liveTrading": True,
        "trailing": False,
        "historyExport": False,
    }


def test_record_lists_only_configured_push_platforms(client, fake_push, settings):
    settings.apns_private_key = None

    assert client.get("/me").json()["pushPlatforms"] == ["android"]


@pytest.mark.parametrize("toggle", ["notificationsOn", "tradeAlertsOn", "defaultProtectiveExits"])
def test_update_changes_only_the_sent_toggle(client, toggle):
    initial_record = client.get("/me").json()

    client.patch("/me", json={toggle: False})

    assert client.get("/me").json() == initial_record | {toggle: False}


def test_user_can_change_the_case_of_their_own_name(client):
    assert client.patch("/me", json={"displayName": " ADA "}).json()["displayName"] == "ADA"


def test_name_of_another_user_is_refused(client, session):
    create_user(session, display_name="Straße")

    response = client.patch("/me", json={"displayName": "STRASSE"})

    assert (response.status_code, response.json()["code"]) == (409, "display_name_taken")


def test_push_token_moves_from_the_previous_user_of_the_phone(client, session, user):
    create_device(session, create_user(session), "a1b2c3")

    client.patch("/me", json={"pushToken": "a1b2c3", "platform": "ios"})

    assert list_devices(session) == [(user.id, "a1b2c3", "ios")]


def test_repeated_registration_keeps_the_push_token(client, session, user):
    for _ in range(2):
        client.patch("/me", json={"pushToken": "a1b2c3", "platform": "ios"})

    assert list_devices(session) == [(user.id, "a1b2c3", "ios")]


@pytest.mark.parametrize(
    "body",
    [
        {"pushToken": "a1b2c3"},
        {"pushToken": "a1/b2", "platform": "ios"},
        {"plan": "traderPro"},
        {"emailVerified": True},
    ],
)
def test_invalid_update_is_refused(client, body):
    assert client.patch("/me", json=body).status_code == 422
