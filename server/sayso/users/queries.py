from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.users.models import User


def find_user_by_email(session: Session, email: str) -> User | None:
    """`email` must be normalised."""
    return session.scalar(select(User).where(User.email == email))
