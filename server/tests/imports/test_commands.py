import csv
import stat

import pytest

from tests.imports.files import ANA, ANA_NAMESAKE, BEN, OBSERVER_HEADER

pytestmark = pytest.mark.usefixtures("stations")


@pytest.fixture
def credentials_path(tmp_path):
    return tmp_path / "credentials.csv"


@pytest.fixture
def run_import(run_cli, tmp_path, credentials_path):
    async def run_import(*rows, options=(), output=credentials_path):
        path = tmp_path / "observers.csv"
        path.write_text("\n".join([OBSERVER_HEADER, *rows]), encoding="utf-8")
        return await run_cli("import-observers", path, "--credentials-output", output, *options)

    return run_import


def read_csv(path):
    with path.open(encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file))


async def test_credentials_file_holds_a_working_password(run_import, credentials_path, client):
    await run_import(ANA)

    [row] = read_csv(credentials_path)
    login = {"login": row["observer_code"], "password": row["password"]}
    assert (await client.post("/auth/login", json=login)).status_code == 200


async def test_credentials_file_is_private(run_import, credentials_path):
    await run_import(ANA)

    assert stat.S_IMODE(credentials_path.stat().st_mode) == 0o600


async def test_repeated_command_keeps_the_credentials_file(run_import, credentials_path):
    await run_import(ANA)
    content = credentials_path.read_bytes()

    result = await run_import(ANA)

    assert result.exit_code == 0
    assert credentials_path.read_bytes() == content


async def test_new_accounts_never_overwrite_a_credentials_file(run_import, credentials_path):
    await run_import(ANA)

    result = await run_import(ANA, BEN)

    assert "a new file name" in result.stderr
    assert [row["full_name"] for row in read_csv(credentials_path)] == ["Ana"]


async def test_no_account_is_created_if_its_password_cannot_be_saved(
    run_import, tmp_path, load_observers
):
    result = await run_import(ANA, output=tmp_path / "missing" / "credentials.csv")

    assert result.exit_code == 1
    assert await load_observers() == {}


async def test_dry_run_writes_no_credentials_file(run_import, credentials_path):
    result = await run_import(ANA, options=["--dry-run"])

    assert "Created: 1" in result.stdout
    assert not credentials_path.exists()


async def test_allow_namesakes_creates_the_second_account(run_import, tmp_path):
    await run_import(ANA)

    result = await run_import(ANA_NAMESAKE, options=["--allow-namesakes"], output=tmp_path / "new")

    assert "Created: 1" in result.stdout


async def test_progress_is_shown(run_import):
    result = await run_import(ANA, BEN)

    assert "Issuing passwords" in result.stderr


async def test_v6_name_stays_text_in_the_credentials_file(run_import, credentials_path):
    await run_import("=1+1,+48601000001,001,Northfield")

    assert read_csv(credentials_path)[0]["full_name"] == "'=1+1"


async def test_exported_roster_imports_without_changes(run_import, run_cli, tmp_path):
    await run_import(ANA, BEN, "=1+1,+48601000003,002,Northfield")
    await run_cli("export-observers", "--everyone", "--output", tmp_path / "roster.csv")

    result = await run_cli(
        "import-observers", tmp_path / "roster.csv", "--credentials-output", tmp_path / "new.csv"
    )

    assert "Created: 0, updated: 0" in result.stdout


async def test_staff_api_returns_the_credentials(client, coordinator_headers):
    response = await client.post(
        "/staff/imports/observers",
        params={"fileName": "observers.csv", "columnMap": ["full_name=Name"]},
        content=f"Name,phone,station_number,municipality\n{ANA}",
        headers=coordinator_headers,
    )

    assert [item["fullName"] for item in response.json()["credentials"]] == ["Ana"]


@pytest.mark.parametrize("kind", ["stations", "observers", "shifts", "schedules"])
async def test_staff_api_refuses_a_file_without_the_columns(client, coordinator_headers, kind):
    response = await client.post(
        f"/staff/imports/{kind}?fileName=a.csv", content="a,b\n1,2", headers=coordinator_headers
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalid_import")
