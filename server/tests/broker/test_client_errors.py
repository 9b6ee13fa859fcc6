from datetime import UTC, datetime

import httpx
import pytest

from sayso.broker.connections import create_trading_client
from sayso.broker.errors import (
    BrokerNotFoundError,
    BrokerNotSentError,
    BrokerRateLimitedError,
    BrokerUnauthorizedError,
    BrokerUnknownOutcomeError,
    RefusalReason,
)
from tests.support.broker_orders import expect_refusal, submit_entry


def test_refused_connection_means_not_sent(fake_broker, broker_client):
    fake_broker.add_fault("unreachable")

    with pytest.raises(BrokerNotSentError):
        submit_entry(broker_client)


@pytest.mark.parametrize("kind", ["error", "timeout"])
def test_failed_write_has_unknown_outcome_and_is_not_retried(fake_broker, broker_client, kind):
    fake_broker.add_fault(kind, timing="after")

    with pytest.raises(BrokerUnknownOutcomeError):
        submit_entry(broker_client)

    assert len(fake_broker.find_requests("submit_order")) == 1


def test_unreadable_success_has_unknown_outcome(http_transport, broker_client):
    transport = httpx.MockTransport(lambda _: httpx.Response(200, text="<html>"))
    http_transport.mount_host("alpaca.test", transport)

    with pytest.raises(BrokerUnknownOutcomeError):
        submit_entry(broker_client)


@pytest.mark.parametrize("body_format", ["json", "text", "html"])
def test_read_is_retried_after_server_error(fake_broker, broker_client, body_format):
    fake_broker.switches.gateway_error_format = body_format
    fake_broker.add_fault("error")

    assert broker_client.get_account().equity == 100_000


def test_read_is_not_retried_after_timeout(fake_broker, broker_client):
    fake_broker.add_fault("timeout")

    with pytest.raises(BrokerUnknownOutcomeError):
        broker_client.get_account()


def test_nothing_is_sent_after_total_timeout(runtime, fake_broker, connection):
    client = create_trading_client(runtime, connection, total_timeout_seconds=0)

    with pytest.raises(BrokerNotSentError):
        submit_entry(client)

    assert fake_broker.find_requests("writes") == []


def test_unknown_client_order_id_is_not_found(broker_client):
    with pytest.raises(BrokerNotFoundError):
        broker_client.get_order_by_client_id("entry-1")


@pytest.mark.parametrize("status_code", [401, 403])
@pytest.mark.parametrize("body_format", ["json", "html"])
def test_revoked_token_is_unauthorized(
    fake_broker, broker_client, broker_account, status_code, body_format
):
    fake_broker.switches.invalid_token_status_code = status_code
    fake_broker.switches.gateway_error_format = body_format
    fake_broker.revoke_tokens(broker_account)

    with pytest.raises(BrokerUnauthorizedError):
        submit_entry(broker_client)


def test_unfamiliar_403_with_valid_token_is_a_refusal(fake_broker, broker_client):
    fake_broker.reject_next_order("account is restricted to liquidation only")

    with expect_refusal(RefusalReason.OTHER):
        submit_entry(broker_client)


def test_isolated_401_with_valid_token_means_not_sent(fake_broker, broker_client):
    fake_broker.add_fault("error", "submit_order", status_code=401)

    with pytest.raises(BrokerNotSentError):
        submit_entry(broker_client)


def test_403_means_not_sent_when_token_cannot_be_verified(fake_broker, broker_client):
    fake_broker.reject_next_order("forbidden.")
    fake_broker.add_fault("timeout", "get_account")

    with pytest.raises(BrokerNotSentError):
        submit_entry(broker_client)


def test_rate_limit_reports_reset_time(fake_broker, broker_client):
    fake_broker.switches.requests_per_minute = 0

    with pytest.raises(BrokerRateLimitedError) as error:
        submit_entry(broker_client)

    assert error.value.reset_at == datetime(2027, 1, 12, 15, 31, tzinfo=UTC)
