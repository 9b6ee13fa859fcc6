from fastapi import APIRouter

from sayso.auth.credentials import require_password
from sayso.auth.rate_limits import PASSWORD_CHECK_LIMITS, CurrentAuthRateLimiter
from sayso.auth.schemas import AccountDeletionRequest
from sayso.core.dependencies import CurrentRuntime, DatabaseSession
from sayso.reports.me import UserRecord, build_user_record
from sayso.users.dependencies import CurrentAuthSession, CurrentUser
from sayso.users.profile import update_profile
from sayso.users.schemas import ProfileUpdate
from sayso.workflows.account.deletion import DeletionResult, delete_account

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
def get_me(user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime) -> UserRecord:
    return build_user_record(runtime, session, user)


@router.patch("")
def update_me(
    changes: ProfileUpdate,
    auth_session: CurrentAuthSession,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> UserRecord:
    update_profile(session, auth_session, changes)
    return build_user_record(runtime, session, auth_session.user)


@router.post("/deletion")
def delete_me(
    request: AccountDeletionRequest,
    user: CurrentUser,
    limiter: CurrentAuthRateLimiter,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> DeletionResult:
    limiter.enforce_limits(PASSWORD_CHECK_LIMITS, user.email)
    require_password(user, request.password)
    return delete_account(runtime, session, user)
