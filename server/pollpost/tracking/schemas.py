from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from pollpost.schemas import ApiModel, Timestamp
from pollpost.tracking.models import NoLocationReason

DEFAULT_INTERVAL_SEC = 300
MAX_POINTS_PER_BATCH = 500


class Point(ApiModel):
    id: UUID
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    accuracy_m: float | None = Field(None, ge=0)
    battery_pct: int | None = Field(None, ge=0, le=100)
    captured_at: Timestamp


class PointBatch(ApiModel):
    points: list[Point] = Field(max_length=MAX_POINTS_PER_BATCH)


class PendingLocationRequest(ApiModel):
    id: UUID
    requested_at: datetime
    expires_at: datetime


class TrackingState(ApiModel):
    enabled: bool
    interval_sec: int
    ends_at: datetime | None
    """When the phone must stop by itself. Null while tracking is off."""
    changed_at: datetime | None
    """When tracking last started or ended, which orders responses that arrive out of order."""
    location_requests: list[PendingLocationRequest]


class LocationRequestStatus(StrEnum):
    PENDING = "pending"
    ANSWERED = "answered"
    EXPIRED = "expired"


class LocationAnswer(ApiModel):
    """A fresh `point`, or the `reason` that there is none."""

    point: Point | None = None
    reason: NoLocationReason | None = None

    @model_validator(mode="after")
    def require_point_or_reason(self) -> Self:
        if (self.point is None) == (self.reason is None):
            raise ValueError("give exactly one of point and reason")
        return self


class LocationAnswerReceipt(ApiModel):
    id: UUID
    status: LocationRequestStatus
