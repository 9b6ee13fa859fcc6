import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from sayso.auth.codes import issue_code
from sayso.auth.models import CodePurpose
from sayso.billing.plans import Plan
from sayso.models import metadata
from sayso.seasons.activity import award_decision_xp
from sayso.signals.expiry import expire_overdue_signals
from tests.factories.billing import change_plan
from tests.factories.broker import create_connection
from tests.factories.event_log import create_event
from tests.factories.limits import set_limits
from tests.factories.notifications import create_pushes, create_socket_events
from tests.factories.signals import create_signal
from tests.factories.trading import create_position
from tests.factories.users import PASSWORD, create_auth_headers, create_user
from tests.support.polling import wait_until
from tests.support.queries import count_lock_waiters
from tests.support.table_dump import dump_tables

USER_TABLE_NAMES = {"users"} | {
    name for name, table in metadata.tables.items() if "user_id" in table.c
}


def delete_account(client, password=PASSWORD):
    return client.post("/me/deletion", json={"password": password})


def find_tables_containing(session, *values):
    dump = dump_tables(session)
    return {name for name, text in dump.items() if any(str(value) in text for value in values)}


@pytest.fixture
def populate_account(anonymous_client, runtime, session, fake_broker, clock):
    """Return a function that gives a user a row in every table, and a file."""

    def populate_tables(user):
        connection = create_connection(runtime, fake_broker, user)
        create_position(session, user, connection)
        change_plan(session, user, Plan.TRADER, clock.get_time())
        award_decision_xp(session, user.id, uuid.uuid4(), clock.get_time())
        issue_code(session, runtime.settings, user.id, CodePurpose.PASSWORD_RESET, clock.get_time())
        set_limits(session, user)
        create_pushes(session, user)
        create_socket_events(session, user)
        anonymous_client.headers = create_auth_headers(runtime, user)
        anonymous_client.post("/auth/email-verification")
        anonymous_client.post("/broker/connect", json={})
        anonymous_client.post(
            f"/events/{create_event(session, user).id}/problem-reports",
            data={"message": "Wrong price."},
            files={"screenshot": b"\x89PNG\r\n\x1a\n"},
        )
        return connection

    return populate_tables


def test_deletion_leaves_no_trace_in_any_table(client, session, user, populate_account):
    connection = populate_account(user)
    assert find_tables_containing(session, user.id) == USER_TABLE_NAMES

    delete_account(client)

    identifiers = user.id, user.email, connection.id, connection.account_id
    assert find_tables_containing(session, *identifiers) == set()


def test_deletion_keeps_the_rows_of_other_users(client, session, populate_account):
    other_user = create_user(session)
    populate_account(other_user)

    delete_account(client)

    assert find_tables_containing(session, other_user.id) == USER_TABLE_NAMES


def test_deletion_removes_only_the_files_of_its_user(
    client, session, user, settings, populate_account
):
    other_user = create_user(session)
    populate_account(user)
    populate_account(other_user)

    delete_account(client)

    assert [path.name for path in settings.upload_directory.iterdir()] == [str(other_user.id)]


def test_deletion_revokes_the_session(client):
    delete_account(client)

    assert client.get("/me").status_code == 401


def test_deletion_revokes_the_brokerage_token(client, runtime, fake_broker, broker_account):
    fake_broker.switches.supports_token_revocation = True
    headers = {"Authorization": f"Bearer {broker_account.access_token}"}

    delete_account(client)

    response = runtime.http_client.get("http://alpaca.test/paper/v2/account", headers=headers)
    assert response.status_code == 401


def test_deletion_succeeds_while_the_brokerage_is_unreachable(client, connection, http_transport):
    http_transport.transport_by_host.clear()

    assert delete_account(client).status_code == 200


def test_deletion_names_the_position_whose_stop_is_unconfirmed(
    client, session, user, connection, http_transport, clock
):
    create_position(session, user, connection, symbol="AMD")
    http_transport.transport_by_host.clear()
    clock.advance_time(seconds=1)

    assert delete_account(client).json() == {"unconfirmedSymbols": ["AMD"]}


def test_deletion_does_not_deadlock_with_the_expiry_job(client, runtime, session, user, clock):
    signal = create_signal(session, user)
    clock.advance_time(minutes=5)
    session.refresh(signal, with_for_update=True)

    with ThreadPoolExecutor() as executor:
        deletion = executor.submit(delete_account, client)
        wait_until(lambda: count_lock_waiters(runtime.engine))
        expire_overdue_signals(session, clock.get_time(), max_count=1)
        session.commit()

    assert deletion.result().status_code == 200


def test_wrong_password_deletes_nothing(client):
    response = delete_account(client, "wrong")

    assert response.json()["fields"] == {"password": "That isn’t your password."}
    assert client.get("/me").status_code == 200


def test_password_guesses_are_limited(client):
    status_codes = [delete_account(client, "wrong").status_code for _ in range(11)]

    assert status_codes == [403] * 10 + [429]
