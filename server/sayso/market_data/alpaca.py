"""`MarketDataProvider` on Alpaca, authenticated with the operator's keys."""

from collections.abc import Callable, Collection, Iterator
from datetime import UTC, date, datetime, time
from decimal import Decimal
from typing import Any, TypeVar

import httpx
import structlog
from tenacity import retry, retry_if_exception, stop_after_attempt

from sayso.core.clock import NEW_YORK
from sayso.core.settings.alpaca import AlpacaMarketDataSettings
from sayso.market_data.provider import MarketDataError, MarketDataProvider
from sayso.market_data.types import (
    Bar,
    CorporateActions,
    Quote,
    Snapshot,
    Split,
    SymbolChange,
    Timeframe,
    Trade,
    TradingDay,
)

logger = structlog.get_logger()

Page = TypeVar("Page")

REQUEST_TIMEOUT_SECONDS = 5.0
BAR_PAGE_SIZE = 10_000
CORPORATE_ACTION_PAGE_SIZE = 1_000
# Keeps the query string below common URL length limits.
SYMBOL_BATCH_SIZE = 500

INVALID_BODY_ERRORS = (ArithmeticError, AttributeError, KeyError, TypeError, ValueError)


def is_retryable_failure(error: BaseException) -> bool:
    if isinstance(error, httpx.HTTPStatusError):
        return error.response.is_server_error
    return isinstance(error, httpx.NetworkError | httpx.RemoteProtocolError)


class AlpacaMarketData:
    def __init__(
        self,
        http_client: httpx.Client,
        *,
        data_url: str,
        trading_url: str,
        key_id: str,
        secret_key: str,
        feed: str,
    ) -> None:
        """`trading_url` serves the calendar, and must be the host that issued the keys."""
        self._http_client = http_client
        self._data_url = data_url.rstrip("/")
        self._trading_url = trading_url.rstrip("/")
        self._headers = {"APCA-API-KEY-ID": key_id, "APCA-API-SECRET-KEY": secret_key}
        self._feed = feed

    def get_trading_days(self, start: date, end: date) -> list[TradingDay]:
        params = {"start": start.isoformat(), "end": end.isoformat()}
        return next(self._fetch_pages(f"{self._trading_url}/v2/calendar", params, _parse_calendar))

    def get_bars(
        self, symbols: Collection[str], timeframe: Timeframe, start: datetime, end: datetime
    ) -> dict[str, list[Bar]]:
        params = {
            "timeframe": timeframe.value,
            "start": start.isoformat(),
            "end": end.isoformat(),
            "adjustment": "split",
            "limit": str(BAR_PAGE_SIZE),
            # Without a feed, Alpaca can answer with 15-minute-old data and no error.
            "feed": self._feed,
        }
        bars_by_symbol: dict[str, list[Bar]] = {}
        for page in self._fetch_symbol_pages("/v2/stocks/bars", symbols, params, _parse_bars):
            for symbol, bars in page.items():
                bars_by_symbol.setdefault(symbol, []).extend(bars)
        return bars_by_symbol

    def get_snapshots(self, symbols: Collection[str]) -> dict[str, Snapshot]:
        params = {"feed": self._feed}
        pages = self._fetch_symbol_pages("/v2/stocks/snapshots", symbols, params, _parse_snapshots)
        return {symbol: snapshot for page in pages for symbol, snapshot in page.items()}

    def get_corporate_actions(
        self, symbols: Collection[str], start: date, end: date
    ) -> CorporateActions:
        params = {
            "types": "forward_split,reverse_split,name_change",
            "start": start.isoformat(),
            "end": end.isoformat(),
            "limit": str(CORPORATE_ACTION_PAGE_SIZE),
        }
        path = "/v1/corporate-actions"
        pages = list(self._fetch_symbol_pages(path, symbols, params, _parse_corporate_actions))
        return CorporateActions(
            splits=tuple(split for page in pages for split in page.splits),
            symbol_changes=tuple(change for page in pages for change in page.symbol_changes),
        )

    def _fetch_symbol_pages(
        self,
        path: str,
        symbols: Collection[str],
        params: dict[str, str],
        parse_page: Callable[[Any], Page],
    ) -> Iterator[Page]:
        sorted_symbols = sorted(set(symbols))
        for start_index in range(0, len(sorted_symbols), SYMBOL_BATCH_SIZE):
            batch = sorted_symbols[start_index : start_index + SYMBOL_BATCH_SIZE]
            batch_params = params | {"symbols": ",".join(batch)}
            yield from self._fetch_pages(self._data_url + path, batch_params, parse_page)

    def _fetch_pages(
        self, url: str, params: dict[str, str], parse_page: Callable[[Any], Page]
    ) -> Iterator[Page]:
        while True:
            try:
                body = self._fetch_json(url, params)
                page = parse_page(body)
            except (httpx.HTTPError, *INVALID_BODY_ERRORS) as error:
                logger.warning("market_data_request_failed", url=url, error=repr(error))
                raise MarketDataError from error
            yield page
            # A page can be short while more remain, so only the token ends the loop.
            if "next_page_token" not in body or not body["next_page_token"]:
                return
            params = params | {"page_token": body["next_page_token"]}

    @retry(retry=retry_if_exception(is_retryable_failure), stop=stop_after_attempt(2), reraise=True)
    def _fetch_json(self, url: str, params: dict[str, str]) -> Any:
        response = self._http_client.get(
            url, params=params, headers=self._headers, timeout=REQUEST_TIMEOUT_SECONDS
        )
        return response.raise_for_status().json()


