from uuid import UUID

from fastapi import UploadFile

from pollpost.reports.definition import Identifier
from pollpost.schemas import ApiModel, Timestamp


class PhotoUpload(ApiModel):
    id: UUID
    field_id: Identifier
    taken_at: Timestamp
    file: UploadFile


class PhotoReceipt(ApiModel):
    id: UUID
    sha256: str
