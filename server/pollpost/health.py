from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pollpost.dependencies import AppResources
from pollpost.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def get_health(resources: AppResources) -> Health:
    """200 while the database responds, otherwise 503. No observer request needs Redis."""
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
