import json

import pytest
from pydantic import ValidationError

from sayso.billing.stores.factory import list_unconfigured_stores
from sayso.core.settings.stores import StoreSettings


@pytest.fixture
def credentials(store_keys):
    return {
        "app_id": 1,
        "issuer_id": "issuer",
        "key_id": "key",
        "private_key": store_keys.app_store_api_key,
        "root_certificate": store_keys.certificate_chain[-1],
    }


def test_credentials_are_read_from_a_json_environment_variable(monkeypatch, credentials):
    monkeypatch.setenv("APP_STORE_CREDENTIALS", json.dumps(credentials))

    assert list_unconfigured_stores(StoreSettings()) == ["play_store"]


@pytest.mark.parametrize("field_name", ["private_key", "root_certificate"])
def test_malformed_pem_stops_the_start(credentials, field_name):
    with pytest.raises(ValidationError, match=f"app_store_credentials.{field_name}"):
        StoreSettings(app_store_credentials=credentials | {field_name: "not PEM"})
