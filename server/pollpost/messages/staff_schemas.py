from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from pollpost.events.audience import Audience
from pollpost.messages.models import MessageSender
from pollpost.schemas import ApiModel, StaffInputModel


class MessageCreate(StaffInputModel):
    id: UUID = Field(default_factory=uuid4)
    """Give one to make a retry safe."""
    sender: MessageSender = MessageSender.COORDINATOR
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
    body: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=10_000)]
    audience: Audience


class SentMessage(ApiModel):
    id: UUID
    sent_at: datetime
    recipient_count: int
