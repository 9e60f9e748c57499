from uuid import UUID

from fastapi import APIRouter, Request, Response

from pollpost.auth.dependencies import CurrentObserver
from pollpost.clock import get_current_time
from pollpost.dependencies import DatabaseSession
from pollpost.etag import NOT_MODIFIED_RESPONSE, create_etag_response
from pollpost.messages import service
from pollpost.messages.schemas import MessageList, ReadMark, ReadMarkRequest

router = APIRouter(tags=["messages"])


@router.get("/messages", response_model=MessageList, responses=NOT_MODIFIED_RESPONSE)
async def list_messages(
    request: Request, observer: CurrentObserver, session: DatabaseSession
) -> Response:
    return create_etag_response(request, await service.list_messages(session, observer.id))


@router.post("/messages/{id}/read")
async def mark_message_read(
    id: UUID,
    observer: CurrentObserver,
    session: DatabaseSession,
    mark: ReadMarkRequest | None = None,
) -> ReadMark:
    """Without a body, `readAt` is the time of the request."""
    read_at = mark.read_at if mark else get_current_time()
    return await service.mark_message_read(session, observer.id, id, read_at)
