import hashlib
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.errors import InvalidInputError
from pollpost.packages import schemas
from pollpost.packages.models import PackageReceipt
from pollpost.roster.models import Observer


def build_package_state(package_code: str, receipt: PackageReceipt | None) -> schemas.PackageState:
    return schemas.PackageState(
        code_sha256=hashlib.sha256(package_code.encode()).hexdigest(),
        receipt=schemas.PackageReceipt.model_validate(receipt) if receipt else None,
    )


async def confirm_package(
    session: AsyncSession, observer_id: UUID, scan: schemas.PackageScan
) -> schemas.PackageReceipt:
    """A repeat scan echoes its own `id` with the first scan's time."""
    package_code = await session.scalar(
        select(Observer.package_code).where(Observer.id == observer_id)
    )
    if scan.package_code != package_code:
        raise InvalidInputError(
            "packageCode is not the observer's package code", code="wrong_package"
        )
    result = await session.execute(
        insert(PackageReceipt)
        .values(observer_id=observer_id, **scan.model_dump(by_alias=False))
        # An update that changes nothing, because DO NOTHING returns no row.
        .on_conflict_do_update(
            index_elements=[PackageReceipt.observer_id],
            set_={"scanned_at": PackageReceipt.scanned_at},
        )
        .returning(PackageReceipt.scanned_at)
    )
    await session.commit()
    return schemas.PackageReceipt(id=scan.id, scanned_at=result.scalar_one())
