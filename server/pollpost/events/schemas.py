"""The frames of the observer WebSocket. Push notifications carry the same events."""

from typing import Annotated, Any, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, ConfigDict, Field, RootModel

from pollpost.schemas import ApiModel

# FCM and APNs refuse a payload over 4 kB, and a visible push holds its text twice.
MAX_EXCERPT_LENGTH = 140


def _truncate_text(text: str) -> str:
    return text if len(text) <= MAX_EXCERPT_LENGTH else text[: MAX_EXCERPT_LENGTH - 1] + "…"


Excerpt = Annotated[str, AfterValidator(_truncate_text)]


def require_all_properties(schema: dict[str, Any]) -> None:
    """The server sends every property, including those that have a default."""
    schema["required"] = list(schema["properties"])


class BaseEvent(ApiModel):
    model_config = ConfigDict(json_schema_extra=require_all_properties)

    id: UUID = Field(default_factory=uuid4)
    """The same on the WebSocket and in the push, for deduplication."""
    sync_within_sec: int = 0
    """The phone syncs after a random delay of up to this many seconds."""


class MessageEvent(BaseEvent):
    type: Literal["message"] = "message"
    message_id: UUID
    title: Excerpt
    body: Excerpt


class TrackingChangedEvent(BaseEvent):
    type: Literal["tracking-changed"] = "tracking-changed"
    enabled: bool


class LocationRequestEvent(BaseEvent):
    type: Literal["location-request"] = "location-request"


class SosResolvedEvent(BaseEvent):
    type: Literal["sos-resolved"] = "sos-resolved"
    alarm_id: UUID


class ContentChangedEvent(BaseEvent):
    """Forms, lessons or the assignment changed, or events may have been lost. Never pushed."""

    type: Literal["content-changed"] = "content-changed"


class HeartbeatEvent(BaseEvent):
    """Sent when the token is accepted, and every 5 seconds during an alarm. Never pushed."""

    type: Literal["heartbeat"] = "heartbeat"


PushedEvent = MessageEvent | TrackingChangedEvent | LocationRequestEvent | SosResolvedEvent


class ObserverEvent(RootModel[PushedEvent | ContentChangedEvent | HeartbeatEvent]):
    root: PushedEvent | ContentChangedEvent | HeartbeatEvent = Field(discriminator="type")


class SocketCredentials(ApiModel):
    """The first frame of a client that cannot set the Authorization header."""

    token: str
