"""Everything that the rules need to know about a user, loaded for many users at once."""

import uuid
from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import Row, and_, func, select
from sqlalchemy.orm import Session

from sayso.billing.entitlements import get_plans
from sayso.billing.plans import PLAN_CAPABILITIES, Plan
from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.core.clock import get_new_york_date
from sayso.core.database import match_any_id
from sayso.core.errors import UnauthorizedError
from sayso.core.trading_mode import TradingMode
from sayso.signals.models import Candidate, Signal
from sayso.signals.sizing import SAMPLE_EQUITY, compute_quantity
from sayso.trading.exposure import Exposure, load_exposures
from sayso.trading.limits.halt import is_buying_halted
from sayso.trading.limits.user_limits import UserLimits, load_user_limits
from sayso.users.models import User

SymbolsByConnection = dict[uuid.UUID | None, Sequence[str]]

USER_ACCOUNT_QUERY = select(
    User.id.label("user_id"),
    User.active_mode,
    User.email_verified_at.is_not(None).label("is_email_verified"),
    BrokerConnection.id.label("connection_id"),
    BrokerConnection.status,
    BrokerConnection.equity,
    BrokerConnection.last_equity,
    BrokerConnection.buying_power,
    BrokerConnection.occupied_symbols,
).outerjoin(
    BrokerConnection,
    and_(
        BrokerConnection.user_id == User.id,
        BrokerConnection.mode == User.active_mode,
        BrokerConnection.status != ConnectionStatus.REVOKED,
    ),
)


@dataclass(frozen=True)
class Account:
    """The account of the user's active mode, as last read. The default is the sample account."""

    connection_id: uuid.UUID | None = None
    needs_reconnect: bool = False
    equity: Decimal = SAMPLE_EQUITY
    # At the previous close, so that the daily loss limit stays fixed through the day.
    opening_equity: Decimal = SAMPLE_EQUITY
    # Less the buys in flight.
    buying_power: Decimal = SAMPLE_EQUITY
    # Held or in an open order, inside or outside the app.
    occupied_symbols: frozenset[str] = frozenset()
    open_position_count: int = 0
    open_risk: Decimal = Decimal(0)
    # The largest running total of the day, so that a later gain does not end the pause.
    loss_today: Decimal = Decimal(0)

    def compute_quantity(self, candidate: Candidate) -> int:
        return compute_quantity(
            equity=self.equity,
            buying_power=self.buying_power,
            entry_price=candidate.entry_price,
            stop_price=candidate.stop_price,
        )


SAMPLE_ACCOUNT = Account()


@dataclass
class TraderState:
    user_id: uuid.UUID
    mode: TradingMode
    plan: Plan
    is_email_verified: bool
    limits: UserLimits
    account: Account
    # Those that count against the quota.
    signal_count_today: int
    # Proposed to `account` today.
    proposed_symbols: Sequence[str]
    is_buying_halted: bool
    now: datetime

    @property
    def daily_signal_limit(self) -> int | None:
        return PLAN_CAPABILITIES[self.plan].daily_signal_limit

    @property
    def daily_loss_limit(self) -> Decimal:
        return self.limits.daily_loss_fraction * self.account.opening_equity


def load_trader_state(session: Session, user_id: uuid.UUID, now: datetime) -> TraderState:
    traders = load_trader_states(session, [user_id], now)
    if not traders:
        # The account was deleted after the request was authenticated.
        raise UnauthorizedError
    return traders[0]


def load_trader_states(
    session: Session, user_ids: Collection[uuid.UUID], now: datetime
) -> list[TraderState]:
    """The number of queries does not depend on the number of `user_ids`."""
    rows = session.execute(USER_ACCOUNT_QUERY.where(match_any_id(User.id, user_ids))).all()
    exposures = load_exposures(
        session, [row.connection_id for row in rows if row.connection_id], now
    )
    plans = get_plans(session, user_ids, now)
    limits = load_user_limits(session, user_ids)
    symbols_today = load_symbols_proposed_today(session, user_ids, now)
    is_halted = is_buying_halted(session)
    return [
        TraderState(
            user_id=row.user_id,
            mode=row.active_mode,
            plan=plans[row.user_id],
            is_email_verified=row.is_email_verified,
            limits=limits[row.user_id],
            account=(
                build_account(row, exposures[row.connection_id])
                if row.connection_id
                else SAMPLE_ACCOUNT
            ),
            signal_count_today=count_quota_use(symbols_today[row.user_id], row.connection_id),
            proposed_symbols=symbols_today[row.user_id].get(row.connection_id, []),
            is_buying_halted=is_halted,
            now=now,
        )
        for row in rows
    ]


def build_account(row: Row[*tuple[Any, ...]], exposure: Exposure) -> Account:
    return Account(
        connection_id=row.connection_id,
        needs_reconnect=row.status is ConnectionStatus.ERROR,
        equity=row.equity,
        # An account that was funded today had no equity at the previous close.
        opening_equity=row.last_equity or row.equity,
        buying_power=exposure.compute_buying_power(row.buying_power),
        occupied_symbols=exposure.symbols.union(row.occupied_symbols),
        open_position_count=exposure.open_position_count,
        open_risk=exposure.open_risk,
        loss_today=abs(exposure.lowest_realized_pl_today),
    )


def load_symbols_proposed_today(
    session: Session, user_ids: Collection[uuid.UUID], now: datetime
) -> defaultdict[uuid.UUID, SymbolsByConnection]:
    rows = session.execute(
        select(Signal.user_id, Signal.connection_id, func.array_agg(Signal.symbol))
        .where(
            match_any_id(Signal.user_id, user_ids), Signal.trading_date == get_new_york_date(now)
        )
        .group_by(Signal.user_id, Signal.connection_id)
    )
    symbols_by_user_id: defaultdict[uuid.UUID, SymbolsByConnection] = defaultdict(dict)
    for user_id, connection_id, symbols in rows:
        symbols_by_user_id[user_id][connection_id] = symbols
    return symbols_by_user_id


def count_quota_use(symbols_today: SymbolsByConnection, connection_id: uuid.UUID | None) -> int:
    """Count today's signals. Those for the sample account stop counting once a user connects."""
    total_count = sum(len(symbols) for symbols in symbols_today.values())
    sample_count = len(symbols_today.get(None, []))
    return total_count - sample_count if connection_id else total_count
