"""Turns every failure into a JSON `{code, detail}` response.

The app retries a 5xx forever and gives up on a 4xx, so the class of each status matters.
"""

import json
import logging
from collections.abc import Mapping
from http import HTTPStatus

import asyncpg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from pollpost.errors import (
    DomainError,
    InvalidInputError,
    UnavailableError,
    format_validation_errors,
)

logger = logging.getLogger(__name__)

DATA_EXCEPTION_SQLSTATE_CLASS = "22"


def create_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> Response:
    # json.dumps escapes non-ASCII, so a lone surrogate in `detail` cannot break the encoding.
    body = json.dumps({"code": code, "detail": detail})
    return Response(body, status_code, headers, media_type="application/json")


def create_http_error_response(error: HTTPException) -> Response:
    is_unavailable = error.status_code == UnavailableError.status_code
    code = UnavailableError.code if is_unavailable else HTTPStatus(error.status_code).name.lower()
    return create_error_response(error.status_code, code, error.detail, error.headers)


async def handle_domain_error(_request: Request, error: DomainError) -> Response:
    is_unauthorized = error.status_code == HTTPStatus.UNAUTHORIZED
    headers = {"WWW-Authenticate": "Bearer"} if is_unauthorized else None
    return create_error_response(error.status_code, error.code, error.detail, headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    detail = format_validation_errors(error.errors())
    return await handle_domain_error(request, InvalidInputError(detail))


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    # FastAPI reports a full disk during multipart parsing as 400, which the app would not retry.
    if isinstance(error.__cause__, OSError):
        return await handle_infrastructure_error(request, error.__cause__)
    return create_http_error_response(error)


async def handle_database_error(request: Request, error: DBAPIError) -> Response:
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    if sqlstate.startswith(DATA_EXCEPTION_SQLSTATE_CLASS):
        detail = f"A value is out of range or contains an invalid character (SQLSTATE {sqlstate})"
        return await handle_domain_error(request, InvalidInputError(detail))
    return await handle_infrastructure_error(request, error)


async def handle_infrastructure_error(request: Request, error: Exception) -> Response:
    logger.error("%s %s failed", request.method, request.url.path, exc_info=error)
    detail = "The database or the media storage is unavailable; retry later"
    return await handle_domain_error(request, UnavailableError(detail))


async def handle_client_disconnect(request: Request, _error: ClientDisconnect) -> Response:
    return await handle_domain_error(request, DomainError("The request body is incomplete"))


async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    # Starlette re-raises the error afterwards, and Uvicorn logs it.
    return create_error_response(500, "internal_error", "Unexpected server error")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(DBAPIError)(handle_database_error)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    for error_type in (OSError, PoolTimeoutError, asyncpg.PostgresError):
        app.exception_handler(error_type)(handle_infrastructure_error)
    app.exception_handler(Exception)(handle_unexpected_error)
