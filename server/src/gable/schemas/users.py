from datetime import datetime
from uuid import UUID

from gable.models.enums import Role
from gable.schemas.base import ApiModel


class UserProfile(ApiModel):
    id: UUID
    org_id: UUID
    email: str
    display_name: str
    role: Role
    active: bool
    created_at: datetime
    last_synced_at: datetime | None
