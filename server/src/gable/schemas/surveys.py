from datetime import date, datetime
from uuid import UUID

from gable.models.enums import SurveyStatus, SurveyType
from gable.schemas.base import ApiModel
from gable.schemas.properties import PropertySummary
from gable.schemas.records import (
    DampFindingRecord,
    ElementFindingRecord,
    HazardRecord,
    NoAccessVisitRecord,
    PhotoRecord,
    RepairLineRecord,
)


class SurveySummary(ApiModel):
    id: UUID
    org_id: UUID
    property_id: UUID
    surveyor_id: UUID
    type: SurveyType
    status: SurveyStatus
    version: int
    due_date: date | None
    instructions: str
    return_comment: str | None
    rate_set_id: UUID | None
    repair_total_pence: int
    no_access_count: int
    created_at: datetime
    started_at: datetime | None
    completed_at: datetime | None
    approved_at: datetime | None
    cancelled_at: datetime | None
    updated_at: datetime


class PreviousGrade(ApiModel):
    element: str
    grade: int
    completed_at: datetime


class SurveyDetail(SurveySummary):
    property: PropertySummary
    element_keys: list[str]
    required_element_keys: list[str]
    previous_grades: list[PreviousGrade]
    element_findings: list[ElementFindingRecord]
    damp_findings: list[DampFindingRecord]
    hazards: list[HazardRecord]
    repair_lines: list[RepairLineRecord]
    photos: list[PhotoRecord]
    no_access_visits: list[NoAccessVisitRecord]
