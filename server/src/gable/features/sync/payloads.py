from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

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
from gable.reference_data.elements import MAX_REMAINING_LIFE_YEARS
from gable.reference_data.hazard_categories import HAZARD_CATEGORY_LABELS
from gable.schemas.base import ApiModel
from gable.schemas.fields import (
    Area,
    ElementKey,
    Grade,
    LongText,
    Quantity,
    RequiredShortText,
    ShortText,
    SurveyVersion,
    Timestamp,
)


class SurveyStatusPayload(ApiModel):
    status: Literal["in_progress", "completed"]
    version: SurveyVersion
    rate_set_id: UUID | None = None
    status_changed_at: Timestamp


class RecordPayload(ApiModel):
    survey_id: UUID
    recorded_at: Timestamp
    updated_at: Timestamp


class ElementFindingPayload(RecordPayload):
    element: ElementKey
    grade: Grade | None = None
    not_present: bool = False
    remaining_life_years: Annotated[int, Field(ge=0, le=MAX_REMAINING_LIFE_YEARS)] | None = None
    renewal_year: Annotated[int, Field(ge=1970, le=2199)] | None = None
    notes: LongText = ""

    @model_validator(mode="after")
    def check_grade(self) -> Self:
        if self.not_present and self.grade is not None:
            raise ValueError("An element that is not present cannot have a grade.")
        return self


class DampFindingPayload(RecordPayload):
    room: RequiredShortText
    severity: DampSeverity
    area_m2: Area | None = None
    cause: DampCause = DampCause.UNKNOWN
    humidity_pct: Annotated[int, Field(ge=0, le=100)] | None = None
    notes: LongText = ""


class HazardPayload(RecordPayload):
    parent_type: FindingParentType
    parent_id: UUID | None = None
    category: str
    likelihood: HazardLikelihood
    urgency: HazardUrgency = HazardUrgency.SIGNIFICANT
    description: LongText = ""

    @field_validator("category")
    @classmethod
    def check_category(cls, category: str) -> str:
        if category not in HAZARD_CATEGORY_LABELS:
            raise ValueError("Choose a hazard from the list.")
        return category


class RepairLinePayload(RecordPayload):
    """The server copies code, description, unit and rate from the item, and computes the total."""

    parent_type: FindingParentType | None = None
    parent_id: UUID | None = None
    rate_item_id: UUID
    quantity: Quantity
    location: ShortText = ""
    priority: RepairPriority
    notes: LongText = ""


class PhotoPayload(RecordPayload):
    parent_type: PhotoParentType
    parent_id: UUID | None = None
    caption: ShortText = ""
    taken_at: Timestamp
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    capture_source: CaptureSource = CaptureSource.CAMERA


class NoAccessVisitPayload(RecordPayload):
    reason: NoAccessReason
    notes: LongText = ""
