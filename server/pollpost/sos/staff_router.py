from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import FileResponse

from pollpost.auth.dependencies import CurrentSecurity
from pollpost.dependencies import AppResources, DatabaseSession
from pollpost.sos import staff_service
from pollpost.sos.evidence_export import build_clip_file_name
from pollpost.sos.router import AlarmId
from pollpost.sos.schemas import AlarmStatus
from pollpost.sos.staff_schemas import AlarmEvidence, AlarmResolution, AlarmSummaryList
from pollpost.tracking.models import AccessAction

router = APIRouter(prefix="/alarms", tags=["sos"])


@router.get("")
async def list_alarms(
    staff: CurrentSecurity,
    session: DatabaseSession,
    include_closed: Annotated[bool, Query(alias="includeClosed")] = False,
) -> AlarmSummaryList:
    """The alarms that the team has not resolved, newest first. Logged."""
    alarms = await staff_service.list_alarms(session, staff.name, include_closed=include_closed)
    return AlarmSummaryList(items=alarms)


@router.get("/{id}")
async def get_alarm_evidence(
    alarm_id: AlarmId, staff: CurrentSecurity, session: DatabaseSession
) -> AlarmEvidence:
    """An alarm with its points and its list of clips. Logged."""
    return await staff_service.get_evidence(session, staff.name, AccessAction.READ_ALARM, alarm_id)


@router.get("/{id}/clips/{clipId}", response_class=FileResponse)
async def download_clip(
    alarm_id: AlarmId,
    clip_id: Annotated[UUID, Path(alias="clipId")],
    staff: CurrentSecurity,
    resources: AppResources,
    session: DatabaseSession,
) -> FileResponse:
    """The clip's file. Logged."""
    clip = await staff_service.get_clip(session, staff.name, alarm_id, clip_id)
    return FileResponse(
        resources.media.get_path(clip.media_key),
        media_type=clip.media_type,
        filename=build_clip_file_name(clip),
    )


@router.post("/{id}/resolve")
async def resolve_alarm(
    alarm_id: AlarmId,
    staff: CurrentSecurity,
    resources: AppResources,
    session: DatabaseSession,
    resolution: AlarmResolution | None = None,
) -> AlarmStatus:
    """Remove the alarm from the open list, and end capture on the phone.

    A resolved alarm cannot take another note: 409 `conflict`.
    """
    note = resolution.note if resolution else None
    return await staff_service.resolve_alarm(resources, session, staff.name, alarm_id, note)
