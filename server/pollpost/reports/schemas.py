"""What the app sends and receives."""

from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictBool, StrictFloat, StrictInt, StrictStr

from pollpost.reports.definition import MAX_FIELD_COUNT, FormField, SumCheck
from pollpost.schemas import ApiModel, NonNegativeInt32, Timestamp

Answer = StrictInt | StrictBool | StrictStr | list[StrictStr]


class ReportSubmission(ApiModel):
    id: UUID
    form_id: UUID
    form_version: NonNegativeInt32
    station_id: UUID
    # A fraction passes here, so that the form's rules refuse it with the field's id.
    values: dict[str, Answer | StrictFloat | None] = Field(max_length=MAX_FIELD_COUNT)
    """By field id. A photo field's value is its list of photo ids."""
    started_at: Timestamp
    submitted_at: Timestamp
    """The server-corrected time of the Send tap, by which lateness is judged."""


class ReportReceipt(ApiModel):
    id: UUID
    server_ack: str
    is_late: bool
    received_at: datetime


class ReceivedReport(ReportReceipt):
    form_version: int
    station_id: UUID
    values: dict[str, Answer]
    started_at: datetime
    submitted_at: datetime
    received_photo_ids: list[UUID]


class FormVersion(ApiModel):
    version: int
    fields: list[FormField]
    sum_checks: list[SumCheck]


class Form(FormVersion):
    id: UUID
    title: str
    opens_at: datetime
    closes_at: datetime
    is_repeatable: bool
    is_withdrawn: bool
    """A withdrawn form is listed only if the observer has a report on it."""
    reports: list[ReceivedReport]
    """The observer's own, oldest first."""
    earlier_versions: list[FormVersion]
    """The superseded versions that `reports` use."""


class FormList(ApiModel):
    items: list[Form]
