from dataclasses import replace
from datetime import timedelta

from dev.market.synthetic import BreakoutScript, generate_daily_bar, generate_minute_bars
from sayso.core.clock import get_new_york_date


class ScannedMarket:
    """Gives the fake broker enough bars for the real engine, with no breakout until scripted."""

    SYMBOLS = ("AMD", "NVDA", "SPY")

    def __init__(self, source, clock):
        self.source = source
        self.clock = clock
        self.today = get_new_york_date(clock.get_time())
        days = source.get_trading_days(self.today - timedelta(days=80), self.today)
        self.dates = [day.date for day in days]
        for symbol in self.SYMBOLS:
            source.daily_bars[symbol] = [generate_daily_bar(symbol, day) for day in self.dates]
            self.generate_bars(symbol)

    def generate_bars(self, symbol, scripts=()):
        self.source.minute_bars[symbol] = [
            bar for day in self.dates[-11:] for bar in generate_minute_bars(symbol, day, scripts)
        ]

    def script_breakout(self, symbol):
        """Break out in the minute that has just ended."""
        self.generate_bars(symbol, [BreakoutScript(symbol, self.clock.get_time())])

    def get_bar(self, symbol, minutes_ago):
        starts_at = self.clock.get_time().replace(second=0) - timedelta(minutes=minutes_ago)
        return next(bar for bar in self.source.minute_bars[symbol] if bar.starts_at == starts_at)

    def remove_bar(self, symbol, minutes_ago):
        self.source.minute_bars[symbol].remove(self.get_bar(symbol, minutes_ago))

    def replace_bar(self, symbol, minutes_ago, **fields):
        bars, bar = self.source.minute_bars[symbol], self.get_bar(symbol, minutes_ago)
        bars[bars.index(bar)] = replace(bar, **fields)

    def add_bar(self, symbol, bar):
        self.source.minute_bars[symbol].append(bar)
        self.source.minute_bars[symbol].sort(key=lambda bar: bar.starts_at)
