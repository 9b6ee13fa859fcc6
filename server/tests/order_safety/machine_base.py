"""Setup and checks of the state machine. `machine` adds its steps."""

import sys
from contextlib import contextmanager
from dataclasses import replace
from datetime import timedelta

import httpx
from hypothesis.stateful import RuleBasedStateMachine, invariant

from sayso.core.task_queue import create_session_factory
from tests.fake_broker.broker import FakeBroker
from tests.fake_broker.transport import FakeBrokerTransport
from tests.fixtures.storage import delete_all_rows
from tests.order_safety import invariants
from tests.order_safety.harness import TradingHarness, tolerate_failure
from tests.order_safety.ledger import SymbolLedger
from tests.order_safety.strategies import HOLDINGS, SYMBOLS
from tests.support.clock import ManualClock

RECOVERY_TIMEOUT_SECONDS = 360
# The app polls faster than this while it waits for anything.
IDLE_POLL_DELAY = timedelta(seconds=15)


def assert_no_violations(violations):
    messages = list(violations)
    assert not messages, "; ".join(messages)


class CheckedMachine(RuleBasedStateMachine):
    def __init__(self, runtime):
        super().__init__()
        delete_all_rows(runtime.engine)
        runtime.redis.flushdb()
        self.clock = ManualClock()
        self.broker = FakeBroker(self.clock)
        self.runtime = replace(
            runtime,
            clock=self.clock,
            session_factory=create_session_factory(runtime.engine, runtime.task_queue),
            http_client=httpx.Client(transport=FakeBrokerTransport(self.broker)),
        )
        self.harness = TradingHarness(self.runtime, self.broker)
        self.ledgers = {
            (mode, symbol): SymbolLedger(self.harness.accounts[mode], symbol)
            for mode, symbol in HOLDINGS
        }

    @invariant()
    def check_after_every_step(self):
        self.broker.advance_accounts()
        assert_no_violations(invariants.find_unapproved_buys(self.harness))
        assert_no_violations(invariants.find_crossed_modes(self.harness))
        for ledger in self.list_traded_ledgers():
            assert_no_violations(invariants.find_excess_sales(ledger))
            assert_no_violations(invariants.find_lowered_stops(ledger))
            assert_no_violations(invariants.find_repeated_events(self.harness, ledger))

    def teardown(self):
        """End each sequence with a recovery, unless it has already failed."""
        if sys.exception() is None:
            self.restore_network()
            self.wait_for_recovery(self.find_unalerted_gaps)
            self.remove_obstacles()
            self.wait_for_recovery(self.find_remaining_gaps, waits_until_idle=True)
            assert_no_violations(invariants.find_second_pass_changes(self.harness))
            self.check_after_every_step()

    def list_traded_ledgers(self):
        return [ledger for ledger in self.ledgers.values() if ledger.list_app_orders()]

    @contextmanager
    def run_step(self, disturbances, seconds):
        """Disturb the enclosed step, then run the worker for `seconds`, or not at all for None."""
        for kind, value in disturbances:
            self.add_disturbance(kind, value)
        with tolerate_failure():
            yield
        if seconds is not None:
            self.harness.run_worker(seconds)

    def add_disturbance(self, kind, value):
        match kind:
            case "fault":
                self.broker.add_fault(**value)
            case "read_lag":
                for account in self.harness.accounts.values():
                    self.broker.serve_stale_reads(self.broker.take_snapshot(account), value)
            case "rejection":
                self.broker.reject_next_order(**value)
            case "crash_after_commits":
                self.harness.commits_until_crash = value

    def restore_network(self):
        self.broker.clear_faults()
        self.harness.commits_until_crash = None
        self.harness.reconnect_accounts()

    def remove_obstacles(self):
        """Remove every reason for the brokerage to refuse or delay a sell."""
        self.broker.state.rejections.clear()
        for account in self.harness.accounts.values():
            account.is_trading_blocked = False
            for order in account.find_orders(is_outside=True, is_open=True):
                self.broker.end_order(order.id)
        self.broker.switches.fills_orders = True
        for symbol in SYMBOLS:
            self.broker.resume_symbol(symbol)

    def find_unalerted_gaps(self):
        for ledger in self.list_traded_ledgers():
            yield from invariants.find_uncovered_shares(self.harness, ledger, accepts_alert=True)

    def find_remaining_gaps(self):
        for ledger in self.ledgers.values():
            yield from invariants.find_uncovered_shares(self.harness, ledger, accepts_alert=False)
            yield from invariants.find_unrecorded_changes(self.harness, ledger)

    def wait_for_recovery(self, find_violations, *, waits_until_idle=False):
        def has_recovered():
            self.broker.advance_accounts()
            return (not waits_until_idle or self.is_idle()) and not any(find_violations())

        self.harness.run_worker(RECOVERY_TIMEOUT_SECONDS, until=has_recovered)
        self.check_after_every_step()
        assert_no_violations(find_violations())

    def is_idle(self):
        due_at = self.harness.get_next_due_time()
        is_polling_slowly = due_at is None or due_at - self.clock.get_time() >= IDLE_POLL_DELAY
        return is_polling_slowly and not self.broker.delayed_writes
