"""Runs CPU-heavy staff operations outside the API process, which must stay free for alarms.

A thread would not do: it shares the GIL, the garbage collector's pauses and the memory.
"""

import asyncio
import multiprocessing
from collections.abc import Awaitable, Callable
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from functools import partial
from typing import TypeVar, TypeVarTuple

from pollpost.resources import Resources, run_with_resources
from pollpost.settings import Settings

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

MAX_PROCESS_COUNT = 2

# The fork server starts on first use and imports the code once, so later children start quickly.
_context = multiprocessing.get_context("forkserver")
_context.set_forkserver_preload(["pollpost.routes", "clevercsv", "openpyxl"])

# Starting a process blocks, so a thread starts and awaits each one.
_supervisors = ThreadPoolExecutor(MAX_PROCESS_COUNT, thread_name_prefix="child-process")


async def run_in_child_process(
    operation: Callable[[Resources, *Arguments], Awaitable[Result]],
    settings: Settings,
    *arguments: *Arguments,
) -> Result:
    """Call `operation` with the child's own resources. Arguments, result and error are pickled."""
    run_operation = partial(run_with_resources, operation, settings, *arguments)

    def supervise_process() -> Result:
        with ProcessPoolExecutor(max_workers=1, mp_context=_context) as executor:
            return executor.submit(run_operation).result()

    return await asyncio.wrap_future(_supervisors.submit(supervise_process))
