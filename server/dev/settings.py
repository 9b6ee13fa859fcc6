"""Settings that point the server at local fakes. The secrets here are public."""

from typing import Any

from sayso.core.settings import Settings

LOCAL_CREDENTIALS = {
    "jwt_secret": "development-only-jwt-secret-0123456789",
    "token_encryption_keys": "ZGV2ZWxvcG1lbnQtb25seS1mZXJuZXQta2V5LTAxMjM=",
    "alpaca_client_id": "development-client-id",
    "alpaca_client_secret": "development-client-secret",
    "alpaca_api_key_id": "development-key-id",
    "alpaca_api_secret_key": "development-secret-key",
    "smtp_host": "127.0.0.1",
    "mail_sender_address": "sayso@example.com",
    "operator_email": "operator@example.com",
}


def build_broker_urls(broker_url: str) -> dict[str, str]:
    return {
        "alpaca_authorize_url": f"{broker_url}/oauth/authorize",
        "alpaca_oauth_base_url": f"{broker_url}/oauth",
        "alpaca_paper_base_url": f"{broker_url}/paper",
        "alpaca_live_base_url": f"{broker_url}/live",
        "alpaca_data_base_url": f"{broker_url}/data",
        "alpaca_calendar_base_url": f"{broker_url}/paper",
    }


def build_local_settings(*, api_url: str, broker_url: str, **overrides: Any) -> Settings:
    values: dict[str, Any] = {
        **LOCAL_CREDENTIALS,
        **build_broker_urls(broker_url),
        "public_base_url": api_url,
        "live_trading_enabled": True,
    }
    return Settings(**values | overrides)
