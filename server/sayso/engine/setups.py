"""The four setups. Each triggers on a close above the high of the first 15 minutes."""

from dataclasses import dataclass
from enum import StrEnum

import numpy as np

from sayso.engine.arrays import compute_row_maximum, get_first_present
from sayso.engine.bars import BarMatrix, BoolArray, FloatArray, IntArray, SessionBars
from sayso.engine.context import OPENING_RANGE_MINUTES, DailyContext, compute_opening_volume
from sayso.engine.quality import (
    MAX_BAR_TO_OPENING_VOLUME_RATIO,
    drop_invalid_bars,
    find_price_spikes,
    find_stable_minutes,
    is_split_sized_gap,
)

CLOSING_BLACKOUT_MINUTES = 15
# Longer than one minute, so that a late bar, a missed scan or a full scan loses no breakout.
BREAKOUT_WINDOW_MINUTES = 3
MIN_RELATIVE_VOLUME = 1.5
MAX_RELATIVE_VOLUME = 20
MIN_GAP_ATR = 0.5


class Setup(StrEnum):
    """In order of precedence: a breakout that fits several setups is named after the first."""

    PULLBACK = "pullback"
    GAP_UP = "gap_up"
    OPENING_VOLUME = "opening_volume"
    TWENTY_DAY_HIGH = "twenty_day_high"

    @property
    def display_name(self) -> str:
        return {
            Setup.PULLBACK: "Pullback in an uptrend",
            Setup.GAP_UP: "Gap-up breakout",
            Setup.OPENING_VOLUME: "High-volume breakout",
            Setup.TWENTY_DAY_HIGH: "New 20-day high",
        }[self]


@dataclass(frozen=True)
class SetupAnalysis:
    """The state of the setups in one session. One-dimensional arrays are per symbol."""

    context: DailyContext
    valid_bars: BarMatrix
    open_price: FloatArray
    opening_high: FloatArray
    relative_volume: FloatArray
    setup_indexes: IntArray
    # Per symbol and minute: the data is trustworthy and the time of day allows a proposal.
    is_tradable: BoolArray
    # Per symbol and minute: tradable, with a close above the setup's level.
    is_active: BoolArray
    # The column of the day's first close above that level.
    breakout_columns: IntArray

    def get_setup(self, row: int) -> Setup:
        return list(Setup)[int(self.setup_indexes[row])]

    def find_breakouts(self, first_column: int = 0) -> tuple[IntArray, IntArray]:
        """The rows and columns at which a breakout is recent enough to be proposed."""
        rows, offsets = np.nonzero(self.is_active[:, first_column:])
        columns = first_column + offsets
        is_recent = columns - self.breakout_columns[rows] < BREAKOUT_WINDOW_MINUTES
        return rows[is_recent], columns[is_recent]


def analyze_setups(session: SessionBars, context: DailyContext) -> SetupAnalysis:
    """Evaluate every symbol at every minute of `session`, using no later minute."""
    if session.minutes.symbols != context.symbols:
        raise ValueError("session and context must list the same symbols in the same order")
    max_volume = MAX_BAR_TO_OPENING_VOLUME_RATIO * context.usual_opening_volume[:, None]
    bars = drop_invalid_bars(session.minutes, max_volume)
    open_price = get_first_present(bars.open[:, :OPENING_RANGE_MINUTES])
    opening_high = compute_row_maximum(bars.high[:, :OPENING_RANGE_MINUTES])
    relative_volume = compute_opening_volume(bars) / context.usual_opening_volume

    is_pullback = context.has_three_lower_closes & (context.previous_close > context.fifty_day_mean)
    is_gap_up = open_price - context.previous_close > MIN_GAP_ATR * context.atr
    has_high_volume = relative_volume >= MIN_RELATIVE_VOLUME
    breakout_level = np.where(
        is_pullback | is_gap_up | has_high_volume,
        opening_high,
        np.maximum(opening_high, context.twenty_day_high),
    )
    is_eligible = (
        context.has_enough_history
        & (relative_volume <= MAX_RELATIVE_VOLUME)
        & ~is_split_sized_gap(open_price, context.previous_close)
    )

    is_spike = find_price_spikes(bars.close, context.atr)
    is_above_level = (bars.close > breakout_level[:, None]) & ~is_spike
    elapsed_minutes = np.arange(1, bars.column_count + 1)
    is_tradable = (
        is_eligible[:, None]
        & np.isfinite(bars.close)
        & find_stable_minutes(bars.close, is_spike)
        & (elapsed_minutes > OPENING_RANGE_MINUTES)
        & (elapsed_minutes < session.scheduled_minute_count - CLOSING_BLACKOUT_MINUTES)
    )
    return SetupAnalysis(
        context=context,
        valid_bars=bars,
        open_price=open_price,
        opening_high=opening_high,
        relative_volume=relative_volume,
        setup_indexes=np.select([is_pullback, is_gap_up, has_high_volume], [0, 1, 2], default=3),
        is_tradable=is_tradable,
        is_active=is_tradable & is_above_level,
        breakout_columns=is_above_level.argmax(axis=1),
    )
