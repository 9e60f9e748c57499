"""Generates the codes and passwords of accounts."""

import asyncio
import os
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

from pollpost.auth.passwords import generate_code, generate_password, hash_generated_password
from pollpost.progress import ProgressCallback, ignore_progress
from pollpost.roster.fields import OBSERVER_CODE_LENGTH
from pollpost.roster.models import Observer, ObserverStatus
from pollpost.roster.staff_schemas import Credentials

PACKAGE_CODE_LENGTH = 16  # 80 bits, which the smallest QR code holds

CredentialsCallback = Callable[[Sequence[Credentials]], None]
"""Called before the commit, so that an account never exists without its saved password."""


def ignore_credentials(_credentials: Sequence[Credentials]) -> None:
    """The callback of callers that use the returned credentials."""


def generate_observer_code(used_codes: set[str]) -> str:
    """Return a code that is not in `used_codes`, and add it to them."""
    while (code := generate_code(OBSERVER_CODE_LENGTH)) in used_codes:
        continue
    used_codes.add(code)
    return code


def build_observer(observer_code: str, station_id: UUID, package_code: str | None) -> Observer:
    """The caller sets the name and the phone, and calls `issue_passwords`."""
    return Observer(
        id=uuid4(),
        observer_code=observer_code,
        station_id=station_id,
        package_code=package_code or generate_code(PACKAGE_CODE_LENGTH),
        status=ObserverStatus.ACTIVE,
        works_alone=False,
    )


async def issue_passwords(
    observers: Sequence[Observer], report_progress: ProgressCallback = ignore_progress
) -> list[Credentials]:
    """Set a new `password_hash` on each observer."""
    passwords = [generate_password() for _ in observers]
    password_hashes = await asyncio.to_thread(_hash_passwords, passwords, report_progress)
    credentials = []
    for observer, password, password_hash in zip(
        observers, passwords, password_hashes, strict=True
    ):
        observer.password_hash = password_hash
        credentials.append(
            Credentials(
                observer_id=observer.id,
                full_name=observer.full_name,
                observer_code=observer.observer_code,
                password=password,
                package_code=observer.package_code,
            )
        )
    return credentials


def _hash_passwords(passwords: list[str], report_progress: ProgressCallback) -> list[str]:
    password_hashes = []
    # bcrypt releases the GIL, so threads use every core.
    with ThreadPoolExecutor(max_workers=os.cpu_count()) as executor:
        for password_hash in executor.map(hash_generated_password, passwords):
            password_hashes.append(password_hash)
            report_progress("Issuing passwords", len(password_hashes), len(passwords))
    return password_hashes
