"""The frames of the staff WebSocket."""

from typing import Literal

from pydantic import ConfigDict, Field, RootModel

from pollpost.events.schemas import require_all_properties
from pollpost.reports.staff_schemas import ReportSummary
from pollpost.schemas import ApiModel
from pollpost.sos.staff_schemas import AlarmSummary


class BaseStaffEvent(ApiModel):
    model_config = ConfigDict(json_schema_extra=require_all_properties)


class SnapshotEvent(BaseStaffEvent):
    """Replaces everything that the client holds. Sent on connecting and every 10 seconds."""

    type: Literal["snapshot"] = "snapshot"
    alarms: list[AlarmSummary] | None
    """Every open alarm. Null for a coordinator's key."""
    incidents: list[ReportSummary]
    """The latest 20 incident reports."""


class AlarmChangedEvent(BaseStaffEvent):
    """An alarm was raised, stopped or resolved, or has a new point or clip."""

    type: Literal["alarm-changed"] = "alarm-changed"
    alarm: AlarmSummary


class IncidentReportedEvent(BaseStaffEvent):
    type: Literal["incident-reported"] = "incident-reported"
    incident: ReportSummary


FeedEvent = SnapshotEvent | AlarmChangedEvent | IncidentReportedEvent


class StaffEvent(RootModel[FeedEvent]):
    root: FeedEvent = Field(discriminator="type")
