import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr, ValidationError

from sayso.broker.encryption import decrypt_token, rotate_access_tokens
from sayso.core.settings.alpaca import AlpacaTradingSettings


def test_rotated_token_needs_only_new_key(session, settings, connection, broker_account):
    old_key = settings.token_encryption_keys.get_secret_value()
    new_key = Fernet.generate_key().decode()
    settings.token_encryption_keys = SecretStr(f"{new_key}, {old_key}")

    rotate_access_tokens(session, settings)

    settings.token_encryption_keys = SecretStr(new_key)
    session.refresh(connection)
    assert decrypt_token(settings, connection.encrypted_access_token) == broker_account.access_token


def test_malformed_key_is_refused_at_startup():
    with pytest.raises(ValidationError, match="token_encryption_keys is invalid"):
        AlpacaTradingSettings(
            alpaca_client_id="id", alpaca_client_secret="secret", token_encryption_keys="changeme"
        )
