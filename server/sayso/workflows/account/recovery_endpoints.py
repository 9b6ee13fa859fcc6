"""Routes that send and check mailed codes."""

from http import HTTPStatus

from fastapi import APIRouter

from sayso.auth.code_mails import request_code
from sayso.auth.codes import consume_code
from sayso.auth.models import CodePurpose
from sayso.auth.rate_limits import (
    CODE_CHECK_LIMITS,
    RESET_CODE_LIMITS,
    VERIFICATION_CODE_LIMITS,
    CurrentAuthRateLimiter,
)
from sayso.auth.schemas import EmailConfirmation, PasswordResetConfirmation, PasswordResetRequest
from sayso.core.dependencies import CurrentRuntime, CurrentTime, DatabaseSession
from sayso.reports.me import UserRecord, build_user_record
from sayso.users.dependencies import CurrentUser
from sayso.users.queries import find_user_by_email
from sayso.workflows.account.password_reset import reset_password
from sayso.workflows.account.sign_in import SignInResponse, sign_in_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email-verification", status_code=HTTPStatus.NO_CONTENT)
def request_email_verification(
    user: CurrentUser, limiter: CurrentAuthRateLimiter, session: DatabaseSession, now: CurrentTime
) -> None:
    limiter.enforce_limits(VERIFICATION_CODE_LIMITS, user.email)
    request_code(session, user.id, CodePurpose.EMAIL_VERIFICATION, now)


@router.post("/email-verification/confirm")
def confirm_email_verification(
    request: EmailConfirmation,
    user: CurrentUser,
    limiter: CurrentAuthRateLimiter,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> UserRecord:
    limiter.enforce_limits(CODE_CHECK_LIMITS, user.email)
    consume_code(
        session, runtime.settings, user.id, CodePurpose.EMAIL_VERIFICATION, request.code, now
    )
    user.email_verified_at = now
    return build_user_record(runtime, session, user)


@router.post("/password-reset", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(
    request: PasswordResetRequest,
    limiter: CurrentAuthRateLimiter,
    session: DatabaseSession,
    now: CurrentTime,
) -> None:
    """The response is the same whether or not the email has an account."""
    limiter.enforce_limits(RESET_CODE_LIMITS, request.email)
    if user := find_user_by_email(session, request.email):
        request_code(session, user.id, CodePurpose.PASSWORD_RESET, now)


@router.post("/password-reset/confirm")
def confirm_password_reset(
    request: PasswordResetConfirmation,
    limiter: CurrentAuthRateLimiter,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> SignInResponse:
    """Set the password, revoke every auth session and start a new one."""
    limiter.enforce_limits(CODE_CHECK_LIMITS, request.email)
    return sign_in_user(runtime, session, reset_password(runtime, session, request))
