import pytest
from pydantic import ValidationError

from sayso.core.settings.notifications import NotificationSettings

SERVICE_ACCOUNT = {
    "project_id": "sayso",
    "client_email": "push@example.com",
    "private_key": "not PEM",
    "token_uri": "http://push.test/token",
}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("apns_private_key", "not PEM"), ("fcm_service_account", SERVICE_ACCOUNT)],
)
def test_malformed_private_key_stops_the_start(field_name, value):
    with pytest.raises(ValidationError, match=field_name):
        NotificationSettings(
            smtp_host="mail.test",
            mail_sender_address="sayso@example.com",
            operator_email="operator@example.com",
            **{field_name: value},
        )
