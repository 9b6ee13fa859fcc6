from typing import Annotated

from fastapi import APIRouter, Query

from sayso.core.dependencies import BROKERAGE_SLOT, CurrentRuntime, DatabaseSession
from sayso.reports.signal_feed.details import describe_signal
from sayso.reports.signal_feed.feed import build_signal_feed
from sayso.reports.signal_feed.schemas import SignalFeed, SignalResponse
from sayso.scanning import check_again
from sayso.signals.dependencies import SignalId
from sayso.users.dependencies import CurrentUser

router = APIRouter(prefix="/signals", tags=["signals"])


@router.get("")
def get_signal_feed(
    user: CurrentUser, runtime: CurrentRuntime, session: DatabaseSession
) -> SignalFeed:
    return build_signal_feed(runtime, session, user.id)


@router.get("/{signalId}")
def get_signal(
    signal_id: SignalId,
    user: CurrentUser,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    qty: Annotated[int | None, Query(ge=1, description="Figures for this many shares.")] = None,
) -> SignalResponse:
    return describe_signal(runtime, session, user.id, signal_id, qty)


@router.post("/{signalId}/check-again", dependencies=[BROKERAGE_SLOT])
def check_signal_again(
    signal_id: SignalId, user: CurrentUser, runtime: CurrentRuntime, session: DatabaseSession
) -> SignalResponse:
    """Return a new signal at the current price, or 409 with the reason that there is none."""
    runtime.rate_limiter.enforce_limit("20/minute", "check_again", str(user.id))
    new_signal_id = check_again.check_signal_again(runtime, user.id, signal_id)
    return describe_signal(runtime, session, user.id, new_signal_id)
