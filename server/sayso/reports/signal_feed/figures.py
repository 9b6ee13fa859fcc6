from decimal import Decimal

from sayso.core.money import round_to_cents
from sayso.engine import Factor
from sayso.reports.signal_feed.schemas import SignalFactor, SignalFigures
from sayso.signals.models import Candidate, Signal
from sayso.trading.limits.trader_state import Account


def compute_figures(signal: Signal, qty: int, account: Account | None) -> SignalFigures:
    """`account` is None for a signal that can no longer be approved."""
    figures = SignalFigures(
        qty=qty,
        cost=qty * signal.entry_price,
        loss_at_stop=qty * (signal.entry_price - signal.stop_price),
    )
    if account is not None:
        open_risk_after = round_to_cents(account.open_risk + figures.loss_at_stop)
        figures.loss_at_stop_fraction = compute_fraction(figures.loss_at_stop, account.equity)
        figures.buying_power_after = round_to_cents(
            max(account.buying_power - figures.cost, Decimal(0))
        )
        figures.open_risk_after = open_risk_after
        figures.open_risk_after_fraction = compute_fraction(open_risk_after, account.equity)
    return figures


def compute_fraction(amount: Decimal, total: Decimal) -> float | None:
    return float(round(amount / total, 6)) if total > 0 else None


def build_factors(candidate: Candidate) -> list[SignalFactor]:
    factors = [Factor(**values) for values in candidate.factors if values["contribution"]]
    max_magnitude = max((abs(factor.contribution) for factor in factors), default=1)
    return [
        SignalFactor(
            text=factor.label,
            detail=factor.detail,
            direction="for" if factor.contribution > 0 else "against",
            strength=round(abs(factor.contribution) / max_magnitude, 2),
        )
        for factor in factors
    ]
