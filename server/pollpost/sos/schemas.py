from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pollpost.schemas import ApiModel, Timestamp
from pollpost.sos.models import AlarmResolver
from pollpost.tracking.schemas import Point, TrackingState


class AlarmState(StrEnum):
    ACTIVE = "active"
    RESOLVED = "resolved"


class AlarmStart(ApiModel):
    id: UUID
    started_at: Timestamp
    point: Point | None = None


class AlarmStop(ApiModel):
    ended_at: Timestamp


class AlarmStatus(ApiModel):
    id: UUID
    state: AlarmState
    ended_at: datetime | None
    resolved_by: AlarmResolver | None


class PointUploadResult(ApiModel):
    """Everything that a push could announce, so that a lost push costs one interval at most."""

    alarm: AlarmStatus | None
    """The alarm that the points belong to; for tracking points, the observer's latest alarm."""
    tracking: TrackingState
