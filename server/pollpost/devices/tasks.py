from pollpost.devices.push import PUSH_JOB_KIND, run_push_job
from pollpost.jobs.service import JobHandler

JOB_HANDLERS: dict[str, JobHandler] = {PUSH_JOB_KIND: run_push_job}
