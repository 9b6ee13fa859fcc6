"""Applies the consequences of a plan change and tells the user."""

import uuid

from sayso.billing.plan_changes import PLAN_CHANGE_TASK_NAME, PlanChange, claim_plan_change
from sayso.billing.plans import PLAN_CAPABILITIES, PLAN_NAMES
from sayso.broker.connections import announce_account_update
from sayso.core.runtime import Runtime
from sayso.core.task_definition import TaskDefinition
from sayso.core.trading_mode import TradingMode
from sayso.notifications.models import PushCategory, PushType
from sayso.notifications.outbox import PushMessage, add_pushes
from sayso.signals.withdrawal import withdraw_pending_signals

WITHDRAWAL_REASON = "Your plan no longer includes live trading."


def handle_plan_change(runtime: Runtime, user_id: str) -> None:
    user_uuid = uuid.UUID(user_id)
    now = runtime.clock.get_time()
    with runtime.session_factory.begin() as session:
        change = claim_plan_change(session, user_uuid, now)
        if change is None:
            return
        if not PLAN_CAPABILITIES[change.current_plan].live_trading:
            withdraw_pending_signals(session, user_uuid, WITHDRAWAL_REASON, now, TradingMode.LIVE)
        if change.is_downgrade:
            add_pushes(session, [build_downgrade_push(user_uuid, change)], now)
        announce_account_update(session, user_uuid, now)


def build_downgrade_push(user_id: uuid.UUID, change: PlanChange) -> PushMessage:
    previous = PLAN_CAPABILITIES[change.previous_plan]
    current = PLAN_CAPABILITIES[change.current_plan]
    has_lost_live_trading = previous.live_trading and not current.live_trading
    has_lost_trailing = previous.trailing and not current.trailing
    affects_positions = has_lost_live_trading or has_lost_trailing

    sentences = [f"You’re now on {PLAN_NAMES[change.current_plan]}."]
    if has_lost_live_trading:
        sentences.append("New live trades are off.")
    if has_lost_trailing:
        sentences.append("Stops no longer rise with the price.")
    if affects_positions:
        sentences.append("Open positions keep their current stops, and you can still close them.")
    return PushMessage(
        user_id=user_id,
        category=PushCategory.PROTECTION if affects_positions else PushCategory.TRADE,
        type=PushType.PLAN,
        ref_id=user_id,
        title=f"Your {PLAN_NAMES[change.previous_plan]} plan has ended",
        body=" ".join(sentences),
    )


TASKS = [TaskDefinition(PLAN_CHANGE_TASK_NAME, handle_plan_change)]
