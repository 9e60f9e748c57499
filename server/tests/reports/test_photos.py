import asyncio
import hashlib
import shutil
from uuid import uuid4

import pytest

from tests.factories import create_observer, create_observer_headers
from tests.reports.factories import JPEG_BYTES, build_photo_request

PHOTO_ID = str(uuid4())


def read_media_files(settings):
    return [path.read_bytes() for path in settings.media_directory.rglob("*") if path.is_file()]


@pytest.fixture
async def report_id(post_report, form):
    response = await post_report(form, values={"voters": 1, "record": [PHOTO_ID]})
    return response.json()["id"]


@pytest.fixture
def post_photo(client, observer_headers, report_id):
    async def post_photo(photo_id=PHOTO_ID, headers=observer_headers, **options):
        request = build_photo_request(report_id, photo_id, **options)
        return await client.post(**request, headers=headers)

    return post_photo


async def test_receipt_has_the_id_and_hash_of_the_photo(post_photo):
    response = await post_photo()

    assert response.json() == {"id": PHOTO_ID, "sha256": hashlib.sha256(JPEG_BYTES).hexdigest()}


async def test_overlapping_retries_store_one_file(post_photo, settings):
    responses = await asyncio.gather(*(post_photo() for _ in range(10)))

    assert {response.status_code for response in responses} == {200}
    assert read_media_files(settings) == [JPEG_BYTES]


async def test_other_content_under_the_same_id_does_not_replace_the_photo(post_photo, settings):
    await post_photo()

    response = await post_photo(content=JPEG_BYTES + b"edited")

    assert response.status_code == 409
    assert read_media_files(settings) == [JPEG_BYTES]


@pytest.mark.parametrize("options", [{"photo_id": str(uuid4())}, {"field_id": "voters"}])
async def test_photo_that_the_report_does_not_list_is_refused(post_photo, options):
    response = await post_photo(**options)

    assert (response.status_code, response.json()["code"]) == (422, "unknown_photo")


async def test_another_observers_report_is_not_found(post_photo, resources):
    headers = await create_observer_headers(resources, await create_observer(resources))

    response = await post_photo(headers=headers)

    assert response.status_code == 404


async def test_r4_upload_cut_midway_leaves_one_whole_file_after_its_retry(
    post_photo, client, server_url, observer_headers, report_id, settings
):
    request = client.build_request("POST", **build_photo_request(report_id, PHOTO_ID))
    headers = {**request.headers, **observer_headers}
    head = "".join(f"{name}: {value}\r\n" for name, value in headers.items())
    _, writer = await asyncio.open_connection(*server_url.removeprefix("http://").split(":"))
    writer.write(f"POST {request.url.path} HTTP/1.1\r\n{head}\r\n".encode() + request.read()[:-900])
    writer.close()
    await writer.wait_closed()

    response = await post_photo()

    assert response.status_code == 200
    assert read_media_files(settings) == [JPEG_BYTES]


async def test_form_list_names_the_received_photos(post_photo, client, observer_headers):
    await post_photo()

    [form] = (await client.get("/forms", headers=observer_headers)).json()["items"]

    assert form["reports"][0]["receivedPhotoIds"] == [PHOTO_ID]


async def test_staff_download_the_photo(post_photo, client, coordinator_headers, report_id):
    await post_photo()

    response = await client.get(
        f"/staff/reports/{report_id}/photos/{PHOTO_ID}", headers=coordinator_headers
    )

    assert (response.headers["content-type"], response.content) == ("image/jpeg", JPEG_BYTES)


async def test_export_photos_copies_each_under_a_descriptive_name(
    post_photo, run_cli, observer, tmp_path
):
    await post_photo()

    await run_cli("export-photos", "turnout", "--output-directory", tmp_path / "export")

    [path] = (tmp_path / "export").glob(f"{observer.observer_code}_*_record_{PHOTO_ID}.jpg")
    assert path.read_bytes() == JPEG_BYTES


async def test_export_photos_names_a_file_that_the_volume_lacks(
    post_photo, run_cli, settings, tmp_path
):
    await post_photo()
    shutil.rmtree(settings.media_directory)

    result = await run_cli("export-photos", "turnout", "--output-directory", tmp_path / "export")

    assert result.exit_code == 1
    assert PHOTO_ID in result.stderr
