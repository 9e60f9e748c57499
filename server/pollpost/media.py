"""Durable storage of photos, evidence clips and lesson videos on the media volume."""

import asyncio
import hashlib
import logging
import os
from collections.abc import AsyncIterable, AsyncIterator, Collection
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
import filetype
from starlette.datastructures import UploadFile

from pollpost.clock import get_current_time
from pollpost.errors import UnavailableError, UnsupportedMediaTypeError

logger = logging.getLogger(__name__)

CHUNK_SIZE = 256 * 1024
SIGNATURE_SIZE = 512
OWNER_ONLY_MODE = 0o700
ABANDONED_FILE_AGE = timedelta(days=1)


@dataclass(frozen=True)
class StoredMedia:
    key: str
    """The path relative to the media directory."""
    sha256: str
    size_bytes: int
    media_type: str


class MediaStorage:
    """A file is either complete and synced under its key, or absent.

    Writes are slow: commit or close the database session before calling a `store_` method.
    """

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._incoming_directory = directory / ".incoming"

    def get_path(self, key: str) -> Path:
        return self._directory / key

    async def store_upload(
        self, upload: UploadFile, category: str, media_id: UUID, media_types: Collection[str]
    ) -> StoredMedia:
        """Store a multipart file, which FastAPI has already received in full."""
        return await self.store_stream(_read_upload(upload), category, media_id, media_types)

    async def store_stream(
        self,
        chunks: AsyncIterable[bytes],
        category: str,
        media_id: UUID,
        media_types: Collection[str],
    ) -> StoredMedia:
        """Store `chunks` if their signature is one of `media_types`.

        The key contains the content's hash, so a retry yields the same key, and other content
        under the same `media_id` never overwrites a stored file.
        """
        temporary_path = self._incoming_directory / uuid4().hex
        try:
            await aiofiles.os.makedirs(self._directory, OWNER_ONLY_MODE, exist_ok=True)
            await aiofiles.os.makedirs(self._incoming_directory, exist_ok=True)
            signature, sha256, size_bytes = await _write_file(temporary_path, chunks)
            file_type = filetype.guess(signature)
            if file_type is None or file_type.mime not in media_types:
                raise UnsupportedMediaTypeError(
                    f"file content is {file_type.mime if file_type else 'of an unknown type'}; "
                    f"expected {' or '.join(sorted(media_types))}"
                )
            key = f"{category}/{media_id.hex[-2:]}/{media_id}-{sha256[:16]}.{file_type.extension}"
            await asyncio.to_thread(self._move_durably, temporary_path, key)
        except OSError as error:
            logger.exception("Cannot write to the media directory %s", self._directory)
            raise UnavailableError(
                f"The media storage is not writable: {error.strerror}", code="storage_unavailable"
            ) from error
        finally:
            await asyncio.to_thread(temporary_path.unlink, missing_ok=True)
        return StoredMedia(key, sha256, size_bytes, file_type.mime)

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)

    def delete_abandoned_files(self) -> None:
        """Delete the temporary files of processes that were killed during a write."""
        cutoff = (get_current_time() - ABANDONED_FILE_AGE).timestamp()
        for path in self._incoming_directory.glob("*"):
            if path.stat().st_mtime < cutoff:
                path.unlink(missing_ok=True)

    def _move_durably(self, temporary_path: Path, key: str) -> None:
        _sync_path(temporary_path)
        path = self.get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path.replace(path)
        # A new name survives a power failure only after its directories are synced.
        for directory in Path(key).parents:
            _sync_path(self._directory / directory)


async def read_file_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(CHUNK_SIZE):
            yield chunk


async def _read_upload(upload: UploadFile) -> AsyncIterator[bytes]:
    while chunk := await upload.read(CHUNK_SIZE):
        yield chunk


async def _write_file(path: Path, chunks: AsyncIterable[bytes]) -> tuple[bytes, str, int]:
    """Return the content's leading bytes, SHA-256 and size."""
    signature = b""
    digest = hashlib.sha256()
    size_bytes = 0
    async with aiofiles.open(path, "wb") as file:
        async for chunk in chunks:
            signature += chunk[: SIGNATURE_SIZE - len(signature)]
            digest.update(chunk)
            size_bytes += len(chunk)
            await file.write(chunk)
    return signature, digest.hexdigest(), size_bytes


def _sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
