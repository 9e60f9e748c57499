"""The text of the reset mail and page, one file a language in `locales/`."""

import tomllib
from functools import cache
from pathlib import Path

DEFAULT_LANGUAGE = "en"
LOCALE_PATHS = {path.stem: path for path in (Path(__file__).parent / "locales").glob("*.toml")}


def select_language(language_tag: str | None) -> str:
    language = (language_tag or "").partition("-")[0].lower()
    return language if language in LOCALE_PATHS else DEFAULT_LANGUAGE


@cache
def load_texts(language: str) -> dict[str, str]:
    return tomllib.loads(LOCALE_PATHS[language].read_text(encoding="utf-8"))
