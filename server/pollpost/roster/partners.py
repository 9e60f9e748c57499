"""A partnership lasts until either observer is moved, disabled or given another partner."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from pollpost.roster.models import Observer, ObserverStatus

# The `partner_code` of an observer who is exempt from automatic pairing.
NO_PARTNER = "none"


def end_partnerships(observers: Iterable[Observer], observer_ids: set[UUID]) -> None:
    for observer in observers:
        if observer.id in observer_ids or observer.partner_observer_id in observer_ids:
            observer.partner_observer_id = None


def pair_observers(observers: Iterable[Observer]) -> None:
    """Pair the observers of each station where exactly two lack a partner.

    `observers` must hold every observer of their stations.
    """
    unpaired_by_station: dict[UUID, list[Observer]] = defaultdict(list)
    for observer in observers:
        is_available = observer.status is ObserverStatus.ACTIVE and not observer.works_alone
        if is_available and observer.partner_observer_id is None:
            unpaired_by_station[observer.station_id].append(observer)

    for unpaired in unpaired_by_station.values():
        if len(unpaired) == 2:
            first, second = unpaired
            first.partner_observer_id, second.partner_observer_id = second.id, first.id
