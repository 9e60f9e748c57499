"""V5: input that must get a 4xx naming its cause, because a phone retries a 500 forever."""

import json

import pytest

from pollpost.body_limits import MEBIBYTE
from tests.reports.factories import JPEG_BYTES, build_report
from tests.responses import get_error
from tests.sos.support import MP4_CONTENT, build_alarm, build_point

JSON_HEADERS = {"Content-Type": "application/json"}


async def post_json(phone, path, body):
    # httpx's own encoder refuses NaN and lone surrogates.
    return await phone.post(path, content=json.dumps(body), headers=JSON_HEADERS)


@pytest.mark.parametrize(
    "values",
    [{"notes": "a\x00b"}, {"notes": "\ud83d"}, {"\x00": 1}, {"record": ["\x00"]}],
    ids=["NUL", "surrogate", "NUL in a key", "NUL in a list"],
)
async def test_v5_unstorable_text_in_a_report_is_refused(phone, form, observer, values):
    response = await post_json(phone, "/reports", build_report(form, observer, values=values))

    assert response.status_code == 422
    assert "values contains a NUL character or a lone surrogate" in response.json()["detail"]


@pytest.mark.parametrize("text", ["a\x00b", "\ud83d"], ids=["NUL", "surrogate"])
@pytest.mark.parametrize("name", ["login", "password"])
async def test_v5_unstorable_text_in_a_login_is_refused(phone, name, text):
    response = await post_json(phone, "/auth/login", {"login": "a", "password": "b", name: text})

    assert response.status_code == 422
    assert name in response.json()["detail"]


@pytest.mark.parametrize("number", [float("nan"), float("inf")])
async def test_v5_non_finite_coordinate_is_refused(phone, number):
    response = await post_json(phone, "/sos", build_alarm(point=build_point(lat=number)))

    assert response.status_code == 422
    assert "point.lat" in response.json()["detail"]


async def test_v5_nan_in_a_report_is_refused(phone, form, observer):
    report = build_report(form, observer, values={"voters": float("nan")})

    response = await post_json(phone, "/reports", report)

    assert response.status_code == 422
    assert "values.voters" in response.json()["detail"]


async def test_v5_timestamp_at_the_end_of_the_calendar_is_refused(phone):
    response = await post_json(phone, "/sos", build_alarm(startedAt="9999-12-31T23:59:59-12:00"))

    assert response.status_code == 422
    assert "startedAt" in response.json()["detail"]


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=len)
async def test_v5_unparsable_body_is_refused(phone, content):
    response = await phone.post("/reports", content=content, headers=JSON_HEADERS)

    assert response.is_client_error


@pytest.mark.parametrize(
    ("headers", "max_read_count"), [({"Content-Length": str(100 * MEBIBYTE)}, 0), ({}, 2)]
)
async def test_v5_100_mb_body_is_refused_without_being_read(client, headers, max_read_count):
    read_count = 0

    async def generate_mebibytes():
        nonlocal read_count
        for _ in range(100):
            read_count += 1
            yield bytes(MEBIBYTE)

    response = await client.post("/reports", content=generate_mebibytes(), headers=headers)

    assert get_error(response) == (413, "body_too_large")
    assert read_count <= max_read_count


@pytest.mark.parametrize(("size_mib", "expected_status"), [(9, 200), (11, 413)])
async def test_v5_photo_limit_is_10_mib(post_photo, size_mib, expected_status):
    response = await post_photo(JPEG_BYTES + bytes(size_mib * MEBIBYTE))

    assert response.status_code == expected_status


@pytest.mark.parametrize("content", [b"", b"<html></html>", MP4_CONTENT], ids=len)
async def test_v5_file_that_is_not_the_declared_type_is_refused(post_photo, content):
    response = await post_photo(content)

    assert get_error(response) == (415, "unsupported_media_type")
    assert "expected image/jpeg" in response.json()["detail"]
