from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Path, Request, Response

from pollpost.auth.dependencies import CurrentObserver
from pollpost.body_limits import MEBIBYTE
from pollpost.dependencies import AppResources, DatabaseSession
from pollpost.etag import NOT_MODIFIED_RESPONSE, create_etag_response
from pollpost.reports import photos, queries, submission
from pollpost.reports.photo_schemas import PhotoReceipt, PhotoUpload
from pollpost.reports.schemas import (
    FormList,
    ReportReceipt,
    ReportSubmission,
)

router = APIRouter(tags=["reports"])

MAX_PHOTO_BODY_SIZE = 10 * MEBIBYTE

ReportId = Annotated[UUID, Path(alias="id")]


@router.post("/reports")
async def submit_report(
    body: ReportSubmission, observer: CurrentObserver, resources: AppResources
) -> ReportReceipt:
    """Idempotent on `id`.

    Error codes: 409 `conflict`; 422 `form_not_open`, `form_closed`, `invalid_values`,
    `unknown_form` and `unknown_station`.
    """
    return await submission.submit_report(resources, observer.id, body)


@router.post("/reports/{id}/photos", max_body_size=MAX_PHOTO_BODY_SIZE)
async def upload_report_photo(
    report_id: ReportId,
    body: Annotated[PhotoUpload, File()],
    observer: CurrentObserver,
    resources: AppResources,
) -> PhotoReceipt:
    """Idempotent on the photo's `id`, which the report's values must list. JPEG, up to 10 MiB.

    Error codes: 409 `conflict`, 413 `body_too_large`, 415 `unsupported_media_type`,
    422 `unknown_photo`.
    """
    return await photos.store_photo(resources, observer.id, report_id, body)


@router.get("/forms", response_model=FormList, responses=NOT_MODIFIED_RESPONSE)
async def list_forms(
    request: Request, observer: CurrentObserver, session: DatabaseSession
) -> Response:
    """Every published form, by opening time, with the observer's received reports."""
    return create_etag_response(request, await queries.list_observer_forms(session, observer.id))
