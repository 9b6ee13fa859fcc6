"""The unscripted price path of one synthetic symbol on one weekday.

Distances are in units of the listing's volatility, on a logarithmic price scale.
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
    price: float
    volatility: float


class CycleDay(NamedTuple):
    # The day's high relative to the trend line. Depths are distances below that high.
    high_level: float
    open_depth: float
    close_depth: float
    volume_multiple: float


@dataclass(frozen=True)
class SyntheticSession:
    # The opening price, then each minute's close.
    path: FloatArray
    # The closes that replace `path` from a scripted minute on.
    breakout_path: FloatArray
    upper_wicks: FloatArray
    lower_wicks: FloatArray
    volumes: FloatArray


# Prices are those of the trend line on REFERENCE_DATE.
LISTINGS = {
    "NVDA": Listing(187, 0.040),
    "AMD": Listing(214, 0.048),
    "AAPL": Listing(272, 0.026),
    "AMZN": Listing(231, 0.031),
    "MSFT": Listing(484, 0.025),
    "META": Listing(660, 0.035),
    "GOOGL": Listing(313, 0.031),
    "TSLA": Listing(450, 0.050),
    "AVGO": Listing(346, 0.044),
    "NFLX": Listing(94, 0.035),
    "UBER": Listing(82, 0.037),
    "JPM": Listing(322, 0.025),
    "PLTR": Listing(178, 0.050),
    "CRM": Listing(265, 0.033),
    "ORCL": Listing(195, 0.045),
    "SHOP": Listing(161, 0.049),
    "COIN": Listing(226, 0.053),
    "MU": Listing(285, 0.050),
    "DIS": Listing(114, 0.026),
    "V": Listing(350, 0.022),
    "WMT": Listing(111, 0.024),
    "XOM": Listing(120, 0.024),
    "BA": Listing(217, 0.033),
    "CAT": Listing(573, 0.031),
    "HD": Listing(344, 0.025),
    "QCOM": Listing(171, 0.034),
    "PANW": Listing(184, 0.035),
    "ABNB": Listing(136, 0.033),
    "SBUX": Listing(84, 0.030),
    "NKE": Listing(64, 0.033),
    "SPY": Listing(682, 0.011),
}
REFERENCE_DATE = date(2027, 1, 4)
TREND_PER_SESSION = 0.0005

# Each day still has its setup when a holiday removes any other day.
CYCLE = (
    CycleDay(-0.50, open_depth=0.30, close_depth=0.36, volume_multiple=2.7),  # opening volume
    CycleDay(-0.44, open_depth=0.50, close_depth=0.40, volume_multiple=2.2),  # opening volume
    CycleDay(-0.24, open_depth=0.18, close_depth=0.40, volume_multiple=1.0),  # gap up
    CycleDay(-0.04, open_depth=0.18, close_depth=0.32, volume_multiple=1.0),  # gap up
    CycleDay(0.00, open_depth=0.50, close_depth=0.34, volume_multiple=1.0),  # 20-day high
    CycleDay(0.00, open_depth=0.55, close_depth=0.34, volume_multiple=1.0),  # 20-day high
)

SESSION_MINUTES = 390
CLOSING_DRIFT_MINUTES = 16
MIN_DEPTH = 0.015
MAX_DEPTH = 0.19
DEPTH_JITTER = 0.03
MIN_BREAKOUT_GAIN = 0.022
MAX_BREAKOUT_GAIN = 0.6
MAX_WICK = 0.01
MINUTE_STEP = 0.018
MINUTE_DOLLAR_VOLUME = 400_000
# Volume and volatility are highest at the open, and rise again into the close.
ACTIVITY = np.interp(np.arange(SESSION_MINUTES), [0, 15, 60, 330, 389], [5, 2.5, 1, 1, 2.5])


@lru_cache(maxsize=256)
def generate_session(symbol: str, session_date: date) -> SyntheticSession:
    listing = LISTINGS[symbol]
    symbol_seed = zlib.crc32(symbol.encode())
    generator = np.random.default_rng([symbol_seed, session_date.toordinal()])
    session_index = int(np.busday_count(REFERENCE_DATE, session_date))
    day = CYCLE[(symbol_seed + session_index) % len(CYCLE)]
    log_level = TREND_PER_SESSION * session_index + day.high_level * listing.volatility
    peak_price = listing.price * float(np.exp(log_level))
    max_wick = MAX_WICK * listing.volatility
    volume_noise = generator.uniform(0.85, 1.15, SESSION_MINUTES)
    typical_volumes = MINUTE_DOLLAR_VOLUME / listing.price * ACTIVITY
    return SyntheticSession(
        path=peak_price * np.exp(-_generate_depths(generator, day) * listing.volatility),
        breakout_path=peak_price * np.exp(_generate_gains(generator) * listing.volatility),
        upper_wicks=generator.uniform(0, max_wick, SESSION_MINUTES),
        lower_wicks=generator.uniform(0, max_wick, SESSION_MINUTES),
        volumes=typical_volumes * day.volume_multiple * volume_noise,
    )


def _generate_depths(generator: np.random.Generator, day: CycleDay) -> FloatArray:
    """A rise to the day's high within the opening range, a trading range, and a closing drift."""
    steps = generator.normal(0, MINUTE_STEP, SESSION_MINUTES) * np.sqrt(ACTIVITY)
    peak_minute = generator.integers(5, OPENING_RANGE_MINUTES - 2)
    rise_steps, range_steps, drift_steps = np.split(steps, [peak_minute, -CLOSING_DRIFT_MINUTES])
    open_jitter, close_jitter = generator.uniform(-DEPTH_JITTER, DEPTH_JITTER, 2)
    open_depth = day.open_depth + open_jitter
    # Most of the rise comes early, which keeps the day's VWAP near the high.
    rise_trend = open_depth * np.linspace(1, 0, peak_minute + 1)[1:] ** 3
    rise = np.abs(rise_trend + _build_bridge(rise_steps / 2, 0, 0))
    trading_range = _reflect_between(np.cumsum(range_steps), MIN_DEPTH, MAX_DEPTH)
    drift = _build_bridge(drift_steps, trading_range[-1], day.close_depth + close_jitter)
    return np.concatenate([[open_depth], rise, trading_range, np.maximum(drift, MIN_DEPTH)])


def _generate_gains(generator: np.random.Generator) -> FloatArray:
    walk = np.cumsum(generator.normal(0, MINUTE_STEP, SESSION_MINUTES))
    return _reflect_between(walk - walk[0], MIN_BREAKOUT_GAIN, MAX_BREAKOUT_GAIN)


def _build_bridge(steps: FloatArray, start: float, end: float) -> FloatArray:
    """A random walk that leaves `start` and arrives at `end` with its last step."""
    drift = (end - start - float(steps.sum())) / len(steps)
    return start + np.cumsum(steps + drift)


def _reflect_between(walk: FloatArray, low: float, high: float) -> FloatArray:
    width = high - low
    distance_from_high: FloatArray = np.abs(walk % (2 * width) - width)
    return high - distance_from_high
