from fastapi import APIRouter

from sayso.core.dependencies import CurrentRuntime, CurrentTime, DatabaseSession
from sayso.seasons.activity import record_activity
from sayso.seasons.calendar import get_season
from sayso.seasons.daily_tasks import DailyTaskKind, get_daily_progress
from sayso.seasons.leaderboard import build_leaderboard
from sayso.seasons.overview import build_season_overview
from sayso.seasons.schemas import (
    ActivityRequest,
    DailyProgressResponse,
    Leaderboard,
    SeasonOverview,
)
from sayso.users.dependencies import CurrentUser

router = APIRouter(tags=["seasons"])


@router.get("/daily-tasks")
def get_daily_tasks(
    user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> DailyProgressResponse:
    return DailyProgressResponse.model_validate(get_daily_progress(session, user.id, now))


@router.post("/activity")
def report_activity(
    body: ActivityRequest, user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> DailyProgressResponse:
    """Complete a daily task. Repeating the request on the same day awards nothing."""
    record_activity(session, user.id, DailyTaskKind(body.kind), now)
    return DailyProgressResponse.model_validate(get_daily_progress(session, user.id, now))


@router.get("/season")
def get_season_overview(
    user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime, now: CurrentTime
) -> SeasonOverview:
    return build_season_overview(session, runtime.redis, user, now)


@router.get("/leaderboard")
def get_leaderboard(
    user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime, now: CurrentTime
) -> Leaderboard:
    return build_leaderboard(session, runtime.redis, get_season(now).id, user)
