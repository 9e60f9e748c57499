import asyncio
from contextlib import suppress
from typing import NoReturn

import typer
from rich.console import Console
from rich.live import Live

from pollpost.cli.feed_view import FeedView
from pollpost.cli.runner import run_command
from pollpost.cli.terminal import get_operator_name
from pollpost.events.staff_feed import StaffFeed
from pollpost.events.staff_watch import StaleEvent, WatchEvent, watch_feed
from pollpost.resources import Resources

app = typer.Typer()

REDRAW_INTERVAL_SEC = 1


@app.command()
def watch_alarms() -> None:
    """Show open alarms and incident reports live. Prints JSON lines if output is redirected."""
    with suppress(KeyboardInterrupt):
        run_command(_display_feed if Console().is_terminal else _print_feed)


def _create_feed(resources: Resources) -> StaffFeed:
    return StaffFeed(resources, get_operator_name(), includes_alarms=True)


async def _print_feed(resources: Resources) -> NoReturn:
    async def print_event(event: WatchEvent) -> None:
        typer.echo(event.model_dump_json())

    await watch_feed(_create_feed(resources), print_event)


async def _display_feed(resources: Resources) -> None:
    view = FeedView(resources.settings.election_time_zone)
    live = Live(screen=True, auto_refresh=False)

    async def show_event(event: WatchEvent) -> None:
        previous_alarm_ids = set(view.alarms_by_id)
        is_outage_start = isinstance(event, StaleEvent) and view.stale_reason is None
        view.apply_event(event)
        if is_outage_start or view.alarms_by_id.keys() - previous_alarm_ids:
            live.console.bell()

    async def redraw_view() -> NoReturn:
        while True:
            live.update(view.render(live.console), refresh=True)
            await asyncio.sleep(REDRAW_INTERVAL_SEC)

    with live:
        # If either fails the command exits, so that a frozen screen never passes for a live one.
        await asyncio.gather(redraw_view(), watch_feed(_create_feed(resources), show_event))
