from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import (
    Base,
    InsertTime,
    OrganisationId,
    Pence,
    PrimaryKey,
    PropertyId,
    SurveyId,
    UserId,
)
from gable.models.enums import RepairPriority, SurveyEventKind, SurveyStatus, SurveyType


class Survey(Base):
    __tablename__ = "surveys"
    __table_args__ = (
        Index(None, "surveyor_id", "change_sequence"),
        Index(None, "org_id", "status", "completed_at"),
        Index(None, "org_id", "status", "id"),
        Index(None, "org_id", "created_at"),
        Index(None, "surveyor_id", "created_at"),
        # Deduplication keeps this index small, and counts use an index-only scan of it.
        Index(None, "org_id", "status", "type", postgresql_where=text("cancelled_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationId]
    property_id: Mapped[PropertyId] = mapped_column(index=True)
    surveyor_id: Mapped[UserId]
    former_surveyor_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    type: Mapped[SurveyType]
    status: Mapped[SurveyStatus] = mapped_column(server_default=SurveyStatus.ASSIGNED.value)
    version: Mapped[int] = mapped_column(server_default="1")
    # A key of reference_data.elements.ELEMENT_LISTS.
    element_list_name: Mapped[str]
    due_date: Mapped[date | None]
    instructions: Mapped[str] = mapped_column(server_default="")
    return_comment: Mapped[str | None]
    rate_set_id: Mapped[UUID | None] = mapped_column(ForeignKey("rate_sets.id"))

    created_at: Mapped[InsertTime]
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    approved_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    updated_at: Mapped[InsertTime]
    change_sequence: Mapped[int] = mapped_column(BigInteger, server_default="0")

    # Aggregates of the survey's records, which each push recomputes.
    no_access_count: Mapped[int] = mapped_column(server_default="0")
    repair_total_pence: Mapped[Pence] = mapped_column(server_default="0")
    # NULL when the survey has no repair line of that priority.
    emergency_total_pence: Mapped[Pence | None]
    urgent_total_pence: Mapped[Pence | None]
    routine_total_pence: Mapped[Pence | None]
    planned_total_pence: Mapped[Pence | None]


PRIORITY_TOTAL_COLUMNS = {
    RepairPriority.EMERGENCY: Survey.emergency_total_pence,
    RepairPriority.URGENT: Survey.urgent_total_pence,
    RepairPriority.ROUTINE: Survey.routine_total_pence,
    RepairPriority.PLANNED: Survey.planned_total_pence,
}


class SurveyEvent(Base):
    """An entry in a survey's append-only history."""

    __tablename__ = "survey_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    survey_id: Mapped[SurveyId] = mapped_column(index=True)
    actor_id: Mapped[UserId]
    kind: Mapped[SurveyEventKind]
    comment: Mapped[str]
    occurred_at: Mapped[datetime]
    # The status op that caused the event, which identifies a replay of that op.
    op_id: Mapped[UUID | None]
