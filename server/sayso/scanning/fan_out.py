"""Turns a scan's candidates into each user's signals, one batch of users per transaction."""

import uuid
from collections.abc import Sequence
from datetime import datetime

import structlog
from sqlalchemy import ColumnElement, delete, func, insert, literal, select, true
from sqlalchemy.orm import Session

from sayso.core.runtime import Runtime
from sayso.core.settings import Settings
from sayso.core.task_queue import TaskCall
from sayso.market_data.calendar import get_market_status
from sayso.scanning.market_rules import check_market_hours
from sayso.scanning.models import FanOutBatch
from sayso.signals.locking import lock_users
from sayso.signals.models import SIGNAL_LIFETIME, Candidate
from sayso.signals.proposals import Proposal, add_proposal_pushes, create_signals
from sayso.trading.limits.checks import find_candidate_block, find_proposal_block
from sayso.trading.limits.trader_state import TraderState, load_trader_states
from sayso.users.models import User

logger = structlog.get_logger()

FAN_OUT_TASK_NAME = "scanning.run_fan_out"
MAX_FAN_OUT_WORKER_COUNT = 32
MAX_USER_ID = uuid.UUID(int=2**128 - 1)


def plan_fan_out(session: Session, triggered_at: datetime, batch_size: int) -> None:
    """Store a batch for every `batch_size` users, for the candidates of `triggered_at`."""
    ranked_users = select(
        User.id, func.row_number().over(order_by=User.id).label("rank")
    ).subquery()
    next_first_id = func.lead(ranked_users.c.id, 1, MAX_USER_ID).over(order_by=ranked_users.c.id)
    id_ranges = select(literal(triggered_at), ranked_users.c.id, next_first_id).where(
        (ranked_users.c.rank - 1) % batch_size == 0
    )
    columns = [FanOutBatch.triggered_at, FanOutBatch.start_user_id, FanOutBatch.end_user_id]
    session.execute(insert(FanOutBatch).from_select(columns, id_ranges))


def start_fan_out(runtime: Runtime) -> None:
    """Process the stored batches in this process, and let idle workers take some of them."""
    with runtime.session_factory() as session:
        batch_count = session.execute(select(func.count(FanOutBatch.id))).scalar_one()
    for _ in range(min(batch_count, MAX_FAN_OUT_WORKER_COUNT) - 1):
        runtime.task_queue.enqueue_task(TaskCall(FAN_OUT_TASK_NAME))
    run_fan_out(runtime)


def run_fan_out(runtime: Runtime) -> None:
    """Attempt each stored batch once. Any number of workers can do so at once."""
    batch_id = fan_out_next_batch(runtime)
    while batch_id is not None:
        batch_id = fan_out_next_batch(runtime, after_batch_id=batch_id)


def fan_out_next_batch(runtime: Runtime, after_batch_id: int = 0) -> int | None:
    """Return the id of the attempted batch, or None if no batch was left."""
    with runtime.session_factory() as session:
        batch = claim_batch(session, after_batch_id)
        if batch is None:
            return None
        batch_id = batch.id
        try:
            propose_candidates(
                runtime,
                session,
                user_condition=(User.id >= batch.start_user_id) & (User.id < batch.end_user_id),
                candidate_condition=Candidate.triggered_at == batch.triggered_at,
            )
            session.commit()
        except Exception:
            # The rollback restores the batch for the sweep. Later batches must not wait for it.
            logger.exception("fan_out_batch_failed", batch_id=batch_id)
    return batch_id


def claim_batch(session: Session, after_batch_id: int = 0) -> FanOutBatch | None:
    next_batch_id = (
        select(FanOutBatch.id)
        .where(FanOutBatch.id > after_batch_id)
        .order_by(FanOutBatch.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return session.scalar(
        delete(FanOutBatch)
        .where(FanOutBatch.id == next_batch_id.scalar_subquery())
        .returning(FanOutBatch)
    )


def propose_recent_candidates(runtime: Runtime, user_id: uuid.UUID) -> None:
    """Offer the last five minutes' candidates to a user whose account has just changed."""
    with runtime.session_factory.begin() as session:
        propose_candidates(runtime, session, User.id == user_id, candidate_condition=true())


def propose_candidates(
    runtime: Runtime,
    session: Session,
    user_condition: ColumnElement[bool],
    candidate_condition: ColumnElement[bool],
) -> None:
    user_ids = lock_users(session, user_condition)
    market = get_market_status(runtime)
    if check_market_hours(market):
        return
    now = market.at
    # Best first, so that the last of a quota goes to the best candidate.
    candidates = session.scalars(
        select(Candidate)
        .where(
            candidate_condition, Candidate.created_at > now - SIGNAL_LIFETIME, ~Candidate.is_recheck
        )
        .order_by(Candidate.confidence.desc(), Candidate.symbol)
    ).all()
    if not candidates:
        return
    traders = load_trader_states(session, user_ids, now)
    for candidate in candidates:
        recipients = select_recipients(traders, candidate, runtime.settings)
        proposals = [build_proposal(trader, candidate) for trader in recipients]
        create_signals(session, candidate, proposals, now)
        add_proposal_pushes(session, candidate, proposals, now)
        for trader in recipients:
            trader.signal_count_today += 1


def select_recipients(
    traders: Sequence[TraderState], candidate: Candidate, settings: Settings
) -> list[TraderState]:
    return [
        trader
        for trader in traders
        if candidate.symbol not in trader.proposed_symbols
        and find_proposal_block(trader, settings) is None
        and find_candidate_block(trader, candidate) is None
    ]


def build_proposal(
    trader: TraderState, candidate: Candidate, source_signal_id: uuid.UUID | None = None
) -> Proposal:
    return Proposal(
        user_id=trader.user_id,
        connection_id=trader.account.connection_id,
        mode=trader.mode,
        qty=trader.account.compute_quantity(candidate),
        source_signal_id=source_signal_id,
    )
