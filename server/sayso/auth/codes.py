"""Six-digit codes that prove access to a user's mailbox."""

import hmac
import secrets
import unicodedata
import uuid
from datetime import datetime, timedelta
from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.auth.errors import InvalidCodeError
from sayso.auth.models import CodePurpose, MailedCode
from sayso.core.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 15
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_ATTEMPT_COUNT = 5


def normalize_code(typed_code: str) -> str:
    """Keep the digits of `typed_code`, in whichever script the keyboard wrote them."""
    digits = [unicodedata.decimal(character) for character in typed_code if character.isdecimal()]
    if len(digits) != CODE_LENGTH:
        raise ValueError(f"Enter the {CODE_LENGTH}-digit code from the email.")
    return "".join(map(str, digits))


Code = Annotated[str, Field(max_length=64, repr=False), AfterValidator(normalize_code)]


def hash_code(settings: Settings, user_id: uuid.UUID, code: str) -> str:
    # A keyed hash: a million guesses would reverse a plain one.
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"mailed_code:{user_id}:{code}".encode(), "sha256").hexdigest()


def issue_code(
    session: Session, settings: Settings, user_id: uuid.UUID, purpose: CodePurpose, now: datetime
) -> str:
    """Return a new code, which replaces the user's previous one for `purpose`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_code(settings, user_id, code),
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    session.execute(
        insert(MailedCode)
        .values(user_id=user_id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    return code


def consume_code(
    session: Session,
    settings: Settings,
    user_id: uuid.UUID,
    purpose: CodePurpose,
    code: str,
    now: datetime,
) -> None:
    """Delete the stored code if `code` matches it. A mismatch commits `session`, then raises."""
    mailed_code = session.get(MailedCode, (user_id, purpose), with_for_update=True)
    if (
        mailed_code is None
        or mailed_code.expires_at <= now
        or mailed_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise InvalidCodeError
    if not hmac.compare_digest(mailed_code.code_hash, hash_code(settings, user_id, code)):
        mailed_code.attempt_count += 1
        session.commit()
        raise InvalidCodeError
    session.delete(mailed_code)
