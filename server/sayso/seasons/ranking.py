"""Ranks users by season XP. Of two equal scores, the one that was reached first ranks higher."""

from datetime import timedelta

from pydantic import TypeAdapter
from redis import Redis
from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session

from sayso.core.cache import read_through_cache
from sayso.seasons.models import SeasonScore

# Counting takes time in proportion to the rank, so a lower rank uses a cached histogram.
MAX_COUNTED_SCORES = 1000
HISTOGRAM_LIFETIME = timedelta(minutes=1)
HISTOGRAM_ADAPTER = TypeAdapter(dict[int, int])


def compute_rank(session: Session, redis: Redis, score: SeasonScore) -> int:
    return count_higher_scores(session, redis, score) + count_earlier_ties(session, score) + 1


def count_higher_scores(session: Session, redis: Redis, score: SeasonScore) -> int:
    higher_scores = (
        select(SeasonScore.xp)
        .where(SeasonScore.season_id == score.season_id, SeasonScore.xp > score.xp)
        .limit(MAX_COUNTED_SCORES)
    )
    count = session.execute(select(func.count()).select_from(higher_scores.subquery())).scalar_one()
    if count < MAX_COUNTED_SCORES:
        return count
    histogram = load_histogram(session, redis, score.season_id)
    return max(count, sum(user_count for xp, user_count in histogram.items() if xp > score.xp))


def load_histogram(session: Session, redis: Redis, season_id: str) -> dict[int, int]:
    """Return the number of users by XP."""
    statement = (
        select(SeasonScore.xp, func.count())
        .where(SeasonScore.season_id == season_id)
        .group_by(SeasonScore.xp)
    )
    return read_through_cache(
        redis,
        f"season_histogram:{season_id}",
        HISTOGRAM_ADAPTER,
        lambda: dict(session.execute(statement).all()),
        HISTOGRAM_LIFETIME,
    )


def count_earlier_ties(session: Session, score: SeasonScore) -> int:
    statement = select(func.count()).where(
        SeasonScore.season_id == score.season_id,
        SeasonScore.xp == score.xp,
        tuple_(SeasonScore.attained_at, SeasonScore.user_id) < (score.attained_at, score.user_id),
    )
    return session.execute(statement).scalar_one()
