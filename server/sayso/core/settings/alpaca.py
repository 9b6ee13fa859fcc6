import re
from typing import Self

from cryptography.fernet import Fernet, MultiFernet
from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings

APP_RETURN_URL = "sayso://broker-return"


class AlpacaTradingSettings(BaseSettings):
    alpaca_client_id: str
    alpaca_client_secret: SecretStr
    alpaca_authorize_url: str = "https://app.alpaca.markets/oauth/authorize"
    alpaca_oauth_base_url: str = "https://api.alpaca.markets/oauth"
    alpaca_paper_base_url: str = "https://paper-api.alpaca.markets"
    alpaca_live_base_url: str = "https://api.alpaca.markets"
    alpaca_request_timeout_seconds: float = 5
    # Comma-separated Fernet keys. The first encrypts; all of them decrypt.
    token_encryption_keys: SecretStr
    # The OAuth callback forwards its code only to a URL that matches this pattern in full.
    broker_return_url_pattern: re.Pattern[str] = re.compile(APP_RETURN_URL)
    # Shown before connecting. Alpaca's app review can prescribe its wording.
    broker_connect_notice: str = (
        "Sayso will be able to see your Alpaca account and place orders in it at your direction. "
        "Alpaca does not endorse Sayso or guarantee that it works as described."
    )

    def create_token_cipher(self) -> MultiFernet:
        keys = self.token_encryption_keys.get_secret_value().split(",")
        return MultiFernet(Fernet(key.strip()) for key in keys)

    @model_validator(mode="after")
    def check_token_encryption_keys(self) -> Self:
        try:
            self.create_token_cipher()
        except ValueError as error:
            raise ValueError(f"token_encryption_keys is invalid: {error}") from None
        return self


class AlpacaMarketDataSettings(BaseSettings):
    alpaca_api_key_id: str
    alpaca_api_secret_key: SecretStr
    alpaca_data_base_url: str = "https://data.alpaca.markets"
    alpaca_calendar_base_url: str = "https://paper-api.alpaca.markets"
    alpaca_data_feed: str = "iex"
