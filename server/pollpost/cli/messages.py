from typing import Annotated

import typer

from pollpost.cli.audience import (
    EveryoneOption,
    MunicipalityOption,
    ObserverCodesOption,
    RegionOption,
    StationNumberOption,
    parse_audience,
)
from pollpost.cli.runner import run_command
from pollpost.messages import sending
from pollpost.messages.models import MessageSender
from pollpost.messages.staff_schemas import MessageCreate

app = typer.Typer()


@app.command()
def send_message(
    title: Annotated[str, typer.Option()],
    body: Annotated[str, typer.Option(help="Plain text.")],
    sender: MessageSender = MessageSender.COORDINATOR,
    everyone: EveryoneOption = None,
    municipality: MunicipalityOption = None,
    region: RegionOption = None,
    station_number: StationNumberOption = None,
    observer_codes: ObserverCodesOption = None,
) -> None:
    """Send a message to an audience. It cannot be recalled."""
    audience = parse_audience(everyone, municipality, region, station_number, observer_codes)
    message = run_command(
        lambda resources: sending.send_message(
            resources, MessageCreate(sender=sender, title=title, body=body, audience=audience)
        )
    )
    typer.echo(f"Sent. Recipients: {message.recipient_count}")
