"""Passwords are shown once, so their file is private, durable and never overwritten."""

import os
from collections.abc import Sequence
from pathlib import Path
from typing import Annotated

import typer

from pollpost.csv_output import format_csv_header, format_csv_rows
from pollpost.errors import ConflictError
from pollpost.roster.staff_schemas import Credentials

CREDENTIAL_COLUMNS = ("full_name", "observer_code", "password", "package_code")
OWNER_ONLY_MODE = 0o600

CredentialsOutputOption = Annotated[
    Path, typer.Option(dir_okay=False, help="A new CSV file for the issued passwords.")
]


def write_credentials(path: Path, credentials: Sequence[Credentials]) -> None:
    """With no credentials an existing file is left alone, so that a command can be repeated."""
    if not credentials and path.exists():
        return
    try:
        descriptor = os.open(path, os.O_WRONLY | os.O_CREAT | os.O_EXCL, OWNER_ONLY_MODE)
    except FileExistsError as error:
        raise ConflictError(
            f"{path} exists and may hold the only copy of passwords, so nothing was changed. "
            "Give --credentials-output a new file name."
        ) from error
    rows = ([getattr(item, column) for column in CREDENTIAL_COLUMNS] for item in credentials)
    with os.fdopen(descriptor, "w", encoding="utf-8", newline="") as file:
        file.write(format_csv_header(CREDENTIAL_COLUMNS) + format_csv_rows(rows))
        file.flush()
        os.fsync(descriptor)


def print_credentials(credentials: Credentials) -> None:
    for column in CREDENTIAL_COLUMNS:
        typer.echo(f"{column}: {getattr(credentials, column)}")
