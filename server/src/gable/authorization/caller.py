from dataclasses import dataclass
from uuid import UUID

from gable.models.enums import Role


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    org_id: UUID
    role: Role
    session_id: UUID
