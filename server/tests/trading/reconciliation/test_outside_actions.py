import pytest

from tests.trading.driver import NEXT_OPEN


def test_sale_made_elsewhere_is_logged_as_an_exit_at_its_price(
    driver, position, fake_broker, broker_account
):
    fake_broker.set_price("NVDA", 102)
    fake_broker.sell_outside(broker_account, "NVDA")
    fake_broker.set_price("NVDA", 105)

    driver.run_worker(minutes=1)

    assert driver.list_events("sold") == [("Sold 10 NVDA at $102.00", "Sold outside Sayso")]
    assert driver.count_requests("writes") == 1


def test_rest_of_a_position_partly_sold_elsewhere_gets_a_stop(
    driver, position, fake_broker, broker_account
):
    fake_broker.sell_outside(broker_account, "NVDA", 4)

    driver.run_worker(minutes=1)

    assert (driver.get_position().qty, driver.list_active_stops()) == (6, [(6, 96)])


def test_successive_outside_sales_are_each_logged_once(
    driver, position, fake_broker, broker_account
):
    for qty, price in ((4, 101), (6, 103)):
        fake_broker.set_price("NVDA", price)
        fake_broker.sell_outside(broker_account, "NVDA", qty)
        driver.run_worker(minutes=1)

    assert [summary for summary, _ in driver.list_events("sold")] == [
        "Sold 4 NVDA at $101.00",
        "Sold 6 NVDA at $103.00",
    ]


def test_fractional_outside_sale_leaves_whole_shares_with_a_stop(
    driver, position, fake_broker, broker_account
):
    fake_broker.sell_outside(broker_account, "NVDA", "0.5")

    driver.run_worker(minutes=1)

    assert (driver.get_position().qty, driver.list_active_stops()) == (9, [(9, 96)])


@pytest.mark.parametrize(
    ("sold_qty", "summary"), [(10, "Sold 10 NVDA at $100.00"), (4, "Sold 8 NVDA at $50.00")]
)
def test_outside_sale_noticed_only_after_a_split_books_its_true_result(
    driver, position, fake_broker, broker_account, clock, sold_qty, summary
):
    fake_broker.sell_outside(broker_account, "NVDA", sold_qty)
    clock.set_time(NEXT_OPEN)
    fake_broker.apply_split("NVDA", new_rate=2)

    driver.run_worker(minutes=1)

    assert driver.list_events("sold") == [(summary, "Sold outside Sayso")]
    assert driver.get_position().realized_pl == 0


@pytest.mark.parametrize(
    ("new_rate", "summary"), [("2", "Sold 20 NVDA at $50.00"), ("0.5", "Sold 5 NVDA at $200.00")]
)
def test_outside_sale_after_an_unobserved_split_books_its_true_result(
    driver, position, fake_broker, broker_account, clock, new_rate, summary
):
    clock.set_time(NEXT_OPEN)
    fake_broker.apply_split("NVDA", new_rate=new_rate)
    fake_broker.sell_outside(broker_account, "NVDA")

    driver.run_worker(minutes=1)

    assert driver.list_events("sold", "protection_alert") == [(summary, "Sold outside Sayso")]
    assert driver.get_position().realized_pl == 0


def test_sale_of_the_users_own_shares_leaves_the_position_alone(
    driver, position, fake_broker, broker_account
):
    fake_broker.add_position(broker_account, "NVDA", 5)
    fake_broker.sell_outside(broker_account, "NVDA", 5)

    driver.run_worker(minutes=2)

    assert (driver.get_position().qty, driver.list_events("sold")) == (10, [])


@pytest.mark.parametrize("sell_to_close_prevents_short", [True, False])
def test_close_just_after_an_outside_sale_opens_no_short(
    driver, position, fake_broker, broker_account, sell_to_close_prevents_short
):
    fake_broker.switches.sell_to_close_prevents_short = sell_to_close_prevents_short
    driver.request_close()
    driver.reconcile_once()
    fake_broker.serve_stale_reads(fake_broker.take_snapshot(broker_account), "list_positions")

    fake_broker.sell_outside(broker_account, "NVDA")
    driver.run_worker(minutes=1)

    assert driver.count_requests("submit_order") == 1
    assert driver.get_position().exit_reason == "sold_elsewhere"


def test_shares_that_vanish_without_a_sale_are_flagged_not_logged_as_sold(
    driver, position, fake_broker, broker_account
):
    driver.end_stop()
    fake_broker.add_position(broker_account, "NVDA", -10)

    driver.run_worker(minutes=5)

    assert driver.list_events("sold") == []
    assert driver.list_push_titles("protection") == ["Check your NVDA shares"]


def test_users_own_sell_order_is_left_alone_and_explained(
    driver, position, fake_broker, broker_account
):
    driver.end_stop()
    fake_broker.submit_outside_order(broker_account, "NVDA", "sell", 10, limit_price=120)

    driver.run_worker(minutes=5)

    assert driver.count_requests("writes") == 1
    assert driver.list_push_titles("protection") == ["Another order holds your NVDA shares"]


def test_shares_that_the_users_order_does_not_reserve_get_a_stop(
    driver, position, fake_broker, broker_account
):
    driver.end_stop()
    fake_broker.submit_outside_order(broker_account, "NVDA", "sell", 4, limit_price=120)

    driver.run_worker(minutes=2)

    assert driver.list_active_stops() == [(6, 96)]
    assert driver.get_position().alert == "shares_reserved"


def test_stop_grows_back_when_the_users_order_ends(driver, position, fake_broker, broker_account):
    driver.end_stop()
    order = fake_broker.submit_outside_order(broker_account, "NVDA", "sell", 4, limit_price=120)
    driver.run_worker(minutes=2)

    fake_broker.end_order(order.id)
    driver.run_worker(seconds=30)

    assert (driver.list_active_stops(), driver.get_position().alert) == ([(10, 96)], None)


def test_stop_raised_at_the_brokerage_is_adopted(driver, position, fake_broker):
    replacement = fake_broker.replace_stop_outside(position.stop_order_id, 98)

    driver.run_worker(minutes=1)

    current = driver.get_position()
    assert (current.stop_price, current.stop_order_id) == (98, replacement.id)


def test_stop_lowered_at_the_brokerage_is_put_back_and_the_user_is_told(
    driver, position, fake_broker
):
    fake_broker.replace_stop_outside(position.stop_order_id, 90)

    driver.run_worker(minutes=1)

    assert driver.list_active_stops() == [(10, 96)]
    assert driver.list_push_titles("protection") == ["Your NVDA stop was lowered"]
