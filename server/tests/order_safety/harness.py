"""The real approval and reconciliation code, for one user with a paper and a live account."""

from contextlib import suppress
from datetime import timedelta
from decimal import Decimal

import httpx
from sqlalchemy import event, func, select

from sayso.billing.plans import Plan
from sayso.broker.encryption import decrypt_token
from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.broker.schemas import CompleteConnectRequest, ConnectRequest, ModeRequest
from sayso.broker.types import round_down_to_increment
from sayso.core.errors import ApiError
from sayso.core.trading_mode import TradingMode
from sayso.trading.approval import approve_signal
from sayso.trading.models import Position
from sayso.trading.schemas import ApprovalRequest
from sayso.trading.tasks import dispatch_due_connections
from sayso.users.models import User
from sayso.workflows.brokerage.connect import complete_connection, start_connection
from sayso.workflows.brokerage.mode_switch import switch_mode
from tests.factories.billing import grant_plan
from tests.factories.broker import create_connection
from tests.factories.signals import create_candidate, create_signal
from tests.factories.users import create_user
from tests.fake_broker.faults import SimulatedCrash
from tests.support.task_queue import FUNCTION_BY_TASK_NAME

STOP_FRACTION = Decimal("0.96")
MIN_SWEEP_INTERVAL = timedelta(seconds=1)


def tolerate_failure():
    """A request may be refused and a process may die. Any other exception is a defect."""
    return suppress(ApiError, SimulatedCrash)


class TradingHarness:
    def __init__(self, runtime, broker):
        self.runtime, self.broker, self.clock = runtime, broker, runtime.clock
        with runtime.session_factory() as session:
            self.user = create_user(session)
            grant_plan(session, self.user, Plan.TRADER_PRO)
        self.connections = {
            mode: create_connection(runtime, broker, self.user, mode) for mode in TradingMode
        }
        self.accounts = {
            mode: broker.get_account(connection.account_id)
            for mode, connection in self.connections.items()
        }
        self.signals = []
        self.approved_qty_by_signal_id = {}
        self.commits_until_crash = None
        event.listen(runtime.session_factory, "before_commit", self._count_commit)

    def load_rows(self, model, **attributes):
        with self.runtime.session_factory() as session:
            return session.scalars(select(model).filter_by(**attributes)).all()

    def find_open_position(self, mode, symbol):
        return next(iter(self.load_rows(Position, mode=mode, symbol=symbol, state="open")), None)

    def get_price(self, symbol, fraction=1):
        price = self.broker.get_market().get_price(symbol)
        return round_down_to_increment(price * Decimal(fraction))

    def propose_signal(self, mode, symbol):
        now, price = self.clock.get_time(), self.get_price(symbol)
        stop_price = self.get_price(symbol, STOP_FRACTION)
        with self.runtime.session_factory(info={"is_setup": True}) as session:
            candidate = create_candidate(
                session,
                now,
                symbol=symbol,
                entry_price=price,
                stop_price=stop_price,
                is_recheck=True,
                # A symbol has one candidate for each trigger time.
                triggered_at=now - timedelta(microseconds=len(self.signals)),
            )
            signal = create_signal(
                session, self.user, self.connections[mode], candidate=candidate, created_at=now
            )
        self.signals.append(signal)
        return signal

    def approve_signal(self, signal, qty):
        earlier_qty = self.approved_qty_by_signal_id.get(signal.id, 0)
        self.approved_qty_by_signal_id[signal.id] = max(qty, earlier_qty)
        request = ApprovalRequest(qty=qty, live_confirmed=True)
        with tolerate_failure():
            approve_signal(self.runtime, self.user, signal.id, request, self.clock.get_time())

    def switch_mode(self, mode):
        with tolerate_failure(), self.runtime.session_factory() as session:
            user = session.get(User, self.user.id)
            switch_mode(self.runtime, session, user, ModeRequest(mode=mode, live_confirmed=True))

    def reconnect_accounts(self):
        for mode, account in self.accounts.items():
            connections = self.load_rows(
                BrokerConnection, mode=mode, status=ConnectionStatus.CONNECTED
            )
            if not any(map(self._has_valid_token, connections)):
                with tolerate_failure(), self.runtime.session_factory() as session:
                    self._connect_account(session, account)

    def run_worker(self, seconds, until=lambda: False):
        """Pass time, reconciling only when the stored schedule says so."""
        end_time = self.clock.get_time() + timedelta(seconds=seconds)
        sweep_time = self.clock.get_time()
        while (due_at := self.get_next_due_time()) and max(due_at, sweep_time) <= end_time:
            self.clock.set_time(max(due_at, sweep_time))
            self._run_sweep()
            if until():
                return
            sweep_time = self.clock.get_time() + MIN_SWEEP_INTERVAL
        self.clock.set_time(end_time)

    def get_next_due_time(self):
        statement = select(func.min(BrokerConnection.next_reconcile_at))
        with self.runtime.session_factory() as session:
            return session.scalar(statement.filter_by(status=ConnectionStatus.CONNECTED))

    def _run_sweep(self):
        """Every task that was enqueued earlier is dropped, as a Redis flush would drop it."""
        calls = self.runtime.task_queue.calls
        calls.clear()
        with suppress(SimulatedCrash):
            dispatch_due_connections(self.runtime)
        calls_by_connection_id = {call.arguments["connection_id"]: call for call in calls}
        # A fixed order keeps a sequence reproducible.
        for connection in self.connections.values():
            if call := calls_by_connection_id.get(str(connection.id)):
                with suppress(SimulatedCrash):
                    FUNCTION_BY_TASK_NAME[call.name](self.runtime, **call.arguments)

    def _has_valid_token(self, connection):
        token = decrypt_token(self.runtime.settings, connection.encrypted_access_token)
        return token in self.broker.state.account_ids_by_token

    def _connect_account(self, session, account):
        user = session.get(User, self.user.id)
        request = ConnectRequest(mode=account.mode, live_confirmed=True)
        url = start_connection(self.runtime, session, user, request)
        form = {"decision": "allow", "account_id": account.id}
        callback_url = httpx.URL(self.runtime.http_client.post(url, data=form).headers["location"])
        completion = CompleteConnectRequest(**callback_url.params)
        complete_connection(self.runtime, session, user, completion)

    def _count_commit(self, session):
        if self.commits_until_crash is None or session.info.get("is_setup"):
            return
        self.commits_until_crash -= 1
        if self.commits_until_crash < 0:
            self.commits_until_crash = None
            raise SimulatedCrash
