from datetime import datetime
from uuid import UUID

from pydantic import Field

from pollpost.schemas import ApiModel, StaffInputModel
from pollpost.sos.models import AlarmResolver, ClipKind
from pollpost.sos.schemas import AlarmState
from pollpost.tracking.staff_schemas import ObserverContact, StoredPoint


class StationAddress(ApiModel):
    number: str
    name: str
    address_text: str
    municipality: str


class AlarmSummary(ApiModel):
    id: UUID
    state: AlarmState
    """The state on the phone. An alarm that the observer stopped is still open."""
    observer: ObserverContact
    station: StationAddress
    started_at: datetime
    received_at: datetime
    ended_at: datetime | None
    resolved_by: AlarmResolver | None
    closed_at: datetime | None
    """When the team resolved the alarm. Null while it is open."""
    closed_by: str | None
    closing_note: str | None
    last_contact_at: datetime
    time_since_contact_sec: int
    last_point: StoredPoint | None
    clip_count: int


class AlarmSummaryList(ApiModel):
    items: list[AlarmSummary]


class StoredClip(ApiModel):
    id: UUID
    kind: ClipKind
    started_at: datetime
    duration_sec: float
    received_at: datetime
    media_type: str
    sha256: str
    size_bytes: int


class AlarmEvidence(ApiModel):
    """Points and clips are oldest first."""

    alarm: AlarmSummary
    points: list[StoredPoint]
    clips: list[StoredClip]


class AlarmResolution(StaffInputModel):
    note: str | None = Field(None, max_length=4000)
