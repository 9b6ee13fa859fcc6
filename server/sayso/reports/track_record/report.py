from sqlalchemy.orm import Session

from sayso.core.runtime import Runtime
from sayso.reports.track_record.backtest import load_backtest_record
from sayso.reports.track_record.calibration import build_calibration
from sayso.reports.track_record.realized import load_realized_records
from sayso.reports.track_record.schemas import DecisionRecord, SetupRecord, TrackRecord
from sayso.signals.records import MIN_SAMPLE_SIZE, load_decision_totals, load_engine_record
from sayso.users.models import User


def build_track_record(runtime: Runtime, session: Session, user: User) -> TrackRecord:
    engine_record = load_engine_record(runtime, session)
    decision_totals = load_decision_totals(runtime, session, user.id, engine_record)
    return TrackRecord(
        active_mode=user.active_mode,
        min_sample_size=MIN_SAMPLE_SIZE,
        realized=load_realized_records(session, user.id),
        decisions=[
            DecisionRecord(decision=decision, record=totals)
            for decision, totals in decision_totals.items()
        ],
        setups=[
            SetupRecord(setup=setup, setup_name=setup.display_name, record=totals)
            for setup, totals in engine_record.totals_by_setup.items()
        ],
        calibration=build_calibration(engine_record.totals_by_confidence_percent),
        backtest=load_backtest_record(),
    )
