"""Forms whose windows lie around the current time, and a report on the first."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.reports.forms import publish_forms
from pollpost.reports.models import Report, ReportForm
from pollpost.reports.schemas import ReportSubmission
from pollpost.reports.staff_schemas import FormPublication
from pollpost.reports.submission import submit_report
from pollpost.resources import Resources
from pollpost.roster.models import Observer
from seed.files import read_seed_file


def build_publication(form: dict[str, Any], now: datetime) -> FormPublication:
    opens_at = now + timedelta(minutes=form.pop("opensInMin"))
    closes_at = now + timedelta(minutes=form.pop("closesInMin"))
    return FormPublication.model_validate(form | {"opensAt": opens_at, "closesAt": closes_at})


def get_seeded_report_id(form_id: UUID) -> UUID:
    return uuid5(form_id, "seed")


async def archive_earlier_forms(session: AsyncSession, form_keys: list[str]) -> None:
    """Withdraw the last start's forms under another key, which keeps a developer's reports."""
    forms = await session.scalars(select(ReportForm).where(ReportForm.form_key.in_(form_keys)))
    for form in forms.all():
        await session.execute(delete(Report).where(Report.id == get_seeded_report_id(form.id)))
        form.form_key = f"{form.form_key}-{form.id.hex[:8]}"
        form.is_withdrawn = True


async def seed_forms(resources: Resources, observer: Observer, now: datetime) -> None:
    publications = [build_publication(form, now) for form in read_seed_file("forms.json")]
    async with resources.create_session.begin() as session:
        await archive_earlier_forms(session, [form.form_key for form in publications])
    opening_form, *_ = await publish_forms(resources, publications)

    opens_at = publications[0].opens_at
    submission = ReportSubmission(
        id=get_seeded_report_id(opening_form.id),
        form_id=opening_form.id,
        form_version=opening_form.version,
        station_id=observer.station_id,
        values=read_seed_file("opening-report.json"),
        started_at=opens_at + timedelta(minutes=20),
        submitted_at=opens_at + timedelta(minutes=31),
    )
    await submit_report(resources, observer.id, submission)
    async with resources.create_session.begin() as session:
        report = await session.get_one(Report, submission.id)
        report.received_at = submission.submitted_at
