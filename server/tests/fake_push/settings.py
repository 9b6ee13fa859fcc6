from functools import cache

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from pydantic import SecretStr

from sayso.core.settings.service_account import GoogleServiceAccount
from tests.fake_stores.keys import serialize_private_key

APNS_TEAM_ID = "FAKETEAM01"
# Derived from a constant, so that the workers and the fake agree on it across processes.
APNS_KEY = ec.derive_private_key(1234567890, ec.SECP256R1())


@cache
def build_push_settings(base_url):
    """Return the settings that send pushes to a fake served at `base_url`."""
    return {
        "apns_base_url": f"{base_url}/apns",
        "apns_team_id": APNS_TEAM_ID,
        "apns_key_id": "FAKEKEY001",
        "apns_private_key": SecretStr(serialize_private_key(APNS_KEY)),
        "fcm_base_url": f"{base_url}/fcm",
        "fcm_service_account": GoogleServiceAccount(
            project_id="sayso-fake",
            client_email="push@example.com",
            private_key=serialize_private_key(rsa.generate_private_key(65537, 2048)),
            token_uri=f"{base_url}/google/token",
        ),
    }
