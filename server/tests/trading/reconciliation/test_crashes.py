"""Kills the worker at each brokerage request of a multi-step change, before and after it."""

import pytest

from tests.fake_broker.faults import SimulatedCrash

pytestmark = pytest.mark.parametrize("timing", ["before", "after"])


@pytest.fixture(autouse=True)
def add_outside_shares(position, fake_broker, broker_account):
    """With spare shares in the account, the brokerage would accept a duplicate sell."""
    fake_broker.add_position(broker_account, "NVDA", 50)


def crash_and_restart_worker(driver, request_index, timing):
    driver.fake_broker.add_fault("crash", "brokerage", timing=timing, skip_count=request_index)
    with pytest.raises(SimulatedCrash):
        driver.run_worker(minutes=1)
    driver.run_worker(minutes=2)


@pytest.mark.parametrize("request_index", range(13))
def test_close_completes_once(driver, request_index, timing):
    driver.request_close()

    crash_and_restart_worker(driver, request_index, timing)

    assert (driver.get_held_qty(), driver.list_broker_orders(is_open=True)) == (50, [])
    assert driver.list_events("sold") == [("Sold 10 NVDA at $100.00", "Closed by you")]


@pytest.mark.parametrize("request_index", range(12))
def test_cancel_and_resubmit_ends_in_one_raised_stop(driver, fake_broker, request_index, timing):
    fake_broker.switches.supports_leg_replacement = False
    driver.request_stop_raise("98")

    crash_and_restart_worker(driver, request_index, timing)

    assert driver.list_active_stops() == [(10, 98)]
    assert len(driver.list_events("stop_raised")) == 1
