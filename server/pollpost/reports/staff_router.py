from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, Path, Query
from fastapi.responses import FileResponse

from pollpost.auth.dependencies import require_any_staff, require_coordinator
from pollpost.csv_responses import CsvResponse, create_csv_response
from pollpost.dependencies import AppResources, DatabaseSession
from pollpost.reports import export, forms, photos, queries
from pollpost.reports.definition import Identifier
from pollpost.reports.router import ReportId
from pollpost.reports.staff_schemas import (
    FormExtension,
    FormProgressList,
    FormPublications,
    FormSummary,
    PublishedFormList,
    ReportDetail,
    ReportSummaryList,
)

FormKey = Annotated[Identifier, Path(alias="formKey")]

form_router = APIRouter(prefix="/forms", dependencies=[Depends(require_coordinator)])
# The security team follows incidents too, so either role reads single reports.
report_router = APIRouter(dependencies=[Depends(require_any_staff)])


@form_router.get("")
async def list_form_progress(session: DatabaseSession) -> FormProgressList:
    return FormProgressList(items=await forms.list_form_progress(session))


@form_router.post("")
async def publish_forms(
    body: Annotated[FormPublications, Body()], resources: AppResources
) -> PublishedFormList:
    """Create or update forms by `formKey`, all or nothing."""
    return PublishedFormList(items=await forms.publish_forms(resources, body))


@form_router.post("/{formKey}/extend")
async def extend_form(
    form_key: FormKey, body: FormExtension, resources: AppResources
) -> FormSummary:
    return await forms.extend_form(resources, form_key, body.closes_at)


@form_router.post("/{formKey}/withdraw")
async def withdraw_form(form_key: FormKey, resources: AppResources) -> FormSummary:
    """Remove the form from phones. Reports that are already queued are still stored."""
    return await forms.set_form_withdrawn(resources, form_key, is_withdrawn=True)


@form_router.post("/{formKey}/restore")
async def restore_form(form_key: FormKey, resources: AppResources) -> FormSummary:
    return await forms.set_form_withdrawn(resources, form_key, is_withdrawn=False)


@form_router.get("/{formKey}/reports", response_class=CsvResponse)
async def export_reports(
    form_key: FormKey, session: DatabaseSession, resources: AppResources
) -> CsvResponse:
    """One row a report, one column a field."""
    form = await forms.get_form(session, form_key)
    return create_csv_response(export.export_reports(resources, form.id), f"{form_key}.csv")


@form_router.get("/{formKey}/missing", response_class=CsvResponse)
async def export_missing_observers(
    form_key: FormKey, session: DatabaseSession, resources: AppResources
) -> CsvResponse:
    """The active observers who have not reported, with their phone numbers."""
    form = await forms.get_form(session, form_key)
    chunks = export.export_missing_observers(resources, form.id)
    return create_csv_response(chunks, f"{form_key}-missing.csv")


@report_router.get("/incidents")
async def list_incidents(
    session: DatabaseSession, limit: Annotated[int, Query(ge=1, le=1000)] = 100
) -> ReportSummaryList:
    """Reports on repeatable forms, newest first."""
    return ReportSummaryList(items=await queries.list_incidents(session, limit))


@report_router.get("/reports/{id}")
async def get_report(report_id: ReportId, session: DatabaseSession) -> ReportDetail:
    return await queries.get_report_detail(session, report_id)


@report_router.get(
    "/reports/{id}/photos/{photoId}",
    response_class=FileResponse,
    responses={200: {"content": {photos.PHOTO_MEDIA_TYPE: {}}}},
)
async def download_report_photo(
    report_id: ReportId,
    photo_id: Annotated[UUID, Path(alias="photoId")],
    session: DatabaseSession,
    resources: AppResources,
) -> FileResponse:
    photo = await photos.get_photo(session, report_id, photo_id)
    return FileResponse(
        resources.media.get_path(photo.media_key),
        media_type=photos.PHOTO_MEDIA_TYPE,
        filename=f"{photo.id}.jpg",
    )


router = APIRouter(tags=["reports"])
router.include_router(form_router)
router.include_router(report_router)
