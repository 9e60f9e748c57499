"""Everything that the worker runs."""

import asyncio
from datetime import timedelta

from pollpost.auth import tasks as auth_tasks
from pollpost.devices import tasks as device_tasks
from pollpost.jobs import service
from pollpost.jobs.service import JobHandler, PeriodicTask
from pollpost.resources import Resources
from pollpost.tracking import tasks as tracking_tasks

JOB_HANDLERS: dict[str, JobHandler] = auth_tasks.JOB_HANDLERS | device_tasks.JOB_HANDLERS


async def run_due_jobs(resources: Resources) -> None:
    await service.run_due_jobs(resources, JOB_HANDLERS)


async def delete_abandoned_media(resources: Resources) -> None:
    await asyncio.to_thread(resources.media.delete_abandoned_files)


PERIODIC_TASKS = [
    PeriodicTask(run_due_jobs, timedelta(seconds=5)),
    PeriodicTask(delete_abandoned_media, timedelta(hours=1)),
    *auth_tasks.PERIODIC_TASKS,
    *tracking_tasks.PERIODIC_TASKS,
]
