from sqlalchemy import select

from sayso.scanning.fan_out import plan_fan_out, run_fan_out
from sayso.signals.models import Signal
from tests.factories.signals import create_candidate


def plan_candidate(runtime, session, **overrides):
    """Store a candidate and its fan-out batches, as the scan does."""
    candidate = create_candidate(session, runtime.clock.get_time(), **overrides)
    plan_fan_out(session, candidate.triggered_at, runtime.settings.fan_out_batch_size)
    session.commit()
    return candidate


def fan_out_candidate(runtime, session, **overrides):
    candidate = plan_candidate(runtime, session, **overrides)
    run_fan_out(runtime)
    return candidate


def list_signals(session, **filters):
    statement = select(Signal).filter_by(**filters).order_by(Signal.created_at, Signal.symbol)
    return session.scalars(statement.execution_options(populate_existing=True)).all()


def list_signal_symbols(session, **filters):
    return [signal.symbol for signal in list_signals(session, **filters)]
