from uuid import uuid4

import pytest

from tests.factories import create_observer

FIRST_SCAN_TIME = "2027-05-10T18:00:00Z"


@pytest.fixture
def post_scan(client, observer_headers):
    async def post_scan(package_code, scanned_at=FIRST_SCAN_TIME, scan_id=None):
        scan = {"id": scan_id or str(uuid4()), "packageCode": package_code, "scannedAt": scanned_at}
        return await client.post("/package-receipts", json=scan, headers=observer_headers)

    return post_scan


async def get_receipt(client, headers):
    return (await client.get("/me", headers=headers)).json()["package"]["receipt"]


async def test_own_code_is_confirmed(post_scan, client, observer, observer_headers):
    await post_scan(observer.package_code)

    assert (await get_receipt(client, observer_headers))["scannedAt"] == FIRST_SCAN_TIME


async def test_repeat_scan_echoes_its_id_with_the_first_time(post_scan, observer):
    scan_id = str(uuid4())
    await post_scan(observer.package_code)

    response = await post_scan(observer.package_code, "2027-05-11T09:00:00Z", scan_id)

    assert response.json() == {"id": scan_id, "scannedAt": FIRST_SCAN_TIME, "confirmed": True}


async def test_another_observers_code_records_nothing(
    post_scan, client, resources, observer_headers
):
    other = await create_observer(resources)

    response = await post_scan(other.package_code)

    assert (response.status_code, response.json()["code"]) == (422, "wrong_package")
    assert await get_receipt(client, observer_headers) is None
