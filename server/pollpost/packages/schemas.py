from datetime import datetime
from uuid import UUID

from pydantic import Field

from pollpost.schemas import ApiModel, Timestamp


class PackageScan(ApiModel):
    id: UUID
    package_code: str = Field(max_length=4096)
    scanned_at: Timestamp


class PackageReceipt(ApiModel):
    id: UUID
    scanned_at: datetime
    """The time of the first scan that the server received."""
    confirmed: bool = True


class PackageState(ApiModel):
    code_sha256: str
    """Lower-case hex digest of the UTF-8 package code, so that a scan can be checked offline."""
    receipt: PackageReceipt | None
