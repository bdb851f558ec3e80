from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import Base, InsertTime, OrganisationId, PrimaryKey, SurveyId


class HazardCaseKind(StrEnum):
    EMERGENCY = auto()
    SIGNIFICANT = auto()
    SEVERE_DAMP = auto()


class HazardCase(Base):
    """A closed case never changes. If its finding is escalated, a new case opens."""

    __tablename__ = "hazard_cases"
    __table_args__ = (
        Index(
            "uq_hazard_cases_open",
            "survey_id",
            "hazard_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index(None, "org_id", "closed_at"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationId]
    survey_id: Mapped[SurveyId]
    # NULL for the one case that a survey's severe rooms share.
    hazard_id: Mapped[UUID | None] = mapped_column(ForeignKey("hazards.id"))
    # Every room that was rated severe while the case was open.
    damp_finding_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    # The most serious kind that the finding has had. A downgrade does not change it.
    kind: Mapped[HazardCaseKind]

    # The time from which the first targets count.
    found_at: Mapped[datetime]
    opened_at: Mapped[InsertTime]
    # The latest escalation after the case opened.
    escalated_at: Mapped[datetime | None]
    make_safe_due_at: Mapped[datetime | None]
    tenant_summary_due_date: Mapped[date]
    safety_work_due_date: Mapped[date | None]

    summary_sent_at: Mapped[datetime | None]
    made_safe_at: Mapped[datetime | None]
    preventative_work_begun_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    closed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    closing_note: Mapped[str | None]
