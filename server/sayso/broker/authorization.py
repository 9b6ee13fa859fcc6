"""The OAuth flow. Only the user who started it can complete it, so a forwarded link is useless."""

import secrets
import uuid
from datetime import datetime, timedelta
from urllib.parse import urlencode

from sqlalchemy import delete
from sqlalchemy.orm import Session

from sayso.broker.alpaca.oauth import AlpacaOAuth
from sayso.broker.api_errors import AuthorizationFailedError
from sayso.broker.models import BrokerAuthorization
from sayso.broker.oauth import BrokerOAuth
from sayso.core.errors import InvalidInputError
from sayso.core.runtime import Runtime
from sayso.core.settings.alpaca import APP_RETURN_URL
from sayso.core.trading_mode import TradingMode

CALLBACK_PATH = "/broker/callback"
# Long enough to open a brokerage account on the way.
AUTHORIZATION_LIFETIME = timedelta(minutes=30)


def create_oauth_client(runtime: Runtime) -> BrokerOAuth:
    redirect_uri = runtime.settings.public_base_url.rstrip("/") + CALLBACK_PATH
    return AlpacaOAuth(runtime.http_client, runtime.settings, redirect_uri)


def start_authorization(
    runtime: Runtime, session: Session, user_id: uuid.UUID, mode: TradingMode, return_url: str
) -> str:
    """Return the URL of the brokerage's authorisation page."""
    if not runtime.settings.broker_return_url_pattern.fullmatch(return_url):
        raise InvalidInputError("That return address isn’t allowed.", field="returnUrl")
    now = runtime.clock.get_time()
    session.execute(
        delete(BrokerAuthorization).where(
            BrokerAuthorization.user_id == user_id, BrokerAuthorization.expires_at <= now
        )
    )
    authorization = BrokerAuthorization(
        state=secrets.token_urlsafe(),
        user_id=user_id,
        mode=mode,
        return_url=return_url,
        expires_at=now + AUTHORIZATION_LIFETIME,
    )
    session.add(authorization)
    return create_oauth_client(runtime).build_authorization_url(mode, authorization.state)


def build_return_url(
    session: Session, state: str | None, code: str | None, error: str | None
) -> str:
    authorization = session.get(BrokerAuthorization, state) if state else None
    if authorization is None:
        return f"{APP_RETURN_URL}?error=invalid_state"
    result = {"code": code} if code else {"error": error or "access_denied"}
    return f"{authorization.return_url}?{urlencode(result | {'state': state})}"


def consume_authorization(
    session: Session, user_id: uuid.UUID, state: str, now: datetime
) -> TradingMode:
    """Delete the user's authorisation with this `state`, and return its mode."""
    mode = session.scalar(
        delete(BrokerAuthorization)
        .where(
            BrokerAuthorization.state == state,
            BrokerAuthorization.user_id == user_id,
            BrokerAuthorization.expires_at > now,
        )
        .returning(BrokerAuthorization.mode)
    )
    if mode is None:
        raise AuthorizationFailedError
    return mode
