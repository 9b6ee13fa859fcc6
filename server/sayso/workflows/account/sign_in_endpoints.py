from http import HTTPStatus

from fastapi import APIRouter

from sayso.auth.credentials import authenticate_user, register_user
from sayso.auth.rate_limits import PASSWORD_CHECK_LIMITS, SIGN_UP_LIMITS, CurrentAuthRateLimiter
from sayso.auth.revocation import revoke_auth_session
from sayso.auth.schemas import SignInRequest, SignUpRequest
from sayso.core.dependencies import CurrentRuntime, DatabaseSession
from sayso.users.dependencies import CurrentAuthSession
from sayso.workflows.account.sign_in import SignInResponse, sign_in_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=HTTPStatus.CREATED)
def sign_up(
    request: SignUpRequest,
    limiter: CurrentAuthRateLimiter,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> SignInResponse:
    limiter.enforce_limits(SIGN_UP_LIMITS, request.email)
    user = register_user(session, request, runtime.clock.get_time())
    return sign_in_user(runtime, session, user)


@router.post("/signin")
def sign_in(
    request: SignInRequest,
    limiter: CurrentAuthRateLimiter,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> SignInResponse:
    limiter.enforce_limits(PASSWORD_CHECK_LIMITS, request.email)
    user = authenticate_user(session, request.email, request.password)
    return sign_in_user(runtime, session, user)


@router.post("/signout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    revoke_auth_session(session, auth_session.id)
