"""Positions as the app shows them. No read calls the brokerage."""

import math
import uuid
from collections.abc import Collection, Mapping, Sequence
from decimal import Decimal

from sqlalchemy.orm import Session

from sayso.billing.entitlements import get_capabilities
from sayso.core.money import round_to_cents
from sayso.core.runtime import Runtime
from sayso.core.trading_mode import TradingMode
from sayso.engine.universe import get_company_name
from sayso.market_data.calendar import get_market_status
from sayso.market_data.price_history import (
    PricePoint,
    PriceRange,
    get_price_history,
    get_price_history_since,
)
from sayso.market_data.prices import get_cached_prices
from sayso.signals.schemas import MarketHours
from sayso.trading.enums import ProtectionState
from sayso.trading.messages import format_alert
from sayso.trading.models import Position
from sayso.trading.queries import get_user_position, list_connected_ids, list_open_positions
from sayso.trading.schemas import (
    PositionAlertResponse,
    PositionChartRange,
    PositionDetail,
    PositionList,
    PositionListItem,
    PositionPriceHistory,
    PositionRecord,
    PositionResponse,
    ProtectionSummary,
)

MAX_SPARKLINE_POINT_COUNT = 40


def load_position_list(
    runtime: Runtime, session: Session, user_id: uuid.UUID, mode: TradingMode
) -> PositionList:
    open_positions = list_open_positions(session, user_id)
    connected_ids = list_connected_ids(session, user_id)
    session.commit()
    positions = [position for position in open_positions if position.mode is mode]
    symbols = [position.symbol for position in positions]
    prices = get_cached_prices(runtime, symbols)
    histories = get_price_history(runtime, symbols, PriceRange.DAY) if symbols else {}
    items = [
        PositionListItem(
            **dict(build_position_response(position, prices, connected_ids)),
            sparkline=build_sparkline(histories[position.symbol]),
        )
        for position in positions
    ]
    return PositionList(
        mode=mode,
        positions=items,
        market_value=sum((item.market_value for item in items), Decimal(0)),
        unrealized_pl=sum((item.unrealized_pl for item in items), Decimal(0)),
        protection=summarize_protection(items),
        other_mode_open_count=len(open_positions) - len(positions),
    )


def load_position_detail(
    runtime: Runtime, session: Session, user_id: uuid.UUID, position_id: uuid.UUID
) -> PositionDetail:
    position = get_user_position(session, user_id, position_id)
    connected_ids = list_connected_ids(session, user_id)
    capabilities = get_capabilities(session, user_id, runtime.clock.get_time())
    session.commit()
    prices = get_cached_prices(runtime, [position.symbol])
    return PositionDetail(
        **dict(build_position_response(position, prices, connected_ids)),
        market=MarketHours.from_status(get_market_status(runtime)),
        can_trail=capabilities.trailing,
    )


def load_price_history(
    runtime: Runtime, user_id: uuid.UUID, position_id: uuid.UUID, chart_range: PositionChartRange
) -> PositionPriceHistory:
    with runtime.session_factory() as session:
        position = get_user_position(session, user_id, position_id)
    symbol = position.symbol
    if chart_range is PositionChartRange.SINCE_ENTRY:
        entry_point = PricePoint(position.opened_at, position.avg_entry)
        points = [entry_point, *get_price_history_since(runtime, symbol, position.opened_at)]
    else:
        points = get_price_history(runtime, [symbol], PriceRange(chart_range.value))[symbol]
    return PositionPriceHistory.model_validate({"points": points})


def build_position_response(
    position: Position, prices: Mapping[str, Decimal], connected_ids: Collection[uuid.UUID]
) -> PositionResponse:
    price = prices.get(position.symbol, position.last_price)
    is_connected = position.connection_id in connected_ids
    protection = position.protection_state if is_connected else ProtectionState.UNMONITORED
    return PositionResponse(
        **dict(PositionRecord.model_validate(position)),
        company_name=get_company_name(position.symbol),
        last_price=price,
        market_value=round_to_cents(price * position.qty),
        unrealized_pl=round_to_cents((price - position.avg_entry) * position.qty),
        unrealized_pl_percent=float(price / position.avg_entry - 1),
        pl_at_stop=round_to_cents((position.stop_price - position.avg_entry) * position.qty),
        protection=protection if position.is_open else None,
        alert=build_alert_response(position),
        is_read_only=not (position.is_open and is_connected),
        can_cancel_close=position.can_cancel_close,
    )


def build_alert_response(position: Position) -> PositionAlertResponse | None:
    if position.alert is None:
        return None
    title, message = format_alert(position.alert, position)
    return PositionAlertResponse(code=position.alert, title=title, message=message)


def build_sparkline(points: Sequence[PricePoint]) -> list[Decimal]:
    step = math.ceil(len(points) / MAX_SPARKLINE_POINT_COUNT) or 1
    return [point.price for point in reversed(points[::-step])]


def summarize_protection(positions: Sequence[PositionResponse]) -> ProtectionSummary:
    protected = [item for item in positions if item.protection is ProtectionState.PROTECTED]
    confirmation_times = [item.stop_confirmed_at for item in protected if item.stop_confirmed_at]
    return ProtectionSummary(
        protected_count=len(protected),
        alert_count=sum(position.alert is not None for position in positions),
        confirmed_at=min(confirmation_times, default=None),
    )
