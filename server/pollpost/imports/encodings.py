"""Decodes a CSV file. A code page is never guessed: most bytes are a letter in several of them."""

import codecs
import re
from collections.abc import Iterable

import webencodings

from pollpost.imports.errors import InvalidImportError

MAX_SAMPLE_WORD_COUNT = 8
# What Excel saves as "CSV" on Windows and, in older versions, on a Mac.
CODE_PAGES = {
    "cp1252": "Western European",
    "cp1250": "Central European",
    "cp1251": "Cyrillic",
    "cp1253": "Greek",
    "cp1254": "Turkish",
    "cp1255": "Hebrew",
    "cp1256": "Arabic",
    "cp1257": "Baltic",
    "mac-roman": "Mac",
}


def decode_text(file_name: str, content: bytes, encoding: str | None) -> tuple[str, str]:
    """Return the text and its encoding: `encoding`, else the byte order mark's, else UTF-8."""
    try:
        if encoding:
            return _decode_as(file_name, content, encoding), encoding
        text, used_encoding = webencodings.decode(content, "utf-8", errors="strict")
    except LookupError as error:
        raise InvalidImportError(f"--encoding {encoding!r} is not a text encoding.") from error
    except UnicodeError as error:
        lines = [
            f"{file_name} is not {encoding or 'UTF-8'} text, so nothing was imported.",
            'Save it as "CSV UTF-8" or .xlsx, or pass the --encoding that spells it correctly:',
            *_describe_readings(content),
        ]
        raise InvalidImportError("\n".join(lines)) from error
    return text, used_encoding.name


def find_sample_words(cells: Iterable[str]) -> list[str]:
    """A word for each character outside ASCII, by which a person can check the encoding."""
    words_by_character = {
        character: word
        for cell in cells
        if not cell.isascii()
        for word in re.split(r"[ \r\n]", cell)
        for character in word
        if not character.isascii()
    }
    return list(dict.fromkeys(words_by_character.values()))[:MAX_SAMPLE_WORD_COUNT]


def _decode_as(file_name: str, content: bytes, encoding: str) -> str:
    """A code page decodes a UTF-8 file too, into wrong letters, so that mistake is refused."""
    is_utf8 = not content.isascii() and _is_decodable(content, "utf-8")
    if is_utf8 and not codecs.lookup(encoding).name.startswith("utf-8"):
        raise InvalidImportError(
            f"{file_name} is valid UTF-8, which --encoding {encoding} would misspell. "
            f"Omit the option or, if the file really is {encoding}, save it as .xlsx."
        )
    return content.decode(encoding).removeprefix("\ufeff")


def _is_decodable(content: bytes, encoding: str) -> bool:
    return "\ufffd" not in content.decode(encoding, errors="replace")


def _describe_readings(content: bytes) -> list[str]:
    """One line for each code page that has every byte of `content`."""
    # Latin-1 maps each byte to one character, so the same words are sampled for every code page.
    words = dict.fromkeys(re.findall(r'[^\x00-\x20,;|"]+', content.decode("latin-1")))
    sample = " ".join(find_sample_words(words)).encode("latin-1")
    return [
        f"  --encoding {code_page} ({name}): {sample.decode(code_page)}"
        for code_page, name in CODE_PAGES.items()
        if _is_decodable(content, code_page)
    ]
