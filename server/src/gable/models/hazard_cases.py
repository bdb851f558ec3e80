from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import Base, OrganisationId, PrimaryKey, SurveyId


class HazardCase(Base):
    __tablename__ = "hazard_cases"
    __table_args__ = (
        UniqueConstraint("survey_id", "hazard_id", postgresql_nulls_not_distinct=True),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationId] = mapped_column(index=True)
    survey_id: Mapped[SurveyId]
    # NULL for the one case that a survey's severe rooms share.
    hazard_id: Mapped[UUID | None] = mapped_column(ForeignKey("hazards.id"))
    opened_at: Mapped[datetime]
    make_safe_due_at: Mapped[datetime | None]
    tenant_summary_due_date: Mapped[date]
    safety_work_due_date: Mapped[date | None]
    summary_sent_at: Mapped[datetime | None]
    made_safe_at: Mapped[datetime | None]
    preventative_work_begun_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    closing_note: Mapped[str | None]
