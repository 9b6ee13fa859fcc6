from fastapi import APIRouter

from sayso.core.dependencies import CurrentRuntime, CurrentTime, DatabaseSession
from sayso.reports.day_summary.schemas import DaySummary
from sayso.reports.day_summary.summary import build_day_summary
from sayso.users.dependencies import CurrentUser

router = APIRouter(tags=["seasons"])


@router.get("/day-summary")
def get_day_summary(
    user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime, now: CurrentTime
) -> DaySummary:
    return build_day_summary(session, runtime.redis, user, now)
