"""The declarative content of a form, and the rules that make it publishable."""

from enum import StrEnum
from functools import cached_property, lru_cache
from typing import Annotated, Any, Literal, Self

from pydantic import (
    Field,
    ModelWrapValidatorHandler,
    StrictBool,
    StrictInt,
    StrictStr,
    StringConstraints,
    ValidationError,
    WithJsonSchema,
    model_validator,
)

from pollpost.errors import format_validation_errors
from pollpost.schemas import StaffInputModel, refuse_duplicates

DEFAULT_MAX_PHOTOS = 5
MAX_FIELD_COUNT = 500
MAX_OPTION_COUNT = 200
# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_NUMBER = 2**53 - 1

Identifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$")]
Label = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)]
NumberBound = Annotated[StrictInt, Field(ge=-MAX_NUMBER, le=MAX_NUMBER)]


class FieldKind(StrEnum):
    NUMBER = "number"
    BOOL = "bool"
    CHOICE = "choice"
    MULTI_CHOICE = "multi_choice"
    TEXT = "text"
    PHOTO = "photo"


CHOICE_KINDS = (FieldKind.CHOICE, FieldKind.MULTI_CHOICE)


def validate_named_item(
    data: Any, handler: ModelWrapValidatorHandler[Any], noun: str, name_key: str
) -> Any:
    """Prefix errors with the item's name: an author cannot find a list index in a long file."""
    try:
        return handler(data)
    except ValidationError as error:
        if not isinstance(data, dict) or name_key not in data:
            raise
        problems = format_validation_errors(error.errors()).replace("\n", "\n  ")
        raise ValueError(f"{noun} {data[name_key]!r}:\n  {problems}") from None


class VisibilityCondition(StaffInputModel):
    field_id: Identifier
    """An earlier bool, choice or multi_choice field."""
    any_of: list[StrictBool | StrictStr] = Field(min_length=1, max_length=MAX_OPTION_COUNT)


class FormField(StaffInputModel):
    id: Identifier
    label: Label
    kind: Annotated[FieldKind, WithJsonSchema({"type": "string", "examples": list(FieldKind)})]
    """number, bool, choice, multi_choice, text or photo. A newer server may send other kinds."""
    required: StrictBool = False
    min: NumberBound | None = None
    max: NumberBound | None = None
    options: list[Label] | None = Field(default=None, min_length=1, max_length=MAX_OPTION_COUNT)
    max_photos: StrictInt | None = Field(default=None, ge=1, le=20)
    """5 when absent."""
    help_text: Label | None = None
    section_title: Label | None = None
    """Starts a section, which continues until a field has another title."""
    visible_if: VisibilityCondition | None = None

    @model_validator(mode="after")
    def validate_properties_of_kind(self) -> Self:
        if self.kind is not FieldKind.NUMBER and (self.min, self.max) != (None, None):
            raise ValueError(f"min and max apply to kind number, not {self.kind}")
        if self.min is not None and self.max is not None and self.min > self.max:
            raise ValueError(f"min {self.min} is greater than max {self.max}")
        if self.kind is not FieldKind.PHOTO and self.max_photos is not None:
            raise ValueError(f"maxPhotos applies to kind photo, not {self.kind}")
        if self.kind in CHOICE_KINDS and self.options is None:
            raise ValueError(f"kind {self.kind} requires options")
        if self.kind not in CHOICE_KINDS and self.options is not None:
            raise ValueError(f"options apply to kinds choice and multi_choice, not {self.kind}")
        refuse_duplicates(self.options or [], "option")
        return self

    @model_validator(mode="wrap")
    @classmethod
    def name_field_in_errors(cls, data: Any, handler: ModelWrapValidatorHandler[Self]) -> Any:
        return validate_named_item(data, handler, "field", "id")


class SumCheck(StaffInputModel):
    """Compares the sums of two groups of number fields. A failure never blocks a report."""

    left_field_ids: list[Identifier] = Field(min_length=1, max_length=MAX_FIELD_COUNT)
    operator: Literal["=", "<="]
    right_field_ids: list[Identifier] = Field(min_length=1, max_length=MAX_FIELD_COUNT)
    message: Label


class FormDefinition(StaffInputModel):
    """The part of a form whose change makes a new version."""

    fields: list[FormField] = Field(min_length=1, max_length=MAX_FIELD_COUNT)
    sum_checks: list[SumCheck] = Field(default=[], max_length=100)

    @cached_property
    def photo_field_ids(self) -> list[str]:
        return [field.id for field in self.fields if field.kind is FieldKind.PHOTO]

    @model_validator(mode="after")
    def validate_references(self) -> Self:
        refuse_duplicates((field.id for field in self.fields), "field id")
        earlier_fields: dict[str, FormField] = {}
        for field in self.fields:
            if field.visible_if is not None:
                _validate_condition(field.id, field.visible_if, earlier_fields)
            earlier_fields[field.id] = field
        number_ids = {field.id for field in self.fields if field.kind is FieldKind.NUMBER}
        for index, check in enumerate(self.sum_checks):
            for field_id in check.left_field_ids + check.right_field_ids:
                if field_id not in number_ids:
                    raise ValueError(f"sumChecks.{index}: {field_id!r} is not a number field")
        return self


def _validate_condition(
    field_id: str, condition: VisibilityCondition, earlier_fields: dict[str, FormField]
) -> None:
    source = earlier_fields.get(condition.field_id)
    if source is None or source.kind not in (FieldKind.BOOL, *CHOICE_KINDS):
        raise ValueError(
            f"field {field_id!r}: visibleIf.fieldId {condition.field_id!r} "
            "is not an earlier bool, choice or multi_choice field"
        )
    for value in condition.any_of:
        if value not in (source.options or (True, False)):
            raise ValueError(
                f"field {field_id!r}: visibleIf.anyOf value {value!r} "
                f"is not a possible answer of field {source.id!r}"
            )


@lru_cache(maxsize=64)
def parse_definition(definition_json: str) -> FormDefinition:
    """Cached, because every report is validated against one of a few stored definitions."""
    return FormDefinition.model_validate_json(definition_json)
