from datetime import timedelta

from sqlalchemy import delete

from pollpost.auth.models import ObserverSession, PasswordResetToken, ThrottleCounter
from pollpost.auth.password_reset import RESET_MAIL_JOB_KIND, send_reset_mail
from pollpost.clock import get_current_time
from pollpost.jobs.service import JobHandler, PeriodicTask
from pollpost.resources import Resources


async def delete_expired_auth_rows(resources: Resources) -> None:
    now = get_current_time()
    async with resources.engine.begin() as connection:
        for model in (ObserverSession, PasswordResetToken, ThrottleCounter):
            await connection.execute(delete(model).where(model.expires_at <= now))


JOB_HANDLERS: dict[str, JobHandler] = {RESET_MAIL_JOB_KIND: send_reset_mail}
PERIODIC_TASKS = [PeriodicTask(delete_expired_auth_rows, timedelta(hours=1))]
