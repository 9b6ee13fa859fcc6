"""Ends auth sessions, and closes their open sockets."""

import uuid

from pydantic import JsonValue
from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from sayso.core.runtime import Runtime
from sayso.core.task_queue import TaskCall, enqueue_after_commit
from sayso.notifications.socket_publishing import CLOSE_SOCKETS_TASK_NAME
from sayso.users.models import AuthSession
from sayso.users.tokens import TOKEN_LIFETIME


def revoke_auth_session(session: Session, auth_session_id: uuid.UUID) -> None:
    revoke_matching_sessions(session, AuthSession.id == auth_session_id)


def revoke_user_sessions(session: Session, user_id: uuid.UUID) -> None:
    revoke_matching_sessions(session, AuthSession.user_id == user_id)


def revoke_expired_sessions(runtime: Runtime) -> None:
    cutoff = runtime.clock.get_time() - TOKEN_LIFETIME
    with runtime.session_factory.begin() as session:
        revoke_matching_sessions(session, AuthSession.created_at <= cutoff)


def revoke_matching_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    deleted_ids = session.scalars(delete(AuthSession).where(condition).returning(AuthSession.id))
    revoked_ids: list[JsonValue] = [str(auth_session_id) for auth_session_id in deleted_ids]
    call = TaskCall(CLOSE_SOCKETS_TASK_NAME, {"auth_session_ids": revoked_ids})
    enqueue_after_commit(session, call)
