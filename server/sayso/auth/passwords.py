import unicodedata
from typing import Annotated

from passlib.context import CryptContext
from pydantic import AfterValidator, Field

MIN_PASSWORD_LENGTH = 8
# bcrypt ignores everything after this many bytes.
MAX_PASSWORD_BYTES = 72

PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt"], bcrypt__default_rounds=12, truncate_error=True)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None` the check fails, and takes as long as a real one."""
    return PASSWORD_CONTEXT.verify(password, password_hash)


def normalize_password(typed_password: str) -> str:
    # Keyboards encode the same accented letter in different ways.
    password = unicodedata.normalize("NFKC", typed_password)
    if "\0" in password:
        raise ValueError("That password has a character that can’t be used.")
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(
            f"That password is too long. Use up to {MAX_PASSWORD_BYTES} characters, "
            "or fewer with accents or emoji."
        )
    return password


def check_new_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters for your password.")
    return password


Password = Annotated[str, Field(max_length=1024, repr=False), AfterValidator(normalize_password)]
NewPassword = Annotated[Password, AfterValidator(check_new_password)]
