from typing import Protocol

from sayso.core.trading_mode import TradingMode


class BrokerOAuth(Protocol):
    def build_authorization_url(self, mode: TradingMode, state: str) -> str: ...

    def exchange_code(self, code: str) -> str:
        """Return an access token that may trade, or raise `BrokerError`."""

    def revoke_token(self, access_token: str) -> bool:
        """Attempt revocation, and return whether the brokerage confirmed it."""
