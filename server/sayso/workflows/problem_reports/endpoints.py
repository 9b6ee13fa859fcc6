from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Path

from sayso.core.dependencies import CurrentRuntime, DatabaseSession
from sayso.event_log.queries import EventId
from sayso.users.dependencies import CurrentUser
from sayso.workflows.problem_reports.schemas import ProblemReportForm, ProblemReportReceipt
from sayso.workflows.problem_reports.submission import submit_problem_report

router = APIRouter(tags=["history"])


def enforce_report_limit(user: CurrentUser, runtime: CurrentRuntime) -> None:
    runtime.rate_limiter.enforce_limit("10/hour", "report_problem", str(user.id))


@router.post(
    "/events/{eventId}/problem-reports",
    status_code=HTTPStatus.CREATED,
    dependencies=[Depends(enforce_report_limit)],
)
async def create_problem_report(
    event_id: Annotated[EventId, Path(alias="eventId")],
    form: Annotated[ProblemReportForm, Form(media_type="multipart/form-data")],
    user: CurrentUser,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> ProblemReportReceipt:
    report = await submit_problem_report(runtime, session, user, event_id, form)
    return ProblemReportReceipt(id=report.id)
