"""The fakes of one local stack."""

from typing import Annotated

from fastapi import Depends, Request

from dev.clock import OffsetClock
from dev.config import StackConfig
from dev.control.market_driver import MarketDriver
from dev.market.replay_source import ReplaySource
from dev.market.synthetic_source import SyntheticSource
from dev.runtime import create_stack_runtime
from tests.fake_broker.broker import FakeBroker
from tests.fake_broker.state import BrokerState
from tests.fake_mail.server import FakeMailServer
from tests.fake_push.gateways import FakePushGateways
from tests.fake_stores.keys import load_store_keys
from tests.fake_stores.stores import FakeStores


class FakeEnvironment:
    def __init__(self, config: StackConfig) -> None:
        state_directory = config.state_directory
        self.config = config
        self.runtime = create_stack_runtime(config)
        self.clock = OffsetClock(state_directory)
        source = (
            ReplaySource(config.replay_directory)
            if config.replay_directory
            else SyntheticSource(state_directory)
        )
        self.market = MarketDriver(self.runtime, self.clock, source)
        self.broker = FakeBroker(self.clock, source)
        self.mail_server = FakeMailServer(config.smtp_port)
        self.push_gateways = FakePushGateways()
        self.stores = FakeStores(
            load_store_keys(state_directory), self.clock, state_directory / "stores.json"
        )

    def reset_broker(self) -> None:
        """Delete every account and fault. Orders then wait for a fill on demand."""
        with self.broker.lock:
            self.broker.state = BrokerState()
            self.broker.reset_controls()
            self.broker.switches.fills_orders = False


async def get_environment(request: Request) -> FakeEnvironment:
    environment: FakeEnvironment = request.app.state.environment
    return environment


Environment = Annotated[FakeEnvironment, Depends(get_environment)]
