from pollpost.errors import InvalidInputError

MAX_QUOTED_VALUE_LENGTH = 60


class InvalidImportError(InvalidInputError):
    code = "invalid_import"


class ImportProblems:
    """Collects every problem of a file, so that one round of corrections is enough."""

    def __init__(self, headers: dict[str, str]) -> None:
        self._headers = headers
        self._problems: dict[tuple[int, str], str] = {}

    def add(self, row_number: int, column: str, value: str | None, message: str) -> None:
        """Keep a cell's first problem. The message shows the file's own header for `column`."""
        parts = [f"row {row_number}", f"column {self._headers.get(column, column)}"]
        if value is not None:
            parts.append(f"value {value[:MAX_QUOTED_VALUE_LENGTH]!r}")
        self._problems.setdefault((row_number, column), f"{', '.join(parts)}: {message}")

    def raise_if_any(self) -> None:
        if self._problems:
            lines = [line for _, line in sorted(self._problems.items())]
            heading = f"Nothing was imported. Problems: {len(lines)}"
            raise InvalidImportError("\n".join([heading, *lines]))
