"""Configuration. Each field is read from the environment variable of the same name."""

from pathlib import Path
from typing import Annotated, Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from sayso.core.settings.alpaca import AlpacaMarketDataSettings, AlpacaTradingSettings
from sayso.core.settings.notifications import NotificationSettings
from sayso.core.settings.scanning import ScanningSettings
from sayso.core.settings.stores import StoreSettings


class DatabaseSettings(BaseSettings):
    # A validation error must not print the secrets that were set.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr
    database_pool_size: int = 24


class Settings(
    DatabaseSettings,
    AlpacaTradingSettings,
    AlpacaMarketDataSettings,
    NotificationSettings,
    ScanningSettings,
    StoreSettings,
):
    model_config = DatabaseSettings.model_config

    redis_url: SecretStr
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    public_base_url: str
    live_trading_enabled: bool = False
    max_concurrent_brokerage_requests: int = 16
    upload_directory: Path = Path("uploads")
    log_level: str = "INFO"

    @model_validator(mode="after")
    def check_brokerage_request_limit(self) -> Self:
        if self.max_concurrent_brokerage_requests >= self.database_pool_size:
            raise ValueError(
                f"max_concurrent_brokerage_requests={self.max_concurrent_brokerage_requests} "
                f"must be below database_pool_size={self.database_pool_size}"
            )
        return self
