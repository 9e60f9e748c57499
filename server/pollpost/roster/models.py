from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from pollpost.database import Base


class ObserverStatus(StrEnum):
    ACTIVE = "active"
    DISABLED = "disabled"


class ShiftRole(StrEnum):
    MORNING = "morning"
    EVENING = "evening"
    FULL = "full"
    COUNT = "count"


class Station(Base):
    __tablename__ = "stations"
    __table_args__ = (UniqueConstraint("municipality", "number", "region"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Empty rather than NULL, so that the unique constraint covers stations without a region.
    region: Mapped[str] = mapped_column(default="")
    municipality: Mapped[str]
    number: Mapped[str]
    name: Mapped[str]
    address_text: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]


class Observer(Base):
    __tablename__ = "observers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Login ignores case because the code is stored in upper case and the e-mail in lower case.
    observer_code: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    full_name: Mapped[str]
    phone: Mapped[str]
    station_id: Mapped[UUID] = mapped_column(ForeignKey("stations.id"), index=True)
    partner_observer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("observers.id", deferrable=True, initially="DEFERRED"), index=True
    )
    # Exempts the observer from automatic pairing.
    works_alone: Mapped[bool] = mapped_column(default=False, server_default=false())
    status: Mapped[ObserverStatus] = mapped_column(default=ObserverStatus.ACTIVE)
    password_hash: Mapped[str]
    package_code: Mapped[str] = mapped_column(unique=True)
    last_signed_in_at: Mapped[datetime | None]


class Shift(Base):
    __tablename__ = "shifts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    observer_id: Mapped[UUID] = mapped_column(ForeignKey("observers.id"), index=True)
    station_id: Mapped[UUID] = mapped_column(ForeignKey("stations.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    role: Mapped[ShiftRole]


class ScheduleItem(Base):
    """Stored for a scope, so that an observer who is added or moved later sees the right items."""

    __tablename__ = "schedule_items"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Formatted by `roster.schedules`: everyone, a municipality, a station or an observer.
    scope: Mapped[str] = mapped_column(index=True)
    title: Mapped[str]
    at: Mapped[datetime]
    note: Mapped[str | None]
