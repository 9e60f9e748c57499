"""Changes to accounts outside an import."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.models import PasswordResetToken
from pollpost.auth.sessions import replace_password, revoke_sessions
from pollpost.errors import ConflictError, InvalidInputError
from pollpost.events.audience import Audience, build_observer_filter, validate_audience
from pollpost.events.publishing import commit_and_publish
from pollpost.events.schemas import ContentChangedEvent
from pollpost.progress import ProgressCallback, ignore_progress
from pollpost.resources import Resources
from pollpost.roster.credentials import (
    CredentialsCallback,
    build_observer,
    generate_observer_code,
    ignore_credentials,
    issue_passwords,
)
from pollpost.roster.models import Observer, ObserverStatus
from pollpost.roster.partners import end_partnerships, pair_observers
from pollpost.roster.phones import get_phone_region, normalize_phone
from pollpost.roster.queries import get_observer_by_code, lock_roster, match_any
from pollpost.roster.shifts import move_shifts
from pollpost.roster.staff_schemas import Credentials, ObserverCreate, StationReference
from pollpost.roster.stations import load_municipality_index


async def create_observer(resources: Resources, request: ObserverCreate) -> Credentials:
    try:
        phone = normalize_phone(request.phone, get_phone_region(resources.settings.team_phone))
    except ValueError as error:
        raise InvalidInputError(f"phone {request.phone!r} {error}") from error

    async with resources.create_session() as session:
        await lock_roster(session)
        await _refuse_existing_observer(session, request, phone)
        observer = build_observer(
            request.observer_code or await _generate_unused_code(session),
            await _get_station_id(session, request.station),
            package_code=None,
        )
        observer.full_name, observer.phone, observer.email = request.full_name, phone, request.email
        [credentials] = await issue_passwords([observer])
        session.add(observer)
        await _update_partners_and_commit(resources, session, observer, {observer.station_id})
    return credentials


async def set_observer_status(
    resources: Resources, observer_code: str, status: ObserverStatus
) -> Observer:
    async with resources.create_session() as session:
        await lock_roster(session)
        observer = await get_observer_by_code(session, observer_code)
        if observer.status is not status:
            # A disabled account keeps its sessions, so that the phone is told "disabled". They
            # must not work again afterwards: the phone may be in someone else's hands.
            if status is ObserverStatus.ACTIVE:
                await revoke_sessions(session, observer.id)
            observer.status = status
            await _update_partners_and_commit(resources, session, observer, {observer.station_id})
    return observer


async def reassign_observer(
    resources: Resources, observer_code: str, station: StationReference
) -> Observer:
    async with resources.create_session() as session:
        await lock_roster(session)
        observer = await get_observer_by_code(session, observer_code)
        old_station_id = observer.station_id
        observer.station_id = await _get_station_id(session, station)
        if observer.station_id != old_station_id:
            await move_shifts(session, [observer.id])
            station_ids = {old_station_id, observer.station_id}
            await _update_partners_and_commit(resources, session, observer, station_ids)
    return observer


async def reset_password(resources: Resources, observer_code: str) -> Credentials:
    """Also signs the observer out on every phone."""
    async with resources.create_session.begin() as session:
        observer = await get_observer_by_code(session, observer_code)
        [credentials] = await issue_passwords([observer])
        await replace_password(session, observer.id, observer.password_hash)
    return credentials


async def reissue_credentials(
    resources: Resources,
    audience: Audience,
    save_credentials: CredentialsCallback = ignore_credentials,
    report_progress: ProgressCallback = ignore_progress,
) -> list[Credentials]:
    """Give a new password to the audience's active observers who have never signed in."""
    async with resources.create_session.begin() as session:
        await validate_audience(session, audience)
        is_eligible = and_(
            build_observer_filter(audience),
            Observer.status == ObserverStatus.ACTIVE,
            Observer.last_signed_in_at.is_(None),
        )
        result = await session.scalars(
            select(Observer).where(is_eligible).order_by(Observer.full_name)
        )
        observers = result.all()
        # Detached, so that a new hash is stored only for those who are added back below.
        session.expunge_all()
        credentials = await issue_passwords(observers, report_progress)

        # Hashing can take a minute, and whoever signed in meanwhile keeps their password.
        eligible_ids = set(
            await session.scalars(
                select(Observer.id).where(is_eligible).with_for_update(key_share=True, of=Observer)
            )
        )
        session.add_all(observer for observer in observers if observer.id in eligible_ids)
        await session.execute(
            delete(PasswordResetToken).where(
                match_any(PasswordResetToken.observer_id, eligible_ids)
            )
        )
        await session.flush()
        credentials = [item for item in credentials if item.observer_id in eligible_ids]
        save_credentials(credentials)
    return credentials


async def _generate_unused_code(session: AsyncSession) -> str:
    tried_codes: set[str] = set()
    while True:
        code = generate_observer_code(tried_codes)
        if not await session.scalar(select(Observer.id).where(Observer.observer_code == code)):
            return code


async def _get_station_id(session: AsyncSession, station: StationReference) -> UUID:
    index = await load_municipality_index(session, station.municipality)
    return index.get_station(station.region, station.municipality, station.number).id


async def _refuse_existing_observer(
    session: AsyncSession, request: ObserverCreate, phone: str
) -> None:
    conditions: dict[str, ColumnElement[bool]] = {
        "fullName and phone": (Observer.full_name == request.full_name) & (Observer.phone == phone)
    }
    if request.email:
        conditions["email"] = Observer.email == request.email
    if request.observer_code:
        conditions["observerCode"] = Observer.observer_code == request.observer_code
    for description, condition in conditions.items():
        if code := await session.scalar(select(Observer.observer_code).where(condition)):
            raise ConflictError(f"Observer {code} already has this {description}")


async def _update_partners_and_commit(
    resources: Resources, session: AsyncSession, observer: Observer, station_ids: set[UUID]
) -> None:
    result = await session.scalars(
        select(Observer).where(
            or_(Observer.station_id.in_(station_ids), Observer.partner_observer_id == observer.id)
        )
    )
    affected_observers = result.all()
    end_partnerships(affected_observers, {observer.id})
    pair_observers(other for other in affected_observers if other.station_id in station_ids)
    audience = Audience(observer_codes=[other.observer_code for other in affected_observers])
    await commit_and_publish(resources, session, ContentChangedEvent(), audience)
