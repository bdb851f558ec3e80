"""Loads whole surveys for review, reports and pull, in a constant number of queries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Boolean, Select, Uuid, all_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_not_found_error, build_survey_scope
from gable.core.queries import (
    build_array,
    count_rows,
    execute_constant,
    match_id_parameter,
    select_rows,
)
from gable.models.enums import SurveyStatus, SurveyType
from gable.models.portfolio import ElementCondition
from gable.models.properties import Property
from gable.models.records import RECORD_MODELS, SurveyRecord
from gable.models.surveys import Survey
from gable.reference_data.elements import ELEMENT_LISTS
from gable.schemas.surveys import SurveyDetail


def select_records(model: type[SurveyRecord]) -> Select[Any]:
    return (
        select_rows(model)
        .where(
            model.survey_id == Survey.id,
            or_(~model.deleted, bindparam("include_deleted", type_=Boolean)),
            model.id != all_(bindparam("omitted_record_ids", type_=ARRAY(Uuid))),
        )
        .order_by(model.recorded_at, model.id)
    )


LIST_STATEMENTS = {
    "previous_grades": select_rows(ElementCondition).where(
        ElementCondition.property_id == Survey.property_id,
        Survey.type == SurveyType.STOCK_CONDITION,
        Survey.status != SurveyStatus.APPROVED,
    ),
    # Each record table has the name of its SurveyDetail field.
    **{model.__tablename__: select_records(model) for model in RECORD_MODELS.values()},
}
SELECT_DETAILS = (
    select(
        Survey,
        select_rows(Property).where(Property.id == Survey.property_id).label("property"),
        *(build_array(statement).label(name) for name, statement in LIST_STATEMENTS.items()),
    )
    .where(match_id_parameter(Survey.id, "survey_ids"))
    .order_by(Survey.change_sequence)
)


async def get_survey_detail(
    session: AsyncSession, *, caller: Caller, survey_id: UUID
) -> SurveyDetail:
    if not await count_rows(session, Survey, Survey.id == survey_id, build_survey_scope(caller)):
        raise build_survey_not_found_error()
    [detail] = await load_survey_details(session, survey_ids=[survey_id], include_deleted=False)
    return detail


async def load_survey_details(
    session: AsyncSession,
    *,
    survey_ids: Sequence[UUID],
    include_deleted: bool,
    omitted_record_ids: Sequence[UUID] = (),
) -> list[SurveyDetail]:
    if not survey_ids:
        return []

    result = await execute_constant(
        session,
        SELECT_DETAILS,
        survey_ids=survey_ids,
        include_deleted=include_deleted,
        omitted_record_ids=omitted_record_ids,
    )
    return [build_survey_detail(row._asdict()) for row in result]


def build_survey_detail(row: dict[str, Any]) -> SurveyDetail:
    element_list = ELEMENT_LISTS[row["element_list_name"]]
    return SurveyDetail.model_validate(
        {
            **row,
            **{name: list(map(dict, row[name])) for name in LIST_STATEMENTS},
            "property": dict(row["property"]),
            "element_keys": element_list.keys,
            "required_element_keys": element_list.required_keys,
        }
    )
