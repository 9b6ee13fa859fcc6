import math

import numpy as np
import pytest

from sayso.training.history import MarketHistory
from sayso.training.trades import simulate_trade
from tests.factories.engine import create_flat_bars, set_price
from tests.factories.training import list_session_dates


@pytest.fixture
def history():
    return MarketHistory(list_session_dates(6), create_flat_bars(["AAPL"], 6 * 390))


def simulate_entry(history, session_index=0):
    return simulate_trade(history, row=0, session_index=session_index, column=30, stop_price=96)


def test_trade_ends_with_the_fifth_session(history):
    set_price(history.minutes, np.s_[0, 4 * 390 :], 108)
    set_price(history.minutes, np.s_[0, 5 * 390 :], 90)

    assert simulate_entry(history) == pytest.approx(1.9896)


def test_move_during_the_approval_delay_is_not_earned(history):
    set_price(history.minutes, np.s_[0, 34:], 102)

    assert simulate_entry(history) == pytest.approx(-0.0102)


def test_overnight_crash_counts_in_full(history):
    set_price(history.minutes, np.s_[0, 390:], 60)

    assert simulate_entry(history) == pytest.approx(-10.008)


def test_unadjusted_split_has_no_result(history):
    set_price(history.minutes, np.s_[0, 390:], 25.5)

    assert math.isnan(simulate_entry(history))


def test_holding_period_with_a_missing_session_has_no_result(history):
    set_price(history.minutes, np.s_[0, 2 * 390 : 3 * 390], np.nan)

    assert math.isnan(simulate_entry(history))


def test_stopped_trade_has_no_result_when_the_data_ends_within_five_sessions(history):
    set_price(history.minutes, np.s_[0, 3 * 390 :], 95)

    assert math.isnan(simulate_entry(history, session_index=2))


@pytest.mark.parametrize("price", [0, np.inf])
def test_bar_with_an_impossible_price_is_not_an_exit(history, price):
    set_price(history.minutes, np.s_[0, 5 * 390 - 1], price)

    assert simulate_entry(history) == pytest.approx(-0.01)
