"""What the user, the market, the brokerage and the infrastructure can do, in any order."""

from contextlib import suppress
from datetime import timedelta
from decimal import Decimal
from functools import partial

from hypothesis.stateful import initialize, precondition, rule
from hypothesis.strategies import none

from sayso.market_data.calendar import get_market_status
from sayso.trading import intents
from sayso.trading.price_events import handle_prices, record_bar_closes
from sayso.workflows.brokerage.disconnect import disconnect_brokerage
from tests.fake_broker.errors import ApiError
from tests.order_safety import strategies
from tests.order_safety.machine_base import CheckedMachine
from tests.order_safety.strategies import choose_from, holdings, modes, symbols

STEP_ARGUMENTS = {"disturbances": strategies.disturbances, "seconds": strategies.worker_seconds}

disturbed_rule = partial(rule, **STEP_ARGUMENTS)
needs_active_trade = precondition(
    lambda self: any(
        account.positions or account.list_open_orders()
        for account in self.harness.accounts.values()
    )
)


class OrderSafetyMachine(CheckedMachine):
    @initialize(switches=strategies.switches, **STEP_ARGUMENTS)
    def start_first_trade(self, switches, disturbances, seconds):
        self.broker.state.switches = self.broker.switches.model_copy(update=switches)
        self.approve_new_signal(strategies.HOLDINGS[0], 10, 1, disturbances, seconds)

    # The user, in the app.

    @disturbed_rule(
        holding=choose_from(*strategies.HOLDINGS),
        qty=choose_from(10, 6),
        swipe_count=choose_from(1, 2),
    )
    def approve_new_signal(self, holding, qty, swipe_count, disturbances, seconds):
        signal = self.harness.propose_signal(*holding)
        with self.run_step(disturbances, seconds):
            for _ in range(swipe_count):
                self.harness.approve_signal(signal, qty)

    @rule(mode=choose_from("paper", "live"))
    def repeat_approvals_in_mode(self, mode):
        self.harness.switch_mode(mode)
        for signal in self.harness.signals:
            self.harness.approve_signal(signal, self.harness.approved_qty_by_signal_id[signal.id])

    @needs_active_trade
    @disturbed_rule(holding=holdings, cancels_close=choose_from(False, False, True))
    def close_position(self, holding, cancels_close, disturbances, seconds):
        if position := self.harness.find_open_position(*holding):
            with (
                self.run_step(disturbances, seconds),
                self.runtime.session_factory.begin() as session,
            ):
                intents.request_close(session, session.merge(position), self.clock.get_time())
            if cancels_close:
                with self.run_step([], None):
                    intents.cancel_close(self.runtime, position.user_id, position.id)

    @needs_active_trade
    @disturbed_rule(holding=holdings, fraction=choose_from("0.97", "0.995"))
    def raise_stop(self, holding, fraction, disturbances, seconds):
        if position := self.harness.find_open_position(*holding):
            stop_price = self.harness.get_price(position.symbol, fraction)
            with self.run_step(disturbances, seconds):
                intents.request_stop_raise(self.runtime, position.user_id, position.id, stop_price)

    @disturbed_rule(mode=modes, cause=choose_from("disconnect", "expired_token"))
    def interrupt_connection(self, mode, cause, disturbances, seconds):
        with self.run_step(disturbances, seconds):
            if cause == "disconnect":
                disconnect_brokerage(self.runtime, self.harness.user, mode)
            else:
                self.broker.revoke_tokens(self.harness.accounts[mode])
        self.harness.reconnect_accounts()

    # The user, at the brokerage.

    @needs_active_trade
    @disturbed_rule(holding=holdings, qty=choose_from(100, 3))
    def sell_outside(self, holding, qty, disturbances, seconds):
        ledger = self.ledgers[holding]
        held_qty = ledger.account.get_position_qty(ledger.symbol)
        with self.run_step(disturbances, seconds), suppress(ApiError):
            if held_qty > 0 and self.can_prevent_short():
                self.broker.sell_outside(ledger.account, ledger.symbol, min(qty, held_qty))

    def can_prevent_short(self):
        """No client can if its sell is already in transit, or if even the executions lag."""
        is_hidden = any(
            read.operation in ("reads", "list_activities") and self.clock.get_time() < read.until
            for read in self.broker.stale_reads
        )
        is_undetectable = is_hidden or self.broker.delayed_writes
        return self.broker.switches.sell_to_close_prevents_short or not is_undetectable

    @needs_active_trade
    @rule(holding=holdings, order=choose_from(("buy", "1"), ("buy", "0.1"), ("sell", "100")))
    def submit_outside_limit_order(self, holding, order):
        ledger, (side, price_fraction) = self.ledgers[holding], order
        if side == "buy" or ledger.account.get_position_qty(ledger.symbol) > 0:
            price = self.harness.get_price(ledger.symbol, price_fraction)
            with suppress(ApiError):
                self.broker.submit_outside_order(ledger.account, ledger.symbol, side, 4, price)

    # The market and the brokerage.

    @needs_active_trade
    @disturbed_rule(symbol=symbols, fraction=choose_from("1.05", "1.05", "0.99", "0.9"))
    def move_price(self, symbol, fraction, disturbances, seconds):
        prices, now = {symbol: self.harness.get_price(symbol, fraction)}, self.clock.get_time()
        with self.run_step(disturbances, seconds), self.runtime.session_factory.begin() as session:
            self.broker.set_price(symbol, prices[symbol])
            record_bar_closes(session, prices, now)
            handle_prices(session, prices, now)

    @needs_active_trade
    @disturbed_rule(holding=holdings, qty=choose_from(4, 4, 100))
    def fill_order(self, holding, qty, disturbances, seconds):
        if orders := self.ledgers[holding].list_app_orders(is_executable=True):
            with self.run_step(disturbances, seconds):
                self.broker.fill_order(orders[0].id, min(qty, orders[0].remaining_qty))

    @needs_active_trade
    @disturbed_rule(holding=holdings, status=choose_from("canceled", "expired", "rejected"))
    def end_order(self, holding, status, disturbances, seconds):
        if orders := self.ledgers[holding].list_app_orders(is_open=True):
            with self.run_step(disturbances, seconds):
                self.broker.end_order(orders[0].id, status)

    @needs_active_trade
    @rule(holding=holdings, restriction=choose_from(None, "halt", "blocked_account"))
    def restrict_trading(self, holding, restriction):
        ledger = self.ledgers[holding]
        ledger.account.is_trading_blocked = restriction == "blocked_account"
        if restriction == "halt":
            self.broker.halt_symbol(ledger.symbol)
        else:
            self.broker.resume_symbol(ledger.symbol)

    @needs_active_trade
    @rule(
        symbol=symbols,
        split=none() | strategies.splits,
        gap=choose_from("1", "1", "0.9"),
        runs_before_open=choose_from(True, False),
    )
    def pass_night(self, symbol, split, gap, runs_before_open):
        next_open_at = get_market_status(self.runtime).next_open_at
        self.clock.set_time(next_open_at - timedelta(hours=5))
        if split:
            self.broker.apply_split(symbol, **split)
            for ledger in self.ledgers.values():
                if ledger.symbol == symbol:
                    ratio = Decimal(split["new_rate"])
                    ledger.record_split(ratio, self.clock.get_time(), split["is_announced"])
        self.broker.set_price(symbol, self.harness.get_price(symbol, gap))
        if runs_before_open:
            self.clock.set_time(next_open_at - timedelta(seconds=40))
            self.harness.run_worker(40)
        self.clock.set_time(next_open_at)

    # The infrastructure.

    @needs_active_trade
    @rule(kind=choose_from("worker_down", "unreachable", "timeout"), seconds=choose_from(18, 130))
    def pass_outage(self, kind, seconds):
        if kind == "worker_down":
            self.clock.advance_time(seconds=seconds)
            return
        outage = self.broker.add_fault(kind, count=None)
        self.harness.run_worker(seconds)
        self.broker.faults.remove(outage)
