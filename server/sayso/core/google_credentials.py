"""OAuth access tokens for a Google service account, shared by all processes through Redis."""

import time

import jwt

from sayso.core.runtime import Runtime
from sayso.core.settings.service_account import GoogleServiceAccount

JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
EXPIRY_MARGIN_SECONDS = 300


def fetch_google_access_token(
    runtime: Runtime, service_account: GoogleServiceAccount, scope: str
) -> str:
    """Return a bearer token for `scope`. Raises `httpx.HTTPError` when Google issues none."""
    cache_key = f"google_access_token:{service_account.client_email}:{scope}"
    if cached_token := runtime.redis.get(cache_key):
        return str(cached_token)
    response = runtime.http_client.post(
        service_account.token_uri,
        data={
            "grant_type": JWT_BEARER_GRANT_TYPE,
            "assertion": sign_assertion(service_account, scope),
        },
    )
    body = response.raise_for_status().json()
    access_token: str = body["access_token"]
    cache_seconds = max(1, body["expires_in"] - EXPIRY_MARGIN_SECONDS)
    runtime.redis.set(cache_key, access_token, ex=cache_seconds)
    return access_token


def sign_assertion(service_account: GoogleServiceAccount, scope: str) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": service_account.client_email,
        "scope": scope,
        "aud": service_account.token_uri,
        "iat": issued_at,
        "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
    }
    signing_key = jwt.Key.load(service_account.private_key.get_secret_value(), "RS256")
    return jwt.encode(claims, signing_key, "RS256")
