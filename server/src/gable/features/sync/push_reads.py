"""Loads what a push needs. Building a statement costs more than running it, so each is constant."""

from collections.abc import Sequence

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.change_tracking.survey_changes import build_lock_statement
from gable.core.queries import match_id_parameter
from gable.features.surveys.details import group_rows_by_survey
from gable.features.sync.push_state import PushState, SurveyState, get_survey_id
from gable.features.sync.schemas import RepairLineOp, SyncOp
from gable.models.rates import RateItem, RateSet
from gable.models.records import RECORD_MODELS
from gable.models.surveys import Survey, SurveyEvent
from gable.reference_data.elements import ELEMENT_LISTS
from gable.schemas.surveys import SurveySummary

LOCK_SURVEYS = build_lock_statement(
    match_id_parameter(Survey.id, "survey_ids"), Survey.org_id == bindparam("org_id")
)
SELECT_RECORDS = {
    entity: select(model.__table__).where(
        or_(
            match_id_parameter(model.__table__.c.survey_id, "survey_ids"),
            match_id_parameter(model.__table__.c.id, "record_ids"),
        )
    )
    for entity, model in RECORD_MODELS.items()
}
SELECT_STATUS_OP_IDS = select(SurveyEvent.op_id).where(
    match_id_parameter(SurveyEvent.survey_id, "survey_ids")
)
SELECT_ACTIVATED_RATES = (
    select(RateSet.id, RateItem)
    .outerjoin(
        RateItem,
        (RateItem.rate_set_id == RateSet.id) & match_id_parameter(RateItem.id, "rate_item_ids"),
    )
    .where(RateSet.org_id == bindparam("org_id"), RateSet.activated_at.is_not(None))
)


async def load_push_state(
    session: AsyncSession, *, caller: Caller, ops: Sequence[SyncOp]
) -> PushState:
    survey_ids = list({get_survey_id(op) for op in ops})
    surveys = await session.scalars(
        LOCK_SURVEYS, {"survey_ids": survey_ids, "org_id": caller.org_id}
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
        await session.scalars(SELECT_STATUS_OP_IDS, {"survey_ids": list(state.surveys)})
    )
    return state


async def load_records(session: AsyncSession, state: PushState, ops: Sequence[SyncOp]) -> None:
    for entity, statement in SELECT_RECORDS.items():
        record_ids = [op.entity_id for op in ops if op.entity == entity]
        result = await session.execute(
            statement, {"survey_ids": list(state.surveys), "record_ids": record_ids}
        )
        for survey_id, rows in group_rows_by_survey(result).items():
            rows_by_id = {row["id"]: row for row in rows}
            state.survey_ids_by_record_id.update(dict.fromkeys(rows_by_id, survey_id))
            if survey_id in state.surveys:
                state.surveys[survey_id].records[entity] = rows_by_id


async def load_rates(session: AsyncSession, state: PushState, ops: Sequence[SyncOp]) -> None:
    rate_item_ids = list({op.payload.rate_item_id for op in ops if isinstance(op, RepairLineOp)})
    result = await session.execute(
        SELECT_ACTIVATED_RATES, {"org_id": state.caller.org_id, "rate_item_ids": rate_item_ids}
    )
    for rate_set_id, rate_item in result:
        state.activated_rate_set_ids.add(rate_set_id)
        if rate_item is not None:
            state.rate_items[rate_item.id] = rate_item
