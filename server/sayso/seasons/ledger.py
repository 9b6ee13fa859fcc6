"""The XP ledger and the season scores derived from it."""

import uuid
from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_date
from sayso.seasons.calendar import get_season
from sayso.seasons.models import SeasonScore, XpCause, XpEntry

XP_BY_CAUSE = {XpCause.DECISION: 5, XpCause.DAILY_TASK: 10, XpCause.FIRST_OPEN: 2}


def award_xp(
    session: Session, user_id: uuid.UUID, cause: XpCause, cause_key: str, now: datetime
) -> None:
    """Award the XP of `cause` once per `cause_key`. An award locks the user's season score."""
    xp = XP_BY_CAUSE[cause]
    awarded_xp = session.scalar(
        insert(XpEntry)
        .values(
            user_id=user_id,
            cause=cause,
            cause_key=cause_key,
            xp=xp,
            day=get_new_york_date(now),
            at=now,
        )
        .on_conflict_do_nothing()
        .returning(XpEntry.xp)
    )
    if awarded_xp is None:
        return
    session.execute(
        insert(SeasonScore)
        .values(user_id=user_id, season_id=get_season(now).id, xp=xp, attained_at=now)
        .on_conflict_do_update(
            index_elements=[SeasonScore.user_id, SeasonScore.season_id],
            set_={"xp": SeasonScore.xp + xp, "attained_at": now},
        )
    )


def list_xp_entries(session: Session, user_id: uuid.UUID, day: date) -> Sequence[XpEntry]:
    return session.scalars(
        select(XpEntry).where(XpEntry.user_id == user_id, XpEntry.day == day)
    ).all()
