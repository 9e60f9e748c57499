from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import HTMLResponse

from pollpost.auth.dependencies import require_coordinator
from pollpost.child_processes import run_in_child_process
from pollpost.dependencies import AppResources
from pollpost.events.audience import Audience
from pollpost.packages import labels

router = APIRouter(tags=["packages"], dependencies=[Depends(require_coordinator)])


@router.get("/package-labels", response_class=HTMLResponse)
async def export_package_labels(
    audience: Annotated[Audience, Query()], resources: AppResources
) -> HTMLResponse:
    """A printable page with a QR label for each active observer, of at most 5,000."""
    page = await run_in_child_process(labels.render_label_response, resources.settings, audience)
    return HTMLResponse(page)
