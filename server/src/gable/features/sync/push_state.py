"""The rows that a push reads, and the changes that its ops make to them in memory."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.survey_changes import lock_surveys
from gable.change_tracking.survey_history import NewSurveyEvent
from gable.core.database import match_any_id
from gable.features.surveys.details import group_rows_by_survey
from gable.features.sync.op_errors import (
    SurveyReadOnlyError,
    SurveyReassignedError,
)
from gable.features.sync.schemas import RecordOp, RepairLineOp, SurveyStatusOp, SyncOp
from gable.models.enums import OPEN_STATUSES, RecordEntity
from gable.models.rates import RateItem, RateSet
from gable.models.records import RECORD_MODELS
from gable.models.surveys import Survey, SurveyEvent
from gable.reference_data.elements import ELEMENT_LISTS, ElementList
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
    rate_items: dict[UUID, RateItem] = field(default_factory=dict)
    activated_rate_set_ids: set[UUID] = field(default_factory=set)
    applied_status_op_ids: set[UUID | None] = field(default_factory=set)
    # Includes records of surveys outside this push, whose ids an op must not reuse.
    survey_ids_by_record_id: dict[UUID, UUID] = field(default_factory=dict)
    changed_records: RecordRowsByEntity = field(default_factory=create_record_index)
    events: list[NewSurveyEvent] = field(default_factory=list)
    applied_ops: list[SyncOp] = field(default_factory=list)
    # Valid ops of surveys that were reassigned, completed or approved.
    undeliverable_ops: list[RecordOp] = field(default_factory=list)


def get_survey_id(op: SyncOp) -> UUID:
    return op.entity_id if isinstance(op, SurveyStatusOp) else op.payload.survey_id


async def load_push_state(
    session: AsyncSession, *, caller: Caller, ops: Sequence[SyncOp]
) -> PushState:
    surveys = await lock_surveys(
        session,
        match_any_id(Survey.id, {get_survey_id(op) for op in ops}),
        Survey.org_id == caller.org_id,
    )
    state = PushState(
        caller=caller,
        surveys={
            survey.id: SurveyState(
                row=SurveySummary.model_validate(survey),
                element_list=ELEMENT_LISTS[survey.element_list_name],
            )
            for survey in surveys
            if caller.user_id in (survey.surveyor_id, *survey.former_surveyor_ids)
        },
    )
    await load_records(session, state, ops)
    await load_rates(session, state, ops)
    state.applied_status_op_ids.update(
        await session.scalars(
            select(SurveyEvent.op_id).where(match_any_id(SurveyEvent.survey_id, state.surveys))
        )
    )
    return state


async def load_records(session: AsyncSession, state: PushState, ops: Sequence[SyncOp]) -> None:
    for entity, model in RECORD_MODELS.items():
        record_ids = {op.entity_id for op in ops if op.entity == entity}
        statement = select(model.__table__).where(
            or_(match_any_id(model.survey_id, state.surveys), match_any_id(model.id, record_ids))
        )
        for survey_id, rows in (await group_rows_by_survey(session, statement)).items():
            rows_by_id = {row["id"]: row for row in rows}
            state.survey_ids_by_record_id.update(dict.fromkeys(rows_by_id, survey_id))
            if survey_id in state.surveys:
                state.surveys[survey_id].records[entity] = rows_by_id


async def load_rates(session: AsyncSession, state: PushState, ops: Sequence[SyncOp]) -> None:
    state.activated_rate_set_ids.update(
        await session.scalars(
            select(RateSet.id).where(
                RateSet.org_id == state.caller.org_id, RateSet.activated_at.is_not(None)
            )
        )
    )
    rate_item_ids = {op.payload.rate_item_id for op in ops if isinstance(op, RepairLineOp)}
    rate_items = await session.scalars(
        select(RateItem).where(
            match_any_id(RateItem.id, rate_item_ids),
            match_any_id(RateItem.rate_set_id, state.activated_rate_set_ids),
        )
    )
    state.rate_items.update({rate_item.id: rate_item for rate_item in rate_items})
