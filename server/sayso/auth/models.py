from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey
from sayso.notifications.models import RetriedOutboxRow


class CodePurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    PASSWORD_RESET = "password_reset"


class OutboxCodeMail(RetriedOutboxRow):
    """A request for a code. The code is generated at delivery, so the outbox never holds one."""

    __tablename__ = "outbox_code_mails"

    purpose: Mapped[CodePurpose]


class MailedCode(Base):
    """The newest code that a user was sent for a purpose."""

    __tablename__ = "mailed_codes"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
