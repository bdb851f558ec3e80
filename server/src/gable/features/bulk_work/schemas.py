from uuid import UUID

from gable.features.properties.selection import PropertySelection
from gable.features.surveys.filters import SurveyFilter
from gable.features.surveys.schemas import SurveyAssignment, SurveyCancellation, SurveyUpdate
from gable.schemas.base import ApiModel
from gable.schemas.selections import Selection


class StrictSurveyFilter(SurveyFilter, extra="forbid"):
    pass


class SurveySelection(Selection[StrictSurveyFilter]):
    """The surveys in `ids`, or every survey that matches `filter`."""


class BulkAssignment(SurveyAssignment):
    selection: PropertySelection


class BulkSurveyUpdate(SurveyUpdate):
    selection: SurveySelection


class BulkCancellation(SurveyCancellation):
    selection: SurveySelection


class SkippedProperty(ApiModel):
    id: UUID
    reference: str
    address: str


class BulkAssignmentResult(ApiModel):
    """`skippedProperties` holds the first 5,000 of the `skippedCount` properties."""

    created_count: int
    skipped_count: int
    skipped_properties: list[SkippedProperty]


class BulkChangeResult(ApiModel):
    changed_count: int
