from pydantic import BaseModel
from pydantic_settings import BaseSettings

from sayso.core.settings.pem import PemCertificate, PemPrivateKey
from sayso.core.settings.service_account import GoogleServiceAccount


class AppStoreCredentials(BaseModel):
    # The app's numeric Apple ID in App Store Connect.
    app_id: int
    issuer_id: str
    key_id: str
    # The In-App Purchase key.
    private_key: PemPrivateKey
    # "Apple Root CA - G3": the only root that a signed transaction may chain to.
    root_certificate: PemCertificate


class StoreSettings(BaseSettings):
    # The iOS bundle identifier and the Android package name.
    app_identifier: str = "app.sayso.mobile"

    app_store_credentials: AppStoreCredentials | None = None
    app_store_url: str = "https://api.storekit.apple.com"
    app_store_sandbox_url: str = "https://api.storekit-sandbox.apple.com"

    play_store_service_account: GoogleServiceAccount | None = None
    play_store_url: str = "https://androidpublisher.googleapis.com"
