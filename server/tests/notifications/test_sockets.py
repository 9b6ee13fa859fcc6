"""Speaks the Socket.IO wire protocol to the API, with real Redis between worker and API."""

import json
from contextlib import ExitStack
from decimal import Decimal

import pytest

from sayso.notifications.socket_events import AccountUpdatePayload, SignalNewPayload
from sayso.notifications.socket_publishing import (
    broadcast_prices,
    deliver_socket_events,
    verify_socket_sessions,
)
from tests.factories.notifications import SIGNAL_ID, create_socket_events
from tests.factories.users import PASSWORD, create_session_token, create_user

CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"


@pytest.fixture
def open_socket(anonymous_client):
    with anonymous_client, ExitStack() as stack:

        def send_handshake(auth):
            socket = stack.enter_context(
                anonymous_client.websocket_connect(
                    "/socket.io/?EIO=4&transport=websocket", headers={"Upgrade": "websocket"}
                )
            )
            socket.receive_text()
            socket.send_text(CONNECT + json.dumps(auth))
            return socket

        yield send_handshake


@pytest.fixture
def connect_socket(open_socket):
    def connect_with_token(token):
        socket = open_socket({"token": token})
        assert socket.receive_text().startswith(CONNECT)
        return socket

    return connect_with_token


@pytest.fixture
def token(runtime, user):
    return create_session_token(runtime, user)


def receive_event(socket):
    return json.loads(socket.receive_text().removeprefix(EVENT))


def sign_out(client, token):
    client.post("/auth/signout", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize("auth", [{}, {"token": 7}, {"token": "not.a.token"}, {"token": "\ud800"}])
def test_handshake_without_a_valid_token_is_refused(open_socket, auth):
    assert open_socket(auth).receive_text() == CONNECT_ERROR + '{"message":"unauthorized"}'


def test_handshake_with_a_revoked_token_is_refused(open_socket, client, token):
    sign_out(client, token)

    assert open_socket({"token": token}).receive_text().startswith(CONNECT_ERROR)


def test_committed_event_reaches_the_socket(connect_socket, token, runtime, session, user):
    socket = connect_socket(token)
    payload = SignalNewPayload(signal_id=SIGNAL_ID)
    create_socket_events(session, user, payload=payload)

    deliver_socket_events(runtime)

    assert receive_event(socket) == [
        "signal:new",
        {"messageId": str(payload.message_id), "signalId": str(SIGNAL_ID)},
    ]


def test_event_of_another_user_is_not_received(connect_socket, token, runtime, session, user):
    other_user = create_user(session)
    connect_socket(create_session_token(runtime, other_user))
    socket = connect_socket(token)
    create_socket_events(session, other_user)
    create_socket_events(session, user, payload=AccountUpdatePayload())

    deliver_socket_events(runtime)

    assert receive_event(socket)[0] == "account:update"


def test_prices_reach_the_sockets_of_all_users(connect_socket, token, runtime, session):
    other_token = create_session_token(runtime, create_user(session))
    sockets = [connect_socket(token), connect_socket(other_token)]

    broadcast_prices(runtime, {"NVDA": Decimal("187.4")})

    expected_event = ["price:update", {"prices": {"NVDA": "187.40"}, "at": "2027-01-12T15:30:00Z"}]
    assert [receive_event(socket) for socket in sockets] == [expected_event] * 2


def test_sign_out_closes_only_its_own_socket(
    connect_socket, token, client, runtime, user, task_queue
):
    sockets = [connect_socket(token), connect_socket(create_session_token(runtime, user))]

    sign_out(client, token)
    task_queue.run_tasks(runtime)
    broadcast_prices(runtime, {})

    assert [socket.receive_text()[:2] for socket in sockets] == [DISCONNECT, EVENT]


def test_sweep_closes_only_the_revoked_socket_after_a_lost_task(
    connect_socket, token, client, runtime, user
):
    sockets = [connect_socket(token), connect_socket(create_session_token(runtime, user))]
    sign_out(client, token)

    verify_socket_sessions(runtime)
    broadcast_prices(runtime, {})

    assert [socket.receive_text()[:2] for socket in sockets] == [DISCONNECT, EVENT]


def test_account_deletion_closes_the_socket_of_another_phone(
    connect_socket, token, client, runtime, task_queue
):
    socket = connect_socket(token)

    client.post("/me/deletion", json={"password": PASSWORD})
    task_queue.run_tasks(runtime)

    assert socket.receive_text() == DISCONNECT


def drop_subscription(runtime):
    """Close the API's pub/sub connection, which is the only one on this test's Redis index."""
    index = str(runtime.redis.get_connection_kwargs()["db"])
    for client in runtime.redis.client_list("pubsub"):
        if client["db"] == index:
            runtime.redis.client_kill_filter(_id=client["id"])


def test_lost_subscription_closes_the_socket(connect_socket, token, runtime):
    socket = connect_socket(token)

    drop_subscription(runtime)

    assert socket.receive_text() == DISCONNECT


def test_reconnection_restores_a_lost_subscription(connect_socket, token, runtime):
    first_socket = connect_socket(token)
    drop_subscription(runtime)
    first_socket.receive_text()

    socket = connect_socket(token)
    broadcast_prices(runtime, {})

    assert receive_event(socket)[0] == "price:update"
