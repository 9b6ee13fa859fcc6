from datetime import timedelta

from sayso.market_data.types import Bar


def build_minute_bars(start, closes):
    return [
        Bar(start + timedelta(minutes=index), close, close, close, close, volume=1_000)
        for index, close in enumerate(closes)
    ]
