import pytest
from sqlalchemy import event

from pollpost.child_processes import run_in_child_process
from pollpost.errors import NotFoundError
from pollpost.roster.accounts import reset_password

STATIONS_FILE = "number,address,municipality\n001,18 Mill Road,Northfield"


async def test_error_of_the_operation_reaches_the_caller(settings):
    with pytest.raises(NotFoundError, match="ZZZZZZZZ"):
        await run_in_child_process(reset_password, settings, "ZZZZZZZZ")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/staff/imports/stations?fileName=a.csv", {"content": STATIONS_FILE}),
        ("POST", "/staff/credentials", {"json": {"everyone": True}}),
        ("GET", "/staff/package-labels?everyone=true", {}),
    ],
    ids=["import", "credentials", "labels"],
)
async def test_api_process_only_authenticates_a_bulk_operation(
    client, resources, observer, coordinator_headers, method, path, body
):
    statements = []

    @event.listens_for(resources.autocommit_engine.sync_engine, "before_execute")
    def record_statement(_connection, statement, *_arguments):
        statements.append(str(statement))

    response = await client.request(method, path, headers=coordinator_headers, **body)

    assert response.status_code == 200
    assert ["FROM staff_keys" in statement for statement in statements] == [True]
