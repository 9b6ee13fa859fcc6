import uuid
from typing import Annotated

from fastapi import Path

SignalId = Annotated[uuid.UUID, Path(alias="signalId")]
