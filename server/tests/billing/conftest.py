import pytest

from sayso.billing.plans import Plan
from tests.factories.billing import buy_plan
from tests.factories.users import create_user
from tests.support.billing import submit_purchase


@pytest.fixture
def user(session):
    """Unverified, so that a plan change sends no mail."""
    return create_user(session, email_verified_at=None)


@pytest.fixture(params=["app_store", "play_store"])
def store(request):
    return request.param


@pytest.fixture
def subscription(client, fake_stores, store, user):
    """A Trader subscription that the server has verified."""
    subscription = buy_plan(fake_stores, store, user, Plan.TRADER)
    submit_purchase(client, fake_stores, subscription).raise_for_status()
    return subscription
