"""Push jobs. Each sends one event to a batch of sessions."""

import logging
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.auth.models import ObserverSession
from pollpost.auth.sessions import build_valid_session_filter
from pollpost.clock import get_current_time
from pollpost.devices.gateway import MAX_TOKENS_PER_NOTIFICATION, Recipients, send_push
from pollpost.devices.schemas import DevicePlatform
from pollpost.devices.service import remove_push_tokens
from pollpost.errors import UnavailableError
from pollpost.events.schemas import LocationRequestEvent, PushedEvent, SosResolvedEvent
from pollpost.jobs.service import add_job
from pollpost.resources import Resources
from pollpost.roster.models import Observer

logger = logging.getLogger(__name__)

PUSH_JOB_KIND = "push"
PUSH_LIFETIME = timedelta(hours=6)


class PushBatch(BaseModel):
    """Names sessions rather than tokens, so that a phone that signs out meanwhile is skipped."""

    event: PushedEvent = Field(discriminator="type")
    session_ids: list[str]
    expires_at: datetime


def add_push_jobs(session: AsyncSession, event: PushedEvent, session_ids: list[str]) -> None:
    """The caller commits."""
    expires_at = get_current_time() + PUSH_LIFETIME
    for start_index in range(0, len(session_ids), MAX_TOKENS_PER_NOTIFICATION):
        batch_ids = session_ids[start_index : start_index + MAX_TOKENS_PER_NOTIFICATION]
        _add_batch(session, PushBatch(event=event, session_ids=batch_ids, expires_at=expires_at))


async def run_push_job(resources: Resources, payload: dict[str, Any]) -> None:
    batch = PushBatch.model_validate(payload)
    devices = await _list_devices(resources, batch.session_ids)
    if not devices or resources.settings.push_gateway_url is None:
        return

    groups = _group_devices(devices)
    failures = await send_push(resources.settings, batch.event, groups, batch.expires_at)
    invalid_tokens = {failure.token for failure in failures if failure.is_token_invalid}
    retry_tokens = {failure.token for failure in failures} - invalid_tokens
    # A transport error quotes the APNs URL, which ends with the token.
    errors = sorted({failure.error.replace(failure.token, "<token>") for failure in failures})
    if len(retry_tokens) == len(devices):
        raise UnavailableError(f"The push provider refused all {len(devices)} tokens: {errors}")
    if not failures:
        return

    logger.warning("The push provider refused %d tokens: %s", len(failures), errors)
    async with resources.create_session.begin() as session:
        await remove_push_tokens(session, invalid_tokens)
        # A smaller job, so that the phones that received the push do not receive it again.
        if retry_ids := [str(device.id) for device in devices if device.push_token in retry_tokens]:
            _add_batch(session, batch.model_copy(update={"session_ids": retry_ids}))


def _add_batch(session: AsyncSession, batch: PushBatch) -> None:
    add_job(
        session,
        PUSH_JOB_KIND,
        batch.model_dump(mode="json"),
        lifetime=batch.expires_at - get_current_time(),
        is_urgent=isinstance(batch.event, LocationRequestEvent | SosResolvedEvent),
    )


async def _list_devices(resources: Resources, session_ids: list[str]) -> Sequence[ObserverSession]:
    async with resources.create_session() as session:
        devices = await session.scalars(
            select(ObserverSession)
            .join(Observer)
            .where(ObserverSession.id.in_(map(UUID, session_ids)))
            .where(ObserverSession.push_token.is_not(None), build_valid_session_filter())
        )
        return devices.all()


def _group_devices(devices: Sequence[ObserverSession]) -> list[Recipients]:
    tokens_by_group = defaultdict(list)
    for device in devices:
        if device.push_token and device.platform and device.language:
            tokens_by_group[device.platform, device.language].append(device.push_token)
    return [
        Recipients(DevicePlatform(platform), language, tokens)
        for (platform, language), tokens in tokens_by_group.items()
    ]
