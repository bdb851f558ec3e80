"""The rows that a push reads, and the changes that its ops make to them in memory."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from gable.authorization.caller import Caller
from gable.change_tracking.survey_history import NewSurveyEvent
from gable.features.sync.op_errors import (
    SurveyReadOnlyError,
    SurveyReassignedError,
)
from gable.features.sync.schemas import RecordOp, SyncOp
from gable.models.enums import OPEN_STATUSES, RecordEntity
from gable.reference_data.elements import ElementList
from gable.schemas.surveys import SurveySummary

RecordRow = dict[str, Any]
RecordRowsByEntity = defaultdict[RecordEntity, dict[UUID, RecordRow]]


def create_record_index() -> RecordRowsByEntity:
    return defaultdict(dict)


@dataclass
class SurveyState:
    row: SurveySummary
    element_list: ElementList
    records: RecordRowsByEntity = field(default_factory=create_record_index)
    # New records that are stored as the device sent them.
    verbatim_record_ids: list[UUID] = field(default_factory=list)
    applied_entity_ids: list[UUID] = field(default_factory=list)
    has_rejected_op: bool = False

    def list_records(self, entity: RecordEntity) -> list[RecordRow]:
        return [row for row in self.records[entity].values() if not row["deleted"]]

    def check_assignee(self, user_id: UUID) -> None:
        if self.row.surveyor_id != user_id:
            raise SurveyReassignedError

    def check_editable(self) -> None:
        if self.row.status not in OPEN_STATUSES:
            raise SurveyReadOnlyError(self.row.status)


@dataclass
class PushState:
    caller: Caller
    surveys: dict[UUID, SurveyState]
    rate_items: dict[UUID, Mapping[str, Any]]
    activated_rate_set_ids: set[UUID]
    applied_status_op_ids: set[UUID | None]
    has_rejected_records: bool
    # Includes records of surveys outside this push, whose ids an op must not reuse.
    survey_ids_by_record_id: dict[UUID, UUID] = field(default_factory=dict)
    changed_records: RecordRowsByEntity = field(default_factory=create_record_index)
    events: list[NewSurveyEvent] = field(default_factory=list)
    # Valid ops of surveys that were reassigned, completed or approved.
    undeliverable_ops: list[RecordOp] = field(default_factory=list)


def get_survey_id(op: SyncOp) -> UUID:
    return op.entity_id if op.entity == "survey" else op.payload.survey_id
