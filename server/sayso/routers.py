"""Every router of the API."""

import sayso.billing.endpoints
import sayso.broker.endpoints
import sayso.operations.endpoints
import sayso.reports.day_summary.endpoints
import sayso.reports.history.endpoints
import sayso.reports.legal.endpoints
import sayso.reports.signal_feed.endpoints
import sayso.reports.track_record.endpoints
import sayso.seasons.endpoints
import sayso.signals.endpoints
import sayso.trading.endpoints
import sayso.trading.limits.endpoints
import sayso.workflows.account.profile_endpoints
import sayso.workflows.account.recovery_endpoints
import sayso.workflows.account.sign_in_endpoints
import sayso.workflows.brokerage.endpoints
import sayso.workflows.problem_reports.endpoints

ROUTERS = [
    sayso.billing.endpoints.router,
    sayso.broker.endpoints.router,
    sayso.operations.endpoints.router,
    sayso.reports.day_summary.endpoints.router,
    sayso.reports.history.endpoints.router,
    sayso.reports.legal.endpoints.router,
    sayso.reports.signal_feed.endpoints.router,
    sayso.reports.track_record.endpoints.router,
    sayso.seasons.endpoints.router,
    sayso.signals.endpoints.router,
    sayso.trading.endpoints.router,
    sayso.trading.limits.endpoints.router,
    sayso.workflows.account.profile_endpoints.router,
    sayso.workflows.account.recovery_endpoints.router,
    sayso.workflows.account.sign_in_endpoints.router,
    sayso.workflows.brokerage.endpoints.router,
    sayso.workflows.problem_reports.endpoints.router,
]
