"""FastAPI dependencies that require a signed-in user."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sayso.core.dependencies import CurrentRuntime, DatabaseSession
from sayso.users.auth_sessions import authenticate_token
from sayso.users.models import AuthSession, User

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def get_current_auth_session(
    bearer: BearerCredentials, session: DatabaseSession, runtime: CurrentRuntime
) -> AuthSession:
    auth_session = authenticate_token(session, runtime.settings, bearer.credentials)
    # Returns the connection to the pool, in case the route goes on to wait for the brokerage.
    session.commit()
    return auth_session


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
