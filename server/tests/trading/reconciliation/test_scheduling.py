import pytest
from sqlalchemy import text

from sayso.broker.locking import lock_connection
from sayso.trading.tasks import dispatch_due_connections, reconcile_if_due
from tests.support.queries import record_statements
from tests.trading.driver import EVENING, NEXT_MORNING

EIGHT_SYMBOLS = ("AAPL", "AMD", "AMZN", "META", "MSFT", "MU", "NVDA", "TSLA")


def get_poll_delay_seconds(driver):
    return (driver.get_connection().next_reconcile_at - driver.clock.get_time()).total_seconds()


@pytest.fixture
def quiet_account(driver, fake_broker, clock):
    for symbol in EIGHT_SYMBOLS:
        driver.open_position(symbol=symbol)
    for symbol in EIGHT_SYMBOLS[::2]:
        fake_broker.set_price(symbol, 101)
    clock.advance_time(seconds=30)
    fake_broker.requests.clear()


@pytest.mark.parametrize(("age_seconds", "delay_seconds"), [(0, 0.5), (4.5, 0.5), (5, 2), (29, 2)])
def test_open_entry_is_polled_fastest_at_first(
    driver, fake_broker, clock, age_seconds, delay_seconds
):
    fake_broker.switches.fills_orders = False
    driver.approve_signal()
    clock.advance_time(seconds=age_seconds)

    driver.reconcile_once()

    assert get_poll_delay_seconds(driver) == delay_seconds


def test_short_poll_delay_gets_its_own_task(driver, fake_broker, task_queue):
    fake_broker.switches.fills_orders = False
    driver.approve_signal()

    driver.reconcile_once()

    call = task_queue.calls[-1]
    assert (call.name, call.delay_seconds) == ("trading.reconcile_if_due", 0.5)


def test_protected_position_is_polled_every_thirty_seconds(driver, position):
    assert get_poll_delay_seconds(driver) == 30


def test_polling_pauses_from_the_close_until_before_the_open(driver, position, clock):
    clock.set_time(EVENING)

    driver.reconcile_once()

    assert driver.get_connection().next_reconcile_at == NEXT_MORNING


def test_polling_ends_with_the_last_position(driver, position, fake_broker):
    fake_broker.set_price("NVDA", 95)

    driver.reconcile_once()

    assert driver.get_connection().next_reconcile_at is None


def test_request_that_arrives_during_a_pass_is_not_overwritten(driver, position, fake_broker):
    fake_broker.call_before("list_positions", driver.request_close)

    driver.reconcile_once()

    assert get_poll_delay_seconds(driver) == 0


def test_sweep_dispatches_a_due_connection_once(driver, position, runtime, clock, task_queue):
    clock.advance_time(seconds=30)
    task_queue.calls.clear()

    dispatch_due_connections(runtime)
    dispatch_due_connections(runtime)

    assert len(task_queue.calls) == 1


def test_lost_task_is_dispatched_again_when_its_lease_ends(driver, runtime, clock, task_queue):
    driver.approve_signal()
    dispatch_due_connections(runtime)
    task_queue.calls.clear()

    clock.advance_time(seconds=30)
    dispatch_due_connections(runtime)
    task_queue.run_tasks(runtime)

    assert driver.get_position().qty == 10


def test_connection_stays_due_when_its_lock_is_taken(driver, runtime, connection):
    driver.approve_signal()

    with lock_connection(runtime, connection.id):
        reconcile_if_due(runtime, str(connection.id))

    assert get_poll_delay_seconds(driver) == 0


def test_quiet_account_takes_two_list_calls(driver, quiet_account, fake_broker):
    driver.reconcile_once()

    operations = [request.operation for request in fake_broker.requests]
    assert operations == ["list_orders", "list_positions"]


def test_quiet_account_takes_seven_statements(driver, quiet_account, runtime):
    with record_statements(runtime.engine) as statements:
        driver.reconcile_once()

    assert len(statements) == 7


def test_no_transaction_is_open_during_a_brokerage_request(driver, fake_broker, runtime):
    open_transaction_counts = []
    query = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND state = 'idle in transaction'"
    )

    def count_open_transactions():
        with runtime.engine.connect() as database_connection:
            open_transaction_counts.append(database_connection.scalar(query))
        fake_broker.call_before("brokerage", count_open_transactions)

    fake_broker.call_before("brokerage", count_open_transactions)

    driver.open_position()
    driver.request_close()
    driver.run_worker(seconds=2)

    assert driver.get_position().state == "closed"
    assert set(open_transaction_counts) == {0}
