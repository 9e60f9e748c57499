from fastapi import APIRouter

from pollpost.auth.dependencies import CurrentObserver
from pollpost.dependencies import DatabaseSession
from pollpost.packages import service
from pollpost.packages.schemas import PackageReceipt, PackageScan

router = APIRouter(tags=["packages"])


@router.post("/package-receipts")
async def confirm_package(
    scan: PackageScan, observer: CurrentObserver, session: DatabaseSession
) -> PackageReceipt:
    """Another code than the observer's gets 422 `wrong_package`."""
    return await service.confirm_package(session, observer.id, scan)
