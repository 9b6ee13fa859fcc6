from sayso.core.settings import Settings
from sayso.engine import DEFAULT_UNIVERSE, MARKET_SYMBOL


def get_scan_symbols(settings: Settings) -> tuple[str, ...]:
    """Return the sorted universe. It includes MARKET_SYMBOL, which the features need."""
    if settings.scan_symbols is None:
        return tuple(sorted(DEFAULT_UNIVERSE))
    symbols = settings.scan_symbols.upper().replace(",", " ").split()
    return tuple(sorted({MARKET_SYMBOL, *symbols}))
