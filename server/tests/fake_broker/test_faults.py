from contextlib import suppress

import pytest

from sayso.broker.errors import BrokerUnknownOutcomeError
from tests.fake_broker.faults import SimulatedCrash
from tests.support.broker_orders import submit_entry


@pytest.mark.parametrize(
    ("timing", "expected_counts"), [("before", [0, 0]), ("after", [1, 1]), ("delayed", [0, 1])]
)
def test_timing_decides_when_failed_write_is_applied(
    clock, fake_broker, broker_client, timing, expected_counts
):
    fake_broker.add_fault("timeout", "submit_order", timing=timing)

    with suppress(BrokerUnknownOutcomeError):
        submit_entry(broker_client)

    immediate_count = len(broker_client.list_positions())
    clock.advance_time(seconds=10)
    assert [immediate_count, len(broker_client.list_positions())] == expected_counts


def test_crash_passes_through_adapter(fake_broker, broker_client):
    fake_broker.add_fault("crash", "writes")

    with pytest.raises(SimulatedCrash):
        submit_entry(broker_client)


def test_stale_read_shows_earlier_state(fake_broker, broker_client, broker_account):
    fake_broker.serve_stale_reads(fake_broker.take_snapshot(broker_account), count=1)

    submit_entry(broker_client)

    assert [len(broker_client.list_positions()) for _ in range(2)] == [0, 1]


def test_misspelt_operation_is_refused(fake_broker):
    with pytest.raises(ValueError, match="operation"):
        fake_broker.add_fault("error", "submit_orders")
