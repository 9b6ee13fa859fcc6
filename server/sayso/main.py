"""Production entry point of the API: `uvicorn sayso.main:app`."""

from sayso.api import create_api
from sayso.production import create_production_runtime

app = create_api(create_production_runtime())
