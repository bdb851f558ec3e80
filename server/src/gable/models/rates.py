from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import Base, InsertTime, OrganisationId, Pence, PrimaryKey


class RateSet(Base):
    __tablename__ = "rate_sets"
    __table_args__ = (
        Index("uq_rate_sets_active", "org_id", unique=True, postgresql_where=text("active")),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationId]
    name: Mapped[str]
    imported_at: Mapped[InsertTime]
    # The first activation. A set that has one is never changed or deleted.
    activated_at: Mapped[datetime | None]
    active: Mapped[bool] = mapped_column(default=False)
    item_count: Mapped[int]


class RateItem(Base):
    __tablename__ = "rate_items"
    __table_args__ = (UniqueConstraint("rate_set_id", "code"),)

    id: Mapped[PrimaryKey]
    rate_set_id: Mapped[UUID] = mapped_column(ForeignKey("rate_sets.id", ondelete="CASCADE"))
    code: Mapped[str]
    description: Mapped[str]
    unit: Mapped[str]
    rate_pence: Mapped[Pence]
