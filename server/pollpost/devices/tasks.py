from pollpost.jobs.service import JobHandler

JOB_HANDLERS: dict[str, JobHandler] = {}
