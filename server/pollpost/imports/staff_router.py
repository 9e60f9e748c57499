"""The body of each request is the file itself, so that the key is checked before it is read."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from pollpost.auth.dependencies import require_coordinator
from pollpost.dependencies import AppResources
from pollpost.imports import observers, schedules, shifts, stations
from pollpost.imports.schemas import (
    ImportOptions,
    ImportSummary,
    ObserverImportSummary,
    RecordImportSummary,
)
from pollpost.imports.tables import MAX_FILE_BYTES, SourceFile
from pollpost.raw_bodies import describe_binary_body

router = APIRouter(prefix="/imports", tags=["imports"], dependencies=[Depends(require_coordinator)])

FILE_BODY = describe_binary_body("application/octet-stream")


class ImportQuery(ImportOptions):
    file_name: str
    """A name that ends in `.xlsx` is read as a workbook, and any other as CSV."""


Options = Annotated[ImportQuery, Query()]


async def _read_file(request: Request, options: ImportQuery) -> SourceFile:
    return SourceFile(options.file_name, await request.body())


@router.post("/stations", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def import_stations(
    request: Request, options: Options, resources: AppResources
) -> RecordImportSummary:
    return await stations.import_stations(resources, await _read_file(request, options), options)


@router.post("/observers", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def import_observers(
    request: Request, options: Options, resources: AppResources
) -> ObserverImportSummary:
    return await observers.import_observers(resources, await _read_file(request, options), options)


@router.post("/shifts", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def import_shifts(
    request: Request, options: Options, resources: AppResources
) -> ImportSummary:
    return await shifts.import_shifts(resources, await _read_file(request, options), options)


@router.post("/schedules", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def import_schedules(
    request: Request, options: Options, resources: AppResources
) -> ImportSummary:
    return await schedules.import_schedules(resources, await _read_file(request, options), options)
