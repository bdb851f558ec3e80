from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Numeric, SmallInteger, false
from sqlalchemy.orm import Mapped, mapped_column

from gable.models.base import Base, InsertTime, Pence, PrimaryKey, SurveyId, UserId
from gable.models.enums import (
    CaptureSource,
    DampCause,
    DampSeverity,
    FindingParentType,
    HazardLikelihood,
    HazardUrgency,
    NoAccessReason,
    PhotoParentType,
    RecordEntity,
    RepairPriority,
)


class SurveyRecord(Base):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    survey_id: Mapped[SurveyId] = mapped_column(index=True)
    surveyor_id: Mapped[UserId]
    updated_by_id: Mapped[UserId]
    # recorded_at and updated_at come from the device clock, received_at from the server clock.
    recorded_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    received_at: Mapped[InsertTime]
    deleted: Mapped[bool] = mapped_column(server_default=false())


class ElementFinding(SurveyRecord):
    __tablename__ = "element_findings"

    element: Mapped[str]
    grade: Mapped[int | None] = mapped_column(SmallInteger)
    not_present: Mapped[bool]
    remaining_life_years: Mapped[int | None] = mapped_column(SmallInteger)
    renewal_year: Mapped[int | None] = mapped_column(SmallInteger)
    notes: Mapped[str]


class DampFinding(SurveyRecord):
    __tablename__ = "damp_findings"

    room: Mapped[str]
    severity: Mapped[DampSeverity]
    area_m2: Mapped[Decimal | None] = mapped_column(Numeric(6, 2))
    cause: Mapped[DampCause]
    humidity_pct: Mapped[int | None] = mapped_column(SmallInteger)
    notes: Mapped[str]


class Hazard(SurveyRecord):
    __tablename__ = "hazards"

    parent_type: Mapped[FindingParentType]
    parent_id: Mapped[UUID | None]
    category: Mapped[str]
    likelihood: Mapped[HazardLikelihood]
    urgency: Mapped[HazardUrgency]
    description: Mapped[str]


class RepairLine(SurveyRecord):
    __tablename__ = "repair_lines"

    parent_type: Mapped[FindingParentType | None]
    parent_id: Mapped[UUID | None]
    # No foreign key: it would scan this table for each item of a discarded draft rate set.
    rate_item_id: Mapped[UUID]
    code: Mapped[str]
    description: Mapped[str]
    unit: Mapped[str]
    unit_rate_pence: Mapped[Pence]
    quantity: Mapped[Decimal] = mapped_column(Numeric(7, 2))
    line_total_pence: Mapped[Pence]
    location: Mapped[str]
    priority: Mapped[RepairPriority]
    notes: Mapped[str]


class Photo(SurveyRecord):
    __tablename__ = "photos"

    parent_type: Mapped[PhotoParentType]
    parent_id: Mapped[UUID | None]
    caption: Mapped[str]
    taken_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    capture_source: Mapped[CaptureSource]
    # NULL until the bytes are stored.
    remote_key: Mapped[str | None] = mapped_column(unique=True)


class NoAccessVisit(SurveyRecord):
    __tablename__ = "no_access_visits"

    reason: Mapped[NoAccessReason]
    notes: Mapped[str]


RECORD_MODELS: dict[RecordEntity, type[SurveyRecord]] = {
    RecordEntity.ELEMENT_FINDING: ElementFinding,
    RecordEntity.DAMP_FINDING: DampFinding,
    RecordEntity.HAZARD: Hazard,
    RecordEntity.REPAIR_LINE: RepairLine,
    RecordEntity.PHOTO: Photo,
    RecordEntity.NO_ACCESS_VISIT: NoAccessVisit,
}
