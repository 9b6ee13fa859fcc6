"""Two API processes, a worker, the scheduler and the fake broker, talking over loopback."""

import itertools
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import httpx
from sqlalchemy import select

from dev.clock import OffsetClock
from dev.config import LOOPBACK_HOST
from dev.settings import build_local_settings
from sayso.core.runtime import create_runtime
from sayso.event_log.models import LogEvent
from tests.factories.broker import create_connection
from tests.factories.signals import create_signal
from tests.factories.users import create_auth_headers, create_user
from tests.fake_broker.remote import RemoteBroker
from tests.support.ports import find_free_port

# Only a failing test waits this long.
TIMEOUT_SECONDS = 120
BROKER_LATENCY_SECONDS = 0.056


def call_simultaneously(function, arguments):
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


class Deployment:
    def __init__(self, stack):
        config = stack.config
        api_ports = (config.api_port, find_free_port())
        stack.start_fakes()
        self.stack, self.worker = stack, stack.start_worker()
        stack.start_beat()
        call_simultaneously(stack.start_api, api_ports)
        self.api_urls = itertools.cycle([f"http://{LOOPBACK_HOST}:{port}" for port in api_ports])
        self.http_client = httpx.Client(timeout=TIMEOUT_SECONDS)
        self.broker = RemoteBroker(config.control_url)
        self.broker.set_latency(BROKER_LATENCY_SECONDS)
        settings = build_local_settings(
            api_url=config.api_url,
            broker_url=config.control_url,
            database_url=config.database_url,
            redis_url=config.redis_url,
        )
        self.runtime = create_runtime(settings, OffsetClock(config.state_directory))

    def kill_worker(self):
        self.worker.kill()
        self.worker.wait()

    def start_worker(self):
        self.worker = self.stack.start_worker()


class Trader:
    """A connected user, whose requests alternate between the API processes."""

    def __init__(self, deployment, cash=100_000):
        self.deployment, self.runtime = deployment, deployment.runtime
        with self.runtime.session_factory() as session:
            self.user = create_user(session)
        self.connection = create_connection(self.runtime, deployment.broker, self.user, cash=cash)
        self.headers = create_auth_headers(self.runtime, self.user)

    def send_request(self, method, path):
        url = next(self.deployment.api_urls) + path
        return self.deployment.http_client.request(method, url, headers=self.headers)

    def create_signal(self, symbol="AAPL"):
        """Propose 10 shares at $100."""
        self.deployment.broker.set_price(symbol, 100)
        now = self.runtime.clock.get_time()
        with self.runtime.session_factory() as session:
            return create_signal(session, self.user, self.connection, symbol=symbol, created_at=now)

    def approve_signal(self, signal):
        return self.send_request("POST", f"/signals/{signal.id}/approve")

    def get_broker_account(self):
        return self.deployment.broker.get_account(self.connection.account_id)

    def list_broker_orders(self):
        orders = self.get_broker_account().orders.values()
        return [(order.side, order.type, order.status) for order in orders]

    def list_positions(self):
        return self.send_request("GET", "/positions").raise_for_status().json()["positions"]

    def list_logged_fills(self):
        statement = select(LogEvent.kind, LogEvent.qty).filter_by(user_id=self.user.id)
        statement = statement.where(LogEvent.kind.in_(["bought", "sold"])).order_by(LogEvent.id)
        with self.runtime.session_factory() as session:
            return session.execute(statement).all()
