from fastapi import APIRouter

from sayso.core.dependencies import CurrentRuntime, DatabaseSession
from sayso.reports.track_record.report import build_track_record
from sayso.reports.track_record.schemas import TrackRecord
from sayso.users.dependencies import CurrentUser

router = APIRouter(prefix="/track-record", tags=["track record"])


@router.get("")
def get_track_record(
    user: CurrentUser, runtime: CurrentRuntime, session: DatabaseSession
) -> TrackRecord:
    return build_track_record(runtime, session, user)
