"""Decides which stored account each row is. A wrong match would hand over someone's password."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from pollpost.imports.observer_rows import ObserverRow
from pollpost.imports.rows import ParsedFile
from pollpost.roster.models import Observer
from pollpost.roster.stations import normalize_name


class Identity(NamedTuple):
    name: str
    phone: str
    email: str | None
    station_id: UUID | None


# A row without a code is a stored observer if both values of a pair agree. Strongest first.
IDENTIFYING_PAIRS = [
    ("name", "email"),
    ("name", "phone"),
    ("phone", "email"),
    ("name", "station_id"),
]


def match_observers(
    parsed: ParsedFile[ObserverRow], station_ids: dict[int, UUID], observers: Sequence[Observer]
) -> dict[int, Observer]:
    """Return the stored observer by row number. Every other row is a new account."""
    by_code = {observer.observer_code: observer for observer in observers}
    matches = {
        row_number: by_code[row.observer_code]
        for row_number, row in parsed.rows.items()
        if row.observer_code in by_code
    }
    for pair in IDENTIFYING_PAIRS:
        matches |= _match_by_pair(parsed, station_ids, observers, matches, pair)
    _check_new_rows(parsed, _list_unmatched(observers, matches), matches)
    _check_unique_values(parsed, observers, matches)
    return matches


def check_namesakes(
    parsed: ParsedFile[ObserverRow], observers: Sequence[Observer], matches: dict[int, Observer]
) -> None:
    """A known name with another phone and station is either a namesake or the same person."""
    codes_by_name = defaultdict(list)
    for observer in _list_unmatched(observers, matches):
        codes_by_name[normalize_name(observer.full_name)].append(observer.observer_code)
    for row_number, row in parsed.rows.items():
        codes = codes_by_name.get(normalize_name(row.full_name))
        if codes and row_number not in matches and row.observer_code is None:
            parsed.problems.add(
                row_number,
                "full_name",
                row.full_name,
                f"is also the name of observer {' and '.join(sorted(codes))}; give that "
                "observer_code if this is the same person, or else pass --allow-namesakes",
            )


def _list_unmatched(observers: Sequence[Observer], matches: dict[int, Observer]) -> list[Observer]:
    matched_observers = set(matches.values())
    return [observer for observer in observers if observer not in matched_observers]


def _get_pair_values(
    person: Observer | ObserverRow, station_id: UUID | None, pair: tuple[str, str]
) -> tuple[object, ...]:
    identity = Identity(normalize_name(person.full_name), person.phone, person.email, station_id)
    return tuple(getattr(identity, name) for name in pair)


def _match_by_pair(
    parsed: ParsedFile[ObserverRow],
    station_ids: dict[int, UUID],
    observers: Sequence[Observer],
    matches: dict[int, Observer],
    pair: tuple[str, str],
) -> dict[int, Observer]:
    candidates = defaultdict(list)
    for observer in _list_unmatched(observers, matches):
        candidates[_get_pair_values(observer, observer.station_id, pair)].append(observer)
    row_numbers = defaultdict(list)
    for row_number, row in parsed.rows.items():
        if row_number not in matches and row.observer_code is None:
            row_numbers[_get_pair_values(row, station_ids.get(row_number), pair)].append(row_number)

    new_matches = {}
    for values, numbers in row_numbers.items():
        if None in values or values not in candidates:
            continue
        if len(numbers) == len(candidates[values]) == 1:
            new_matches[numbers[0]] = candidates[values][0]
            continue
        codes = " or ".join(sorted(observer.observer_code for observer in candidates[values]))
        for row_number in numbers:
            parsed.problems.add(
                row_number,
                "full_name",
                parsed.rows[row_number].full_name,
                f"could be observer {codes}, who shares the name with another; give observer_code",
            )
    return new_matches


def _check_new_rows(
    parsed: ParsedFile[ObserverRow], unmatched: list[Observer], matches: dict[int, Observer]
) -> None:
    """A known phone under another name is either a corrected name or another person."""
    by_phone = {observer.phone: observer for observer in unmatched}
    for row_number, row in parsed.rows.items():
        owner = by_phone.get(row.phone)
        if row_number in matches or owner is None:
            continue
        is_same_name = normalize_name(owner.full_name) == normalize_name(row.full_name)
        if row.observer_code is None or is_same_name:
            parsed.problems.add(
                row_number,
                "phone",
                row.phone,
                f"belongs to {owner.full_name!r}; set observer_code to {owner.observer_code} if "
                "this is that person, or to an unused code if two people share the phone",
            )


def _check_unique_values(
    parsed: ParsedFile[ObserverRow], observers: Sequence[Observer], matches: dict[int, Observer]
) -> None:
    for column in ("email", "package_code"):
        owners = {getattr(observer, column): observer for observer in observers}
        for row_number, row in parsed.rows.items():
            value = getattr(row, column)
            if (
                value is not None
                and value in owners
                and owners[value] is not matches.get(row_number)
            ):
                parsed.problems.add(
                    row_number,
                    column,
                    value,
                    f"belongs to observer {owners[value].observer_code}; "
                    "give that observer_code if this is the same person, or correct the value",
                )
    for row_number, observer in matches.items():
        package_code = parsed.rows[row_number].package_code
        if package_code not in (None, observer.package_code):
            parsed.problems.add(
                row_number,
                "package_code",
                package_code,
                "differs from the stored code, which may already be printed; empty the cell",
            )
