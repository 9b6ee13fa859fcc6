from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import timedelta
from decimal import Decimal

import pytest

from sayso.broker.api_errors import BrokerageUnreachableError, ReconnectRequiredError
from sayso.core.errors import BrokerageBusyError
from sayso.market_data.provider import MarketDataError
from sayso.signals.decisions import skip_signal
from sayso.signals.errors import SignalAlreadyDecidedError
from sayso.trading.errors import InsufficientCashError, OrderInProgressError, PriceUnavailableError
from sayso.trading.limits.blocks import BlockedError
from sayso.trading.limits.halt import set_buying_halted
from tests.trading.driver import EVENING


def leave_cash(fake_broker, broker_account, cash):
    """Invest the rest of the $100,000 elsewhere, so that equity stays the same."""
    fake_broker.transfer_cash(broker_account, cash - 100_000)
    fake_broker.add_position(broker_account, "SPY", Decimal(100_000 - cash) / 100)


def approve_concurrently(driver, signals):
    def approve_unless_busy(signal):
        with suppress(BrokerageBusyError, InsufficientCashError):
            driver.approve_signal(signal)

    with ThreadPoolExecutor(max_workers=10) as executor:
        list(executor.map(approve_unless_busy, signals))


def test_entry_is_a_good_till_cancelled_market_order_with_an_attached_stop(driver):
    driver.approve_signal()

    entry, leg = driver.list_broker_orders()
    assert (entry.type, entry.order_class, entry.time_in_force) == ("market", "oto", "gtc")
    assert (entry.qty, leg.qty, leg.stop_price) == (10, 10, 96)


def test_approval_makes_four_reads_and_one_write(driver):
    driver.approve_signal()

    assert driver.count_requests("reads") == 3
    assert driver.count_requests("get_snapshots") == 1
    assert driver.count_requests("writes") == 1


def test_second_approval_of_a_signal_sends_nothing(driver):
    signal = driver.create_signal()
    driver.approve_signal(signal)

    outcome = driver.approve_signal(signal)

    assert (outcome.state, outcome.order_status) == ("approved", "submitted")
    assert driver.count_requests("writes") == 1


def test_simultaneous_approvals_of_one_signal_make_one_order(driver):
    approve_concurrently(driver, [driver.create_signal()] * 50)

    assert driver.count_requests("writes") == 1


def test_simultaneous_approvals_of_different_signals_stay_within_cash(
    driver, fake_broker, broker_account
):
    leave_cash(fake_broker, broker_account, 2_500)
    fake_broker.switches.fills_orders = False
    signals = [driver.create_signal(symbol=symbol) for symbol in ("AMD", "MU", "META", "TSLA")]

    approve_concurrently(driver, signals)

    # An unfilled buy counts twice: the brokerage's own figure already excludes it.
    assert [order.qty for order in driver.list_broker_orders(side="buy")] == [10, 4]


def test_approval_never_borrows_on_margin(driver, fake_broker, broker_account):
    leave_cash(fake_broker, broker_account, 100)

    with pytest.raises(InsufficientCashError):
        driver.approve_signal()

    assert driver.count_requests("writes") == 0


def test_quantity_falls_when_equity_has_fallen_since_the_proposal(
    driver, fake_broker, broker_account
):
    fake_broker.transfer_cash(broker_account, -95_000)

    assert driver.approve_signal().qty == 5


def test_lowered_quantity_is_explained(driver, fake_broker, broker_account):
    fake_broker.transfer_cash(broker_account, -95_000)

    outcome = driver.approve_signal()

    assert outcome.reason == "Reduced from 10 to 5 shares to fit your account’s current balance."


def test_lowered_quantity_is_pushed(driver, fake_broker, broker_account):
    fake_broker.transfer_cash(broker_account, -95_000)

    driver.approve_signal()

    assert driver.list_push_titles() == ["Your NVDA order is for 5 shares"]


