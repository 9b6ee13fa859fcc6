"""`BrokerOAuth` on Alpaca Connect."""

import httpx
from pydantic import BaseModel, TypeAdapter

from sayso.broker.alpaca.responses import parse_body, parse_error, send_request
from sayso.broker.errors import BrokerError, BrokerRefusedError, RefusalReason
from sayso.core.settings.alpaca import AlpacaTradingSettings
from sayso.core.trading_mode import TradingMode

# Market data uses the operator's keys, so the user is not asked for the "data" scope.
REQUIRED_SCOPE = "trading"
EXCHANGE_TIMEOUT_SECONDS = 5
REVOCATION_TIMEOUT_SECONDS = 1.5


class TokenGrant(BaseModel):
    access_token: str
    # RFC 6749 lets the server omit a scope that equals the requested one.
    scope: str = REQUIRED_SCOPE


TOKEN_GRANT = TypeAdapter(TokenGrant)


class AlpacaOAuth:
    def __init__(
        self, http_client: httpx.Client, settings: AlpacaTradingSettings, redirect_uri: str
    ) -> None:
        self._http_client = http_client
        self._settings = settings
        self._redirect_uri = redirect_uri

    def build_authorization_url(self, mode: TradingMode, state: str) -> str:
        params = {
            "response_type": "code",
            "client_id": self._settings.alpaca_client_id,
            "redirect_uri": self._redirect_uri,
            "state": state,
            "scope": REQUIRED_SCOPE,
            # Without env, one token would cover both the paper and the live account.
            "env": mode.value,
        }
        return str(httpx.URL(self._settings.alpaca_authorize_url, params=params))

    def exchange_code(self, code: str) -> str:
        response = self._post_form(
            "/token",
            EXCHANGE_TIMEOUT_SECONDS,
            grant_type="authorization_code",
            code=code,
            redirect_uri=self._redirect_uri,
        )
        grant = parse_body(response, TOKEN_GRANT)
        if REQUIRED_SCOPE not in grant.scope.split():
            message = f"scope={grant.scope!r} lacks {REQUIRED_SCOPE!r}"
            raise BrokerRefusedError(RefusalReason.OTHER, message)
        return grant.access_token

    def revoke_token(self, access_token: str) -> bool:
        """Alpaca does not document this endpoint; the request follows RFC 7009."""
        try:
            self._post_form("/revoke", REVOCATION_TIMEOUT_SECONDS, token=access_token)
        except BrokerError:
            return False
        return True

    def _post_form(self, path: str, timeout_seconds: float, **fields: str) -> httpx.Response:
        credentials = {
            "client_id": self._settings.alpaca_client_id,
            "client_secret": self._settings.alpaca_client_secret.get_secret_value(),
        }
        request = self._http_client.build_request(
            "POST",
            self._settings.alpaca_oauth_base_url.rstrip("/") + path,
            data=fields | credentials,
            timeout=timeout_seconds,
        )
        response = send_request(self._http_client, request)
        if not response.is_success:
            raise parse_error(response)
        return response
