import asyncio
import shutil
from collections.abc import AsyncIterator, Callable
from pathlib import Path
from typing import Annotated
from uuid import UUID

import aiofiles.os
import typer
from pydantic import TypeAdapter
from rich.console import Console
from rich.table import Table

from pollpost.cli.parameters import CsvOutputOption
from pollpost.cli.runner import exit_with_error, run_command
from pollpost.csv_output import write_csv_file
from pollpost.json_files import read_json_file
from pollpost.reports import export, forms
from pollpost.reports.staff_schemas import FormExtension, FormPublications
from pollpost.resources import Resources

app = typer.Typer()

# Fits the longest formKey, which Rich would shorten to suit a narrow terminal.
FORM_TABLE_WIDTH = 150

FormKey = Annotated[str, typer.Argument(help="The form's formKey.")]


@app.command()
def publish_forms(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Create or update the forms in a JSON file, all or nothing."""

    async def publish(resources: Resources) -> None:
        content = await asyncio.to_thread(read_json_file, file)
        publications = TypeAdapter(FormPublications).validate_python(content)
        for form in await forms.publish_forms(resources, publications):
            note = " (withdrawn; see restore-form)" if form.is_withdrawn else ""
            change = form.change.replace("_", " ")
            typer.echo(f"{form.form_key}: {change}, version {form.version}{note}")

    run_command(publish)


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
    form_key: FormKey,
    closes_at: Annotated[str, typer.Option(help="With an offset: 2027-05-09T21:30+02:00.")],
) -> None:
    """Move a form's closing time later."""

    async def extend(resources: Resources) -> None:
        extension = FormExtension.model_validate({"closesAt": closes_at})
        await forms.extend_form(resources, form_key, extension.closes_at)

    run_command(extend)
    typer.echo(f"{form_key} closes at {closes_at}.")


@app.command()
def withdraw_form(form_key: FormKey) -> None:
    """Remove a form from phones. Reports that are already queued are still stored."""
    run_command(lambda resources: forms.set_form_withdrawn(resources, form_key, is_withdrawn=True))
    typer.echo(f"Withdrew {form_key}.")


@app.command()
def restore_form(form_key: FormKey) -> None:
    """Undo withdraw-form."""
    run_command(lambda resources: forms.set_form_withdrawn(resources, form_key, is_withdrawn=False))
    typer.echo(f"Restored {form_key}.")


@app.command()
def export_reports(form_key: FormKey, output: CsvOutputOption) -> None:
    """Write a form's reports as CSV: one row a report, one column a field."""
    _write_csv(export.export_reports, form_key, output)


@app.command()
def export_missing_reports(form_key: FormKey, output: CsvOutputOption) -> None:
    """Write the active observers who have not reported on a form, with phone numbers, as CSV."""
    _write_csv(export.export_missing_observers, form_key, output)


@app.command()
def export_photos(
    form_key: FormKey, output_directory: Annotated[Path, typer.Option(file_okay=False)]
) -> None:
    """Copy a form's photos, named by observer code, acknowledgement, field and photo id."""

    async def copy_photos(resources: Resources) -> None:
        form_id = await _get_form_id(resources, form_key)
        await aiofiles.os.makedirs(output_directory, exist_ok=True)
        copied_count = 0
        missing_keys = []
        async for media_key, file_name in export.list_photo_files(resources, form_id):
            source_path = resources.media.get_path(media_key)
            if await aiofiles.os.path.exists(source_path):
                await asyncio.to_thread(shutil.copyfile, source_path, output_directory / file_name)
                copied_count += 1
            else:
                missing_keys.append(media_key)
        typer.echo(f"Photos copied to {output_directory}: {copied_count}")
        if missing_keys:
            exit_with_error("\n".join(["MEDIA_DIRECTORY lacks these files:", *missing_keys]))

    run_command(copy_photos)


async def _get_form_id(resources: Resources, form_key: str) -> UUID:
    async with resources.create_session() as session:
        return (await forms.get_form(session, form_key)).id


def _write_csv(
    export_csv: Callable[[Resources, UUID], AsyncIterator[str]], form_key: str, output: Path
) -> None:
    async def write_file(resources: Resources) -> None:
        form_id = await _get_form_id(resources, form_key)
        await write_csv_file(export_csv(resources, form_id), output)

    run_command(write_file)
    typer.echo(f"Wrote {output}.")
