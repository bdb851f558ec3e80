from typing import Literal

from gable.models.enums import Role
from gable.schemas.base import ApiModel
from gable.schemas.fields import EmailAddress, RequiredShortText, ShortText
from gable.schemas.pagination import PageQuery, SortDirection
from gable.schemas.users import UserProfile


class UserQuery(PageQuery):
    search: ShortText = ""
    role: Role | None = None
    active: bool | None = None
    sort: Literal["name", "role", "openSurveyCount", "lastSyncedAt"] = "name"
    direction: SortDirection = "asc"


class UserInvitation(ApiModel):
    email: EmailAddress
    display_name: RequiredShortText
    role: Role


class UserUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    email: EmailAddress | None = None
    display_name: RequiredShortText | None = None
    role: Role | None = None
    active: bool | None = None


class UserSummary(UserProfile):
    has_signed_in: bool
    open_survey_count: int
