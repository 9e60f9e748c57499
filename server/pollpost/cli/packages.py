from pathlib import Path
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
from pollpost.packages import labels
from pollpost.resources import Resources

app = typer.Typer()


@app.command()
def export_package_labels(
    output: Annotated[Path, typer.Option(dir_okay=False, help="The HTML file to write.")],
    everyone: EveryoneOption = None,
    municipality: MunicipalityOption = None,
    region: RegionOption = None,
    station_number: StationNumberOption = None,
    observer_codes: ObserverCodesOption = None,
) -> None:
    """Write the packages' QR labels as a page to print from a browser, 14 to an A4 sheet."""
    audience = parse_audience(everyone, municipality, region, station_number, observer_codes)

    async def write_labels(resources: Resources) -> int:
        items = await labels.list_labels(resources, audience)
        with output.open("w", encoding="utf-8") as file:
            file.writelines(labels.render_label_sheet(items))
        return len(items)

    typer.echo(f"Labels in {output}: {run_command(write_labels)}")
