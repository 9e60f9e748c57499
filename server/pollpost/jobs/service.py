"""Job rows: added in the transaction of their cause, run at least once, deleted on success."""

import logging
from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.clock import get_current_time
from pollpost.jobs.models import Job
from pollpost.resources import Resources

logger = logging.getLogger(__name__)

# A job whose worker died becomes due again after this long.
LEASE_DURATION = timedelta(minutes=5)
RETRY_DELAYS_SEC = (5, 15, 30, 60, 120, 300)

JobHandler = Callable[[Resources, dict[str, Any]], Awaitable[None]]
"""Receives the payload. Raising any exception schedules a retry."""


@dataclass(frozen=True)
class PeriodicTask:
    run: Callable[[Resources], Awaitable[object]]
    interval: timedelta


def add_job(
    session: AsyncSession,
    kind: str,
    payload: dict[str, Any],
    *,
    lifetime: timedelta = timedelta(days=1),
    is_urgent: bool = False,
) -> None:
    """The caller commits, then calls `resources.job_dispatcher.dispatch()`."""
    now = get_current_time()
    session.add(
        Job(kind=kind, payload=payload, is_urgent=is_urgent, due_at=now, expires_at=now + lifetime)
    )


async def run_due_jobs(resources: Resources, handlers: Mapping[str, JobHandler]) -> None:
    while job := await _claim_job(resources):
        is_finished = await _run_job(resources, job, handlers)
        async with resources.engine.begin() as connection:
            if is_finished:
                await connection.execute(delete(Job).where(Job.id == job.id))
            else:
                delay_sec = RETRY_DELAYS_SEC[min(job.attempt_count, len(RETRY_DELAYS_SEC)) - 1]
                due_at = get_current_time() + timedelta(seconds=delay_sec)
                await connection.execute(update(Job).where(Job.id == job.id).values(due_at=due_at))


async def _claim_job(resources: Resources) -> Job | None:
    now = get_current_time()
    async with resources.create_session.begin() as session:
        job = await session.scalar(
            select(Job)
            .where(Job.due_at <= now)
            .order_by(Job.is_urgent.desc(), Job.id)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if job is not None:
            job.attempt_count += 1
            job.due_at = now + LEASE_DURATION
        return job


async def _run_job(resources: Resources, job: Job, handlers: Mapping[str, JobHandler]) -> bool:
    """Return whether the job is finished, by success or by expiry."""
    if job.expires_at <= get_current_time():
        logger.error(
            "Job %d (%s) expired after %d attempts", job.id, job.kind, job.attempt_count - 1
        )
        return True
    try:
        await handlers[job.kind](resources, job.payload)
    except Exception:
        logger.exception("Job %d (%s) failed on attempt %d", job.id, job.kind, job.attempt_count)
        return False
    return True
