from sayso.scanning.models import Scan
from tests.support.clock import START_TIME


def create_scan(session, minute=START_TIME, symbol_count=100):
    scan = Scan(minute=minute, finished_at=minute, symbol_count=symbol_count)
    session.add(scan)
    session.commit()
    return scan
