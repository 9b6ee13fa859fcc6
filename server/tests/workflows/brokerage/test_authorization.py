import pytest
from sqlalchemy import select

from sayso.broker.models import BrokerConnection
from tests.factories.users import create_auth_headers, create_user
from tests.support.broker_authorization import authorize_brokerage, complete_authorization


@pytest.fixture
def return_url(client, runtime, fake_broker):
    return authorize_brokerage(client, runtime.http_client)


def test_callback_only_redirects_to_app(session, return_url):
    assert str(return_url).startswith("sayso://broker-return?code=")
    assert session.scalars(select(BrokerConnection)).all() == []


@pytest.mark.parametrize("error", ["access_denied", "user_declined"])
def test_denial_returns_to_app_with_error(client, runtime, fake_broker, error):
    fake_broker.switches.denial_error = error

    return_url = authorize_brokerage(client, runtime.http_client, decision="deny")

    assert return_url.params["error"] == error


def test_callback_with_unknown_state_forwards_no_code(anonymous_client):
    response = anonymous_client.get("/broker/callback?code=1&state=2", follow_redirects=False)

    assert response.headers["location"] == "sayso://broker-return?error=invalid_state"


@pytest.mark.parametrize("url", ["otherapp://broker-return", "sayso://broker-return/other"])
def test_unlisted_return_url_is_refused(client, url):
    response = client.post("/broker/connect", json={"returnUrl": url})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["returnUrl"])


def test_forwarded_link_connects_nobody(client, runtime, session, return_url):
    client.headers.update(create_auth_headers(runtime, create_user(session)))

    response = complete_authorization(client, return_url)

    assert response.json()["code"] == "authorization_failed"
    assert session.scalars(select(BrokerConnection)).all() == []


def test_state_is_single_use(client, fake_broker, return_url):
    complete_authorization(client, return_url)

    response = complete_authorization(client, return_url)

    assert response.json()["code"] == "authorization_failed"
    assert len(fake_broker.find_requests("exchange_code")) == 1


def test_state_expires_after_30_minutes(client, clock, fake_broker, return_url):
    fake_broker.switches.code_lifetime_seconds = 3_600
    clock.advance_time(minutes=30)

    assert complete_authorization(client, return_url).json()["code"] == "authorization_failed"


def test_expired_code_is_refused(client, clock, return_url):
    clock.advance_time(minutes=11)

    assert complete_authorization(client, return_url).json()["code"] == "authorization_failed"


def test_token_without_trading_scope_is_refused(client, fake_broker, return_url):
    fake_broker.switches.granted_scope = "data"

    assert complete_authorization(client, return_url).json()["code"] == "authorization_failed"


def test_outage_is_reported_as_unreachable(client, fake_broker, return_url):
    fake_broker.add_fault("timeout", "exchange_code")

    assert complete_authorization(client, return_url).json()["code"] == "brokerage_unreachable"


def test_token_is_neither_returned_nor_stored_in_clear(client, session, fake_broker, return_url):
    response = complete_authorization(client, return_url)

    *_, access_token = fake_broker.state.account_ids_by_token
    assert access_token not in response.text
    assert access_token not in session.scalar(select(BrokerConnection.encrypted_access_token))
