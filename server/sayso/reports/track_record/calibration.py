"""Compares the confidence that the engine stated with the share of proposals that won."""

import math

from sayso.reports.track_record.schemas import CalibrationBin, RateInterval
from sayso.signals.records import MIN_SAMPLE_SIZE, OutcomeTotals

MAX_BIN_COUNT = 5
Z_SCORE_95_PERCENT = 1.96

TotalsByPercent = dict[int, OutcomeTotals]


def build_calibration(totals_by_percent: TotalsByPercent) -> list[CalibrationBin]:
    return [build_bin(group) for group in group_adjacent_percents(totals_by_percent)]


def sum_totals(totals_by_percent: TotalsByPercent) -> OutcomeTotals:
    return sum(totals_by_percent.values(), OutcomeTotals())


def group_adjacent_percents(totals_by_percent: TotalsByPercent) -> list[TotalsByPercent]:
    """Form groups of similar size. Fixed edges would not suit a retrained model's range."""
    min_group_size = max(MIN_SAMPLE_SIZE, sum_totals(totals_by_percent).sample_size / MAX_BIN_COUNT)
    groups: list[TotalsByPercent] = []
    for percent in sorted(totals_by_percent):
        if not groups or sum_totals(groups[-1]).sample_size >= min_group_size:
            groups.append({})
        groups[-1][percent] = totals_by_percent[percent]
    if len(groups) > 1 and sum_totals(groups[-1]).sample_size < MIN_SAMPLE_SIZE:
        remainder = groups.pop()
        groups[-1] |= remainder
    return groups


def build_bin(group: TotalsByPercent) -> CalibrationBin:
    totals = sum_totals(group)
    total_confidence = sum(percent / 100 * group[percent].sample_size for percent in group)
    return CalibrationBin(
        min_confidence=min(group) / 100,
        max_confidence=max(group) / 100,
        mean_confidence=totals.compute_mean(total_confidence),
        win_rate_interval=compute_wilson_interval(totals),
        record=totals,
    )


def compute_wilson_interval(totals: OutcomeTotals) -> RateInterval | None:
    if totals.win_rate is None:
        return None
    z_squared = Z_SCORE_95_PERCENT**2
    adjusted_size = totals.sample_size + z_squared
    center = (totals.win_count + z_squared / 2) / adjusted_size
    variance = totals.win_count * (1 - totals.win_rate) + z_squared / 4
    margin = Z_SCORE_95_PERCENT * math.sqrt(variance) / adjusted_size
    return RateInterval(low=round(center - margin, 4), high=round(center + margin, 4))
