"""The Celery configuration, and the producer side of the queue."""

import asyncio
import logging
from concurrent.futures import Future, ThreadPoolExecutor

from celery import Celery
from kombu.exceptions import OperationalError

from pollpost.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SEC = 1
RUN_DUE_JOBS_TASK_NAME = "run_due_jobs"


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("pollpost", broker=settings.redis_url, set_as_current=False)
    app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SEC,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return app


class JobDispatcher:
    """Asks a worker to run the due jobs now rather than at the next beat."""

    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_app(settings)
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-dispatcher")
        self._last_dispatch: Future[None] | None = None

    def dispatch(self) -> None:
        """Call after the commit that added a job. Neither blocks nor fails if Redis is down."""
        last = self._last_dispatch
        is_dispatch_queued = last is not None and not last.running() and not last.done()
        if not is_dispatch_queued:
            self._last_dispatch = self._executor.submit(self._send_task)

    async def close(self) -> None:
        await asyncio.to_thread(self._executor.shutdown)

    def _send_task(self) -> None:
        options = {"max_retries": 0, "socket_timeout": REDIS_TIMEOUT_SEC}
        try:
            with self._celery_app.connection_for_write(transport_options=options) as connection:
                self._celery_app.send_task(
                    RUN_DUE_JOBS_TASK_NAME, connection=connection, retry=False
                )
        except OperationalError as error:
            logger.warning("Redis is unavailable; jobs stay pending until the next beat: %s", error)
