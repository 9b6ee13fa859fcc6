"""Imports every model, so that `metadata` describes the whole schema."""

import sayso.auth.models
import sayso.billing.models
import sayso.broker.models
import sayso.event_log.models
import sayso.notifications.models
import sayso.scanning.models
import sayso.seasons.models
import sayso.signals.models
import sayso.trading.limits.models
import sayso.trading.models
import sayso.users.models
import sayso.workflows.problem_reports.models
from sayso.core.database import Base

metadata = Base.metadata
