import asyncio
import shutil
from collections.abc import AsyncIterator, Callable
from pathlib import Path
from typing import Annotated
from uuid import UUID

import aiofiles.os
import typer

from pollpost.cli.parameters import CsvOutputOption, FormKeyArgument
from pollpost.cli.runner import exit_with_error, run_command
from pollpost.csv_output import write_csv_file
from pollpost.reports import export, forms
from pollpost.resources import Resources

app = typer.Typer()


@app.command()
def export_reports(form_key: FormKeyArgument, output: CsvOutputOption) -> None:
    """Write a form's reports as CSV: one row a report, one column a field."""
    _write_csv(export.export_reports, form_key, output)


@app.command()
def export_missing_reports(form_key: FormKeyArgument, output: CsvOutputOption) -> None:
    """Write the active observers who have not reported on a form, with phone numbers, as CSV."""
    _write_csv(export.export_missing_observers, form_key, output)


@app.command()
def export_photos(
    form_key: FormKeyArgument, output_directory: Annotated[Path, typer.Option(file_okay=False)]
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
