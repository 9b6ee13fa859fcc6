from pydantic import SecretStr
from pydantic_settings import BaseSettings


class AlpacaTradingSettings(BaseSettings):
    alpaca_client_id: str
    alpaca_client_secret: SecretStr
    alpaca_authorize_url: str = "https://app.alpaca.markets/oauth/authorize"
    alpaca_oauth_base_url: str = "https://api.alpaca.markets/oauth"
    alpaca_paper_base_url: str = "https://paper-api.alpaca.markets"
    alpaca_live_base_url: str = "https://api.alpaca.markets"
    # Comma-separated Fernet keys. The first encrypts; all of them decrypt.
    token_encryption_keys: SecretStr


class AlpacaMarketDataSettings(BaseSettings):
    alpaca_api_key_id: str
    alpaca_api_secret_key: SecretStr
    alpaca_data_base_url: str = "https://data.alpaca.markets"
    alpaca_calendar_base_url: str = "https://paper-api.alpaca.markets"
    alpaca_data_feed: str = "iex"
