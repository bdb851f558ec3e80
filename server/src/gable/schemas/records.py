from datetime import datetime
from uuid import UUID

from gable.models.enums import (
    CaptureSource,
    DampCause,
    DampSeverity,
    FindingParentType,
    HazardLikelihood,
    HazardUrgency,
    NoAccessReason,
    PhotoParentType,
    RepairPriority,
)
from gable.schemas.base import ApiModel
from gable.schemas.fields import DecimalString


class BaseRecord(ApiModel):
    id: UUID
    survey_id: UUID
    surveyor_id: UUID
    updated_by_id: UUID
    recorded_at: datetime
    updated_at: datetime
    deleted: bool


class ElementFindingRecord(BaseRecord):
    element: str
    grade: int | None
    not_present: bool
    remaining_life_years: int | None
    renewal_year: int | None
    notes: str


class DampFindingRecord(BaseRecord):
    room: str
    severity: DampSeverity
    area_m2: DecimalString | None
    cause: DampCause
    humidity_pct: int | None
    notes: str


class HazardRecord(BaseRecord):
    parent_type: FindingParentType
    parent_id: UUID | None
    category: str
    likelihood: HazardLikelihood
    urgency: HazardUrgency
    description: str


class RepairLineRecord(BaseRecord):
    parent_type: FindingParentType | None
    parent_id: UUID | None
    rate_item_id: UUID
    code: str
    description: str
    unit: str
    unit_rate_pence: int
    quantity: DecimalString
    line_total_pence: int
    location: str
    priority: RepairPriority
    notes: str


class PhotoRecord(BaseRecord):
    parent_type: PhotoParentType
    parent_id: UUID | None
    caption: str
    taken_at: datetime
    lat: float | None
    lng: float | None
    capture_source: CaptureSource
    remote_key: str | None


class NoAccessVisitRecord(BaseRecord):
    reason: NoAccessReason
    notes: str
