from sqlalchemy.orm import Session

from sayso.auth.codes import consume_code
from sayso.auth.errors import InvalidCodeError
from sayso.auth.models import CodePurpose
from sayso.auth.passwords import hash_password
from sayso.auth.revocation import revoke_user_sessions
from sayso.auth.schemas import PasswordResetConfirmation
from sayso.core.runtime import Runtime
from sayso.users.models import User
from sayso.users.queries import find_user_by_email
from sayso.workflows.brokerage.disconnect import disconnect_all_brokerages


def reset_password(runtime: Runtime, session: Session, request: PasswordResetConfirmation) -> User:
    now = runtime.clock.get_time()
    user = find_user_by_email(session, request.email)
    if user is None:
        raise InvalidCodeError
    consume_code(session, runtime.settings, user.id, CodePurpose.PASSWORD_RESET, request.code, now)
    session.commit()

    if not user.is_email_verified:
        # The address may have been mistyped at sign-up. Its owner must not inherit the brokerage,
        # so the new password takes effect only after the disconnect.
        disconnect_all_brokerages(runtime, user)
        user.email_verified_at = now
    user.password_hash = hash_password(request.password)
    # Waits for a sign-in with the old password, so that its auth session is revoked too.
    session.flush()
    revoke_user_sessions(session, user.id)
    return user
