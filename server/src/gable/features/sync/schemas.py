from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from gable.features.sync.payloads import (
    DampFindingPayload,
    ElementFindingPayload,
    HazardPayload,
    NoAccessVisitPayload,
    PhotoPayload,
    RepairLinePayload,
    SurveyStatusPayload,
)
from gable.schemas.base import ApiModel
from gable.schemas.errors import ErrorResponse
from gable.schemas.reference_data import ReferenceData
from gable.schemas.surveys import SurveyDetail, SurveySummary
from gable.schemas.users import UserProfile

MAX_PUSH_OP_COUNT = 500


class BaseOp(ApiModel):
    id: UUID
    entity_id: UUID
    op: Literal["upsert", "delete"]


class SurveyStatusOp(BaseOp):
    entity: Literal["survey"]
    op: Literal["upsert"]
    payload: SurveyStatusPayload


class ElementFindingOp(BaseOp):
    entity: Literal["element_finding"]
    payload: ElementFindingPayload


class DampFindingOp(BaseOp):
    entity: Literal["damp_finding"]
    payload: DampFindingPayload


class HazardOp(BaseOp):
    entity: Literal["hazard"]
    payload: HazardPayload


class RepairLineOp(BaseOp):
    entity: Literal["repair_line"]
    payload: RepairLinePayload


class PhotoOp(BaseOp):
    entity: Literal["photo"]
    payload: PhotoPayload


class NoAccessVisitOp(BaseOp):
    entity: Literal["no_access_visit"]
    payload: NoAccessVisitPayload


RecordOp = ElementFindingOp | DampFindingOp | HazardOp | RepairLineOp | PhotoOp | NoAccessVisitOp
SyncOp = Annotated[SurveyStatusOp | RecordOp, Field(discriminator="entity")]


class PushRequest(ApiModel):
    # Each op is validated separately, so that an invalid one cannot fail the others.
    ops: list[SkipValidation[SyncOp]] = Field(max_length=MAX_PUSH_OP_COUNT)


class OpOutcome(StrEnum):
    APPLIED = auto()
    CONFLICT = auto()
    REJECTED = auto()


class OpResult(ApiModel):
    id: UUID | None
    outcome: OpOutcome
    error: ErrorResponse | None
    current_survey: SurveySummary | None


class PullResponse(ApiModel):
    surveys: list[SurveyDetail]
    visible_survey_ids: list[UUID]
    active_rate_set_id: UUID | None
    reference_data: ReferenceData
    user: UserProfile
    cursor: int
    has_more: bool


class PushResponse(ApiModel):
    results: list[OpResult]
    changes: PullResponse | None
