"""Prometheus gauges. They are read from PostgreSQL, so one exporter covers every process."""

from functools import partial

from prometheus_client import CollectorRegistry, Gauge
from sqlalchemy import select

from sayso.auth.models import OutboxCodeMail
from sayso.core.runtime import Runtime
from sayso.market_data.calendar import get_market_status
from sayso.notifications.models import OutboxMail, OutboxPush, OutboxRow, OutboxSocketEvent
from sayso.scanning.queries import find_last_minute_with_data
from sayso.trading.queries import count_unprotected_positions, find_oldest_stop_confirmation

OUTBOX_MODEL_BY_CHANNEL: dict[str, type[OutboxRow]] = {
    "socket": OutboxSocketEvent,
    "push": OutboxPush,
    "mail": OutboxMail,
    "code_mail": OutboxCodeMail,
}


def measure_scan_lag_seconds(runtime: Runtime) -> float:
    market = get_market_status(runtime)
    if not market.is_open:
        return 0
    with runtime.session_factory() as session:
        minute = find_last_minute_with_data(session)
    last_scan_time = max(minute, market.opens_at) if minute else market.opens_at
    return (market.at - last_scan_time).total_seconds()


def measure_reconciliation_lag_seconds(runtime: Runtime) -> float:
    market = get_market_status(runtime)
    with runtime.session_factory() as session:
        confirmed_at = find_oldest_stop_confirmation(session)
    if confirmed_at is None or not market.is_open:
        return 0
    return (market.at - max(confirmed_at, market.opens_at)).total_seconds()


def measure_outbox_age_seconds(runtime: Runtime, model: type[OutboxRow]) -> float:
    with runtime.session_factory() as session:
        created_at = session.scalar(select(model.created_at).order_by(model.id).limit(1))
    return (runtime.clock.get_time() - created_at).total_seconds() if created_at else 0


def measure_unprotected_position_count(runtime: Runtime) -> float:
    with runtime.session_factory() as session:
        return count_unprotected_positions(session)


def create_metrics_registry(runtime: Runtime) -> CollectorRegistry:
    registry = CollectorRegistry()
    create_gauge = partial(Gauge, namespace="sayso", registry=registry)

    scan_lag = create_gauge("scan_lag_seconds", "Age of the last scan with data; 0 while closed.")
    scan_lag.set_function(partial(measure_scan_lag_seconds, runtime))

    reconciliation_lag = create_gauge(
        "reconciliation_lag_seconds", "Age of the oldest stop confirmation; 0 while closed."
    )
    reconciliation_lag.set_function(partial(measure_reconciliation_lag_seconds, runtime))

    outbox_age = create_gauge("outbox_age_seconds", "Age of the oldest message.", ["channel"])
    for channel, model in OUTBOX_MODEL_BY_CHANNEL.items():
        outbox_age.labels(channel).set_function(partial(measure_outbox_age_seconds, runtime, model))

    unprotected = create_gauge("unprotected_positions", "Managed positions with no working stop.")
    unprotected.set_function(partial(measure_unprotected_position_count, runtime))
    return registry
