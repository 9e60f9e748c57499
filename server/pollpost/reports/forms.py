"""Publishing and changing forms."""

from collections.abc import Sequence
from datetime import datetime
from uuid import uuid4

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.errors import InvalidInputError, NotFoundError
from pollpost.events.audience import Audience
from pollpost.events.publishing import commit_and_publish
from pollpost.events.schemas import ContentChangedEvent
from pollpost.reports.definition import FormDefinition, parse_definition
from pollpost.reports.models import Report, ReportForm, ReportFormVersion
from pollpost.reports.staff_schemas import (
    FormChange,
    FormProgress,
    FormPublication,
    FormSummary,
    PublishedForm,
)
from pollpost.resources import Resources

# Serialises changes to forms without blocking readers, and so without delaying reports.
_LOCK_FORMS = text(f"LOCK TABLE {ReportForm.__tablename__} IN SHARE ROW EXCLUSIVE MODE")


async def get_form(session: AsyncSession, form_key: str) -> ReportForm:
    form = await _find_form(session, form_key)
    if form is None:
        raise NotFoundError(f"No form has formKey {form_key!r}")
    return form


async def list_form_progress(session: AsyncSession) -> list[FormProgress]:
    report_count = select(func.count()).where(Report.form_id == ReportForm.id).scalar_subquery()
    rows = await session.execute(
        select(ReportForm.__table__, report_count.label("report_count")).order_by(
            ReportForm.opens_at, ReportForm.form_key
        )
    )
    return [FormProgress.model_validate(row) for row in rows]


async def publish_forms(
    resources: Resources, publications: Sequence[FormPublication]
) -> list[PublishedForm]:
    """Create or update each form, all or nothing. Forms that are not listed stay as they are."""
    async with resources.create_session() as session:
        await session.execute(_LOCK_FORMS)
        results = [await _publish_form(session, publication) for publication in publications]
        if any(result.change != "unchanged" for result in results):
            await _commit_and_notify(resources, session)
    return results


async def extend_form(resources: Resources, form_key: str, closes_at: datetime) -> FormSummary:
    async with resources.create_session() as session:
        await session.execute(_LOCK_FORMS)
        form = await get_form(session, form_key)
        _move_closing_time(form, closes_at)
        await _commit_and_notify(resources, session)
    return FormSummary.model_validate(form)


async def set_form_withdrawn(
    resources: Resources, form_key: str, is_withdrawn: bool
) -> FormSummary:
    async with resources.create_session() as session:
        form = await get_form(session, form_key)
        form.is_withdrawn = is_withdrawn
        await _commit_and_notify(resources, session)
    return FormSummary.model_validate(form)


async def _commit_and_notify(resources: Resources, session: AsyncSession) -> None:
    await commit_and_publish(resources, session, ContentChangedEvent(), Audience(everyone=True))


async def _find_form(session: AsyncSession, form_key: str) -> ReportForm | None:
    return await session.scalar(select(ReportForm).where(ReportForm.form_key == form_key))


async def _publish_form(session: AsyncSession, publication: FormPublication) -> PublishedForm:
    form = await _find_form(session, publication.form_key)
    if form is None:
        form = ReportForm(
            id=uuid4(),
            form_key=publication.form_key,
            closes_at=publication.closes_at,
            current_version=0,
        )
        session.add(form)
    form.title = publication.title
    form.opens_at = publication.opens_at
    form.is_repeatable = publication.is_repeatable
    _move_closing_time(form, publication.closes_at)
    change: FormChange = "updated" if session.is_modified(form) else "unchanged"

    definition = FormDefinition(fields=publication.fields, sum_checks=publication.sum_checks)
    current = await session.get(ReportFormVersion, (form.id, form.current_version))
    if (
        current is None
        or parse_definition(current.definition).model_dump() != definition.model_dump()
    ):
        change = "created" if current is None else "new_version"
        form.current_version += 1
        session.add(
            ReportFormVersion(
                form_id=form.id,
                version=form.current_version,
                definition=definition.model_dump_json(exclude_none=True),
            )
        )
    return PublishedForm(
        id=form.id,
        form_key=form.form_key,
        version=form.current_version,
        is_withdrawn=form.is_withdrawn,
        change=change,
    )


def _move_closing_time(form: ReportForm, closes_at: datetime) -> None:
    # An offline phone still works to the closing time that it last saw.
    if closes_at < form.closes_at:
        raise InvalidInputError(
            f"form {form.form_key!r}: closesAt {closes_at.isoformat()} is earlier than the "
            f"published {form.closes_at.isoformat()}; a closing time can only move later"
        )
    form.closes_at = closes_at
