import asyncio
from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter
from rich.console import Console
from rich.table import Table

from pollpost.cli.parameters import FormKeyArgument
from pollpost.cli.runner import run_command
from pollpost.json_files import read_json_file
from pollpost.reports import forms
from pollpost.reports.staff_schemas import FormExtension, FormPublications
from pollpost.resources import Resources

app = typer.Typer()

# Fits the longest formKey, which Rich would shorten to suit a narrow terminal.
FORM_TABLE_WIDTH = 150


@app.command()
def publish_forms(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Create or update the forms in a JSON file, all or nothing."""

    async def publish_file(resources: Resources) -> None:
        content = await asyncio.to_thread(read_json_file, file)
        publications = TypeAdapter(FormPublications).validate_python(content)
        for form in await forms.publish_forms(resources, publications):
            note = " (withdrawn; see restore-form)" if form.is_withdrawn else ""
            change = form.change.replace("_", " ")
            typer.echo(f"{form.form_key}: {change}, version {form.version}{note}")

    run_command(publish_file)


@app.command()
def list_forms() -> None:
    """List the forms with their windows, in the election's time zone, and report counts."""

    async def print_forms(resources: Resources) -> None:
        async with resources.create_session() as session:
            items = await forms.list_form_progress(session)
        time_zone = resources.settings.election_time_zone
        table = Table("Form", "Version", "Opens", "Closes", "Reports", "Withdrawn", box=None)
        for form in items:
            table.add_row(
                form.form_key,
                str(form.current_version),
                f"{form.opens_at.astimezone(time_zone):%Y-%m-%d %H:%M}",
                f"{form.closes_at.astimezone(time_zone):%Y-%m-%d %H:%M}",
                str(form.report_count),
                "yes" if form.is_withdrawn else "no",
            )
        Console(width=FORM_TABLE_WIDTH).print(table)

    run_command(print_forms)


@app.command()
def extend_form(
    form_key: FormKeyArgument,
    closes_at: Annotated[str, typer.Option(help="With an offset: 2027-05-09T21:30+02:00.")],
) -> None:
    """Move a form's closing time later."""

    async def apply_extension(resources: Resources) -> None:
        extension = FormExtension.model_validate({"closesAt": closes_at})
        await forms.extend_form(resources, form_key, extension.closes_at)

    run_command(apply_extension)
    typer.echo(f"{form_key} closes at {closes_at}.")


@app.command()
def withdraw_form(form_key: FormKeyArgument) -> None:
    """Remove a form from phones. Reports that are already queued are still stored."""
    run_command(lambda resources: forms.set_form_withdrawn(resources, form_key, is_withdrawn=True))
    typer.echo(f"Withdrew {form_key}.")


@app.command()
def restore_form(form_key: FormKeyArgument) -> None:
    """Undo withdraw-form."""
    run_command(lambda resources: forms.set_form_withdrawn(resources, form_key, is_withdrawn=False))
    typer.echo(f"Restored {form_key}.")
