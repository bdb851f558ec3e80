"""Loads what a push needs with two statements: one locks the surveys, one reads the rest."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.survey_changes import build_lock_statement
from gable.core.queries import build_array, execute_constant, match_id_parameter, select_rows
from gable.features.sync.push_state import PushState, SurveyState, get_survey_id
from gable.features.sync.schemas import SyncOp
from gable.models.enums import RecordEntity
from gable.models.rates import RateItem, RateSet
from gable.models.records import RECORD_MODELS
from gable.models.surveys import Survey, SurveyEvent
from gable.models.sync import RejectedRecord
from gable.reference_data.elements import ELEMENT_LISTS
from gable.schemas.surveys import SurveySummary


def build_record_array(entity: RecordEntity) -> ColumnElement[list[Any]]:
    model = RECORD_MODELS[entity]
    condition = or_(
        match_id_parameter(model.survey_id, "survey_ids"), match_id_parameter(model.id, entity)
    )
    return build_array(select_rows(model).where(condition))


LOCK_SURVEYS = build_lock_statement(
    match_id_parameter(Survey.id, "survey_ids"), Survey.org_id == bindparam("org_id")
)
SELECT_STATUS_OP_IDS = select(SurveyEvent.op_id).where(
    match_id_parameter(SurveyEvent.survey_id, "survey_ids")
)
SELECT_ACTIVATED_RATE_SET_IDS = select(RateSet.id).where(
    RateSet.org_id == bindparam("org_id"), RateSet.activated_at.is_not(None)
)
SELECT_RATE_ITEMS = select_rows(RateItem).where(
    match_id_parameter(RateItem.id, "rate_item_ids"),
    RateItem.rate_set_id.in_(SELECT_ACTIVATED_RATE_SET_IDS),
)
HAS_REJECTED_RECORDS = exists().where(match_id_parameter(RejectedRecord.survey_id, "survey_ids"))
SELECT_STORED_ROWS = select(
    HAS_REJECTED_RECORDS.label("has_rejected_records"),
    build_array(SELECT_STATUS_OP_IDS).label("status_op_ids"),
    build_array(SELECT_ACTIVATED_RATE_SET_IDS).label("rate_set_ids"),
    build_array(SELECT_RATE_ITEMS).label("rate_items"),
    *(build_record_array(entity).label(entity) for entity in RecordEntity),
)


async def load_push_state(
    session: AsyncSession, *, caller: Caller, ops: Sequence[SyncOp]
) -> PushState:
    surveys = await lock_pushed_surveys(session, caller, ops)
    record_ids: dict[str, list[UUID]] = {entity: [] for entity in RecordEntity}
    for op in ops:
        if op.entity != "survey":
            record_ids[op.entity].append(op.entity_id)
    result = await execute_constant(
        session,
        SELECT_STORED_ROWS,
        org_id=caller.org_id,
        survey_ids=list(surveys),
        rate_item_ids=[op.payload.rate_item_id for op in ops if op.entity == "repair_line"],
        **record_ids,
    )
    stored = result.mappings().one()

    state = PushState(
        caller=caller,
        surveys=surveys,
        rate_items={item["id"]: item for item in stored["rate_items"]},
        activated_rate_set_ids=set(stored["rate_set_ids"]),
        applied_status_op_ids=set(stored["status_op_ids"]),
        has_rejected_records=stored["has_rejected_records"],
    )
    for entity in RecordEntity:
        for row in stored[entity]:
            state.survey_ids_by_record_id[row["id"]] = row["survey_id"]
            if survey := surveys.get(row["survey_id"]):
                survey.records[entity][row["id"]] = dict(row)
    return state


async def lock_pushed_surveys(
    session: AsyncSession, caller: Caller, ops: Sequence[SyncOp]
) -> dict[UUID, SurveyState]:
    survey_ids = list({get_survey_id(op) for op in ops})
    surveys = await execute_constant(
        session, LOCK_SURVEYS, survey_ids=survey_ids, org_id=caller.org_id
    )
    return {
        survey.id: SurveyState(
            row=SurveySummary.model_validate(survey._asdict()),
            element_list=ELEMENT_LISTS[survey.element_list_name],
        )
        for survey in surveys
        if caller.user_id in (survey.surveyor_id, *survey.former_surveyor_ids)
    }
