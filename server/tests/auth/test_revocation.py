import pytest

from sayso.auth.revocation import revoke_expired_sessions


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 200), (180, 401)])
def test_session_is_revoked_after_180_days(client, runtime, clock, age_days, expected_status):
    clock.advance_time(days=age_days)

    revoke_expired_sessions(runtime)

    assert client.get("/me").status_code == expected_status
