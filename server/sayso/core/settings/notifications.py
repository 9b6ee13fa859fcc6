from typing import Literal

from pydantic import EmailStr, SecretStr
from pydantic_settings import BaseSettings

from sayso.core.settings.pem import PemPrivateKey
from sayso.core.settings.service_account import GoogleServiceAccount


class NotificationSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    # Empty for a relay that needs no login.
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender_address: EmailStr

    # The legal pages name the operator, and problem reports go to its address.
    operator_name: str = "Sayso"
    operator_email: EmailStr

    apns_team_id: str | None = None
    apns_key_id: str | None = None
    # The content of the .p8 file.
    apns_private_key: PemPrivateKey | None = None
    apns_base_url: str = "https://api.push.apple.com"

    fcm_service_account: GoogleServiceAccount | None = None
    fcm_base_url: str = "https://fcm.googleapis.com"
