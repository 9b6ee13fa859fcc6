import uuid
from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.orm import Session, joinedload

from sayso.core.database import match_any_id
from sayso.core.errors import UnauthorizedError
from sayso.core.settings import Settings
from sayso.users.models import AuthSession, PushPlatform, User
from sayso.users.tokens import decode_session_token, encode_session_token


def start_auth_session(session: Session, settings: Settings, user: User, now: datetime) -> str:
    """Create an auth session for `user` and return its token."""
    auth_session = AuthSession(user_id=user.id, created_at=now)
    session.add(auth_session)
    session.flush()
    return encode_session_token(settings, auth_session.id)


def authenticate_token(session: Session, settings: Settings, token: str) -> AuthSession:
    """Return the auth session that `token` names, with its user loaded."""
    auth_session = session.scalar(
        select(AuthSession)
        .where(AuthSession.id == decode_session_token(settings, token))
        .options(joinedload(AuthSession.user, innerjoin=True))
    )
    if auth_session is None:
        raise UnauthorizedError
    return auth_session


def find_revoked_session_ids(session: Session, auth_session_ids: set[uuid.UUID]) -> set[uuid.UUID]:
    statement = select(AuthSession.id).where(match_any_id(AuthSession.id, auth_session_ids))
    return auth_session_ids.difference(session.scalars(statement))


def register_push_token(
    session: Session, auth_session: AuthSession, push_token: str, platform: PushPlatform
) -> None:
    # A phone that signed out while offline still has its token on the previous user's session.
    session.execute(
        update(AuthSession)
        .where(AuthSession.push_token == push_token, AuthSession.id != auth_session.id)
        .values(push_token=None, push_platform=None)
    )
    auth_session.push_token = push_token
    auth_session.push_platform = platform
