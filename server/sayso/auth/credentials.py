"""Creates users and checks their passwords."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.auth.errors import InvalidCredentialsError, WrongPasswordError
from sayso.auth.passwords import hash_password, verify_password
from sayso.auth.schemas import SignUpRequest
from sayso.users.errors import DisplayNameTakenError, EmailTakenError
from sayso.users.fields import compute_display_name_key
from sayso.users.models import User
from sayso.users.queries import find_user_by_email


def register_user(session: Session, request: SignUpRequest, now: datetime) -> User:
    user = session.scalar(
        insert(User)
        .values(
            email=request.email,
            password_hash=hash_password(request.password),
            display_name=request.display_name,
            display_name_key=compute_display_name_key(request.display_name),
            created_at=now,
            disclosure_accepted_at=now,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is not None:
        return user
    if find_user_by_email(session, request.email):
        raise EmailTakenError
    raise DisplayNameTakenError


def authenticate_user(session: Session, email: str, password: str) -> User:
    """Return the user, locked against a password reset or a deletion until `session` commits."""
    user = find_user_by_email(session, email)
    verified_hash = user.password_hash if user else None
    # Returns the connection to the pool while bcrypt runs.
    session.commit()
    if not verify_password(password, verified_hash) or user is None:
        raise InvalidCredentialsError
    unchanged_user_id = session.scalar(
        select(User.id)
        .filter_by(id=user.id, password_hash=verified_hash)
        .with_for_update(read=True)
    )
    if unchanged_user_id is None:
        raise InvalidCredentialsError
    return user


def require_password(user: User, password: str) -> None:
    if not verify_password(password, user.password_hash):
        raise WrongPasswordError
