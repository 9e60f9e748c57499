from fastapi import APIRouter

from pollpost.auth.dependencies import CurrentObserver
from pollpost.dependencies import DatabaseSession
from pollpost.devices import service
from pollpost.devices.schemas import Device

router = APIRouter(tags=["devices"])


@router.put("/device")
async def update_device(
    device: Device, observer: CurrentObserver, session: DatabaseSession
) -> Device:
    """Replace the push token, permissions and version recorded for this session."""
    await service.update_device(session, observer.session_id, device)
    return device
