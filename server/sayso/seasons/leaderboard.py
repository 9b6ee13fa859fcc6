"""The top of a season's ranking, and one user's entry in it."""

from redis import Redis
from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.seasons.models import SeasonScore
from sayso.seasons.ranking import compute_rank
from sayso.seasons.rewards import find_highest_badge
from sayso.seasons.schemas import Leaderboard, LeaderboardEntry
from sayso.users.models import User

TOP_ENTRY_COUNT = 50


def build_leaderboard(session: Session, redis: Redis, season_id: str, user: User) -> Leaderboard:
    rows = session.execute(
        select(User.display_name, SeasonScore.xp)
        .join(User, User.id == SeasonScore.user_id)
        .where(SeasonScore.season_id == season_id)
        .order_by(SeasonScore.xp.desc(), SeasonScore.attained_at, SeasonScore.user_id)
        .limit(TOP_ENTRY_COUNT)
    )
    return Leaderboard(
        season_id=season_id,
        entries=[build_entry(rank, name, xp) for rank, (name, xp) in enumerate(rows, start=1)],
        own_entry=get_own_entry(session, redis, season_id, user),
    )


def get_own_entry(session: Session, redis: Redis, season_id: str, user: User) -> LeaderboardEntry:
    """A user with no XP in the season ranks after everyone who has some."""
    score = session.get(SeasonScore, (user.id, season_id)) or SeasonScore(
        user_id=user.id, season_id=season_id, xp=0, attained_at=user.created_at
    )
    return build_entry(compute_rank(session, redis, score), user.display_name, score.xp)


def build_entry(rank: int, display_name: str, xp: int) -> LeaderboardEntry:
    return LeaderboardEntry(
        rank=rank, display_name=display_name, xp=xp, badge=find_highest_badge(xp)
    )
