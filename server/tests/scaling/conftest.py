import pytest

from benchmarks.deployment import open_deployment


@pytest.fixture
def deployment(storage_index):
    """NVDA trades at $100 and orders fill at once. Each test starts its own server processes."""
    with open_deployment(storage_index) as deployment:
        deployment.start_fakes()
        deployment.broker.update_switches(fills_orders=True)
        deployment.broker.set_price("NVDA", 100)
        yield deployment
