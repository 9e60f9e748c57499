"""Reading forms and reports back."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.errors import NotFoundError
from pollpost.reports.definition import parse_definition
from pollpost.reports.models import Report, ReportForm, ReportFormVersion, ReportPhoto
from pollpost.reports.schemas import Form, FormList, FormVersion, ReceivedReport
from pollpost.reports.staff_schemas import ReportDetail, ReportSummary
from pollpost.reports.validation import find_failed_sum_checks
from pollpost.roster.models import Observer, Station

_SELECT_SUMMARIES = (
    select(
        Report.id,
        ReportForm.form_key,
        ReportForm.title.label("form_title"),
        Observer.observer_code,
        Observer.full_name,
        Observer.phone,
        Station.municipality,
        Station.number.label("station_number"),
        Report.submitted_at,
        Report.received_at,
    )
    .select_from(Report)
    .join(ReportForm, ReportForm.id == Report.form_id)
    .join(Observer, Observer.id == Report.observer_id)
    .join(Station, Station.id == Report.station_id)
)


async def list_observer_forms(session: AsyncSession, observer_id: UUID) -> FormList:
    reports_by_form = await _load_reports_by_form(session, Report.observer_id == observer_id)
    forms = (
        await session.scalars(
            select(ReportForm)
            .where(or_(~ReportForm.is_withdrawn, ReportForm.id.in_(reports_by_form)))
            .order_by(ReportForm.opens_at, ReportForm.form_key)
        )
    ).all()
    version_keys = {(form.id, form.current_version) for form in forms} | {
        (form.id, report.form_version) for form in forms for report in reports_by_form[form.id]
    }
    versions_by_form = defaultdict(list)
    for row in await session.scalars(
        select(ReportFormVersion)
        .where(tuple_(ReportFormVersion.form_id, ReportFormVersion.version).in_(version_keys))
        .order_by(ReportFormVersion.version)
    ):
        versions_by_form[row.form_id].append(_build_version(row))
    return FormList(
        items=[
            _build_form(form, versions_by_form[form.id], reports_by_form[form.id]) for form in forms
        ]
    )


async def get_report_detail(session: AsyncSession, report_id: UUID) -> ReportDetail:
    summary = (await session.execute(_SELECT_SUMMARIES.where(Report.id == report_id))).first()
    if summary is None:
        raise NotFoundError(f"No report has id {report_id}")
    [(form_id, [report])] = (await _load_reports_by_form(session, Report.id == report_id)).items()
    version = await session.get_one(ReportFormVersion, (form_id, report.form_version))
    failed_checks = find_failed_sum_checks(parse_definition(version.definition), report.values)
    return ReportDetail(
        summary=ReportSummary.model_validate(summary),
        report=report,
        form=_build_version(version),
        failed_check_messages=[check.message for check in failed_checks],
    )


async def list_report_summaries(
    session: AsyncSession, report_ids: Collection[UUID]
) -> list[ReportSummary]:
    """Oldest first."""
    statement = _SELECT_SUMMARIES.where(Report.id.in_(report_ids)).order_by(Report.received_at)
    return [ReportSummary.model_validate(row) for row in await session.execute(statement)]


async def list_incidents(session: AsyncSession, limit: int) -> list[ReportSummary]:
    """The newest reports on repeatable forms."""
    form_ids = await session.scalars(select(ReportForm.id).where(ReportForm.is_repeatable))
    rows = await session.execute(
        _SELECT_SUMMARIES.where(Report.form_id.in_(form_ids.all()))
        .order_by(Report.received_at.desc())
        .limit(limit)
    )
    return [ReportSummary.model_validate(row) for row in rows]


async def _load_reports_by_form(
    session: AsyncSession, condition: ColumnElement[bool]
) -> defaultdict[UUID, list[ReceivedReport]]:
    photo_ids = select(ReportPhoto.id).where(ReportPhoto.report_id == Report.id)
    rows = await session.execute(
        select(
            Report.__table__,
            Report.answers.label("values"),
            func.array(photo_ids.order_by(ReportPhoto.id).scalar_subquery()).label(
                "received_photo_ids"
            ),
        )
        .where(condition)
        .order_by(Report.received_at, Report.id)
    )
    reports_by_form = defaultdict(list)
    for row in rows:
        reports_by_form[row.form_id].append(ReceivedReport.model_validate(row))
    return reports_by_form


def _build_version(row: ReportFormVersion) -> FormVersion:
    definition = parse_definition(row.definition)
    # Skips validation, which `parse_definition` has done and cached.
    return FormVersion.model_construct(
        version=row.version, fields=definition.fields, sum_checks=definition.sum_checks
    )


def _build_form(
    form: ReportForm, versions: list[FormVersion], reports: list[ReceivedReport]
) -> Form:
    *earlier_versions, current = versions
    return Form.model_construct(
        id=form.id,
        version=current.version,
        title=form.title,
        opens_at=form.opens_at,
        closes_at=form.closes_at,
        is_repeatable=form.is_repeatable,
        is_withdrawn=form.is_withdrawn,
        fields=current.fields,
        sum_checks=current.sum_checks,
        reports=reports,
        earlier_versions=earlier_versions,
    )
