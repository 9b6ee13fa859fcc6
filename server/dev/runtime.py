"""The real runtime, with the stack's clock and the addresses of its fakes handed in."""

from dev.clock import OffsetClock
from dev.config import StackConfig
from dev.market.replay_source import list_replay_symbols
from dev.market.synthetic import SYNTHETIC_SYMBOLS
from dev.settings import build_local_settings
from sayso.core.logging import configure_logging
from sayso.core.runtime import Runtime, create_runtime
from tests.fake_mail.server import build_mail_settings
from tests.fake_push.settings import build_push_settings
from tests.fake_stores.keys import load_store_keys
from tests.fake_stores.settings import build_store_settings

# The phone's deep link, or the browser preview's page.
RETURN_URL_PATTERN = r"(sayso:/|http://(localhost|127\.0\.0\.1):\d+)/broker-return"


def create_stack_runtime(config: StackConfig) -> Runtime:
    configure_logging("WARNING")
    replay_directory = config.replay_directory
    symbols = list_replay_symbols(replay_directory) if replay_directory else SYNTHETIC_SYMBOLS
    settings = build_local_settings(
        api_url=config.api_url,
        broker_url=config.control_url,
        database_url=config.database_url,
        redis_url=config.redis_url,
        upload_directory=config.state_directory / "uploads",
        broker_return_url_pattern=RETURN_URL_PATTERN,
        scan_symbols=",".join(symbols),
        **build_mail_settings(config.smtp_port),
        **build_push_settings(f"{config.control_url}/push"),
        **build_store_settings(
            load_store_keys(config.state_directory), f"{config.control_url}/stores"
        ),
    )
    return create_runtime(settings, OffsetClock(config.state_directory))
