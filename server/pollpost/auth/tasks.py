from pollpost.jobs.service import JobHandler, PeriodicTask

JOB_HANDLERS: dict[str, JobHandler] = {}
PERIODIC_TASKS: list[PeriodicTask] = []
