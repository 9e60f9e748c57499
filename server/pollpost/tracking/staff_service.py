"""The security team's side of tracking."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, insert, literal, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.models import ObserverSession
from pollpost.clock import get_current_time
from pollpost.errors import InvalidInputError
from pollpost.events.audience import (
    build_observer_filter,
    format_audience,
    select_observer_ids,
    validate_audience,
)
from pollpost.events.publishing import commit_and_publish
from pollpost.events.schemas import TrackingChangedEvent
from pollpost.resources import Resources
from pollpost.roster.models import Observer
from pollpost.roster.queries import get_observer_by_code
from pollpost.tracking.access_log import record_access
from pollpost.tracking.models import AccessAction, LocationPoint, TrackingSession
from pollpost.tracking.points import build_latest_point_alias
from pollpost.tracking.schemas import DEFAULT_INTERVAL_SEC
from pollpost.tracking.staff_schemas import (
    TrackedObserver,
    TrackedObserverQuery,
    TrackingSwitch,
    TrackingSwitchResult,
)

DEFAULT_TRACKING_DURATION = timedelta(hours=24)
MAX_TRACKING_DURATION = timedelta(days=7)
TRACKED_OBSERVER_PAGE_SIZE = 500


async def switch_tracking(
    resources: Resources, session: AsyncSession, staff_name: str, switch: TrackingSwitch
) -> TrackingSwitchResult:
    """End the audience's current tracking and, if `switch.enabled`, start a new period."""
    observer_count = await validate_audience(session, switch.audience)
    # Serialises switches, so that an observer's periods never overlap.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("switch_tracking"))))
    now = get_current_time()
    observer_ids = select_observer_ids(switch.audience)
    await session.execute(
        update(TrackingSession)
        .where(TrackingSession.observer_id.in_(observer_ids), TrackingSession.ends_at > now)
        .values(ends_at=now),
        execution_options={"synchronize_session": False},
    )

    ends_at = None
    if switch.enabled:
        ends_at = _choose_end_time(switch.ends_at, now)
        columns = {
            "starts_at": now,
            "ends_at": ends_at,
            "interval_sec": switch.interval_sec or DEFAULT_INTERVAL_SEC,
            "started_by": staff_name,
        }
        rows = observer_ids.add_columns(*map(literal, columns.values()))
        await session.execute(insert(TrackingSession).from_select(["observer_id", *columns], rows))

    event = TrackingChangedEvent(enabled=switch.enabled)
    await commit_and_publish(resources, session, event, switch.audience)
    return TrackingSwitchResult(observer_count=observer_count, ends_at=ends_at)


async def list_tracked_observers(
    session: AsyncSession, staff_name: str, query: TrackedObserverQuery
) -> list[TrackedObserver]:
    """One page, by observer code."""
    await validate_audience(session, query)
    await record_access(session, staff_name, AccessAction.LIST_LOCATIONS, format_audience(query))
    last_point = build_latest_point_alias(LocationPoint.observer_id == Observer.id)
    rows = await session.execute(
        select(
            Observer,
            TrackingSession.ends_at,
            _select_tracking_mode(),
            last_point,
        )
        .select_from(Observer)
        .join(TrackingSession)
        .outerjoin(last_point, true())
        .where(build_observer_filter(query), TrackingSession.ends_at > get_current_time())
        .where(Observer.observer_code > (query.after_code or ""))
        .order_by(Observer.observer_code)
        .limit(TRACKED_OBSERVER_PAGE_SIZE)
    )
    return [
        TrackedObserver(observer=observer, ends_at=ends_at, tracking_mode=mode, last_point=point)
        for observer, ends_at, mode, point in rows
    ]


async def list_observer_points(
    session: AsyncSession, staff_name: str, observer_code: str
) -> Sequence[LocationPoint]:
    """Oldest first."""
    observer = await get_observer_by_code(session, observer_code)
    await record_access(
        session, staff_name, AccessAction.READ_LOCATION_HISTORY, observer.observer_code
    )
    statement = select(LocationPoint).filter_by(observer_id=observer.id)
    return (await session.scalars(statement.order_by(LocationPoint.captured_at))).all()


def _choose_end_time(requested_time: datetime | None, now: datetime) -> datetime:
    if requested_time is None:
        return now + DEFAULT_TRACKING_DURATION
    if not now < requested_time <= now + MAX_TRACKING_DURATION:
        raise InvalidInputError(
            f"endsAt {requested_time.isoformat()} must be within the next "
            f"{MAX_TRACKING_DURATION.days} days"
        )
    return requested_time


def _select_tracking_mode() -> ColumnElement[str | None]:
    return (
        select(ObserverSession.tracking_mode)
        .where(ObserverSession.observer_id == Observer.id)
        .order_by(ObserverSession.device_updated_at.desc().nulls_last())
        .limit(1)
        .scalar_subquery()
    )
