"""Seasons are the calendar quarters in New York, so they need no table and no rollover job."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sayso.core.clock import get_new_york_date, get_new_york_midnight

SEASON_NAMES = ("Winter Season", "Spring Season", "Summer Season", "Fall Season")
MONTHS_PER_SEASON = 3


@dataclass(frozen=True)
class Season:
    id: str
    name: str
    starts_at: datetime
    # Exclusive: the start of the next season.
    ends_at: datetime
    last_day: date


def get_season(now: datetime) -> Season:
    today = get_new_york_date(now)
    quarter_index = (today.month - 1) // MONTHS_PER_SEASON
    next_first_day = get_quarter_start(today.year, quarter_index + 1)
    return Season(
        id=f"{today.year}-Q{quarter_index + 1}",
        name=SEASON_NAMES[quarter_index],
        starts_at=get_new_york_midnight(get_quarter_start(today.year, quarter_index)),
        ends_at=get_new_york_midnight(next_first_day),
        last_day=next_first_day - timedelta(days=1),
    )


def get_quarter_start(year: int, quarter_index: int) -> date:
    """`quarter_index` counts from 0, and 4 is the first quarter of the year after `year`."""
    year_offset, month_index = divmod(quarter_index * MONTHS_PER_SEASON, 12)
    return date(year + year_offset, month_index + 1, 1)
