import json
from pathlib import Path
from typing import Any

SEED_DIRECTORY = Path(__file__).parent


def read_seed_file(name: str) -> Any:
    return json.loads((SEED_DIRECTORY / name).read_bytes())
