from datetime import datetime
from uuid import UUID

from pydantic import Field

from gable.schemas.base import ApiModel
from gable.schemas.fields import RequiredLongText, SurveyVersion
from gable.schemas.surveys import SurveyDetail
from gable.schemas.users import UserProfile


class SurveyApproval(ApiModel):
    version: SurveyVersion


class SurveyReturn(ApiModel):
    version: SurveyVersion
    comment: RequiredLongText


class RejectedWork(ApiModel):
    """The rejected records of one survey that one surveyor's device holds."""

    survey_id: UUID
    address: str
    surveyor_id: UUID
    surveyor_name: str
    record_ids: list[UUID]
    safety_summaries: list[str]
    rejected_at: datetime


class RejectedWorkDismissal(ApiModel):
    """Names the records, so one that was rejected after the page loaded is not dismissed."""

    surveyor_id: UUID
    record_ids: list[UUID] = Field(min_length=1)


class ReviewQueue(ApiModel):
    """Completed surveys, oldest first. `position` counts from 1, and is null outside the queue."""

    position: int | None
    total_count: int
    next_survey_id: UUID | None


class SurveyReview(ApiModel):
    survey: SurveyDetail
    surveyor: UserProfile
    former_surveyors: list[UserProfile]
    rate_set_name: str | None
    queue: ReviewQueue
    rejected_work: list[RejectedWork]
