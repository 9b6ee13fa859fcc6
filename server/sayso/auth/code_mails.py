import uuid
from datetime import datetime

from sqlalchemy.orm import Session

from sayso.auth.codes import CODE_LIFETIME, CODE_LIFETIME_MINUTES, issue_code
from sayso.auth.models import CodePurpose, OutboxCodeMail
from sayso.core.runtime import Runtime
from sayso.core.task_queue import TaskCall, enqueue_after_commit
from sayso.notifications.claiming import claim_due_rows, delete_rows
from sayso.notifications.mailer import Mail, send_mail
from sayso.users.models import User

CODE_DELIVERY_TASK_NAME = "auth.deliver_code_mails"

SUBJECT_BY_PURPOSE = {
    CodePurpose.EMAIL_VERIFICATION: "Verify your email for Sayso",
    CodePurpose.PASSWORD_RESET: "Reset your Sayso password",
}
CODE_MAIL_BODY = (
    f"Enter this code in the app within {CODE_LIFETIME_MINUTES} minutes.\n\n"
    "Don’t share it: nobody from Sayso will ask for it. "
    "If you didn’t request it, you can ignore this email."
)


def request_code(session: Session, user_id: uuid.UUID, purpose: CodePurpose, now: datetime) -> None:
    session.add(
        OutboxCodeMail(
            user_id=user_id, purpose=purpose, created_at=now, expires_at=now + CODE_LIFETIME
        )
    )
    enqueue_after_commit(session, TaskCall(CODE_DELIVERY_TASK_NAME))


def deliver_code_mails(runtime: Runtime) -> None:
    settings = runtime.settings
    for row in claim_due_rows(runtime, OutboxCodeMail, task_name=CODE_DELIVERY_TASK_NAME):
        with runtime.session_factory.begin() as session:
            user = session.get_one(User, row.user_id)
            code = issue_code(session, settings, user.id, row.purpose, runtime.clock.get_time())
        send_mail(settings, Mail(user.email, SUBJECT_BY_PURPOSE[row.purpose], CODE_MAIL_BODY, code))
        delete_rows(runtime, OutboxCodeMail, [row])
