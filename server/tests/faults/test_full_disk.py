"""V3: the media volume is full."""

import errno
import os
from tempfile import SpooledTemporaryFile

import pytest
from aiofiles.threadpool.binary import AsyncBufferedIOBase

from tests.media_files import list_files
from tests.reports.factories import JPEG_BYTES, build_report
from tests.sos.support import build_alarm, start_alarm, upload_clip

FAILURE_POINTS = {
    "receiving": (SpooledTemporaryFile, "write"),
    "writing": (AsyncBufferedIOBase, "write"),
    "syncing": (os, "fsync"),
}


def raise_no_space(*_):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


@pytest.fixture(params=FAILURE_POINTS.values(), ids=FAILURE_POINTS.keys())
def full_disk(request, monkeypatch):
    monkeypatch.setattr(*request.param, raise_no_space)


@pytest.fixture
def list_media_files(settings):
    return lambda: list_files(settings.media_directory)


async def test_v3_photo_gets_a_retryable_error_and_leaves_no_file(
    post_photo, full_disk, list_media_files
):
    response = await post_photo(JPEG_BYTES)

    assert (response.status_code, list_media_files()) == (503, [])


async def test_v3_clip_gets_a_retryable_error_and_leaves_no_file(
    phone, full_disk, list_media_files
):
    response = await upload_clip(phone, {}, await start_alarm(phone, {}))

    assert (response.status_code, list_media_files()) == (503, [])


async def test_v3_retry_succeeds_once_there_is_space(post_photo, monkeypatch, list_media_files):
    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", raise_no_space)
        await post_photo(JPEG_BYTES)

    await post_photo(JPEG_BYTES)

    assert [path.read_bytes() for path in list_media_files()] == [JPEG_BYTES]


async def test_v3_reports_and_alarms_succeed(phone, form, observer, full_disk):
    report = await phone.post("/reports", json=build_report(form, observer))
    alarm = await phone.post("/sos", json=build_alarm())

    assert (report.status_code, alarm.status_code) == (200, 200)
