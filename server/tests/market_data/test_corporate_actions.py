from datetime import date
from decimal import Decimal

import pytest

from sayso.market_data.corporate_actions import get_corporate_actions
from sayso.market_data.types import CorporateActions, SymbolChange


@pytest.mark.parametrize(("old_rate", "new_rate", "ratio"), [(2, 3, "1.5"), (10, 1, "0.1")])
def test_split_is_reported_for_its_symbol_only(runtime, fake_broker, old_rate, new_rate, ratio):
    fake_broker.apply_split("AAPL", old_rate=old_rate, new_rate=new_rate)

    actions = get_corporate_actions(runtime, ["AAPL", "MSFT"])

    assert [split.ratio for split in actions["AAPL"].splits] == [Decimal(ratio)]
    assert actions["MSFT"] == CorporateActions()


def test_symbol_change_is_reported_under_old_symbol(runtime, fake_broker):
    fake_broker.change_symbol("FB", "META")

    actions = get_corporate_actions(runtime, ["FB"])

    assert actions["FB"].symbol_changes == (SymbolChange("FB", "META", date(2027, 1, 12)),)


def test_late_announcement_appears_within_five_minutes(runtime, clock, fake_broker):
    get_corporate_actions(runtime, ["AAPL"])
    fake_broker.apply_split("AAPL", new_rate=2)

    clock.advance_time(minutes=5)

    assert len(get_corporate_actions(runtime, ["AAPL"])["AAPL"].splits) == 1


def test_outage_leaves_symbol_unknown(runtime, fake_broker):
    fake_broker.add_fault("timeout", "market_data")

    assert get_corporate_actions(runtime, ["AAPL"]) == {}
