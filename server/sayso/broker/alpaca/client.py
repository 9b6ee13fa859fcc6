"""`BrokerClient` on Alpaca's Trading API."""

import time
from datetime import datetime
from decimal import Decimal
from typing import Any

import httpx
from pydantic import BaseModel, TypeAdapter
from tenacity import retry, retry_if_exception, stop_after_attempt

from sayso.broker.alpaca.responses import (
    is_possible_authentication_failure,
    parse_body,
    parse_error,
    parse_rate_limit,
    send_request,
)
from sayso.broker.errors import (
    BrokerNotSentError,
    BrokerUnauthorizedError,
    BrokerUnavailableError,
    BrokerUnknownOutcomeError,
)
from sayso.broker.request_budget import RequestBudget
from sayso.broker.types import (
    BrokerAccount,
    BrokerFill,
    BrokerOrder,
    BrokerPosition,
    EquityPoint,
)

ORDER_PAGE_SIZE = 500
FILL_PAGE_SIZE = 100
ACCOUNT_PATH = "/v2/account"


class PortfolioHistory(BaseModel):
    timestamp: list[datetime]
    equity: list[Decimal | None]


ACCOUNT = TypeAdapter(BrokerAccount)
PORTFOLIO_HISTORY = TypeAdapter(PortfolioHistory)
ORDER = TypeAdapter(BrokerOrder)
ORDERS = TypeAdapter(list[BrokerOrder])
POSITIONS = TypeAdapter(list[BrokerPosition])
FILLS = TypeAdapter(list[BrokerFill])


def is_retryable_read_failure(error: BaseException) -> bool:
    """A timeout is not retried: callers hold a lock, and a retry would double their wait."""
    is_timeout = isinstance(error.__cause__, httpx.TimeoutException)
    return isinstance(error, BrokerUnknownOutcomeError) and not is_timeout


