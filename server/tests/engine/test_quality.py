"""In each test both symbols break out, and only the data of BAD is damaged."""

import numpy as np
import pytest

from sayso.engine.scan import scan_whole_session
from tests.factories.engine import (
    create_breakout_session,
    create_context,
    create_daily_bars,
    create_permissive_model,
    set_price,
)

SYMBOLS = ("BAD", "GOOD")

pytestmark = pytest.mark.filterwarnings("error::RuntimeWarning")


@pytest.fixture
def today():
    return create_breakout_session(SYMBOLS)


@pytest.fixture
def daily_bars():
    return create_daily_bars(SYMBOLS)


def list_proposed_symbols(session, daily_bars=None):
    context = create_context(SYMBOLS, daily_bars)
    candidates = scan_whole_session(session, context, create_permissive_model())
    return sorted(candidate.symbol for candidate in candidates)


def scale_prices(bars, cells, factor):
    for prices in (bars.open, bars.high, bars.low, bars.close):
        prices[cells] *= factor


def test_undamaged_symbols_are_both_proposed(today):
    assert list_proposed_symbols(today) == ["BAD", "GOOD"]


def test_scattered_missing_minutes_are_tolerated(today):
    set_price(today.minutes, np.s_[0, ::5], np.nan)

    assert list_proposed_symbols(today) == ["BAD", "GOOD"]


def test_symbol_without_bars_today_is_skipped(today):
    set_price(today.minutes, np.s_[0, :], np.nan)

    assert list_proposed_symbols(today) == ["GOOD"]


def test_mostly_missing_opening_range_is_skipped():
    today = create_breakout_session(SYMBOLS, relative_volume=5)
    set_price(today.minutes, np.s_[0, :8], np.nan)

    assert list_proposed_symbols(today) == ["GOOD"]


def test_reopening_above_the_level_after_a_halt_is_not_a_breakout(today):
    set_price(today.minutes, np.s_[0, 25:30], np.nan)

    assert list_proposed_symbols(today) == ["GOOD"]


@pytest.mark.parametrize("volume", [0, -5, np.nan, np.inf, 1e12])
def test_breakout_on_impossible_volume_is_skipped(today, volume):
    today.minutes.volume[0, 30:] = volume

    assert list_proposed_symbols(today) == ["GOOD"]


def test_one_absurd_volume_does_not_create_a_volume_setup(today):
    today.minutes.volume[0] = 1000
    today.minutes.volume[0, 5] = 200_000

    assert list_proposed_symbols(today) == ["GOOD"]


def test_volume_from_another_feed_does_not_create_a_volume_setup(today):
    today.minutes.volume[0] = 40_000

    assert list_proposed_symbols(today) == ["GOOD"]


@pytest.mark.parametrize("minute_count", [1, 2, 360])
def test_price_spike_is_not_a_breakout(today, minute_count):
    set_price(today.minutes, np.s_[0, 30:], 100)
    set_price(today.minutes, np.s_[0, 30 : 30 + minute_count], 105)

    assert list_proposed_symbols(today) == ["GOOD"]


def test_earlier_spike_does_not_hide_a_later_breakout(today):
    set_price(today.minutes, np.s_[0, 16], 105)

    assert list_proposed_symbols(today) == ["BAD", "GOOD"]


@pytest.mark.parametrize("price", [0, -100, np.inf])
def test_impossible_prices_are_skipped(today, price):
    set_price(today.minutes, np.s_[0, :15], price)

    assert list_proposed_symbols(today) == ["GOOD"]


def test_close_above_its_own_high_is_not_a_breakout(today):
    set_price(today.minutes, np.s_[0, 30:], 100)
    today.minutes.close[0, 30:] = 100.3

    assert list_proposed_symbols(today) == ["GOOD"]


@pytest.mark.parametrize("factor", [1 / 4, 2 / 3, 2])
def test_unadjusted_split_today_is_skipped(today, factor):
    scale_prices(today.minutes, np.s_[0, :], factor)

    assert list_proposed_symbols(today) == ["GOOD"]


def test_unadjusted_split_in_the_history_is_skipped(today, daily_bars):
    scale_prices(daily_bars, np.s_[0, :25], 4)

    assert list_proposed_symbols(today, daily_bars) == ["GOOD"]


def test_fewer_than_40_sessions_of_history_are_skipped(today, daily_bars):
    set_price(daily_bars, np.s_[0, :11], np.nan)

    assert list_proposed_symbols(today, daily_bars) == ["GOOD"]


def test_missing_previous_session_is_skipped(today, daily_bars):
    set_price(daily_bars, np.s_[0, -1], np.nan)

    assert list_proposed_symbols(today, daily_bars) == ["GOOD"]


def test_daily_range_above_15_percent_of_the_price_is_skipped(today, daily_bars):
    daily_bars.high[0] = 120

    assert list_proposed_symbols(today, daily_bars) == ["GOOD"]
