from datetime import date, datetime
from uuid import uuid4

from sqlalchemy import false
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
    # The index lets PostgreSQL read surveys in surveyor order.
    display_name: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[InsertTime]
    has_signed_in: Mapped[bool] = mapped_column(server_default=false())
    last_synced_at: Mapped[datetime | None]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    last_used_at: Mapped[InsertTime]


class SignInState(Base):
    """The current code and wrong-code counts of an address, which may belong to no user."""

    __tablename__ = "sign_in_states"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    code_issued_at: Mapped[datetime | None]
    wrong_code_count: Mapped[int] = mapped_column(server_default="0")
    locked_until: Mapped[datetime | None]
    daily_wrong_code_count: Mapped[int] = mapped_column(server_default="0")
    last_wrong_code_date: Mapped[date | None]


class UnknownAddressCodeCount(Base):
    """The number of codes requested in one hour for addresses that belong to no user."""

    __tablename__ = "unknown_address_code_counts"

    hour_start: Mapped[datetime] = mapped_column(primary_key=True)
    request_count: Mapped[int]
