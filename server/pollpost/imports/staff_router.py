"""The body of each request is the file itself, so that the key is checked before it is read."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from pollpost.auth.dependencies import require_coordinator
from pollpost.child_processes import run_in_child_process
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
    file = await _read_file(request, options)
    return await run_in_child_process(stations.import_stations, resources.settings, file, options)


@router.post("/observers", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def import_observers(
    request: Request, options: Options, resources: AppResources
) -> ObserverImportSummary:
    file = await _read_file(request, options)
    return await run_in_child_process(observers.import_observers, resources.settings, file, options)


@router.post("/shifts", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def import_shifts(
    request: Request, options: Options, resources: AppResources
) -> ImportSummary:
    file = await _read_file(request, options)
    return await run_in_child_process(shifts.import_shifts, resources.settings, file, options)


@router.post("/schedules", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def import_schedules(
    request: Request, options: Options, resources: AppResources
) -> ImportSummary:
    file = await _read_file(request, options)
    return await run_in_child_process(schedules.import_schedules, resources.settings, file, options)
