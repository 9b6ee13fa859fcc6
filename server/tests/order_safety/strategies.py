"""The first value of each choice is the uneventful one, which Hypothesis shrinks towards."""

from typing import get_args

from hypothesis import strategies

from tests.fake_broker.corporate_actions import SplitStopOutcome
from tests.fake_broker.faults import ReadOperation

SYMBOLS = ("AAPL", "MSFT")
HOLDINGS = (("paper", "AAPL"), ("paper", "MSFT"), ("live", "AAPL"))
READ_OPERATIONS = sorted(set(get_args(ReadOperation)) - {"get_portfolio_history"})


def choose_from(*values):
    return strategies.sampled_from(values)


# Most steps act on the first holding, so that they interact.
holdings = choose_from(*[HOLDINGS[0]] * 5, *HOLDINGS)
symbols = holdings.map(lambda holding: holding[1])
modes = holdings.map(lambda holding: holding[0])
worker_seconds = choose_from(0, None, 2, 18, 35)

switches = strategies.fixed_dictionaries(
    {},
    optional={
        "fills_orders": strategies.just(False),
        "sell_to_close_prevents_short": strategies.just(True),
        "duplicate_client_id_status_code": strategies.just(409),
        "stop_leg": choose_from("attached", "omitted_from_response", "held", "missing", "rejected"),
        "leg_after_partial_cancel": strategies.just("activated"),
        "open_list_includes_held_legs": strategies.just(False),
        "open_list_includes_active_legs": strategies.just(False),
        "client_id_lookup_includes_legs": strategies.just(True),
        "cancel_delay_seconds": choose_from(2, 45),
        "share_release_delay_seconds": strategies.just(2),
        "replace_delay_seconds": choose_from(2, 45),
        "replace_outcome": choose_from("replaced", "rejected"),
        "supports_leg_replacement": strategies.just(False),
        "invalid_token_status_code": strategies.just(403),
    },
)

write_faults = strategies.fixed_dictionaries(
    {
        "kind": choose_from("error", "timeout", "crash"),
        "operation": choose_from("writes", "submit_order"),
        "timing": choose_from("before", "after", "delayed"),
        "skip_count": choose_from(0, 0, 1),
    },
    optional={"delay_seconds": choose_from(2, 25)},
)
# Each names one operation: which of several concurrent reads fails must not depend on threads.
read_faults = strategies.fixed_dictionaries(
    {
        "kind": choose_from("error", "timeout", "crash"),
        "operation": choose_from(*READ_OPERATIONS, "get_snapshots", "list_corporate_actions"),
        "count": choose_from(1, 2, 6),
    }
)
unprocessed_write_faults = choose_from(
    {"kind": "unreachable", "operation": "writes"},
    {"kind": "error", "operation": "writes", "status_code": 429},
    {"kind": "error", "operation": "writes", "status_code": 401},
)
rejections = choose_from(
    {"message": "order is not allowed", "status_code": 422},
    {"message": "account is restricted", "status_code": 403},
    {"is_late": True},
)

# Applied just before a step, where they are most likely to interfere with it.
disturbances = strategies.lists(
    strategies.one_of(
        strategies.tuples(strategies.just(kind), values)
        for kind, values in (
            ("fault", write_faults),
            ("fault", read_faults | unprocessed_write_faults),
            ("read_lag", choose_from("reads", "reads", *READ_OPERATIONS)),
            ("rejection", rejections),
            ("crash_after_commits", strategies.integers(0, 11)),
        )
    ),
    max_size=2,
)

splits = strategies.fixed_dictionaries(
    {
        "new_rate": choose_from("2", "0.5"),
        "stop_outcome": choose_from(*get_args(SplitStopOutcome)),
        "is_announced": choose_from(True, True, False),
    }
)
