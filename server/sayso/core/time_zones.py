"""Request field types for times and time zones."""

from datetime import UTC, datetime
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, Field

TIME_ZONE_BY_LOWERCASE_NAME = {name.lower(): name for name in available_timezones()}
MIN_YEAR = 1970
MAX_YEAR = 2200


def normalize_time_zone(name: str) -> str:
    time_zone = TIME_ZONE_BY_LOWERCASE_NAME.get(name.strip().lower())
    if time_zone is None:
        raise ValueError("That isn’t a known time zone. Use a name such as America/New_York.")
    return time_zone


def convert_to_utc(timestamp: datetime) -> datetime:
    if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return timestamp.astimezone(UTC)


TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(normalize_time_zone)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
