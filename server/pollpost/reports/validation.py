"""The rules for a report's values.

The app implements the same rules; both pass `tests/data/validation-cases.json`.
"""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any

from pollpost.reports.definition import (
    DEFAULT_MAX_PHOTOS,
    MAX_NUMBER,
    FieldKind,
    FormDefinition,
    FormField,
    SumCheck,
    VisibilityCondition,
)

MAX_TEXT_LENGTH = 4000

_UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)


@dataclass(frozen=True)
class ValidationResult:
    answers: dict[str, Any]
    """The values without blank and hidden ones."""
    errors: dict[str, str]
    """An error code by field id."""


def validate_values(definition: FormDefinition, values: Mapping[str, Any]) -> ValidationResult:
    answers: dict[str, Any] = {}
    errors: dict[str, str] = {}
    for field in definition.fields:
        if not _is_visible(field.visible_if, answers):
            continue
        value = values.get(field.id)
        if _is_blank(value):
            error = "required" if field.required else None
        else:
            answers[field.id] = value
            error = _VALIDATORS[field.kind](field, value)
        if error is not None:
            errors[field.id] = error
    for field_id in sorted(values.keys() - {field.id for field in definition.fields}):
        errors[field_id] = "unknown_field"
    return ValidationResult(answers, errors)


def find_failed_sum_checks(
    definition: FormDefinition, answers: Mapping[str, Any]
) -> list[SumCheck]:
    """`answers` must be valid. An unanswered field counts as 0; an unanswered side skips."""
    failed_checks = []
    for check in definition.sum_checks:
        left = [answers[field_id] for field_id in check.left_field_ids if field_id in answers]
        right = [answers[field_id] for field_id in check.right_field_ids if field_id in answers]
        is_passed = sum(left) == sum(right) if check.operator == "=" else sum(left) <= sum(right)
        if left and right and not is_passed:
            failed_checks.append(check)
    return failed_checks


def _is_blank(value: object) -> bool:
    return value is None or value == [] or (isinstance(value, str) and not value.strip())


def _is_visible(condition: VisibilityCondition | None, answers: Mapping[str, Any]) -> bool:
    if condition is None:
        return True
    answer = answers.get(condition.field_id)
    selection = answer if isinstance(answer, list) else [answer]
    return any(item in condition.any_of for item in selection)


def _validate_number(field: FormField, value: object) -> str | None:
    if isinstance(value, bool) or not isinstance(value, int):
        return "not_integer"
    if value < (-MAX_NUMBER if field.min is None else field.min):
        return "too_small"
    if value > (MAX_NUMBER if field.max is None else field.max):
        return "too_large"
    return None


def _validate_bool(_field: FormField, value: object) -> str | None:
    return None if isinstance(value, bool) else "invalid"


def _validate_choice(field: FormField, value: object) -> str | None:
    return None if value in (field.options or []) else "invalid"


def _validate_multi_choice(field: FormField, value: object) -> str | None:
    if not isinstance(value, list) or len(set(value)) < len(value):
        return "invalid"
    return None if set(value) <= set(field.options or []) else "invalid"


def _validate_text(_field: FormField, value: object) -> str | None:
    if not isinstance(value, str):
        return "invalid"
    return "too_long" if len(value) > MAX_TEXT_LENGTH else None


def _validate_photo(field: FormField, value: object) -> str | None:
    if not isinstance(value, list) or len(set(value)) < len(value):
        return "invalid"
    if len(value) > (field.max_photos or DEFAULT_MAX_PHOTOS):
        return "too_many_photos"
    return None if all(map(_UUID_PATTERN.fullmatch, value)) else "invalid"


_VALIDATORS: dict[FieldKind, Callable[[FormField, object], str | None]] = {
    FieldKind.NUMBER: _validate_number,
    FieldKind.BOOL: _validate_bool,
    FieldKind.CHOICE: _validate_choice,
    FieldKind.MULTI_CHOICE: _validate_multi_choice,
    FieldKind.TEXT: _validate_text,
    FieldKind.PHOTO: _validate_photo,
}
