"""Drives one account through the real pipeline, and reads both sides of the result."""

from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import select

from sayso.broker.models import BrokerConnection
from sayso.core.clock import NEW_YORK
from sayso.event_log.models import LogEvent
from sayso.signals.models import Signal
from sayso.trading.approval import approve_signal
from sayso.trading.intents import request_close, request_stop_raise
from sayso.trading.models import Position
from sayso.trading.price_events import record_bar_closes
from sayso.trading.reconciliation.reconcile import reconcile_connection
from sayso.trading.schemas import ApprovalRequest
from sayso.trading.tasks import reconcile_if_due
from tests.factories.signals import create_signal
from tests.support.outbox import list_pushes

EVENING = datetime(2027, 1, 12, 18, 0, tzinfo=NEW_YORK)
NEXT_MORNING = datetime(2027, 1, 13, 9, 15, tzinfo=NEW_YORK)
NEXT_OPEN = datetime(2027, 1, 13, 9, 30, tzinfo=NEW_YORK)


class AccountDriver:
    """The default trade is 10 NVDA at $100 with a stop at $96."""

    def __init__(self, runtime, fake_broker, user, connection):
        self.runtime, self.clock, self.fake_broker = runtime, runtime.clock, fake_broker
        self.user, self.connection = user, connection

    def create_signal(self, **overrides):
        with self.runtime.session_factory() as session:
            now = self.clock.get_time()
            return create_signal(session, self.user, self.connection, created_at=now, **overrides)

    def approve_signal(self, signal=None, **request_fields):
        signal = signal or self.create_signal()
        request = ApprovalRequest(**request_fields)
        return approve_signal(self.runtime, self.user, signal.id, request, self.clock.get_time())

    def open_position(self, **signal_overrides):
        signal = self.create_signal(**signal_overrides)
        self.approve_signal(signal, live_confirmed=True)
        self.reconcile_once()
        return self.get_position(signal_id=signal.id)

    def fill_entry_partially(self, qty):
        self.fake_broker.switches.fills_orders = False
        self.approve_signal()
        self.fake_broker.fill_order(self.list_broker_orders(side="buy")[0].id, qty)

    def request_close(self):
        with self.runtime.session_factory.begin() as session:
            position = session.get(Position, self.get_position().id)
            request_close(session, position, self.clock.get_time())

    def request_stop_raise(self, stop_price):
        request_stop_raise(self.runtime, self.user.id, self.get_position().id, Decimal(stop_price))

    def close_bar(self, price):
        self.fake_broker.set_price("NVDA", price)
        with self.runtime.session_factory.begin() as session:
            record_bar_closes(session, {"NVDA": Decimal(price)}, self.clock.get_time())

    def end_stop(self, status="canceled"):
        """End the open stop at the brokerage, without the app."""
        self.fake_broker.end_order(self.get_open_stop().id, status)

    def reconcile_once(self):
        reconcile_connection(self.runtime, self.connection.id)

    def run_worker(self, **duration):
        """Advance the clock, reconciling only at the times that the pipeline itself scheduled."""
        end_time = self.clock.get_time() + timedelta(**duration)
        while (due_at := self._get_due_time()) and due_at <= end_time:
            self.clock.set_time(max(due_at, self.clock.get_time()))
            reconcile_if_due(self.runtime, str(self.connection.id))
        self.clock.set_time(end_time)

    def get_connection(self):
        return self._list_rows(select(BrokerConnection).filter_by(id=self.connection.id))[0]

    def get_signal(self):
        [signal] = self._list_rows(select(Signal).filter_by(connection_id=self.connection.id))
        return signal

    def get_position(self, **columns):
        statement = select(Position).filter_by(connection_id=self.connection.id, **columns)
        return next(iter(self._list_rows(statement)), None)

    def list_events(self, *kinds):
        """Return (summary, detail) of the log events of `kinds`, or of all of them."""
        events = self._list_rows(select(LogEvent).order_by(LogEvent.id))
        return [
            (event.summary, event.detail) for event in events if not kinds or event.kind in kinds
        ]

    def list_push_titles(self, category=None):
        with self.runtime.session_factory() as session:
            return [
                push.title for push in list_pushes(session) if category in (None, push.category)
            ]

    def get_broker_account(self):
        return self.fake_broker.get_account(self.connection.account_id)

    def get_held_qty(self, symbol="NVDA"):
        return self.get_broker_account().get_position_qty(symbol)

    def list_broker_orders(self, **attributes):
        return self.get_broker_account().find_orders(**attributes)

    def get_open_stop(self):
        [stop] = self.list_broker_orders(type="stop", is_open=True)
        return stop

    def list_active_stops(self):
        """Return (qty, price) of each stop that would trigger at the brokerage."""
        stops = self.list_broker_orders(type="stop", is_open=True, is_held=False)
        return [(stop.remaining_qty, stop.stop_price) for stop in stops]

    def list_market_sell_quantities(self):
        sells = self.list_broker_orders(side="sell", type="market", is_outside=False)
        return [sell.qty for sell in sells]

    def count_requests(self, operation):
        return len(self.fake_broker.find_requests(operation))

    def _get_due_time(self):
        connection = self.get_connection()
        return connection.next_reconcile_at if connection.status == "connected" else None

    def _list_rows(self, statement):
        with self.runtime.session_factory() as session:
            return session.scalars(statement).all()
