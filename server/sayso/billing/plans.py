"""The one table of what each plan allows."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum


class Plan(StrEnum):
    """In ascending order: each plan includes the one before it."""

    NONE = "none"
    SIGNALS = "signals"
    TRADER = "trader"
    TRADER_PRO = "traderPro"


@dataclass(frozen=True, kw_only=True)
class PlanCapabilities:
    # None means unlimited.
    daily_signal_limit: int | None = None
    live_trading: bool = False
    trailing: bool = False
    history_export: bool = False


PLAN_CAPABILITIES = {
    Plan.NONE: PlanCapabilities(daily_signal_limit=3),
    Plan.SIGNALS: PlanCapabilities(),
    Plan.TRADER: PlanCapabilities(live_trading=True),
    Plan.TRADER_PRO: PlanCapabilities(live_trading=True, trailing=True, history_export=True),
}

PLAN_NAMES = {
    Plan.NONE: "Free",
    Plan.SIGNALS: "Signals",
    Plan.TRADER: "Trader",
    Plan.TRADER_PRO: "Trader Pro",
}

# Both stores sell the plans under these product ids.
PLAN_BY_PRODUCT_ID = {
    "sayso.signals.monthly": Plan.SIGNALS,
    "sayso.trader.monthly": Plan.TRADER,
    "sayso.trader_pro.monthly": Plan.TRADER_PRO,
}
PRODUCT_ID_BY_PLAN = {plan: product_id for product_id, plan in PLAN_BY_PRODUCT_ID.items()}

PLAN_LEVELS = {plan: level for level, plan in enumerate(Plan)}


def select_highest_plan(plans: Iterable[Plan]) -> Plan:
    return max(plans, key=lambda plan: PLAN_LEVELS[plan], default=Plan.NONE)
