import numpy as np

from sayso.engine.scan import scan_whole_session
from tests.factories.engine import (
    create_breakout_session,
    create_context,
    create_daily_bars,
    create_permissive_model,
    set_price,
)


def get_features(session, daily_bars=None):
    context = create_context(session.minutes.symbols, daily_bars)
    return scan_whole_session(session, context, create_permissive_model())[0].features


def test_volume_features_are_ratios():
    session = create_breakout_session(relative_volume=2)
    session.minutes.volume[0, 30] = 14_000

    features = get_features(session)

    assert (features["relative_volume"], features["breakout_volume"]) == (2, 3)


def test_gap_is_stored_in_percent_and_in_daily_ranges():
    features = get_features(create_breakout_session(price=103, breakout_price=103.3))

    assert (features["gap_percent"], features["gap_atr"]) == (3, 1.5)


def test_vwap_weights_prices_by_volume():
    session = create_breakout_session()
    session.minutes.volume[0, 30] = 60_000

    assert get_features(session)["vwap_distance_atr"] == 0.075


def test_daily_range_includes_overnight_gaps():
    daily_bars = create_daily_bars()
    set_price(daily_bars, np.s_[0, :-14], 92)

    assert get_features(create_breakout_session(), daily_bars)["atr"] == 2.5


def test_relative_strength_is_the_lead_over_spy():
    session = create_breakout_session(["AAPL", "SPY"])
    set_price(session.minutes, np.s_[1, 20:], 99.5)

    assert get_features(session)["relative_strength_percent"] == 0.8


def test_missing_spy_bar_uses_its_previous_close():
    session = create_breakout_session(["AAPL", "SPY"])
    set_price(session.minutes, np.s_[1, 20:], 99.5)
    set_price(session.minutes, np.s_[1, 30], np.nan)

    assert get_features(session)["market_day_change_percent"] == -0.5


def test_market_features_are_absent_without_spy():
    assert "market_trend_percent" not in get_features(create_breakout_session())


def test_spike_in_spy_is_not_reported_as_a_market_move():
    session = create_breakout_session(["AAPL", "SPY"])
    set_price(session.minutes, np.s_[1, 29:31], 120)

    assert "market_day_change_percent" not in get_features(session)


def test_bad_print_in_a_daily_bar_does_not_widen_the_stop():
    daily_bars = create_daily_bars()
    daily_bars.low[0, -6] = 1
    daily_bars.high[0, -9] = 200

    assert get_features(create_breakout_session(), daily_bars)["stop_price"] == 97.3
