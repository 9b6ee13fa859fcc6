import json
import logging

import pytest
import structlog
from fastapi.testclient import TestClient

from sayso.core.logging import configure_logging
from sayso.core.middleware import MAX_BODY_BYTES
from tests.factories.users import PASSWORD


@pytest.fixture
def read_log(capsys):
    previous_handlers = logging.root.handlers[:]
    previous_level = logging.root.level

    def run_and_read_log(action):
        configure_logging("DEBUG")
        return action(), capsys.readouterr().out

    yield run_and_read_log
    logging.basicConfig(level=previous_level, handlers=previous_handlers, force=True)
    structlog.reset_defaults()


@pytest.fixture
def unexpected_error_response(api):
    api.add_api_route("/defect", lambda: 1 / 0)
    return TestClient(api, raise_server_exceptions=False).get("/defect")


def test_unexpected_error_has_error_shape(unexpected_error_response):
    assert unexpected_error_response.status_code == 500
    assert list(unexpected_error_response.json()) == ["code", "message", "fields"]


def test_unexpected_error_has_request_id(unexpected_error_response):
    assert "X-Request-ID" in unexpected_error_response.headers


def test_response_carries_time_of_injected_clock(anonymous_client):
    response = anonymous_client.get("/health")

    assert response.headers["X-Server-Time"] == "2027-01-12T15:30:00.000+00:00"


def test_unknown_path_has_error_shape(anonymous_client):
    assert anonymous_client.get("/missing").json() == {
        "code": "not_found",
        "message": "We couldn’t find that.",
        "fields": {},
    }


def test_oversized_body_without_content_length_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/signin", content=iter([b" " * (MAX_BODY_BYTES + 1)]))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_validation_error_does_not_echo_password(anonymous_client):
    response = anonymous_client.post("/auth/signin", json={"password": PASSWORD})

    assert PASSWORD not in response.text


def test_log_line_has_request_id_of_response(anonymous_client, read_log):
    response, log = read_log(lambda: anonymous_client.get("/health"))

    assert json.loads(log.splitlines()[-1])["request_id"] == response.headers["X-Request-ID"]


def test_sign_in_logs_no_secret(anonymous_client, user, read_log):
    body = {"email": user.email, "password": PASSWORD}

    response, log = read_log(lambda: anonymous_client.post("/auth/signin", json=body))

    assert [secret for secret in (PASSWORD, response.json()["token"]) if secret in log] == []


def test_oauth_callback_logs_no_code(anonymous_client, read_log):
    _, log = read_log(lambda: anonymous_client.get("/broker/callback?code=oauth-code&state=1"))

    assert "oauth-code" not in log


def test_brokerage_failure_logs_no_access_token(client, fake_broker, broker_account, read_log):
    fake_broker.add_fault("unreachable", count=None)

    _, log = read_log(lambda: client.get("/broker/equity-history"))

    assert broker_account.access_token not in log
