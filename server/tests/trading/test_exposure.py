from datetime import timedelta

import pytest

from sayso.trading.exposure import load_exposures
from tests.factories.signals import create_signal
from tests.factories.trading import create_closed_position, create_entry_order, create_position
from tests.support.clock import START_TIME


def load_exposure(session, connection):
    return load_exposures(session, [connection.id], START_TIME)[connection.id]


def test_positions_and_buys_in_flight_both_count_as_open(session, user, connection):
    create_position(session, user, connection)
    create_entry_order(session, create_signal(session, user, connection, symbol="AMD"))

    exposure = load_exposure(session, connection)

    assert (exposure.symbols, exposure.open_risk) == ({"NVDA", "AMD"}, 80)


def test_only_the_unfilled_part_of_a_buy_is_in_flight(driver, session, connection):
    driver.fill_entry_partially(4)
    driver.reconcile_once()

    exposure = load_exposure(session, connection)

    assert (exposure.in_flight_cost, exposure.open_position_count) == (pytest.approx(600, abs=1), 1)


def test_order_that_was_not_placed_reserves_no_cash(session, user, connection):
    create_entry_order(session, create_signal(session, user, connection), status="not_placed")

    assert load_exposure(session, connection).in_flight_cost == 0


def test_stop_above_the_entry_offsets_no_other_risk(session, user, connection):
    create_position(session, user, connection)
    create_position(session, user, connection, symbol="AMD", stop_price=103)

    assert load_exposure(session, connection).open_risk == 40


def test_realized_result_excludes_earlier_days(session, user, connection):
    create_closed_position(session, user, connection, -30)
    yesterday = START_TIME - timedelta(hours=11)
    create_closed_position(session, user, connection, -500, symbol="AMD", closed_at=yesterday)

    assert load_exposure(session, connection).realized_pl_today == -30


def test_partial_exit_counts_towards_the_days_result(
    driver, position, fake_broker, session, connection
):
    fake_broker.switches.fills_orders = False
    fake_broker.fill_order(position.stop_order_id, 4, 96)
    driver.reconcile_once()

    assert load_exposure(session, connection).realized_pl_today == -16


def test_later_gain_does_not_raise_the_days_lowest_result(session, user, connection):
    earlier = START_TIME - timedelta(minutes=5)
    create_closed_position(session, user, connection, 200)
    create_closed_position(session, user, connection, -300, symbol="AMD", closed_at=earlier)

    assert load_exposure(session, connection).lowest_realized_pl_today == -300
