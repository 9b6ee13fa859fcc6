from pydantic_settings import BaseSettings


class ScanningSettings(BaseSettings):
    # Comma-separated symbols. None selects the engine's default universe.
    scan_symbols: str | None = None
