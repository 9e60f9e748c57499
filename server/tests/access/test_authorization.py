"""Walks every operation of the OpenAPI document with every kind of credential."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from pollpost.auth.models import StaffRole
from pollpost.auth.sessions import revoke_sessions
from pollpost.auth.staff_keys import revoke_staff_key
from pollpost.roster.models import ObserverStatus
from tests.access.policy import list_operations
from tests.factories import (
    build_bearer_headers,
    create_observer,
    create_observer_headers,
    create_staff_token,
)

REFUSAL_STATUS_CODES = {401, 403}


async def list_admitted_operations(client, headers):
    """Credentials are checked before the input, so a 404 or 422 also means admitted."""
    admitted_operations = set()
    # Sign-out comes last, because it ends the session.
    for operation in sorted(list_operations(), key=lambda item: item.path == "/auth/logout"):
        path = re.sub(r"\{\w+\}", str(uuid4()), operation.path)
        response = await client.request(operation.method, path, headers=headers)
        if response.status_code not in REFUSAL_STATUS_CODES:
            admitted_operations.add(str(operation))
    return admitted_operations


def list_allowed_operations(caller):
    return {
        str(operation)
        for operation in list_operations()
        if operation.allowed_callers is None or caller in operation.allowed_callers
    }


@pytest.mark.parametrize("headers", [{}, build_bearer_headers("wrong")], ids=["none", "wrong"])
async def test_request_without_a_valid_token_reaches_only_public_operations(client, headers):
    assert await list_admitted_operations(client, headers) == list_allowed_operations("anonymous")


async def test_observer_reaches_exactly_the_observer_operations(client, observer_headers):
    admitted_operations = await list_admitted_operations(client, observer_headers)

    assert admitted_operations == list_allowed_operations("observer")


@pytest.mark.parametrize("role", StaffRole)
async def test_staff_key_reaches_exactly_the_operations_of_its_role(client, resources, role):
    headers = build_bearer_headers(await create_staff_token(resources, role))

    assert await list_admitted_operations(client, headers) == list_allowed_operations(role)


@pytest.mark.parametrize("role", StaffRole)
async def test_revoked_staff_key_reaches_only_public_operations(client, resources, session, role):
    headers = build_bearer_headers(await create_staff_token(resources, role, "Marta"))
    await revoke_staff_key(session, "Marta")

    assert await list_admitted_operations(client, headers) == list_allowed_operations("anonymous")


async def test_revoked_session_reaches_only_public_operations(
    client, session, observer, observer_headers
):
    await revoke_sessions(session, observer.id)
    await session.commit()

    admitted_operations = await list_admitted_operations(client, observer_headers)

    assert admitted_operations == list_allowed_operations("anonymous")


async def test_disabled_observer_reaches_only_public_operations(client, resources):
    observer = await create_observer(resources, status=ObserverStatus.DISABLED)
    headers = await create_observer_headers(resources, observer)

    assert await list_admitted_operations(client, headers) == list_allowed_operations("anonymous")


def test_only_known_routes_are_missing_from_the_document(app):
    """The WebSockets' credentials are tested in tests/events."""
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
    }

    assert routes - set(map(str, list_operations())) == {
        "HEAD /health",
        "WEBSOCKET /events",
        "WEBSOCKET /staff/events",
    }
