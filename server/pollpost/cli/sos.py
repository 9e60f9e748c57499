import asyncio
from contextlib import suppress
from pathlib import Path
from typing import Annotated, NoReturn

import asyncpg
import typer
from rich.console import Console
from rich.live import Live
from sqlalchemy.exc import SQLAlchemyError

from pollpost.cli.alarm_table import FeedView, render_alarm_table
from pollpost.cli.runner import exit_with_error, run_command
from pollpost.cli.terminal import get_operator_name
from pollpost.events.background import run_in_background
from pollpost.events.staff_feed import StaffFeed
from pollpost.events.staff_schemas import FeedEvent
from pollpost.resources import Resources
from pollpost.sos import evidence_export, staff_service
from pollpost.sos.staff_schemas import AlarmResolution

app = typer.Typer()

REDRAW_INTERVAL_SEC = 1
RECONNECT_DELAY_SEC = 2

AlarmId = Annotated[str, typer.Argument(help="The alarm's id, or its first 8 characters.")]


@app.command()
def watch_alarms() -> None:
    """Show open alarms and incident reports live. Prints JSON lines if output is redirected."""
    with suppress(KeyboardInterrupt):
        run_command(_display_feed if Console().is_terminal else _print_feed)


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

    async def resolve(resources: Resources) -> None:
        async with resources.create_session() as session:
            full_id = await staff_service.get_alarm_id_by_prefix(session, alarm_id)
            await staff_service.resolve_alarm(
                resources, session, get_operator_name(), full_id, AlarmResolution(note=note).note
            )
        typer.echo(f"Alarm {full_id} is resolved.")

    run_command(resolve)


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


async def _print_feed(resources: Resources) -> NoReturn:
    async def print_event(event: FeedEvent) -> None:
        typer.echo(event.model_dump_json())

    await StaffFeed(resources, get_operator_name(), includes_alarms=True).run(print_event)


async def _display_feed(resources: Resources) -> NoReturn:
    view = FeedView(resources.settings.election_time_zone)
    live = Live(screen=True, auto_refresh=False)

    async def show_event(event: FeedEvent) -> None:
        previous_alarm_ids = set(view.alarms_by_id)
        view.apply_event(event)
        if view.alarms_by_id.keys() - previous_alarm_ids:
            live.console.bell()

    async def redraw_view() -> NoReturn:
        while True:
            live.update(view.render(), refresh=True)
            await asyncio.sleep(REDRAW_INTERVAL_SEC)

    feed = StaffFeed(resources, get_operator_name(), includes_alarms=True)
    with live:
        async with run_in_background(redraw_view()):
            while True:
                try:
                    await feed.run(show_event)
                except (OSError, SQLAlchemyError, asyncpg.PostgresError) as error:
                    view.error = f"cannot read the database ({type(error).__name__})"
                    await asyncio.sleep(RECONNECT_DELAY_SEC)
