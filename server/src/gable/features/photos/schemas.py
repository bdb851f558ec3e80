from typing import Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from gable.schemas.base import ApiModel
from gable.schemas.fields import Timestamp

PhotoSize = Literal["full", "thumbnail"]


class PhotoUploadForm(ApiModel):
    photo_id: UUID
    survey_id: UUID
    taken_at: Timestamp
    byte_count: int = Field(ge=0)
    file: UploadFile


class PhotoUploadResult(ApiModel):
    remote_key: str
