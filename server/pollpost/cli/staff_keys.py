from typing import Annotated

import typer

from pollpost.auth import staff_keys
from pollpost.auth.models import StaffRole
from pollpost.cli.runner import run_command
from pollpost.resources import Resources

app = typer.Typer()

KeyName = Annotated[str, typer.Argument(help="The holder's name, recorded in audit logs.")]


@app.command()
def create_staff_key(name: KeyName, role: Annotated[StaffRole, typer.Option()]) -> None:
    """Create a key for the staff API and print it, once, as the last line."""

    async def create_key(resources: Resources) -> str:
        async with resources.create_session() as session:
            return await staff_keys.create_staff_key(session, name, role)

    key = run_command(create_key)
    typer.echo(f"Created the {role} key {name!r}. It cannot be shown again.", err=True)
    typer.echo(key)


@app.command()
def revoke_staff_key(name: KeyName) -> None:
    """Revoke a staff key, with effect from its next request."""

    async def revoke_key(resources: Resources) -> None:
        async with resources.create_session() as session:
            await staff_keys.revoke_staff_key(session, name)

    run_command(revoke_key)
    typer.echo(f"Revoked the staff key {name!r}.")


@app.command()
def list_staff_keys() -> None:
    """List the name, role and state of every staff key."""

    async def print_keys(resources: Resources) -> None:
        async with resources.create_session() as session:
            for key in await staff_keys.list_staff_keys(session):
                typer.echo(f"{key.name}\t{key.role}\t{'revoked' if key.revoked_at else 'active'}")

    run_command(print_keys)
