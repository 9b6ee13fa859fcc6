"""Row-wise operations on matrices in which NaN means missing.

Running results use `cumsum` and `accumulate`, so column n never depends on a later column, not
even through rounding. That makes a live scan and a backtest agree exactly.
"""

import numpy as np

from sayso.engine.bars import BoolArray, FloatArray, IntArray


def divide_or_nan(numerator: FloatArray, denominator: FloatArray | IntArray) -> FloatArray:
    return numerator / np.where(denominator > 0, denominator, np.nan)


def compute_percent_change(value: FloatArray, reference: FloatArray) -> FloatArray:
    return 100 * (value / reference - 1)


def compute_row_mean(values: FloatArray) -> FloatArray:
    return divide_or_nan(np.nansum(values, axis=1), np.isfinite(values).sum(axis=1))


def compute_row_median(values: FloatArray) -> FloatArray:
    has_values = np.isfinite(values).any(axis=1)
    medians = np.full(len(values), np.nan)
    medians[has_values] = np.nanmedian(values[has_values], axis=1)
    return medians


def compute_row_maximum(values: FloatArray) -> FloatArray:
    maximum: FloatArray = np.fmax.reduce(values, axis=1, initial=np.nan)
    return maximum


def get_first_present(values: FloatArray) -> FloatArray:
    first: FloatArray = values[np.arange(len(values)), np.isfinite(values).argmax(axis=1)]
    return first


def get_previous_present(values: FloatArray) -> FloatArray:
    """For each cell, the nearest value to its left that is not missing."""
    columns = np.arange(values.shape[1], dtype=np.int32)
    latest_columns = np.maximum.accumulate(np.isfinite(values) * columns, axis=1)
    previous = np.full_like(values, np.nan)
    previous[:, 1:] = np.take_along_axis(values, latest_columns[:, :-1], axis=1)
    return previous


def count_in_window(flags: BoolArray, window_length: int) -> IntArray:
    """For each cell, the number of true flags in the `window_length` columns ending there."""
    totals = np.cumsum(flags, axis=1, dtype=np.int16)
    counts = totals.astype(np.int64)
    counts[:, window_length:] -= totals[:, :-window_length]
    return counts
