from datetime import date, datetime
from typing import Literal
from uuid import UUID

from gable.models.enums import SurveyStatus, SurveyType
from gable.models.hazard_cases import HazardCaseKind
from gable.schemas.base import ApiModel
from gable.schemas.fields import RequiredLongText, ShortText
from gable.schemas.pagination import PageQuery
from gable.schemas.properties import PropertySummary
from gable.schemas.records import DampFindingRecord, HazardRecord, PhotoRecord, RepairLineRecord

# The finding now, compared with its case's kind. Only a closed case can be "escalated".
FindingState = Literal["current", "escalated", "downgraded", "deleted"]


class HazardCaseFilter(ApiModel):
    search: ShortText = ""
    kind: HazardCaseKind | None = None
    closed: bool = False


class HazardCaseListQuery(HazardCaseFilter, PageQuery):
    pass


class HazardCaseProgress(ApiModel):
    """True records a step at the current time, false clears it, and null leaves it unchanged."""

    made_safe: bool | None = None
    summary_sent: bool | None = None
    preventative_work_begun: bool | None = None


class HazardCaseClosure(ApiModel):
    note: RequiredLongText


class HazardCaseStep(ApiModel):
    """A step has `dueAt`, `dueDate` or no target. `name` is a field of HazardCaseProgress."""

    name: Literal["madeSafe", "summarySent", "preventativeWorkBegun"]
    due_at: datetime | None
    due_date: date | None
    completed_at: datetime | None


class HazardCaseFields(ApiModel):
    id: UUID
    survey_id: UUID
    kind: HazardCaseKind
    found_at: datetime
    opened_at: datetime
    escalated_at: datetime | None
    make_safe_due_at: datetime | None
    tenant_summary_due_date: date
    safety_work_due_date: date | None
    closed_at: datetime | None
    closing_note: str | None


class HazardCaseSummary(HazardCaseFields):
    title: str
    property: PropertySummary
    hazard: HazardRecord | None
    damp_findings: list[DampFindingRecord]
    finding_state: FindingState
    steps: list[HazardCaseStep]
    next_step: HazardCaseStep | None


class HazardCaseDetail(HazardCaseSummary):
    survey_type: SurveyType
    survey_status: SurveyStatus
    is_survey_cancelled: bool
    surveyor_names: list[str]
    closed_by_name: str | None
    hazard_location: str | None
    photos: list[PhotoRecord]
    repair_lines: list[RepairLineRecord]


class HazardCaseOverview(ApiModel):
    """`emergencyCount` counts the open emergencies that have not been made safe."""

    open_count: int
    emergency_count: int
    next_emergency: HazardCaseSummary | None
    severe_damp_property_count: int
    severe_damp_cases: list[HazardCaseSummary]
