import time

import jwt
import pytest
from pydantic import SecretStr

from sayso.users.tokens import load_signing_key
from tests.factories.users import create_device


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not.a.token", "Basic YTpi"])
def test_malformed_authorization_is_unauthorized(anonymous_client, authorization):
    response = anonymous_client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_token_signed_with_another_secret_is_unauthorized(client, settings):
    settings.jwt_secret = SecretStr("another-secret-of-at-least-32-characters")

    assert client.get("/me").status_code == 401


@pytest.mark.parametrize(("remaining_seconds", "expected_status"), [(60, 200), (-1, 401)])
def test_token_is_valid_until_it_expires(
    anonymous_client, session, user, settings, remaining_seconds, expected_status
):
    claims = {"sub": str(create_device(session, user).id), "exp": time.time() + remaining_seconds}
    token = jwt.encode(claims, load_signing_key(settings), "HS256")

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == expected_status
