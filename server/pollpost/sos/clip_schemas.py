from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from pollpost.schemas import MAX_INT32, ApiModel, Timestamp
from pollpost.sos.models import ClipKind


class ClipUpload(ApiModel):
    id: UUID
    kind: ClipKind
    started_at: Timestamp
    duration_sec: float = Field(ge=0, le=MAX_INT32)
    file: UploadFile


class ClipReceipt(ApiModel):
    id: UUID
    sha256: str
