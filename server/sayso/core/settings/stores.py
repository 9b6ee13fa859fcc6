from pydantic import SecretStr
from pydantic_settings import BaseSettings

from sayso.core.settings.service_account import GoogleServiceAccount


class StoreSettings(BaseSettings):
    # The iOS bundle identifier and the Android package name.
    app_identifier: str = "app.sayso.mobile"

    # The app's numeric Apple ID in App Store Connect.
    app_store_app_id: int | None = None
    app_store_issuer_id: str | None = None
    app_store_key_id: str | None = None
    # The In-App Purchase key, in PEM format.
    app_store_private_key: SecretStr | None = None
    # "Apple Root CA - G3" in PEM format: the only root that a signed transaction may chain to.
    app_store_root_certificate: str | None = None
    app_store_url: str = "https://api.storekit.apple.com"
    app_store_sandbox_url: str = "https://api.storekit-sandbox.apple.com"

    play_store_service_account: GoogleServiceAccount | None = None
    play_store_url: str = "https://androidpublisher.googleapis.com"
