from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from dev.config import StackConfig
from dev.databases import drop_database
from dev.stack import Stack
from sayso.trading.scheduling import LEASE_DURATION
from tests.order_safety.deployment import TIMEOUT_SECONDS, Deployment, Trader, call_simultaneously
from tests.support import polling
from tests.support.ports import find_free_port

pytestmark = pytest.mark.xdist_group("real_processes")

FILLED_ENTRY = ("buy", "market", "filled")
WORKING_STOP = ("sell", "stop", "new")
# More than the database pools of both API processes hold.
HANGING_REQUEST_COUNT = 60

wait_until = partial(polling.wait_until, timeout_seconds=TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def running_deployment(storage_index):
    config = StackConfig(
        database_name=f"sayso_test_{storage_index}_processes",
        redis_index=storage_index,
        api_port=find_free_port(),
        control_port=find_free_port(),
        test_mode=True,
    )
    with pytest.MonkeyPatch.context() as environment, Stack(config) as stack:
        # A hang then lasts until the test ends it, however slow the machine is.
        environment.setenv("ALPACA_REQUEST_TIMEOUT_SECONDS", str(2 * TIMEOUT_SECONDS))
        deployment = Deployment(stack)
        yield deployment
        deployment.runtime.engine.dispose()
    drop_database(config.database_name)


@pytest.fixture
def deployment(running_deployment):
    running_deployment.broker.clear_faults()
    running_deployment.broker.update_switches(fills_orders=True)
    return running_deployment


@pytest.fixture
def trader(deployment):
    return Trader(deployment)


@pytest.fixture
def position(trader):
    trader.approve_signal(trader.create_signal()).raise_for_status()
    return wait_until(trader.list_positions)[0]


@pytest.fixture
def hanging_approvals(deployment, position):
    """Other users' approvals, which occupy every brokerage slot while the brokerage hangs."""
    traders = [Trader(deployment) for _ in range(HANGING_REQUEST_COUNT)]
    signals = {trader: trader.create_signal() for trader in traders}
    slot_count = 2 * deployment.runtime.settings.max_concurrent_brokerage_requests
    expected_count = deployment.broker.count_requests("get_account") + slot_count
    deployment.broker.add_fault("hang", count=None)
    with ThreadPoolExecutor(HANGING_REQUEST_COUNT) as executor:
        for trader, signal in signals.items():
            executor.submit(trader.approve_signal, signal)
        try:
            assert wait_until(
                lambda: deployment.broker.count_requests("get_account") >= expected_count
            )
            yield
        finally:
            deployment.broker.clear_faults()


def test_50_simultaneous_approvals_of_one_signal_make_one_order(trader):
    signal = trader.create_signal()

    responses = call_simultaneously(trader.approve_signal, [signal] * 50)

    assert trader.list_broker_orders() == [FILLED_ENTRY, WORKING_STOP]
    assert {response.json().get("code") for response in responses} <= {None, "brokerage_busy"}


@pytest.mark.parametrize("fills_orders", [True, False])
def test_simultaneous_approvals_of_different_signals_never_exceed_cash(deployment, fills_orders):
    deployment.broker.update_switches(fills_orders=fills_orders)
    trader = Trader(deployment, cash=2_500)
    # With this holding, the brokerage would lend enough for every order.
    deployment.broker.add_position(trader.get_broker_account(), "SPY", 500)
    signals = [trader.create_signal(symbol) for symbol in ("AAPL", "AMD", "META", "MSFT", "NVDA")]

    call_simultaneously(trader.approve_signal, signals)

    buys = trader.get_broker_account().find_orders(side="buy")
    assert 1_000 <= sum(100 * buy.qty for buy in buys) <= 2_500


def test_worker_killed_mid_order_sells_once(deployment, trader, position):
    deployment.broker.add_fault("hang", "submit_order", timing="after")
    trader.send_request("POST", f"/positions/{position['id']}/close")
    assert wait_until(lambda: not trader.get_broker_account().positions)

    deployment.kill_worker()
    deployment.runtime.redis.flushdb()
    clock = deployment.runtime.clock
    clock.set_time(clock.get_time() + LEASE_DURATION)
    deployment.start_worker()

    assert wait_until(lambda: not trader.list_positions())
    assert trader.list_logged_fills() == [("bought", 10), ("sold", 10)]
    assert trader.list_broker_orders() == [
        FILLED_ENTRY,
        ("sell", "stop", "canceled"),
        ("sell", "market", "filled"),
    ]


def test_fill_is_recorded_after_redis_loses_its_task(deployment, trader):
    deployment.kill_worker()
    trader.approve_signal(trader.create_signal())

    deployment.runtime.redis.flushdb()
    deployment.start_worker()

    assert wait_until(trader.list_logged_fills) == [("bought", 10)]


def test_running_worker_records_exit_after_redis_is_flushed(deployment, trader, position):
    deployment.runtime.redis.flushdb()

    deployment.broker.set_price("AAPL", 90)

    assert wait_until(lambda: not trader.list_positions())
    assert trader.list_logged_fills() == [("bought", 10), ("sold", 10)]


def test_other_requests_answer_while_brokerage_hangs(trader, hanging_approvals):
    paths = ["/me", "/signals", "/positions", "/events", "/broker/connections"]

    responses = call_simultaneously(lambda path: trader.send_request("GET", path), paths)

    assert [response.status_code for response in responses] == [200] * 5


def test_disconnect_succeeds_while_brokerage_hangs(trader, hanging_approvals):
    response = trader.send_request("DELETE", "/broker")

    assert (response.status_code, response.json()["openPositionCount"]) == (200, 1)
    assert trader.send_request("GET", "/broker/connections").json()["connections"] == []
