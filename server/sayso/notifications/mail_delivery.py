import uuid

from sqlalchemy import select

from sayso.core.runtime import Runtime
from sayso.notifications.claiming import claim_due_rows, delete_rows
from sayso.notifications.mailer import Mail, send_mail
from sayso.notifications.models import OutboxMail
from sayso.notifications.outbox import MAIL_DELIVERY_TASK_NAME
from sayso.users.models import User


def deliver_mails(runtime: Runtime) -> None:
    settings = runtime.settings
    for row in claim_due_rows(runtime, OutboxMail, task_name=MAIL_DELIVERY_TASK_NAME):
        recipient = row.recipient or find_verified_email(runtime, row.user_id)
        if recipient:
            path = settings.upload_directory / row.attachment_path if row.attachment_path else None
            send_mail(settings, Mail(recipient, row.subject, row.body, attachment_path=path))
        delete_rows(runtime, OutboxMail, [row])


def find_verified_email(runtime: Runtime, user_id: uuid.UUID) -> str | None:
    with runtime.session_factory() as session:
        return session.scalar(
            select(User.email).where(User.id == user_id, User.email_verified_at.is_not(None))
        )
