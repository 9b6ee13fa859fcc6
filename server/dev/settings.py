"""Settings that point the server at local fakes. The secrets here are public."""

from typing import Any

from sayso.core.settings import Settings


def build_local_settings(*, api_url: str, broker_url: str, **overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "jwt_secret": "development-only-jwt-secret-0123456789",
        "token_encryption_keys": "ZGV2ZWxvcG1lbnQtb25seS1mZXJuZXQta2V5LTAxMjM=",
        "public_base_url": api_url,
        "live_trading_enabled": True,
        "alpaca_client_id": "development-client-id",
        "alpaca_client_secret": "development-client-secret",
        "alpaca_api_key_id": "development-key-id",
        "alpaca_api_secret_key": "development-secret-key",
        "alpaca_authorize_url": f"{broker_url}/oauth/authorize",
        "alpaca_oauth_base_url": f"{broker_url}/oauth",
        "alpaca_paper_base_url": f"{broker_url}/paper",
        "alpaca_live_base_url": f"{broker_url}/live",
        "alpaca_data_base_url": f"{broker_url}/data",
        "alpaca_calendar_base_url": f"{broker_url}/paper",
        "smtp_host": "127.0.0.1",
        "mail_sender_address": "sayso@example.com",
        "operator_email": "operator@example.com",
    }
    return Settings(**values | overrides)
