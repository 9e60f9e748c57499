"""Reads the JSON files that staff write by hand."""

import json
from pathlib import Path

from pollpost.errors import InvalidInputError

MAX_JSON_FILE_BYTES = 10_000_000


def read_json_file(path: Path) -> object:
    """Accepts UTF-8 and UTF-16, with or without a byte order mark."""
    if path.stat().st_size > MAX_JSON_FILE_BYTES:
        raise InvalidInputError(f"{path} exceeds {MAX_JSON_FILE_BYTES:,} bytes")
    try:
        return json.loads(path.read_bytes(), object_pairs_hook=_build_object)
    except UnicodeDecodeError as error:
        raise InvalidInputError(f"{path} is not UTF-8 ({error}); save it as UTF-8") from error
    except (ValueError, RecursionError) as error:
        raise InvalidInputError(f"{path} is not valid JSON: {error}") from error


def _build_object(pairs: list[tuple[str, object]]) -> dict[str, object]:
    """By default the last of two equal keys would silently win."""
    properties = {}
    for key, value in pairs:
        if key in properties:
            raise ValueError(f"the property {key!r} appears twice in one object")
        properties[key] = value
    return properties
