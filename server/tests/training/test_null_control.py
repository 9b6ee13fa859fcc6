import numpy as np
import pytest

from sayso.engine.quality import drop_invalid_bars
from sayso.training.history import MarketHistory
from sayso.training.null_control import randomize_direction
from tests.factories.engine import create_flat_bars, set_price
from tests.factories.training import create_random_walk_history, list_session_dates


@pytest.fixture
def randomized_returns():
    """Log returns of two symbols that rose by 0.001 in every minute before randomisation."""
    minutes = create_flat_bars(["AAPL", "SPY"], 3900)
    set_price(minutes, np.s_[:, :], 100 * np.exp(0.001 * np.arange(3900)))
    history = randomize_direction(MarketHistory(list_session_dates(10), minutes), seed=0)
    return np.diff(np.log(history.minutes.close))


def test_trend_is_removed(randomized_returns):
    assert (randomized_returns > 0).mean() == pytest.approx(0.5, abs=0.03)


def test_size_of_each_move_is_kept(randomized_returns):
    np.testing.assert_allclose(np.abs(randomized_returns), 0.001)


def test_correlation_between_symbols_is_kept(randomized_returns):
    np.testing.assert_array_equal(randomized_returns[0], randomized_returns[1])


def test_valid_bars_stay_valid_and_keep_their_volume():
    history = create_random_walk_history()

    minutes = drop_invalid_bars(randomize_direction(history, seed=0).minutes)

    np.testing.assert_array_equal(minutes.volume, history.minutes.volume)
