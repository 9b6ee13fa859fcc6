from typing import Any

from sayso.core.settings.service_account import GoogleServiceAccount
from sayso.core.settings.stores import AppStoreCredentials
from tests.fake_stores.keys import StoreKeys

APP_IDENTIFIER = "app.sayso.mobile"
APP_APPLE_ID = 1234567890


def build_store_settings(keys: StoreKeys, stores_url: str) -> dict[str, Any]:
    """Return the Settings fields that point the server at the fake stores on `stores_url`."""
    return {
        "app_store_credentials": AppStoreCredentials(
            app_id=APP_APPLE_ID,
            issuer_id="fake-issuer",
            key_id="FAKEKEY123",
            private_key=keys.app_store_api_key,
            root_certificate=keys.certificate_chain[-1],
        ),
        "app_store_url": f"{stores_url}/apple/Production",
        "app_store_sandbox_url": f"{stores_url}/apple/Sandbox",
        "play_store_service_account": GoogleServiceAccount(
            project_id="fake-project",
            client_email="billing@example.com",
            private_key=keys.service_account_key,
            token_uri=f"{stores_url}/google/token",
        ),
        "play_store_url": f"{stores_url}/google",
    }
