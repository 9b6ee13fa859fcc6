from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Path, Query
from fastapi.responses import StreamingResponse

from sayso.core.clock import NEW_YORK
from sayso.core.dependencies import CurrentRuntime, CurrentTime, DatabaseSession
from sayso.core.time_zones import Timestamp, TimeZoneName
from sayso.core.trading_mode import TradingMode
from sayso.event_log.queries import EventId
from sayso.reports.history.detail import load_event_detail
from sayso.reports.history.export import require_export_plan, stream_history_csv
from sayso.reports.history.pagination import load_event_page
from sayso.reports.history.schemas import EventDetail, EventFilter, EventPage
from sayso.users.dependencies import CurrentUser

router = APIRouter(prefix="/events", tags=["history"])


@router.get("")
def list_events(
    user: CurrentUser,
    session: DatabaseSession,
    event_filter: Annotated[EventFilter, Query(alias="filter")] = EventFilter.ALL,
    mode: Annotated[TradingMode | None, Query(description="Default: the active mode.")] = None,
    start_time: Annotated[Timestamp | None, Query(alias="from", description="Inclusive.")] = None,
    end_time: Annotated[Timestamp | None, Query(alias="to", description="Exclusive.")] = None,
    cursor: EventId | None = None,
) -> EventPage:
    return load_event_page(
        session, user.id, mode or user.active_mode, event_filter, start_time, end_time, cursor
    )


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
def export_history(
    user: CurrentUser,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone")] = NEW_YORK.key,
) -> StreamingResponse:
    require_export_plan(session, user.id, now)
    runtime.rate_limiter.enforce_limit("10/minute", "export", str(user.id))
    return StreamingResponse(
        stream_history_csv(runtime.session_factory, user.id, ZoneInfo(time_zone)),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="sayso-history.csv"'},
    )


@router.get("/{eventId}")
def get_event(
    event_id: Annotated[EventId, Path(alias="eventId")], user: CurrentUser, session: DatabaseSession
) -> EventDetail:
    return load_event_detail(session, user.id, event_id)
