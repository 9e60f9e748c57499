"""The Celery entry point: `celery --app pollpost.worker worker --beat`."""

from pollpost.jobs.registry import PERIODIC_TASKS
from pollpost.jobs.service import PeriodicTask
from pollpost.resources import run_with_resources
from pollpost.settings import Settings
from pollpost.task_queue import create_celery_app

settings = Settings()
app = create_celery_app(settings)


def register_task(periodic_task: PeriodicTask) -> None:
    """Register a Celery task named after the function, and its beat entry."""
    name = periodic_task.run.__name__

    @app.task(name=name)
    def run_task() -> None:
        run_with_resources(periodic_task.run, settings)

    # The expiry keeps a stopped worker from returning to a backlog of identical tasks.
    interval_sec = periodic_task.interval.total_seconds()
    app.add_periodic_task(interval_sec, run_task.s(), name=name, expires=interval_sec)


for periodic_task in PERIODIC_TASKS:
    register_task(periodic_task)
