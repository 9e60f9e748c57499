from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from pollpost.auth.dependencies import require_coordinator
from pollpost.dependencies import DatabaseSession
from pollpost.events.audience import Audience
from pollpost.packages import labels

router = APIRouter(tags=["packages"], dependencies=[Depends(require_coordinator)])


@router.get(
    "/package-labels",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/html": {}}}},
)
async def export_package_labels(
    audience: Annotated[Audience, Query()], session: DatabaseSession
) -> StreamingResponse:
    """A printable page with a QR label for each active observer."""
    sheet = labels.render_label_sheet(await labels.list_labels(session, audience))
    return StreamingResponse(sheet, media_type="text/html")
