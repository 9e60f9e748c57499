import os
from uuid import uuid4

import pytest

from pollpost.clock import get_current_time
from pollpost.media import ABANDONED_FILE_AGE, MediaStorage
from tests.media_files import list_files
from tests.reports.factories import JPEG_BYTES


async def generate_chunks(*chunks, error=None):
    for chunk in chunks:
        yield chunk
    if error:
        raise error


@pytest.fixture
def storage(tmp_path):
    return MediaStorage(tmp_path)


async def store_jpeg(storage, chunks):
    return await storage.store_stream(chunks, "photos", uuid4(), ["image/jpeg"])


async def test_signature_may_span_chunks(storage):
    media = await store_jpeg(storage, generate_chunks(JPEG_BYTES[:1], JPEG_BYTES[1:]))

    assert storage.get_path(media.key).read_bytes() == JPEG_BYTES


async def test_new_media_directory_is_private(tmp_path):
    await store_jpeg(MediaStorage(tmp_path / "media"), generate_chunks(JPEG_BYTES))

    assert (tmp_path / "media").stat().st_mode & 0o077 == 0


async def test_interrupted_stream_leaves_no_file(storage, tmp_path):
    with pytest.raises(EOFError):
        await store_jpeg(storage, generate_chunks(JPEG_BYTES, error=EOFError()))

    assert list_files(tmp_path) == []


async def test_file_and_its_directory_are_synced_before_returning(storage, monkeypatch):
    synced_inodes = set()
    monkeypatch.setattr(os, "fsync", lambda file: synced_inodes.add(os.fstat(file).st_ino))

    media = await store_jpeg(storage, generate_chunks(JPEG_BYTES))

    path = storage.get_path(media.key)
    assert {path.stat().st_ino, path.parent.stat().st_ino} <= synced_inodes


@pytest.mark.parametrize(("age_ratio", "expected_file_count"), [(0.5, 1), (1.5, 0)])
def test_temporary_file_is_deleted_only_once_abandoned(
    storage, tmp_path, time_machine, age_ratio, expected_file_count
):
    (tmp_path / ".incoming").mkdir()
    (tmp_path / ".incoming/partial").touch()
    time_machine.move_to(get_current_time() + ABANDONED_FILE_AGE * age_ratio)

    storage.delete_abandoned_files()

    assert len(list_files(tmp_path)) == expected_file_count