def test_balance_that_lags_behind_a_fill_is_not_spent_twice(driver, fake_broker, broker_account):
    leave_cash(fake_broker, broker_account, 1_500)
    fake_broker.serve_stale_reads(fake_broker.take_snapshot(broker_account), "get_account")
    driver.open_position(symbol="AMD")

    with pytest.raises(OrderInProgressError):
        driver.approve_signal()

    assert driver.count_requests("writes") == 1


def test_remaining_cash_can_be_spent_fifteen_seconds_after_a_fill(
    driver, fake_broker, broker_account, clock
):
    leave_cash(fake_broker, broker_account, 2_100)
    driver.open_position(symbol="AMD")
    clock.advance_time(seconds=15)

    assert driver.approve_signal().qty == 10


def test_small_drift_in_equity_keeps_the_proposed_quantity(driver, fake_broker, broker_account):
    fake_broker.transfer_cash(broker_account, -50)

    assert driver.approve_signal(driver.create_signal(qty=100)).qty == 100


@pytest.mark.parametrize("price", ["101.01", "98.99"])
def test_price_more_than_one_percent_from_entry_withdraws_the_signal(driver, fake_broker, price):
    fake_broker.set_quote("NVDA", bid_price=price, ask_price=price)

    outcome = driver.approve_signal()

    assert (outcome.state, outcome.reason) == ("expired", "Price moved; proposal withdrawn.")
    assert driver.count_requests("writes") == 0


@pytest.mark.parametrize("price", ["101.00", "99.00"])
def test_price_exactly_one_percent_from_entry_is_approved(driver, fake_broker, price):
    fake_broker.set_quote("NVDA", bid_price=price, ask_price=price)

    assert driver.approve_signal().state == "approved"


def test_price_at_the_stop_withdraws_the_signal_even_within_one_percent(driver, fake_broker):
    signal = driver.create_signal(stop_price=Decimal("99.50"))
    fake_broker.set_quote("NVDA", bid_price="99.50", ask_price="99.50")

    assert driver.approve_signal(signal).state == "expired"


def test_refused_stop_price_rejects_the_signal_and_is_never_lowered(driver, fake_broker):
    fake_broker.call_before("submit_order", lambda: fake_broker.set_price("NVDA", 96))

    outcome = driver.approve_signal()
    driver.run_worker(minutes=5)

    assert outcome.state == "rejected"
    assert outcome.reason == "The price fell to the stop before the order arrived."
    assert driver.count_requests("writes") == 1


@pytest.mark.parametrize(
    "quote",
    [
        {"bid_price": 100, "ask_price": 0},
        {"bid_price": 97, "ask_price": 106},
        {"bid_price": 100, "ask_price": 100, "trade_price": 100, "age_seconds": 61},
    ],
    ids=["zero ask", "wide spread", "stale"],
)
def test_untrustworthy_price_leaves_the_signal_pending(driver, fake_broker, quote):
    fake_broker.set_quote("NVDA", **quote)

    with pytest.raises(PriceUnavailableError):
        driver.approve_signal()

    assert driver.get_signal().state == "pending"


def test_wide_quote_gives_way_to_a_fresh_trade(driver, fake_broker):
    fake_broker.set_quote("NVDA", bid_price=97, ask_price=106, trade_price="100.02")

    assert driver.approve_signal().state == "approved"


@pytest.mark.parametrize(
    ("operation", "error"),
    [("reads", BrokerageUnreachableError), ("get_snapshots", MarketDataError)],
)
def test_failed_read_leaves_the_signal_pending(driver, fake_broker, operation, error):
    fake_broker.add_fault("unreachable", operation, count=None)

    with pytest.raises(error):
        driver.approve_signal()

    assert driver.get_signal().state == "pending"