class AlpacaClient:
    def __init__(
        self,
        http_client: httpx.Client,
        base_url: str,
        access_token: str,
        request_budget: RequestBudget,
        *,
        request_timeout_seconds: float,
        total_timeout_seconds: float,
    ) -> None:
        self._http_client = http_client
        self._base_url = base_url.rstrip("/")
        self._headers = {"Authorization": f"Bearer {access_token}"}
        self._request_timeout_seconds = request_timeout_seconds
        self._deadline = time.monotonic() + total_timeout_seconds
        self._request_budget = request_budget

    def get_account(self) -> BrokerAccount:
        return parse_body(self._send_read(ACCOUNT_PATH), ACCOUNT)

    def get_equity_history(self) -> list[EquityPoint]:
        response = self._send_read("/v2/account/portfolio/history", period="1D", timeframe="5Min")
        history = parse_body(response, PORTFOLIO_HISTORY)
        # Equity is null for intervals still to come, and 0 before the account was funded.
        return [
            EquityPoint(at=at, equity=equity)
            for at, equity in zip(history.timestamp, history.equity, strict=False)
            if equity
        ]

    def list_positions(self) -> list[BrokerPosition]:
        return parse_body(self._send_read("/v2/positions"), POSITIONS)

    def list_open_orders(self) -> list[BrokerOrder]:
        orders: list[BrokerOrder] = []
        cursor: dict[str, str] = {}
        while True:
            response = self._send_read("/v2/orders", status="open", limit=ORDER_PAGE_SIZE, **cursor)
            page = parse_body(response, ORDERS)
            orders += page
            if len(page) < ORDER_PAGE_SIZE:
                return orders
            cursor = {"before_order_id": page[-1].id}

    def get_order(self, order_id: str) -> BrokerOrder:
        return parse_body(self._send_read(f"/v2/orders/{order_id}", nested="true"), ORDER)

    def get_order_by_client_id(self, client_order_id: str) -> BrokerOrder:
        response = self._send_read("/v2/orders:by_client_order_id", client_order_id=client_order_id)
        order = parse_body(response, ORDER)
        # This endpoint has no `nested` parameter, so it can omit an entry's legs.
        if order.side == "buy" and not order.legs:
            return self.get_order(order.id)
        return order

    def list_fills(self, after: datetime) -> list[BrokerFill]:
        fills: list[BrokerFill] = []
        cursor: dict[str, str] = {}
        while True:
            response = self._send_read(
                "/v2/account/activities",
                activity_types="FILL",
                after=after.isoformat(),
                direction="asc",
                page_size=FILL_PAGE_SIZE,
                **cursor,
            )
            page = parse_body(response, FILLS)
            fills += page
            if len(page) < FILL_PAGE_SIZE:
                return fills
            cursor = {"page_token": page[-1].id}

    def submit_entry(
        self, *, symbol: str, qty: int, stop_price: Decimal, client_order_id: str
    ) -> BrokerOrder:
        # The stop leg inherits time_in_force: with "day" it would expire at the close.
        return self._submit_order(
            symbol=symbol,
            qty=str(qty),
            side="buy",
            type="market",
            time_in_force="gtc",
            order_class="oto",
            stop_loss={"stop_price": format_price(stop_price)},
            client_order_id=client_order_id,
        )

    def submit_stop(
        self, *, symbol: str, qty: int, stop_price: Decimal, client_order_id: str
    ) -> BrokerOrder:
        return self._submit_sell(
            symbol,
            qty,
            client_order_id,
            type="stop",
            time_in_force="gtc",
            stop_price=format_price(stop_price),
        )

    def submit_market_sell(self, *, symbol: str, qty: int, client_order_id: str) -> BrokerOrder:
        return self._submit_sell(symbol, qty, client_order_id, type="market", time_in_force="day")

    def replace_stop(
        self, order_id: str, *, stop_price: Decimal, client_order_id: str
    ) -> BrokerOrder:
        body = {"stop_price": format_price(stop_price), "client_order_id": client_order_id}
        return parse_body(self._send_request("PATCH", f"/v2/orders/{order_id}", json=body), ORDER)

    def cancel_order(self, order_id: str) -> None:
        self._send_request("DELETE", f"/v2/orders/{order_id}")

    def _submit_sell(
        self, symbol: str, qty: int, client_order_id: str, **fields: str
    ) -> BrokerOrder:
        return self._submit_order(
            symbol=symbol,
            qty=str(qty),
            side="sell",
            position_intent="sell_to_close",
            client_order_id=client_order_id,
            **fields,
        )

    def _submit_order(self, **body: object) -> BrokerOrder:
        return parse_body(self._send_request("POST", "/v2/orders", json=body), ORDER)

    @retry(
        retry=retry_if_exception(is_retryable_read_failure),
        stop=stop_after_attempt(2),
        reraise=True,
    )
    def _send_read(self, path: str, **params: str | int) -> httpx.Response:
        self._request_budget.check_read()
        return self._send_request("GET", path, params=params)

    def _send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        timeout = min(self._request_timeout_seconds, self._deadline - time.monotonic())
        if timeout <= 0:
            raise BrokerNotSentError(f"total_timeout_seconds elapsed before {method} {path}")
        request = self._http_client.build_request(
            method, self._base_url + path, headers=self._headers, timeout=timeout, **options
        )
        response = send_request(self._http_client, request)
        if rate_limit := parse_rate_limit(response):
            self._request_budget.record_rate_limit(rate_limit)
        if response.is_success:
            return response
        if is_possible_authentication_failure(response):
            if path == ACCOUNT_PATH:
                raise BrokerUnauthorizedError(f"GET {path} returned HTTP {response.status_code}")
            self._verify_access_token()
        raise parse_error(response)

    def _verify_access_token(self) -> None:
        try:
            self._send_read(ACCOUNT_PATH)
        except BrokerUnavailableError as error:
            # The original request got a 401 or 403, so its outcome is not unknown.
            raise BrokerNotSentError("The access token could not be verified") from error


def format_price(price: Decimal) -> str:
    """Omit trailing zeros, which a NUMERIC column adds and Alpaca may count as decimals."""
    return f"{price.normalize():f}"
