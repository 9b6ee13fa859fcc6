import re
from collections.abc import Callable

from tests.fake_broker.api import account_reads, market_data, oauth, order_writes
from tests.fake_broker.api.messages import Request

TRADING = "/(paper|live)/v2"

# A handler's name is its `Operation`.
ROUTES = [
    (re.compile(pattern), handler)
    for pattern, handler in {
        f"GET {TRADING}/account": account_reads.get_account,
        f"GET {TRADING}/account/portfolio/history": account_reads.get_portfolio_history,
        f"GET {TRADING}/account/activities": account_reads.list_activities,
        f"GET {TRADING}/positions": account_reads.list_positions,
        f"GET {TRADING}/orders": account_reads.list_orders,
        f"GET {TRADING}/orders/[^/]+": account_reads.get_order,
        f"GET {TRADING}/orders:by_client_order_id": account_reads.get_order_by_client_id,
        f"POST {TRADING}/orders": order_writes.submit_order,
        f"PATCH {TRADING}/orders/[^/]+": order_writes.replace_order,
        f"DELETE {TRADING}/orders/[^/]+": order_writes.cancel_order,
        f"GET {TRADING}/calendar": market_data.get_calendar,
        "GET /data/v2/stocks/bars": market_data.get_bars,
        "GET /data/v2/stocks/snapshots": market_data.get_snapshots,
        "GET /data/v1/corporate-actions": market_data.list_corporate_actions,
        "GET /oauth/authorize": oauth.show_consent,
        "POST /oauth/authorize": oauth.submit_consent,
        "POST /oauth/token": oauth.exchange_code,
        "POST /oauth/revoke": oauth.revoke_token,
    }.items()
]


def find_handler(request: Request) -> Callable | None:
    request_line = f"{request.method} {request.path}"
    return next((handler for pattern, handler in ROUTES if pattern.fullmatch(request_line)), None)
