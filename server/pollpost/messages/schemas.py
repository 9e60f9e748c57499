from datetime import datetime
from uuid import UUID

from pollpost.messages.models import MessageSender
from pollpost.schemas import ApiModel, Timestamp


class Message(ApiModel):
    id: UUID
    sender: MessageSender
    title: str
    body: str
    sent_at: datetime
    read_at: datetime | None


class MessageList(ApiModel):
    items: list[Message]
    """Newest first."""


class ReadMarkRequest(ApiModel):
    read_at: Timestamp


class ReadMark(ApiModel):
    id: UUID
    read_at: datetime
    """The time of the first mark that the server received."""
