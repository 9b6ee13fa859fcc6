"""The outcome rule: what a proposal would have returned had it been approved and left alone."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from enum import StrEnum

import numpy as np

from sayso.engine.bars import ONE_MINUTE, BarLike, BoolArray, FloatArray

# The session of the proposal counts as the first.
HOLDING_SESSION_COUNT = 5
APPROVAL_DELAY = timedelta(minutes=3)
COST_RATE_PER_SIDE = 0.0002


class OutcomeReason(StrEnum):
    STOP = "stop"
    GAP_THROUGH_STOP = "gap_through_stop"
    FIFTH_CLOSE = "fifth_close"


@dataclass(frozen=True)
class TradePlan:
    proposed_at: datetime
    entry_price: float
    stop_price: float
    fifth_close_at: datetime


@dataclass(frozen=True)
class Outcome:
    reason: OutcomeReason
    exit_price: float
    exited_at: datetime
    net_r: float


@dataclass(frozen=True)
class TradeProgress:
    """The state to keep between calls of `advance_trade`."""

    fill_price: float | None = None
    last_price: float | None = None
    outcome: Outcome | None = None


def compute_net_r(fill_price: float, exit_price: float, stop_distance: float) -> float:
    costs = COST_RATE_PER_SIDE * (fill_price + exit_price)
    return (exit_price - fill_price - costs) / stop_distance


def has_usable_prices(*prices: FloatArray | float) -> BoolArray:
    """False for a bar with a missing, infinite or non-positive price, which nothing can fill at."""
    return np.asarray(np.all([np.isfinite(price) & (price > 0) for price in prices], axis=0))


def find_stop_fill(
    open_prices: FloatArray, low_prices: FloatArray, stop_price: float
) -> tuple[int, float] | None:
    """The index of the first bar that reaches the stop, and the price at which the stop fills."""
    indexes = np.flatnonzero(low_prices <= stop_price)
    if len(indexes) == 0:
        return None
    return int(indexes[0]), min(stop_price, float(open_prices[indexes[0]]))


def advance_trade(
    plan: TradePlan, progress: TradeProgress, bars: Sequence[BarLike], now: datetime
) -> TradeProgress:
    """Apply the one-minute `bars` since the previous call, oldest first.

    The trade fills at the first open APPROVAL_DELAY after the proposal. Passing a bar again is
    harmless. `outcome` stays None after the fifth close only if the symbol never traded.
    """
    if progress.outcome is not None:
        return progress
    first_start = plan.proposed_at.replace(second=0, microsecond=0) + APPROVAL_DELAY
    last_start = min(now, plan.fifth_close_at) - ONE_MINUTE
    held_bars = [
        bar
        for bar in bars
        if first_start <= bar.starts_at <= last_start
        and has_usable_prices(float(bar.open), float(bar.low), float(bar.close))
    ]
    if held_bars:
        fill_price = progress.fill_price or float(held_bars[0].open)
        progress = TradeProgress(fill_price, last_price=float(held_bars[-1].close))
    if progress.fill_price is None or progress.last_price is None:
        return progress

    stop_fill = find_stop_fill(
        np.array([float(bar.open) for bar in held_bars]),
        np.array([float(bar.low) for bar in held_bars]),
        plan.stop_price,
    )
    if stop_fill is not None:
        index, exit_price = stop_fill
        is_gap = exit_price < plan.stop_price
        reason = OutcomeReason.GAP_THROUGH_STOP if is_gap else OutcomeReason.STOP
        exited_at = held_bars[index].starts_at
    elif now >= plan.fifth_close_at:
        reason = OutcomeReason.FIFTH_CLOSE
        exit_price, exited_at = progress.last_price, plan.fifth_close_at
    else:
        return progress
    net_r = compute_net_r(progress.fill_price, exit_price, plan.entry_price - plan.stop_price)
    return replace(progress, outcome=Outcome(reason, exit_price, exited_at, net_r))
