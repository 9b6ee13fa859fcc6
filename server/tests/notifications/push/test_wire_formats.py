import json

import pytest

from sayso.notifications.push.availability import list_unconfigured_push_services
from sayso.notifications.push.delivery import deliver_pushes
from sayso.users.models import PushPlatform
from tests.factories.notifications import SIGNAL_ID, create_pushes
from tests.factories.users import create_device
from tests.support.outbox import list_pushes

ALERT = {"title": "Buy 13 NVDA", "body": "Entry $187.42, stop $180.10."}


def test_apns_payload_carries_the_target_under_body(runtime, session, user, fake_push):
    create_device(session, user)
    create_pushes(session, user)

    deliver_pushes(runtime)

    assert json.loads(fake_push.pushes[0].request.content) == {
        "aps": {
            "alert": ALERT,
            "sound": "default",
            "thread-id": "proposal",
            "interruption-level": "time-sensitive",
        },
        "body": {"type": "signal", "refId": str(SIGNAL_ID)},
    }


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("apns-topic", "app.sayso.mobile"),
        ("apns-push-type", "alert"),
        ("apns-priority", "10"),
        ("apns-expiration", "1799768100"),
    ],
)
def test_apns_request_has_header(runtime, session, user, fake_push, header, expected_value):
    create_device(session, user)
    create_pushes(session, user)

    deliver_pushes(runtime)

    assert fake_push.pushes[0].request.headers[header] == expected_value


def test_concurrent_apns_requests_share_one_provider_token(runtime, session, user, fake_push):
    create_device(session, user)
    create_pushes(session, user, 20)

    deliver_pushes(runtime)

    assert len({push.request.headers["authorization"] for push in fake_push.pushes}) == 1


def test_fcm_message_lives_as_long_as_the_signal_has_left(runtime, session, user, fake_push, clock):
    create_device(session, user, "fcm:token", PushPlatform.ANDROID)
    create_pushes(session, user)
    [row] = list_pushes(session)
    clock.advance_time(seconds=20)

    deliver_pushes(runtime)

    assert json.loads(fake_push.pushes[0].request.content)["message"] == {
        "token": "fcm:token",
        "notification": ALERT,
        "data": {"body": f'{{"type": "signal", "refId": "{SIGNAL_ID}"}}'},
        "android": {
            "priority": "high",
            "ttl": "280s",
            "notification": {"channelId": "proposal", "tag": str(row.id)},
        },
    }


@pytest.mark.parametrize("platform", PushPlatform)
def test_oversized_body_is_cut_between_characters(runtime, session, user, fake_push, platform):
    create_device(session, user, platform=platform)
    create_pushes(session, user, body="株" * 2000)

    deliver_pushes(runtime)

    assert fake_push.pushes[0].body == "株" * 682 + "…"


def test_gateway_without_credentials_is_reported(runtime, settings, fake_push):
    settings.fcm_service_account = None

    assert list_unconfigured_push_services(runtime) == ["FCM"]
