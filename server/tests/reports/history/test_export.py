import csv
import io
import tracemalloc
from decimal import Decimal

import pytest

from sayso.billing.plans import Plan
from sayso.core.clock import NEW_YORK
from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEventKind
from sayso.reports.history.export import BATCH_ROW_COUNT, stream_history_csv
from tests.factories.billing import grant_plan
from tests.factories.event_log import create_event, create_events
from tests.factories.users import create_user


@pytest.fixture
def pro_client(client, session, user):
    grant_plan(session, user, Plan.TRADER_PRO)
    return client


def download_rows(client, **params):
    text = client.get("/events/export", params=params).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


def measure_peak_bytes(runtime, user):
    tracemalloc.start()
    for _ in stream_history_csv(runtime.session_factory, user.id, NEW_YORK):
        pass
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_bytes


def test_export_is_refused_below_trader_pro(client, session, user):
    grant_plan(session, user, Plan.TRADER)

    assert client.get("/events/export").json()["code"] == "plan_required"


def test_exit_row_has_mode_and_numeric_figures(pro_client, session, user):
    create_event(
        session,
        user,
        mode=TradingMode.LIVE,
        kind=LogEventKind.SOLD,
        summary="Sold 6 TSLA at $402.15",
        detail="Stop triggered",
        symbol="TSLA",
        qty=6,
        price=Decimal("402.15"),
        realized_pl=Decimal("-27.3"),
    )

    assert download_rows(pro_client) == [
        {
            "Time (America/New_York)": "2027-01-12 10:30:00",
            "Mode": "live",
            "Type": "exit",
            "Symbol": "TSLA",
            "Quantity": "6",
            "Price": "402.15",
            "Realised P/L": "-27.30",
            "Summary": "Sold 6 TSLA at $402.15",
            "Detail": "Stop triggered",
            "Trade ID": "",
        }
    ]


def test_times_use_requested_time_zone(pro_client, session, user):
    create_event(session, user)

    [row] = download_rows(pro_client, timeZone="asia/tokyo")

    assert row["Time (Asia/Tokyo)"] == "2027-01-13 00:30:00"


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", " =1"])
def test_formula_is_exported_as_text(pro_client, session, user, text):
    create_event(session, user, detail=text)

    assert download_rows(pro_client)[0]["Detail"] == f"'{text}"


def test_punctuation_and_line_breaks_stay_in_their_cell(pro_client, session, user):
    create_event(session, user, detail='Halted, "LULD"\nFilled · é')

    assert download_rows(pro_client)[0]["Detail"] == 'Halted, "LULD"\nFilled · é'


def test_export_starts_with_byte_order_mark(pro_client):
    assert pro_client.get("/events/export").content.startswith(b"\xef\xbb\xbfTime")


def test_export_continues_past_first_batch(pro_client, session, user):
    create_events(session, user, BATCH_ROW_COUNT + 1)

    assert len(download_rows(pro_client)) == BATCH_ROW_COUNT + 1


def test_export_omits_events_of_another_user(pro_client, session):
    create_event(session, create_user(session))

    assert download_rows(pro_client) == []


def test_export_memory_does_not_grow_with_event_count(runtime, session, user):
    create_events(session, user, 2 * BATCH_ROW_COUNT)
    small_peak_bytes = measure_peak_bytes(runtime, user)
    create_events(session, user, 6 * BATCH_ROW_COUNT)

    assert measure_peak_bytes(runtime, user) < 1.5 * small_peak_bytes
