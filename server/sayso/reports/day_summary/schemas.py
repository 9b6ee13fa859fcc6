import datetime

from pydantic import Field

from sayso.core.schemas import ResponseSchema
from sayso.core.trading_mode import TradingMode
from sayso.seasons.schemas import LeaderboardEntry


class DaySummary(ResponseSchema):
    date: datetime.date = Field(description="The date in New York.")
    mode: TradingMode
    approved_count: int = Field(description="In `mode` only.")
    skipped_count: int = Field(description="In `mode` only.")
    completed_task_count: int
    task_count: int
    xp_earned: int
    season_name: str
    own_entry: LeaderboardEntry
