import asyncio
from contextlib import suppress
from datetime import timedelta
from enum import StrEnum
from typing import Annotated
from uuid import UUID

import typer

from pollpost.cli.audience import (
    EveryoneOption,
    MunicipalityOption,
    ObserverCodesOption,
    RegionOption,
    StationNumberOption,
    parse_audience,
)
from pollpost.cli.parameters import ObserverCodeArgument
from pollpost.cli.runner import exit_with_error, run_command
from pollpost.cli.terminal import (
    format_coordinates,
    format_point_quality,
    format_time,
    get_operator_name,
)
from pollpost.clock import get_current_time
from pollpost.resources import Resources
from pollpost.tracking import location_requests, staff_service
from pollpost.tracking.schemas import DEFAULT_INTERVAL_SEC, LocationRequestStatus
from pollpost.tracking.staff_schemas import (
    LocationRequestDetail,
    StoredPoint,
    TrackingSwitch,
)
from pollpost.tracking.staff_service import DEFAULT_TRACKING_DURATION, MAX_TRACKING_DURATION

app = typer.Typer()

HOUR = timedelta(hours=1)
POLL_INTERVAL_SEC = 0.5


class SwitchState(StrEnum):
    ON = "on"
    OFF = "off"


@app.command()
def switch_tracking(
    state: SwitchState,
    everyone: EveryoneOption = None,
    municipality: MunicipalityOption = None,
    region: RegionOption = None,
    station_number: StationNumberOption = None,
    observer_codes: ObserverCodesOption = None,
    interval_sec: Annotated[
        int, typer.Option(help="Seconds between points.")
    ] = DEFAULT_INTERVAL_SEC,
    hours: Annotated[
        int, typer.Option(min=1, max=MAX_TRACKING_DURATION // HOUR, help="When it ends by itself.")
    ] = DEFAULT_TRACKING_DURATION // HOUR,
) -> None:
    """Turn location tracking on or off for an audience."""
    audience = parse_audience(everyone, municipality, region, station_number, observer_codes)

    async def apply_switch(resources: Resources) -> None:
        switch = TrackingSwitch(
            audience=audience,
            enabled=state is SwitchState.ON,
            interval_sec=interval_sec,
            ends_at=get_current_time() + hours * HOUR,
        )
        async with resources.create_session() as session:
            result = await staff_service.switch_tracking(
                resources, session, get_operator_name(), switch
            )
        time_zone = resources.settings.election_time_zone
        end_phrase = f" until {format_time(result.ends_at, time_zone)}" if result.ends_at else ""
        typer.echo(f"Tracking is {state}{end_phrase} (observers: {result.observer_count}).")

    run_command(apply_switch)


@app.command()
def request_location(
    observer_code: ObserverCodeArgument,
    timeout_sec: Annotated[int, typer.Option(min=0, help="How long to wait for the answer.")] = 120,
) -> None:
    """Ask an observer's phone for its current location, and wait for the answer."""

    async def send_request(resources: Resources) -> LocationRequestDetail:
        async with resources.create_session() as session:
            request = await location_requests.create_request(
                resources, session, get_operator_name(), observer_code
            )
        typer.echo(f"Waiting up to {timeout_sec} s for the phone of {observer_code}.", err=True)
        with suppress(TimeoutError):
            return await asyncio.wait_for(_wait_for_answer(resources, request.id), timeout_sec)
        return request

    request = run_command(send_request)
    if request.point:
        typer.echo(f"{format_coordinates(request.point)} ({format_point_quality(request.point)})")
    elif request.reason:
        exit_with_error(f"the phone answered without a location: {request.reason}")
    else:
        exit_with_error(
            "no answer yet. The phone can answer for 30 minutes after the request; "
            f"check with `pollpost list-points {observer_code}`"
        )


@app.command()
def list_points(observer_code: ObserverCodeArgument) -> None:
    """List an observer's stored locations, oldest first."""

    async def print_points(resources: Resources) -> None:
        async with resources.create_session() as session:
            rows = await staff_service.list_observer_points(
                session, get_operator_name(), observer_code
            )
        for point in map(StoredPoint.model_validate, rows):
            time = format_time(point.captured_at, resources.settings.election_time_zone)
            typer.echo(
                f"{time}\t{point.reason}\t{format_coordinates(point)}\t{format_point_quality(point)}"
            )
        if not rows:
            typer.echo(f"No location of {observer_code} is stored.", err=True)

    run_command(print_points)


async def _wait_for_answer(resources: Resources, request_id: UUID) -> LocationRequestDetail:
    while True:
        async with resources.create_session() as session:
            request = await location_requests.get_request(session, get_operator_name(), request_id)
        if request.status is not LocationRequestStatus.PENDING:
            return request
        await asyncio.sleep(POLL_INTERVAL_SEC)
