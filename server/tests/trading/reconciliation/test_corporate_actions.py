from datetime import timedelta
from decimal import Decimal

import pytest

from sayso.market_data.types import Split
from tests.trading.driver import NEXT_OPEN

STOP_OUTCOMES = ["unchanged", "adjusted", "replaced", "canceled", "rejected"]


@pytest.fixture(autouse=True)
def hold_position_overnight(position, clock):
    clock.set_time(NEXT_OPEN - timedelta(minutes=1))


@pytest.mark.parametrize("stop_outcome", STOP_OUTCOMES)
@pytest.mark.parametrize(
    ("old_rate", "new_rate", "qty", "stop_price"), [(1, 10, 100, "9.60"), (3, 1, 3, "288")]
)
def test_split_leaves_a_rescaled_stop_and_sells_nothing(
    driver, fake_broker, stop_outcome, old_rate, new_rate, qty, stop_price
):
    fake_broker.apply_split("NVDA", old_rate=old_rate, new_rate=new_rate, stop_outcome=stop_outcome)

    driver.run_worker(minutes=2)

    assert driver.list_active_stops() == [(qty, Decimal(stop_price))]
    assert driver.list_events("sold", "stop_raised", "protection_alert") == []


def test_split_rescales_the_position_once(driver, fake_broker):
    fake_broker.apply_split("NVDA", new_rate=4)

    driver.run_worker(minutes=2)

    position = driver.get_position()
    assert (position.qty, position.avg_entry, position.highest_close) == (40, 25, 25)
    assert (position.stop_price, position.initial_stop_price) == (24, 24)
    assert driver.list_events("split_adjusted") == [
        ("NVDA split 4-for-1", "Now 40 shares · stop $24.00")
    ]


def test_stop_that_fills_after_an_unobserved_split_books_the_true_result(
    driver, fake_broker, broker_account, clock
):
    fake_broker.apply_split("NVDA", new_rate=2)
    clock.set_time(NEXT_OPEN)
    fake_broker.fire_stop(broker_account, "NVDA")

    driver.run_worker(seconds=1)

    assert (driver.get_position().sold_qty, driver.get_position().realized_pl) == (20, -40)


def test_reverse_split_that_leaves_less_than_a_share_hands_it_over(driver, fake_broker):
    fake_broker.apply_split("NVDA", old_rate=20, new_rate=1, stop_outcome="unchanged")

    driver.run_worker(minutes=1)

    assert driver.get_position().exit_reason == "released"
    assert driver.list_broker_orders(is_open=True) == []


@pytest.mark.parametrize("stop_outcome", STOP_OUTCOMES)
def test_unannounced_split_alerts_the_user_and_sells_nothing(driver, fake_broker, stop_outcome):
    fake_broker.apply_split("NVDA", new_rate=3, stop_outcome=stop_outcome, is_announced=False)

    driver.run_worker(minutes=2)

    assert driver.get_held_qty() == 30
    assert driver.list_push_titles("protection") == ["NVDA may have split or fallen sharply"]


@pytest.mark.parametrize("is_announced", [True, False])
def test_split_that_never_reaches_the_holding_sells_nothing(driver, fake_broker, is_announced):
    fake_broker.apply_split(
        "NVDA",
        new_rate=3,
        stop_outcome="rejected",
        is_announced=is_announced,
        adjusts_positions=False,
    )

    driver.run_worker(minutes=2)

    assert (driver.get_held_qty(), driver.get_position().alert) == (10, "split_suspected")


def test_shares_left_after_a_stop_sold_into_an_unannounced_split_are_reported(
    driver, fake_broker, clock
):
    fake_broker.apply_split("NVDA", new_rate=2, stop_outcome="unchanged", is_announced=False)
    clock.set_time(NEXT_OPEN)

    driver.run_worker(seconds=1)

    assert driver.list_push_titles("protection") == ["You may still hold NVDA with no stop"]


