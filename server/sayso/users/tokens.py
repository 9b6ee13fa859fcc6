"""Session tokens: JWTs that name an auth session. They expire on wall time."""

import uuid
from datetime import UTC, datetime, timedelta

import jwt

from sayso.core.errors import UnauthorizedError
from sayso.core.settings import Settings

TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=180)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


def encode_session_token(settings: Settings, auth_session_id: uuid.UUID) -> str:
    claims = {"sub": str(auth_session_id), "exp": datetime.now(UTC) + TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> uuid.UUID:
    """Return the id of the auth session that `token` names."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "exp"]},
        )
        return uuid.UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError):
        raise UnauthorizedError from None
