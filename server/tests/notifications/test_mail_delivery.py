import pytest
from aiosmtplib import SMTPDataError
from fastapi_mail.errors import ConnectionErrors

from sayso.notifications.mail_delivery import deliver_mails
from sayso.notifications.models import PushCategory
from tests.factories.notifications import create_pushes
from tests.factories.users import create_user
from tests.support.outbox import list_mails


def create_alerts(session, user, alert_count=1, body="Check it at your brokerage."):
    category = PushCategory.PROTECTION
    create_pushes(
        session, user, alert_count, category=category, title="NVDA has no stop", body=body
    )


def test_protection_alert_is_mailed_with_trade_alerts_off(runtime, session, user, fake_mail):
    user.trade_alerts_on = False
    create_alerts(session, user)

    deliver_mails(runtime)

    [mail] = fake_mail.mails
    assert (mail.to, mail.subject) == ("ada@example.com", "NVDA has no stop")


def test_body_stays_text_in_both_parts(runtime, session, user, fake_mail):
    create_alerts(session, user, body="<b>AT&T</b> fell −2%")

    deliver_mails(runtime)

    assert "<b>AT&T</b> fell −2%" in fake_mail.mails[0].text
    assert "&lt;b&gt;AT&amp;T&lt;/b&gt; fell −2%" in fake_mail.mails[0].html


def test_alert_for_an_unverified_address_is_discarded(runtime, session, fake_mail):
    create_alerts(session, create_user(session, email_verified_at=None))

    deliver_mails(runtime)

    assert (fake_mail.mails, list_mails(session)) == ([], [])


@pytest.mark.parametrize("category", [PushCategory.PROPOSAL, PushCategory.TRADE])
def test_other_pushes_are_not_mailed(session, user, category):
    create_pushes(session, user, category=category)

    assert list_mails(session) == []


def test_one_commit_delivers_all_its_mails(runtime, session, user, fake_mail, task_queue):
    create_alerts(session, user, 3)

    task_queue.run_tasks(runtime)

    assert len(fake_mail.mails) == 3


def test_refused_mail_is_retried(runtime, session, user, fake_mail, clock):
    create_alerts(session, user)
    fake_mail.is_refusing = True
    with pytest.raises(SMTPDataError):
        deliver_mails(runtime)
    fake_mail.is_refusing = False
    clock.advance_time(seconds=30)

    deliver_mails(runtime)

    assert len(fake_mail.mails) == 1


def test_starttls_never_falls_back_to_plain_text(runtime, session, user, fake_mail, settings):
    settings.smtp_security = "starttls"
    create_alerts(session, user)

    with pytest.raises(ConnectionErrors, match="STARTTLS"):
        deliver_mails(runtime)
