"""Stores the audio and video chunks of an alarm."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from pollpost.clock import get_current_time
from pollpost.errors import ConflictError
from pollpost.events.publishing import publish_alarm_change
from pollpost.resources import Resources
from pollpost.sos.clip_schemas import ClipReceipt, ClipUpload
from pollpost.sos.models import ClipKind, EvidenceClip
from pollpost.sos.service import get_alarm_status, record_contact

MEDIA_TYPES_BY_KIND = {
    # ADTS, or the MPEG-4 container that a recorder may write instead.
    ClipKind.AUDIO: {"audio/aac", "audio/mp4", "video/mp4", "video/3gpp"},
    ClipKind.VIDEO: {"video/mp4", "video/quicktime"},
}


async def store_clip(
    resources: Resources, observer_id: UUID, alarm_id: UUID, upload: ClipUpload
) -> ClipReceipt:
    """Evidence is never replaced: other content under a stored clip's id is refused."""
    # Ownership is checked first, so that a refused upload leaves no file.
    await get_alarm_status(resources, observer_id, alarm_id)
    media = await resources.media.store_upload(
        upload.file, f"evidence/{alarm_id}", upload.id, MEDIA_TYPES_BY_KIND[upload.kind]
    )

    async with resources.engine.begin() as connection:
        await record_contact(connection, observer_id, alarm_id)
        await connection.execute(
            insert(EvidenceClip).on_conflict_do_nothing(),
            upload.model_dump(by_alias=False, exclude={"file"})
            | {
                "alarm_id": alarm_id,
                "received_at": get_current_time(),
                "media_key": media.key,
                "media_type": media.media_type,
                "sha256": media.sha256,
                "size_bytes": media.size_bytes,
            },
        )
        stored_key = await connection.scalar(
            select(EvidenceClip.media_key).filter_by(alarm_id=alarm_id, id=upload.id)
        )
    if stored_key != media.key:
        await resources.media.delete_file(media.key)
        raise ConflictError(f"Clip {upload.id} is already stored with other content")

    publish_alarm_change(resources, alarm_id)
    return ClipReceipt(id=upload.id, sha256=media.sha256)
