from datetime import datetime
from uuid import uuid4

from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import Base, InsertTime, OrganisationId, PrimaryKey, UserId
from gable.models.enums import Role


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    created_at: Mapped[InsertTime]


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationId] = mapped_column(index=True)
    auth_id: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[InsertTime]
    last_synced_at: Mapped[datetime | None]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    last_used_at: Mapped[InsertTime]
