"""The cosmetic rewards of a season's tiers."""

from dataclasses import dataclass
from enum import StrEnum


class SeasonBadge(StrEnum):
    BRONZE = "bronze"
    SILVER = "silver"
    GOLD = "gold"


class StoryStyle(StrEnum):
    DUSK = "dusk"
    FROST = "frost"
    MIDNIGHT = "midnight"


@dataclass(frozen=True)
class Tier:
    xp: int
    reward: str
    badge: SeasonBadge | None = None
    story_style: StoryStyle | None = None


TIERS = (
    Tier(100, "Bronze badge", badge=SeasonBadge.BRONZE),
    Tier(250, "Dusk story card", story_style=StoryStyle.DUSK),
    Tier(500, "Silver badge", badge=SeasonBadge.SILVER),
    Tier(750, "Frost story card", story_style=StoryStyle.FROST),
    Tier(1500, "Gold badge", badge=SeasonBadge.GOLD),
    Tier(2500, "Midnight story card", story_style=StoryStyle.MIDNIGHT),
)


def list_unlocked_tiers(xp: int) -> list[Tier]:
    return [tier for tier in TIERS if xp >= tier.xp]


def find_highest_badge(xp: int) -> SeasonBadge | None:
    return next((tier.badge for tier in reversed(list_unlocked_tiers(xp)) if tier.badge), None)
