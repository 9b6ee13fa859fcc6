from sayso.engine.selection import select_symbols


def test_three_most_confident_symbols_are_selected_best_first():
    confidences = {"AAPL": 0.51, "AMD": 0.54, "META": 0.52, "NVDA": 0.53}

    assert select_symbols(confidences, 0.5, set()) == ["AMD", "NVDA", "META"]


def test_symbol_below_the_minimum_confidence_is_not_selected():
    assert select_symbols({"AAPL": 0.4999, "AMD": 0.5}, 0.5, set()) == ["AMD"]


def test_symbol_already_proposed_today_is_not_selected():
    assert select_symbols({"AAPL": 0.6, "AMD": 0.5}, 0.5, {"AAPL"}) == ["AMD"]


def test_equal_confidences_are_ordered_by_symbol():
    assert select_symbols({"NVDA": 0.5, "AMD": 0.5}, 0.5, set()) == ["AMD", "NVDA"]


def test_selection_stops_at_20_proposals_a_day():
    proposed_symbols = {f"S{index}" for index in range(19)}

    assert select_symbols({"AAPL": 0.51, "AMD": 0.52}, 0.5, proposed_symbols) == ["AMD"]
