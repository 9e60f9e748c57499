"""Finds the form version of a report, without a query when many reports arrive at once."""

import time
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncEngine

from pollpost.clock import get_current_time
from pollpost.errors import InvalidInputError
from pollpost.reports.definition import FormDefinition, parse_definition
from pollpost.reports.models import ReportForm, ReportFormVersion
from pollpost.reports.schemas import ReportSubmission

CACHE_LIFETIME_SEC = 1

_SELECT_FORM_VERSION = (
    select(
        ReportForm.opens_at,
        ReportForm.closes_at,
        ReportForm.is_repeatable,
        ReportFormVersion.definition,
    )
    .join(ReportFormVersion, ReportFormVersion.form_id == ReportForm.id)
    .where(ReportForm.id == bindparam("form_id"), ReportFormVersion.version == bindparam("version"))
)


@dataclass(frozen=True)
class FormRules:
    opens_at: datetime
    closes_at: datetime
    is_repeatable: bool
    definition: FormDefinition
    loaded_at_sec: float


_cached_rules: dict[tuple[UUID, int], FormRules] = {}


async def get_form_rules(engine: AsyncEngine, submission: ReportSubmission) -> FormRules:
    form_id, version = submission.form_id, submission.form_version
    rules = _cached_rules.get((form_id, version))
    if rules is not None and _is_reusable(rules, submission):
        return rules
    async with engine.connect() as connection:
        result = await connection.execute(
            _SELECT_FORM_VERSION, {"form_id": form_id, "version": version}
        )
    row = result.first()
    if row is None:
        raise InvalidInputError(
            f"formId {form_id} has no formVersion {version}", code="unknown_form"
        )
    rules = _cached_rules[form_id, version] = FormRules(
        opens_at=row.opens_at,
        closes_at=row.closes_at,
        is_repeatable=row.is_repeatable,
        definition=parse_definition(row.definition),
        loaded_at_sec=time.monotonic(),
    )
    return rules


def _is_reusable(rules: FormRules, submission: ReportSubmission) -> bool:
    """Cached times may accept a report as on time, but never refuse it or flag it late."""
    return (
        time.monotonic() - rules.loaded_at_sec < CACHE_LIFETIME_SEC
        and rules.opens_at <= get_current_time()
        and max(submission.started_at, submission.submitted_at) < rules.closes_at
    )
