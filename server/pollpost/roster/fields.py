"""The rules of roster values, for both imports and the staff API."""

import re
from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from pollpost.auth.passwords import CODE_ALPHABET

OBSERVER_CODE_LENGTH = 8


def _join_lines(text: str) -> str:
    return " ".join(text.split())


def _check_observer_code(code: str) -> str:
    if not re.fullmatch(f"[{CODE_ALPHABET}]{{{OBSERVER_CODE_LENGTH}}}", code.upper()):
        raise ValueError(
            f"an observer code is {OBSERVER_CODE_LENGTH} letters and digits, without 0, O, 1 or I"
        )
    return code.upper()


SingleLine = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=200),
    AfterValidator(_join_lines),
]
MultiLine = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)]
ObserverCode = Annotated[str, AfterValidator(_check_observer_code)]
PackageCode = Annotated[str, StringConstraints(min_length=8, max_length=100, pattern=r"^[!-~]+$")]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
