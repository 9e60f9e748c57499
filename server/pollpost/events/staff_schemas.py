"""The frames of the staff WebSocket."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel

from pollpost.events.schemas import require_all_properties
from pollpost.schemas import ApiModel
from pollpost.sos.staff_schemas import AlarmSummary, StationAddress
from pollpost.tracking.staff_schemas import ObserverContact


class IncidentSummary(ApiModel):
    report_id: UUID
    server_ack: str
    form_key: str
    form_title: str
    received_at: datetime
    observer: ObserverContact
    station: StationAddress


class BaseStaffEvent(ApiModel):
    model_config = ConfigDict(json_schema_extra=require_all_properties)


class SnapshotEvent(BaseStaffEvent):
    """Replaces everything that the client holds. Sent on connecting and every 10 seconds."""

    type: Literal["snapshot"] = "snapshot"
    alarms: list[AlarmSummary] | None
    """Every open alarm. Null for a coordinator's key."""
    incidents: list[IncidentSummary]
    """The latest 20 incident reports."""


class AlarmChangedEvent(BaseStaffEvent):
    """An alarm was raised, stopped or resolved, or has a new point or clip."""

    type: Literal["alarm-changed"] = "alarm-changed"
    alarm: AlarmSummary


class IncidentReportedEvent(BaseStaffEvent):
    type: Literal["incident-reported"] = "incident-reported"
    incident: IncidentSummary


FeedEvent = SnapshotEvent | AlarmChangedEvent | IncidentReportedEvent


class StaffEvent(RootModel[FeedEvent]):
    root: FeedEvent = Field(discriminator="type")
