"""What staff send and receive."""

from datetime import datetime
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, ModelWrapValidatorHandler, StrictBool, model_validator

from pollpost.reports.definition import (
    FormDefinition,
    Identifier,
    Label,
    validate_named_item,
)
from pollpost.reports.schemas import FormVersion, ReceivedReport
from pollpost.schemas import ApiModel, StaffInputModel, Timestamp, refuse_duplicates

FormChange = Literal["created", "new_version", "updated", "unchanged"]


class FormPublication(FormDefinition):
    form_key: Identifier
    """Identifies the form across versions."""
    title: Label
    opens_at: Timestamp
    closes_at: Timestamp
    is_repeatable: StrictBool = False

    @model_validator(mode="after")
    def validate_window(self) -> Self:
        if self.closes_at <= self.opens_at:
            raise ValueError("closesAt must be later than opensAt")
        return self

    @model_validator(mode="wrap")
    @classmethod
    def name_form_in_errors(cls, data: Any, handler: ModelWrapValidatorHandler[Self]) -> Any:
        return validate_named_item(data, handler, "form", "formKey")


def _refuse_duplicate_keys(publications: list[FormPublication]) -> list[FormPublication]:
    refuse_duplicates((publication.form_key for publication in publications), "formKey")
    return publications


FormPublications = Annotated[
    list[FormPublication],
    Field(min_length=1, max_length=100),
    AfterValidator(_refuse_duplicate_keys),
]


class PublishedForm(ApiModel):
    id: UUID
    form_key: str
    version: int
    is_withdrawn: bool
    change: FormChange


class PublishedFormList(ApiModel):
    items: list[PublishedForm]


class FormExtension(StaffInputModel):
    closes_at: Timestamp


class FormSummary(ApiModel):
    id: UUID
    form_key: str
    title: str
    current_version: int
    opens_at: datetime
    closes_at: datetime
    is_repeatable: bool
    is_withdrawn: bool


class FormProgress(FormSummary):
    report_count: int


class FormProgressList(ApiModel):
    items: list[FormProgress]


class ReportSummary(ApiModel):
    id: UUID
    form_key: str
    form_title: str
    observer_code: str
    full_name: str
    phone: str
    municipality: str
    station_number: str
    submitted_at: datetime
    received_at: datetime


class ReportSummaryList(ApiModel):
    items: list[ReportSummary]


class ReportDetail(ApiModel):
    summary: ReportSummary
    report: ReceivedReport
    form: FormVersion
    failed_check_messages: list[str]
