"""Receiving a report. This is the election-day hot path, so it uses Core statements built once."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError

from pollpost.auth.passwords import generate_code
from pollpost.clock import get_current_time
from pollpost.errors import ConflictError, InvalidInputError, NotFoundError
from pollpost.events.publishing import publish_incident
from pollpost.reports.form_lookup import FormRules, get_form_rules
from pollpost.reports.models import Report
from pollpost.reports.schemas import ReportReceipt, ReportSubmission
from pollpost.reports.validation import validate_values
from pollpost.reports.writer import ReportRow
from pollpost.resources import Resources

GRACE_PERIOD = timedelta(minutes=30)

_SELECT_REPORT = select(Report).where(Report.id == bindparam("id"))


async def submit_report(
    resources: Resources, observer_id: UUID, submission: ReportSubmission
) -> ReportReceipt:
    """Store the report once. A repeat returns the first receipt."""
    form = await get_form_rules(resources.autocommit_engine, submission)
    validation = validate_values(form.definition, submission.values)
    content = {
        "form_id": submission.form_id,
        "form_version": submission.form_version,
        "station_id": submission.station_id,
        "answers": validation.answers,
        "started_at": submission.started_at,
        "submitted_at": submission.submitted_at,
    }

    refusal = _check_window(submission, form) or _check_values(validation.errors)
    if refusal is None:
        receipt = ReportReceipt(
            id=submission.id,
            server_ack=f"{generate_code(4)}-{generate_code(4)}",
            is_late=submission.submitted_at >= form.closes_at,
            received_at=get_current_time(),
        )
        row = {"observer_id": observer_id, **content, **dict(receipt)}
        if await _insert_report(resources, row):
            if form.is_repeatable:
                publish_incident(resources, receipt.id)
            return receipt

    # A stored report keeps its receipt even if the window has moved since.
    async with resources.autocommit_engine.connect() as connection:
        stored = (await connection.execute(_SELECT_REPORT, {"id": submission.id})).first()

    if stored is None:
        raise refusal or ConflictError(f"Report {submission.id} was deleted concurrently")
    if stored.observer_id != observer_id:
        raise NotFoundError(f"The observer has no report with id {submission.id}")
    if any(getattr(stored, column) != value for column, value in content.items()):
        raise ConflictError(f"Report {submission.id} was already received with other content")
    return ReportReceipt.model_validate(stored)


def _check_window(submission: ReportSubmission, form: FormRules) -> InvalidInputError | None:
    opens_at, closes_at = form.opens_at, form.closes_at
    if get_current_time() < opens_at:
        return InvalidInputError(f"The form opens at {opens_at.isoformat()}", code="form_not_open")
    if submission.started_at >= closes_at:
        return InvalidInputError(
            f"startedAt is not before closesAt {closes_at.isoformat()}", code="form_closed"
        )
    if submission.submitted_at >= closes_at + GRACE_PERIOD:
        return InvalidInputError(
            f"submittedAt is not before {(closes_at + GRACE_PERIOD).isoformat()}, "
            "the end of the grace period",
            code="form_closed",
        )
    return None


def _check_values(errors: dict[str, str]) -> InvalidInputError | None:
    if not errors:
        return None
    detail = "\n".join(f"values.{field_id}: {code}" for field_id, code in errors.items())
    return InvalidInputError(detail, code="invalid_values")


async def _insert_report(resources: Resources, row: ReportRow) -> bool:
    """Return False if the id exists."""
    try:
        return await resources.report_writer.insert_report(row)
    except IntegrityError as error:
        # The form and the observer were just read, which leaves the station's foreign key.
        raise InvalidInputError(
            f"No station has stationId {row['station_id']}", code="unknown_station"
        ) from error
