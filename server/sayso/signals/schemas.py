import uuid

from sayso.core.schemas import ResponseSchema
from sayso.signals.models import SignalState


class SignalOutcome(ResponseSchema):
    """A signal's state after a request to decide on it."""

    id: uuid.UUID
    state: SignalState
    reason: str | None
    qty: int
