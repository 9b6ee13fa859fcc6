import pytest
from aiosmtplib import SMTPDataError

from sayso.auth.code_mails import deliver_code_mails
from tests.factories.users import create_auth_headers, create_user
from tests.support.table_dump import dump_tables


@pytest.fixture
def user(session):
    return create_user(session, email="ada@example.com", email_verified_at=None)


@pytest.fixture
def request_code(client, runtime, task_queue, fake_mail):
    def request_and_read_code():
        client.post("/auth/email-verification")
        task_queue.run_tasks(runtime)
        return fake_mail.mails[-1].extract_code()

    return request_and_read_code


def confirm_code(client, code, headers=None):
    return client.post("/auth/email-verification/confirm", json={"code": code}, headers=headers)


def submit_wrong_codes(client, code, attempt_count):
    for _ in range(attempt_count):
        confirm_code(client, "111111" if code == "000000" else "000000")


def test_mailed_code_verifies_the_email(client, request_code):
    confirm_code(client, request_code())

    assert client.get("/me").json()["emailVerified"] is True


def test_code_may_be_pasted_with_spaces(client, request_code):
    code = request_code()

    assert confirm_code(client, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_code_is_accepted_on_the_fifth_attempt(client, request_code):
    code = request_code()
    submit_wrong_codes(client, code, 4)

    assert confirm_code(client, code).status_code == 200


def test_code_is_refused_after_five_wrong_attempts(client, request_code):
    code = request_code()
    submit_wrong_codes(client, code, 5)

    assert confirm_code(client, code).json()["code"] == "invalid_code"


def test_code_expires_after_15_minutes(client, request_code, clock):
    code = request_code()
    clock.advance_time(minutes=15)

    assert confirm_code(client, code).json()["code"] == "invalid_code"


def test_new_code_replaces_the_previous_one(client, request_code):
    previous_code = request_code()
    request_code()

    assert confirm_code(client, previous_code).json()["code"] == "invalid_code"


def test_code_does_not_verify_another_user(client, request_code, runtime, session):
    other_headers = create_auth_headers(runtime, create_user(session, email_verified_at=None))

    assert confirm_code(client, request_code(), other_headers).json()["code"] == "invalid_code"


def test_code_does_not_reset_the_password(client, request_code):
    body = {"email": "ada@example.com", "code": request_code(), "password": "a new password"}

    response = client.post("/auth/password-reset/confirm", json=body)

    assert response.json()["code"] == "invalid_code"


def test_no_table_holds_the_code(request_code, session):
    code = request_code()

    assert code not in str(dump_tables(session))


def test_code_arrives_after_an_smtp_outage(client, request_code, fake_mail, runtime, clock):
    fake_mail.is_refusing = True
    with pytest.raises(SMTPDataError):
        request_code()
    fake_mail.is_refusing = False
    clock.advance_time(seconds=30)

    deliver_code_mails(runtime)

    assert confirm_code(client, fake_mail.mails[0].extract_code()).status_code == 200


def test_code_requests_are_limited(client):
    status_codes = [client.post("/auth/email-verification").status_code for _ in range(4)]

    assert status_codes == [204, 204, 204, 429]
