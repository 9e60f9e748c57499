"""The options that choose an audience. Each defaults to None."""

from typing import Annotated

import typer
from pydantic import ValidationError

from pollpost.events.audience import Audience

_PANEL = "Audience: --everyone, --municipality or --observer-code"

EveryoneOption = Annotated[
    bool | None, typer.Option("--everyone", help="All observers.", rich_help_panel=_PANEL)
]
MunicipalityOption = Annotated[
    str | None, typer.Option(help="The observers of one municipality.", rich_help_panel=_PANEL)
]
RegionOption = Annotated[
    str | None,
    typer.Option(help="The municipality's region, if ambiguous.", rich_help_panel=_PANEL),
]
StationNumberOption = Annotated[
    str | None, typer.Option(help="One station of the municipality.", rich_help_panel=_PANEL)
]
ObserverCodesOption = Annotated[
    list[str] | None,
    typer.Option("--observer-code", help="One observer. Repeatable.", rich_help_panel=_PANEL),
]


def parse_audience(
    everyone: bool | None,
    municipality: str | None,
    region: str | None,
    station_number: str | None,
    observer_codes: list[str] | None,
) -> Audience:
    try:
        return Audience(
            everyone=everyone,
            municipality=municipality,
            region=region,
            station_number=station_number,
            observer_codes=observer_codes,
        )
    except ValidationError as error:
        raise typer.BadParameter(
            "give exactly one of --everyone, --municipality and --observer-code; "
            "--region and --station-number need --municipality"
        ) from error
