"""Applies the `partner_code` column."""

from collections.abc import Sequence
from uuid import UUID

from pollpost.imports.observer_rows import ObserverRow
from pollpost.imports.rows import ParsedFile
from pollpost.roster.models import Observer, ObserverStatus
from pollpost.roster.partners import NO_PARTNER, end_partnerships


def check_partner_codes(
    parsed: ParsedFile[ObserverRow], stored: Sequence[Observer], matches: dict[int, Observer]
) -> None:
    valid_codes = {NO_PARTNER.upper()} | {observer.observer_code for observer in stored}
    valid_codes |= {row.observer_code for row in parsed.rows.values() if row.observer_code}
    for row_number, row in parsed.rows.items():
        if row.partner_code is None:
            continue
        if row.partner_code not in valid_codes:
            message = f"no observer has this code; give an observer_code, or {NO_PARTNER!r}"
            parsed.problems.add(row_number, "partner_code", row.partner_code, message)
        elif row.partner_code == matches.get(row_number, row).observer_code:
            message = "is the observer's own code; give the partner's"
            parsed.problems.add(row_number, "partner_code", row.partner_code, message)


def check_separated_partners(
    parsed: ParsedFile[ObserverRow],
    station_ids: dict[int, UUID],
    stored: Sequence[Observer],
    matches: dict[int, Observer],
) -> None:
    """An exported roster names every partner, which is outdated once one of the two is moved."""
    by_code = {observer.observer_code: observer for observer in stored}
    new_station_ids = {
        observer: station_ids.get(row_number, observer.station_id)
        for row_number, observer in matches.items()
    }
    for row_number, observer in matches.items():
        partner = by_code.get(parsed.rows[row_number].partner_code or "")
        if partner is None or partner.id != observer.partner_observer_id:
            continue
        is_apart = new_station_ids[observer] != new_station_ids.get(partner, partner.station_id)
        if is_apart and observer.station_id == partner.station_id:
            message = "this file moves the partners to different stations; empty the cell"
            parsed.problems.add(row_number, "partner_code", partner.observer_code, message)


def apply_partner_codes(
    rows: dict[int, ObserverRow], imported: dict[int, Observer], observers: Sequence[Observer]
) -> None:
    """A named partner gets the observer in return, unless the partner's own row says otherwise."""
    by_code = {observer.observer_code: observer for observer in observers}
    partners = {
        imported[row_number]: by_code.get(row.partner_code)
        for row_number, row in rows.items()
        if row.partner_code
    }
    for observer, partner in list(partners.items()):
        if partner is not None:
            partners.setdefault(partner, observer)

    end_partnerships(observers, {observer.id for observer in partners})
    for observer, partner in partners.items():
        observer.works_alone = partner is None
        if partner is not None and ObserverStatus.DISABLED not in (observer.status, partner.status):
            observer.partner_observer_id = partner.id
