from datetime import datetime, timedelta
from itertools import takewhile

from sayso.trading.enums import OrderRole, OrderStatus
from sayso.trading.models import Order
from sayso.trading.reconciliation.trade import Trade

# Seconds to wait after the first, second, ... consecutive failure. The last value repeats.
RETRY_DELAYS_BY_ROLE = {
    OrderRole.STANDALONE_STOP: (15, 30, 60),
    OrderRole.MARKET_SELL: (15, 30, 60),
    # The old stop keeps working meanwhile.
    OrderRole.REPLACEMENT_STOP: (60, 300, 900),
}


def has_failed(order: Order) -> bool:
    is_canceled_sale = order.role is OrderRole.MARKET_SELL and order.status is OrderStatus.CANCELED
    return order.status is OrderStatus.REJECTED or is_canceled_sale


def is_backing_off(trade: Trade, role: OrderRole, now: datetime) -> bool:
    failures = list(takewhile(has_failed, reversed(trade.list_sells(role))))
    if not failures or failures[0].ended_at is None:
        return False
    delay_seconds = RETRY_DELAYS_BY_ROLE[role][: len(failures)][-1]
    return now - failures[0].ended_at < timedelta(seconds=delay_seconds)
