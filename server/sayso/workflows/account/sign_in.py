from sqlalchemy.orm import Session

from sayso.core.runtime import Runtime
from sayso.core.schemas import ResponseSchema
from sayso.reports.me import UserRecord, build_user_record
from sayso.users.auth_sessions import start_auth_session
from sayso.users.models import User


class SignInResponse(ResponseSchema):
    token: str
    user: UserRecord


def sign_in_user(runtime: Runtime, session: Session, user: User) -> SignInResponse:
    token = start_auth_session(session, runtime.settings, user, runtime.clock.get_time())
    return SignInResponse(token=token, user=build_user_record(runtime, session, user))
