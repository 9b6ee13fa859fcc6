"""Which of one minute's scored breakouts are proposed."""

from collections.abc import Collection, Mapping

MAX_PROPOSALS_PER_SCAN = 3
MAX_PROPOSALS_PER_DAY = 20


def select_symbols(
    confidences: Mapping[str, float], min_confidence: float, proposed_symbols: Collection[str]
) -> list[str]:
    """The symbols to propose, most confident first. `proposed_symbols` are today's earlier ones."""
    eligible_symbols = [
        symbol
        for symbol, confidence in confidences.items()
        if confidence >= min_confidence and symbol not in proposed_symbols
    ]
    eligible_symbols.sort(key=lambda symbol: (-confidences[symbol], symbol))
    remaining_count = max(MAX_PROPOSALS_PER_DAY - len(proposed_symbols), 0)
    return eligible_symbols[: min(MAX_PROPOSALS_PER_SCAN, remaining_count)]
