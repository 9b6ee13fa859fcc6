"""The six guarantees of docs/order-safety.md. Each function yields its violations."""

from collections import Counter

from sayso.event_log.models import LogEvent, LogEventKind
from sayso.models import metadata
from sayso.notifications.models import OutboxPush, PushCategory
from sayso.signals.models import Signal, SignalState
from sayso.trading.enums import ExitReason
from sayso.trading.messages import EXIT_LABELS
from sayso.trading.models import Position
from sayso.trading.reconciliation.reconcile import reconcile_connection

RECONCILED_TABLE_PREFIXES = ("signals", "orders", "positions", "log_events", "outbox")


def find_unapproved_buys(harness):
    buys = [
        order
        for account in harness.accounts.values()
        for order in account.find_orders(side="buy", is_outside=False)
    ]
    approvals = harness.load_rows(LogEvent, kind=LogEventKind.APPROVED)
    unused_approval_counts = Counter(event.signal_id for event in approvals)
    for buy in buys:
        signal_id = next(
            (signal.id for signal in harness.signals if str(signal.id) in buy.client_order_id), None
        )
        if unused_approval_counts.pop(signal_id, 0) != 1:
            yield f"Invariant 1: a buy of {buy.symbol} does not map to exactly one approval"
        elif buy.qty > harness.approved_qty_by_signal_id[signal_id]:
            yield f"Invariant 1: a buy of {buy.qty} {buy.symbol} exceeds the approved quantity"


def find_uncovered_shares(harness, ledger, *, accepts_alert):
    owned_qty, covered_qty = ledger.count_owned_shares(), ledger.count_covered_shares()
    if covered_qty >= owned_qty:
        return
    if not ((accepts_alert or ledger.has_unclear_split) and _is_alerted(harness, ledger)):
        yield f"Invariant 2: {ledger} has {owned_qty} shares, of which {covered_qty} are covered"


def find_excess_sales(ledger):
    bought_qty, sold_qty = ledger.count_traded_shares("buy"), ledger.count_traded_shares("sell")
    if sold_qty > bought_qty:
        yield f"Invariant 3: {ledger} sold {sold_qty} shares and bought {bought_qty}"
    if any(execution.position_qty < 0 for execution in ledger.list_app_executions("sell")):
        yield f"Invariant 3: {ledger} opened a short"


def find_lowered_stops(ledger):
    for stop in ledger.find_lowered_stops():
        yield f"Invariant 4: {ledger} stop {stop.stop_price} follows {ledger.highest_stop_price}"


def find_repeated_events(harness, ledger):
    for side, logged_qty, executed_qty in _compare_log(harness, ledger):
        if logged_qty > executed_qty:
            yield f"Invariant 5: {ledger} logged {side} {logged_qty}, executed {executed_qty}"


def find_unrecorded_changes(harness, ledger):
    """Once reconciliation has caught up, the records match the brokerage and nothing is pending."""
    mode, symbol = ledger.account.mode, ledger.symbol
    if harness.load_rows(Signal, mode=mode, symbol=symbol, state=SignalState.APPROVED):
        yield f"Invariant 5: {ledger} has an approval without an outcome"
    if ledger.has_unclear_split:
        return
    for side, logged_qty, executed_qty in _compare_log(harness, ledger):
        if logged_qty < executed_qty:
            yield f"Invariant 5: {ledger} logged {side} {logged_qty}, executed {executed_qty}"
    if position := harness.find_open_position(mode, symbol):
        if position.qty > ledger.account.get_position_qty(symbol):
            yield f"Invariant 5: {ledger} records {position.qty} shares, more than are held"
        if position.close_requested_at:
            yield f"Invariant 5: {ledger} has an unfinished close"


def find_second_pass_changes(harness):
    def reconcile_accounts():
        for connection in harness.connections.values():
            reconcile_connection(harness.runtime, connection.id)
        with harness.runtime.session_factory() as session:
            rows_by_table = {
                name: sorted(repr(tuple(row)) for row in session.execute(table.select()))
                for name, table in metadata.tables.items()
                if name.startswith(RECONCILED_TABLE_PREFIXES)
            }
        return rows_by_table | {"writes": harness.broker.find_requests("writes")}

    first_state, second_state = reconcile_accounts(), reconcile_accounts()
    for name in first_state:
        if first_state[name] != second_state[name]:
            yield f"Invariant 5: a second reconciliation changed {name}"


def find_crossed_modes(harness):
    if harness.broker.state.wrong_host_request_count:
        yield "Invariant 6: a token was sent to the other mode's host"
    for request in harness.broker.find_requests("submit_order"):
        for signal in harness.signals:
            if str(signal.id).encode() in request.body and signal.mode != request.host:
                yield f"Invariant 6: a {signal.mode} signal was sent to the {request.host} host"


def _is_alerted(harness, ledger):
    return any(
        harness.load_rows(OutboxPush, ref_id=position.id, category=PushCategory.PROTECTION)
        for position in harness.load_rows(Position, mode=ledger.account.mode, symbol=ledger.symbol)
        if position.alert
    )


def _compare_log(harness, ledger):
    """Yield each side with the shares logged and the shares executed for the app's orders."""
    events = [
        event
        for event in harness.load_rows(LogEvent, mode=ledger.account.mode, symbol=ledger.symbol)
        if event.detail != EXIT_LABELS[ExitReason.SOLD_ELSEWHERE]
    ]
    for side, kind in (("buy", LogEventKind.BOUGHT), ("sell", LogEventKind.SOLD)):
        logged_qty = sum(event.qty for event in events if event.kind is kind)
        yield side, logged_qty, sum(row.qty for row in ledger.list_app_executions(side))
