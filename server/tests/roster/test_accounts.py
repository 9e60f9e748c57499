import asyncio
import csv

import pytest

from pollpost.events.audience import Audience
from pollpost.roster import listing
from pollpost.roster.accounts import reissue_credentials
from pollpost.roster.models import Observer
from tests.factories import PASSWORD, create_observer, create_observer_headers, create_station

STATION = {"municipality": "Northfield", "number": "042"}
NEW_OBSERVER = {"fullName": "Ben", "phone": "+48 601 000 002", "station": STATION}


@pytest.fixture
async def station(resources):
    return await create_station(resources, number="042")


@pytest.fixture
async def pair(resources, session, station):
    first = await create_observer(resources, station_id=station.id)
    second = await create_observer(resources, station_id=station.id, partner_observer_id=first.id)
    (await session.get(Observer, first.id)).partner_observer_id = second.id
    await session.commit()
    return first, second


async def sign_in(client, observer_code, password):
    return await client.post("/auth/login", json={"login": observer_code, "password": password})


async def get_partner(client, resources, observer):
    headers = await create_observer_headers(resources, observer)
    return (await client.get("/me", headers=headers)).json()["partner"]


@pytest.mark.usefixtures("station")
async def test_create_observer_prints_a_working_password(run_cli, client):
    result = await run_cli(
        "create-observer",
        "--full-name=Ben",
        "--phone=+48601000002",
        "--municipality=Northfield",
        "--station-number=042",
    )

    printed = dict(line.split(": ") for line in result.stdout.splitlines())
    assert (await sign_in(client, printed["observer_code"], printed["password"])).status_code == 200


async def test_created_observer_joins_a_lone_one(client, resources, station, coordinator_headers):
    observer = await create_observer(resources, station_id=station.id)

    await client.post("/staff/observers", json=NEW_OBSERVER, headers=coordinator_headers)

    assert (await get_partner(client, resources, observer))["phone"] == "+48601000002"


@pytest.mark.usefixtures("station")
async def test_same_person_is_not_created_twice(client, coordinator_headers):
    await client.post("/staff/observers", json=NEW_OBSERVER, headers=coordinator_headers)

    response = await client.post("/staff/observers", json=NEW_OBSERVER, headers=coordinator_headers)

    assert response.status_code == 409


@pytest.mark.usefixtures("station")
async def test_invalid_phone_is_refused(client, coordinator_headers):
    body = NEW_OBSERVER | {"phone": "601"}

    response = await client.post("/staff/observers", json=body, headers=coordinator_headers)

    assert response.status_code == 422
    assert "phone '601'" in response.json()["detail"]


async def test_disabled_observer_is_refused_at_once(run_cli, client, observer, observer_headers):
    await run_cli("disable-observer", observer.observer_code.lower())

    response = await client.get("/me", headers=observer_headers)

    assert (response.status_code, response.json()["code"]) == (401, "disabled")


async def test_disabled_observer_is_no_longer_a_partner(
    client, resources, pair, coordinator_headers
):
    path = f"/staff/observers/{pair[0].observer_code}/disable"

    await client.post(path, headers=coordinator_headers)

    assert await get_partner(client, resources, pair[1]) is None


async def test_enabled_observer_keeps_the_password(run_cli, client, observer):
    await run_cli("disable-observer", observer.observer_code)
    await run_cli("enable-observer", observer.observer_code)

    assert (await sign_in(client, observer.observer_code, PASSWORD)).status_code == 200


async def test_enabling_does_not_revive_old_tokens(run_cli, client, observer, observer_headers):
    await run_cli("disable-observer", observer.observer_code)
    await run_cli("enable-observer", observer.observer_code)

    assert (await client.get("/me", headers=observer_headers)).status_code == 401


async def test_enabling_an_active_account_keeps_its_tokens(
    client, observer, observer_headers, coordinator_headers
):
    path = f"/staff/observers/{observer.observer_code}/enable"

    await client.post(path, headers=coordinator_headers)

    assert (await client.get("/me", headers=observer_headers)).status_code == 200


