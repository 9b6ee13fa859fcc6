import httpx
import pytest

from tests.factories.users import PASSWORD

EMAIL = "ada@example.com"
NEW_PASSWORD = "a brand new password"


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, code, email=EMAIL, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return client.post("/auth/password-reset/confirm", json=body)


@pytest.fixture
def code(anonymous_client, user, runtime, task_queue, fake_mail):
    request_reset(anonymous_client)
    task_queue.run_tasks(runtime)
    return fake_mail.mails[0].extract_code()


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 403)])
def test_only_the_new_password_signs_in(anonymous_client, code, password, expected_status):
    confirm_reset(anonymous_client, code)

    response = anonymous_client.post("/auth/signin", json={"email": EMAIL, "password": password})

    assert response.status_code == expected_status


def test_reset_returns_a_working_token(anonymous_client, code):
    token = confirm_reset(anonymous_client, code).json()["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


def test_reset_revokes_earlier_sessions(anonymous_client, client, code):
    confirm_reset(anonymous_client, code)

    assert client.get("/me").status_code == 401


def test_code_works_once(anonymous_client, code):
    confirm_reset(anonymous_client, code)

    assert confirm_reset(anonymous_client, code).json()["code"] == "invalid_code"


def test_refused_password_leaves_the_code_usable(anonymous_client, code):
    confirm_reset(anonymous_client, code, password="short")

    assert confirm_reset(anonymous_client, code).status_code == 200


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_requests_are_answered_alike_with_or_without_an_account(anonymous_client, user, email):
    status_codes = [request_reset(anonymous_client, email).status_code for _ in range(4)]

    assert status_codes == [204, 204, 204, 429]


def test_unknown_email_gets_the_response_of_a_wrong_code(anonymous_client, code):
    response = confirm_reset(anonymous_client, code, email="nobody@example.com")

    assert (response.status_code, response.json()["code"]) == (403, "invalid_code")


def test_unknown_email_is_sent_nothing(anonymous_client, runtime, task_queue, fake_mail):
    request_reset(anonymous_client, "nobody@example.com")
    task_queue.run_tasks(runtime)

    assert fake_mail.mails == []


def test_reset_keeps_the_brokerage_of_a_verified_user(anonymous_client, session, connection, code):
    confirm_reset(anonymous_client, code)

    session.refresh(connection)
    assert connection.status == "connected"


@pytest.fixture
def unverified_user(session, user):
    user.email_verified_at = None
    session.commit()
    return user


def test_reset_verifies_the_email(anonymous_client, unverified_user, code):
    assert confirm_reset(anonymous_client, code).json()["user"]["emailVerified"] is True


def test_reset_disconnects_the_brokerage_of_an_unverified_user(
    anonymous_client, session, unverified_user, connection, code
):
    confirm_reset(anonymous_client, code)

    session.refresh(connection)
    assert (connection.status, connection.encrypted_access_token) == ("revoked", None)


def test_new_password_does_not_sign_in_before_the_brokerage_is_disconnected(
    anonymous_client, http_transport, unverified_user, connection, code
):
    status_codes = set()

    def sign_in_during_disconnect(_request):
        body = {"email": EMAIL, "password": NEW_PASSWORD}
        status_codes.add(anonymous_client.post("/auth/signin", json=body).status_code)
        return httpx.Response(503)

    http_transport.mount_host("alpaca.test", httpx.MockTransport(sign_in_during_disconnect))

    confirm_reset(anonymous_client, code)

    assert status_codes == {403}
