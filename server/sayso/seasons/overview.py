"""The current season with one user's progress through its tiers."""

from dataclasses import asdict
from datetime import datetime

from redis import Redis
from sqlalchemy.orm import Session

from sayso.seasons.calendar import get_season
from sayso.seasons.leaderboard import get_own_entry
from sayso.seasons.rewards import TIERS, list_unlocked_tiers
from sayso.seasons.schemas import SeasonOverview, SeasonTier
from sayso.users.models import User


def build_season_overview(
    session: Session, redis: Redis, user: User, now: datetime
) -> SeasonOverview:
    season = get_season(now)
    own_entry = get_own_entry(session, redis, season.id, user)
    unlocked_tiers = list_unlocked_tiers(own_entry.xp)
    return SeasonOverview(
        **asdict(season),
        tiers=[SeasonTier(**asdict(tier), is_unlocked=tier in unlocked_tiers) for tier in TIERS],
        own_entry=own_entry,
    )
