from passlib.context import CryptContext

# bcrypt ignores everything after this many bytes.
MAX_PASSWORD_BYTES = 72

PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt"], bcrypt__rounds=12, truncate_error=True)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None` the check fails, and takes as long as a real one."""
    return PASSWORD_CONTEXT.verify(password, password_hash)
