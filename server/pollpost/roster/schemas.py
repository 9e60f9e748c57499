from datetime import datetime
from uuid import UUID

from pollpost.auth.schemas import ObserverProfile
from pollpost.packages.schemas import PackageState
from pollpost.roster.models import ShiftRole
from pollpost.schemas import ApiModel


class Station(ApiModel):
    id: UUID
    number: str
    name: str
    address_text: str
    municipality: str
    region: str
    """Empty if the roster has no regions."""
    lat: float | None
    lng: float | None


class Shift(ApiModel):
    id: UUID
    station_id: UUID
    starts_at: datetime
    ends_at: datetime
    role: ShiftRole


class ScheduleItem(ApiModel):
    id: UUID
    title: str
    at: datetime
    note: str | None


class Partner(ApiModel):
    id: UUID
    full_name: str
    phone: str
    """The full number, for the call button. The app masks it on screen."""


class Assignment(ApiModel):
    observer: ObserverProfile
    station: Station
    shifts: list[Shift]
    schedule: list[ScheduleItem]
    partner: Partner | None
    package: PackageState
    server_time: datetime
    time_zone: str
    """The election's IANA time zone."""
    team_phone: str
