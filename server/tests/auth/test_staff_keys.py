import pytest
from sqlalchemy import select

from pollpost.auth.models import StaffKey, StaffRole
from pollpost.auth.staff_keys import authenticate_staff
from pollpost.errors import ForbiddenError, UnauthorizedError
from tests.factories import create_staff_token


async def test_create_staff_key_prints_a_working_key_as_its_last_line(run_cli, resources):
    result = await run_cli("create-staff-key", "Marta", "--role", "security")

    key = result.output.splitlines()[-1]
    staff = await authenticate_staff(resources, key, [StaffRole.SECURITY])
    assert staff.name == "Marta"


async def test_key_is_stored_hashed(resources, session):
    key = await create_staff_token(resources, StaffRole.SECURITY)

    assert await session.scalar(select(StaffKey.key_hash)) not in key


async def test_key_of_another_role_is_forbidden(resources):
    key = await create_staff_token(resources, StaffRole.COORDINATOR)

    with pytest.raises(ForbiddenError):
        await authenticate_staff(resources, key, [StaffRole.SECURITY])


async def test_revoked_key_is_unauthorized(run_cli, resources):
    key = await create_staff_token(resources, StaffRole.SECURITY, "Marta")

    await run_cli("revoke-staff-key", "Marta")

    with pytest.raises(UnauthorizedError):
        await authenticate_staff(resources, key, [StaffRole.SECURITY])


async def test_name_of_an_active_key_cannot_be_reused(run_cli, resources):
    await create_staff_token(resources, StaffRole.SECURITY, "Marta")

    result = await run_cli("create-staff-key", "Marta", "--role", "coordinator")

    assert result.exit_code == 1
    assert "'Marta' exists" in result.stderr


async def test_list_shows_a_revoked_key_beside_its_replacement(run_cli, resources):
    await create_staff_token(resources, StaffRole.SECURITY, "Marta")
    await run_cli("revoke-staff-key", "Marta")
    await create_staff_token(resources, StaffRole.SECURITY, "Marta")

    result = await run_cli("list-staff-keys")

    assert result.stdout.splitlines() == ["Marta\tsecurity\trevoked", "Marta\tsecurity\tactive"]


async def test_revoking_an_unknown_name_fails(run_cli):
    result = await run_cli("revoke-staff-key", "Nobody")

    assert result.exit_code == 1
    assert "'Nobody'" in result.stderr
