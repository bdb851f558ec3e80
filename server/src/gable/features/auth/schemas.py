from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from gable.schemas.base import ApiModel
from gable.schemas.fields import EmailAddress
from gable.schemas.users import UserProfile


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(CodeRequest):
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    session_transport: Literal["token", "cookie"] = "token"


class OrganisationProfile(ApiModel):
    id: UUID
    name: str
    created_at: datetime


class CurrentSession(ApiModel):
    user: UserProfile
    organisation: OrganisationProfile


class NewSession(CurrentSession):
    token: str | None
