"""Every router of the API."""

import sayso.operations.endpoints

ROUTERS = [
    sayso.operations.endpoints.router,
]
