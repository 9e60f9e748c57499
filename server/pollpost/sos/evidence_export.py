"""Writes an alarm's evidence to a directory, with a manifest that `sha256sum --check` reads."""

import asyncio
import hashlib
import shutil
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from pollpost.csv_output import format_csv_header, format_csv_rows
from pollpost.media import MediaStorage
from pollpost.resources import Resources
from pollpost.sos.models import EvidenceClip
from pollpost.sos.staff_schemas import AlarmEvidence
from pollpost.sos.staff_service import get_evidence, list_clips
from pollpost.tracking.models import AccessAction

MANIFEST_FILE_NAME = "SHA256SUMS"

_POINT_COLUMNS = ("captured_at", "lat", "lng", "accuracy_m", "battery_pct", "received_at")


@dataclass(frozen=True)
class ExportResult:
    point_count: int
    clip_count: int
    damaged_file_names: list[str]
    """Clips that are missing from the media directory, or differ from what was uploaded."""


def build_clip_file_name(clip: EvidenceClip) -> str:
    return f"{clip.started_at:%Y%m%dT%H%M%SZ}-{clip.kind}-{clip.id}{Path(clip.media_key).suffix}"


async def export_evidence(
    resources: Resources, staff_name: str, alarm_id: UUID, output_directory: Path
) -> ExportResult:
    """`output_directory` must not exist."""
    async with resources.create_session() as session:
        evidence = await get_evidence(session, staff_name, AccessAction.EXPORT_EVIDENCE, alarm_id)
        clips = await list_clips(session, alarm_id)
    return await asyncio.to_thread(_write_files, resources.media, evidence, clips, output_directory)


def _write_files(
    media: MediaStorage, evidence: AlarmEvidence, clips: Sequence[EvidenceClip], directory: Path
) -> ExportResult:
    directory.mkdir(mode=0o700, parents=True)
    point_rows = [[getattr(point, name) for name in _POINT_COLUMNS] for point in evidence.points]
    texts = {
        # Without the one value that changes by itself, so that two exports can be compared.
        "alarm.json": evidence.model_dump_json(
            indent=2, exclude={"alarm": {"time_since_contact_sec"}}
        ),
        "points.csv": format_csv_header(_POINT_COLUMNS) + format_csv_rows(point_rows),
    }
    hashes = {}
    for name, text in texts.items():
        (directory / name).write_bytes(text.encode())
        hashes[name] = _hash_file(directory / name)

    damaged_file_names = []
    for clip in clips:
        name = build_clip_file_name(clip)
        # The hash recorded at upload, so that the manifest also reveals a change on the server.
        hashes[name] = clip.sha256
        if not _copy_and_verify_file(media.get_path(clip.media_key), directory / name, clip.sha256):
            damaged_file_names.append(name)

    manifest = "".join(f"{sha256}  {name}\n" for name, sha256 in hashes.items())
    (directory / MANIFEST_FILE_NAME).write_bytes(manifest.encode())
    return ExportResult(len(evidence.points), len(clips), damaged_file_names)


def _copy_and_verify_file(source: Path, destination: Path, expected_sha256: str) -> bool:
    """Copy `source` if it exists, and return whether the copy has the expected hash."""
    if not source.exists():
        return False
    shutil.copyfile(source, destination)
    return _hash_file(destination) == expected_sha256


def _hash_file(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()
