"""The rules that withhold proposals from every user. Each returns its reason, or None."""

from datetime import timedelta

from sayso.market_data.calendar import SESSION_EDGE_DURATION, MarketStatus
from sayso.scanning.models import Scan
from sayso.trading.limits.blocks import Block, BlockCode

MAX_SCAN_AGE = timedelta(minutes=3)

DELAYED_DATA_BLOCK = Block(
    BlockCode.DELAYED_DATA,
    "Market data is delayed. The engine proposes nothing until prices are current again.",
)


def check_market_hours(market: MarketStatus) -> Block | None:
    if market.accepts_signals:
        return None
    if not market.is_open:
        return Block(BlockCode.MARKET_CLOSED, "Market closed.")
    if market.at < market.opens_at + SESSION_EDGE_DURATION:
        return Block(
            BlockCode.MARKET_OPENING,
            "Proposals start 15 minutes after the open, once prices have settled.",
        )
    return Block(BlockCode.MARKET_CLOSING, "Proposals stop 15 minutes before the close.")


def check_data_freshness(market: MarketStatus, last_scan: Scan | None) -> Block | None:
    if last_scan and last_scan.symbol_count > 0 and market.at - last_scan.minute < MAX_SCAN_AGE:
        return None
    return DELAYED_DATA_BLOCK
