from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query

from pollpost.auth.dependencies import require_coordinator
from pollpost.auth.schemas import ObserverProfile
from pollpost.child_processes import run_in_child_process
from pollpost.csv_responses import CsvResponse, create_csv_response
from pollpost.dependencies import AppResources, DatabaseSession
from pollpost.events.audience import Audience
from pollpost.roster import accounts, listing, readiness
from pollpost.roster.models import ObserverStatus
from pollpost.roster.staff_schemas import (
    Credentials,
    CredentialsList,
    ObserverCreate,
    StationReference,
)

router = APIRouter(tags=["roster"], dependencies=[Depends(require_coordinator)])

ObserverCodePath = Annotated[str, Path(alias="observerCode")]


@router.get("/observers", response_class=CsvResponse)
async def export_observers(
    audience: Annotated[Audience, Query()], session: DatabaseSession, resources: AppResources
) -> CsvResponse:
    observer_ids = await listing.list_observer_ids(session, audience)
    return create_csv_response(listing.export_roster(resources, observer_ids), "observers.csv")


@router.get("/unready-observers", response_class=CsvResponse)
async def export_unready_observers(
    audience: Annotated[Audience, Query()], session: DatabaseSession, resources: AppResources
) -> CsvResponse:
    """The active observers who lack a sign-in, a permission, a lesson or their package."""
    observer_ids = await listing.list_observer_ids(session, audience)
    chunks = readiness.export_unready_observers(resources, observer_ids)
    return create_csv_response(chunks, "unready-observers.csv")


@router.post("/observers")
async def create_observer(request: ObserverCreate, resources: AppResources) -> Credentials:
    return await accounts.create_observer(resources, request)


@router.post("/observers/{observerCode}/disable")
async def disable_observer(code: ObserverCodePath, resources: AppResources) -> ObserverProfile:
    observer = await accounts.set_observer_status(resources, code, ObserverStatus.DISABLED)
    return ObserverProfile.model_validate(observer)


@router.post("/observers/{observerCode}/enable")
async def enable_observer(code: ObserverCodePath, resources: AppResources) -> ObserverProfile:
    observer = await accounts.set_observer_status(resources, code, ObserverStatus.ACTIVE)
    return ObserverProfile.model_validate(observer)


@router.post("/observers/{observerCode}/reassign")
async def reassign_observer(
    code: ObserverCodePath, station: StationReference, resources: AppResources
) -> ObserverProfile:
    observer = await accounts.reassign_observer(resources, code, station)
    return ObserverProfile.model_validate(observer)


@router.post("/observers/{observerCode}/reset-password")
async def reset_observer_password(code: ObserverCodePath, resources: AppResources) -> Credentials:
    return await accounts.reset_password(resources, code)


@router.post("/credentials")
async def reissue_credentials(audience: Audience, resources: AppResources) -> CredentialsList:
    """New passwords for those who have never signed in, such as after a lost import response."""
    items = await run_in_child_process(accounts.reissue_credentials, resources.settings, audience)
    return CredentialsList(items=items)
