import csv
import hashlib
from pathlib import Path

import pytest

from tests.sos.support import (
    ADTS_CONTENT,
    build_point,
    get_evidence,
    list_open_alarms,
    post_alarm_points,
    resolve_alarm,
    start_alarm,
    upload_clip,
)


@pytest.fixture
async def export_evidence(client, run_cli, tmp_path, observer_headers, alarm_id):
    """Exports an alarm with one point and one clip to `tmp_path / "export"`."""
    await post_alarm_points(client, observer_headers, alarm_id, build_point(lng=-71.41283))
    await upload_clip(client, observer_headers, alarm_id)
    return lambda: run_cli("export-evidence", alarm_id, "--output", tmp_path / "export")


async def test_manifest_has_the_hash_of_every_exported_file(export_evidence, tmp_path):
    await export_evidence()

    manifest_path = tmp_path / "export/SHA256SUMS"
    paths = set((tmp_path / "export").iterdir()) - {manifest_path}
    assert len(paths) == 3
    assert set(manifest_path.read_text().splitlines()) == {
        f"{hashlib.sha256(path.read_bytes()).hexdigest()}  {path.name}" for path in paths
    }


async def test_exported_negative_coordinate_stays_a_number(export_evidence, tmp_path):
    await export_evidence()

    [row] = csv.DictReader((tmp_path / "export/points.csv").read_text("utf-8-sig").splitlines())
    assert row["lng"] == "-71.41283"


@pytest.mark.parametrize(
    "damage_file",
    [Path.unlink, lambda path: path.write_bytes(ADTS_CONTENT * 2)],
    ids=["missing", "altered"],
)
async def test_export_reports_a_damaged_clip(export_evidence, settings, damage_file):
    damage_file(next(settings.media_directory.rglob("*.aac")))

    result = await export_evidence()

    assert result.exit_code == 1
    assert ".aac" in result.stderr


async def test_export_does_not_overwrite_an_earlier_one(export_evidence):
    await export_evidence()

    result = await export_evidence()

    assert result.exit_code == 1
    assert "exists" in result.stderr


async def test_export_is_logged(export_evidence, client, security_headers):
    await export_evidence()

    [entry] = (await client.get("/staff/access-log", headers=security_headers)).json()["items"]
    assert entry["action"] == "export_evidence"
    assert entry["staffName"].startswith("cli:")


async def test_resolve_alarm_takes_the_short_id(run_cli, client, security_headers, alarm_id):
    await run_cli("resolve-alarm", alarm_id[:8], "--note", "False alarm")

    alarm = (await get_evidence(client, security_headers, alarm_id))["alarm"]
    assert (alarm["state"], alarm["closingNote"]) == ("resolved", "False alarm")


async def test_ambiguous_short_id_resolves_nothing(
    run_cli, client, observer_headers, security_headers
):
    for digit in "12":
        await start_alarm(
            client, observer_headers, id=f"aaaaaaaa-0000-4000-8000-00000000000{digit}"
        )

    result = await run_cli("resolve-alarm", "aaaaaaaa")

    assert result.exit_code == 1
    assert len(await list_open_alarms(client, security_headers)) == 2


async def test_list_alarms_finds_a_closed_alarm(run_cli, client, security_headers, alarm_id):
    await resolve_alarm(client, security_headers, alarm_id)

    result = await run_cli("list-alarms", "--include-closed")

    assert alarm_id[:8] in result.stdout
