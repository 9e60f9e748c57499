"""Schemathesis sends valid and invalid requests, generated from the OpenAPI document."""

import asyncio
import json
import subprocess
import sys
from uuid import uuid4

import pytest

from tests.factories import create_observer
from tests.reports.factories import build_report
from tests.sos.support import start_alarm

OPTIONS = [
    "--checks=not_a_server_error,response_schema_conformance",
    "--phases=fuzzing",
    "--max-examples=15",
    "--seed=1",
    # The first bulk operation starts the fork server, which is slow on a busy machine.
    "--request-timeout=120",
    "--generation-database=none",
    "--suppress-health-check=all",
    "--warnings=off",
    "--no-color",
]


@pytest.fixture
async def config_path(tmp_path, phone, form, observer, resources):
    """Path parameters that name existing rows, so that requests get past the 404."""
    shared_id = str(uuid4())
    await phone.post("/reports", json=build_report(form, observer, id=shared_id))
    await start_alarm(phone, {}, id=shared_id)
    parameters = {
        "path.id": shared_id,
        "path.formKey": form.form_key,
        "path.observerCode": (await create_observer(resources)).observer_code,
    }
    path = tmp_path / "schemathesis.toml"
    path.write_text("[parameters]\n" + "".join(f'"{k}" = "{v}"\n' for k, v in parameters.items()))
    return path


@pytest.mark.parametrize(
    ("role", "operation_filters"),
    [
        # Signing out would end the session that the other requests use.
        ("observer", ["--exclude-path-regex=^/staff/|^/auth/logout$"]),
        (
            "coordinator",
            ["--include-path-regex=^/staff/", "--exclude-tag=sos", "--exclude-tag=tracking"],
        ),
        (
            "security",
            ["--include-tag=sos", "--include-tag=tracking", "--exclude-path-regex=^(?!/staff/)"],
        ),
    ],
    ids=["observer", "coordinator", "security"],
)
async def test_no_generated_request_causes_a_server_error(
    app,
    server_url,
    config_path,
    tmp_path,
    observer_headers,
    coordinator_headers,
    security_headers,
    role,
    operation_filters,
):
    headers = {
        "observer": observer_headers,
        "coordinator": coordinator_headers,
        "security": security_headers,
    }[role]
    document_path = tmp_path / "openapi.json"
    document_path.write_text(json.dumps(app.openapi()))
    command = [sys.executable, "-m", "schemathesis.cli", "--config-file", config_path, "run"]
    target = [document_path, "--url", server_url, f"-HAuthorization:{headers['Authorization']}"]

    result = await asyncio.to_thread(
        subprocess.run,
        [*command, *target, *OPTIONS, *operation_filters],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout + result.stderr
