"""Stations, the test accounts, their shifts and the day's schedule."""

import csv
import io
from datetime import datetime, timedelta

from pollpost.auth.passwords import hash_generated_password
from pollpost.auth.sessions import replace_password
from pollpost.imports.observers import import_observers
from pollpost.imports.schedules import import_schedules
from pollpost.imports.schemas import ImportOptions
from pollpost.imports.stations import import_stations
from pollpost.imports.tables import SourceFile
from pollpost.resources import Resources
from seed.files import SEED_DIRECTORY, read_seed_file

MUNICIPALITY = "Northgate"

# Start and end, in minutes from now.
SHIFT_WINDOWS = {"full": (-342, 648), "count": (318, 888)}

SCHEDULE = [
    (-342, "Arrive at the station", "Show your accreditation to the chair"),
    (-312, "Polls open", ""),
    (-12, "Count the voters so far", "Ask the chair for the figure"),
    (348, "Polls close", "Stay inside for the count"),
    (588, "Photograph the official record", ""),
]


def build_csv_file(rows: list[dict[str, object]]) -> SourceFile:
    output = io.StringIO()
    writer = csv.DictWriter(output, fieldnames=list(rows[0]))
    writer.writeheader()
    writer.writerows(rows)
    return SourceFile("seed.csv", output.getvalue().encode())


def format_instant(now: datetime, offset_min: int) -> str:
    return (now + timedelta(minutes=offset_min)).isoformat()


async def seed_roster(resources: Resources, now: datetime) -> None:
    stations = SourceFile("stations.csv", (SEED_DIRECTORY / "stations.csv").read_bytes())
    await import_stations(resources, stations, ImportOptions())
    await seed_observers(resources, now)
    items: list[dict[str, object]] = [
        {"at": format_instant(now, offset_min), "title": title, "note": note}
        for offset_min, title, note in SCHEDULE
    ]
    await import_schedules(resources, build_csv_file(items), ImportOptions())


async def seed_observers(resources: Resources, now: datetime) -> None:
    logins = {
        login["observerCode"]: login for login in read_seed_file("../logins.json")["observers"]
    }
    rows = [
        {
            "full_name": login["fullName"],
            "phone": login["phone"],
            "email": login["email"],
            "observer_code": login["observerCode"],
            "package_code": login["packageCode"],
            "municipality": MUNICIPALITY,
            "station_number": login["stationNumber"],
            "shift_role": login["shiftRole"],
            "shift_start": format_instant(now, SHIFT_WINDOWS[login["shiftRole"]][0]),
            "shift_end": format_instant(now, SHIFT_WINDOWS[login["shiftRole"]][1]),
        }
        for login in logins.values()
    ]
    result = await import_observers(resources, build_csv_file(rows), ImportOptions())
    async with resources.create_session.begin() as session:
        for account in result.credentials:
            # The password is public, so a costly hash would only slow the start.
            password_hash = hash_generated_password(logins[account.observer_code]["password"])
            await replace_password(session, account.observer_id, password_hash)
