from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient

from tests.factories.users import PASSWORD, create_auth_headers, create_user
from tests.support.polling import wait_until
from tests.support.queries import count_lock_waiters


def sign_in(client, email="ada@example.com", password=PASSWORD):
    return client.post("/auth/signin", json={"email": email, "password": password})


def test_sign_in_ignores_the_case_and_padding_of_the_email(anonymous_client, user):
    response = sign_in(anonymous_client, email="  Ada@EXAMPLE.com ")

    assert response.json()["user"]["id"] == str(user.id)


def test_wrong_password_is_refused(anonymous_client, user):
    response = sign_in(anonymous_client, password="wrong")

    assert (response.status_code, response.json()["code"]) == (403, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(anonymous_client, user):
    unknown_email_response = sign_in(anonymous_client, email="nobody@example.com")

    assert unknown_email_response.json() == sign_in(anonymous_client, password="wrong").json()


def test_sign_in_during_a_deletion_is_refused(anonymous_client, runtime, session, user):
    session.delete(user)
    session.flush()

    with ThreadPoolExecutor() as executor:
        request = executor.submit(sign_in, anonymous_client)
        wait_until(lambda: count_lock_waiters(runtime.engine))
        session.commit()

    assert request.result().json()["code"] == "invalid_credentials"


def test_guesses_at_one_account_are_limited_across_addresses(api, user):
    clients = [TestClient(api, client=(f"192.0.2.{index}", 1)) for index in range(11)]

    status_codes = [sign_in(client, password="wrong").status_code for client in clients]

    assert status_codes == [403] * 10 + [429]


def test_guesses_from_one_address_are_limited_across_accounts(anonymous_client, session):
    users = [create_user(session) for _ in range(31)]

    status_codes = [sign_in(anonymous_client, user.email, "wrong").status_code for user in users]

    assert status_codes == [403] * 30 + [429]


def test_sign_out_revokes_its_token(client):
    client.post("/auth/signout")

    assert client.get("/me").status_code == 401


def test_sign_out_leaves_another_phone_signed_in(client, runtime, user):
    other_phone_headers = create_auth_headers(runtime, user)

    client.post("/auth/signout")

    assert client.get("/me", headers=other_phone_headers).status_code == 200
