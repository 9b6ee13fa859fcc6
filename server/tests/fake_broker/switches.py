from typing import Literal

from pydantic import BaseModel, ConfigDict


class Switches(BaseModel):
    """Behaviour that varies at Alpaca, or that its documentation leaves open."""

    model_config = ConfigDict(extra="forbid", validate_assignment=True)

    # Execution. When off, orders wait for `fill_order` and stops for `fire_stop`.
    fills_orders: bool = True
    triggers_stops: bool = True
    sell_to_close_prevents_short: bool = False
    duplicate_client_id_status_code: Literal[409, 422] = 422

    # Stop legs. "rejected" and "held" are the leg's status once its entry has filled.
    stop_leg: Literal["attached", "omitted_from_response", "missing", "rejected", "held"] = (
        "attached"
    )
    leg_after_partial_cancel: Literal["canceled", "activated"] = "canceled"
    split_rescales_leg_of_open_entry: bool = False
    open_list_includes_held_legs: bool = True
    open_list_includes_active_legs: bool = True
    client_id_lookup_includes_legs: bool = False

    # Cancellation, replacement and expiry.
    cancel_delay_seconds: float = 0
    share_release_delay_seconds: float = 0
    replace_delay_seconds: float = 0
    replace_outcome: Literal["replaced", "rejected"] = "replaced"
    supports_leg_replacement: bool = True
    replace_restarts_gtc_period: bool = False
    gtc_expiry_status: Literal["canceled", "expired"] = "canceled"

    # Account.
    non_marginable_power_exceeds_cash: bool = False
    last_equity_includes_transfers: bool = False
    requests_per_minute: int = 200

    # Authentication and errors.
    denial_error: str = "access_denied"
    granted_scope: str = "trading data"
    code_lifetime_seconds: float = 600
    supports_token_revocation: bool = False
    invalid_token_status_code: Literal[401, 403] = 401
    gateway_error_format: Literal["json", "text", "html"] = "json"

    # Market data.
    bar_delay_seconds: float = 0
    bars_include_unfinished_minute: bool = False
    max_bar_page_size: int = 10_000
