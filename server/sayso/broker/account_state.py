from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple

from sayso.broker.client import BrokerClient
from sayso.broker.types import BrokerAccount, BrokerOrder, BrokerPosition


class AccountState(NamedTuple):
    account: BrokerAccount
    positions: list[BrokerPosition]
    open_orders: list[BrokerOrder]


def fetch_account_state(client: BrokerClient) -> AccountState:
    """Make the three reads concurrently, so that they take one round trip."""
    with ThreadPoolExecutor() as executor:
        positions = executor.submit(client.list_positions)
        open_orders = executor.submit(client.list_open_orders)
        return AccountState(client.get_account(), positions.result(), open_orders.result())
