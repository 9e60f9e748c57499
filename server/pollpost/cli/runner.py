"""Runs a command's asynchronous body, and reports expected failures without a traceback."""

from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import asyncpg
import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from pollpost.errors import DomainError, format_validation_errors
from pollpost.resources import Resources, run_with_resources
from pollpost.settings import Settings

Result = TypeVar("Result")

UNDEFINED_TABLE_SQLSTATE = "42P01"


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(code=1)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        exit_with_error("\n".join(["invalid environment variables", *problems]))


def run_command(command: Callable[[Resources], Awaitable[Result]]) -> Result:
    settings = load_settings()
    try:
        return run_with_resources(command, settings)
    except DomainError as error:
        exit_with_error(error.detail)
    except ValidationError as error:
        exit_with_error(format_validation_errors(error.errors()))
    except DBAPIError as error:
        if getattr(error.orig, "sqlstate", None) == UNDEFINED_TABLE_SQLSTATE:
            exit_with_error("the database is not migrated; run `alembic upgrade head`")
        exit_with_error(f"database error: {error.orig}")
    except (ConnectionError, asyncpg.PostgresError) as error:
        exit_with_error(f"cannot connect to the database at DATABASE_URL: {error}")
    except OSError as error:
        exit_with_error(str(error))
