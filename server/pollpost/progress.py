"""How a long operation tells its caller how far it is."""

from collections.abc import Callable

ProgressCallback = Callable[[str, int, int], None]
"""Takes the stage's name, its completed count and its total count."""


def ignore_progress(_stage: str, _completed_count: int, _total_count: int) -> None:
    """The callback of callers that show no progress."""
