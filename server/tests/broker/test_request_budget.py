import pytest

from sayso.broker.connections import create_trading_client
from sayso.broker.errors import BrokerRateLimitedError
from tests.support.broker_orders import submit_entry


@pytest.fixture(autouse=True)
def exhaust_read_budget(broker_client):
    for _ in range(150):
        broker_client.list_positions()


def test_read_151_is_not_sent_by_any_client(runtime, fake_broker, connection):
    with pytest.raises(BrokerRateLimitedError):
        create_trading_client(runtime, connection).get_account()

    assert len(fake_broker.find_requests("reads")) == 150


def test_write_is_sent_while_reads_are_paused(broker_client):
    assert submit_entry(broker_client).status == "pending_new"


def test_reads_resume_in_next_minute(clock, broker_client):
    clock.advance_time(minutes=1)

    assert broker_client.list_positions() == []
