import contextlib
import shutil

from sqlalchemy import delete
from sqlalchemy.orm import Session

from sayso.auth.revocation import revoke_user_sessions
from sayso.core.runtime import Runtime
from sayso.users.models import User
from sayso.users.uploads import get_user_directory
from sayso.workflows.brokerage.disconnect import disconnect_all_brokerages


def delete_account(runtime: Runtime, session: Session, user: User) -> None:
    disconnect_all_brokerages(runtime, user)
    revoke_user_sessions(session, user.id)
    # Every other row of the user cascades from this one.
    session.execute(delete(User).where(User.id == user.id))
    # Before the commit, so that a failure leaves an account whose deletion can be repeated.
    with contextlib.suppress(FileNotFoundError):
        shutil.rmtree(get_user_directory(runtime.settings, user.id))
