import datetime
from typing import Literal

from pydantic import Field

from sayso.core.schemas import RequestSchema, ResponseSchema
from sayso.seasons.daily_tasks import DailyTaskKind
from sayso.seasons.rewards import SeasonBadge, StoryStyle


class ActivityRequest(RequestSchema):
    # Decisions are counted by the server, so the app cannot report `review_signal`.
    kind: Literal["open_app", "check_positions", "share_day"]


class DailyTaskResponse(ResponseSchema):
    kind: DailyTaskKind
    target: int
    progress: int
    xp_reward: int
    done: bool


class DailyProgressResponse(ResponseSchema):
    date: datetime.date = Field(description="The date in New York.")
    tasks: list[DailyTaskResponse]
    xp_earned: int


class LeaderboardEntry(ResponseSchema):
    rank: int
    display_name: str
    xp: int
    badge: SeasonBadge | None


class Leaderboard(ResponseSchema):
    season_id: str
    entries: list[LeaderboardEntry]
    own_entry: LeaderboardEntry


class SeasonTier(ResponseSchema):
    xp: int
    reward: str
    badge: SeasonBadge | None
    story_style: StoryStyle | None
    is_unlocked: bool


class SeasonOverview(ResponseSchema):
    id: str
    name: str
    starts_at: datetime.datetime
    ends_at: datetime.datetime
    last_day: datetime.date
    tiers: list[SeasonTier]
    own_entry: LeaderboardEntry
