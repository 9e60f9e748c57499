from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from pollpost.database import Base


class PointReason(StrEnum):
    SOS = "sos"
    TRACKING = "tracking"
    ON_REQUEST = "on_request"


class NoLocationReason(StrEnum):
    PERMISSION_DENIED = "permission_denied"
    SERVICES_DISABLED = "services_disabled"
    NO_FIX = "no_fix"


class AccessAction(StrEnum):
    LIST_ALARMS = "list_alarms"
    WATCH_ALARMS = "watch_alarms"
    READ_ALARM = "read_alarm"
    DOWNLOAD_CLIP = "download_clip"
    EXPORT_EVIDENCE = "export_evidence"
    LIST_LOCATIONS = "list_locations"
    READ_LOCATION_HISTORY = "read_location_history"
    READ_LOCATION_REQUEST = "read_location_request"


class LocationPoint(Base):
    __tablename__ = "location_points"
    __table_args__ = (Index(None, "observer_id", "captured_at"),)

    # The phone makes the id, so it is unique only for its observer.
    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    alarm_id: Mapped[UUID | None] = mapped_column(ForeignKey("sos_alarms.id"))
    reason: Mapped[PointReason]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
    battery_pct: Mapped[int | None]
    captured_at: Mapped[datetime]
    received_at: Mapped[datetime]


Index(
    "ix_location_points_alarm_id_captured_at",
    LocationPoint.alarm_id,
    LocationPoint.captured_at,
    postgresql_where=LocationPoint.alarm_id.is_not(None),
)


class TrackingSession(Base):
    """A period of tracking. Ended ones are kept to judge the points that arrive late."""

    __tablename__ = "tracking_sessions"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    interval_sec: Mapped[int]
    started_by: Mapped[str]


class LocationRequest(Base):
    __tablename__ = "location_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), index=True)
    requested_by: Mapped[str]
    requested_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    answered_at: Mapped[datetime | None]
    point_id: Mapped[UUID | None]
    reason: Mapped[NoLocationReason | None]


class AccessRecord(Base):
    """One read of locations or evidence by staff. Holds no coordinates."""

    __tablename__ = "access_records"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    read_at: Mapped[datetime]
    staff_name: Mapped[str]
    action: Mapped[AccessAction]
    subject: Mapped[str]
