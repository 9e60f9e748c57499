from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console

from pollpost.cli.alarm_tables import render_alarm_table
from pollpost.cli.runner import exit_with_error, run_command
from pollpost.cli.terminal import get_operator_name
from pollpost.resources import Resources
from pollpost.sos import evidence_export, staff_service
from pollpost.sos.staff_schemas import AlarmResolution

app = typer.Typer()

AlarmId = Annotated[str, typer.Argument(help="The alarm's id, or its first 8 characters.")]


@app.command()
def list_alarms(
    include_closed: Annotated[
        bool, typer.Option("--include-closed", help="Also the alarms that the team resolved.")
    ] = False,
) -> None:
    """List the open alarms once."""

    async def print_alarms(resources: Resources) -> None:
        async with resources.create_session() as session:
            alarms = await staff_service.list_alarms(
                session, get_operator_name(), include_closed=include_closed
            )
        time_zone = resources.settings.election_time_zone
        Console().print(render_alarm_table(alarms, time_zone) if alarms else "No alarms.")

    run_command(print_alarms)


@app.command()
def resolve_alarm(
    alarm_id: AlarmId,
    note: Annotated[str | None, typer.Option(help="What happened. Kept with the evidence.")] = None,
) -> None:
    """Remove an alarm from the open list, and end recording on the phone."""

    async def store_resolution(resources: Resources) -> None:
        async with resources.create_session() as session:
            full_id = await staff_service.get_alarm_id_by_prefix(session, alarm_id)
            await staff_service.resolve_alarm(
                resources, session, get_operator_name(), full_id, AlarmResolution(note=note).note
            )
        typer.echo(f"Alarm {full_id} is resolved.")

    run_command(store_resolution)


@app.command()
def export_evidence(
    alarm_id: AlarmId,
    output_directory: Annotated[Path, typer.Option("--output", help="A directory to create.")],
) -> None:
    """Write an alarm's details, points and clips, with a SHA-256 manifest."""

    async def write_export(resources: Resources) -> evidence_export.ExportResult:
        async with resources.create_session() as session:
            full_id = await staff_service.get_alarm_id_by_prefix(session, alarm_id)
        return await evidence_export.export_evidence(
            resources, get_operator_name(), full_id, output_directory
        )

    result = run_command(write_export)
    typer.echo(
        f"Wrote {output_directory} (points: {result.point_count}, clips: {result.clip_count})."
    )
    if result.damaged_file_names:
        names = ", ".join(result.damaged_file_names)
        exit_with_error(f"these clips are missing from MEDIA_DIRECTORY or were altered: {names}")
