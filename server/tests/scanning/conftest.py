import pytest

from tests.support.scanned_market import ScannedMarket


@pytest.fixture
def market(settings, fake_broker, clock):
    settings.scan_symbols = ",".join(ScannedMarket.SYMBOLS)
    return ScannedMarket(fake_broker.market_source, clock)
