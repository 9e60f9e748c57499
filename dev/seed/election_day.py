"""A believable election day, relative to the current time. Safe to run again."""

from datetime import datetime, timedelta
from uuid import NAMESPACE_OID, uuid5

from sqlalchemy.dialects.postgresql import insert

from pollpost.auth.models import StaffKey
from pollpost.auth.tokens import hash_secret
from pollpost.clock import get_current_time
from pollpost.messages.models import Message
from pollpost.messages.sending import send_message
from pollpost.messages.staff_schemas import MessageCreate
from pollpost.resources import Resources
from pollpost.roster.queries import get_observer_by_code
from pollpost.training.publishing import publish_lessons_file
from seed.files import SEED_DIRECTORY, read_seed_file
from seed.forms import seed_forms
from seed.roster import seed_roster


async def seed_election_day(resources: Resources) -> None:
    now = get_current_time().replace(second=0, microsecond=0)
    logins = read_seed_file("../logins.json")
    await seed_roster(resources, now)
    async with resources.create_session() as session:
        observer = await get_observer_by_code(session, logins["observers"][0]["observerCode"])
    await seed_forms(resources, observer, now)
    await publish_lessons_file(resources, SEED_DIRECTORY / "lessons.json")
    await seed_messages(resources, now)
    await seed_staff_keys(resources, logins["staffKeys"], now)


async def seed_messages(resources: Resources, now: datetime) -> None:
    for content in read_seed_file("messages.json"):
        sent_at = now - timedelta(minutes=content.pop("sentMinAgo"))
        message_id = uuid5(NAMESPACE_OID, content["title"])
        message = content | {"id": message_id, "audience": {"everyone": True}}
        await send_message(resources, MessageCreate.model_validate(message))
        async with resources.create_session.begin() as session:
            (await session.get_one(Message, message_id)).sent_at = sent_at


async def seed_staff_keys(resources: Resources, keys: dict[str, str], now: datetime) -> None:
    """The preview's panel acts as the team with these keys."""
    async with resources.create_session.begin() as session:
        for role, key in keys.items():
            await session.execute(
                insert(StaffKey)
                .values(name=f"dev-{role}", role=role, key_hash=hash_secret(key), created_at=now)
                .on_conflict_do_nothing()
            )
