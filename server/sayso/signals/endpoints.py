from fastapi import APIRouter

from sayso.core.dependencies import CurrentTime, DatabaseSession
from sayso.signals import decisions
from sayso.signals.dependencies import SignalId
from sayso.signals.schemas import SignalOutcome
from sayso.users.dependencies import CurrentUser

router = APIRouter(prefix="/signals", tags=["signals"])


@router.post("/{signalId}/skip")
def skip_signal(
    signal_id: SignalId, user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> SignalOutcome:
    return SignalOutcome.model_validate(decisions.skip_signal(session, user.id, signal_id, now))