@pytest.mark.usefixtures("station")
async def test_reassigned_observer_sees_the_new_station(
    run_cli, client, observer, observer_headers
):
    await run_cli(
        "reassign-observer",
        observer.observer_code,
        "--municipality=northfield",
        "--station-number=042",
    )

    assert (await client.get("/me", headers=observer_headers)).json()["station"]["number"] == "042"


async def test_reassigned_observer_changes_partner(client, resources, pair, coordinator_headers):
    other_station = await create_station(resources, number="043")
    other = await create_observer(resources, station_id=other_station.id)

    response = await client.post(
        f"/staff/observers/{pair[0].observer_code}/reassign",
        json=STATION | {"number": "043"},
        headers=coordinator_headers,
    )

    assert response.json()["partnerObserverId"] == str(other.id)
    assert await get_partner(client, resources, pair[1]) is None


async def test_reset_replaces_the_password(client, observer, coordinator_headers):
    code = observer.observer_code

    response = await client.post(
        f"/staff/observers/{code}/reset-password", headers=coordinator_headers
    )

    assert (await sign_in(client, code, PASSWORD)).status_code == 401
    assert (await sign_in(client, code, response.json()["password"])).status_code == 200


async def test_reset_signs_the_observer_out(run_cli, client, observer, observer_headers):
    await run_cli("reset-password", observer.observer_code)

    assert (await client.get("/me", headers=observer_headers)).status_code == 401


async def test_unknown_observer_code_is_named(run_cli):
    result = await run_cli("reset-password", "ZZZZZZZZ")

    assert result.exit_code == 1
    assert "'ZZZZZZZZ'" in result.stderr


async def test_reissued_password_works(run_cli, client, observer, tmp_path):
    path = tmp_path / "credentials.csv"

    await run_cli("reissue-credentials", "--everyone", "--credentials-output", path)

    [row] = csv.DictReader(path.read_text(encoding="utf-8-sig").splitlines())
    assert (await sign_in(client, observer.observer_code, row["password"])).status_code == 200


async def test_reissue_skips_those_who_have_signed_in(client, observer, coordinator_headers):
    await sign_in(client, observer.observer_code, PASSWORD)

    response = await client.post(
        "/staff/credentials", json={"everyone": True}, headers=coordinator_headers
    )

    assert response.json() == {"items": []}


async def test_reissue_skips_one_who_signs_in_during_hashing(resources, client, observer):
    loop = asyncio.get_running_loop()

    def sign_in_from_hashing_thread(*_progress):
        request = sign_in(client, observer.observer_code, PASSWORD)
        asyncio.run_coroutine_threadsafe(request, loop).result(timeout=10)

    credentials = await reissue_credentials(
        resources, Audience(everyone=True), report_progress=sign_in_from_hashing_thread
    )

    assert credentials == []
    assert (await sign_in(client, observer.observer_code, PASSWORD)).status_code == 200


async def test_roster_keeps_station_order_across_batches(
    resources, client, coordinator_headers, monkeypatch
):
    monkeypatch.setattr(listing, "BATCH_SIZE", 2)
    for number in "312":
        await create_observer(
            resources, station_id=(await create_station(resources, number=number)).id
        )

    response = await client.get("/staff/observers?everyone=true", headers=coordinator_headers)

    assert [row["station_number"] for row in csv.DictReader(response.text.splitlines())] == [
        "1",
        "2",
        "3",
    ]


async def test_roster_lists_only_the_audience(client, resources, observer, coordinator_headers):
    await create_observer(resources)

    response = await client.get(
        "/staff/observers",
        params={"observerCodes": observer.observer_code},
        headers=coordinator_headers,
    )

    rows = csv.DictReader(response.content.decode("utf-8-sig").splitlines())
    assert [row["observer_code"] for row in rows] == [observer.observer_code]
