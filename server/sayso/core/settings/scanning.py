from pydantic import PositiveInt
from pydantic_settings import BaseSettings


class ScanningSettings(BaseSettings):
    # Comma-separated symbols. None selects the engine's default universe.
    scan_symbols: str | None = None
    # Users per fan-out transaction.
    fan_out_batch_size: PositiveInt = 1000
