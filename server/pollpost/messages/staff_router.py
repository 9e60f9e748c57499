from fastapi import APIRouter, Depends

from pollpost.auth.dependencies import require_coordinator
from pollpost.dependencies import AppResources
from pollpost.messages import sending
from pollpost.messages.staff_schemas import MessageCreate, SentMessage

router = APIRouter(tags=["messages"], dependencies=[Depends(require_coordinator)])


@router.post("/messages")
async def send_message(message: MessageCreate, resources: AppResources) -> SentMessage:
    return await sending.send_message(resources, message)
