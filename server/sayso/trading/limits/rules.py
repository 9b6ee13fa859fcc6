"""One function per rule. Each returns the reason that it blocks, or None."""

from sayso.billing.live_access import find_live_trading_block
from sayso.core.money import format_money
from sayso.core.settings import Settings
from sayso.core.trading_mode import TradingMode
from sayso.signals.models import Candidate
from sayso.signals.sizing import MAX_POSITION_FRACTION, MAX_RISK_FRACTION
from sayso.trading.limits.blocks import Block, BlockCode
from sayso.trading.limits.trader_state import TraderState


def check_buying_halt(trader: TraderState) -> Block | None:
    if not trader.is_buying_halted:
        return None
    return Block(
        BlockCode.BUYING_HALTED,
        "Sayso has paused new buys for everyone. Your stops and exits keep working.",
    )


def check_pause(trader: TraderState) -> Block | None:
    if not trader.limits.is_paused:
        return None
    return Block(BlockCode.PAUSED, "You have paused proposals. Your stops and exits keep working.")


def check_daily_loss(trader: TraderState) -> Block | None:
    loss_today = trader.account.loss_today
    if loss_today == 0 or loss_today < trader.daily_loss_limit:
        return None
    return Block(
        BlockCode.DAILY_LOSS_LIMIT,
        f"Today’s losses reached your daily limit of {format_money(trader.daily_loss_limit)}. "
        "Proposals resume on the next trading day.",
    )


def check_position_count(trader: TraderState) -> Block | None:
    limit = trader.limits.max_open_positions
    if trader.account.open_position_count < limit:
        return None
    positions = "1 open position" if limit == 1 else f"{limit} open positions"
    return Block(
        BlockCode.POSITION_LIMIT,
        f"You have reached your limit of {positions}. Close one or raise the limit.",
    )


def check_connection(trader: TraderState) -> Block | None:
    if not trader.account.needs_reconnect:
        return None
    return Block(BlockCode.RECONNECT_REQUIRED, "Reconnect your brokerage to get proposals again.")


def check_live_access(trader: TraderState, settings: Settings) -> Block | None:
    if trader.mode is not TradingMode.LIVE:
        return None
    error = find_live_trading_block(settings, trader.plan, trader.is_email_verified)
    return Block(BlockCode.LIVE_TRADING_LOCKED, error.message) if error else None


def check_quota(trader: TraderState) -> Block | None:
    limit = trader.daily_signal_limit
    if limit is None or trader.signal_count_today < limit:
        return None
    return Block(
        BlockCode.QUOTA_REACHED,
        f"You have had today’s {limit} free proposals. More can arrive on the next trading day.",
    )


def check_schedule(trader: TraderState) -> Block | None:
    schedule = trader.limits.schedule
    if schedule is None or schedule.includes_time(trader.now):
        return None
    return Block(BlockCode.OUTSIDE_SCHEDULE, "It’s outside the hours you chose for proposals.")


def check_muted_symbol(trader: TraderState, candidate: Candidate) -> Block | None:
    if candidate.symbol not in trader.limits.muted_symbols:
        return None
    return Block(
        BlockCode.SYMBOL_MUTED, f"The engine found {candidate.symbol}, which you have muted."
    )


def check_held_symbol(trader: TraderState, candidate: Candidate) -> Block | None:
    if candidate.symbol not in trader.account.occupied_symbols:
        return None
    return Block(
        BlockCode.SYMBOL_HELD,
        f"The engine found {candidate.symbol}, which you already hold or have an order for.",
    )


def check_share_size(trader: TraderState, candidate: Candidate) -> Block | None:
    account = trader.account
    if account.compute_quantity(candidate) >= 1:
        return None
    if candidate.entry_price > MAX_POSITION_FRACTION * account.equity:
        cause = f"is more than {MAX_POSITION_FRACTION:.0%} of your equity"
    elif candidate.entry_price > account.buying_power:
        cause = f"is more than your buying power of {format_money(account.buying_power)}"
    else:
        cause = f"would risk more than {MAX_RISK_FRACTION:.0%} of your equity"
    return Block(
        BlockCode.SHARE_TOO_EXPENSIVE,
        f"The engine found {candidate.symbol}, but one share at "
        f"{format_money(candidate.entry_price)} {cause}.",
    )
