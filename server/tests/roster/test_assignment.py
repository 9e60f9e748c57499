import hashlib
from datetime import UTC, datetime

import time_machine

from tests.factories import create_observer, create_observer_headers, create_station


async def get_assignment(client, resources, observer):
    headers = await create_observer_headers(resources, observer)
    return (await client.get("/me", headers=headers)).json()


async def test_assignment_holds_the_observers_station(client, resources):
    station = await create_station(resources, number="042")
    observer = await create_observer(resources, station_id=station.id)

    assignment = await get_assignment(client, resources, observer)

    assert assignment["observer"]["observerCode"] == observer.observer_code
    assert assignment["station"]["number"] == "042"


async def test_partner_is_only_a_name_and_a_full_phone_number(client, resources):
    partner = await create_observer(resources, full_name="Ben", phone="+48601000002")
    observer = await create_observer(resources, partner_observer_id=partner.id)

    assignment = await get_assignment(client, resources, observer)

    expected = {"id": str(partner.id), "fullName": "Ben", "phone": "+48601000002"}
    assert assignment["partner"] == expected


async def test_package_code_is_sent_only_as_its_hash(client, resources, observer):
    assignment = await get_assignment(client, resources, observer)

    expected_hash = hashlib.sha256(observer.package_code.encode()).hexdigest()
    assert assignment["package"] == {"codeSha256": expected_hash, "receipt": None}
    assert observer.package_code not in str(assignment)


async def test_assignment_holds_the_servers_time_and_settings(client, resources, observer):
    with time_machine.travel(datetime(2027, 5, 16, 6, tzinfo=UTC), tick=False):
        assignment = await get_assignment(client, resources, observer)

    assert assignment["serverTime"] == "2027-05-16T06:00:00Z"
    assert (assignment["timeZone"], assignment["teamPhone"]) == ("Europe/Warsaw", "+12025550100")
