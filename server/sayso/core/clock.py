"""The only source of domain time."""

from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

NEW_YORK = ZoneInfo("America/New_York")


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time in UTC."""
        ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_new_york_date(timestamp: datetime) -> date:
    """Return the date that quotas, daily tasks and daily P/L count `timestamp` towards."""
    return timestamp.astimezone(NEW_YORK).date()


def get_new_york_midnight(day: date) -> datetime:
    return datetime.combine(day, time.min, NEW_YORK).astimezone(UTC)
