from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.trading.limits.models import BuyingHalt

HALT_ROW_ID = 1


def set_buying_halted(session: Session, is_halted: bool) -> None:
    if is_halted:
        session.execute(insert(BuyingHalt).values(id=HALT_ROW_ID).on_conflict_do_nothing())
    else:
        session.execute(delete(BuyingHalt))


def is_buying_halted(session: Session) -> bool:
    return session.scalar(select(BuyingHalt.id)) is not None
