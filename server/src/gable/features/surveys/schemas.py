from datetime import datetime
from typing import Literal
from uuid import UUID

from gable.features.surveys.filters import SurveyFilter
from gable.models.enums import SurveyEventKind, SurveyType
from gable.schemas.base import ApiModel
from gable.schemas.fields import CalendarDate, LongText, RequiredLongText
from gable.schemas.pagination import PageQuery, SortDirection
from gable.schemas.properties import PropertySummary
from gable.schemas.surveys import SurveySummary

SurveySortKey = Literal[
    "createdAt", "address", "type", "status", "surveyor", "dueDate", "completedAt", "repairTotal"
]


class SurveyListQuery(SurveyFilter, PageQuery):
    sort: SurveySortKey = "createdAt"
    direction: SortDirection = "desc"


class SurveyListItem(SurveySummary):
    property: PropertySummary
    surveyor_name: str
    has_rejected_records: bool


class SurveyAssignment(ApiModel):
    type: SurveyType
    surveyor_id: UUID
    due_date: CalendarDate | None = None
    instructions: LongText = ""


class NewSurvey(SurveyAssignment):
    property_id: UUID


class SurveyUpdate(ApiModel):
    """An omitted field is left unchanged. A null `dueDate` clears the date."""

    surveyor_id: UUID | None = None
    due_date: CalendarDate | None = None


class SurveyCancellation(ApiModel):
    reason: RequiredLongText


class SurveyReinstatement(ApiModel):
    reason: LongText = ""


class SurveyHistoryEntry(ApiModel):
    id: int
    kind: SurveyEventKind
    actor_id: UUID
    actor_name: str
    occurred_at: datetime
    comment: str
