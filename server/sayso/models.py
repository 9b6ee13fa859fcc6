"""Imports every model, so that `metadata` describes the whole schema."""

import sayso.broker.models
import sayso.event_log.models
import sayso.signals.models
import sayso.users.models
from sayso.core.database import Base

metadata = Base.metadata
