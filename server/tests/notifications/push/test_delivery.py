from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from sayso.notifications.models import PushCategory
from sayso.notifications.push.delivery import deliver_pushes
from sayso.users.models import PushPlatform
from tests.factories.notifications import create_pushes
from tests.factories.users import create_device, create_user
from tests.support.outbox import list_pushes
from tests.support.queries import record_statements

pytestmark = pytest.mark.usefixtures("fake_push", "device")


@pytest.fixture
def device(session, user):
    return create_device(session, user, "iphone")


def test_push_reaches_every_phone_of_its_user_only(runtime, session, user, fake_push, task_queue):
    create_device(session, user, "pixel", PushPlatform.ANDROID)
    create_device(session, create_user(session), "other")
    create_pushes(session, user)

    task_queue.run_tasks(runtime)

    assert sorted(push.push_token for push in fake_push.pushes) == ["iphone", "pixel"]


def test_delivered_push_leaves_the_outbox(runtime, session, user):
    create_pushes(session, user)

    deliver_pushes(runtime)

    assert list_pushes(session) == []


@pytest.mark.parametrize(
    ("toggle", "expected_titles"),
    [("notifications_on", {"trade", "protection"}), ("trade_alerts_on", {"proposal"})],
)
def test_toggle_mutes_its_categories(runtime, session, user, fake_push, toggle, expected_titles):
    setattr(user, toggle, False)
    for category in PushCategory:
        create_pushes(session, user, category=category, title=category)

    deliver_pushes(runtime)

    assert {push.title for push in fake_push.pushes} == expected_titles


@pytest.mark.parametrize("platform", PushPlatform)
def test_unregistered_token_is_dropped(runtime, session, user, fake_push, platform):
    uninstalled_device = create_device(session, user, "uninstalled", platform)
    fake_push.unregistered_tokens.add("uninstalled")
    create_pushes(session, user)

    deliver_pushes(runtime)

    session.refresh(uninstalled_device)
    assert uninstalled_device.push_token is None


@pytest.mark.parametrize(
    ("failure_status", "expected_count"), [(400, 0), (403, 1), (429, 1), (503, 1)]
)
def test_only_a_transient_refusal_is_retried(
    runtime, session, user, fake_push, clock, failure_status, expected_count
):
    create_pushes(session, user)
    fake_push.failure_status = failure_status
    deliver_pushes(runtime)
    fake_push.failure_status = None
    clock.advance_time(seconds=30)

    deliver_pushes(runtime)

    assert len(fake_push.pushes) == expected_count


def test_retry_delay_doubles(runtime, session, user, fake_push, clock):
    create_pushes(session, user)
    fake_push.failure_status = 503
    deliver_pushes(runtime)
    clock.advance_time(seconds=30)

    deliver_pushes(runtime)

    assert (list_pushes(session)[0].next_attempt_at - clock.get_time()).total_seconds() == 60


def test_unreachable_gateway_does_not_block_the_other(runtime, session, user, fake_push, settings):
    settings.apns_base_url = "http://unmounted.test"
    create_device(session, user, "pixel", PushPlatform.ANDROID)
    create_pushes(session, user)

    deliver_pushes(runtime)

    assert [push.push_token for push in fake_push.pushes] == ["pixel"]


def test_retry_skips_the_phone_that_has_the_push(
    runtime, session, user, fake_push, settings, clock
):
    apns_base_url = settings.apns_base_url
    settings.apns_base_url = "http://unmounted.test"
    create_device(session, user, "pixel", PushPlatform.ANDROID)
    create_pushes(session, user)
    deliver_pushes(runtime)
    settings.apns_base_url = apns_base_url
    clock.advance_time(seconds=30)

    deliver_pushes(runtime)

    assert [push.push_token for push in fake_push.pushes] == ["pixel", "iphone"]


def test_batch_stops_calling_a_hung_gateway(runtime, session, user, http_transport, clock):
    requests = []

    def raise_timeout(request):
        requests.append(request)
        clock.advance_time(seconds=20)
        raise httpx.ReadTimeout("The gateway sent no response")

    http_transport.mount_host("push.test", httpx.MockTransport(raise_timeout))
    create_pushes(session, user, 100)

    deliver_pushes(runtime)

    assert len(requests) <= 8
    assert len(list_pushes(session)) == 100


def test_push_for_an_unconfigured_gateway_is_discarded(runtime, session, user, fake_push, settings):
    settings.apns_private_key = None
    create_pushes(session, user)

    deliver_pushes(runtime)

    assert (fake_push.pushes, list_pushes(session)) == ([], [])


def test_expired_push_is_discarded(runtime, session, user, fake_push, clock):
    create_pushes(session, user)
    clock.advance_time(minutes=5)

    deliver_pushes(runtime)

    assert (fake_push.pushes, list_pushes(session)) == ([], [])


def test_trade_alert_overtakes_a_backlog_of_proposals(runtime, session, user, fake_push):
    create_pushes(session, create_user(session), 500)
    create_pushes(session, user, category=PushCategory.TRADE, title="Sold 13 NVDA")

    deliver_pushes(runtime)

    assert [push.title for push in fake_push.pushes] == ["Sold 13 NVDA"]


def test_backlog_drains_without_the_sweep(runtime, session, user, fake_push, task_queue):
    create_pushes(session, user, 450)

    task_queue.run_tasks(runtime)

    assert len(fake_push.pushes) == 450


def test_concurrent_workers_send_each_push_once(runtime, session, user, fake_push):
    create_pushes(session, user, 450)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(deliver_pushes, [runtime] * 4))

    push_ids = [push.request.headers["apns-collapse-id"] for push in fake_push.pushes]
    assert (len(push_ids), len(set(push_ids))) == (450, 450)


def test_batch_takes_three_statements(runtime, session, user):
    create_pushes(session, user, 150)

    with record_statements(runtime.engine) as statements:
        deliver_pushes(runtime)

    assert len(statements) == 3
