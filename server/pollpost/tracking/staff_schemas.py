from datetime import datetime
from uuid import UUID

from pydantic import Field

from pollpost.devices.schemas import TrackingMode
from pollpost.events.audience import Audience, ObserverCode
from pollpost.schemas import ApiModel, StaffInputModel, Timestamp
from pollpost.tracking.models import AccessAction, NoLocationReason, PointReason
from pollpost.tracking.schemas import DEFAULT_INTERVAL_SEC, LocationRequestStatus

MIN_INTERVAL_SEC = 15
MAX_INTERVAL_SEC = 3600


class ObserverContact(ApiModel):
    id: UUID
    observer_code: str
    full_name: str
    phone: str


class StoredPoint(ApiModel):
    id: UUID
    reason: PointReason
    lat: float
    lng: float
    accuracy_m: float | None
    battery_pct: int | None
    captured_at: datetime
    received_at: datetime


class StoredPointList(ApiModel):
    items: list[StoredPoint]


class TrackingSwitch(StaffInputModel):
    audience: Audience
    enabled: bool
    interval_sec: int | None = Field(
        None,
        ge=MIN_INTERVAL_SEC,
        le=MAX_INTERVAL_SEC,
        description=f"{DEFAULT_INTERVAL_SEC} if null.",
    )
    ends_at: Timestamp | None = None
    """24 hours from now if null."""


class TrackingSwitchResult(ApiModel):
    observer_count: int
    ends_at: datetime | None


class TrackedObserverQuery(Audience):
    after_code: ObserverCode | None = None
    """The last observer code of the previous page."""


class TrackedObserver(ApiModel):
    observer: ObserverContact
    ends_at: datetime
    tracking_mode: TrackingMode | None
    """As the phone last reported it."""
    last_point: StoredPoint | None


class TrackedObserverList(ApiModel):
    items: list[TrackedObserver]


class LocationRequestInput(StaffInputModel):
    observer_code: ObserverCode


class LocationRequestDetail(ApiModel):
    id: UUID
    status: LocationRequestStatus
    requested_at: datetime
    expires_at: datetime
    answered_at: datetime | None
    reason: NoLocationReason | None
    point: StoredPoint | None


class AccessLogEntry(ApiModel):
    id: int
    read_at: datetime
    staff_name: str
    action: AccessAction
    subject: str


class AccessLogEntryList(ApiModel):
    items: list[AccessLogEntry]
