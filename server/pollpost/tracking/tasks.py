from pollpost.jobs.service import PeriodicTask

PERIODIC_TASKS: list[PeriodicTask] = []
