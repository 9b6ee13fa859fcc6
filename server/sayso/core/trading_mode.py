from enum import StrEnum


class TradingMode(StrEnum):
    PAPER = "paper"
    LIVE = "live"
