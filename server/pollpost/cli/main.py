"""The `pollpost` command."""

import gc
import json
from pathlib import Path
from typing import Annotated

import typer

from pollpost.cli import (
    forms,
    imports,
    messages,
    packages,
    reports,
    roster,
    sos,
    staff_keys,
    tracking,
    training,
    watch,
)

# Otherwise garbage collection scans every imported module at exit, which takes 0.2 s.
gc.freeze()

app = typer.Typer(
    help="Run an election observation: import the roster, publish content, export results.",
    no_args_is_help=True,
    add_completion=False,
    # Local variables include passwords and keys.
    pretty_exceptions_show_locals=False,
)

for group in (
    imports,
    roster,
    packages,
    staff_keys,
    forms,
    reports,
    training,
    messages,
    tracking,
    watch,
    sos,
):
    app.add_typer(group.app)


@app.command()
def export_openapi(output: Annotated[Path, typer.Argument(dir_okay=False)]) -> None:
    """Write the API's OpenAPI document. Needs no settings."""
    # Only this command needs FastAPI and the routes, which take 0.5 s to import.
    from pollpost.main import create_app

    output.write_text(json.dumps(create_app().openapi(), indent=2) + "\n", encoding="utf-8")
