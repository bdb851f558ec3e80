"""Loads whole surveys for review, reports and pull, in a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Result, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.authorization.survey_scope import build_survey_not_found_error, build_survey_scope
from gable.core.queries import match_any_id
from gable.models.enums import SurveyStatus, SurveyType
from gable.models.portfolio import ElementCondition
from gable.models.properties import Property
from gable.models.records import RECORD_MODELS, SurveyRecord
from gable.models.surveys import Survey
from gable.reference_data.elements import ELEMENT_LISTS
from gable.schemas.surveys import SurveyDetail, SurveySummary

GroupedRows = defaultdict[UUID, list[dict[str, Any]]]


async def get_survey_detail(
    session: AsyncSession, *, caller: Caller, survey_id: UUID
) -> SurveyDetail:
    survey = await session.scalar(
        select(Survey).where(Survey.id == survey_id, build_survey_scope(caller))
    )
    if survey is None:
        raise build_survey_not_found_error()
    [detail] = await load_survey_details(session, surveys=[survey], include_deleted=False)
    return detail


async def load_survey_details(
    session: AsyncSession, *, surveys: Sequence[Survey], include_deleted: bool
) -> list[SurveyDetail]:
    if not surveys:
        return []

    property_ids = {survey.property_id for survey in surveys}
    properties = await session.scalars(
        select(Property).where(match_any_id(Property.id, property_ids))
    )
    properties_by_id = {property_.id: property_ for property_ in properties}
    previous_grades = await load_previous_grades(session, surveys)
    # Each record table has the name of its SurveyDetail field.
    records_by_field = {
        model.__tablename__: await load_records(session, model, surveys, include_deleted)
        for model in RECORD_MODELS.values()
    }
    return [
        SurveyDetail(
            **dict(SurveySummary.model_validate(survey)),
            **{name: records[survey.id] for name, records in records_by_field.items()},
            property=properties_by_id[survey.property_id],
            element_keys=ELEMENT_LISTS[survey.element_list_name].keys,
            required_element_keys=ELEMENT_LISTS[survey.element_list_name].required_keys,
            previous_grades=previous_grades[survey.id],
        )
        for survey in surveys
    ]


async def load_records(
    session: AsyncSession,
    model: type[SurveyRecord],
    surveys: Sequence[Survey],
    include_deleted: bool,
) -> GroupedRows:
    statement = (
        select(model.__table__)
        .where(match_any_id(model.survey_id, (survey.id for survey in surveys)))
        .order_by(model.recorded_at, model.id)
    )
    if not include_deleted:
        statement = statement.where(~model.deleted)
    return group_rows_by_survey(await session.execute(statement))


async def load_previous_grades(session: AsyncSession, surveys: Sequence[Survey]) -> GroupedRows:
    result = await session.execute(
        select(
            Survey.id.label("survey_id"),
            ElementCondition.element,
            ElementCondition.grade,
            ElementCondition.completed_at,
        )
        .join(ElementCondition, ElementCondition.property_id == Survey.property_id)
        .where(
            match_any_id(Survey.id, (survey.id for survey in surveys)),
            Survey.type == SurveyType.STOCK_CONDITION,
            Survey.status != SurveyStatus.APPROVED,
        )
    )
    return group_rows_by_survey(result)


def group_rows_by_survey(result: Result[*tuple[Any, ...]]) -> GroupedRows:
    column_names = list(map(str, result.keys()))
    rows_by_survey: GroupedRows = defaultdict(list)
    for row in result.all():
        values = dict(zip(column_names, row, strict=True))
        rows_by_survey[values["survey_id"]].append(values)
    return rows_by_survey
