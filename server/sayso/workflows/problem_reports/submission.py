from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from sayso.core.runtime import Runtime
from sayso.event_log.models import LogEvent
from sayso.event_log.queries import get_user_event
from sayso.notifications.outbox import MailMessage, add_mails
from sayso.users.models import User
from sayso.users.uploads import get_user_directory
from sayso.workflows.problem_reports.models import ProblemReport
from sayso.workflows.problem_reports.schemas import ProblemReportForm
from sayso.workflows.problem_reports.screenshots import store_screenshot


async def submit_problem_report(
    runtime: Runtime, session: Session, user: User, event_id: int, form: ProblemReportForm
) -> ProblemReport:
    settings = runtime.settings
    event = await run_in_threadpool(get_user_event, session, user.id, event_id)
    report = ProblemReport(
        user_id=user.id,
        event_id=event.id,
        message=form.message,
        created_at=runtime.clock.get_time(),
    )
    if form.screenshot:
        path = await store_screenshot(form.screenshot, get_user_directory(settings, user.id))
        report.screenshot_path = str(path.relative_to(settings.upload_directory))
    mail = build_operator_mail(settings.operator_email, user, event, report)
    await run_in_threadpool(store_report, session, report, mail)
    return report


def build_operator_mail(
    operator_email: str, user: User, event: LogEvent, report: ProblemReport
) -> MailMessage:
    return MailMessage(
        user_id=user.id,
        recipient=operator_email,
        subject=f"Problem report on event {event.id}",
        body=(
            f"User: {user.email} ({user.id})\n"
            f"Event: {event.summary} · {event.detail}\n"
            f"Mode: {event.mode}\n"
            f"Time: {event.at.isoformat(timespec='seconds')}\n\n"
            f"{report.message}"
        ),
        attachment_path=report.screenshot_path,
    )


def store_report(session: Session, report: ProblemReport, mail: MailMessage) -> None:
    session.add(report)
    session.flush()
    add_mails(session, [mail], report.created_at)
