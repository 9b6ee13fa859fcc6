from pathlib import Path

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates

from sayso.core.dependencies import CurrentRuntime
from sayso.core.settings import Settings

TEMPLATES = Jinja2Templates(Path(__file__).parent / "templates")

router = APIRouter(prefix="/legal", include_in_schema=False)


def render_page(request: Request, settings: Settings, template_name: str) -> HTMLResponse:
    context = {"operator_name": settings.operator_name, "operator_email": settings.operator_email}
    return TEMPLATES.TemplateResponse(request, template_name, context)


@router.get("/terms")
async def get_terms_page(request: Request, runtime: CurrentRuntime) -> HTMLResponse:
    return render_page(request, runtime.settings, "terms.html")


@router.get("/privacy")
async def get_privacy_page(request: Request, runtime: CurrentRuntime) -> HTMLResponse:
    return render_page(request, runtime.settings, "privacy.html")


@router.get("/account-deletion")
async def get_account_deletion_page(request: Request, runtime: CurrentRuntime) -> HTMLResponse:
    return render_page(request, runtime.settings, "account_deletion.html")
