from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from gable.features.properties.filters import PropertySelection
from gable.features.surveys.filters import SurveyFilter
from gable.features.surveys.schemas import SurveyAssignment, SurveyCancellation, SurveyUpdate
from gable.schemas.base import ApiModel

MAX_BULK_SURVEYS = 5000


class StrictSurveyFilter(SurveyFilter, extra="forbid"):
    """Refuses an unknown field, which would otherwise widen the selection silently."""


class SurveySelection(ApiModel):
    """The surveys in `ids`, or every survey that matches `filter`."""

    ids: list[UUID] | None = Field(default=None, min_length=1, max_length=MAX_BULK_SURVEYS)
    filter: StrictSurveyFilter | None = None

    @model_validator(mode="after")
    def check_one_selector(self) -> Self:
        if (self.ids is None) == (self.filter is None):
            raise ValueError("Send exactly one of ids and filter.")
        return self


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
