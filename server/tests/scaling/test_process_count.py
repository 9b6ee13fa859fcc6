"""One proposal, bought and sold by every user, on one and on two of each process."""

from contextlib import ExitStack
from functools import partial

import pytest
from sqlalchemy import select

from benchmarks.seeding.users import create_trader
from benchmarks.sockets import open_sockets
from sayso.core.task_queue import TaskCall
from sayso.event_log.models import LogEvent
from sayso.notifications.models import OutboxPush
from sayso.scanning.fan_out import FAN_OUT_TASK_NAME, plan_fan_out
from tests.factories.signals import create_candidate
from tests.factories.users import create_device, create_session_token
from tests.order_safety.deployment import call_simultaneously
from tests.support.polling import wait_until

pytestmark = pytest.mark.xdist_group("real_processes")

USER_COUNT = 6
EXPECTED_RESULT = {
    "orders": [
        ("buy", "market", "filled", 100),
        ("sell", "stop", "canceled", 100),
        ("sell", "market", "filled", 100),
    ],
    "events": ["proposed", "approved", "order_submitted", "bought", "order_submitted", "sold"],
    "pushes": ["exit", "fill", "signal"],
}


@pytest.fixture(params=[1, 2], ids=["one of each", "two of each"])
def api_urls(request, deployment):
    for _ in range(request.param):
        deployment.stack.start_worker()
    deployment.stack.start_beat()
    deployment.start_apis(request.param)
    assert wait_until(lambda: deployment.count_idle_workers() == request.param)
    return deployment.api_urls


@pytest.fixture
def traders(deployment):
    traders = [create_trader(deployment) for _ in range(USER_COUNT)]
    with deployment.runtime.session_factory() as session:
        for trader in traders:
            create_device(session, trader.user, push_token=trader.user.id.hex)
    return traders


def start_fan_out(deployment):
    with deployment.runtime.session_factory() as session:
        candidate = create_candidate(session, deployment.clock.get_time())
        plan_fan_out(session, candidate.triggered_at, batch_size=1)
        session.commit()
    for _ in range(USER_COUNT):
        deployment.runtime.task_queue.enqueue_task(TaskCall(FAN_OUT_TASK_NAME))


def post_to_every_api(client, api_urls, path):
    call_simultaneously(client.post, [api_url + path for api_url in api_urls])


def approve_proposal(api_urls, client):
    [signal] = client.get(f"{api_urls[0]}/signals").json()["signals"]
    post_to_every_api(client, api_urls, f"/signals/{signal['id']}/approve")


def close_position(api_urls, client):
    [position] = client.get(f"{api_urls[-1]}/positions").json()["positions"]
    post_to_every_api(client, api_urls, f"/positions/{position['id']}/close")


def run_trade(deployment, api_urls, traders):
    """Each step follows its socket event, which must arrive through every API process."""
    tokens = [create_session_token(deployment.runtime, trader.user) for trader in traders]
    clients = [deployment.create_api_client(trader.user) for trader in traders]
    with ExitStack() as stack:
        groups = [
            stack.enter_context(open_sockets(url, tokens, deployment.clock)) for url in api_urls
        ]

        def wait_for_event(event_name):
            for sockets in groups:
                sockets.collect_arrival_times(event_name)

        start_fan_out(deployment)
        wait_for_event("signal:new")
        call_simultaneously(partial(approve_proposal, api_urls), clients)
        wait_for_event("position:update")
        call_simultaneously(partial(close_position, api_urls), clients)
        wait_for_event("exit")
    assert wait_until(lambda: deployment.count_rows(OutboxPush) == 0)


def read_result(deployment, trader):
    orders = deployment.broker.get_account(trader.connection.account_id).orders.values()
    with deployment.runtime.session_factory() as session:
        statement = select(LogEvent.kind).filter_by(user_id=trader.user.id).order_by(LogEvent.id)
        event_kinds = session.scalars(statement).all()
    device_url = f"{deployment.config.control_url}/push/devices/{trader.user.id.hex}"
    pushes = deployment.runtime.http_client.post(f"{device_url}/drain").json()
    return {
        "orders": [(order.side, order.type, order.status, order.qty) for order in orders],
        "events": event_kinds,
        "pushes": sorted(push["data"]["type"] for push in pushes),
    }


def test_result_does_not_depend_on_the_process_count(deployment, api_urls, traders):
    run_trade(deployment, api_urls, traders)

    assert [read_result(deployment, trader) for trader in traders] == [EXPECTED_RESULT] * USER_COUNT
