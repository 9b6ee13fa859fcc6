from datetime import timedelta

from sayso.market_data.prices import get_cached_prices
from sayso.market_data.types import Bar
from sayso.scanning.price_updates import update_bar_closes, update_quotes
from tests.factories.signals import create_signal
from tests.factories.trading import create_position
from tests.support.clock import START_TIME


def test_held_and_pending_symbols_are_quoted_with_one_request(
    runtime, session, fake_broker, user, connection
):
    create_position(session, user, connection, symbol="AMD")
    create_signal(session, user, connection, symbol="NVDA")
    fake_broker.set_price("AMD", 102)

    update_quotes(runtime)

    assert get_cached_prices(runtime, ["AMD", "NVDA", "TSLA"]) == {"AMD": 102, "NVDA": 100}
    assert len(fake_broker.find_requests("get_snapshots")) == 1


def test_zero_ask_is_not_published_as_a_price(runtime, session, fake_broker, user):
    create_signal(session, user)
    fake_broker.set_quote("NVDA", bid_price=100, ask_price=0)

    update_quotes(runtime)

    assert get_cached_prices(runtime, ["NVDA"]) == {}


def test_quote_at_the_stop_requests_reconciliation(runtime, session, fake_broker, user, connection):
    create_position(session, user, connection)
    fake_broker.set_price("NVDA", 96)

    update_quotes(runtime)

    session.refresh(connection)
    assert connection.next_reconcile_at == START_TIME


def test_closed_market_is_not_quoted(runtime, session, fake_broker, clock, user, connection):
    create_position(session, user, connection)
    clock.advance_time(hours=6)

    update_quotes(runtime)

    assert fake_broker.find_requests("get_snapshots") == []


def test_only_a_completed_bar_raises_the_highest_close(
    runtime, session, fake_broker, clock, user, connection
):
    position = create_position(session, user, connection)
    fake_broker.switches.bars_include_unfinished_minute = True
    fake_broker.market_source.minute_bars["NVDA"] = [
        Bar(START_TIME, 100, 106, 100, 105, 1000),
        Bar(START_TIME + timedelta(minutes=1), 105, 110, 105, 110, 1000),
    ]
    clock.advance_time(minutes=1, seconds=3)

    update_bar_closes(runtime)

    session.refresh(position)
    assert position.highest_close == 105