def create_market_data_provider(
    http_client: httpx.Client, settings: AlpacaMarketDataSettings
) -> MarketDataProvider:
    return AlpacaMarketData(
        http_client,
        data_url=settings.alpaca_data_base_url,
        trading_url=settings.alpaca_calendar_base_url,
        key_id=settings.alpaca_api_key_id,
        secret_key=settings.alpaca_api_secret_key.get_secret_value(),
        feed=settings.alpaca_data_feed,
    )


def _parse_calendar(rows: Any) -> list[TradingDay]:
    return [
        TradingDay(
            date=date.fromisoformat(row["date"]),
            opens_at=_parse_new_york_time(row["date"], row["open"]),
            closes_at=_parse_new_york_time(row["date"], row["close"]),
        )
        for row in rows
    ]


def _parse_new_york_time(date_text: str, time_text: str) -> datetime:
    local_time = time.fromisoformat(time_text)
    return datetime.combine(date.fromisoformat(date_text), local_time, NEW_YORK).astimezone(UTC)


def _parse_bars(body: Any) -> dict[str, list[Bar]]:
    return {
        symbol: [
            Bar(datetime.fromisoformat(row["t"]), row["o"], row["h"], row["l"], row["c"], row["v"])
            for row in rows
        ]
        for symbol, rows in body["bars"].items()
    }


def _parse_snapshots(body: Any) -> dict[str, Snapshot]:
    return {
        symbol: Snapshot(_parse_quote(row.get("latestQuote")), _parse_trade(row.get("latestTrade")))
        for symbol, row in body.items()
        if row
    }


def _parse_quote(row: Any) -> Quote | None:
    if not row:
        return None
    at = datetime.fromisoformat(row["t"])
    return Quote(at, bid_price=_parse_decimal(row["bp"]), ask_price=_parse_decimal(row["ap"]))


def _parse_trade(row: Any) -> Trade | None:
    return Trade(datetime.fromisoformat(row["t"]), _parse_decimal(row["p"])) if row else None


def _parse_corporate_actions(body: Any) -> CorporateActions:
    actions = body["corporate_actions"]
    splits = tuple(
        Split(
            symbol=row["symbol"],
            ex_date=date.fromisoformat(row["ex_date"]),
            old_rate=_parse_decimal(row["old_rate"]),
            new_rate=_parse_decimal(row["new_rate"]),
        )
        for row in actions.get("forward_splits", []) + actions.get("reverse_splits", [])
    )
    symbol_changes = tuple(
        SymbolChange(row["old_symbol"], row["new_symbol"], date.fromisoformat(row["process_date"]))
        for row in actions.get("name_changes", [])
    )
    return CorporateActions(splits, symbol_changes)


def _parse_decimal(number: float) -> Decimal:
    return Decimal(str(number))
