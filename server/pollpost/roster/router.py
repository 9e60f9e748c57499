from fastapi import APIRouter

from pollpost.auth.dependencies import CurrentObserver
from pollpost.dependencies import AppResources, DatabaseSession
from pollpost.roster import assignments
from pollpost.roster.schemas import Assignment

router = APIRouter(tags=["roster"])


@router.get("/me")
async def get_assignment(
    observer: CurrentObserver, session: DatabaseSession, resources: AppResources
) -> Assignment:
    return await assignments.get_assignment(session, resources.settings, observer.id)
