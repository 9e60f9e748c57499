"""Finds stations by the names that people type."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.errors import InvalidInputError
from pollpost.roster.models import Station


class StationLookupError(InvalidInputError):
    """`column` is the import column to correct, and `value` its value."""

    code = "unknown_station"

    def __init__(self, column: str, value: str | None, detail: str) -> None:
        super().__init__(detail)
        self.column = column
        self.value = value


def normalize_name(name: str) -> str:
    """Ignores case, and the apostrophes and dashes that word processors substitute."""
    return name.casefold().translate(str.maketrans("\u2018\u2019\u2013\u2014", "''--"))


class StationIndex:
    def __init__(self, stations: Sequence[Station]) -> None:
        self.stations = stations
        self._by_municipality: dict[str, dict[str, Station]] = defaultdict(dict)
        self._by_number: dict[tuple[str, str], list[Station]] = defaultdict(list)
        for station in stations:
            municipality = normalize_name(station.municipality)
            self._by_municipality[municipality][normalize_name(station.region)] = station
            self._by_number[municipality, station.number.casefold().lstrip("0")].append(station)

    def get_station(self, region: str | None, municipality: str, number: str) -> Station:
        similar_stations = self.find_similar_stations(region, municipality, number)
        stations = [
            station
            for station in similar_stations
            if station.number.casefold() == number.casefold()
        ]
        if stations:
            return _get_only_station(stations)
        if similar_stations:
            fix = f"it has {similar_stations[0].number!r}, so check the leading zeros"
        else:
            self.get_municipality_station(region, municipality)
            fix = "correct the number, or import the station first"
        raise StationLookupError(
            "station_number", number, f"{municipality} has no station {number!r}; {fix}"
        )

    def get_municipality_station(self, region: str | None, municipality: str) -> Station:
        """Return any one station, whose `region` and `municipality` have the stored spelling."""
        regions = self._by_municipality.get(normalize_name(municipality), {})
        if stations := _filter_by_region(list(regions.values()), region):
            return _get_only_station(stations)
        location = f"{municipality!r} in the region {region!r}" if region else repr(municipality)
        raise StationLookupError(
            "municipality",
            municipality,
            f"no station is in {location}; correct the name, or import the stations first",
        )

    def find_similar_stations(
        self, region: str | None, municipality: str, number: str
    ) -> list[Station]:
        """Return the stations whose number equals `number` apart from leading zeros."""
        key = (normalize_name(municipality), number.casefold().lstrip("0"))
        return _filter_by_region(self._by_number.get(key, []), region)


async def load_station_index(session: AsyncSession) -> StationIndex:
    return StationIndex((await session.scalars(select(Station))).all())


async def load_municipality_index(session: AsyncSession, municipality: str) -> StationIndex:
    """For one lookup, where loading every station would stall the API process."""
    names = await session.scalars(select(Station.municipality).distinct())
    spellings = [name for name in names if normalize_name(name) == normalize_name(municipality)]
    stations = await session.scalars(select(Station).where(Station.municipality.in_(spellings)))
    return StationIndex(stations.all())


def _filter_by_region(stations: list[Station], region: str | None) -> list[Station]:
    if region is None:
        return stations
    return [
        station for station in stations if normalize_name(station.region) == normalize_name(region)
    ]


def _get_only_station(stations: list[Station]) -> Station:
    if len(stations) > 1:
        regions = sorted(station.region for station in stations)
        raise StationLookupError(
            "region",
            None,
            f"{stations[0].municipality} is in the regions {regions}; give the region",
        )
    return stations[0]
