"""Receiving and finding the photos of a report."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.clock import get_current_time
from pollpost.errors import ConflictError, InvalidInputError, NotFoundError
from pollpost.reports.definition import parse_definition
from pollpost.reports.models import Report, ReportFormVersion, ReportPhoto
from pollpost.reports.photo_schemas import PhotoReceipt, PhotoUpload
from pollpost.resources import Resources

PHOTO_MEDIA_TYPE = "image/jpeg"


async def store_photo(
    resources: Resources, observer_id: UUID, report_id: UUID, upload: PhotoUpload
) -> PhotoReceipt:
    """Store the photo once. A repeat returns the first receipt."""
    await _require_listed_photo(resources, observer_id, report_id, upload)
    media = await resources.media.store_upload(upload.file, "photos", upload.id, [PHOTO_MEDIA_TYPE])

    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(
            insert(ReportPhoto).on_conflict_do_nothing(),
            {
                "id": upload.id,
                "report_id": report_id,
                "field_id": upload.field_id,
                "taken_at": upload.taken_at,
                "received_at": get_current_time(),
                "media_key": media.key,
                "sha256": media.sha256,
            },
        )
        result = await connection.execute(select(ReportPhoto).where(ReportPhoto.id == upload.id))
    stored = result.one()

    if stored.media_key != media.key:
        await resources.media.delete_file(media.key)
    if (stored.report_id, stored.sha256) != (report_id, media.sha256):
        raise ConflictError(f"Photo {upload.id} was already received with other content")
    return PhotoReceipt(id=upload.id, sha256=media.sha256)


async def get_photo(session: AsyncSession, report_id: UUID, photo_id: UUID) -> ReportPhoto:
    photo = await session.get(ReportPhoto, photo_id)
    if photo is None or photo.report_id != report_id:
        raise NotFoundError(f"Report {report_id} has no received photo with id {photo_id}")
    return photo


async def _require_listed_photo(
    resources: Resources, observer_id: UUID, report_id: UUID, upload: PhotoUpload
) -> None:
    async with resources.autocommit_engine.connect() as connection:
        result = await connection.execute(
            select(Report.answers, ReportFormVersion.definition)
            .join_from(Report, ReportFormVersion)
            .where(Report.id == report_id, Report.observer_id == observer_id)
        )
    report = result.first()
    if report is None:
        raise NotFoundError(f"The observer has no report with id {report_id}")
    is_photo_field = upload.field_id in parse_definition(report.definition).photo_field_ids
    if not is_photo_field or upload.id not in map(UUID, report.answers.get(upload.field_id, [])):
        raise InvalidInputError(
            f"The report's field {upload.field_id!r} does not list photo {upload.id}",
            code="unknown_photo",
        )
