"""The clock that all processes of a local stack share."""

from datetime import UTC, datetime, timedelta
from pathlib import Path


class OffsetClock:
    """Wall time plus an offset, which is stored in a file so that it survives a restart."""

    def __init__(self, state_directory: Path) -> None:
        self._offset_path = state_directory / "clock-offset"

    @property
    def is_set(self) -> bool:
        return self._offset_path.exists()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=float(self._offset_path.read_bytes()))

    def set_time(self, current_time: datetime) -> None:
        # The rename is atomic, so no other process reads a partial file.
        temporary_path = self._offset_path.with_suffix(".tmp")
        temporary_path.write_text(str((current_time - datetime.now(UTC)).total_seconds()))
        temporary_path.replace(self._offset_path)
