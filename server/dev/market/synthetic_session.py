"""The price path of one synthetic symbol on one weekday.

Each symbol alternates between a long rally and a short decline. Every session sets its low and its
high within the opening range, so nothing breaks out unless it is scripted. Distances are in ATRs on
a logarithmic price scale, and a depth is a distance below the day's high.
"""

import zlib
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from typing import NamedTuple

import numpy as np

from sayso.engine import OPENING_RANGE_MINUTES
from sayso.engine.bars import FloatArray


class Listing(NamedTuple):
    # The price halfway through a rally.
    price: float
    atr_to_price_ratio: float


class DailyLevels(NamedTuple):
    """Relative to the listing's price."""

    high: float
    close: float


@dataclass(frozen=True)
class SyntheticSession:
    # The opening price, then each minute's close.
    path: FloatArray
    upper_wicks: FloatArray
    lower_wicks: FloatArray
    volumes: FloatArray


LISTINGS = {
    "NVDA": Listing(187, 0.023),
    "AMD": Listing(214, 0.028),
    "AAPL": Listing(272, 0.015),
    "AMZN": Listing(231, 0.018),
    "MSFT": Listing(484, 0.014),
    "META": Listing(660, 0.020),
    "GOOGL": Listing(313, 0.018),
    "TSLA": Listing(450, 0.029),
    "AVGO": Listing(346, 0.026),
    "NFLX": Listing(94, 0.020),
    "UBER": Listing(82, 0.021),
    "JPM": Listing(322, 0.014),
    "PLTR": Listing(178, 0.029),
    "CRM": Listing(265, 0.019),
    "ORCL": Listing(195, 0.026),
    "SHOP": Listing(161, 0.028),
    "COIN": Listing(226, 0.031),
    "MU": Listing(285, 0.029),
    "DIS": Listing(114, 0.015),
    "V": Listing(350, 0.013),
    "WMT": Listing(111, 0.014),
    "XOM": Listing(120, 0.014),
    "BA": Listing(217, 0.019),
    "CAT": Listing(573, 0.018),
    "HD": Listing(344, 0.014),
    "QCOM": Listing(171, 0.020),
    "PANW": Listing(184, 0.020),
    "ABNB": Listing(136, 0.019),
    "SBUX": Listing(84, 0.017),
    "NKE": Listing(64, 0.019),
    "SPY": Listing(682, 0.006),
}

# The first listing starts a rally on this date. The others are spread evenly over the cycle.
CYCLE_START_DATE = date(2026, 11, 2)
CYCLE_OFFSET_PER_LISTING = 4
CYCLE_SESSION_COUNT = 120
RALLY_SESSION_COUNT = 100
# These days set a 20-day high well above the 50-day mean, and a higher day follows each.
BREAKOUT_CYCLE_DAYS = range(40, RALLY_SESSION_COUNT)

# The shipped model rejects a breakout that is far above VWAP or follows a steep rise.
RALLY_GAIN_PER_SESSION = 0.22
TRADING_DEPTH_BOUNDS = (0.015, 0.36)
HIGH_JITTER = 0.03
OPENING_RANGE_END_DEPTH_BOUNDS = (0.2, 0.34)
CLOSE_DEPTH_BOUNDS = (0.03, 0.2)
# Below the next day's high, so that a script never changes a later day's setup.
BREAKOUT_GAIN_BOUNDS = (0.022, 0.15)
BREAKOUT_VOLUME_MULTIPLE = 9
BREAKOUT_VOLUME_DECAY_MINUTES = 2
BREAKOUT_FADE_MINUTES = 60

SESSION_MINUTES = 390
MAX_WICK = 0.01
MAX_OPENING_NOISE = 0.09
MINUTE_STEP = 0.011
MINUTE_DOLLAR_VOLUME = 400_000
DAILY_VOLUME_MULTIPLES = (0.9, 1.0, 1.1, 2.4)
# Volume and volatility are highest at the open, and rise again into the close.
ACTIVITY = np.interp(np.arange(SESSION_MINUTES), [0, 15, 60, 330, 389], [5, 2.5, 1, 1, 2.5])


def has_breakout_setup(symbol: str, session_date: date) -> bool:
    return _get_cycle_day(symbol, session_date) in BREAKOUT_CYCLE_DAYS


