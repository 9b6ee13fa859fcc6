from datetime import datetime, timedelta

from dev.market.synthetic import list_setup_symbols
from dev.market.synthetic_source import SyntheticSource
from sayso.core.clock import NEW_YORK

TEN_O_CLOCK = datetime(2027, 1, 12, 10, tzinfo=NEW_YORK)


def list_scripted_symbols(source, at):
    return sorted(set(list_setup_symbols(at.date())) - set(source.list_remaining_symbols(at)))


def test_next_day_starts_with_a_symbol_that_has_not_been_scripted(tmp_path):
    source = SyntheticSource(tmp_path)
    next_day = TEN_O_CLOCK + timedelta(days=1)
    source.script_breakout(TEN_O_CLOCK, avoided_symbols=[])

    source.script_breakout(next_day, avoided_symbols=[])

    assert list_scripted_symbols(source, next_day) == ["AMD"]


def test_avoided_symbols_are_passed_over(tmp_path):
    source = SyntheticSource(tmp_path)

    source.script_breakout(TEN_O_CLOCK, avoided_symbols=["NVDA", "AMD"])

    assert list_scripted_symbols(source, TEN_O_CLOCK) == ["AAPL"]


def test_scripts_survive_a_restart(tmp_path):
    SyntheticSource(tmp_path).script_breakout(TEN_O_CLOCK, avoided_symbols=[])

    assert list_scripted_symbols(SyntheticSource(tmp_path), TEN_O_CLOCK) == ["NVDA"]
