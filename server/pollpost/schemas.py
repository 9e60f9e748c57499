"""Base models and constrained types of the API."""

import re
from collections import Counter
from collections.abc import Iterable
from datetime import UTC, datetime
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    model_validator,
)
from pydantic.alias_generators import to_camel

MAX_INT32 = 2**31 - 1

# PostgreSQL stores neither NUL nor a lone surrogate.
_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
_MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
_MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)


def _contains_unstorable_text(value: object) -> bool:
    if isinstance(value, str):
        return _UNSTORABLE_CHARACTER.search(value) is not None
    if isinstance(value, list | tuple | set):
        return any(map(_contains_unstorable_text, value))
    if isinstance(value, dict):
        return any(map(_contains_unstorable_text, [*value, *value.values()]))
    return False


def _convert_to_utc(value: datetime) -> datetime:
    if not _MIN_TIMESTAMP <= value < _MAX_TIMESTAMP:
        raise ValueError(f"year must be from {_MIN_TIMESTAMP.year} to {_MAX_TIMESTAMP.year - 1}")
    return value.astimezone(UTC)


def refuse_duplicates(values: Iterable[str], description: str) -> None:
    duplicates = [value for value, count in Counter(values).items() if count > 1]
    if duplicates:
        raise ValueError(f"{description} {duplicates[0]!r} occurs more than once")


Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
NonNegativeInt32 = Annotated[int, Field(ge=0, le=MAX_INT32)]


class ApiModel(BaseModel):
    """camelCase in JSON, snake_case in Python. Refuses values that PostgreSQL cannot store."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        use_attribute_docstrings=True,
    )

    @model_validator(mode="after")
    def refuse_unstorable_text(self) -> Self:
        for name, value in self.__dict__.items():
            if _contains_unstorable_text(value):
                raise ValueError(f"{to_camel(name)} contains a NUL character or a lone surrogate")
        return self


class StaffInputModel(ApiModel):
    """For content that staff write by hand, where an unknown property is a typing error."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)


class ErrorResponse(ApiModel):
    code: str
    """A stable snake_case identifier, such as `wrong_credentials`."""
    detail: str
    """Technical English, for developers and staff."""
