from collections.abc import Iterator
from contextlib import contextmanager

from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress, TaskID

from pollpost.progress import ProgressCallback


@contextmanager
def show_progress() -> Iterator[ProgressCallback]:
    """Yield a callback that draws a bar for each stage on standard error."""
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    task_ids: dict[str, TaskID] = {}
    with Progress(*columns, console=Console(stderr=True)) as progress:

        def report_progress(stage: str, completed_count: int, total_count: int) -> None:
            if stage not in task_ids:
                task_ids[stage] = progress.add_task(stage, total=total_count)
            progress.update(task_ids[stage], completed=completed_count)

        yield report_progress
