"""Which rules apply at each step. The first rule that blocks gives the reason."""

from datetime import datetime

from sqlalchemy.orm import Session

from sayso.core.settings import Settings
from sayso.signals.models import Candidate, Signal
from sayso.trading.limits import rules
from sayso.trading.limits.blocks import Block
from sayso.trading.limits.trader_state import TraderState, load_trader_state


def find_buying_block(trader: TraderState) -> Block | None:
    return (
        rules.check_buying_halt(trader)
        or rules.check_pause(trader)
        or rules.check_daily_loss(trader)
        or rules.check_position_count(trader)
    )


def find_proposal_block(trader: TraderState, settings: Settings) -> Block | None:
    """Return why `trader` gets no proposal, whatever the candidate."""
    return (
        find_buying_block(trader)
        or rules.check_connection(trader)
        or rules.check_live_access(trader, settings)
        or rules.check_quota(trader)
        or rules.check_schedule(trader)
    )


def find_candidate_block(trader: TraderState, candidate: Candidate) -> Block | None:
    return (
        rules.check_muted_symbol(trader, candidate)
        or rules.check_held_symbol(trader, candidate)
        or rules.check_share_size(trader, candidate)
    )


def find_approval_block(session: Session, signal: Signal, now: datetime) -> Block | None:
    """A pending signal is always for the active account, because any change withdraws it."""
    return find_buying_block(load_trader_state(session, signal.user_id, now))
