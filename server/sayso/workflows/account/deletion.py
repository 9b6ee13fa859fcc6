import contextlib
import shutil

from pydantic import Field
from sqlalchemy import delete
from sqlalchemy.orm import Session

from sayso.auth.revocation import revoke_user_sessions
from sayso.core.runtime import Runtime
from sayso.core.schemas import ResponseSchema
from sayso.signals.locking import lock_pending_signals
from sayso.users.models import User
from sayso.users.uploads import get_user_directory
from sayso.workflows.brokerage.disconnect import disconnect_all_brokerages


class DeletionResult(ResponseSchema):
    unconfirmed_symbols: list[str] = Field(
        description="Positions and buys that stay at the brokerage without a confirmed stop."
    )


def delete_account(runtime: Runtime, session: Session, user: User) -> DeletionResult:
    disconnect_results = disconnect_all_brokerages(runtime, user)
    # The expiry job locks a signal before its user. The cascade's opposite order would deadlock.
    lock_pending_signals(session, user.id)
    revoke_user_sessions(session, user.id)
    # Every other row of the user cascades from this one.
    session.execute(delete(User).where(User.id == user.id))
    # Before the commit, so that a failure leaves an account whose deletion can be repeated.
    with contextlib.suppress(FileNotFoundError):
        shutil.rmtree(get_user_directory(runtime.settings, user.id))

    symbols = {symbol for result in disconnect_results for symbol in result.unconfirmed_symbols}
    return DeletionResult(unconfirmed_symbols=sorted(symbols))
