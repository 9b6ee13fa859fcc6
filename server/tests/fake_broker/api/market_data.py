from datetime import date, datetime, timedelta
from uuid import NAMESPACE_OID, uuid5

from sayso.core.clock import NEW_YORK
from sayso.market_data.types import Bar, Snapshot, Split, SymbolChange
from tests.fake_broker.api.messages import Request
from tests.fake_broker.api.trading_format import format_time
from tests.fake_broker.errors import ApiError
from tests.fake_broker.market import Market
from tests.fake_broker.market_source import aggregate_bars, floor_to_day
from tests.fake_broker.switches import Switches

MINUTES_BY_TIMEFRAME = {"1Min": 1, "5Min": 5, "15Min": 15, "30Min": 30, "1Hour": 60}
DELAY_WITHOUT_FEED = timedelta(minutes=15)
CUSIP = "000000000"


def get_calendar(market: Market, switches: Switches, request: Request) -> list[dict]:
    return [
        {
            "date": day.date.isoformat(),
            "open": f"{day.opens_at.astimezone(NEW_YORK):%H:%M}",
            "close": f"{day.closes_at.astimezone(NEW_YORK):%H:%M}",
            "session_open": "0400",
            "session_close": "2000",
            "settlement_date": (day.date + timedelta(days=1)).isoformat(),
        }
        for day in market.source.get_trading_days(*_parse_date_range(request))
    ]


def get_bars(market: Market, switches: Switches, request: Request) -> dict:
    """A page token is the next symbol and the count of its bars already returned."""
    first_symbol, _, offset_text = request.params.get("page_token", "|0").partition("|")
    remaining_count = min(int(request.params.get("limit", 1000)), switches.max_bar_page_size)
    rows_by_symbol = {}
    for symbol in _parse_symbols(request):
        if symbol < first_symbol:
            continue
        offset = int(offset_text) if symbol == first_symbol else 0
        bars = _list_published_bars(market, switches, symbol, request.params)[offset:]
        if page := bars[:remaining_count]:
            rows_by_symbol[symbol] = [_format_bar(bar) for bar in page]
        if len(bars) > remaining_count:
            return {"bars": rows_by_symbol, "next_page_token": f"{symbol}|{offset + len(page)}"}
        remaining_count -= len(page)
    return {"bars": rows_by_symbol, "next_page_token": None}


def get_snapshots(market: Market, switches: Switches, request: Request) -> dict:
    return {
        symbol: _format_snapshot(snapshot)
        for symbol in _parse_symbols(request)
        if (snapshot := market.get_snapshot(symbol))
    }


def list_corporate_actions(market: Market, switches: Switches, request: Request) -> dict:
    symbols, (start, end) = set(_parse_symbols(request)), _parse_date_range(request)
    actions = {}
    for split in market.state.announced_splits:
        if split.symbol in symbols and start <= split.ex_date <= end:
            group_name = "forward_splits" if split.ratio > 1 else "reverse_splits"
            actions.setdefault(group_name, []).append(_format_split(split))
    for change in market.state.announced_symbol_changes:
        if symbols & {change.old_symbol, change.new_symbol} and start <= change.process_date <= end:
            actions.setdefault("name_changes", []).append(_format_symbol_change(change))
    return {"corporate_actions": actions, "next_page_token": None}


def _list_published_bars(
    market: Market, switches: Switches, symbol: str, params: dict[str, str]
) -> list[Bar]:
    start, end = datetime.fromisoformat(params["start"]), datetime.fromisoformat(params["end"])
    latest_start = market.now - timedelta(seconds=switches.bar_delay_seconds)
    if not switches.bars_include_unfinished_minute:
        latest_start -= timedelta(minutes=1)
    if "feed" not in params:
        latest_start -= DELAY_WITHOUT_FEED
    if params["timeframe"] == "1Day":
        bars = _list_daily_bars(market, symbol, start, end, latest_start)
    else:
        minute_count = MINUTES_BY_TIMEFRAME[params["timeframe"]]
        last_minute = min(latest_start, end + timedelta(minutes=minute_count - 1))
        bars = market.source.get_minute_bars(symbol, start, last_minute)
        if minute_count > 1:
            bars = aggregate_bars(bars, lambda at: at - timedelta(minutes=at.minute % minute_count))
    bars = [bar for bar in bars if start <= bar.starts_at <= end]
    return market.adjust_for_splits(symbol, bars) if params.get("adjustment") == "split" else bars


def _list_daily_bars(
    market: Market, symbol: str, start: datetime, end: datetime, latest_start: datetime
) -> list[Bar]:
    midnight = floor_to_day(market.now)
    bars = market.source.get_daily_bars(symbol, start, min(end, midnight - timedelta(seconds=1)))
    if end < midnight:
        return bars
    minute_bars_today = market.source.get_minute_bars(symbol, midnight, latest_start)
    return bars + aggregate_bars(minute_bars_today, lambda _: midnight)


def _parse_symbols(request: Request) -> list[str]:
    symbols = sorted(request.params.get("symbols", "").split(","))
    for symbol in symbols:
        if not symbol.replace(".", "").isalnum():
            raise ApiError(400, f"invalid symbol: {symbol}")
    return symbols


def _parse_date_range(request: Request) -> tuple[date, date]:
    return date.fromisoformat(request.params["start"]), date.fromisoformat(request.params["end"])


def _format_bar(bar: Bar) -> dict:
    return {
        "t": format_time(bar.starts_at),
        "o": bar.open,
        "h": bar.high,
        "l": bar.low,
        "c": bar.close,
        "v": round(bar.volume),
        "n": 1 + round(bar.volume) // 100,
        "vw": bar.close,
    }


def _format_snapshot(snapshot: Snapshot) -> dict:
    body = {}
    if quote := snapshot.quote:
        bid = {"bp": float(quote.bid_price), "bs": 100, "bx": "V"}
        ask = {"ap": float(quote.ask_price), "as": 100, "ax": "V"}
        body["latestQuote"] = {"t": format_time(quote.at), **bid, **ask, "c": ["R"], "z": "C"}
    if trade := snapshot.trade:
        details = {"s": 100, "x": "V", "i": 1, "c": ["@"], "z": "C"}
        body["latestTrade"] = {"t": format_time(trade.at), "p": float(trade.price), **details}
    return body


def _format_split(split: Split) -> dict:
    cusips = {"cusip": CUSIP} if split.ratio > 1 else {"old_cusip": CUSIP, "new_cusip": CUSIP}
    return {
        "id": str(uuid5(NAMESPACE_OID, repr(split))),
        "symbol": split.symbol,
        "old_rate": float(split.old_rate),
        "new_rate": float(split.new_rate),
        "ex_date": split.ex_date.isoformat(),
        "process_date": split.ex_date.isoformat(),
        **cusips,
    }


def _format_symbol_change(change: SymbolChange) -> dict:
    return {
        "id": str(uuid5(NAMESPACE_OID, repr(change))),
        "old_symbol": change.old_symbol,
        "new_symbol": change.new_symbol,
        "old_cusip": CUSIP,
        "new_cusip": CUSIP,
        "process_date": change.process_date.isoformat(),
    }
