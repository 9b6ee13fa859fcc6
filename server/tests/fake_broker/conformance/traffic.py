"""Calls every adapter method against the fake, through each state that changes a response."""

import math
from contextlib import suppress
from datetime import timedelta

import httpx

from sayso.broker.alpaca.client import FILL_PAGE_SIZE, ORDER_PAGE_SIZE, AlpacaClient
from sayso.broker.errors import BrokerError
from sayso.market_data.alpaca import AlpacaMarketData
from sayso.market_data.types import Timeframe
from tests.factories.market_data import build_minute_bars
from tests.fake_broker.broker import FakeBroker
from tests.fake_broker.transport import FakeBrokerTransport
from tests.support.broker_orders import replace_stop, submit_entry, submit_sell, submit_stop
from tests.support.clock import START_TIME, ManualClock

BASE_URL = "http://alpaca.test"
HISTORY_START = START_TIME - timedelta(days=1)


class UnlimitedBudget:
    def check_read(self):
        pass

    def record_rate_limit(self, rate_limit):
        pass


def record_responses() -> list[httpx.Response]:
    responses = []
    broker = FakeBroker(ManualClock())
    http_client = httpx.Client(
        transport=FakeBrokerTransport(broker), event_hooks={"response": [responses.append]}
    )
    account = broker.create_account()
    client = AlpacaClient(
        http_client,
        f"{BASE_URL}/paper",
        account.access_token,
        UnlimitedBudget(),
        request_timeout_seconds=1,
        total_timeout_seconds=math.inf,
    )
    _run_order_lifecycle(broker, account, client)
    _run_paged_reads(broker, account, client)
    _run_market_data_reads(broker, http_client)
    return responses


def _read_account(account, client):
    client.get_account()
    client.get_equity_history()
    client.list_positions()
    client.list_open_orders()
    client.list_fills(HISTORY_START)
    for order in account.orders.values():
        client.get_order(order.id)
        client.get_order_by_client_id(order.client_order_id)


def _run_order_lifecycle(broker, account, client):
    broker.switches.fills_orders = False
    entry = submit_entry(client)
    broker.fill_order(entry.id, 4)
    _read_account(account, client)

    broker.switches.fills_orders = True
    broker.switches.replace_delay_seconds = broker.switches.cancel_delay_seconds = 1
    replacement = replace_stop(client, entry.stop_leg)
    with suppress(BrokerError):
        submit_sell(client)
    _read_account(account, client)

    broker.clock.advance_time(seconds=1)
    client.cancel_order(replacement.id)
    with suppress(BrokerError):
        client.cancel_order(replacement.id)
    _read_account(account, client)

    broker.clock.advance_time(seconds=1)
    broker.end_order(submit_stop(client).id, "expired")
    broker.end_order(submit_stop(client).id, "rejected")
    submit_sell(client)
    broker.add_position(account, "TSLA", "-1.5")
    _read_account(account, client)


def _run_paged_reads(broker, account, client):
    for _ in range(FILL_PAGE_SIZE):
        broker.submit_outside_order(account, "MSFT", "buy", 1)
    client.list_fills(HISTORY_START)
    for _ in range(ORDER_PAGE_SIZE):
        broker.submit_outside_order(account, "MSFT", "buy", 1, limit_price=1)
    client.list_open_orders()


def _run_market_data_reads(broker, http_client):
    provider = AlpacaMarketData(
        http_client,
        data_url=f"{BASE_URL}/data",
        trading_url=f"{BASE_URL}/paper",
        key_id="key",
        secret_key="secret",
        feed="iex",
    )
    symbols, today = ["AAPL", "FB", "GE"], START_TIME.date()
    bars = build_minute_bars(START_TIME - timedelta(hours=1), [100.5] * 60)
    broker.market_source.minute_bars["AAPL"] = bars
    broker.switches.max_bar_page_size = 50
    broker.apply_split("AAPL", new_rate=2)
    broker.apply_split("GE", old_rate=8, new_rate=1)
    broker.change_symbol("FB", "META")
    for timeframe in Timeframe:
        provider.get_bars(symbols, timeframe, HISTORY_START, START_TIME)
    provider.get_snapshots(symbols)
    provider.get_trading_days(today, today)
    provider.get_corporate_actions(symbols, today, today)
