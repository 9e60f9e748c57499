import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from pollpost.clock import get_current_time
from pollpost.jobs.models import Job
from pollpost.jobs.service import LEASE_DURATION, add_job, run_due_jobs


class RecordingHandler:
    def __init__(self):
        self.names = []
        self.error = None

    async def __call__(self, _resources, payload):
        self.names.append(payload["name"])
        if self.error:
            raise self.error


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def run_jobs(resources, handler):
    return lambda: run_due_jobs(resources, {"test": handler})


async def commit_job(session, name="only", **options):
    add_job(session, "test", {"name": name}, **options)
    await session.commit()


async def test_finished_job_is_deleted(session, run_jobs):
    await commit_job(session)

    await run_jobs()

    assert await session.scalar(select(Job)) is None


async def test_concurrent_workers_run_each_job_once(session, run_jobs, handler):
    for name in range(20):
        await commit_job(session, name)

    await asyncio.gather(run_jobs(), run_jobs(), run_jobs())

    assert sorted(handler.names) == list(range(20))


async def test_urgent_job_runs_before_older_ones(session, run_jobs, handler):
    await commit_job(session, "routine")
    await commit_job(session, "urgent", is_urgent=True)

    await run_jobs()

    assert handler.names == ["urgent", "routine"]


@pytest.mark.parametrize(("delay_sec", "expected_attempt_count"), [(4, 1), (5, 2)])
async def test_failed_job_is_retried_after_a_delay(
    session, run_jobs, handler, time_machine, delay_sec, expected_attempt_count
):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    await commit_job(session)
    handler.error = ConnectionError()
    await run_jobs()

    time_machine.shift(delay_sec)
    await run_jobs()

    assert len(handler.names) == expected_attempt_count


async def test_job_of_a_dead_worker_runs_again_after_its_lease(
    session, run_jobs, handler, time_machine
):
    await commit_job(session)
    handler.error = asyncio.CancelledError()
    with pytest.raises(asyncio.CancelledError):
        await run_jobs()
    handler.error = None

    time_machine.move_to(get_current_time() + LEASE_DURATION)
    await run_jobs()

    assert len(handler.names) == 2


async def test_expired_job_is_deleted_without_running(session, run_jobs, handler):
    await commit_job(session, lifetime=timedelta(0))

    await run_jobs()

    assert (handler.names, await session.scalar(select(Job))) == ([], None)