@pytest.mark.parametrize("held_qty", [5, -5], ids=["long", "short"])
def test_symbol_held_outside_the_app_withdraws_the_signal(
    driver, fake_broker, broker_account, held_qty
):
    fake_broker.add_position(broker_account, "NVDA", held_qty)

    outcome = driver.approve_signal()

    assert outcome.reason == "You already hold or have an order for this stock; proposal withdrawn."


def test_symbol_with_an_outside_order_withdraws_the_signal(driver, fake_broker, broker_account):
    fake_broker.submit_outside_order(broker_account, "NVDA", "buy", 1, limit_price=90)

    assert driver.approve_signal().state == "expired"


def test_symbol_with_a_buy_of_unknown_outcome_withdraws_the_signal(driver, fake_broker):
    first_signal = driver.create_signal()
    fake_broker.add_fault("timeout", "submit_order", timing="delayed")
    driver.approve_signal(first_signal)

    outcome = driver.approve_signal(driver.create_signal(source_signal_id=first_signal.id))

    assert outcome.state == "expired"


def test_short_opened_just_before_the_order_shows_the_refusal(driver, fake_broker, broker_account):
    fake_broker.call_before(
        "submit_order", lambda: fake_broker.add_position(broker_account, "NVDA", -5)
    )

    outcome = driver.approve_signal()

    assert outcome.reason == "Your brokerage refused the order: oto orders must be entry orders"


def test_halted_symbol_rejects_the_signal_with_the_reason(driver, fake_broker):
    fake_broker.halt_symbol("NVDA")

    outcome = driver.approve_signal()

    assert (outcome.state, outcome.reason) == ("rejected", "Trading in this stock is halted.")


def test_forbidden_order_rejects_the_signal_and_keeps_the_connection(driver, fake_broker):
    fake_broker.reject_next_order("insufficient buying power", 403)

    outcome = driver.approve_signal()

    assert outcome.reason == "Your brokerage reported insufficient buying power."
    assert driver.get_connection().status == "connected"


@pytest.mark.parametrize("status_code", [401, 403])
def test_invalid_token_prompts_a_reconnect(driver, fake_broker, broker_account, status_code):
    fake_broker.switches.invalid_token_status_code = status_code
    fake_broker.revoke_tokens(broker_account)

    with pytest.raises(ReconnectRequiredError):
        driver.approve_signal()

    assert driver.get_connection().status == "error"


def test_closed_market_withdraws_the_signal_instead_of_queueing_a_buy(driver, clock):
    clock.set_time(EVENING)

    assert driver.approve_signal().reason == "The market has closed; proposal withdrawn."


def test_request_older_than_ten_seconds_sends_nothing(driver, fake_broker, clock):
    fake_broker.call_before("get_account", lambda: clock.advance_time(seconds=10))

    with pytest.raises(BrokerageBusyError):
        driver.approve_signal()

    assert driver.get_signal().state == "pending"


def test_signal_that_expires_during_the_reads_is_not_bought(driver, fake_broker, clock):
    signal = driver.create_signal(expires_at=clock.get_time() + timedelta(seconds=1))
    fake_broker.call_before("get_account", lambda: clock.advance_time(seconds=1))

    assert driver.approve_signal(signal).state == "expired"


def test_signal_that_is_skipped_during_the_reads_is_not_bought(driver, fake_broker, runtime, user):
    signal = driver.create_signal()

    def skip_on_another_phone():
        with runtime.session_factory.begin() as session:
            skip_signal(session, user.id, signal.id, runtime.clock.get_time())

    fake_broker.call_before("get_account", skip_on_another_phone)

    with pytest.raises(SignalAlreadyDecidedError):
        driver.approve_signal(signal)

    assert driver.count_requests("writes") == 0


def test_limit_is_reported_in_preference_to_a_brokerage_outage(driver, session, fake_broker):
    set_buying_halted(session, is_halted=True)
    session.commit()
    fake_broker.add_fault("unreachable", count=None)

    with pytest.raises(BlockedError):
        driver.approve_signal()