def test_unannounced_reverse_split_is_not_logged_as_a_sale_or_a_raise(driver, fake_broker):
    fake_broker.apply_split("NVDA", old_rate=5, new_rate=1, is_announced=False)

    driver.run_worker(minutes=5)

    assert driver.list_events("sold", "stop_raised") == []
    assert driver.get_position().alert == "split_suspected"


def test_late_announcement_resolves_a_suspected_split(driver, fake_broker):
    fake_broker.apply_split("NVDA", new_rate=2, stop_outcome="canceled")
    split = fake_broker.state.market.announced_splits.pop()
    driver.run_worker(minutes=1)

    fake_broker.state.market.announced_splits.append(split)
    driver.run_worker(minutes=6)

    assert (driver.list_active_stops(), driver.get_position().alert) == ([(20, 48)], None)


def test_user_can_close_a_position_with_a_suspected_split(driver, fake_broker, clock):
    fake_broker.apply_split("NVDA", new_rate=3, stop_outcome="rejected", adjusts_positions=False)
    clock.set_time(NEXT_OPEN)
    driver.run_worker(minutes=1)

    driver.request_close()
    driver.run_worker(seconds=2)

    assert driver.get_position().state == "closed"


def test_splits_that_cancel_out_leave_a_stop(driver, fake_broker):
    fake_broker.apply_split("NVDA", old_rate=5, new_rate=1, stop_outcome="canceled")
    fake_broker.apply_split("NVDA", new_rate=5)

    driver.run_worker(minutes=1)

    assert (driver.list_active_stops(), driver.get_position().alert) == ([(10, 96)], None)


def test_overnight_fall_by_half_is_sold_by_the_stop(driver, fake_broker):
    fake_broker.set_price("NVDA", 50)

    driver.run_worker(minutes=2)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $50.00", "Stop triggered")]


def test_overnight_fall_by_half_without_a_stop_alerts_the_user(driver, fake_broker):
    driver.end_stop()
    fake_broker.set_price("NVDA", 50)

    driver.reconcile_once()

    assert driver.list_push_titles("protection") == ["NVDA may have split or fallen sharply"]


def test_users_purchase_after_a_fall_is_not_mistaken_for_a_split(
    driver, fake_broker, broker_account
):
    fake_broker.set_price("NVDA", 50)
    fake_broker.add_position(broker_account, "NVDA", 10)

    driver.reconcile_once()

    assert driver.list_active_stops() == [(10, 96)]


def test_lost_stop_is_restored_beside_transferred_shares_with_a_low_cost_basis(
    driver, fake_broker, broker_account
):
    fake_broker.add_position(broker_account, "NVDA", 50, price=20)
    driver.end_stop()

    driver.run_worker(seconds=20)

    assert driver.list_active_stops() == [(10, 96)]


def test_fall_on_the_date_of_a_postponed_split_keeps_the_stop(driver, fake_broker):
    split = Split("NVDA", NEXT_OPEN.date(), Decimal(1), Decimal(10))
    fake_broker.state.market.announced_splits.append(split)
    fake_broker.set_price("NVDA", 90)

    driver.reconcile_once()

    assert driver.list_active_stops() == [(10, 96)]


def test_overnight_fall_unlike_any_split_is_sold(driver, fake_broker):
    driver.end_stop()
    fake_broker.set_price("NVDA", 85)

    driver.run_worker(minutes=2)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $85.00", "Price was below the stop")]


@pytest.mark.parametrize("is_announced", [True, False])
def test_position_follows_a_symbol_change(driver, fake_broker, is_announced):
    fake_broker.change_symbol("NVDA", "NVDX", is_announced=is_announced)

    driver.run_worker(minutes=2)

    position = driver.get_position()
    assert (position.symbol, position.qty, position.protection_state) == ("NVDX", 10, "protected")


def test_stop_cancelled_by_a_symbol_change_is_restored_under_the_new_symbol(driver, fake_broker):
    driver.end_stop()
    fake_broker.change_symbol("NVDA", "NVDX")

    driver.run_worker(minutes=1)

    assert driver.get_open_stop().symbol == "NVDX"
