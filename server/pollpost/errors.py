"""Errors that services raise. The API returns them as JSON, and the CLI prints them."""

from collections.abc import Iterable

from pydantic_core import ErrorDetails

MAX_LISTED_PROBLEM_COUNT = 20


class DomainError(Exception):
    """`code` defaults to the class's; pass one where the app distinguishes the case."""

    status_code = 400
    code = "bad_request"

    def __init__(self, detail: str, *, code: str | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        if code is not None:
            self.code = code


class UnauthorizedError(DomainError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"


class UnsupportedMediaTypeError(DomainError):
    status_code = 415
    code = "unsupported_media_type"


class InvalidInputError(DomainError):
    status_code = 422
    code = "invalid_input"


class TooManyAttemptsError(DomainError):
    status_code = 429
    code = "too_many_attempts"


class UnavailableError(DomainError):
    status_code = 503
    code = "unavailable"


def format_validation_errors(errors: Iterable[ErrorDetails]) -> str:
    """One `location: message` line an error. Input values are omitted: they may be secret."""
    lines = []
    for error in errors:
        location = ".".join(str(part) for part in error["loc"])
        message = error["msg"].removeprefix("Value error, ")
        lines.append(f"{location}: {message}" if location else message)
    omitted_count = len(lines) - MAX_LISTED_PROBLEM_COUNT
    if omitted_count > 0:
        lines[MAX_LISTED_PROBLEM_COUNT:] = [f"and {omitted_count} more"]
    return "\n".join(lines)