def generate_session(
    symbol: str, session_date: date, breakout_index: int | None
) -> SyntheticSession:
    """The bar at `breakout_index` is the first to close above the opening range."""
    listing = LISTINGS[symbol]
    levels = _generate_levels(symbol, session_date)
    previous_levels = _generate_levels(symbol, np.busday_offset(session_date, -1).item())
    generator = _create_generator("minutes", symbol, session_date)
    depths = _generate_depths(
        generator, levels.high - previous_levels.close, levels.high - levels.close
    )
    wicks = generator.uniform(0, MAX_WICK * listing.atr_to_price_ratio, (2, SESSION_MINUTES))
    volumes = _generate_dollar_volumes(generator) / listing.price
    if breakout_index is not None:
        depths[breakout_index + 1 :] = _generate_breakout(generator, depths[breakout_index + 1 :])
        decay = np.exp(-np.arange(SESSION_MINUTES - breakout_index) / BREAKOUT_VOLUME_DECAY_MINUTES)
        volumes[breakout_index:] *= 1 + BREAKOUT_VOLUME_MULTIPLE * decay
    path = listing.price * np.exp((levels.high - depths) * listing.atr_to_price_ratio)
    return SyntheticSession(path, upper_wicks=wicks[0], lower_wicks=wicks[1], volumes=volumes)


def _get_cycle_day(symbol: str, session_date: date) -> int:
    offset = CYCLE_OFFSET_PER_LISTING * list(LISTINGS).index(symbol)
    return (int(np.busday_count(CYCLE_START_DATE, session_date)) + offset) % CYCLE_SESSION_COUNT


def _create_generator(stream_name: str, symbol: str, session_date: date) -> np.random.Generator:
    return np.random.default_rng(zlib.crc32(f"{stream_name} {symbol} {session_date}".encode()))


@lru_cache(maxsize=256)
def _generate_levels(symbol: str, session_date: date) -> DailyLevels:
    generator = _create_generator("levels", symbol, session_date)
    amplitude = RALLY_GAIN_PER_SESSION * RALLY_SESSION_COUNT / 2
    trend = np.interp(
        _get_cycle_day(symbol, session_date),
        [0, RALLY_SESSION_COUNT, CYCLE_SESSION_COUNT],
        [-amplitude, amplitude, -amplitude],
    )
    high = float(trend) + generator.uniform(-HIGH_JITTER, HIGH_JITTER)
    return DailyLevels(high, close=high - generator.uniform(*CLOSE_DEPTH_BOUNDS))


def _generate_depths(
    generator: np.random.Generator, previous_close_depth: float, close_depth: float
) -> FloatArray:
    """An opening range of one ATR, low first, then a random walk to the close."""
    open_depth = max(previous_close_depth, TRADING_DEPTH_BOUNDS[0])
    end_depth = generator.uniform(*OPENING_RANGE_END_DEPTH_BOUNDS)
    turning_minutes = [0, 2, 4, int(generator.integers(6, 10)), OPENING_RANGE_MINUTES]
    turning_depths = [open_depth, 1, end_depth, 0, end_depth]
    noise = generator.uniform(0, MAX_OPENING_NOISE, OPENING_RANGE_MINUTES + 1)
    noise[turning_minutes] = 0
    opening_range = noise + np.interp(np.arange(len(noise)), turning_minutes, turning_depths)
    steps = generator.normal(0, MINUTE_STEP * np.sqrt(ACTIVITY[OPENING_RANGE_MINUTES:]))
    walk = _build_bridge(steps, end_depth, close_depth)
    return np.concatenate([opening_range, _reflect_between(walk, *TRADING_DEPTH_BOUNDS)])


def _generate_breakout(generator: np.random.Generator, unscripted_depths: FloatArray) -> FloatArray:
    """Depths above the opening range, which fade to the unscripted close in the last hour."""
    minute_count = len(unscripted_depths)
    walk = np.cumsum(generator.normal(0, MINUTE_STEP, minute_count))
    gains = _reflect_between(BREAKOUT_GAIN_BOUNDS[0] + walk - walk[0], *BREAKOUT_GAIN_BOUNDS)
    fade_count = min(BREAKOUT_FADE_MINUTES, minute_count)
    weights = np.pad(np.linspace(0, 1, fade_count) ** 3, (minute_count - fade_count, 0))
    return weights * unscripted_depths - (1 - weights) * gains


def _generate_dollar_volumes(generator: np.random.Generator) -> FloatArray:
    daily_multiple = float(generator.choice(DAILY_VOLUME_MULTIPLES))
    noise = generator.uniform(0.85, 1.15, SESSION_MINUTES)
    return MINUTE_DOLLAR_VOLUME * daily_multiple * ACTIVITY * noise


def _build_bridge(steps: FloatArray, start: float, end: float) -> FloatArray:
    """A random walk that leaves `start` and arrives at `end` with its last step."""
    drift = (end - start - float(steps.sum())) / len(steps)
    return start + np.cumsum(steps + drift)


def _reflect_between(walk: FloatArray, low: float, high: float) -> FloatArray:
    """Values already between `low` and `high` are unchanged."""
    width = high - low
    distance_from_high: FloatArray = np.abs((walk - low) % (2 * width) - width)
    return high - distance_from_high
